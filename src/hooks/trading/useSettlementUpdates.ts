import { useQueryClient } from '@tanstack/react-query';

import { useRefreshAccount } from '@/hooks/account/useRefreshAccount';
import { useRealtimeEvent } from '@/hooks/app/useRealtime';

import { getPredictionQueryKey } from './usePrediction';
import { UNSEEN_RESULTS_QUERY_KEY } from './useUnseenResults';

export function useSettlementUpdates(): void {
  const queryClient = useQueryClient();
  const refreshAccount = useRefreshAccount();

  useRealtimeEvent('prediction.settled', ({ id }) => {
    void refreshAccount();
    void queryClient.invalidateQueries({ queryKey: getPredictionQueryKey(id) });
    void queryClient.invalidateQueries({ queryKey: UNSEEN_RESULTS_QUERY_KEY });
  });
}
