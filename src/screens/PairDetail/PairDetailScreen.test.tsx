import { screen } from '@testing-library/react-native';

import { buildAccount, buildPair, buildPrediction } from '@/testing/builders/trading';
import { buildPage, getRequestBodies, mockApi } from '@/testing/mockApi';
import {
  advanceTime,
  emitServerEvent,
  pressControl,
  renderApp,
  setOnline,
} from '@/testing/renderApp';

const PATH = 'pairs/USD%2FJPY';

async function reviewUpOrder() {
  await renderApp({ path: PATH });
  await pressControl(/^Up/, 'radio');
  await pressControl('Review prediction');
}

describe('the order form', () => {
  test('asks for a direction before the review', async () => {
    await renderApp({ path: PATH });

    expect(screen.getByRole('button', { name: 'Choose Up or Down' })).toBeDisabled();
  });

  test('shows the pip value and the margin of the selected size', async () => {
    await renderApp({ path: PATH });

    await pressControl('5 lots', 'radio');

    expect(screen.getByText('¥500')).toBeOnTheScreen();
    expect(screen.getByText('¥300,000')).toBeOnTheScreen();
  });

  test('marks the sizes whose margin exceeds available cash', async () => {
    mockApi.onGet('/account').reply(200, buildAccount({ available_cash_jpy: 120_000 }));

    await renderApp({ path: PATH });

    expect(screen.getAllByText('Too large')).toHaveLength(2);
  });

  test('blocks the review of an unaffordable size', async () => {
    mockApi.onGet('/account').reply(200, buildAccount({ available_cash_jpy: 400_000 }));
    await renderApp({ path: PATH });

    await pressControl(/^10 lots/, 'radio');

    expect(screen.getByRole('button', { name: 'Not enough cash for the margin' })).toBeDisabled();
  });

  test('explains a term on a tap', async () => {
    await renderApp({ path: PATH });

    await pressControl('Margin');

    expect(screen.getByRole('heading', { name: 'Margin' })).toBeOnTheScreen();
  });

  test('is replaced by the required level and XP on a locked pair', async () => {
    mockApi.onGet('/account').reply(200, buildAccount({ level: 3, xp: 40 }));

    await renderApp({ path: 'pairs/GBP%2FUSD' });

    expect(screen.getByText('Reach level 8')).toBeOnTheScreen();
    expect(screen.getByText('2,460 XP to go')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

test('shows the share of Up and Down predictions', async () => {
  mockApi
    .onGet('/sentiments')
    .reply(200, buildPage([{ pair_code: 'USD/JPY', user_count: 128, up_percent: 64 }]));

  await renderApp({ path: PATH });

  expect(screen.getByText('36% Down')).toBeOnTheScreen();
});

test('says that an inactive pair is unavailable', async () => {
  await renderApp({ path: 'pairs/AUD%2FJPY' });

  expect(screen.getByText('This pair is not available right now.')).toBeOnTheScreen();
});

describe('the confirm sheet', () => {
  test('rounds the settlement time up to the minute', async () => {
    await reviewUpOrder();

    expect(screen.getByText('10:42')).toBeOnTheScreen();
  });

  test('sends the price that it shows', async () => {
    mockApi.onPost('/predictions').reply(200, buildPrediction());
    await reviewUpOrder();

    await pressControl('Confirm Up');

    expect(getRequestBodies('post', '/predictions')).toEqual([
      {
        id: expect.any(String),
        pair_code: 'USD/JPY',
        direction: 'up',
        lots: 1,
        expected_price: '150.000',
      },
    ]);
  });

  test('retries a timed-out order with the same id', async () => {
    mockApi.onPost('/predictions').timeout();
    await reviewUpOrder();
    await pressControl('Confirm Up');
    await pressControl('Cancel');

    await pressControl('Review prediction');
    await pressControl('Confirm Up');

    const [firstOrder, secondOrder] = getRequestBodies('post', '/predictions');
    expect(secondOrder).toEqual({ ...firstOrder });
  });

  test('reports an order as opened when only its response was lost', async () => {
    mockApi.onPost('/predictions').reply(({ data }) => {
      const prediction = buildPrediction({ id: JSON.parse(data).id });
      mockApi.onGet('/account').reply(200, buildAccount({ open_predictions: [prediction] }));
      return [504];
    });
    await reviewUpOrder();

    await pressControl('Confirm Up');

    expect(screen.getByText('Prediction opened. It settles at 10:18.')).toBeOnTheScreen();
  });

  test('closes after an order even if the account cannot be refetched', async () => {
    mockApi.onPost('/predictions').reply(200, buildPrediction());
    await reviewUpOrder();
    mockApi.onGet('/account').reply(() => new Promise(() => {}));

    await pressControl('Confirm Up');
    await advanceTime(3000);

    expect(screen.getByText('Pairs')).toBeOnTheScreen();
  });

  test('shows the new price after the server reports a change', async () => {
    mockApi.onPost('/predictions').reply(409, { code: 'price_changed', message: '' });
    await reviewUpOrder();
    mockApi.onGet('/pairs').reply(200, buildPage([buildPair({ price: '150.020' })]));

    await pressControl('Confirm Up');

    expect(screen.getByText(/changed from 150.000 to 150.020/)).toBeOnTheScreen();
  });

  test('counts down to the next point without stamina', async () => {
    mockApi
      .onGet('/account')
      .reply(200, buildAccount({ stamina: 0, next_stamina_at: '2027-01-06T00:49:30Z' }));

    await reviewUpOrder();

    expect(screen.getByRole('button', { name: 'Next point in 08:12' })).toBeDisabled();
  });

  test('enables the button when the stamina point arrives', async () => {
    mockApi
      .onGet('/account')
      .reply(200, buildAccount({ stamina: 0, next_stamina_at: '2027-01-06T00:41:20Z' }));
    await reviewUpOrder();

    await advanceTime(3000);

    expect(screen.getByRole('button', { name: 'Confirm Up' })).toBeEnabled();
  });

  test('is disabled when the price becomes stale', async () => {
    await reviewUpOrder();

    await emitServerEvent({ type: 'heartbeat', server_time: '2027-01-06T00:43:01Z' });

    expect(screen.getByRole('button', { name: 'Waiting for a new price' })).toBeDisabled();
  });

  test('is disabled when the phone goes offline', async () => {
    await reviewUpOrder();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'You are offline' })).toBeDisabled();
  });
});
