import { useTranslation } from 'react-i18next';

import { Button, Column, StateMessage } from '@/components/common';
import { Sheet } from '@/components/layout';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import { usePreferencesStore } from '@/stores/preferences';

function dismissPrompt(): void {
  usePreferencesStore.setState({ hasSeenNotificationPrompt: true });
}

/** Gives the reason for notifications, once, before the phone's own permission dialog. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const hasSeenPrompt = usePreferencesStore((preferences) => preferences.hasSeenNotificationPrompt);

  if (hasSeenPrompt || permission !== 'undetermined') return null;
  return (
    <Sheet onClose={dismissPrompt}>
      <Column gap="xs">
        <StateMessage
          icon="notifications"
          title={t('trading.notificationPrompt.title')}
          message={t('trading.notificationPrompt.message')}
        />
        <Button
          label={t('trading.notificationPrompt.accept')}
          onPress={() => {
            dismissPrompt();
            void requestPermission();
          }}
        />
        <Button
          variant="text"
          size="small"
          label={t('trading.notificationPrompt.decline')}
          onPress={dismissPrompt}
        />
      </Column>
    </Sheet>
  );
}
