import { screen } from '@testing-library/react-native';

import type { Prediction } from '@/api/predictions';
import { buildPrediction, buildSettledPrediction } from '@/testing/builders/trading';
import { getRequestBodies, mockApi } from '@/testing/mockApi';
import { flushUpdates, pressControl, renderApp } from '@/testing/renderApp';

const PATH = 'predictions/prediction-1';

function renderPrediction(prediction: Prediction) {
  mockApi.onGet(`/${PATH}`).reply(200, prediction);
  return renderApp({ path: PATH });
}

describe('an open prediction', () => {
  test('shows its unrealized P/L and the time left', async () => {
    await renderPrediction(buildPrediction());

    expect(screen.getByText('−¥4,000')).toBeOnTheScreen();
    expect(screen.getByText('36:42')).toBeOnTheScreen();
  });

  test('closes at the price on the confirmation', async () => {
    await renderPrediction(buildPrediction());

    await pressControl('Close now');
    await pressControl('Close at 150.000');

    expect(getRequestBodies('post', `/${PATH}/close`)).toEqual([{ expected_price: '150.000' }]);
  });

  test('turns into its result once it is closed', async () => {
    mockApi.onPost(`/${PATH}/close`).reply(200, buildSettledPrediction({ closed_early: true }));
    await renderPrediction(buildPrediction());

    await pressControl('Close now');
    await pressControl('Close at 150.000');

    expect(screen.getByText('Profit taken')).toBeOnTheScreen();
  });

  test('asks again when the price has changed', async () => {
    mockApi.onPost(`/${PATH}/close`).reply(409, { code: 'price_changed', message: '' });
    await renderPrediction(buildPrediction());

    await pressControl('Close now');
    await pressControl('Close at 150.000');

    expect(screen.getByText(/The price has just changed/)).toBeOnTheScreen();
  });

  test('cannot be closed once its hour is over', async () => {
    await renderPrediction(
      buildPrediction({ entry_at: '2027-01-05T23:41:10Z', settles_at: '2027-01-06T00:42:00Z' }),
    );

    expect(screen.getByRole('button', { name: 'Settling' })).toBeDisabled();
  });
});

describe('a result', () => {
  test.each([
    [
      'You called it',
      {},
      'The dollar rose 18.6 pips against the yen; at ¥200 a pip that is ¥3,720.',
    ],
    [
      'It went the other way',
      { exit_price: '150.100', pips: '-10.0', pnl_jpy: -2000 },
      /fell 10.0 pips.*a loss of ¥2,000/,
    ],
    [
      'Right where it started',
      { exit_price: '150.200', pips: '0.0', pnl_jpy: 0 },
      /neither gained nor lost/,
    ],
    [
      'Profit taken',
      { closed_early: true, exit_at: '2027-01-05T23:40:00Z' },
      /closed early, after 22 minutes/,
    ],
  ])('has the form "%s"', async (headline, overrides, expected) => {
    await renderPrediction(buildSettledPrediction(overrides));

    expect(screen.getByRole('heading', { name: headline })).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('of a void prediction explains the outage and gives no XP', async () => {
    await renderPrediction(buildPrediction({ status: 'void' }));

    expect(screen.getByText(/No price arrived for 24 hours/)).toBeOnTheScreen();
    expect(screen.queryByText(/XP/)).toBeNull();
  });

  test('announces a level-up with the pairs that it unlocks', async () => {
    await renderPrediction(buildSettledPrediction({ level_before: 7, level_after: 8 }));

    expect(screen.getByText('You reached level 8.')).toBeOnTheScreen();
    expect(screen.getByText('GBP/USD')).toBeOnTheScreen();
  });

  test('announces a new title', async () => {
    await renderPrediction(buildSettledPrediction({ title_codes: ['first_trade'] }));

    expect(screen.getByText('First Trade')).toBeOnTheScreen();
  });

  test('opens from a tap on its notification', async () => {
    mockApi.onGet(`/${PATH}`).reply(200, buildSettledPrediction());
    const { pushGateway } = await renderApp();

    await flushUpdates(() => pushGateway.simulateTap(PATH));

    expect(screen.getByText('You called it')).toBeOnTheScreen();
  });
});
