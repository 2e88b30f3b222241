import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateResources } from '../services/queryCache';
import { reportError } from '../services/reportError';
import { useAppStateChange } from './useAppStateChange';
import { useGroupService } from './useGroupService';
import { useServices } from './useServices';

function reportQueueError(error: unknown): void {
  reportError(error, 'Your pending group changes couldn’t be loaded.');
}

/** Sends the group queue from launch on, and at once on return to the foreground or to a network. */
export function useGroupSync(): void {
  const groupService = useGroupService();
  const queryClient = useQueryClient();
  const { connectivity } = useServices();

  useEffect(() => {
    groupService
      .startSync((resources) => void invalidateResources(queryClient, resources))
      .catch(reportQueueError);
    const unsubscribe = connectivity.subscribe((isOnline) => {
      if (isOnline) groupService.flushQueue().catch(reportQueueError);
    });
    return () => {
      unsubscribe();
      groupService.stopSync();
    };
  }, [connectivity, groupService, queryClient]);

  useAppStateChange((appState) => {
    if (appState === 'active') groupService.flushQueue().catch(reportQueueError);
  });
}
