import { sendRequest } from './client';
import { parseIntegerCursor } from './cursors';
import type { Page, Schemas } from './types';

export type Post = Schemas['PostResponse'];
export type PostRequest = Schemas['PostRequest'];
export type Feed = Schemas['Feed'];
export type ReportReason = Schemas['ReportReason'];
export type VerifiedResult = Schemas['VerifiedResult'];

type PostFilter = { feed: Feed } | { pair_code: string } | { user_id: string };

export function listPosts(filter: PostFilter, cursor: string | null): Promise<Page<Post>> {
  return sendRequest('get', '/posts', { query: { ...filter, cursor: parseIntegerCursor(cursor) } });
}

export function listReplies(id: string, cursor: string | null): Promise<Page<Post>> {
  return sendRequest('get', '/posts/{post_id}/replies', {
    path: { post_id: id },
    query: { cursor: parseIntegerCursor(cursor) },
  });
}

export function getPost(id: string): Promise<Post> {
  return sendRequest('get', '/posts/{post_id}', { path: { post_id: id } });
}

export function createPost(request: PostRequest): Promise<Post> {
  return sendRequest('post', '/posts', { body: request });
}

export function deletePost(id: string): Promise<void> {
  return sendRequest('delete', '/posts/{post_id}', { path: { post_id: id } });
}

export function setPostLiked(id: string, isLiked: boolean): Promise<Post> {
  return sendRequest(isLiked ? 'put' : 'delete', '/posts/{post_id}/like', {
    path: { post_id: id },
  });
}

export function reportPost(id: string, reason: ReportReason): Promise<void> {
  return sendRequest('post', '/posts/{post_id}/report', {
    path: { post_id: id },
    body: { reason },
  });
}
