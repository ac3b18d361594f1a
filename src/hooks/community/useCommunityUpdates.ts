import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeEvent } from '@/hooks/app/useRealtime';

import { addCachedPost, insertPost, postKeys, updateCachedPost } from './postCache';

export function useCommunityUpdates(): void {
  const queryClient = useQueryClient();

  useRealtimeEvent('post.new', ({ post, is_following_author }) => {
    addCachedPost(queryClient, post);
    if (is_following_author) insertPost(queryClient, postKeys.getFeedKey('following'), post);
  });

  useRealtimeEvent('post.reply', ({ post, parent_reply_count }) => {
    addCachedPost(queryClient, post);
    if (post.parent_id) {
      updateCachedPost(queryClient, post.parent_id, { reply_count: parent_reply_count });
    }
  });
}
