import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AppState } from 'react-native';

import { useLockStore } from '../stores/lockStore';
import { useSettingsStore } from '../stores/settingsStore';
import { useAppStateChange } from './useAppStateChange';

/** Whether the user can see the calling screen: it has focus, and the app is active and not locked. */
export function useIsScreenInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useAppStateChange(setAppState);
  const isAppLockEnabled = useSettingsStore((settings) => settings.appLock);
  const isLocked = useLockStore((state) => isAppLockEnabled && state.isAppLocked);
  return useIsFocused() && !isLocked && appState !== 'background' && appState !== 'inactive';
}
