import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Refetches the stale queries under `queryKey` when a screen that stayed mounted is shown again. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const refetchStaleQueries = useEffectEvent(() =>
    queryClient.refetchQueries({ queryKey, type: 'active', stale: true }, { cancelRefetch: false }),
  );

  useEffect(() => {
    if (isFocused) void refetchStaleQueries();
  }, [isFocused]);
}
