import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';

import type { AppBlocker, BlockerPermission, InstalledApp } from '../AppBlocker';
import type { SystemPromptTracker } from '../SystemPromptTracker';
import { runUntilAppRefocuses } from './runUntilAppRefocuses';

const SELECTION_STORAGE_KEY = 'sheaf.blockedPackageNames';

/** Implemented in modules/app-blocker. */
interface AppBlockerModule {
  isSupported(): boolean;
  hasUsageAccess(): boolean;
  canDrawOverlays(): boolean;
  openUsageAccessSettings(): Promise<void>;
  openOverlaySettings(): Promise<void>;
  getBlockableApps(): Promise<InstalledApp[]>;
  startBlocking(packageNames: string[], expiresAtMs: number): Promise<void>;
  stopBlocking(): Promise<void>;
}

async function getSelectedAppIds(): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(SELECTION_STORAGE_KEY)) ?? '[]');
}

export function createAndroidAppBlocker(promptTracker: SystemPromptTracker): AppBlocker {
  const nativeModule = requireNativeModule<AppBlockerModule>('AppBlocker');

  // Both are switches in the system settings, which don't record a refusal.
  function getPermission(): BlockerPermission {
    if (!nativeModule.isSupported()) return 'unavailable';
    return nativeModule.hasUsageAccess() && nativeModule.canDrawOverlays() ? 'granted' : 'undetermined';
  }

  return {
    appPicker: {
      kind: 'list',
      getInstalledApps: async () =>
        (await nativeModule.getBlockableApps()).sort((left, right) => left.name.localeCompare(right.name)),
      getSelectedAppIds,
      setSelectedAppIds: (appIds) => AsyncStorage.setItem(SELECTION_STORAGE_KEY, JSON.stringify(appIds)),
    },
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (getPermission() !== 'undetermined') return getPermission();
      await promptTracker.trackPrompt(async () => {
        if (!nativeModule.hasUsageAccess()) {
          await runUntilAppRefocuses(() => nativeModule.openUsageAccessSettings());
        }
        if (nativeModule.hasUsageAccess() && !nativeModule.canDrawOverlays()) {
          await runUntilAppRefocuses(() => nativeModule.openOverlaySettings());
        }
      });
      return getPermission() === 'granted' ? 'granted' : 'denied';
    },
    getSelectionCount: async () => (await getSelectedAppIds()).length,
    clearSelection: () => AsyncStorage.removeItem(SELECTION_STORAGE_KEY),
    async startBlocking(expiresAt) {
      const permission = getPermission();
      if (permission !== 'granted') throw new Error(`Cannot block apps: permission is ${permission}`);
      await nativeModule.startBlocking(await getSelectedAppIds(), expiresAt.getTime());
    },
    stopBlocking: () => nativeModule.stopBlocking(),
  };
}
