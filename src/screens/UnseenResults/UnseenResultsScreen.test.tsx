import { screen } from '@testing-library/react-native';

import { buildSettledPrediction } from '@/testing/builders/trading';
import { buildPage, mockApi } from '@/testing/mockApi';
import { pressControl, renderApp, restartApp } from '@/testing/renderApp';

beforeEach(() => {
  const results = [
    buildSettledPrediction({ id: 'first' }),
    buildSettledPrediction({ id: 'second', pnl_jpy: -940 }),
  ];
  mockApi.onGet('/unseen-results').reply(200, buildPage(results));
  mockApi.onPut(/seen$/).reply(204);
});

test('pages through the waiting results in order', async () => {
  await renderApp();
  expect(screen.getByLabelText('+¥3,720')).toBeOnTheScreen();

  await pressControl('Next result');

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('−¥940')).toBeOnTheScreen();
});

test('marks only the displayed result as seen', async () => {
  await renderApp();

  expect(mockApi.history.put.map((request) => request.url)).toEqual(['/predictions/first/seen']);
});

test('stays closed after Close', async () => {
  await renderApp();

  await pressControl('Close');

  expect(screen.getByText('Pairs')).toBeOnTheScreen();
});

test('does not repeat results from the cache after a restart', async () => {
  await renderApp();
  await pressControl('Close');

  await restartApp({ isOnline: false });

  expect(screen.getByText('Pairs')).toBeOnTheScreen();
});

test('does not interrupt a form', async () => {
  await renderApp({ path: 'goal' });

  expect(screen.queryByText('1 of 2')).toBeNull();
});
