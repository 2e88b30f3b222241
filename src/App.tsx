import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppLockGate } from './components/lock/AppLockGate';
import type { AppServices } from './device/AppServices';
import { useLockLifecycle } from './hooks/useLockLifecycle';
import { useNativeAppearance } from './hooks/useNativeAppearance';
import { useNotificationReconciliation } from './hooks/useNotificationReconciliation';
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

/** Mounted outside the app lock, so that notifications are renewed even when the app is not unlocked. */
function NotificationReconciler(): null {
  useNotificationReconciliation();
  return null;
}

function AppContent({ initialState }: Pick<AppProps, 'initialState'>): ReactElement {
  // Outside the boundary, so that time spent on a failure screen counts toward the app lock.
  useLockLifecycle();
  return (
    <ErrorBoundary fallback={<FailureScreen failure="crash" onRetry={restartApp} />}>
      <StartupGate>
        <StatusBar style="light" />
        <NotificationReconciler />
        <AppLockGate>
          <AppNavigation initialState={initialState} />
        </AppLockGate>
      </StartupGate>
    </ErrorBoundary>
  );
}

function AppInstance({ initialState }: Pick<AppProps, 'initialState'>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <AppContent initialState={initialState} />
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
