import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAccount, buildPrediction } from '@/testing/builders/trading';
import { getRequestBodies, mockApi } from '@/testing/mockApi';
import { flushUpdates, pressControl, renderApp, setOnline } from '@/testing/renderApp';

const PATH = 'settings';

/** Testing Library's role queries do not recognize Android's native switch. */
function getSwitch(name: string) {
  return screen.UNSAFE_getByProps({ accessibilityLabel: name });
}

function setSwitch(name: string, value: boolean) {
  return flushUpdates(() => fireEvent(getSwitch(name), 'valueChange', value));
}

describe('a notification switch', () => {
  test('is sent to the server', async () => {
    mockApi.onPut('/notification-settings/like').reply(200);
    await renderApp({ path: PATH });

    await setSwitch('Likes', false);

    expect(getRequestBodies('put', '/notification-settings/like')).toEqual([{ enabled: false }]);
  });

  test('rolls back when the request fails', async () => {
    mockApi.onPut('/notification-settings/like').networkError();
    await renderApp({ path: PATH });

    await setSwitch('Likes', false);

    expect(getSwitch('Likes').props.value).toBe(true);
    expect(screen.getByText(/^Can’t connect/)).toBeOnTheScreen();
  });

  test('cancels the scheduled notifications of its kind', async () => {
    mockApi.onGet('/account').reply(200, buildAccount({ open_predictions: [buildPrediction()] }));
    mockApi.onPut('/notification-settings/trade_settled').reply(200);
    const { pushGateway } = await renderApp({ path: PATH });
    expect(await pushGateway.listScheduledIds()).toEqual(['trade_settled:prediction-1']);

    await setSwitch('Trade settled', false);

    expect(await pushGateway.listScheduledIds()).toEqual([]);
  });

  test('is disabled offline', async () => {
    await renderApp({ path: PATH });

    await setOnline(false);

    expect(getSwitch('Likes').props.disabled).toBe(true);
  });
});

describe('the permission notice', () => {
  test('requests an undetermined permission', async () => {
    const { pushGateway } = await renderApp({ path: PATH, notificationPermission: 'undetermined' });

    await pressControl('Turn on notifications');

    expect(pushGateway.permission).toBe('granted');
    expect(screen.queryByText('Turn on notifications')).toBeNull();
  });

  test('opens the phone’s settings for a denied permission', async () => {
    await renderApp({ path: PATH, notificationPermission: 'denied' });

    await pressControl('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the language', () => {
  beforeEach(async () => {
    await renderApp({ path: PATH });
    await pressControl(/^Language/);
    await pressControl('日本語', 'radio');
  });

  test('changes at once', () => {
    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  test('can follow the phone again', async () => {
    await pressControl(/^言語/);
    await pressControl('端末の設定に合わせる', 'radio');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test('shows the contact address when no mail app opens', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for mailto:'));
  await renderApp({ path: PATH });

  await pressControl(/^Contact/);

  expect(screen.getByText(/Write to support@example.com/)).toBeOnTheScreen();
});

test('signs out only after the confirmation', async () => {
  mockApi.onPost('/auth/signout').reply(204);
  await renderApp({ path: PATH });
  await pressControl('Sign out');
  expect(mockApi.history.post).toHaveLength(0);

  await pressControl('Sign out');

  expect(screen.getByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});
