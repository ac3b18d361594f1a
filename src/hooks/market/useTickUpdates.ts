import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Pair } from '@/api/pairs';
import type { Schemas } from '@/api/types';
import { useRealtimeClient, useRealtimeEvent } from '@/hooks/app/useRealtime';
import { HOUR_MS, MINUTE_MS } from '@/utils/time';

import { PAIRS_QUERY } from './usePairs';

/** Subscribes to every listed pair, and writes each tick into the pairs query. */
export function useTickUpdates(): void {
  const queryClient = useQueryClient();
  const realtimeClient = useRealtimeClient();
  const { data: pairCodes } = useQuery({
    ...PAIRS_QUERY,
    select: (pairs) => pairs.map((pair) => pair.code),
  });

  useEffect(() => {
    if (pairCodes) realtimeClient.subscribeToPairs(pairCodes);
  }, [pairCodes, realtimeClient]);

  useRealtimeEvent('tick', (tick) => {
    const { queryKey } = PAIRS_QUERY;
    const pairs = queryClient.getQueryData(queryKey) ?? [];
    const tickedPair = pairs.find((pair) => pair.code === tick.pair);
    if (!tickedPair) return;
    const elapsedMs = Date.parse(tick.at) - Date.parse(tickedPair.price_updated_at);
    if (elapsedMs <= 0) return;

    queryClient.setQueryData(
      queryKey,
      pairs.map((pair) => (pair === tickedPair ? applyTick(pair, tick) : pair)),
    );
    // Earlier ticks were missed, or a response in flight would overwrite this one.
    if (elapsedMs > MINUTE_MS || queryClient.isFetching({ queryKey })) {
      void queryClient.invalidateQueries({ queryKey });
    }
  });
}

function applyTick(pair: Pair, { price, at, jpy_conversion_rate }: Schemas['TickEvent']): Pair {
  const history = [...pair.history, { price, at }].filter(
    (point) => Date.parse(at) - Date.parse(point.at) <= HOUR_MS,
  );
  return { ...pair, price, price_updated_at: at, jpy_conversion_rate, history };
}
