import { openAssetDatabase } from '../../../test/createTestDatabase';
import { createScriptureRepository } from '../../database/bible/createScriptureRepository';
import { createLexiconRepository } from '../../database/lexicon/createLexiconRepository';
import { getLastVerse } from '../../domain/references/verseRefs';
import { BIBLE_VERSIONS } from '../../models/BibleVersion';
import { DAILY_CONTENT } from './dailyContent';

const splitSentences = (thought: string): string[] => thought.split(/(?<=[.?!]”?) (?=[A-Z“])/);
const findRepeats = (values: string[]): string[] =>
  values.filter((value, index) => values.indexOf(value) < index);

const promiseRefs = DAILY_CONTENT.map((row) => row.promiseRef);
const verseKeys = promiseRefs.flatMap((ref) =>
  Array.from(
    { length: getLastVerse(ref) - ref.verseStart + 1 },
    (_, offset) => `${ref.book}:${ref.chapter}:${ref.verseStart + offset}`,
  ),
);

it('holds days 1 to 366 in order', () => {
  expect(DAILY_CONTENT.map((row) => row.dayOfYear)).toEqual(
    Array.from({ length: 366 }, (_, index) => index + 1),
  );
});

it('uses no verse twice', () => {
  expect(findRepeats(verseKeys)).toEqual([]);
});

it('uses no word twice', () => {
  expect(findRepeats(DAILY_CONTENT.map((row) => row.wordStrongId))).toEqual([]);
});

it.each(BIBLE_VERSIONS)('has text in the %s for every verse', async (version) => {
  const verses = await createScriptureRepository(openAssetDatabase('scripture.db')).getVerses(
    version,
    promiseRefs,
  );
  const foundKeys = verses
    .filter(({ text }) => text !== '')
    .map(({ book, chapter, verse }) => `${book}:${chapter}:${verse}`);
  expect(foundKeys.sort()).toEqual([...verseKeys].sort());
});

it('takes each word from the tags of its own verse', async () => {
  const lexicon = createLexiconRepository(openAssetDatabase('lexicon.db'));
  const untaggedDays: number[] = [];
  for (const { dayOfYear, promiseRef, wordStrongId } of DAILY_CONTENT) {
    const words = await lexicon.getVerseWords(promiseRef);
    if (!words.some(({ entry }) => entry.strongId === wordStrongId)) untaggedDays.push(dayOfYear);
  }
  expect(untaggedDays).toEqual([]);
});

it('keeps each thought to between one and three complete sentences', () => {
  const invalidRows = DAILY_CONTENT.filter(
    ({ thought }) => splitSentences(thought).length > 3 || !/[.?!]”?$/.test(thought),
  );
  expect(invalidRows).toEqual([]);
});

it('repeats no sentence', () => {
  expect(findRepeats(DAILY_CONTENT.flatMap((row) => splitSentences(row.thought)))).toEqual([]);
});
