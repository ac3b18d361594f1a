import { dehydrate } from '@tanstack/react-query';

import { DAY_MS } from '@/utils/time';

import { createSessionQueryClient, pruneQueries } from './queryCache';

const NOW = 100 * DAY_MS;

function buildStoredQuery(data: unknown, { ageDays = 0, isEssential = false } = {}) {
  const queryClient = createSessionQueryClient();
  queryClient.setQueryData(['key'], data, { updatedAt: NOW - ageDays * DAY_MS });
  return { ...dehydrate(queryClient).queries[0]!, meta: { isEssential } };
}

function listKeptData(queries: Parameters<typeof pruneQueries>[0]) {
  return pruneQueries(queries, NOW).map((query) => query.state.data);
}

test('drops a query after seven days', () => {
  const queries = [
    buildStoredQuery('old', { ageDays: 7 }),
    buildStoredQuery('recent', { ageDays: 6 }),
  ];

  expect(listKeptData(queries)).toEqual(['recent']);
});

test('keeps an essential query at any age', () => {
  expect(listKeptData([buildStoredQuery('lessons', { ageDays: 90, isEssential: true })])).toEqual([
    'lessons',
  ]);
});

test('drops the oldest query beyond the count limit', () => {
  const queries = Array.from({ length: 30 }, () => buildStoredQuery('recent'));

  expect(listKeptData([buildStoredQuery('oldest', { ageDays: 1 }), ...queries])).not.toContain(
    'oldest',
  );
});

test('keeps the first two pages of a list', () => {
  const query = buildStoredQuery({ pages: ['a', 'b', 'c'], pageParams: [null, '2', '3'] });

  expect(listKeptData([query])).toEqual([{ pages: ['a', 'b'], pageParams: [null, '2'] }]);
});
