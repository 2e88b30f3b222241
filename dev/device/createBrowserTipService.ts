import type { SystemPromptTracker } from '../../src/device/SystemPromptTracker';
import type { TipResult, TipService } from '../../src/device/TipService';
import { showSystemDialog } from './showSystemDialog';

/** Shows a prompt unless `result` is given. */
export function createBrowserTipService(promptTracker: SystemPromptTracker, result?: TipResult): TipService {
  return {
    purchase: async () =>
      result ??
      promptTracker.trackPrompt(() =>
        showSystemDialog({
          title: 'Simulated purchase',
          content: 'No payment is made.',
          buttons: { ok: 'Pay', failed: 'Fail', cancelled: 'Cancel' },
        }),
      ),
  };
}
