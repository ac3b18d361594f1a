import * as Notifications from 'expo-notifications';

import { i18n } from '@/i18n';

import type { NotificationPermission, PushGateway } from './PushGateway';

const ANDROID_CHANNEL_ID = 'reminders';

/** Permission and local notifications, through expo-notifications. */
export const localPushGateway: PushGateway = {
  register: rejectRemotePush,
  send: rejectRemotePush,

  async getPermission() {
    return parsePermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    // Android 13 shows the permission dialog only once a channel exists.
    await createAndroidChannel();
    return parsePermission(await Notifications.requestPermissionsAsync());
  },

  async scheduleNotification({ id, title, body, deliverAt, path }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: deliverAt,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },

  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  cancelNotification: Notifications.cancelScheduledNotificationAsync,

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  consumeLaunchPath() {
    const response = Notifications.getLastNotificationResponse();
    return response && consumeResponse(response);
  },

  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
      listener(consumeResponse(response)),
    );
    return () => subscription.remove();
  },
};

async function rejectRemotePush(): Promise<never> {
  throw new Error('Remote push requires a push vendor, and Pipkin has none.');
}

/** Does nothing on iOS. */
async function createAndroidChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('common.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function parsePermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Returns the tapped path, and clears the response so that a later sign-in does not reopen it. */
function consumeResponse(response: Notifications.NotificationResponse): string {
  Notifications.clearLastNotificationResponse();
  return String(response.notification.request.content.data?.path);
}
