import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { RealtimeClient, type ServerEvent } from '@/services/RealtimeClient';
import { synchronizeClock } from '@/stores/clock';
import { useConnectionStore } from '@/stores/connection';

import { createRequiredContext } from './createRequiredContext';
import { useIsForeground, useIsOnline } from './useDeviceState';
import { useServices } from './useServices';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

export const [RealtimeContext, useRealtimeClient] =
  createRequiredContext<RealtimeClient>('RealtimeContext');

/** Creates the session's client, and runs it while the app is online and in the foreground. */
export function useRealtimeConnection(token: string): RealtimeClient {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  const client = useMemo(
    () =>
      new RealtimeClient({
        apiUrl,
        getToken: () => token,
        // The refetch's error tells an expired session from a suspended account, and ends it.
        onUnauthorized: () => queryClient.invalidateQueries(),
        onStatusChange: (socketStatus) => {
          useConnectionStore.setState({ socketStatus });
          // The server does not replay the events that the socket missed.
          if (socketStatus === 'connected') void queryClient.invalidateQueries();
        },
      }),
    [apiUrl, queryClient, token],
  );

  useEffect(
    () =>
      client.addListener((event) => {
        if (event.type === 'heartbeat') synchronizeClock(event.server_time);
      }),
    [client],
  );

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    client.start();
    return () => client.stop();
  }, [client, isForeground, isOnline]);

  return client;
}

/** Calls `onEvent` for each server event of `type` while the component is mounted. */
export function useRealtimeEvent<Type extends ServerEvent['type']>(
  type: Type,
  onEvent: (event: EventOfType<Type>) => void,
): void {
  const client = useRealtimeClient();
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (event.type === type) onEvent(event as EventOfType<Type>);
  });

  useEffect(() => client.addListener((event) => handleEvent(event)), [client]);
}
