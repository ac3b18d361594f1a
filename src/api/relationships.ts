import { sendRequest } from './client';
import { parseIntegerCursor } from './cursors';
import type { Page, Schemas } from './types';

export type ProfileListItem = Schemas['ProfileListItem'];
export type FollowSuggestion = ProfileListItem & { amount_jpy: number };
export type FollowRelation = 'followers' | 'following';

export function updateFollow(userId: string, isFollowing: boolean): Promise<void> {
  return sendRequest(isFollowing ? 'put' : 'delete', '/profiles/{profile_id}/follow', {
    path: { profile_id: userId },
  });
}

export function updateBlock(userId: string, isBlocked: boolean): Promise<void> {
  return sendRequest(isBlocked ? 'put' : 'delete', '/profiles/{profile_id}/block', {
    path: { profile_id: userId },
  });
}

export function listFollows(
  userId: string,
  relation: FollowRelation,
  cursor: string | null,
): Promise<Page<ProfileListItem>> {
  return sendRequest('get', `/profiles/{profile_id}/${relation}`, {
    path: { profile_id: userId },
    query: { cursor: parseIntegerCursor(cursor) },
  });
}

export function listBlockedProfiles(cursor: string | null): Promise<Page<ProfileListItem>> {
  return sendRequest('get', '/blocks', { query: { cursor: parseIntegerCursor(cursor) } });
}

export function searchProfiles(
  nickname: string,
  cursor: string | null,
): Promise<Page<ProfileListItem>> {
  return sendRequest('get', '/profiles', { query: { nickname, cursor } });
}

/** The server suggests only profiles that the user does not follow. */
export async function listFollowSuggestions(): Promise<Page<FollowSuggestion>> {
  const page = await sendRequest('get', '/follow-suggestions');
  return {
    ...page,
    items: page.items.map((entry) => ({ ...entry, id: entry.user_id, is_following: false })),
  };
}
