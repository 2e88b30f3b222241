import { useMutation, type UseMutationResult, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationPermission } from '../device/NotificationScheduler';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

/** Undefined until known. The user can change it in the system settings, so it is read on each foreground. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { notificationScheduler } = useServices();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => notificationScheduler.getPermission() });
  useAppStateChange((appState) => {
    if (appState === 'active') void query.refetch();
  });
  return query.data;
}

export function useRequestNotificationPermission(): UseMutationResult<NotificationPermission, Error, void> {
  const { notificationScheduler } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notificationScheduler.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    meta: { errorMessage: 'Sheaf couldn’t ask to send notifications. Please try again.' },
  });
}
