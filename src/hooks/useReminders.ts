import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createReminderRepository,
  type ReminderSaveResult,
} from '../database/reminders/createReminderRepository';
import type { Reminder, TitledReminder } from '../models/Reminder';
import { showSnackbar } from '../stores/snackbarStore';
import { useRepository } from './useRepository';

const READS = ['reminders', 'prayers', 'plans'] as const;

// A prayer's list row shows its schedule, and declares 'reminders' for that.
const WRITES = ['reminders'] as const;

export function useReminderList(): UseQueryResult<TitledReminder[]> {
  const repository = useRepository(createReminderRepository);
  return useQuery({
    queryKey: ['reminders', 'list'],
    queryFn: repository.listReminders,
    meta: { reads: READS },
  });
}

export function useNotifiableReminders(): UseQueryResult<TitledReminder[]> {
  const repository = useRepository(createReminderRepository);
  return useQuery({
    queryKey: ['reminders', 'notifiable'],
    queryFn: repository.listNotifiableReminders,
    meta: { reads: READS },
  });
}

export function useSaveReminder(): UseMutationResult<ReminderSaveResult, Error, Reminder> {
  const repository = useRepository(createReminderRepository);
  return useMutation({ mutationFn: repository.saveReminder, meta: { writes: WRITES } });
}

export function useDeleteReminder(): UseMutationResult<void, Error, Reminder> {
  const repository = useRepository(createReminderRepository);
  const { mutate: restoreReminders } = useRestoreReminders();
  return useMutation({
    mutationFn: (reminder) => repository.deleteReminder(reminder.id),
    onSuccess: (_result, reminder) =>
      showSnackbar({
        message: 'Reminder removed',
        action: { label: 'Undo', onPress: () => restoreReminders([reminder]) },
      }),
    meta: { writes: WRITES },
  });
}

/** Saves removed reminders again, for an Undo. */
export function useRestoreReminders(): UseMutationResult<void, Error, Reminder[]> {
  const repository = useRepository(createReminderRepository);
  return useMutation({
    mutationFn: async (reminders) => {
      const results = await Promise.all(reminders.map(repository.saveReminder));
      if (results.includes('limitExceeded'))
        showSnackbar({ message: 'There’s no room to bring that reminder back.' });
    },
    meta: { writes: WRITES },
  });
}
