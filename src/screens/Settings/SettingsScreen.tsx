import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, MenuRow, SectionHeader, Text } from '@/components/common';
import { ConfirmationSheet, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { useSignOut } from '@/hooks/account/useAuthentication';
import { useConfig } from '@/hooks/app/useConfig';
import type { ScreenProps } from '@/navigation/routes';

import { ContactRow } from './ContactRow';
import { LanguageRow } from './LanguageRow';
import { LinkRow } from './LinkRow';
import { NotificationSwitches } from './NotificationSwitches';
import { PermissionNotice } from './PermissionNotice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const contactEmail = useConfig().contact_email;
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen
      header={<StackHeader title={t('settings.title')} />}
      offlineMessage={t('settings.offline')}
    >
      <ScrollContent>
        <SectionHeader title={t('settings.notifications.title')} />
        <PermissionNotice />
        <NotificationSwitches />

        <SectionHeader title={t('settings.general')} />
        <CardList>
          <LanguageRow />
          <LinkRow
            icon="ban-outline"
            label={t('relationships.blocked.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <LinkRow
            icon="document-text-outline"
            label={t('legal.title')}
            onPress={() => navigation.navigate('Legal', { document: 'rules' })}
          />
          <ContactRow email={contactEmail} />
        </CardList>

        <CardList>
          <MenuRow
            icon="log-out-outline"
            label={t('settings.signOut.action')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <MenuRow
            icon="trash-outline"
            label={t('settings.deletion.title')}
            destructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </CardList>
        <Text variant="footnote" color="textTertiary" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>

      {isConfirmingSignOut && (
        <ConfirmationSheet
          title={t('settings.signOut.title')}
          message={t('settings.signOut.message')}
          confirmLabel={t('settings.signOut.action')}
          loading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
