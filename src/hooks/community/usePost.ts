import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getPost, type Post } from '@/api/posts';

import { findCachedPost, postKeys, updateCachedPost } from './postCache';

/** Starts with the copy from a list, and updates the lists with each fetched copy. */
export function usePost(postId: string): UseQueryResult<Post> {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: postKeys.getDetailKey(postId),
    queryFn: () => getPost(postId),
    staleTime: 0,
    initialData: () => findCachedPost(queryClient, postId),
  });
  const { isFetchedAfterMount, isSuccess, dataUpdatedAt } = query;

  const updateLists = useEffectEvent(() => {
    if (query.data) updateCachedPost(queryClient, postId, query.data);
  });
  useEffect(() => {
    if (isFetchedAfterMount && isSuccess) updateLists();
  }, [isFetchedAfterMount, isSuccess, dataUpdatedAt]);

  return query;
}
