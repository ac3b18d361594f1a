import { useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errorMessages';
import { type Post, setPostLiked } from '@/api/posts';
import { useOptimisticToggle } from '@/hooks/app/useOptimisticToggle';
import { showToast } from '@/stores/toast';

import { updateCachedPost } from './postCache';
import { refetchIfPostNotFound } from './usePostMutations';

/** Returns a function that likes or unlikes `post`. */
export function useLike(post: Post): (isLiked: boolean) => void {
  const queryClient = useQueryClient();

  function writeCache(isLiked: boolean): void {
    const likeCount = post.like_count + Number(isLiked) - Number(post.is_liked);
    updateCachedPost(queryClient, post.id, { is_liked: isLiked, like_count: likeCount });
  }

  return useOptimisticToggle({
    id: `like:${post.id}`,
    saveValue: (isLiked) => setPostLiked(post.id, isLiked),
    writeCache,
    onRollback: (error) => {
      showToast(getErrorMessage(error), 'error');
      refetchIfPostNotFound(queryClient, error);
    },
    onSettled: writeCache,
  });
}
