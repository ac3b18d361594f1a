import { screen } from '@testing-library/react-native';

import { mockProfile } from '@/testing/builders/profile';
import { buildProfileListItem } from '@/testing/builders/relationships';
import { USER_ID } from '@/testing/builders/trading';
import { buildPage, mockApi } from '@/testing/mockApi';
import { pressControl, renderApp } from '@/testing/renderApp';

describe('an unfollow in the user’s own list', () => {
  beforeEach(async () => {
    const listUrl = `/profiles/${USER_ID}/following`;
    mockProfile({ following_count: 1 });
    mockApi.onGet(listUrl).reply(200, buildPage([buildProfileListItem({ is_following: true })]));
    mockApi.onDelete('/profiles/user-2/follow').reply(204);
    await renderApp({ path: 'me' });
    await pressControl('1 following');
    mockApi.onGet(listUrl).reply(200, buildPage([]));
    mockApi.onGet(`/profiles/${USER_ID}`).networkError();
    await pressControl('Following');
  });

  test('keeps the row, so that it can be undone', () => {
    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });

  test('lowers the count on My Page without a refetch', async () => {
    await pressControl('Back');

    expect(screen.getByText('0 following')).toBeOnTheScreen();
  });

  test('removes the row when the list regains focus', async () => {
    await pressControl(/haru/);
    await pressControl('Back');

    expect(screen.getByText('Not following anyone yet')).toBeOnTheScreen();
  });
});

test('the user’s own row has no follow button', async () => {
  const ownItem = buildProfileListItem({ id: USER_ID, nickname: 'kumo' });
  mockProfile({ id: 'user-2', nickname: 'haru', follower_count: 1 });
  mockApi.onGet('/profiles/user-2/followers').reply(200, buildPage([ownItem]));
  await renderApp({ path: 'profiles/user-2' });

  await pressControl('1 follower');

  expect(screen.getByText('kumo')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Follow' })).toBeNull();
});
