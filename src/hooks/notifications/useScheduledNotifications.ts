import { useEffect } from 'react';

import type { NotificationKind } from '@/api/notificationSettings';
import { useServices } from '@/hooks/app/useServices';
import type { LocalNotification } from '@/services/PushGateway';
import { useClockOffsetStore } from '@/stores/clock';

import { useNotificationPermission } from './useNotificationPermission';
import { useNotificationSettings } from './useNotificationSettings';

/**
 * Keeps the phone's scheduled notifications of `kind` equal to the memoized `notifications`,
 * as far as the permission and Settings allow. Their `deliverAt` is server time.
 * While `notifications` is undefined, nothing changes.
 */
export function useScheduledNotifications(
  kind: NotificationKind,
  notifications: LocalNotification[] | undefined,
): void {
  const { pushGateway } = useServices();
  const { permission } = useNotificationPermission();
  const isEnabled = useNotificationSettings().data?.[kind];
  const offsetMs = useClockOffsetStore((state) => state.offsetMs);

  useEffect(() => {
    if (!notifications || isEnabled === undefined || permission !== 'granted') return;
    const idPrefix = `${kind}:`;
    const upcomingNotifications = (isEnabled ? notifications : [])
      .map((notification) => ({
        ...notification,
        id: idPrefix + notification.id,
        deliverAt: notification.deliverAt - offsetMs,
      }))
      .filter((notification) => notification.deliverAt > Date.now());
    let isSuperseded = false;

    void pushGateway.listScheduledIds().then((scheduledIds) => {
      if (isSuperseded) return;
      const upcomingIds = upcomingNotifications.map((notification) => notification.id);
      scheduledIds
        .filter((id) => id.startsWith(idPrefix) && !upcomingIds.includes(id))
        .forEach((id) => pushGateway.cancelNotification(id));
      upcomingNotifications.forEach((notification) =>
        pushGateway.scheduleNotification(notification),
      );
    });

    return () => {
      isSuperseded = true;
    };
  }, [isEnabled, kind, notifications, offsetMs, permission, pushGateway]);
}
