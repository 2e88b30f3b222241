import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { BlockerPermission, InstalledApp, ListAppPicker } from '../device/AppBlocker';
import { type BlockerSetup, readBlockerSetup } from '../services/blockerSetup';
import { useServices } from './useServices';

interface AppSelection {
  apps: InstalledApp[];
  selectedAppIds: string[];
}

const SELECTION_KEY = ['appBlocker', 'selection'];

/** A change here can start or stop an active session's blocking. */
const WRITES_STUDY = {
  writes: ['study'],
  errorMessage: 'That couldn’t be changed. Please try again.',
} as const;

/** The system owns these values. Study queries are read again on every foreground, and this one on mount too. */
export function useBlockerSetup(): UseQueryResult<BlockerSetup> {
  const { appBlocker } = useServices();
  return useQuery({
    queryKey: ['appBlocker', 'setup'],
    queryFn: () => readBlockerSetup(appBlocker),
    staleTime: 0,
    meta: { reads: ['study'] },
  });
}

export function useRequestBlockerPermission(): UseMutationResult<BlockerPermission, Error, void> {
  const { appBlocker } = useServices();
  return useMutation({ mutationFn: () => appBlocker.requestPermission(), meta: WRITES_STUDY });
}

export function useClearBlockedApps(): UseMutationResult<void, Error, void> {
  const { appBlocker } = useServices();
  return useMutation({ mutationFn: () => appBlocker.clearSelection(), meta: WRITES_STUDY });
}

export function useAppSelection(picker: ListAppPicker): UseQueryResult<AppSelection> {
  return useQuery({
    queryKey: SELECTION_KEY,
    queryFn: async () => ({
      apps: await picker.getInstalledApps(),
      selectedAppIds: await picker.getSelectedAppIds(),
    }),
    gcTime: 0,
  });
}

export function useSetAppBlocked(
  picker: ListAppPicker,
): UseMutationResult<void, Error, { appId: string; isBlocked: boolean }> {
  const queryClient = useQueryClient();
  return useMutation({
    // One at a time, since each reads the selection that the previous one wrote.
    scope: { id: 'appSelection' },
    async mutationFn({ appId, isBlocked }) {
      const otherAppIds = (await picker.getSelectedAppIds()).filter((id) => id !== appId);
      const selectedAppIds = isBlocked ? [...otherAppIds, appId] : otherAppIds;
      await picker.setSelectedAppIds(selectedAppIds);
      queryClient.setQueryData<AppSelection>(SELECTION_KEY, (data) => data && { ...data, selectedAppIds });
    },
    meta: WRITES_STUDY,
  });
}
