import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProfileListItem } from '@/api/relationships';
import { StateMessage } from '@/components/common';
import { Screen, StackHeader } from '@/components/layout';
import { BlockSheet } from '@/components/relationships/BlockSheet';
import { PillButton } from '@/components/relationships/PillButton';
import { ProfileList } from '@/components/relationships/ProfileList';
import { useIsOnline } from '@/hooks/app/useDeviceState';
import { useBlockedProfiles } from '@/hooks/relationships/useProfileLists';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useBlockedProfiles();
  const [selectedProfile, setSelectedProfile] = useState<ProfileListItem | null>(null);

  return (
    <Screen header={<StackHeader title={t('relationships.blocked.title')} />}>
      <ProfileList
        query={query}
        empty={
          <StateMessage
            icon="shield-checkmark"
            title={t('relationships.blocked.emptyTitle')}
            message={t('relationships.blocked.emptyMessage')}
          />
        }
        renderButton={(profile) => (
          <PillButton
            variant="secondary"
            label={t('relationships.unblock.confirm')}
            disabled={!isOnline}
            onPress={() => setSelectedProfile(profile)}
          />
        )}
      />
      {selectedProfile && (
        <BlockSheet
          action="unblock"
          userId={selectedProfile.id}
          nickname={selectedProfile.nickname}
          onClose={() => setSelectedProfile(null)}
        />
      )}
    </Screen>
  );
}
