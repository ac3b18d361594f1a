import { screen } from '@testing-library/react-native';

import { getSession } from '@/stores/session';
import { mockApi } from '@/testing/mockApi';
import { pressControl, renderApp, SESSION } from '@/testing/renderApp';

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

beforeEach(async () => {
  mockApi.onDelete('/account').reply(204);
  await renderApp({ path: 'settings' });
  await pressControl('Delete account');
});

test('sends nothing when the confirmation is cancelled', async () => {
  await pressControl('Delete my account');
  await pressControl('Cancel');

  expect(mockApi.history.delete).toHaveLength(0);
});

test('keeps the posts by default', async () => {
  await confirmDeletion();

  expect(mockApi.history.delete[0]?.params).toEqual({ delete_posts: false });
});

test('deletes the posts on request', async () => {
  await pressControl(/^Delete them too/, 'radio');
  await confirmDeletion();

  expect(mockApi.history.delete[0]?.params).toEqual({ delete_posts: true });
});

test('confirms the deletion on the sign-in screen', async () => {
  await confirmDeletion();

  expect(screen.getByText(/^Your account has been deleted/)).toBeOnTheScreen();
});

test('shows a failure and keeps the session', async () => {
  mockApi.onDelete('/account').networkError();

  await confirmDeletion();

  expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
  expect(getSession()).toEqual(SESSION);
});
