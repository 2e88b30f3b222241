import { BOOKS } from '../../data/books';
import type { SqlDatabase, SqlValue } from '../../device/SqlDatabase';
import type { QueryClause } from '../../domain/bible/parseBibleQuery';
import { toVerseId } from '../../domain/bible/verseIds';
import type { VerseMatch, BookRange } from '../../models/BibleVerse';
import type { BibleVersion } from '../../models/BibleVersion';
import { parseSpans } from './parseSpans';

export interface VerseSearch {
  version: BibleVersion;
  clauses: QueryClause[];
  books: BookRange;
}

interface VerseIdFilter {
  afterId?: number;
  ids?: number[];
}

type ResultTuple = [book: number, chapter: number, verse: number, text: string, spans: string | null];

export const SEARCH_PAGE_SIZE = 50;

const SEARCH_TABLES: Record<BibleVersion, string> = { KJV: 'kjv_search', WEB: 'web_search' };

/** Terms hold only letters, digits and apostrophes, so quoting them leaves no FTS5 syntax. */
function toMatchExpression(clauses: QueryClause[]): string {
  return clauses
    .map(({ alternatives, isPrefix }) =>
      alternatives.map((terms) => `"${terms.join(' ')}"${isPrefix ? '*' : ''}`).join(' OR '),
    )
    .map((clause) => `(${clause})`)
    .join(' AND ');
}

/** A FROM and WHERE clause. It omits a bound that excludes nothing, since SQLite would test it on every match. */
function buildMatchSource(
  { version, clauses, books }: VerseSearch,
  { afterId, ids }: VerseIdFilter = {},
): { sql: string; params: SqlValue[] } {
  const source = {
    sql: `${SEARCH_TABLES[version]}(?) WHERE TRUE`,
    params: [toMatchExpression(clauses)] as SqlValue[],
  };
  function addCondition(condition: string, value: SqlValue): void {
    source.sql += ` AND ${condition}`;
    source.params.push(value);
  }

  // Some drivers bind every number as a float, and FTS5 seeks only to an integer rowid.
  if (afterId !== undefined || books.firstBook > 1) {
    addCondition(
      'rowid > CAST(? AS INTEGER)',
      afterId ?? toVerseId({ book: books.firstBook, chapter: 0 }, 0),
    );
  }
  if (books.lastBook < BOOKS.length) {
    addCondition('rowid < CAST(? AS INTEGER)', toVerseId({ book: books.lastBook + 1, chapter: 0 }, 0));
  }
  // The unary plus stops SQLite from running the full-text query once per ID.
  if (ids) addCondition('+rowid IN (SELECT value FROM json_each(?))', JSON.stringify(ids));
  return source;
}

export async function queryMatchCount(database: SqlDatabase, search: VerseSearch): Promise<number> {
  if (search.clauses.length === 0) return 0;
  const { sql, params } = buildMatchSource(search);
  const row = await database.getFirst<{ matchCount: number }>(
    `SELECT count(*) AS matchCount FROM ${sql}`,
    params,
  );
  return row?.matchCount ?? 0;
}

export async function queryMatchPage(
  database: SqlDatabase,
  search: VerseSearch,
  filter: VerseIdFilter,
): Promise<VerseMatch[]> {
  if (search.clauses.length === 0) return [];
  const { sql, params } = buildMatchSource(search, filter);
  // One JSON value crosses the driver faster than 50 rows. CROSS JOIN keeps the subquery's order.
  const row = await database.getFirst<{ page: string }>(
    `SELECT json_group_array(json_array(book, chapter, verse, text, spans)) AS page
     FROM (SELECT rowid AS id FROM ${sql} ORDER BY rowid LIMIT ${SEARCH_PAGE_SIZE})
     CROSS JOIN bible_verses
       ON version = ? AND book = id / 1000000 AND chapter = id / 1000 % 1000 AND verse = id % 1000`,
    [...params, search.version],
  );
  return (JSON.parse(row?.page ?? '[]') as ResultTuple[]).map(([book, chapter, verse, text, spans]) => ({
    version: search.version,
    book,
    chapter,
    verse,
    text,
    spans: parseSpans(spans),
  }));
}
