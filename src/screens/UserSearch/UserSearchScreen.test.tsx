import { screen } from '@testing-library/react-native';

import { buildProfileListItem } from '@/testing/builders/relationships';
import { buildPage, mockApi } from '@/testing/mockApi';
import { advanceTime, pressControl, renderApp, typeText } from '@/testing/renderApp';

async function searchNickname(text: string) {
  await typeText('Nickname', text);
  await advanceTime(300);
}

function getSearchedNicknames() {
  return mockApi.history.get
    .filter((request) => request.url === '/profiles')
    .map((request) => request.params.nickname);
}

beforeEach(async () => {
  mockApi.onGet('/profiles').reply(200, buildPage([buildProfileListItem()]));
  await renderApp({ path: 'timeline' });
  await pressControl('Find players');
});

test('lists the matching users', async () => {
  await searchNickname('ha');

  expect(screen.getByText('haru')).toBeOnTheScreen();
});

test('sends one request for consecutive keystrokes', async () => {
  await typeText('Nickname', 'h');
  await searchNickname('ha');

  expect(getSearchedNicknames()).toEqual(['ha']);
});

test('normalizes full-width letters and surrounding spaces', async () => {
  await searchNickname('　ｈａ ');

  expect(getSearchedNicknames()).toEqual(['ha']);
});

test('names the text that matched no user', async () => {
  mockApi.onGet('/profiles').reply(200, buildPage([]));

  await searchNickname('sora');

  expect(screen.getByText(/^No nickname starts with “sora”/)).toBeOnTheScreen();
});

test('rejects text longer than a nickname without a request', async () => {
  await searchNickname('a'.repeat(21));

  expect(screen.getByText('A nickname has at most 20 characters.')).toBeOnTheScreen();
  expect(getSearchedNicknames()).toEqual([]);
});
