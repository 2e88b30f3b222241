import { createPrayerFixture } from '../../../test/createPrayerFixture';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { injectWriteFailure } from '../../../test/injectWriteFailure';
import type { PrayerSummary } from '../../models/Prayer';
import { PRAYER_PAGE_SIZE } from './createPrayerRepository';

const getIds = (prayers: PrayerSummary[]): string[] => prayers.map((prayer) => prayer.id);

test('reads back every saved field', async () => {
  const { prayers } = await createPrayerFixture();
  const content = buildPrayerContent({ ref: { book: 19, chapter: 103, verseStart: 2 }, themes: ['Healing'] });
  await prayers.savePrayer('first', content);
  expect(await prayers.findPrayer('first')).toMatchObject({
    status: 'found',
    value: { ...content, status: 'active', date: '2027-01-11', prayedDayCount: 0, schedules: [] },
  });
});

test('titles an untitled prayer with its first words', async () => {
  const { prayers, addPrayer } = await createPrayerFixture();
  await addPrayer('first', { title: ' ', body: 'Lord, give us wisdom about the move, and peace.' });
  expect(await prayers.listPrayers('active')).toMatchObject([{ title: 'Lord, give us wisdom about the…' }]);
});

test('an edit replaces the indexed verse and body references', async () => {
  const { context, addPrayer } = await createPrayerFixture();
  await addPrayer('first', { body: 'As in John 3:16' });
  await addPrayer('first', { body: 'As in Rom 8:28-30', ref: { book: 59, chapter: 1, verseStart: 5 } });
  expect(
    await context.database.getAll('SELECT book, verse_end, source FROM prayer_refs ORDER BY book'),
  ).toEqual([
    { book: 45, verse_end: 30, source: 'body' },
    { book: 59, verse_end: 5, source: 'passage' },
  ]);
});

test('a failed save keeps the previous content and the draft', async () => {
  const { context, prayers, drafts, addPrayer } = await createPrayerFixture();
  await addPrayer('first', { title: 'Old' });
  const editedContent = buildPrayerContent({ title: 'New', themes: ['Hope'] });
  await drafts.saveDraft('first', editedContent);
  await injectWriteFailure(context.database, 'prayer_themes');
  await expect(prayers.savePrayer('first', editedContent)).rejects.toThrow('disk is full');
  expect(await prayers.listPrayers('active')).toMatchObject([{ title: 'Old' }]);
  expect(await drafts.findDraft('first')).toEqual({ status: 'found', value: editedContent });
});

test('pages the list newest first', async () => {
  const { prayers, addPrayer } = await createPrayerFixture();
  for (let index = 0; index <= PRAYER_PAGE_SIZE; index++) await addPrayer(`prayer-${index}`);
  expect(await prayers.listPrayers('active')).toHaveLength(PRAYER_PAGE_SIZE);
  expect(getIds(await prayers.listPrayers('active', 1))).toEqual(['prayer-0']);
});

test('lists each prayer under its status', async () => {
  const { prayers, addPrayer } = await createPrayerFixture();
  for (const prayerId of ['active', 'answered', 'archived']) await addPrayer(prayerId);
  await prayers.recordAnswer('answered', { text: 'Home again', date: '2027-01-11' });
  await prayers.archivePrayer('archived');
  for (const status of ['active', 'answered', 'archived'] as const) {
    expect(getIds(await prayers.listPrayers(status))).toEqual([status]);
  }
});

test('reopening keeps the answer text', async () => {
  const { prayers, addPrayer } = await createPrayerFixture();
  await addPrayer('first');
  await prayers.recordAnswer('first', { text: 'Home again', date: '2027-01-11' });
  await prayers.reopenPrayer('first');
  expect(await prayers.findPrayer('first')).toMatchObject({
    value: { status: 'active', answeredDate: null, answerText: 'Home again' },
  });
});

test('rejects a status change of an unknown prayer', async () => {
  const { prayers } = await createPrayerFixture();
  await expect(prayers.archivePrayer('unknown')).rejects.toThrow('Prayer unknown does not exist');
});

test('queues never-prayed prayers first, then the least recently prayed', async () => {
  const { prayers, logs, addPrayer } = await createPrayerFixture();
  for (const prayerId of ['recent', 'stale', 'never']) await addPrayer(prayerId);
  await logs.setPrayed('recent', '2027-01-10', true);
  await logs.setPrayed('recent', '2027-01-01', true);
  await logs.setPrayed('stale', '2027-01-05', true);
  expect(await prayers.listPrayerQueue()).toEqual(['never', 'stale', 'recent']);
});

test('logging a day or editing does not move a prayer in the list', async () => {
  const { prayers, logs, addPrayer } = await createPrayerFixture();
  for (const prayerId of ['first', 'second', 'third']) await addPrayer(prayerId);
  await logs.setPrayed('second', '2027-01-11', true);
  await addPrayer('first', { title: 'Edited' });
  expect(getIds(await prayers.listPrayers('active'))).toEqual(['third', 'second', 'first']);
});
