import type { SqlDatabase } from '../../device/SqlDatabase';
import { toVerseId } from '../../domain/bible/verseIds';
import type { VerseMatch, BibleVerse, VerseHeading } from '../../models/BibleVerse';
import type { BibleVersion } from '../../models/BibleVersion';
import type { VerseRef } from '../../models/VerseRef';
import { parseSpans } from './parseSpans';
import { queryMatchCount, queryMatchPage, type VerseSearch } from './verseSearchQueries';

export { SEARCH_PAGE_SIZE, type VerseSearch } from './verseSearchQueries';

export interface ScriptureRepository {
  /** The verses in the order of `refs`. A verse that `version` omits has an empty `text`. */
  getVerses(version: BibleVersion, refs: readonly VerseRef[]): Promise<BibleVerse[]>;
  countMatches(search: VerseSearch): Promise<number>;
  /** One page in canonical order, starting after `previousResult`. */
  searchVerses(search: VerseSearch, previousResult?: VerseMatch): Promise<VerseMatch[]>;
  /** The first page of matches among the first verses of `refs`. */
  searchAmongVerses(search: VerseSearch, refs: readonly VerseRef[]): Promise<VerseMatch[]>;
}

interface VerseRow extends Pick<BibleVerse, 'book' | 'chapter' | 'verse'> {
  text: string | null;
  starts_paragraph: number | null;
  spans: string | null;
  headings: string | null;
}

function toBibleVerse(version: BibleVersion, row: VerseRow): BibleVerse {
  return {
    version,
    book: row.book,
    chapter: row.chapter,
    verse: row.verse,
    text: row.text ?? '',
    spans: parseSpans(row.spans),
    headings: JSON.parse(row.headings ?? '[]') as VerseHeading[],
    startsParagraph: row.starts_paragraph === 1,
  };
}

export function createScriptureRepository(database: SqlDatabase): ScriptureRepository {
  return {
    async getVerses(version, refs) {
      const ranges = refs.map((ref) => [
        ref.book,
        ref.chapter,
        ref.verseStart,
        ref.verseEnd ?? ref.verseStart,
      ]);
      // The KJV has every verse number. CROSS JOIN keeps the ranges as the outer loop.
      const rows = await database.getAll<VerseRow>(
        `SELECT numbering.book, numbering.chapter, numbering.verse,
              content.text, content.starts_paragraph, content.spans, content.headings
       FROM json_each(:ranges) AS ranges
       CROSS JOIN bible_verses AS numbering
         ON numbering.version = 'KJV'
         AND numbering.book = ranges.value ->> 0
         AND numbering.chapter = ranges.value ->> 1
         AND numbering.verse BETWEEN ranges.value ->> 2 AND ranges.value ->> 3
       LEFT JOIN bible_verses AS content
         ON (content.version, content.book, content.chapter, content.verse)
          = (:version, numbering.book, numbering.chapter, numbering.verse)
       ORDER BY ranges.key, numbering.verse`,
        { version, ranges: JSON.stringify(ranges) },
      );
      return rows.map((row) => toBibleVerse(version, row));
    },

    countMatches: (search) => queryMatchCount(database, search),

    searchVerses: (search, previousResult) =>
      queryMatchPage(database, search, {
        afterId: previousResult && toVerseId(previousResult, previousResult.verse),
      }),

    searchAmongVerses: (search, refs) =>
      queryMatchPage(database, search, { ids: refs.map((ref) => toVerseId(ref, ref.verseStart)) }),
  };
}
