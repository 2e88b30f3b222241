import type {
  AuthenticationMethod,
  AuthenticationResult,
  Authenticator,
} from '../../src/device/Authenticator';
import { SystemPromptTracker } from '../../src/device/SystemPromptTracker';

export class FakeAuthenticator implements Authenticator {
  method: AuthenticationMethod = 'faceId';
  /** The user's response to each prompt. */
  result: AuthenticationResult = 'ok';
  /** Runs while the prompt is open, for example to emit `AppState` changes. */
  onPrompt: (promptMessage: string) => Promise<void> | void = () => undefined;
  readonly promptMessages: string[] = [];

  constructor(private readonly promptTracker = new SystemPromptTracker()) {}

  async getMethod(): Promise<AuthenticationMethod> {
    return this.method;
  }

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    if (this.method === 'none') return 'noPasscode';
    this.promptMessages.push(promptMessage);
    await this.promptTracker.trackPrompt(async () => this.onPrompt(promptMessage));
    return this.result;
  }
}
