import { ErrorBoundary } from '@sentry/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/layout';
import { useLanguagePreference } from './hooks/app/useLanguage';
import { ServicesContext } from './hooks/app/useServices';
import { useStartup } from './hooks/app/useStartup';
import { SessionScope } from './navigation/SessionScope';
import { SignedInNavigator } from './navigation/SignedInNavigator';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { CrashScreen } from './screens/Crash/CrashScreen';
import { removePersistedQueries } from './services/queryCache';
import type { Services } from './services/Services';
import { getSession, useSessionStore } from './stores/session';
import { colors } from './theme';

export function App({ services }: { services: Services }) {
  const isReady = useStartup(services);
  const session = useSessionStore((state) => state.session);
  useLanguagePreference();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="light" />
            <ErrorBoundary
              onReset={discardCache}
              fallback={({ resetError }) => <CrashScreen onRetry={resetError} />}
            >
              {session ? (
                <SessionScope key={session.token} session={session}>
                  <SignedInNavigator hasProfile={session.hasProfile} />
                </SessionScope>
              ) : (
                <SignedOutNavigator />
              )}
              <ToastHost />
            </ErrorBoundary>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** A response that crashed the app would crash it again from the persisted cache. */
function discardCache(): void {
  const session = getSession();
  if (session) void removePersistedQueries(session.userId);
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
