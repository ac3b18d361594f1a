import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { type Account, resetBalance } from '@/api/account';
import { isTransientError } from '@/api/ApiError';
import { closePrediction, openPrediction, type Order, type Prediction } from '@/api/predictions';
import { useRefreshAccount } from '@/hooks/account/useRefreshAccount';
import { PAIRS_QUERY } from '@/hooks/market/usePairs';

import { getPredictionQueryKey } from './usePrediction';

const REFETCH_TIMEOUT_MS = 3000;

/** A refetch stays pending for as long as the phone is offline, hence the timeout. */
function waitForRefetch(refetch: Promise<unknown>): Promise<unknown> {
  return Promise.race([refetch, new Promise((resolve) => setTimeout(resolve, REFETCH_TIMEOUT_MS))]);
}

/** A mutation that stays pending until the screen can show its effect, or why it was refused. */
function useTradingMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const refreshAccount = useRefreshAccount();
  return useMutation({
    mutationFn,
    onSuccess: () => waitForRefetch(refreshAccount()),
    onError: async (error) => {
      // A request that timed out may still have reached the server, so it also needs a refetch.
      const refetches = Promise.all([
        refreshAccount(),
        queryClient.invalidateQueries({ queryKey: PAIRS_QUERY.queryKey }),
      ]);
      if (!isTransientError(error)) await waitForRefetch(refetches);
    },
  });
}

export function useOpenPrediction(): UseMutationResult<Prediction, Error, Order> {
  return useTradingMutation(openPrediction);
}

/** Takes the price that the user saw. */
export function useClosePrediction(predictionId: string): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useTradingMutation(async (expectedPrice: string) => {
    const prediction = await closePrediction(predictionId, expectedPrice);
    queryClient.setQueryData(getPredictionQueryKey(predictionId), prediction);
  });
}

export function useResetBalance(): UseMutationResult<Account, Error, void> {
  return useTradingMutation(resetBalance);
}
