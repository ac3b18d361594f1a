import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type FollowRelation,
  type FollowSuggestion,
  listBlockedProfiles,
  listFollows,
  listFollowSuggestions,
  type ProfileListItem,
  searchProfiles,
} from '@/api/relationships';
import { type PagedQuery, usePagedQuery } from '@/hooks/app/usePagedQuery';
import { useRefetchOnFocus } from '@/hooks/app/useRefetchOnFocus';

/** The prefix of the keys of every list whose rows have a follow button. */
export const PROFILE_LISTS_QUERY_KEY = ['profileLists'];
export const BLOCKS_QUERY_KEY = ['blocks'];
const SEARCH_QUERY_KEY = [...PROFILE_LISTS_QUERY_KEY, 'search'];

export function useFollowList(
  userId: string,
  relation: FollowRelation,
): PagedQuery<ProfileListItem> {
  const queryKey = [...PROFILE_LISTS_QUERY_KEY, relation, userId];
  // A follow on a screen above this one only marks the list as stale.
  useRefetchOnFocus(queryKey);

  return usePagedQuery({
    queryKey,
    getPage: (cursor) => listFollows(userId, relation, cursor),
  });
}

export function useProfileSearch(nickname: string): PagedQuery<ProfileListItem> {
  const queryClient = useQueryClient();

  // Each typed prefix is a query, and would evict another one from the bounded offline cache.
  useEffect(
    () => () => queryClient.removeQueries({ queryKey: [...SEARCH_QUERY_KEY, nickname] }),
    [nickname, queryClient],
  );

  return usePagedQuery({
    queryKey: [...SEARCH_QUERY_KEY, nickname],
    getPage: (cursor) => searchProfiles(nickname, cursor),
  });
}

export function useFollowSuggestions(): PagedQuery<FollowSuggestion> {
  return usePagedQuery({
    queryKey: [...PROFILE_LISTS_QUERY_KEY, 'suggestions'],
    getPage: listFollowSuggestions,
  });
}

export function useBlockedProfiles(): PagedQuery<ProfileListItem> {
  return usePagedQuery({ queryKey: BLOCKS_QUERY_KEY, getPage: listBlockedProfiles });
}
