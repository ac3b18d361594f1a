import { screen } from '@testing-library/react-native';

import { buildSettledPrediction } from '@/testing/builders/trading';
import { buildPage, mockApi } from '@/testing/mockApi';
import { emitServerEvent, pressControl, renderApp, restartApp } from '@/testing/renderApp';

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

  const urls = new Set(mockApi.history.put.map((request) => request.url));
  expect([...urls]).toEqual(['/predictions/first/seen']);
});

test('presents a result that settles while the app is open', async () => {
  mockApi.onGet('/unseen-results').reply(200, buildPage([]));
  await renderApp();
  mockApi.onGet('/unseen-results').reply(200, buildPage([buildSettledPrediction()]));

  await emitServerEvent({
    type: 'prediction.settled',
    id: 'prediction-1',
    exit_price: '150.386',
    pnl: 3720,
    xp: 20,
    level: 1,
    titles: [],
  });

  expect(screen.getByText('You called it')).toBeOnTheScreen();
});

describe('after marks that did not reach the server, a restart', () => {
  beforeEach(async () => {
    mockApi.onPut(/seen$/).networkError();
    await renderApp();
    await pressControl('Next result');
    await pressControl('Close');
    mockApi.resetHistory();
    await restartApp();
  });

  test('does not repeat the results', () => {
    expect(screen.getByText('Pairs')).toBeOnTheScreen();
  });

  test('sends the marks again', () => {
    expect(mockApi.history.put.map((request) => request.url)).toContain('/predictions/second/seen');
  });
});

test('waits until a form is closed', async () => {
  await renderApp({ path: 'goal' });
  expect(screen.queryByText('1 of 2')).toBeNull();

  await pressControl('Back');

  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});
