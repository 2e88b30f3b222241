import fc from 'fast-check';

import { createTestContext } from '../../../test/createTestContext';
import { buildNoteContent } from '../../../test/factories/buildNoteContent';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import { findDuplicatesExhaustively } from '../../../test/findDuplicatesExhaustively';
import { createNoteRepository } from '../notes/createNoteRepository';
import { createNoteTrashRepository } from '../notes/createNoteTrashRepository';
import type { RepositoryContext } from '../RepositoryContext';
import { createDuplicateRepository } from './createDuplicateRepository';

const WORDS = Array.from({ length: 120 }, (_, index) => `word${index}`);
const BODY = WORDS.join(' ');

async function findDuplicateIds(
  context: RepositoryContext,
  text: string,
  excludedNoteId = 'new',
): Promise<string[]> {
  const duplicates = await createDuplicateRepository(context).findDuplicates(text, excludedNoteId);
  return duplicates.map((note) => note.id);
}

test('lists the most similar note first', async () => {
  const context = await createTestContext();
  const nearId = await saveTestNote(context, { body: `${BODY} amen` });
  const exactId = await saveTestNote(context, { body: BODY.toUpperCase() });
  expect(await findDuplicateIds(context, BODY)).toEqual([exactId, nearId]);
});

test('does not match the note being edited', async () => {
  const context = await createTestContext();
  expect(await findDuplicateIds(context, BODY, await saveTestNote(context, { body: BODY }))).toEqual([]);
});

test('does not match a trashed note', async () => {
  const context = await createTestContext();
  await createNoteTrashRepository(context).trashNote(await saveTestNote(context, { body: BODY }));
  expect(await findDuplicateIds(context, BODY)).toEqual([]);
});

test('matches the text of the latest save', async () => {
  const context = await createTestContext();
  const id = await saveTestNote(context, { body: 'An earlier and much shorter text' });
  await saveTestNote(context, { id, body: BODY });
  expect(await findDuplicateIds(context, BODY)).toEqual([id]);
});

test('writes no fingerprint on autosave', async () => {
  const context = await createTestContext();
  await createNoteRepository(context).saveDraft('draft', buildNoteContent({ body: BODY }));
  expect(await context.database.getAll('SELECT * FROM note_fingerprints')).toEqual([]);
});

test('finds the same notes as comparing against every note', async () => {
  const variant = fc
    .tuple(fc.nat(12), fc.array(fc.nat(WORDS.length), { maxLength: 2 }))
    .map(([cutCount, changedIndexes]) =>
      WORDS.map((word, index) => (changedIndexes.includes(index) ? 'other' : word))
        .slice(cutCount)
        .join(' '),
    );
  const context = await createTestContext();
  for (const body of fc.sample(variant, 80)) await saveTestNote(context, { body });
  await fc.assert(
    fc.asyncProperty(variant, async (text) => {
      const expectedIds = await findDuplicatesExhaustively(context.database, text);
      expect((await findDuplicateIds(context, text)).sort()).toEqual(expectedIds);
    }),
  );
});
