import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPairs, listSentiments, type Pair, type Sentiment } from '@/api/pairs';
import { MINUTE_MS } from '@/utils/time';

export const PAIRS_QUERY = queryOptions({
  queryKey: ['pairs'],
  queryFn: listPairs,
  meta: { isEssential: true },
});

export function usePairs(): UseQueryResult<Pair[]> {
  return useQuery(PAIRS_QUERY);
}

/** Other pairs' ticks cause no render. The data is null for an inactive pair. */
export function usePair(pairCode: string): UseQueryResult<Pair | null> {
  return useQuery({
    ...PAIRS_QUERY,
    select: (pairs) => pairs.find((pair) => pair.code === pairCode) ?? null,
  });
}

/** Returns nothing until enough users have an open prediction on the pair. */
export function useSentiment(pairCode: string): Sentiment | undefined {
  const { data } = useQuery({
    queryKey: ['sentiments'],
    queryFn: listSentiments,
    refetchInterval: MINUTE_MS,
  });
  return data?.find((sentiment) => sentiment.pair_code === pairCode);
}
