import { createPrayerRepository } from '../database/prayers/createPrayerRepository';
import type { PrayerSummary } from '../models/Prayer';
import { showSnackbar } from '../stores/snackbarStore';
import { usePrayerMutation } from './usePrayers';
import { useRestoreReminders } from './useReminders';
import { useRepository } from './useRepository';
import { useServices } from './useServices';
import { useTrashItem } from './useTrash';

interface PrayerActions {
  archivePrayer(): void;
  reopenPrayer(): void;
  trashPrayer(): void;
}

/** Each action confirms itself in a snackbar. Undo also restores the reminders that the action ended. */
export function usePrayerActions({ id: prayerId, schedules }: PrayerSummary): PrayerActions {
  const { randomSource } = useServices();
  const prayers = useRepository(createPrayerRepository);
  const { mutate: restoreReminders } = useRestoreReminders();
  const { mutate } = usePrayerMutation((runAction: () => Promise<void>) => runAction());

  function restoreSchedules(): void {
    const target = { type: 'prayer', id: prayerId } as const;
    restoreReminders(schedules.map((schedule) => ({ ...schedule, id: randomSource.createId(), target })));
  }

  const { mutate: trashItem } = useTrashItem(restoreSchedules);

  async function undoArchive(): Promise<void> {
    await prayers.reopenPrayer(prayerId);
    restoreSchedules();
  }

  return {
    archivePrayer: () =>
      mutate(async () => {
        await prayers.archivePrayer(prayerId);
        showSnackbar({
          message: 'Prayer archived',
          action: { label: 'Undo', onPress: () => mutate(undoArchive) },
        });
      }),
    reopenPrayer: () =>
      mutate(async () => {
        await prayers.reopenPrayer(prayerId);
        showSnackbar({ message: 'Back on your active list' });
      }),
    trashPrayer: () => trashItem({ kind: 'prayer', id: prayerId }),
  };
}
