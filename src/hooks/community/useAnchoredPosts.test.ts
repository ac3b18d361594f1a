import { renderHook } from '@testing-library/react-native';

import type { Post } from '@/api/posts';
import type { PagedQuery } from '@/hooks/app/usePagedQuery';
import { buildPost, buildPostRange } from '@/testing/builders/community';

import { useAnchoredPosts } from './useAnchoredPosts';

/** Anchors posts 20–1, then replaces the query's data by `refetchedPosts`. */
function refetchWhileAnchored(refetchedPosts: Post[], hasNextPage = true) {
  const fetchNextPage = jest.fn();
  const query = { hasNextPage, fetchNextPage, fetchStatus: 'idle' };
  const { result, rerender } = renderHook(
    (data: Post[]) => useAnchoredPosts({ ...query, data } as unknown as PagedQuery<Post>, true),
    { initialProps: buildPostRange(20, 1) },
  );
  rerender(refetchedPosts);
  return { ...result.current, fetchNextPage };
}

test('keeps the shown posts that the refetched pages do not reach', () => {
  expect(refetchWhileAnchored(buildPostRange(35, 16)).posts).toEqual(buildPostRange(20, 1));
});

test('fetches the next page to reach the shown posts again', () => {
  expect(refetchWhileAnchored(buildPostRange(35, 16)).fetchNextPage).toHaveBeenCalledTimes(1);
});

test('removes the posts that the server no longer lists', () => {
  const remainingPosts = [buildPost({ sequence_number: 7 })];

  expect(refetchWhileAnchored(remainingPosts, false).posts).toEqual(remainingPosts);
});

test('expires without another fetch once 200 newer posts are loaded', () => {
  const { isExpired, fetchNextPage } = refetchWhileAnchored(buildPostRange(500, 301));

  expect(isExpired).toBe(true);
  expect(fetchNextPage).not.toHaveBeenCalled();
});
