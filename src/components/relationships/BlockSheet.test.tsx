import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { AUTHOR, buildPost } from '@/testing/builders/community';
import { mockProfile } from '@/testing/builders/profile';
import { NOW, USER_ID } from '@/testing/builders/trading';
import { buildPage, mockApi } from '@/testing/mockApi';
import { advanceTime, flushUpdates, pressControl, renderApp } from '@/testing/renderApp';

const BLOCK_URL = `/profiles/${AUTHOR.id}/block`;
const BODY = 'Buy my signals';
const POST = buildPost({ body: BODY });
const REPLY_ENTRY = {
  id: 1,
  kind: 'reply',
  subject_id: 'post-2',
  parent_id: 'post-1',
  actor: AUTHOR,
  body: BODY,
  is_read: true,
  created_at: NOW,
};

async function blockFromProfile() {
  await pressControl('More options');
  await pressControl('Block this player');
  await pressControl('Block');
}

async function readPersistedCache() {
  await advanceTime(2000);
  return AsyncStorage.getItem(`pipkin.queries.${USER_ID}`);
}

beforeEach(() => {
  mockProfile(AUTHOR);
  mockApi.onPut(BLOCK_URL).reply(204);
});

test.each([
  ['timeline', '/posts', buildPage([POST])],
  ['posts/post-1', '/posts/post-1', POST],
  ['inbox', '/notifications', buildPage([REPLY_ENTRY])],
])('a block removes the text that %s cached, without a refetch', async (path, url, response) => {
  mockApi.onGet(url).reply(200, response);
  const { pushGateway } = await renderApp({ path });
  expect(await readPersistedCache()).toContain(BODY);
  mockApi.onGet(url).networkError();
  await flushUpdates(() => pushGateway.simulateTap(`profiles/${AUTHOR.id}`));

  await blockFromProfile();

  expect(await readPersistedCache()).not.toContain(BODY);
});

test('a failed block keeps the confirmation open with the error', async () => {
  mockApi.onPut(BLOCK_URL).networkError();
  await renderApp({ path: `profiles/${AUTHOR.id}` });

  await blockFromProfile();

  expect(screen.getByRole('heading', { name: 'Block haru?' })).toBeOnTheScreen();
  expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
});

test('the menu of a blocked profile offers to unblock', async () => {
  mockProfile({ ...AUTHOR, is_blocked: true });
  await renderApp({ path: `profiles/${AUTHOR.id}` });

  await pressControl('More options');

  expect(screen.getByRole('button', { name: 'Unblock this player' })).toBeOnTheScreen();
});
