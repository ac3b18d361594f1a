import { useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_QUERY_KEY, getProfileQueryKey, useCurrentUserId } from './useAccount';

/** Returns a function that refetches what a trade changes. It resolves once the account has. */
export function useRefreshAccount(): () => Promise<void> {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();

  return () => {
    void queryClient.invalidateQueries({ queryKey: getProfileQueryKey(userId) });
    return queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
  };
}
