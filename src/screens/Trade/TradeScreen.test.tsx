import { screen } from '@testing-library/react-native';

import type { Account } from '@/api/account';
import { buildAccount, buildPrediction, NOW } from '@/testing/builders/trading';
import { FakeWebSocket } from '@/testing/FakeWebSocket';
import { mockApi } from '@/testing/mockApi';
import {
  advanceTime,
  emitServerEvent,
  flushUpdates,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
} from '@/testing/renderApp';

function mockAccount(overrides: Partial<Account>) {
  mockApi.onGet('/account').reply(200, buildAccount(overrides));
}

test('a tick updates unrealized P/L and total assets', async () => {
  mockAccount({ open_predictions: [buildPrediction()] });
  await renderApp();

  await emitServerEvent({
    type: 'tick',
    pair: 'USD/JPY',
    price: '150.284',
    at: '2027-01-06T00:42:00Z',
    jpy_conversion_rate: '1',
  });

  expect(screen.getByText('+¥1,680')).toBeOnTheScreen();
  expect(screen.getByText('¥1,001,680')).toBeOnTheScreen();
});

test('countdowns follow server time on a phone whose clock is an hour ahead', async () => {
  jest.setSystemTime(Date.parse('2027-01-06T01:41:18Z'));
  mockAccount({ stamina: 7, next_stamina_at: '2027-01-06T00:49:30Z' });
  await renderApp();

  await emitServerEvent({ type: 'heartbeat', server_time: NOW });

  expect(screen.getByText('Stamina 7/10')).toBeOnTheScreen();
  expect(screen.getByText('+1 in 08:12')).toBeOnTheScreen();
});

test('a new user is led to the first prediction', async () => {
  await renderApp();

  await pressControl(/Make your first prediction/);

  expect(screen.getByText('Where will it be in one hour?')).toBeOnTheScreen();
});

test('offline prices show their time', async () => {
  await renderApp();

  await setOnline(false);

  expect(screen.getByText('Simulated prices · last at 9:41')).toBeOnTheScreen();
});

test('a dropped socket pauses trading', async () => {
  await renderApp();

  await flushUpdates(() => FakeWebSocket.getLatest().dropConnection());

  expect(screen.getByText('Reconnecting. Trading is paused.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  mockApi.onGet('/account').networkError();
  await renderApp();
  await advanceTime(2000);
  mockAccount({});

  await pressControl('Try again');

  expect(screen.getByText('¥1,000,000')).toBeOnTheScreen();
});

describe('the reset', () => {
  test('restores the starting cash after a confirmation', async () => {
    mockAccount({ cash_jpy: 40_000, reset_status: 'available' });
    await renderApp();
    mockApi.onPost('/account/reset').reply(200, buildAccount());
    mockAccount({});

    await pressControl('Reset to ¥1,000,000');
    await pressControl('Reset my assets');

    expect(screen.getByText('¥1,000,000')).toBeOnTheScreen();
  });

  test('waits for open predictions to end', async () => {
    mockAccount({ reset_status: 'blocked' });

    await renderApp();

    expect(screen.getByText(/Once your open predictions have ended/)).toBeOnTheScreen();
  });

  test('names the time of the next one once it is used', async () => {
    mockAccount({ reset_status: 'used_today', next_reset_at: '2027-01-06T15:00:00Z' });

    await renderApp();

    expect(screen.getByText(/Next reset: Tomorrow 0:00/)).toBeOnTheScreen();
  });
});

describe('the notification prompt', () => {
  test('is absent before the first trade', async () => {
    await renderApp({ notificationPermission: 'undetermined' });

    expect(screen.queryByText('Notify me')).toBeNull();
  });

  test('schedules the result for its settlement time when accepted', async () => {
    mockAccount({ open_predictions: [buildPrediction()] });
    const { pushGateway } = await renderApp({ notificationPermission: 'undetermined' });

    await pressControl('Notify me');

    expect([...pushGateway.scheduledNotifications.values()]).toMatchObject([
      { deliverAt: Date.parse('2027-01-06T01:18:00Z'), path: 'predictions/prediction-1' },
    ]);
  });

  test('does not return after it is declined', async () => {
    mockAccount({ open_predictions: [buildPrediction()] });
    await renderApp({ notificationPermission: 'undetermined' });

    await pressControl('Not now');
    await restartApp({ notificationPermission: 'undetermined' });

    expect(screen.queryByText('Notify me')).toBeNull();
  });
});
