import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import type { Post } from '@/api/posts';
import type { Page } from '@/api/types';
import { buildPost, buildPostRange } from '@/testing/builders/community';
import { buildPage } from '@/testing/mockApi';

import { addCachedPost, updateCachedPost } from './postCache';

/** Loads the first page of a list. `pagesByCursor.first` is the page without a cursor. */
async function loadList(queryKey: string[], pagesByCursor: Record<string, Page<Post>>) {
  const queryClient = new QueryClient();
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey,
    queryFn: async ({ pageParam }) => pagesByCursor[pageParam]!,
    initialPageParam: 'first',
    getNextPageParam: (page: Page<Post>) => page.next_cursor,
    gcTime: Infinity,
  });
  await observer.refetch();
  const getPosts = () => observer.getCurrentQuery().state.data?.pages.flatMap((page) => page.items);
  return { queryClient, observer, getPosts };
}

function loadFeed() {
  return loadList(['posts', 'all'], {
    first: buildPage(buildPostRange(40, 21), '21'),
    21: buildPage(buildPostRange(20, 1)),
  });
}

test('after posts 40–21 and three new ones, the next page is 20–1', async () => {
  const { queryClient, observer, getPosts } = await loadFeed();

  for (const post of buildPostRange(43, 41)) addCachedPost(queryClient, post);
  await observer.fetchNextPage();

  expect(getPosts()).toEqual(buildPostRange(43, 1));
});

test('a post that arrives during a fetch stays in the list', async () => {
  const { queryClient, observer, getPosts } = await loadFeed();

  const nextPageFetch = observer.fetchNextPage();
  addCachedPost(queryClient, buildPost({ sequence_number: 41 }));
  await nextPageFetch;

  expect(getPosts()).toEqual(buildPostRange(41, 1));
});

test('a post that arrives as a response and as an event is listed once', async () => {
  const { queryClient, getPosts } = await loadFeed();

  addCachedPost(queryClient, buildPost({ sequence_number: 41 }));
  addCachedPost(queryClient, buildPost({ sequence_number: 41 }));

  expect(getPosts()).toEqual(buildPostRange(41, 21));
});

test('an invalidated list stays invalidated after an update', async () => {
  const { queryClient } = await loadFeed();
  await queryClient.invalidateQueries({ refetchType: 'none' });

  updateCachedPost(queryClient, 'post-40', { like_count: 1 });

  expect(queryClient.getQueryState(['posts', 'all'])?.isInvalidated).toBe(true);
});

test('a new reply is not appended while earlier replies are unloaded', async () => {
  const firstReply = buildPost({ sequence_number: 2, parent_id: 'post-1' });
  const { queryClient, getPosts } = await loadList(['posts', 'replies', 'post-1'], {
    first: buildPage([firstReply], '2'),
  });

  addCachedPost(queryClient, buildPost({ sequence_number: 9, parent_id: 'post-1' }));

  expect(getPosts()).toEqual([firstReply]);
});
