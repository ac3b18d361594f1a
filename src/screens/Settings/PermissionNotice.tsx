import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Notice } from '@/components/common';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';

export function PermissionNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'undetermined') {
    return (
      <Notice
        icon="notifications"
        color="primary"
        message={t('settings.permission.undetermined')}
        action={{ label: t('settings.permission.request'), onPress: requestPermission }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        icon="notifications-off"
        message={t('settings.permission.denied')}
        action={{
          label: t('settings.permission.openPhoneSettings'),
          onPress: () => Linking.openSettings(),
        }}
      />
    );
  }
  return null;
}
