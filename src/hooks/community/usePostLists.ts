import { type Feed, listPosts, listReplies, type Post } from '@/api/posts';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';

import { postKeys } from './postCache';

export function useFeedPosts(feed: Feed): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: postKeys.getFeedKey(feed),
    getPage: (cursor) => listPosts({ feed }, cursor),
    isEssential: true,
  });
}

export function usePairPosts(pairCode: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: postKeys.getPairKey(pairCode),
    getPage: (cursor) => listPosts({ pair_code: pairCode }, cursor),
  });
}

export function useUserPosts(userId: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: postKeys.getUserKey(userId),
    getPage: (cursor) => listPosts({ user_id: userId }, cursor),
  });
}

export function useReplies(postId: string): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: postKeys.getRepliesKey(postId),
    getPage: (cursor) => listReplies(postId, cursor),
  });
}
