import type { SqlDatabase } from '../../device/SqlDatabase';
import { toVerseId } from '../../domain/bible/verseIds';
import { getLastVerse } from '../../domain/references/verseRefs';
import type { LexiconEntry, StrongId, TaggedVerse, VerseWord, WordSummary } from '../../models/Lexicon';
import type { VerseRef } from '../../models/VerseRef';

export const OCCURRENCE_PAGE_SIZE = 40;

export interface LexiconRepository {
  getEntry(strongId: StrongId): Promise<LexiconEntry | null>;
  /** In the order of `strongIds`, without those that have no entry. */
  getSummaries(strongIds: readonly StrongId[]): Promise<WordSummary[]>;
  /** The tagged phrases of the KJV's text of `ref`, in order. */
  getVerseWords(ref: VerseRef): Promise<VerseWord[]>;
  /** A page of the verses that have `strongId`, in canonical order. */
  listOccurrences(strongId: StrongId, previousVerse?: VerseRef): Promise<TaggedVerse[]>;
}

type EntryRow = Omit<LexiconEntry, 'rootIds' | 'renderings'> & { rootIds: string; renderings: string };

interface VerseRow {
  book: number;
  chapter: number;
  verse: number;
  strongIds: string;
  phrases: string;
}

const SUMMARY_COLUMNS = 'strong_id AS strongId, language, lemma, translit, pronunciation, gloss';
const VERSE_COLUMNS = `verse_id / 1000000 AS book, verse_id / 1000 % 1000 AS chapter, verse_id % 1000 AS verse,
  verse_words.strong_ids AS strongIds, phrases`;

function toEntry(row: EntryRow): LexiconEntry {
  const renderings = JSON.parse(row.renderings) as [string, number][];
  return {
    ...row,
    rootIds: JSON.parse(row.rootIds) as StrongId[],
    renderings: renderings.map(([text, count]) => ({ text, count })),
  };
}

function toTaggedVerse(row: VerseRow): TaggedVerse {
  const phrases = row.phrases.split('|');
  return {
    ref: { book: row.book, chapter: row.chapter, verseStart: row.verse },
    phrases: row.strongIds.split(' ').map((strongId, index) => ({ strongId, phrase: phrases[index] ?? '' })),
  };
}

export function createLexiconRepository(database: SqlDatabase): LexiconRepository {
  async function getEntries(strongIds: readonly StrongId[]): Promise<LexiconEntry[]> {
    const rows = await database.getAll<EntryRow>(
      `SELECT ${SUMMARY_COLUMNS}, word_class AS wordClass, verse_count AS verseCount, derivation, definition,
         root_ids AS rootIds, renderings
       FROM lexicon
       WHERE strong_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(strongIds)],
    );
    return rows.map(toEntry);
  }

  return {
    getEntry: async (strongId) => (await getEntries([strongId]))[0] ?? null,

    getSummaries: (strongIds) =>
      database.getAll(
        `SELECT ${SUMMARY_COLUMNS}
         FROM json_each(?) AS requested
         JOIN lexicon ON strong_id = requested.value
         ORDER BY requested.key`,
        [JSON.stringify(strongIds)],
      ),

    async getVerseWords(ref) {
      const rows = await database.getAll<VerseRow>(
        `SELECT ${VERSE_COLUMNS}
         FROM verse_words
         WHERE verse_id BETWEEN ? AND ?
         ORDER BY verse_id`,
        [toVerseId(ref, ref.verseStart), toVerseId(ref, getLastVerse(ref))],
      );
      const phrases = rows.flatMap((row) => toTaggedVerse(row).phrases);
      const entries = await getEntries(phrases.map(({ strongId }) => strongId));
      const entriesById = new Map(entries.map((entry) => [entry.strongId, entry]));
      return phrases.flatMap(({ strongId, phrase }) => {
        const entry = entriesById.get(strongId);
        return entry ? [{ phrase, entry }] : [];
      });
    },

    async listOccurrences(strongId, previousVerse) {
      // strongId can come from a deep link, and anything else would be read as FTS5 query syntax.
      if (!/^[GH]\d+$/.test(strongId)) return [];
      const rows = await database.getAll<VerseRow>(
        `SELECT ${VERSE_COLUMNS}
         FROM verse_words_index
         JOIN verse_words ON verse_id = verse_words_index.rowid
         WHERE verse_words_index MATCH ? AND verse_words_index.rowid > CAST(? AS INTEGER)
         ORDER BY verse_words_index.rowid
         LIMIT ${OCCURRENCE_PAGE_SIZE}`,
        [strongId, previousVerse ? toVerseId(previousVerse, previousVerse.verseStart) : 0],
      );
      return rows.map(toTaggedVerse);
    },
  };
}
