import type { SqlDatabase, SqlValue } from '../../device/SqlDatabase';
import type { QueryClause } from '../../domain/bible/parseBibleQuery';
import { toVerseId } from '../../domain/bible/verseIds';
import type {
  BibleSearchResult,
  BibleVerse,
  BookRange,
  VerseHeading,
  VerseSpan,
  VerseStyle,
} from '../../models/BibleVerse';
import type { BibleVersion } from '../../models/BibleVersion';
import type { ChapterRef, VerseRef } from '../../models/VerseRef';

export interface BibleSearch {
  version: BibleVersion;
  clauses: QueryClause[];
  books: BookRange;
}

export interface ScriptureRepository {
  /** A verse that `version` omits is present, with an empty `text`. */
  getChapter(version: BibleVersion, chapterRef: ChapterRef): Promise<BibleVerse[]>;
  /** The verses in the order of `refs`. A verse that `version` omits has an empty `text`. */
  getVerses(version: BibleVersion, refs: readonly VerseRef[]): Promise<BibleVerse[]>;
  countMatches(search: BibleSearch): Promise<number>;
  /** One page in canonical order, starting after `previousResult`. */
  searchVerses(search: BibleSearch, previousResult?: BibleSearchResult): Promise<BibleSearchResult[]>;
  /** The first page of matches among the first verses of `refs`. */
  searchAmongVerses(search: BibleSearch, refs: readonly VerseRef[]): Promise<BibleSearchResult[]>;
}

interface VerseRow extends Pick<BibleVerse, 'book' | 'chapter' | 'verse'> {
  text: string | null;
  starts_paragraph: number | null;
  spans: string | null;
  headings: string | null;
}

export const SEARCH_PAGE_SIZE = 50;

const LAST_POSSIBLE_VERSE = 999;
const SEARCH_TABLES: Record<BibleVersion, string> = { KJV: 'kjv_search', WEB: 'web_search' };

function parseSpans(json: string | null): VerseSpan[] {
  const tuples = JSON.parse(json ?? '[]') as [VerseStyle, number, number][];
  return tuples.map(([style, startIndex, endIndex]) => ({ style, startIndex, endIndex }));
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

/** Terms hold only letters, digits and apostrophes, so quoting them leaves no FTS5 syntax. */
function toMatchExpression(clauses: QueryClause[]): string {
  return clauses
    .map(({ alternatives, isPrefix }) =>
      alternatives.map((terms) => `"${terms.join(' ')}"${isPrefix ? '*' : ''}`).join(' OR '),
    )
    .map((clause) => `(${clause})`)
    .join(' AND ');
}

function toSearchParams({ clauses, books }: BibleSearch): Record<string, SqlValue> {
  return {
    expression: toMatchExpression(clauses),
    afterId: toVerseId({ book: books.firstBook, chapter: 0 }, 0),
    beforeId: toVerseId({ book: books.lastBook + 1, chapter: 0 }, 0),
  };
}

// Some drivers bind every number as a float, and FTS5 seeks only to an integer rowid.
function getMatchSource(version: BibleVersion): string {
  return `${SEARCH_TABLES[version]}(:expression)
    WHERE rowid > CAST(:afterId AS INTEGER) AND rowid < CAST(:beforeId AS INTEGER)`;
}

export function createScriptureRepository(database: SqlDatabase): ScriptureRepository {
  async function getVerses(version: BibleVersion, refs: readonly VerseRef[]): Promise<BibleVerse[]> {
    const ranges = refs.map((ref) => [ref.book, ref.chapter, ref.verseStart, ref.verseEnd ?? ref.verseStart]);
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
  }

  async function getSearchPage(
    search: BibleSearch,
    condition: string,
    params: Record<string, SqlValue>,
  ): Promise<BibleSearchResult[]> {
    if (search.clauses.length === 0) return [];
    const rows = await database.getAll<Omit<BibleSearchResult, 'spans'> & Pick<VerseRow, 'spans'>>(
      `SELECT version, book, chapter, verse, text, spans
       FROM (
         SELECT rowid AS id FROM ${getMatchSource(search.version)} AND ${condition}
         ORDER BY rowid LIMIT ${SEARCH_PAGE_SIZE}
       )
       CROSS JOIN bible_verses
         ON (version, book, chapter, verse) = (:version, id / 1000000, id / 1000 % 1000, id % 1000)
       ORDER BY id`,
      { ...toSearchParams(search), ...params, version: search.version },
    );
    return rows.map((row) => ({ ...row, spans: parseSpans(row.spans) }));
  }

  return {
    getVerses,

    getChapter: (version, { book, chapter }) =>
      getVerses(version, [{ book, chapter, verseStart: 1, verseEnd: LAST_POSSIBLE_VERSE }]),

    async countMatches(search) {
      if (search.clauses.length === 0) return 0;
      const row = await database.getFirst<{ matchCount: number }>(
        `SELECT count(*) AS matchCount FROM ${getMatchSource(search.version)}`,
        toSearchParams(search),
      );
      return row?.matchCount ?? 0;
    },

    searchVerses: (search, previousResult) =>
      getSearchPage(
        search,
        'TRUE',
        previousResult ? { afterId: toVerseId(previousResult, previousResult.verse) } : {},
      ),

    // The unary plus stops SQLite from running the full-text query once per ID.
    searchAmongVerses: (search, refs) =>
      getSearchPage(search, '+rowid IN (SELECT value FROM json_each(:ids))', {
        ids: JSON.stringify(refs.map((ref) => toVerseId(ref, ref.verseStart))),
      }),
  };
}
