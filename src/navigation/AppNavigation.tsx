import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SnackbarHost } from '../components/SnackbarHost';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsBelowModalSheet } from '../stores/sheetStore';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './RootNavigator';

/** Android has no `aria-modal`, so TalkBack would otherwise reach the screen behind a modal sheet. */
function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useIsBelowModalSheet();
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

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
        <ScreenLayer>
          <RootNavigator />
        </ScreenLayer>
      </PortalProvider>
      <SnackbarHost />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
