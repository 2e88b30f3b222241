import type { BlockerPermission } from '../../src/device/AppBlocker';
import type { SystemPromptTracker } from '../../src/device/SystemPromptTracker';
import { FakeAppBlocker } from '../../test/fakes/FakeAppBlocker';
import { persistFields } from './persistFields';
import { showSystemDialog } from './showSystemDialog';

export class BrowserAppBlocker extends FakeAppBlocker {
  constructor(
    private readonly promptTracker: SystemPromptTracker,
    permission?: BlockerPermission,
  ) {
    super();
    persistFields<FakeAppBlocker>(this, 'appBlocker', ['permission', 'selectedAppIds', 'blockedUntil']);
    if (permission === 'granted' && this.permission !== 'granted') this.enableBlocking();
    if (permission) this.permission = permission;
  }

  override async requestPermission(): Promise<BlockerPermission> {
    if (this.permission === 'granted' || this.permission === 'unavailable') return this.permission;
    this.permission = await this.promptTracker.trackPrompt(() =>
      showSystemDialog({
        title: 'Simulated app blocking permission',
        content: 'Sheaf would like to block apps that you choose.',
        buttons: { granted: 'Allow', denied: 'Deny' },
      }),
    );
    return this.permission;
  }
}
