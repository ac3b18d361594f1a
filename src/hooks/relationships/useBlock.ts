import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { InboxEntry } from '@/api/inbox';
import type { Post } from '@/api/posts';
import { type ProfileListItem, updateBlock } from '@/api/relationships';
import { getProfileQueryKey, useCurrentUserId } from '@/hooks/account/useAccount';
import { DELETED_POST_FIELDS, postKeys } from '@/hooks/community/postCache';
import { INBOX_QUERY_KEY } from '@/hooks/inbox/useInbox';
import { showToast } from '@/stores/toast';

import { updateCachedLists, updateCachedProfile, writeFollowState } from './relationshipCache';
import { BLOCKS_QUERY_KEY, PROFILE_LISTS_QUERY_KEY } from './useProfileLists';

interface BlockOptions {
  userId: string;
  nickname: string;
  /** Called even if the cache update unmounts the caller. */
  onSuccess: () => void;
}

/** Takes true to block `userId`, and false to unblock. */
export function useBlock({
  userId,
  nickname,
  onSuccess,
}: BlockOptions): UseMutationResult<void, Error, boolean> {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUserId();

  return useMutation({
    mutationFn: (isBlocked) => updateBlock(userId, isBlocked),
    onSuccess: async (_response, isBlocked) => {
      const affectedQueryKeys = [
        postKeys.root,
        INBOX_QUERY_KEY,
        PROFILE_LISTS_QUERY_KEY,
        BLOCKS_QUERY_KEY,
        getProfileQueryKey(userId),
        getProfileQueryKey(currentUserId),
      ];
      // A response that is in flight predates the change.
      await Promise.all(
        affectedQueryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })),
      );

      onSuccess();
      updateCachedProfile(queryClient, userId, () => ({ is_blocked: isBlocked }));
      updateCachedLists<ProfileListItem>(
        queryClient,
        isBlocked ? PROFILE_LISTS_QUERY_KEY : BLOCKS_QUERY_KEY,
        (profiles) => profiles.filter((profile) => profile.id !== userId),
      );
      if (isBlocked) {
        writeFollowState(queryClient, userId, false);
        removeUserContent(queryClient, userId);
      }
      for (const queryKey of affectedQueryKeys) void queryClient.invalidateQueries({ queryKey });
      showToast(t(`relationships.${isBlocked ? 'block' : 'unblock'}.done`, { nickname }));
    },
  });
}

/** Also covers inactive queries, which are persisted and readable offline. */
function removeUserContent(queryClient: QueryClient, userId: string): void {
  updateCachedLists<Post>(queryClient, postKeys.root, (posts) =>
    posts.filter((post) => post.user_id !== userId),
  );
  queryClient.setQueriesData<Post>({ queryKey: postKeys.root }, (post) =>
    post?.user_id === userId ? { ...post, ...DELETED_POST_FIELDS } : undefined,
  );
  updateCachedLists<InboxEntry>(queryClient, INBOX_QUERY_KEY, (notifications) =>
    notifications.filter(
      (notification) => !('actor' in notification && notification.actor.id === userId),
    ),
  );
}
