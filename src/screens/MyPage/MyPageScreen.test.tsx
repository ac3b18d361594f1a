import { screen } from '@testing-library/react-native';

import type { RecordEntry } from '@/api/profiles';
import { ANALYSIS, buildGoal, mockProfile } from '@/testing/builders/profile';
import {
  buildAccount,
  buildPrediction,
  buildSettledPrediction,
  NOW,
  USER_ID,
} from '@/testing/builders/trading';
import { buildPage, mockApi } from '@/testing/mockApi';
import { advanceTime, openTab, pressControl, renderApp, restartApp } from '@/testing/renderApp';

const PROFILE_URL = `/profiles/${USER_ID}`;
const TRADES_URL = `${PROFILE_URL}/trades`;

async function renderRecord(entry: RecordEntry) {
  mockApi.onGet(TRADES_URL).reply(200, buildPage([entry]));
  await renderApp({ path: 'me' });
}

function mockSecondPage(status: number, body?: unknown) {
  const firstPage = buildPage([buildSettledPrediction({ record_index: 2 })], '2');
  mockApi
    .onGet(TRADES_URL)
    .reply(({ params }) => (params.cursor === 2 ? [status, body] : [200, firstPage]));
}

beforeEach(() => mockProfile());

describe('the summary', () => {
  test.each(['kumo', '¥1,000,000', 'Level 1 · 0 / 100 XP', '10/10', 'No trades yet'])(
    'of a new account shows "%s"',
    async (text) => {
      await renderApp({ path: 'me' });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('includes unrealized P/L in total assets', async () => {
    mockApi.onGet('/account').reply(200, buildAccount({ open_predictions: [buildPrediction()] }));

    await renderApp({ path: 'me' });

    expect(screen.getByText('¥996,000')).toBeOnTheScreen();
  });

  test('keeps a reached goal at 100% after assets fall', async () => {
    const goal = buildGoal({ status: 'reached', reached_at: NOW });
    mockApi.onGet('/account').reply(200, buildAccount({ goal }));

    await renderApp({ path: 'me' });

    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('refetches when the tab is reopened with stale data', async () => {
    await renderApp({ path: 'me' });
    await openTab('Trade');
    mockProfile({ follower_count: 3 });
    await advanceTime(31_000);

    await openTab('My Page');

    expect(screen.getByText('3 followers')).toBeOnTheScreen();
  });

  test('loads on a retry after an error', async () => {
    mockApi.onGet(PROFILE_URL).networkError();
    await renderApp({ path: 'me' });
    await advanceTime(2000);
    mockProfile();

    await pressControl('Try again');

    expect(screen.getByText('kumo')).toBeOnTheScreen();
  });

  test('is restored offline', async () => {
    await renderApp({ path: 'me' });

    await restartApp({ path: 'me', isOnline: false });

    expect(screen.getByText('kumo')).toBeOnTheScreen();
  });
});

describe('the trade record', () => {
  test('opens the result of a settled prediction', async () => {
    mockApi.onGet('/predictions/prediction-1').reply(200, buildSettledPrediction());
    await renderRecord(buildSettledPrediction());

    await pressControl(/USD\/JPY/);

    expect(screen.getByText('+20 XP')).toBeOnTheScreen();
  });

  test('marks an early close', async () => {
    await renderRecord(buildSettledPrediction({ closed_early: true }));

    expect(screen.getByText('2 lots · Closed early')).toBeOnTheScreen();
  });

  test('marks a void prediction', async () => {
    await renderRecord(buildPrediction({ status: 'void', record_index: 1, exit_at: NOW }));

    expect(screen.getByText('Void')).toBeOnTheScreen();
  });

  test('shows the cash before and after a reset', async () => {
    await renderRecord({
      type: 'reset',
      record_index: 1,
      cash_before_jpy: -8200,
      cash_after_jpy: 1_000_000,
      at: NOW,
    });

    expect(screen.getByText('−¥8,200 → ¥1,000,000')).toBeOnTheScreen();
  });

  test('loads the next page at the end of the list', async () => {
    mockSecondPage(200, buildPage([buildSettledPrediction({ pnl_jpy: -940 })]));

    await renderApp({ path: 'me' });
    await advanceTime(100);

    expect(screen.getByText('−¥940')).toBeOnTheScreen();
  });

  test('retries a failed page once, then waits for the user', async () => {
    mockSecondPage(503);
    await renderApp();

    await openTab('My Page');
    await advanceTime(2000);
    await advanceTime(2000);

    expect(mockApi.history.get.filter(({ params }) => params?.cursor === 2)).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('titles', () => {
  test('an unearned title shows its rule and progress', async () => {
    await renderApp({ path: 'me?section=titles' });

    expect(screen.getByText('Finish your first trade.')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  test('an earned title shows its date', async () => {
    const progress = { code: 'first_trade', value: 1, target: 1, earned_at: NOW };
    mockApi.onGet(`${PROFILE_URL}/titles`).reply(200, buildPage([progress]));

    await renderApp({ path: 'me?section=titles' });

    expect(screen.getByText('Earned Jan 6')).toBeOnTheScreen();
  });
});

describe('the analysis', () => {
  test('counts the trades that are still required', async () => {
    await renderApp({ path: 'me?section=analysis' });

    expect(screen.getByText('Complete 10 more trades')).toBeOnTheScreen();
  });

  test('leads to the Trade tab while it is locked', async () => {
    await renderApp({ path: 'me?section=analysis' });

    await pressControl('Make a prediction');

    expect(screen.getByText('Pairs')).toBeOnTheScreen();
  });

  test('gives the radar a spoken summary', async () => {
    mockApi.onGet(`${PROFILE_URL}/analysis`).reply(200, ANALYSIS);

    await renderApp({ path: 'me?section=analysis' });

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Win rate 61, Diversification 100, Competitive strength 38, Discipline 84, Consistency 98',
    );
  });

  test.each([
    'Patient Explorer',
    '19 of 31 trades made a profit.',
    'Traded 4 of 4 unlocked pairs.',
    'The average trade was 3.8 lots.',
    'Held 26 of 31 trades for the full hour.',
    'Results averaged +¥3,172, give or take ¥6,400.',
  ])('says "%s"', async (text) => {
    mockApi.onGet(`${PROFILE_URL}/analysis`).reply(200, ANALYSIS);

    await renderApp({ path: 'me?section=analysis' });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
