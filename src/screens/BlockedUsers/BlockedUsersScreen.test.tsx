import { screen } from '@testing-library/react-native';

import { buildProfileListItem } from '@/testing/builders/relationships';
import { buildPage, mockApi } from '@/testing/mockApi';
import { pressControl, renderApp } from '@/testing/renderApp';

test('a confirmed unblock removes the row without a refetch', async () => {
  mockApi.onGet('/blocks').replyOnce(200, buildPage([buildProfileListItem()]));
  mockApi.onDelete('/profiles/user-2/block').reply(204);
  await renderApp({ path: 'settings' });
  await pressControl('Blocked players');

  await pressControl('Unblock');
  expect(screen.getByRole('heading', { name: 'Unblock haru?' })).toBeOnTheScreen();
  await pressControl('Unblock');

  expect(screen.getByText('You haven’t blocked anyone')).toBeOnTheScreen();
});
