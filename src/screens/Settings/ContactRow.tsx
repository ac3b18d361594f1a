import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/stores/toast';

import { LinkRow } from './LinkRow';

export function ContactRow({ email }: { email: string }) {
  const { t } = useTranslation();

  function openMailApp(): void {
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast(t('settings.noMailApp', { email }), 'error'),
    );
  }

  return (
    <LinkRow
      icon="mail-outline"
      label={t('settings.contact')}
      value={email}
      onPress={openMailApp}
    />
  );
}
