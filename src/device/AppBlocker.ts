import type { ComponentType } from 'react';

export type BlockerPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface InstalledApp {
  id: string;
  name: string;
}

/** Android lists the launchable apps, and Sheaf draws the list. */
export interface ListAppPicker {
  kind: 'list';
  getInstalledApps(): Promise<InstalledApp[]>;
  getSelectedAppIds(): Promise<string[]>;
  setSelectedAppIds(appIds: string[]): Promise<void>;
}

/** iOS reveals no app names: its own picker is mounted while picking, and stores the selection. */
interface SystemAppPicker {
  kind: 'system';
  Picker: ComponentType<{ onDismiss(): void }>;
}

export interface AppBlocker {
  appPicker: ListAppPicker | SystemAppPicker;
  getPermission(): Promise<BlockerPermission>;
  /** Resolves when the user is back in the app. */
  requestPermission(): Promise<BlockerPermission>;
  /** Counts the selected apps, categories and websites. */
  getSelectionCount(): Promise<number>;
  clearSelection(): Promise<void>;
  /**
   * Blocks the selection until `stopBlocking` or `expiresAt`, when the system unblocks even if the app
   * is not running. Idempotent. Rejects without the permission.
   */
  startBlocking(expiresAt: Date): Promise<void>;
  /** Idempotent, and needs no permission. */
  stopBlocking(): Promise<void>;
}
