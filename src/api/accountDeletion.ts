import { sendRequest } from './client';

export interface DeletionOptions {
  /** False keeps the posts without their author. */
  deletePosts: boolean;
}

export function deleteAccount({ deletePosts }: DeletionOptions): Promise<void> {
  return sendRequest('delete', '/account', { query: { delete_posts: deletePosts } });
}
