import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, typeText } from '@/testing/renderApp';

test('lists only the terms that match the search', async () => {
  await renderApp({ path: 'glossary' });

  await typeText('Search terms', 'slipp');

  expect(screen.getByRole('button', { name: 'Slippage' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Forex' })).toBeNull();
});

test('clears a search that has no result', async () => {
  await renderApp({ path: 'glossary' });
  await typeText('Search terms', 'zzz');

  await pressControl('Show all terms');

  expect(screen.getByRole('button', { name: 'Forex' })).toBeOnTheScreen();
});

test('shows the example of a tapped term', async () => {
  await renderApp({ path: 'glossary' });

  await pressControl('Forex');

  expect(screen.getByText(/^Buy \$10,000 at ¥150/)).toBeOnTheScreen();
});
