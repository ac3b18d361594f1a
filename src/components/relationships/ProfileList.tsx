import type { ReactNode } from 'react';

import type { ProfileListItem } from '@/api/relationships';
import { CardListItem, SkeletonRows } from '@/components/common';
import { PagedList } from '@/components/layout';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';

import { FollowButton } from './FollowButton';
import { ProfileRow } from './ProfileRow';

interface ProfileListProps {
  query: PagedQuery<ProfileListItem>;
  empty: ReactNode;
  /** Replaces each row's follow button. */
  renderButton?: (profile: ProfileListItem) => ReactNode;
}

export function ProfileList({ query, empty, renderButton = renderFollowButton }: ProfileListProps) {
  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows rowCount={6} />}
      empty={empty}
      keyboardDismissMode="on-drag"
      keyExtractor={(profile) => profile.id}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={item === query.data?.at(-1)}>
          <ProfileRow profile={item}>{renderButton(item)}</ProfileRow>
        </CardListItem>
      )}
    />
  );
}

function renderFollowButton(profile: ProfileListItem): ReactNode {
  return <FollowButton variant="pill" userId={profile.id} isFollowing={profile.is_following} />;
}
