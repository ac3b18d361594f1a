import { sendRequest } from './client';
import type { Schemas } from './types';

export type NotificationKind = Schemas['NotificationKind'];
export type NotificationSettings = Schemas['NotificationSettingsResponse'];

export function getNotificationSettings(): Promise<NotificationSettings> {
  return sendRequest('get', '/notification-settings');
}

export function updateNotificationSetting(
  kind: NotificationKind,
  enabled: boolean,
): Promise<NotificationSettings> {
  return sendRequest('put', '/notification-settings/{kind}', { path: { kind }, body: { enabled } });
}
