import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { Account } from '@/api/account';
import { type GoalRequest, removeGoal, saveGoal } from '@/api/goal';
import { ACCOUNT_QUERY_KEY } from '@/hooks/account/useAccount';

function useGoalMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<Account>,
): UseMutationResult<Account, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (account) => {
      // A refetch that started before the mutation would restore the previous goal.
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY, exact: true });
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    },
  });
}

export function useSaveGoal(): UseMutationResult<Account, Error, GoalRequest> {
  return useGoalMutation(saveGoal);
}

export function useRemoveGoal(): UseMutationResult<Account, Error, void> {
  return useGoalMutation(removeGoal);
}
