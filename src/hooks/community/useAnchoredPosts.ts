import { useEffect, useState } from 'react';

import type { Post } from '@/api/posts';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';

/** Limits the pages that are fetched to reach the reader's position again after a refetch. */
const MAX_NEW_POST_COUNT = 200;

interface AnchoredPosts {
  posts: Post[] | undefined;
  /** The loaded posts that are newer than `posts`. */
  newPosts: Post[];
  /** True if `posts` are too far behind the newest post to be loaded again. */
  isExpired: boolean;
}

/** While `isAnchored`, neither an event nor a refetch changes the range of posts that is shown. */
export function useAnchoredPosts(query: PagedQuery<Post>, isAnchored: boolean): AnchoredPosts {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const [snapshot, setSnapshot] = useState({ data, isAnchored, posts: data });

  let { posts } = snapshot;
  if (snapshot.data !== data || snapshot.isAnchored !== isAnchored) {
    posts = isAnchored && posts && data ? mergePosts(posts, data, hasNextPage) : data;
    setSnapshot({ data, isAnchored, posts });
  }

  // A refetch loads the same number of pages from the newest post, so it can end too early.
  const hasUnloadedPosts = getOlderPosts(posts, data).length > 0;
  const newPosts = getNewerPosts(data, posts);
  const isExpired = hasUnloadedPosts && newPosts.length >= MAX_NEW_POST_COUNT;
  const needsNextPage = hasUnloadedPosts && !isExpired && !isError && fetchStatus === 'idle';

  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [data, fetchNextPage, needsNextPage]);

  return { posts, newPosts, isExpired };
}

function mergePosts(shownPosts: Post[], loadedPosts: Post[], hasNextPage: boolean): Post[] {
  const newPostCount = getNewerPosts(loadedPosts, shownPosts).length;
  const unloadedPosts = hasNextPage ? getOlderPosts(shownPosts, loadedPosts) : [];
  return [...loadedPosts.slice(newPostCount), ...unloadedPosts];
}

function getNewerPosts(posts: Post[] = [], referencePosts: Post[] = []): Post[] {
  const newestNumber = referencePosts[0]?.sequence_number ?? Infinity;
  return posts.filter((post) => post.sequence_number > newestNumber);
}

function getOlderPosts(posts: Post[] = [], referencePosts: Post[] = []): Post[] {
  const oldestNumber = referencePosts.at(-1)?.sequence_number ?? -Infinity;
  return posts.filter((post) => post.sequence_number < oldestNumber);
}
