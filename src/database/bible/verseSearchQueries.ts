import { BOOKS } from '../../data/books';
import type { SqlDatabase, SqlValue } from '../../device/SqlDatabase';
import { findSoleTerm, toMatchExpression } from '../../domain/bible/toMatchExpression';
import type { QueryClause } from '../../domain/bible/parseBibleQuery';
import { parseVerseId, toVerseId } from '../../domain/bible/verseIds';
import type { BookRange, CountedMatches, VerseMatch } from '../../models/BibleVerse';
import type { BibleVersion } from '../../models/BibleVersion';
import { parseSpans } from './parseSpans';
import { SCRIPTURE_TABLES } from './scriptureTables';

export interface VerseSearch {
  version: BibleVersion;
  clauses: QueryClause[];
  books: BookRange;
}

interface VerseIdFilter {
  afterId?: number;
  ids?: number[];
}

type ResultTuple = [id: number, text: string, spans: string | null];

export const SEARCH_PAGE_SIZE = 50;

/** A FROM and WHERE clause. Some drivers bind every number as a float, and FTS5 seeks only to an integer rowid. */
function selectMatchesAfter(version: BibleVersion, afterIdSql: string): string {
  return `${SCRIPTURE_TABLES[version].index}(:match)
    WHERE rowid > CAST(${afterIdSql} AS INTEGER) AND rowid < CAST(:beforeId AS INTEGER)`;
}

/** The page is one JSON value, which crosses the driver faster than 50 rows. CROSS JOIN keeps its order. */
function selectPage(version: BibleVersion, condition = ''): string {
  return `
    SELECT json_group_array(json_array(id, text, spans)) AS page, count(*) AS rowCount, max(id) AS lastId
    FROM (
      SELECT rowid AS id FROM ${selectMatchesAfter(version, ':afterId')} ${condition}
      ORDER BY rowid LIMIT ${SEARCH_PAGE_SIZE}
    )
    CROSS JOIN ${SCRIPTURE_TABLES[version].verses} USING (id)`;
}

function toMatchParams({ clauses, books }: VerseSearch, afterId?: number): Record<string, SqlValue> {
  return {
    match: toMatchExpression(clauses),
    afterId: afterId ?? toVerseId({ book: books.firstBook, chapter: 0 }, 0),
    beforeId: toVerseId({ book: books.lastBook + 1, chapter: 0 }, 0),
  };
}

function parsePage(version: BibleVersion, page = '[]'): VerseMatch[] {
  return (JSON.parse(page) as ResultTuple[]).map(([id, text, spans]) => {
    const { book, chapter, verse } = parseVerseId(id);
    return { version, book, chapter, verse, text, spans: parseSpans(spans) };
  });
}

/** Reads each match at most once: the count resumes after the page, or is a single term's document frequency. */
export async function queryCountedPage(database: SqlDatabase, search: VerseSearch): Promise<CountedMatches> {
  const { version, clauses, books } = search;
  if (clauses.length === 0) return { matchCount: 0, results: [] };
  const term = books.firstBook === 1 && books.lastBook === BOOKS.length && findSoleTerm(clauses);
  const countSql = term
    ? `(SELECT verse_count FROM ${SCRIPTURE_TABLES[version].terms} WHERE term = :term)`
    : `rowCount + (SELECT count(*) FROM ${selectMatchesAfter(version, 'lastId')})`;
  const row = await database.getFirst<{ matchCount: number; page: string }>(
    `SELECT page, iif(rowCount < ${SEARCH_PAGE_SIZE}, rowCount, ${countSql}) AS matchCount
     FROM (${selectPage(version)})`,
    { ...toMatchParams(search), ...(term && { term }) },
  );
  return { matchCount: row?.matchCount ?? 0, results: parsePage(version, row?.page) };
}

export async function queryMatchPage(
  database: SqlDatabase,
  search: VerseSearch,
  { afterId, ids }: VerseIdFilter,
): Promise<VerseMatch[]> {
  if (search.clauses.length === 0) return [];
  // The unary plus stops SQLite from running the full-text query once per ID.
  const row = await database.getFirst<{ page: string }>(
    selectPage(search.version, ids && 'AND +rowid IN (SELECT value FROM json_each(:ids))'),
    { ...toMatchParams(search, afterId), ...(ids && { ids: JSON.stringify(ids) }) },
  );
  return parsePage(search.version, row?.page);
}
