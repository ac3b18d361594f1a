import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, ChoiceRow, MenuRow, SectionHeader, Text } from '@/components/common';
import { ConfirmationSheet, Screen, ScrollContent, StackHeader } from '@/components/layout';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useDeleteAccount } from '@/hooks/settings/useDeleteAccount';

const DELETED_DATA = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'trades', icon: 'stats-chart-outline' },
  { name: 'progress', icon: 'ribbon-outline' },
  { name: 'relationships', icon: 'heart-outline' },
] as const;
const POST_ACTIONS = ['anonymize', 'delete'] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const [postAction, setPostAction] = useState<(typeof POST_ACTIONS)[number]>('anonymize');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      header={<StackHeader title={t('settings.deletion.title')} />}
      offlineMessage={t('settings.deletion.offline')}
      footer={
        <Button
          variant="negative"
          label={t('settings.deletion.action')}
          disabled={!isOnline}
          onPress={() => {
            deletion.reset();
            setIsConfirming(true);
          }}
        />
      }
    >
      <ScrollContent>
        <Text role="heading" variant="title">
          {t('settings.deletion.headline')}
        </Text>
        <Text color="textSecondary">{t('settings.deletion.introduction')}</Text>
        <CardList>
          {DELETED_DATA.map(({ name, icon }) => (
            <MenuRow key={name} icon={icon} label={t(`settings.deletion.data.${name}`)} />
          ))}
        </CardList>

        <SectionHeader title={t('settings.deletion.posts.title')} />
        <CardList role="radiogroup">
          {POST_ACTIONS.map((action) => (
            <ChoiceRow
              key={action}
              role="radio"
              label={t(`settings.deletion.posts.${action}.label`)}
              description={t(`settings.deletion.posts.${action}.description`)}
              isChecked={action === postAction}
              onPress={() => setPostAction(action)}
            />
          ))}
        </CardList>
      </ScrollContent>

      {isConfirming && (
        <ConfirmationSheet
          variant="negative"
          title={t('settings.deletion.confirmTitle')}
          message={t(`settings.deletion.posts.${postAction}.confirmation`)}
          confirmLabel={t('settings.deletion.confirm')}
          loading={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate({ deletePosts: postAction === 'delete' })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
