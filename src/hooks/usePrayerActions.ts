import { createPrayerRepository } from '../database/prayers/createPrayerRepository';
import { createPrayerTrashRepository } from '../database/prayers/createPrayerTrashRepository';
import type { PrayerSummary } from '../models/Prayer';
import { showSnackbar } from '../stores/snackbarStore';
import { usePrayerMutation } from './usePrayers';
import { useRestoreReminders } from './useReminders';
import { useRepository } from './useRepository';
import { useServices } from './useServices';

interface PrayerActions {
  archivePrayer(): void;
  reopenPrayer(): void;
  trashPrayer(): void;
}

/** Each action confirms itself in a snackbar. Undo also restores the reminders that the action ended. */
export function usePrayerActions({ id: prayerId, schedules }: PrayerSummary): PrayerActions {
  const { randomSource } = useServices();
  const prayers = useRepository(createPrayerRepository);
  const trash = useRepository(createPrayerTrashRepository);
  const { mutate: restoreReminders } = useRestoreReminders();
  const { mutate } = usePrayerMutation((runAction: () => Promise<void>) => runAction());

  async function undoRemoval(restorePrayer: (prayerId: string) => Promise<void>): Promise<void> {
    await restorePrayer(prayerId);
    const target = { type: 'prayer', id: prayerId } as const;
    restoreReminders(schedules.map((schedule) => ({ ...schedule, id: randomSource.createId(), target })));
  }

  function offerUndo(message: string, restorePrayer: (prayerId: string) => Promise<void>): void {
    showSnackbar({
      message,
      action: { label: 'Undo', onPress: () => mutate(() => undoRemoval(restorePrayer)) },
    });
  }

  return {
    archivePrayer: () =>
      mutate(async () => {
        await prayers.archivePrayer(prayerId);
        offerUndo('Prayer archived', prayers.reopenPrayer);
      }),
    reopenPrayer: () =>
      mutate(async () => {
        await prayers.reopenPrayer(prayerId);
        showSnackbar({ message: 'Back on your active list' });
      }),
    trashPrayer: () =>
      mutate(async () => {
        await trash.trashPrayer(prayerId);
        offerUndo('Prayer moved to the trash', trash.restorePrayer);
      }),
  };
}
