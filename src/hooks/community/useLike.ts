import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import { type Post, setPostLiked } from '@/api/posts';
import { showToast } from '@/stores/toast';

import { updateCachedPost } from './postCache';
import { refetchIfPostNotFound } from './usePostMutations';

interface Like {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
}

/** Shows the last pending tap. The cache holds only confirmed values, so a failure rolls back. */
export function useLike(post: Post): Like {
  const queryClient = useQueryClient();
  const mutationCache = queryClient.getMutationCache();
  const mutationKey = ['like', post.id];

  const { mutate } = useMutation({
    mutationKey,
    // Requests for one post are sent one at a time, so the server also ends on the last tap.
    scope: { id: `like:${post.id}` },
    mutationFn: (isLiked: boolean) => setPostLiked(post.id, isLiked),
    onSuccess: ({ id, is_liked, like_count }) =>
      updateCachedPost(queryClient, id, { is_liked, like_count }),
    onError: (error) => refetchIfPostNotFound(queryClient, error),
  });

  const isLiked = useSyncExternalStore(mutationCache.subscribe, () => {
    const lastMutation = mutationCache.findAll({ mutationKey, status: 'pending' }).at(-1);
    return lastMutation ? lastMutation.state.variables === true : post.is_liked;
  });

  return {
    isLiked,
    likeCount: post.like_count + Number(isLiked) - Number(post.is_liked),
    toggleLike: () =>
      mutate(!isLiked, { onError: (error) => showToast(getErrorMessage(error), 'error') }),
  };
}
