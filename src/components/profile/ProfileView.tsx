import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { Column, Row, Skeleton, SkeletonRows, StateMessage } from '@/components/common';
import { QueryContent, ScrollContent } from '@/components/layout';
import { getProfileQueryKey } from '@/hooks/account/useAccount';
import { useRefetchOnFocus } from '@/hooks/app/useRefetchOnFocus';
import { useProfile } from '@/hooks/profile/useProfile';

import { ProfileSections, type SectionSelection } from './ProfileSections';

/** The body of My Page and of any user's profile. */
export function ProfileView({ userId, ...selection }: SectionSelection & { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProfile(userId);
  useRefetchOnFocus(getProfileQueryKey(userId));

  // This error also hides the cached profile: the user was deleted or has blocked the viewer.
  if (hasErrorCode(query.error, 'profile_not_found')) {
    return (
      <StateMessage
        icon="person-remove"
        color="textSecondary"
        title={t('profile.unavailable')}
        message={t('errors.profile_not_found')}
        action={{ label: t('profile.goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (query.data) return <ProfileSections key={userId} profile={query.data} {...selection} />;
  return (
    <ScrollContent>
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {() => null}
      </QueryContent>
    </ScrollContent>
  );
}

function ProfileSkeleton() {
  return (
    <>
      <Row gap="md">
        <Skeleton width={60} height={60} radius="round" />
        <Column gap="md" grow>
          <Skeleton width="45%" height={20} />
          <Skeleton height={8} />
        </Column>
      </Row>
      <Skeleton height={136} />
      <Skeleton height={64} />
      <Skeleton height={46} />
      <SkeletonRows rowCount={4} />
    </>
  );
}
