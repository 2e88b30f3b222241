import type { AppBlocker, BlockerPermission, InstalledApp } from '../../src/device/AppBlocker';

const INSTALLED_APPS: InstalledApp[] = [
  'Browser',
  'Games',
  'Mail',
  'Messages',
  'News',
  'Social',
  'Video',
].map((name) => ({ id: `com.example.${name.toLowerCase()}`, name }));

export class FakeAppBlocker implements AppBlocker {
  permission: BlockerPermission = 'undetermined';
  /** The user's response to the permission prompt. */
  permissionResponse: 'granted' | 'denied' = 'granted';
  selectedAppIds: string[] = [];
  /** Null while nothing is blocked. */
  blockedUntil: Date | null = null;

  appPicker: AppBlocker['appPicker'] = {
    kind: 'list',
    getInstalledApps: async () => INSTALLED_APPS,
    getSelectedAppIds: async () => this.selectedAppIds,
    setSelectedAppIds: async (appIds) => {
      this.selectedAppIds = appIds;
    },
  };

  /** Grants the permission and selects two apps. */
  enableBlocking(): void {
    this.permission = 'granted';
    this.selectedAppIds = INSTALLED_APPS.slice(-2).map((app) => app.id);
  }

  async getPermission(): Promise<BlockerPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<BlockerPermission> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.permissionResponse;
    }
    return this.permission;
  }

  async getSelectionCount(): Promise<number> {
    return this.selectedAppIds.length;
  }

  async clearSelection(): Promise<void> {
    this.selectedAppIds = [];
  }

  async startBlocking(expiresAt: Date): Promise<void> {
    if (this.permission !== 'granted') throw new Error(`Cannot block apps: permission is ${this.permission}`);
    this.blockedUntil = expiresAt;
  }

  async stopBlocking(): Promise<void> {
    this.blockedUntil = null;
  }
}
