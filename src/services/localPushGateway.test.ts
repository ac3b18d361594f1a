import * as Notifications from 'expo-notifications';

import { localPushGateway } from './localPushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (status, expected) => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValue(status);

  expect(await localPushGateway.getPermission()).toBe(expected);
});

test('schedules a notification for its time, on the Android channel', async () => {
  await localPushGateway.scheduleNotification({
    id: 'id-1',
    title: 'Title',
    body: 'Body',
    deliverAt: 5000,
    path: 'inbox',
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { path: 'inbox' } },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  });
});

test('consumes the notification that launched the app', () => {
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
    notification: { request: { content: { data: { path: 'inbox' } } } },
  });

  expect(localPushGateway.consumeLaunchPath()).toBe('inbox');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
