import { createHighlightRepository } from '../../src/database/bible/createHighlightRepository';
import { createReadingDayRepository } from '../../src/database/bible/createReadingDayRepository';
import { createFolderRepository } from '../../src/database/folders/createFolderRepository';
import { createFollowUpRepository } from '../../src/database/followUps/createFollowUpRepository';
import { commitDraftStrokes, writeStrokeEdit } from '../../src/database/handwriting/strokeWrites';
import { createNoteRepository } from '../../src/database/notes/createNoteRepository';
import { createNoteTrashRepository } from '../../src/database/notes/createNoteTrashRepository';
import { createSuggestionRepository } from '../../src/database/notes/createSuggestionRepository';
import { createPlanRepository } from '../../src/database/plans/createPlanRepository';
import { createPrayerDraftRepository } from '../../src/database/prayers/createPrayerDraftRepository';
import { createPrayerLogRepository } from '../../src/database/prayers/createPrayerLogRepository';
import { createPrayerRepository } from '../../src/database/prayers/createPrayerRepository';
import { createPrayerTrashRepository } from '../../src/database/prayers/createPrayerTrashRepository';
import { createReminderRepository } from '../../src/database/reminders/createReminderRepository';
import type { RepositoryContext } from '../../src/database/RepositoryContext';
import { createSeriesRepository } from '../../src/database/series/createSeriesRepository';
import { createStudyRepository } from '../../src/database/study/createStudyRepository';
import { buildNoteContent } from '../factories/buildNoteContent';
import { buildPrayerContent } from '../factories/buildPrayerContent';
import { buildReminder } from '../factories/buildReminder';
import { buildStroke } from '../factories/buildStroke';
import { buildStudyOptions } from '../factories/buildStudyOptions';
import { saveTestNote } from '../factories/saveTestNote';
import { FakeClock } from '../fakes/FakeClock';
import { seedGroup } from './seedGroup';

const ROMANS_5 = { book: 45, chapter: 5, verseStart: 1, verseEnd: 11 };

async function seedNotes(context: RepositoryContext): Promise<void> {
  const typedNoteId = await saveTestNote(context, {
    title: 'Peace with God',
    speaker: 'Pastor Ruth Okafor',
    church: 'Grace Chapel',
    body: 'Suffering produces perseverance, and χάρις holds us. See John 3:16 🙏',
    refs: [ROMANS_5],
    themes: ['Hope'],
    folderId: await createFolderRepository(context).createFolder('Sundays'),
    lessonText: 'Hope is learned slowly.',
  });
  const handwrittenNoteId = await saveTestNote(context, { kind: 'handwritten', title: 'Alive to God' });
  await context.database.runTransaction(async (transaction) => {
    await writeStrokeEdit(transaction, handwrittenNoteId, { operation: 'add', strokes: [buildStroke(0)] });
    await commitDraftStrokes(transaction, handwrittenNoteId);
  });
  await createSeriesRepository(context).createSeries('Romans', [typedNoteId, handwrittenNoteId]);
  await createSuggestionRepository(context).declineSuggestions(handwrittenNoteId, ['folder']);
  await createNoteRepository(context).saveDraft(
    context.createId(),
    buildNoteContent({ title: 'Unfinished' }),
  );
  await createNoteTrashRepository(context).trashNote(await saveTestNote(context, { title: 'Old notice' }));
}

async function seedPrayers(context: RepositoryContext): Promise<void> {
  const prayers = createPrayerRepository(context);
  const drafts = createPrayerDraftRepository(context);
  await prayers.savePrayer('active', buildPrayerContent({ ref: ROMANS_5, themes: ['Healing'] }));
  await prayers.savePrayer('private', buildPrayerContent({ title: 'A quiet confession', isPrivate: true }));
  await prayers.savePrayer('answered', buildPrayerContent({ title: 'Work for Tomas' }));
  await prayers.recordAnswer('answered', { text: 'He starts on Monday.', date: '2027-01-01' });
  await prayers.savePrayer('trashed', buildPrayerContent({ title: 'Written twice' }));
  await createPrayerTrashRepository(context).trashPrayer('trashed');
  await createPrayerLogRepository(context).setPrayed('active', '2027-01-01', true);
  await drafts.saveDraft('new', buildPrayerContent({ title: 'Half written' }));
  await drafts.saveAnswerDraft('active', { text: 'She walked', date: '2027-01-01' });
  await createReminderRepository(context).saveReminder(
    buildReminder({ target: { type: 'prayer', id: 'active' } }),
  );
}

async function seedReading(context: RepositoryContext): Promise<void> {
  await createHighlightRepository(context).setColors(ROMANS_5, { 3: 'green' });
  await createReadingDayRepository(context).addReadingTime(ROMANS_5, 120);
  await createPlanRepository(context).setStartDate('starter', '2027-01-01');
  await createPlanRepository(context).setDayRead('starter', 0, true);
  const study = createStudyRepository(context);
  const { id } = await study.startSession(buildStudyOptions());
  await study.applyEvent(id, { type: 'finishReading' });
  await study.applyEvent(id, { type: 'saveReflection', text: 'Grace is where I stand.' });
  await study.applyEvent(id, { type: 'finishPrayer' });
}

/** Writes at least one row to every table that a backup copies, dated January 1, 2027. */
export async function seedEveryTable(journal: RepositoryContext): Promise<void> {
  const context = { ...journal, clock: new FakeClock('2027-01-01T10:00'), isPrivateUnlocked: () => true };
  await seedNotes(context);
  await seedPrayers(context);
  await seedReading(context);
  await seedGroup(context);
  context.clock.setTime('2027-01-10T10:00');
  await createFollowUpRepository(context).getDailyFollowUp();
}
