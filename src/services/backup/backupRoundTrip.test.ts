import fc from 'fast-check';

import { seedDemoJournal } from '../../../dev/demo/seedDemoJournal';
import { createTestPhone, type TestPhone } from '../../../test/backup/createTestPhone';
import { dumpJournal } from '../../../test/backup/dumpJournal';
import { seedEveryTable } from '../../../test/backup/seedEveryTable';
import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { buildPrayerContent } from '../../../test/factories/buildPrayerContent';
import { buildStroke } from '../../../test/factories/buildStroke';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { createHighlightRepository } from '../../database/bible/createHighlightRepository';
import { writeStrokeEdit } from '../../database/handwriting/strokeWrites';
import { createNoteRepository } from '../../database/notes/createNoteRepository';
import { createNoteTrashRepository } from '../../database/notes/createNoteTrashRepository';
import { createPlanRepository } from '../../database/plans/createPlanRepository';
import { createPrayerRepository } from '../../database/prayers/createPrayerRepository';

type JournalWrite = (phone: TestPhone) => Promise<unknown>;

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.constantFrom('', '007', '1e3', 'null', 'a\u0000b', '\ud83d', '\ufeff"\\', 'Rom 8:28-30'),
);
const noteFields = fc.record({
  title: text,
  speaker: text,
  body: text,
  lessonText: text,
  themes: fc.array(text),
});
const prayerFields = fc.record({ title: text, body: text, isPrivate: fc.boolean() });

const journalWrite = fc.oneof<fc.Arbitrary<JournalWrite>[]>(
  noteFields.map((fields) => (phone) => saveTestNote(phone, fields)),
  noteFields.map(
    (fields) => async (phone) =>
      createNoteTrashRepository(phone).trashNote(await saveTestNote(phone, fields)),
  ),
  noteFields.map(
    (fields) => (phone) => createNoteRepository(phone).saveDraft(phone.createId(), buildNoteContent(fields)),
  ),
  prayerFields.map(
    (fields) => (phone) =>
      createPrayerRepository(phone).savePrayer(phone.createId(), buildPrayerContent(fields)),
  ),
  fc
    .integer({ min: 1, max: 176 })
    .map(
      (verse) => (phone) =>
        createHighlightRepository(phone).setColors({ book: 19, chapter: 119 }, { [verse]: 'pink' }),
    ),
  // Up to 600 strokes, so that tables span several pages and batches.
  fc.nat(600).map((strokeCount) => async (phone) => {
    const noteId = await saveTestNote(phone, { kind: 'handwritten' });
    const strokes = Array.from({ length: strokeCount }, (_stroke, index) =>
      buildStroke(index, { id: phone.createId() }),
    );
    await phone.database.runTransaction((transaction) =>
      writeStrokeEdit(transaction, noteId, { operation: 'add', strokes }),
    );
  }),
);

async function restoreOntoNewPhone(source: TestPhone): Promise<TestPhone> {
  const target = await createTestPhone();
  await seedEveryTable(target);
  await target.restoreBackupFile(await source.createBackupFile());
  return target;
}

test('restore after backup gives back any journal', async () => {
  await fc.assert(
    fc.asyncProperty(fc.boolean(), fc.array(journalWrite, { maxLength: 20 }), async (isSeeded, writes) => {
      const source = await createTestPhone();
      if (isSeeded) await seedEveryTable(source);
      for (const write of writes) await write(source);
      const target = await restoreOntoNewPhone(source);
      expect(await dumpJournal(target.database)).toEqual(await dumpJournal(source.database));
    }),
    { numRuns: 25 },
  );
});

test('restores the demo journal', async () => {
  const source = await createTestPhone();
  await seedDemoJournal({ ...source, isPrivateUnlocked: () => true });
  const target = await restoreOntoNewPhone(source);
  expect(await dumpJournal(target.database)).toEqual(await dumpJournal(source.database));
});

test('copies a table with a composite key across pages', async () => {
  const source = await createTestPhone();
  await createPlanRepository(source).setStartDate('yearly', '2027-01-01');
  const body = Array.from({ length: 88 }, (_line, index) => `Psalm 119:${2 * index + 1}`).join('\n');
  for (let index = 0; index < 12; index++) await saveTestNote(source, { body });
  const expectedDump = await dumpJournal(source.database);
  expect(expectedDump.note_refs?.length).toBeGreaterThan(1000);
  expect(await dumpJournal((await restoreOntoNewPhone(source)).database)).toEqual(expectedDump);
});
