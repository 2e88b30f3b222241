import type { DictionaryRepository } from '../../src/database/lexicon/createDictionaryRepository';
import type { SqlDatabase } from '../../src/device/SqlDatabase';
import { collectKjvWords } from './collectKjvWords';

/** How many of the KJV's distinct words find an entry through the app's own lookup. */
export async function measureCoverage(
  scriptureDatabase: SqlDatabase,
  dictionary: DictionaryRepository,
): Promise<{ wordCount: number; coveredCount: number }> {
  const verses = await scriptureDatabase.getAll<{ text: string }>(
    "SELECT text FROM bible_verses WHERE version = 'KJV'",
  );
  const words = [...collectKjvWords(verses.map((verse) => verse.text)).keys()];
  const matches = await Promise.all(words.map((word) => dictionary.lookUpWord(word)));
  return { wordCount: words.length, coveredCount: matches.filter((match) => match.length > 0).length };
}
