import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SnackbarHost } from '../components/SnackbarHost';
import { useAppTheme } from '../hooks/useAppTheme';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const { colors, colorScheme } = useAppTheme();
  const [isReady, setIsReady] = useState(false);
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <PortalProvider>
        <RootNavigator />
      </PortalProvider>
      <SnackbarHost />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}
