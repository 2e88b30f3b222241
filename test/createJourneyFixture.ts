import { createReadingDayRepository } from '../src/database/bible/createReadingDayRepository';
import { createStudyRepository } from '../src/database/study/createStudyRepository';
import { parseReferenceField } from '../src/domain/references/parseReferenceField';
import type { StudyEvent } from '../src/domain/study/studyStateMachine';
import type { CalendarDate } from '../src/models/dates';
import { createPrayerFixture, type PrayerFixture } from './createPrayerFixture';
import { buildStudyOptions } from './factories/buildStudyOptions';

export interface JourneyFixture extends PrayerFixture {
  /** Each of these moves the clock to `date`. */
  readChapters(date: CalendarDate, passages: string): Promise<void>;
  runStudySession(date: CalendarDate, events: StudyEvent[]): Promise<void>;
  /** A private prayer that has a theme, a verse, a prayed day and an answer. It leaves private prayers locked. */
  addAnsweredPrivatePrayer(date: CalendarDate): Promise<void>;
}

const EVENT_INTERVAL_MS = 60_000;

export async function createJourneyFixture(): Promise<JourneyFixture> {
  const fixture = await createPrayerFixture();
  const { context } = fixture;
  return {
    ...fixture,

    async readChapters(date, passages) {
      context.clock.setTime(`${date}T09:00`);
      for (const ref of parseReferenceField(passages))
        await createReadingDayRepository(context).addReadingTime(ref, 60);
    },

    async runStudySession(date, events) {
      context.clock.setTime(`${date}T09:00`);
      const study = createStudyRepository(context);
      const { id } = await study.startSession(buildStudyOptions());
      for (const event of events) {
        context.clock.advanceTime(EVENT_INTERVAL_MS);
        await study.applyEvent(id, event);
      }
    },

    async addAnsweredPrivatePrayer(date) {
      context.clock.setTime(`${date}T09:00`);
      context.setPrivateUnlocked(true);
      const ref = { book: 28, chapter: 2, verseStart: 19 };
      await fixture.addPrayer('private-prayer', {
        title: 'Our marriage',
        themes: ['Reconciliation'],
        ref,
        isPrivate: true,
      });
      await fixture.logs.setPrayed('private-prayer', date, true);
      await fixture.prayers.recordAnswer('private-prayer', { text: 'We talked at last.', date });
      context.setPrivateUnlocked(false);
    },
  };
}
