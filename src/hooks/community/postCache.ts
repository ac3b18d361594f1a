/** Keeps the copies of a post in every cached list and thread equal. */
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { Feed, Post } from '@/api/posts';
import type { Page } from '@/api/types';

type PostPages = InfiniteData<Page<Post>>;
type PostQueryData = PostPages | Post;

export const postKeys = {
  root: ['posts'],
  getFeedKey: (feed: Feed) => ['posts', feed],
  getPairKey: (pairCode: string) => ['posts', 'pair', pairCode],
  getUserKey: (userId: string) => ['posts', 'user', userId],
  getRepliesKey: (postId: string) => ['posts', 'replies', postId],
  getDetailKey: (postId: string) => ['posts', 'detail', postId],
};

export const DELETED_POST_FIELDS: Partial<Post> = {
  is_deleted: true,
  user_id: null,
  author: null,
  body: null,
  pair_code: null,
  verified_result: null,
};

export function findCachedPost(queryClient: QueryClient, postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PostQueryData>({ queryKey: postKeys.root })
    .flatMap(([, data]) => (data ? getPosts(data) : []))
    .find((post) => post.id === postId);
}

export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  changes: Partial<Post>,
): void {
  const updatePost = (post: Post) => (post.id === postId ? { ...post, ...changes } : post);

  updateQueries<PostQueryData>(queryClient, postKeys.root, (data) => {
    if (!containsPost(data, postId)) return data;
    if (!('pages' in data)) return updatePost(data);
    return mapPageItems(data, ({ items }) => items.map(updatePost).filter(isListed));
  });
}

/** Inserts a top-level post into the list at `queryKey`, which is sorted newest first. */
export function insertPost(queryClient: QueryClient, queryKey: QueryKey, post: Post): void {
  updateQueries<PostPages>(queryClient, queryKey, (data) => {
    if (containsPost(data, post.id)) return data;
    return mapPageItems(data, ({ items }, pageIndex) =>
      pageIndex === 0 ? sortOldestFirst([post, ...items]).reverse() : items,
    );
  });
}

/** Adds a new post or reply to its lists, except Following, which depends on the viewer. */
export function addCachedPost(queryClient: QueryClient, post: Post): void {
  if (post.parent_id) return appendReply(queryClient, post.parent_id, post);
  insertPost(queryClient, postKeys.getFeedKey('all'), post);
  if (post.pair_code) insertPost(queryClient, postKeys.getPairKey(post.pair_code), post);
  if (post.user_id) insertPost(queryClient, postKeys.getUserKey(post.user_id), post);
}

/** Until a thread's last page is loaded, `reply` is left to arrive with that page. */
function appendReply(queryClient: QueryClient, parentId: string, reply: Post): void {
  updateQueries<PostPages>(queryClient, postKeys.getRepliesKey(parentId), (data) => {
    if (containsPost(data, reply.id)) return data;
    return mapPageItems(data, ({ items, next_cursor }) =>
      next_cursor === null ? sortOldestFirst([...items, reply]) : items,
    );
  });
}

/** `updateData` must be idempotent: it runs again on the result of a fetch that is in flight. */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = () => {
      const currentData = query.state.data as Data | undefined;
      if (currentData === undefined) return;
      const data = updateData(currentData);
      // `setQueryData` would also mark a stale or invalidated query as fresh.
      if (data !== currentData) query.setState({ data });
    };
    applyUpdate();
    if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, applyUpdate);
  }
}

/** A deleted reply stays in its thread as a placeholder if it has replies of its own. */
function isListed(post: Post): boolean {
  return !post.is_deleted || (post.parent_id !== null && post.reply_count > 0);
}

function getPosts(data: PostQueryData): Post[] {
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : [data];
}

function containsPost(data: PostQueryData, postId: string): boolean {
  return getPosts(data).some((post) => post.id === postId);
}

function mapPageItems(
  data: PostPages,
  getItems: (page: Page<Post>, pageIndex: number) => Post[],
): PostPages {
  const pages = data.pages.map((page, index) => ({ ...page, items: getItems(page, index) }));
  return { ...data, pages };
}

function sortOldestFirst(posts: Post[]): Post[] {
  return posts.sort((first, second) => first.sequence_number - second.sequence_number);
}
