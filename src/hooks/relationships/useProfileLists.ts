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

/** The prefix of the keys of every list whose rows have a follow button. */
export const PROFILE_LISTS_QUERY_KEY = ['profileLists'];
export const BLOCKS_QUERY_KEY = ['blocks'];

export function useFollowList(
  userId: string,
  relation: FollowRelation,
): PagedQuery<ProfileListItem> {
  return usePagedQuery({
    queryKey: [...PROFILE_LISTS_QUERY_KEY, relation, userId],
    getPage: (cursor) => listFollows(userId, relation, cursor),
  });
}

export function useProfileSearch(nickname: string): PagedQuery<ProfileListItem> {
  return usePagedQuery({
    queryKey: [...PROFILE_LISTS_QUERY_KEY, 'search', nickname],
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
