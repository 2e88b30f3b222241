import type { ExternalState } from '../../src/models/Backup';
import type { ExternalStateStore } from '../../src/services/backup/BackupDependencies';

export class InMemoryExternalStateStore implements ExternalStateStore {
  state: ExternalState = { settings: {}, groupUserId: null };
  /** Makes `replaceState` reject. */
  writeError: Error | null = null;

  async readState(): Promise<ExternalState> {
    return this.state;
  }

  async replaceState(state: ExternalState): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.state = state;
  }

  isAppLockEnabled(): boolean {
    return this.state.settings.appLock === true;
  }
}
