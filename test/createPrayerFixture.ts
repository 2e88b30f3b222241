import {
  createPrayerDraftRepository,
  type PrayerDraftRepository,
} from '../src/database/prayers/createPrayerDraftRepository';
import {
  createPrayerLogRepository,
  type PrayerLogRepository,
} from '../src/database/prayers/createPrayerLogRepository';
import {
  createPrayerRepository,
  type PrayerRepository,
} from '../src/database/prayers/createPrayerRepository';
import {
  createPrayerTrashRepository,
  type PrayerTrashRepository,
} from '../src/database/prayers/createPrayerTrashRepository';
import {
  createReminderRepository,
  type ReminderRepository,
} from '../src/database/reminders/createReminderRepository';
import type { PrayerContent } from '../src/models/Prayer';
import { createTestContext, type TestContext } from './createTestContext';
import { buildPrayerContent } from './factories/buildPrayerContent';

export interface PrayerFixture {
  context: TestContext;
  prayers: PrayerRepository;
  logs: PrayerLogRepository;
  drafts: PrayerDraftRepository;
  trash: PrayerTrashRepository;
  reminders: ReminderRepository;
  /** Saves a prayer one second after the previous one. */
  addPrayer(prayerId: string, overrides?: Partial<PrayerContent>): Promise<void>;
}

export async function createPrayerFixture(): Promise<PrayerFixture> {
  const context = await createTestContext();
  const prayers = createPrayerRepository(context);
  return {
    context,
    prayers,
    logs: createPrayerLogRepository(context),
    drafts: createPrayerDraftRepository(context),
    trash: createPrayerTrashRepository(context),
    reminders: createReminderRepository(context),
    addPrayer: (prayerId, overrides) => {
      context.clock.advanceTime(1000);
      return prayers.savePrayer(prayerId, buildPrayerContent(overrides));
    },
  };
}
