import fc from 'fast-check';

import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { saveTestNote } from '../../../test/factories/saveTestNote';
import type { NoteContent } from '../../models/Note';
import { createFolderRepository } from '../folders/createFolderRepository';
import { createSeriesRepository } from '../series/createSeriesRepository';
import { createNoteRepository } from './createNoteRepository';
import { createNoteTrashRepository } from './createNoteTrashRepository';
import { createSuggestionRepository } from './createSuggestionRepository';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function getSuggestionsOnSave(content: Partial<NoteContent>) {
  await saveTestNote(context, { id: 'new', ...content });
  return createSuggestionRepository(context).getSuggestions('new');
}

describe('series', () => {
  test.each([
    ['Pastor Okafor', 'Romans 7', true],
    ['Pastor Okafor', 'Romans 3', true],
    ['REV. okafor', 'Romans 6', true],
    ['Pastor Okafor', 'Romans 8', false],
    ['Pastor Okafor', 'Acts 5', false],
    ['Pastor Reyes', 'Romans 6', false],
  ])('after Pastor Okafor on Romans 5, a match for %s on %s is %s', async (speaker, body, isExpected) => {
    await saveTestNote(context, { speaker: 'Pastor Okafor', body: 'Romans 5' });
    expect((await getSuggestionsOnSave({ speaker, body })).series !== null).toBe(isExpected);
  });

  test('does not match blank speakers or blank titles', async () => {
    await saveTestNote(context, { body: 'Romans 5' });
    expect((await getSuggestionsOnSave({ body: 'Romans 6' })).series).toBeNull();
  });

  test('matches titles exactly when they share 60% of the larger word set', async () => {
    const words = fc.subarray(['a', 'of', 'the', 'hope', 'grace', 'living', 'kingdom'], { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(words, words, async (earlierWords, newWords) => {
        await saveTestNote(context, { id: 'earlier', title: earlierWords.join(' ') });
        const { series } = await getSuggestionsOnSave({ title: newWords.join(', ').toUpperCase() });
        const sharedCount = newWords.filter((word) => earlierWords.includes(word)).length;
        expect(series !== null).toBe(sharedCount * 5 >= Math.max(earlierWords.length, newWords.length) * 3);
      }),
      { numRuns: 300 },
    );
  });

  test("offers the earlier note's series", async () => {
    const earlierId = await saveTestNote(context, { speaker: 'Okafor', body: 'Romans 5' });
    const seriesId = await createSeriesRepository(context).createSeries('Grace', [earlierId]);
    const { series } = await getSuggestionsOnSave({ speaker: 'Okafor', body: 'Romans 6' });
    expect(series).toMatchObject({ seriesId, title: 'Grace' });
  });

  test.each([
    ['Living Hope, part 1', 'Living Hope, part 2', 'Living Hope'],
    ['The Way', 'The Truth', 'Romans'],
  ])('for "%s" and "%s" proposes the name "%s"', async (earlierTitle, title, expectedTitle) => {
    await saveTestNote(context, { title: earlierTitle, speaker: 'Okafor', body: 'Romans 5' });
    const { series } = await getSuggestionsOnSave({ title, speaker: 'Okafor', body: 'Romans 6' });
    expect(series).toMatchObject({ seriesId: null, title: expectedTitle });
  });

  test('ignores a trashed note', async () => {
    await createNoteTrashRepository(context).trashNote(await saveTestNote(context, { title: 'Hope' }));
    expect((await getSuggestionsOnSave({ title: 'Hope' })).series).toBeNull();
  });

  test('does not offer a declined series again', async () => {
    await saveTestNote(context, { title: 'Hope' });
    await getSuggestionsOnSave({ title: 'Hope' });
    await createSuggestionRepository(context).declineSuggestions('new', ['series']);
    expect((await getSuggestionsOnSave({ title: 'Hope' })).series).toBeNull();
  });
});

describe('folder', () => {
  let sundaysId: string;
  let midweekId: string;
  beforeEach(async () => {
    sundaysId = await createFolderRepository(context).createFolder('Sundays');
    midweekId = await createFolderRepository(context).createFolder('Midweek');
  });

  test('counts each note with the same speaker or theme once', async () => {
    await saveTestNote(context, { speaker: 'Okafor', folderId: sundaysId });
    await saveTestNote(context, { themes: ['HOPE'], folderId: sundaysId });
    context.clock.advanceTime(1000);
    await saveTestNote(context, { speaker: 'Okafor', themes: ['Hope', 'Joy'], folderId: midweekId });
    const { folder } = await getSuggestionsOnSave({ speaker: 'Pastor Okafor', themes: ['hope', 'joy'] });
    expect(folder?.name).toBe('Sundays');
  });

  test('breaks a tie by the most recent use', async () => {
    await saveTestNote(context, { speaker: 'Okafor', folderId: sundaysId });
    context.clock.advanceTime(1000);
    await saveTestNote(context, { speaker: 'Okafor', folderId: midweekId });
    expect((await getSuggestionsOnSave({ speaker: 'Okafor' })).folder?.name).toBe('Midweek');
  });

  test('does not match blank speakers', async () => {
    await saveTestNote(context, { folderId: sundaysId });
    expect((await getSuggestionsOnSave({})).folder).toBeNull();
  });

  test('applies no suggestion by itself', async () => {
    await saveTestNote(context, { title: 'Hope', speaker: 'Okafor', folderId: sundaysId });
    await getSuggestionsOnSave({ title: 'Hope', speaker: 'Okafor' });
    expect(await createNoteRepository(context).getNote('new')).toMatchObject({
      folderId: null,
      seriesId: null,
    });
  });
});
