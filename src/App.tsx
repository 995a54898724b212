import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { observeDeviceState, queryClient, queryPersistOptions, setServerUrl } from '@/core/network';
import { restoreSession, useSessionStore } from '@/core/session';
import { i18n } from '@/i18n';
import { AppNavigator } from '@/navigation/AppNavigator';
import { RecoveryScreen } from '@/navigation/RecoveryScreen';
import { AdaptersProvider, type Adapters } from '@/platform';

interface AppProps {
  adapters: Adapters;
  /** The server's origin, such as `https://api.example.org`. */
  apiBaseUrl: string;
}

export function App({ adapters, apiBaseUrl }: AppProps) {
  const isRestoringSession = useSessionStore((session) => session.status === 'restoring');
  useEffect(() => {
    setServerUrl(apiBaseUrl);
    observeDeviceState();
    void restoreSession(adapters.tokenStorage);
  }, [adapters, apiBaseUrl]);

  if (isRestoringSession) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AdaptersProvider adapters={adapters}>
              <PersistQueryClientProvider client={queryClient} persistOptions={queryPersistOptions}>
                <adapters.toast.Host>
                  <StatusBar style="auto" />
                  {/* Cached data may have caused the error, so a reload starts without it. */}
                  <ErrorBoundary
                    FallbackComponent={RecoveryScreen}
                    onReset={() => queryClient.clear()}
                  >
                    <AppNavigator />
                  </ErrorBoundary>
                </adapters.toast.Host>
              </PersistQueryClientProvider>
            </AdaptersProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
