import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { applyElapsedTime } from '../domain/study/studyStateMachine';
import { playHaptic } from '../services/playHaptic';
import { invalidateResources } from '../services/queryCache';
import { showSnackbar } from '../stores/snackbarStore';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useStudyStatus } from './useStudySessions';

const CHECK_INTERVAL_MS = 1000;

/** Reconciles the session and the app blocker on launch, on foreground, and when a time limit passes. */
export function useStudyReconciliation(): void {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const { data: status, dataUpdatedAt, refetch } = useStudyStatus();
  const session = status?.activeSession;
  const hasStopFailed = status?.blockingStatus === 'stopFailed';

  useAppStateChange((appState) => {
    if (appState === 'active') void invalidateResources(queryClient, ['study']);
  });

  useEffect(() => {
    if (!session) return undefined;
    const timer = setInterval(() => {
      if (applyElapsedTime(session, clock.getNow()) === session) return;
      clearInterval(timer);
      playHaptic();
      void invalidateResources(queryClient, ['study']);
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, queryClient, session]);

  useEffect(() => {
    if (!hasStopFailed) return;
    showSnackbar({
      message: 'Your apps couldn’t be unblocked.',
      action: { label: 'Try again', onPress: () => void refetch() },
    });
  }, [hasStopFailed, dataUpdatedAt, refetch]);
}
