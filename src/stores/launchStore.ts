import { create } from 'zustand';

export const useLaunchStore = create<{ launchCount: number }>(() => ({ launchCount: 1 }));

/** Remounts the app: startup runs again, with an empty query cache and the initial screen. */
export function restartApp(): void {
  useLaunchStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
}
