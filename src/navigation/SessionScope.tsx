import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useState } from 'react';

import { ConfigContext, useConfigQuery } from '@/hooks/app/useConfig';
import { RealtimeContext, useRealtimeConnection } from '@/hooks/app/useRealtime';
import { LaunchScreen } from '@/screens/Launch/LaunchScreen';
import { createPersistOptions, createSessionQueryClient } from '@/services/queryCache';
import { getSession, type Session } from '@/stores/session';

/** Gives one session its own cache and socket, so that nothing carries over to the next. */
export function SessionScope({ session, children }: PropsWithChildren<{ session: Session }>) {
  const [queryClient] = useState(createSessionQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(session.userId, () => getSession()?.token === session.token),
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <SessionProviders token={session.token}>{children}</SessionProviders>
    </PersistQueryClientProvider>
  );
}

function SessionProviders({ token, children }: PropsWithChildren<{ token: string }>) {
  const isRestoring = useIsRestoring();
  const realtimeClient = useRealtimeConnection(token);
  const configQuery = useConfigQuery();

  if (isRestoring) return null;
  if (!configQuery.data) return <LaunchScreen configQuery={configQuery} />;
  return (
    <RealtimeContext value={realtimeClient}>
      <ConfigContext value={configQuery.data}>{children}</ConfigContext>
    </RealtimeContext>
  );
}
