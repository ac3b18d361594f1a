import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Profile } from '@/api/profiles';
import type { ProfileListItem } from '@/api/relationships';
import type { Page } from '@/api/types';
import { getProfileQueryKey } from '@/hooks/account/useAccount';

import { PROFILE_LISTS_QUERY_KEY } from './useProfileLists';

export function updateCachedProfile(
  queryClient: QueryClient,
  userId: string,
  getChanges: (profile: Profile) => Partial<Profile>,
): void {
  queryClient.setQueryData<Profile>(
    getProfileQueryKey(userId),
    (profile) => profile && { ...profile, ...getChanges(profile) },
  );
}

/** Rewrites the items of every paged query whose key starts with `queryKey`. */
export function updateCachedLists<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (data) =>
      data?.pages && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

/** Sets the follow state and follower count of `userId` wherever they are cached. Idempotent. */
export function writeFollowState(
  queryClient: QueryClient,
  userId: string,
  isFollowing: boolean,
): void {
  updateCachedLists<ProfileListItem>(queryClient, PROFILE_LISTS_QUERY_KEY, (profiles) =>
    profiles.map((profile) =>
      profile.id === userId ? { ...profile, is_following: isFollowing } : profile,
    ),
  );
  updateCachedProfile(queryClient, userId, (profile) => ({
    is_following: isFollowing,
    follower_count: profile.follower_count + Number(isFollowing) - Number(profile.is_following),
  }));
}
