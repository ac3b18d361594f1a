import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, IconButton, MenuRow } from '@/components/common';
import { Sheet } from '@/components/layout';

import { BlockSheet } from './BlockSheet';

interface ProfileMenuButtonProps {
  userId: string;
  nickname: string;
  isBlocked: boolean;
}

export function ProfileMenuButton({ userId, nickname, isBlocked }: ProfileMenuButtonProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const action = isBlocked ? 'unblock' : 'block';

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('relationships.profileMenu')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={nickname} onClose={closeSheet}>
          <CardList variant="inset">
            <MenuRow
              icon={isBlocked ? 'lock-open-outline' : 'ban-outline'}
              label={t(`relationships.${action}.menuItem`)}
              destructive={!isBlocked}
              onPress={() => setOpenSheet('confirmation')}
            />
          </CardList>
          <Button variant="text" size="small" label={t('common.cancel')} onPress={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'confirmation' && (
        <BlockSheet userId={userId} nickname={nickname} action={action} onClose={closeSheet} />
      )}
    </>
  );
}
