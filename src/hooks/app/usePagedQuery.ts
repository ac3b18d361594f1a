import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '@/api/types';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  getPage: (cursor: string | null) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Keeps the first pages in the offline cache, however old they are. */
  isEssential?: boolean;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Loads a list by cursor. `data` is the items of every loaded page. */
export function usePagedQuery<Item>({
  queryKey,
  getPage,
  enabled = true,
  isEssential,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.next_cursor,
    select: flattenPages,
    enabled,
    meta: { isEssential },
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
