import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getProfileQueryKey } from '@/hooks/account/useAccount';

/** A tab stays mounted, so its stale queries would otherwise not refetch when it is reopened. */
export function useRefetchProfileOnFocus(userId: string): void {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries(
        { queryKey: getProfileQueryKey(userId), type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queryClient, userId]),
  );
}
