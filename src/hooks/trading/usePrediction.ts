import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Account } from '@/api/account';
import type { PricePoint } from '@/api/pairs';
import { getPrediction, getPricePath, type Prediction } from '@/api/predictions';
import { ACCOUNT_QUERY_KEY } from '@/hooks/account/useAccount';
import { useConfig } from '@/hooks/app/useConfig';
import { useRealtimeEvent } from '@/hooks/app/useRealtime';
import { useServerTime } from '@/hooks/app/useServerTime';
import { SECOND_MS } from '@/utils/time';

export function getPredictionQueryKey(predictionId: string): string[] {
  return ['prediction', predictionId];
}

export function usePrediction(predictionId: string): UseQueryResult<Prediction> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getPredictionQueryKey(predictionId),
    queryFn: () => getPrediction(predictionId),
    staleTime: 0,
    initialData: () =>
      queryClient
        .getQueryData<Account>(ACCOUNT_QUERY_KEY)
        ?.open_predictions.find(({ id }) => id === predictionId),
  });
}

/** The prices since the entry. The path of an open prediction grows with each tick. */
export function usePricePath({ id, pair_code, status }: Prediction): UseQueryResult<PricePoint[]> {
  const query = useQuery({
    queryKey: [...getPredictionQueryKey(id), 'pricePath', status],
    queryFn: () => getPricePath(id),
    staleTime: 0,
  });
  useRealtimeEvent('tick', (tick) => {
    if (status === 'open' && tick.pair === pair_code) void query.refetch();
  });
  return query;
}

/** Whether an open prediction's hour is over, so that it only awaits its exit tick. */
export function useIsSettling(prediction: Prediction): boolean {
  const durationMs = useConfig().rules.prediction_duration_seconds * SECOND_MS;
  return useServerTime((now) => now >= Date.parse(prediction.entry_at) + durationMs);
}
