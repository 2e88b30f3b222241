import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { createResourceFilter, invalidateResources } from '../services/queryCache';
import { reportError } from '../services/reportError';
import { dispatchLockEvent, useLockStore } from '../stores/lockStore';
import { useSettingsStore } from '../stores/settingsStore';
import { hideSnackbar } from '../stores/snackbarStore';
import { useAppStateChange } from './useAppStateChange';
import { lockPrivatePrayers } from './usePrivateUnlock';
import { useServices } from './useServices';

/** Resetting, unlike invalidating, drops the cached data at once and cancels fetches in flight. */
function purgePrivateResults(queryClient: QueryClient): void {
  void queryClient.resetQueries(createResourceFilter(['prayers']));
  queryClient.getMutationCache().clear();
  hideSnackbar();
}

/** Whether the app switcher must not show the app's content. */
export function useIsContentSensitive(): boolean {
  const isAppLockEnabled = useSettingsStore((settings) => settings.appLock);
  return useLockStore((state) => isAppLockEnabled || state.mayShowPrivateContent);
}

/** Drives both locks from `AppState`, and keeps the query cache and the app switcher in step. Mount it once. */
export function useLockLifecycle(): void {
  const { clock, screenPrivacy, systemPromptTracker } = useServices();
  const queryClient = useQueryClient();
  const isContentSensitive = useIsContentSensitive();

  useAppStateChange((appState) => {
    const timeMs = clock.getNow().getTime();
    const isPromptOpen = systemPromptTracker.isPromptOpen();
    if (appState === 'active') dispatchLockEvent({ type: 'active', timeMs });
    if (appState === 'inactive') dispatchLockEvent({ type: 'inactive', isCausedByPrompt: isPromptOpen });
    // An iOS prompt only makes the app inactive, so `background` there means that the user left.
    const isCausedByPrompt = isPromptOpen && Platform.OS !== 'ios';
    if (appState === 'background') dispatchLockEvent({ type: 'background', timeMs, isCausedByPrompt });
  });

  useEffect(
    () =>
      useLockStore.subscribe(({ isPrivateUnlocked }, previousState) => {
        if (isPrivateUnlocked === previousState.isPrivateUnlocked) return;
        if (isPrivateUnlocked) void invalidateResources(queryClient, ['prayers']);
        else purgePrivateResults(queryClient);
      }),
    [queryClient],
  );

  // A restart, as after a restore, ends the private unlock.
  useEffect(() => lockPrivatePrayers, []);

  useEffect(() => {
    screenPrivacy
      .setContentHidden(isContentSensitive)
      .catch((error) => reportError(error, 'Sheaf couldn’t change how it appears in the app switcher.'));
  }, [screenPrivacy, isContentSensitive]);
}
