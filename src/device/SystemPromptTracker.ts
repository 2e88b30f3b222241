/**
 * Tracks the system interface that the app itself opens: authentication, permission and purchase
 * prompts, file pickers and the share sheet. Each can make `AppState` `inactive` or `background`.
 * A prompt may close before `AppState` returns to `active`, so read `isPromptOpen` when the app leaves.
 */
export class SystemPromptTracker {
  private openPromptCount = 0;

  isPromptOpen(): boolean {
    return this.openPromptCount > 0;
  }

  async trackPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    this.openPromptCount += 1;
    try {
      return await showPrompt();
    } finally {
      this.openPromptCount -= 1;
    }
  }
}
