import { Mutex } from 'async-mutex';

import type { ReminderRepository } from '../../database/reminders/createReminderRepository';
import type { Clock } from '../../device/Clock';
import type { NotificationRequest, NotificationScheduler } from '../../device/NotificationScheduler';
import { getDesiredNotifications, getWordSlots } from '../../domain/reminders/getDesiredNotifications';
import type { NotificationWord } from '../../domain/reminders/notificationTexts';
import type { CalendarDate } from '../../models/dates';

interface ReminderServiceDependencies {
  repository: ReminderRepository;
  scheduler: NotificationScheduler;
  clock: Clock;
  isAppLockEnabled(): boolean;
  getWordsByDate(dates: CalendarDate[]): Promise<ReadonlyMap<CalendarDate, NotificationWord>>;
}

export interface ReminderService {
  /** Makes the system's pending notifications equal to the desired ones. Overlapping calls run in order. */
  reconcileNotifications(): Promise<void>;
}

/** The trigger is omitted because `id` encodes it. */
function getRequestKey({ id, title, body, url }: NotificationRequest): string {
  return JSON.stringify([id, title, body, url]);
}

function subtractRequests(left: NotificationRequest[], right: NotificationRequest[]): NotificationRequest[] {
  const rightKeys = new Set(right.map(getRequestKey));
  return left.filter((request) => !rightKeys.has(getRequestKey(request)));
}

export function createReminderService(dependencies: ReminderServiceDependencies): ReminderService {
  const { repository, scheduler, clock } = dependencies;
  const mutex = new Mutex();

  async function loadDesiredRequests(): Promise<NotificationRequest[]> {
    const reminders = await repository.listNotifiableReminders();
    const now = clock.getNow();
    const wordDates = [...new Set(getWordSlots(reminders, now).map((slot) => slot.date))];
    const wordsByDate = wordDates.length > 0 ? await dependencies.getWordsByDate(wordDates) : new Map();
    const isAppLockEnabled = dependencies.isAppLockEnabled();
    return getDesiredNotifications({ reminders, now, wordsByDate, isAppLockEnabled });
  }

  return {
    reconcileNotifications: () =>
      mutex.runExclusive(async () => {
        const desiredRequests = await loadDesiredRequests();
        const scheduledRequests = await scheduler.getScheduled();
        const staleRequests = subtractRequests(scheduledRequests, desiredRequests);

        // Removal comes first: it frees slots, and a later failure cannot leave a private title behind.
        if (staleRequests.some(({ trigger }) => trigger.type !== 'date')) await scheduler.dismissDelivered();
        for (const request of staleRequests) await scheduler.cancel(request.id);

        if ((await scheduler.getPermission()) !== 'granted') return;
        for (const request of subtractRequests(desiredRequests, scheduledRequests)) {
          await scheduler.schedule(request);
        }
      }),
  };
}
