import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppServices } from './device/AppServices';
import { useNativeAppearance } from './hooks/useNativeAppearance';
import { ServicesContext } from './hooks/useServices';
import { AppNavigation } from './navigation/AppNavigation';
import { FailureScreen } from './screens/startup/FailureScreen';
import { StartupGate } from './screens/startup/StartupGate';
import { createQueryClient } from './services/queryCache';
import { restartApp, useLaunchStore } from './stores/launchStore';

interface AppProps {
  services: AppServices;
  /** The screens to open at launch, in place of the first tab. */
  initialState?: InitialState;
}

function AppInstance({ initialState }: Pick<AppProps, 'initialState'>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ErrorBoundary fallback={<FailureScreen failure="crash" onRetry={restartApp} />}>
        <StartupGate>
          <StatusBar style="light" />
          <AppNavigation initialState={initialState} />
        </StartupGate>
      </ErrorBoundary>
    </QueryClientProvider>
  );
}

export function App({ services, initialState }: AppProps): ReactElement {
  const launchCount = useLaunchStore((state) => state.launchCount);
  useNativeAppearance();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppInstance key={launchCount} initialState={launchCount === 1 ? initialState : undefined} />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
