import {
  type QueryClient,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';

import { hasErrorCode } from '@/api/ApiError';
import {
  createPost,
  deletePost,
  type Post,
  type PostRequest,
  reportPost,
  type ReportReason,
} from '@/api/posts';
import { INBOX_QUERY_KEY } from '@/hooks/inbox/useInbox';
import { getDraft, removeDraft } from '@/stores/drafts';

import { addCachedPost, DELETED_POST_FIELDS, postKeys, updateCachedPost } from './postCache';

/** Removes the draft on success, even if its screen has closed, unless it was edited since. */
export function useCreatePost(draftKey: string): UseMutationResult<Post, Error, PostRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createPost,
    onSuccess: (post, request) => {
      if (getDraft(draftKey)?.postId === request.id) removeDraft(draftKey);
      // A retry returns the stored post, which may have been deleted since the first attempt.
      if (!post.is_deleted) addCachedPost(queryClient, post);
      refetchParent(queryClient, post);
    },
    onError: (error) => refetchIfPostNotFound(queryClient, error),
  });
}

export function useDeletePost(post: Post): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deletePost(post.id),
    onSuccess: () => {
      updateCachedPost(queryClient, post.id, DELETED_POST_FIELDS);
      refetchParent(queryClient, post);
      void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
    },
  });
}

export function useReportPost(postId: string): UseMutationResult<void, Error, ReportReason> {
  return useMutation({ mutationFn: (reason) => reportPost(postId, reason) });
}

/** No event reports a deleted or hidden post, so this error is the first sign of one. */
export function refetchIfPostNotFound(queryClient: QueryClient, error: Error): void {
  if (hasErrorCode(error, 'post_not_found')) {
    void queryClient.invalidateQueries({ queryKey: postKeys.root });
  }
}

/** Updates the parent's `reply_count`. */
function refetchParent(queryClient: QueryClient, { parent_id }: Post): void {
  if (parent_id) void queryClient.invalidateQueries({ queryKey: postKeys.getDetailKey(parent_id) });
}
