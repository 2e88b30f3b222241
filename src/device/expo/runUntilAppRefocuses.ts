import { AppState } from 'react-native';

/** Android only. `startActivity` resolves at once; this resolves when the user is back in the app. */
export async function runUntilAppRefocuses(startActivity: () => Promise<unknown>): Promise<void> {
  let handleFocus = (): void => undefined;
  const refocused = new Promise<void>((resolve) => {
    handleFocus = resolve;
  });
  const subscription = AppState.addEventListener('focus', handleFocus);
  try {
    await startActivity();
    await refocused;
  } finally {
    subscription.remove();
  }
}
