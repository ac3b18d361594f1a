import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getNotificationSettings, type NotificationSettings } from '@/api/notificationSettings';

export const NOTIFICATION_SETTINGS_QUERY_KEY = ['notificationSettings'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings> {
  return useQuery({
    queryKey: NOTIFICATION_SETTINGS_QUERY_KEY,
    queryFn: getNotificationSettings,
    meta: { isEssential: true },
  });
}
