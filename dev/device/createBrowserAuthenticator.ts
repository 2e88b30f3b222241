import type { AuthenticationMethod, AuthenticationResult } from '../../src/device/Authenticator';
import type { SystemPromptTracker } from '../../src/device/SystemPromptTracker';
import { FakeAuthenticator } from '../../test/fakes/FakeAuthenticator';
import { showSystemDialog } from './showSystemDialog';

/** Shows a prompt unless `result` is given. */
export function createBrowserAuthenticator(
  promptTracker: SystemPromptTracker,
  method: AuthenticationMethod = 'faceId',
  result?: AuthenticationResult,
): FakeAuthenticator {
  const authenticator = new FakeAuthenticator(promptTracker);
  authenticator.method = method;
  if (result) {
    authenticator.result = result;
  } else {
    authenticator.onPrompt = async (promptMessage) => {
      authenticator.result = await showSystemDialog({
        title: 'Simulated authentication',
        content: promptMessage,
        buttons: { ok: 'Authenticate', failed: 'Fail', cancelled: 'Cancel' },
      });
    };
  }
  return authenticator;
}
