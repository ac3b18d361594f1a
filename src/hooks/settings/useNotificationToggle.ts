import { useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errorMessages';
import {
  type NotificationKind,
  type NotificationSettings,
  updateNotificationSetting,
} from '@/api/notificationSettings';
import { useOptimisticToggle } from '@/hooks/app/useOptimisticToggle';
import { NOTIFICATION_SETTINGS_QUERY_KEY } from '@/hooks/notifications/useNotificationSettings';
import { showToast } from '@/stores/toast';

/** Returns a function that turns notifications of `kind` on or off. */
export function useNotificationToggle(kind: NotificationKind): (isEnabled: boolean) => void {
  const queryClient = useQueryClient();

  // Only `kind` is written, because a response does not include another switch's pending change.
  function writeCache(isEnabled: boolean): void {
    void queryClient.cancelQueries({ queryKey: NOTIFICATION_SETTINGS_QUERY_KEY });
    queryClient.setQueryData<NotificationSettings>(
      NOTIFICATION_SETTINGS_QUERY_KEY,
      (settings) => settings && { ...settings, [kind]: isEnabled },
    );
  }

  return useOptimisticToggle({
    id: `notification:${kind}`,
    saveValue: (isEnabled) => updateNotificationSetting(kind, isEnabled),
    writeCache,
    onRollback: (error) => showToast(getErrorMessage(error), 'error'),
    onSettled: writeCache,
  });
}
