import type { SqlDatabase } from '../../device/SqlDatabase';
import { listBaseForms } from '../../domain/dictionary/listBaseForms';
import { toLookupKey } from '../../domain/dictionary/toLookupKey';
import type { DictionaryEntry, DictionaryMatch, DictionarySummary } from '../../models/Dictionary';
import type { VerseRef } from '../../models/VerseRef';

const MAX_PREFIX_MATCH_COUNT = 50;

export interface DictionaryRepository {
  getEntry(headword: string): Promise<DictionaryEntry | null>;
  /** In the order of `headwords`. */
  getSummaries(headwords: readonly string[]): Promise<DictionarySummary[]>;
  /** The entries that `word` is a form of, most likely first: "worketh" finds "work". */
  lookUpWord(word: string): Promise<DictionarySummary[]>;
  /** The results of `lookUpWord`, then the entries that begin with `query`. */
  searchEntries(query: string): Promise<DictionaryMatch[]>;
}

type EncodedRef = [book: number, chapter: number, verseStart: number, verseEnd?: number];
type EncodedSense = [partOfSpeech: string, text: string, refs: EncodedRef[]];
type EncodedLine = [text: string, isNested: 0 | 1, refs: EncodedRef[]];
type EntryRow = DictionarySummary & Record<'senses' | 'strongIds' | 'relatedHeadwords' | 'outline', string>;

function decodeRef([book, chapter, verseStart, verseEnd]: EncodedRef): VerseRef {
  return verseEnd ? { book, chapter, verseStart, verseEnd } : { book, chapter, verseStart };
}

function toEntry(row: EntryRow): DictionaryEntry {
  const senses = JSON.parse(row.senses) as EncodedSense[];
  const outline = JSON.parse(row.outline) as EncodedLine[];
  return {
    ...row,
    senses: senses.map(([partOfSpeech, text, refs]) => ({ partOfSpeech, text, refs: refs.map(decodeRef) })),
    outline: outline.map(([text, isNested, refs]) => ({
      text,
      isNested: isNested === 1,
      refs: refs.map(decodeRef),
    })),
    strongIds: JSON.parse(row.strongIds) as string[],
    relatedHeadwords: JSON.parse(row.relatedHeadwords) as string[],
  };
}

export function createDictionaryRepository(database: SqlDatabase): DictionaryRepository {
  async function lookUpWord(word: string): Promise<DictionarySummary[]> {
    const key = toLookupKey(word);
    const candidateKeys = [key, ...listBaseForms(key).map((form) => form.key)];
    return database.getAll(
      `SELECT headword, kind, summary
       FROM dictionary_keys
       JOIN dictionary_entries USING (headword)
       WHERE key = (
         SELECT candidate.value
         FROM json_each(?) AS candidate
         WHERE EXISTS (SELECT 1 FROM dictionary_keys AS known WHERE known.key = candidate.value)
         ORDER BY candidate.key
         LIMIT 1
       )
       ORDER BY rank`,
      [JSON.stringify(candidateKeys)],
    );
  }

  function listByPrefix(prefix: string): Promise<DictionarySummary[]> {
    return database.getAll(
      `SELECT headword, kind, summary
       FROM (
         SELECT headword, max(is_headword) AS is_headword, min(key) AS first_key
         FROM dictionary_keys
         WHERE key >= :prefix AND key < :prefix || char(65535)
         GROUP BY headword
         ORDER BY is_headword DESC, first_key
         LIMIT ${MAX_PREFIX_MATCH_COUNT}
       )
       JOIN dictionary_entries USING (headword)
       ORDER BY is_headword DESC, first_key`,
      { prefix },
    );
  }

  return {
    lookUpWord,

    async getEntry(headword) {
      const row = await database.getFirst<EntryRow>(
        `SELECT headword, kind, summary, senses, strong_ids AS strongIds, related_headwords AS relatedHeadwords, outline
         FROM dictionary_entries
         WHERE headword = ?`,
        [headword],
      );
      return row && toEntry(row);
    },

    getSummaries: (headwords) =>
      database.getAll(
        `SELECT headword, kind, summary
         FROM json_each(?) AS requested
         JOIN dictionary_entries ON headword = requested.value
         ORDER BY requested.key`,
        [JSON.stringify(headwords)],
      ),

    async searchEntries(query) {
      const key = toLookupKey(query);
      if (key === '') return [];
      const exactMatches = await lookUpWord(key);
      const exactHeadwords = new Set(exactMatches.map((match) => match.headword));
      const prefixMatches = (await listByPrefix(key)).filter((match) => !exactHeadwords.has(match.headword));
      return [...exactMatches, ...prefixMatches].map((match) => ({
        ...match,
        isExact: exactHeadwords.has(match.headword),
      }));
    },
  };
}
