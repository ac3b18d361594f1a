import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { Screen, StackHeader } from '@/components/layout';
import type { ProfileSection } from '@/components/profile/ProfileSections';
import { ProfileView } from '@/components/profile/ProfileView';
import { ProfileMenuButton } from '@/components/relationships/ProfileMenuButton';
import { useCurrentUserId } from '@/hooks/account/useAccount';
import { useProfile } from '@/hooks/profile/useProfile';
import type { ScreenProps } from '@/navigation/routes';

export function ProfileScreen({ route }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const isOwn = userId === useCurrentUserId();
  const { data, error } = useProfile(userId);
  const profile = hasErrorCode(error, 'profile_not_found') ? undefined : data;
  const [section, setSection] = useState<ProfileSection>();

  const header = (
    <StackHeader title={profile?.nickname ?? t('profile.title')}>
      {profile && !isOwn && (
        <ProfileMenuButton
          userId={userId}
          nickname={profile.nickname}
          isBlocked={profile.is_blocked}
        />
      )}
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <ProfileView userId={userId} selectedSection={section} onSelectSection={setSection} />
    </Screen>
  );
}
