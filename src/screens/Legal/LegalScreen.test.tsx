import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/testing/renderApp';

test('the privacy notice opens offline and before sign-in', async () => {
  await renderApp({ session: null, isOnline: false });

  await pressControl('Privacy notice', 'link');

  expect(screen.getByRole('heading', { name: 'What we store' })).toBeOnTheScreen();
});

test('switches from the rules to the privacy notice', async () => {
  await renderApp({ path: 'settings' });
  await pressControl('Rules and privacy');
  expect(screen.getByRole('heading', { name: 'Community rules' })).toBeOnTheScreen();

  await pressControl('Privacy', 'tab');

  expect(screen.getByRole('heading', { name: 'Privacy notice' })).toBeOnTheScreen();
});
