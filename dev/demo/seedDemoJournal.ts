import { createBackupStatusRepository } from '../../src/database/backup/createBackupStatusRepository';
import { createHighlightRepository } from '../../src/database/bible/createHighlightRepository';
import { createReadingDayRepository } from '../../src/database/bible/createReadingDayRepository';
import { createFolderRepository } from '../../src/database/folders/createFolderRepository';
import { createNoteRepository } from '../../src/database/notes/createNoteRepository';
import { createPlanRepository } from '../../src/database/plans/createPlanRepository';
import { createPrayerLogRepository } from '../../src/database/prayers/createPrayerLogRepository';
import { createPrayerRepository } from '../../src/database/prayers/createPrayerRepository';
import type { RepositoryContext } from '../../src/database/RepositoryContext';
import { createSeriesRepository } from '../../src/database/series/createSeriesRepository';
import { createStudyRepository } from '../../src/database/study/createStudyRepository';
import { addCalendarDays, countDaysBetween, toCalendarDate } from '../../src/domain/dates/calendarDates';
import { parseReferenceField } from '../../src/domain/references/parseReferenceField';
import { getLastVerse } from '../../src/domain/references/verseRefs';
import type { CalendarDate } from '../../src/models/dates';
import type { HighlightColor } from '../../src/models/Highlight';
import type { VerseRef } from '../../src/models/VerseRef';
import { FakeClock } from '../../test/fakes/FakeClock';
import demoHighlights from './demoHighlights.json';
import demoNotes from './demoNotes.json';
import demoPrayers from './demoPrayers.json';
import demoReflections from './demoReflections.json';

/** The day after the newest entry of the demo files. The evaluation questions are asked on it. */
const DEMO_DATE = '2027-01-11';

const PLAN_START_DATE = '2027-01-01';
/** January 1 to 10, less the 7th. */
const READ_DAY_INDEXES = [0, 1, 2, 3, 4, 5, 7, 8, 9];
const BACKUP_DATE = '2027-01-04';

const READING_DURATION_SECONDS = 300;

const MINUTE_MS = 60_000;

interface SeedContext extends RepositoryContext {
  clock: FakeClock;
  /** Sets the clock to a date of the demo files, and returns the date that it has in this journal. */
  setDate(demoDate: CalendarDate): CalendarDate;
}

function parsePassage(passage: string): VerseRef[] {
  const refs = parseReferenceField(passage);
  if (refs.length === 0) throw new Error(`Invalid demo passage "${passage}"`);
  return refs;
}

async function seedNotes(context: SeedContext): Promise<void> {
  const folderIds = new Map<string, string>();
  const noteIdsBySeries = new Map<string, string[]>();
  for (const { folder, series, passage, ...note } of demoNotes) {
    const date = context.setDate(note.date);
    const folderId = folderIds.get(folder) ?? (await createFolderRepository(context).createFolder(folder));
    folderIds.set(folder, folderId);
    const noteId = context.createId();
    const content = { ...note, kind: 'typed' as const, date, folderId, refs: parsePassage(passage) };
    await createNoteRepository(context).saveNote(noteId, content);
    if (series) noteIdsBySeries.set(series, [...(noteIdsBySeries.get(series) ?? []), noteId]);
  }
  for (const [title, noteIds] of noteIdsBySeries) {
    context.clock.advanceTime(MINUTE_MS);
    await createSeriesRepository(context).createSeries(title, noteIds);
  }
}

async function seedPrayers(context: SeedContext): Promise<void> {
  const prayers = createPrayerRepository(context);
  for (const { date, passage, prayedDates, answer, isArchived, ...content } of demoPrayers) {
    context.setDate(date);
    const prayerId = context.createId();
    await prayers.savePrayer(prayerId, { ...content, ref: (passage && parsePassage(passage)[0]) || null });
    for (const prayedDate of prayedDates) {
      await createPrayerLogRepository(context).setPrayed(prayerId, context.setDate(prayedDate), true);
    }
    if (answer) await prayers.recordAnswer(prayerId, { ...answer, date: context.setDate(answer.date) });
    if (isArchived) await prayers.archivePrayer(prayerId);
  }
}

async function seedReflections(context: SeedContext): Promise<void> {
  const sessions = createStudyRepository(context);
  for (const { date, minutes, passage, reflection } of demoReflections) {
    context.setDate(date);
    const passages = parsePassage(passage);
    const { id } = await sessions.startSession({ minutes, passages, planDay: null, shouldBlockApps: false });
    await sessions.applyEvent(id, { type: 'finishReading' });
    await sessions.applyEvent(id, { type: 'saveReflection', text: reflection });
    context.clock.advanceTime(4 * MINUTE_MS);
    await sessions.applyEvent(id, { type: 'finishPrayer' });
  }
}

async function seedHighlights(context: SeedContext): Promise<void> {
  for (const { date, passage, color } of demoHighlights) {
    context.setDate(date);
    for (const ref of parsePassage(passage)) {
      for (let verse = ref.verseStart; verse <= getLastVerse(ref); verse++) {
        await createHighlightRepository(context).setColors(ref, { [verse]: color as HighlightColor });
      }
    }
  }
}

/** Each sermon's passage is read on the day before it. */
async function seedReadingDays(context: SeedContext): Promise<void> {
  for (const { date, passage } of demoNotes) {
    context.setDate(addCalendarDays(date, -1));
    for (const ref of parsePassage(passage)) {
      await createReadingDayRepository(context).addReadingTime(ref, READING_DURATION_SECONDS);
    }
  }
}

async function seedPlan(context: SeedContext): Promise<void> {
  const plans = createPlanRepository(context);
  await plans.setStartDate('yearly', context.setDate(PLAN_START_DATE));
  for (const dayIndex of READ_DAY_INDEXES) {
    context.setDate(addCalendarDays(PLAN_START_DATE, dayIndex));
    await plans.setDayRead('yearly', dayIndex, true);
  }
}

async function seedBackupStatus(context: SeedContext): Promise<void> {
  context.setDate(BACKUP_DATE);
  await createBackupStatusRepository(context).recordBackup(context.clock.getNow().toISOString());
}

/**
 * Writes a model-written journal of about 14 months that ends before the clock's date. Its dates move by
 * whole weeks, so that Sundays stay Sundays.
 */
export async function seedDemoJournal(context: RepositoryContext): Promise<void> {
  const weekOffset = Math.floor(countDaysBetween(DEMO_DATE, toCalendarDate(context.clock.getNow())) / 7);
  const clock = new FakeClock();
  const seedContext: SeedContext = {
    ...context,
    clock,
    isPrivateUnlocked: () => true,
    setDate(demoDate) {
      const date = addCalendarDays(demoDate, weekOffset * 7);
      clock.setTime(`${date}T11:00:00`);
      return date;
    },
  };
  await seedNotes(seedContext);
  await seedPrayers(seedContext);
  await seedReflections(seedContext);
  await seedHighlights(seedContext);
  await seedReadingDays(seedContext);
  await seedPlan(seedContext);
  await seedBackupStatus(seedContext);
}
