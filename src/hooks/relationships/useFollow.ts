import { useRoute } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { updateFollow } from '@/api/relationships';
import { getProfileQueryKey, useCurrentUserId } from '@/hooks/account/useAccount';
import { useOptimisticToggle } from '@/hooks/app/useOptimisticToggle';
import { postKeys } from '@/hooks/community/postCache';
import { showToast } from '@/stores/toast';

import { updateCachedProfile, writeFollowState } from './relationshipCache';
import { PROFILE_LISTS_QUERY_KEY } from './useProfileLists';

/** Returns a function that follows or unfollows `userId`. */
export function useFollow(userId: string): (isFollowing: boolean) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUserId();
  const isOnTimeline = useRoute().name === 'Timeline';
  const profileFilters = [userId, currentUserId].map((id) => ({
    queryKey: getProfileQueryKey(id),
    exact: true,
  }));

  return useOptimisticToggle({
    id: `follow:${userId}`,
    saveValue: (isFollowing) => updateFollow(userId, isFollowing),

    writeCache: (isFollowing) => {
      // A refetch that started before the change would overwrite it.
      for (const filters of [...profileFilters, { queryKey: PROFILE_LISTS_QUERY_KEY }]) {
        void queryClient.cancelQueries({
          ...filters,
          predicate: (query) => query.state.data !== undefined,
        });
      }
      writeFollowState(queryClient, userId, isFollowing);
      updateCachedProfile(queryClient, currentUserId, (profile) => ({
        following_count: Math.max(0, profile.following_count + (isFollowing ? 1 : -1)),
      }));
    },

    onRollback: (error) =>
      showToast(
        // The block may be the other user's, which this user cannot remove.
        hasErrorCode(error, 'profile_blocked')
          ? t('relationships.cannotFollow')
          : getErrorMessage(error),
        'error',
      ),

    onSettled: (isFollowing) => {
      // A list that first loaded while the request was in flight may hold the previous state.
      writeFollowState(queryClient, userId, isFollowing);
      for (const filters of profileFilters) void queryClient.invalidateQueries(filters);
      // Refetching a list now would remove the row that was just tapped.
      void queryClient.invalidateQueries({
        queryKey: PROFILE_LISTS_QUERY_KEY,
        refetchType: 'none',
      });
      // On the timeline, the feed's first posts would replace the suggestions in the same way.
      void queryClient.invalidateQueries({
        queryKey: postKeys.getFeedKey('following'),
        refetchType: isOnTimeline ? 'none' : 'active',
      });
    },
  });
}
