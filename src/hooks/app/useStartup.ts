import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { configureApi } from '@/api/client';
import { i18n } from '@/i18n';
import { observeDeviceState } from '@/services/deviceState';
import { removePersistedQueries } from '@/services/queryCache';
import type { Services } from '@/services/Services';
import { startClock, useClockOffsetStore } from '@/stores/clock';
import { usePreferencesStore } from '@/stores/preferences';
import { endSession, getSession, subscribeToSessionEnd } from '@/stores/session';
import { persistSessionChanges, restoreSession } from '@/stores/sessionPersistence';
import { hideToast } from '@/stores/toast';
import { fontSources } from '@/theme';

/** Connects the stores to `services`. Returns true once what is stored on the phone has loaded. */
export function useStartup({ apiUrl, tokenStorage, pushGateway }: Services): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => startClock(), []);
  useEffect(() => persistSessionChanges(tokenStorage), [tokenStorage]);
  useEffect(
    () =>
      subscribeToSessionEnd(({ userId }) => {
        hideToast();
        void removePersistedQueries(userId);
        void pushGateway.clearNotifications();
      }),
    [pushGateway],
  );

  useEffect(() => {
    configureApi({
      baseUrl: apiUrl,
      getToken: () => getSession()?.token,
      getLanguage: () => i18n.language,
      onUnauthorized: endSession,
    });
    observeDeviceState(apiUrl);
    // The app is usable without any one of these, so a failure must not keep the splash screen up.
    void Promise.allSettled([
      loadFonts({ ...fontSources, ...Ionicons.font }),
      restoreSession(tokenStorage),
      usePreferencesStore.persist.rehydrate(),
      useClockOffsetStore.persist.rehydrate(),
    ]).then(() => setIsReady(true));
  }, [apiUrl, tokenStorage]);

  return isReady;
}
