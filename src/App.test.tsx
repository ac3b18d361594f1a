import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { buildAccount, buildPrediction } from '@/testing/builders/trading';
import { FakeWebSocket } from '@/testing/FakeWebSocket';
import { mockApi } from '@/testing/mockApi';
import {
  acceptSocket,
  advanceTime,
  flushUpdates,
  renderApp,
  restartApp,
} from '@/testing/renderApp';

function revokeSession(status = 401, code = 'unauthorized') {
  mockApi.onGet('/account').reply(status, { code, message: '' });
  return flushUpdates(() => FakeWebSocket.getLatest().dropConnection(4401));
}

test('a returning user sees cached prices before any request is answered', async () => {
  await renderApp();
  mockApi.resetHandlers();
  mockApi.onAny().reply(() => new Promise(() => {}));

  await restartApp();

  expect(screen.getByLabelText('150.000')).toBeOnTheScreen();
});

test('a failed refetch keeps the cache for an offline start', async () => {
  await renderApp();
  mockApi.resetHandlers();
  mockApi.onAny().networkError();
  await restartApp();
  await advanceTime(5000);

  await restartApp({ isOnline: false });

  expect(screen.getByText('¥1,000,000')).toBeOnTheScreen();
});

test('reconnecting refetches the account', async () => {
  await renderApp();
  await flushUpdates(() => FakeWebSocket.getLatest().dropConnection());
  mockApi.onGet('/account').reply(200, buildAccount({ cash_jpy: 1_003_720 }));

  await advanceTime(1000);
  await acceptSocket();

  expect(screen.getByText('¥1,003,720')).toBeOnTheScreen();
});

test('returning to the foreground refetches the account', async () => {
  await renderApp();
  await flushUpdates(() => focusManager.setFocused(false));
  mockApi.onGet('/account').reply(200, buildAccount({ cash_jpy: 1_003_720 }));

  await flushUpdates(() => focusManager.setFocused(true));
  await acceptSocket();

  expect(screen.getByText('¥1,003,720')).toBeOnTheScreen();
});

test.each([
  [401, 'unauthorized', /Your session has ended/],
  [403, 'account_suspended', /This account is suspended/],
])('a %i %s returns to Sign-in with an explanation', async (status, code, expected) => {
  await renderApp();

  await revokeSession(status, code);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('the end of a session removes its token and cache from the phone', async () => {
  await renderApp();

  await revokeSession();
  await advanceTime(5000);

  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => /session|queries/.test(key))).toEqual([]);
});

test('the end of a session cancels its notifications', async () => {
  mockApi.onGet('/account').reply(200, buildAccount({ open_predictions: [buildPrediction()] }));
  const { pushGateway } = await renderApp();
  expect(pushGateway.scheduledNotifications.size).toBe(1);

  await revokeSession();

  expect(pushGateway.scheduledNotifications.size).toBe(0);
});

test('the chosen language applies at once', async () => {
  await renderApp();

  await flushUpdates(() => usePreferencesStore.setState({ language: 'ja' }));

  expect(screen.getByText('総資産')).toBeOnTheScreen();
});
