import { createJourneyFixture, type JourneyFixture } from '../../../test/createJourneyFixture';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { parseReferenceField } from '../../domain/references/parseReferenceField';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import { createYearReviewRepository, type YearReviewRepository } from './createYearReviewRepository';

const JOHN_INDEX = 42;
const ROMANS_INDEX = 44;

let fixture: JourneyFixture;
let repository: YearReviewRepository;

beforeEach(async () => {
  fixture = await createJourneyFixture();
  repository = createYearReviewRepository(fixture.context);
});

it('counts the notes of January 1 to December 31 by month', async () => {
  for (const date of ['2025-12-31', '2026-01-01', '2026-12-06', '2026-12-31', '2027-01-01']) {
    await saveTestNote(fixture.context, { date, title: 'Note' });
  }

  expect((await repository.getReview(2026)).monthlyNoteCounts).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
});

it('merges spellings of a speaker under the latest, and ignores notes without one', async () => {
  const speakers = ['Okafor', 'Pastor Okafor', 'Rev. Lindqvist', ''];
  for (const [index, speaker] of speakers.entries()) {
    await saveTestNote(fixture.context, { date: `2026-0${index + 1}-01`, title: 'Note', speaker });
  }

  expect(await repository.getReview(2026)).toMatchObject({
    speakers: [
      { label: 'Pastor Okafor', count: 2 },
      { label: 'Rev. Lindqvist', count: 1 },
    ],
    speakerCount: 2,
  });
});

it('counts a chapter once a day across notes, study and reading', async () => {
  await saveTestNote(fixture.context, { date: '2026-03-01', refs: parseReferenceField('Romans 5:1-5') });
  await fixture.runStudySession('2026-03-01', [{ type: 'finishReading' }]);
  await fixture.readChapters('2026-03-01', 'Romans 5; John 3');
  await fixture.readChapters('2026-03-02', 'Romans 5');
  const { books, readingDayCount } = await repository.getReview(2026);

  expect([books.visitCounts[ROMANS_INDEX], books.visitCounts[JOHN_INDEX]]).toEqual([2, 1]);
  expect([books.chapterCount, readingDayCount]).toEqual([2, 2]);
});

it('counts only the themes of that year', async () => {
  await saveTestNote(fixture.context, { date: '2026-03-01', themes: ['Grace'] });
  await saveTestNote(fixture.context, { date: '2027-01-03', themes: ['Hope'] });
  await fixture.addPrayer('prayer-of-2027', { themes: ['Hope'] });

  expect((await repository.getReview(2026)).themes).toEqual([{ label: 'Grace', count: 1 }]);
});

it('counts a prayer in the year it was begun, and its answer in the year it was answered', async () => {
  fixture.context.clock.setTime('2026-10-14T09:00');
  await fixture.addPrayer('prayer-1');
  fixture.context.clock.setTime('2027-01-06T09:00');
  await fixture.prayers.recordAnswer('prayer-1', { text: 'Yes.', date: '2027-01-06' });

  expect(await repository.getReview(2026)).toMatchObject({ prayerCount: 1, answeredPrayerCount: 0 });
  expect(await repository.getReview(2027)).toMatchObject({
    prayerCount: 0,
    answeredPrayers: [{ answerText: 'Yes.' }],
  });
});

it('selects lessons from across the year', async () => {
  for (let month = 1; month <= 7; month++) {
    await saveTestNote(fixture.context, { date: `2026-0${month}-01`, lessonText: `Month ${month}` });
  }
  const { lessons, lessonCount } = await repository.getReview(2026);

  expect(lessons.map((lesson) => lesson.text)).toEqual(['Month 1', 'Month 3', 'Month 5', 'Month 7']);
  expect(lessonCount).toBe(7);
});

it('is unchanged by a trashed note', async () => {
  const emptyReview = await repository.getReview(2026);
  const noteId = await saveTestNote(fixture.context, {
    date: '2026-03-01',
    speaker: 'Okafor',
    refs: parseReferenceField('John 3'),
    themes: ['Grace'],
    lessonText: 'A lesson',
  });
  await createNoteTrashRepository(fixture.context).trashNote(noteId);

  expect(await repository.getReview(2026)).toEqual(emptyReview);
});

describe('a private prayer', () => {
  it('changes nothing while locked', async () => {
    const emptyReview = await repository.getReview(2026);
    await fixture.addAnsweredPrivatePrayer('2026-06-01');

    expect(await repository.getReview(2026)).toEqual(emptyReview);
  });

  it('is in the review while unlocked', async () => {
    await fixture.addAnsweredPrivatePrayer('2026-06-01');
    fixture.context.setPrivateUnlocked(true);

    expect(await repository.getReview(2026)).toMatchObject({
      books: { chapterCount: 1 },
      themes: [{ label: 'Reconciliation' }],
      prayedDates: ['2026-06-01'],
      answeredPrayers: [{ title: 'Our marriage' }],
    });
  });

  it('changes nothing in the exportable review while unlocked', async () => {
    const emptyReview = await repository.getExportableReview(2026);
    await fixture.addAnsweredPrivatePrayer('2026-06-01');
    fixture.context.setPrivateUnlocked(true);

    expect(await repository.getExportableReview(2026)).toEqual(emptyReview);
  });
});
