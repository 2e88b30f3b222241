import type { SearchQuery } from '../../domain/search/parseSearchQuery';
import { chooseSnippet } from '../../domain/search/snippets';
import type {
  JournalFilters,
  JournalKind,
  JournalResult,
  Page,
  ResultGroup,
} from '../../models/JournalSearch';
import { readAccessiblePrayers } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';
import { buildFilterCondition, type QueryScope, SHOWN_DATE } from './filterConditions';
import { type IndexTable, selectMarkedDocuments, toJournalResult } from './markedDocuments';
import { QueryParams } from './QueryParams';

export interface JournalSearch {
  query: SearchQuery;
  filters: JournalFilters;
}

export interface SearchRepository {
  /** The first results of each kind that has any. */
  searchGroups(search: JournalSearch, limit: number): Promise<ResultGroup<JournalResult>[]>;
  searchKind(search: JournalSearch, kind: JournalKind, page: Page): Promise<ResultGroup<JournalResult>>;
}

const ALL_COLUMNS = 'title themes details lesson answer body';
const MAIN_COLUMNS = 'title themes details body';

const KIND_COLUMNS: Record<JournalKind, string> = {
  note: ALL_COLUMNS,
  lesson: 'lesson',
  prayer: ALL_COLUMNS,
  answer: 'answer',
  reflection: 'lesson details',
  series: 'title',
};

function listAnyTermExpressions({ phrases, prefix }: SearchQuery): [IndexTable, string][] {
  const stemExpression = [...phrases, ...(prefix ? [prefix] : [])].map((term) => `"${term}"`).join(' OR ');
  if (stemExpression === '') return [];
  const stemSearch: [IndexTable, string] = ['search_stems', stemExpression];
  return prefix ? [stemSearch, ['search_words', `"${prefix}"*`]] : [stemSearch];
}

function selectIds(columns: string, [table, expression]: [IndexTable, string], params: QueryParams): string {
  return `SELECT rowid FROM ${table}(${params.bindValue(`{${columns}}: (${expression})`)})`;
}

function buildAnyTermCondition(columns: string, query: SearchQuery, params: QueryParams): string {
  const selects = listAnyTermExpressions(query).map((expression) => selectIds(columns, expression, params));
  return `document.id IN (${selects.join(' UNION ALL ')})`;
}

function buildAllTermsCondition(
  columns: string,
  { phrases, prefix }: SearchQuery,
  params: QueryParams,
): string {
  const conditions = prefix ? [buildAnyTermCondition(columns, { phrases: [], prefix }, params)] : [];
  if (phrases.length > 0) {
    const expression = phrases.map((phrase) => `"${phrase}"`).join(' AND ');
    conditions.push(`document.id IN (${selectIds(columns, ['search_stems', expression], params)})`);
  }
  return conditions.join(' AND ') || 'TRUE';
}

function countTerms({ phrases, prefix }: SearchQuery): number {
  return phrases.length + (prefix ? 1 : 0);
}

/** An item that matches only in its lesson or answer belongs to that group alone. */
function buildMatchCondition(kind: JournalKind, query: SearchQuery, params: QueryParams): string {
  if (KIND_COLUMNS[kind] !== ALL_COLUMNS) return buildAllTermsCondition(KIND_COLUMNS[kind], query, params);
  if (countTerms(query) < 2) return buildAllTermsCondition(MAIN_COLUMNS, query, params);
  return `${buildAllTermsCondition(ALL_COLUMNS, query, params)} AND ${buildAnyTermCondition(MAIN_COLUMNS, query, params)}`;
}

/** A series passes the filters when one of its notes does. */
function buildKindCondition(kind: JournalKind, filters: JournalFilters, scope: QueryScope): string {
  const documentKind = kind === 'lesson' || kind === 'series' ? 'note' : kind;
  const condition = buildFilterCondition({ ...filters, kind: documentKind }, scope);
  if (kind !== 'series') return condition;
  return `document.kind = 'series' AND document.source_id IN (
    SELECT notes.series_id
    FROM notes CROSS JOIN search_documents AS document ON document.source_id = notes.id
    WHERE notes.series_id IS NOT NULL AND ${condition}
  )`;
}

export function createSearchRepository(context: RepositoryContext): SearchRepository {
  async function selectGroup(
    { query, filters }: JournalSearch,
    { kind, limit, offset }: Page & { kind: JournalKind },
    sources: QueryScope['sources'],
  ): Promise<ResultGroup<JournalResult>> {
    const params = new QueryParams();
    const rows = await context.database.getAll<{ id: number; totalCount: number }>(
      `WITH hit AS MATERIALIZED (
         SELECT document.id, ${SHOWN_DATE} AS date,
           ${buildAllTermsCondition('title themes', query, params)} AS is_heading
         FROM search_documents AS document
         WHERE ${buildMatchCondition(kind, query, params)}
           AND ${buildKindCondition(kind, filters, { sources, params })}
       )
       SELECT id, (SELECT count(*) FROM hit) AS totalCount FROM hit
       ORDER BY is_heading DESC, date DESC, id DESC
       LIMIT ${params.bindValue(limit)} OFFSET ${params.bindValue(offset)}`,
      params.values,
    );
    const documentIds = rows.map(({ id }) => id);
    const documents = await selectMarkedDocuments(
      context.database,
      documentIds,
      listAnyTermExpressions(query),
    );
    const results = documents.map((document) => {
      const isPart = kind === 'lesson' || kind === 'answer';
      const candidates = isPart
        ? [document[kind]]
        : [document.body.text === '' ? document.lesson : document.body];
      return toJournalResult(document, kind, chooseSnippet(candidates));
    });
    return { kind, totalCount: rows[0]?.totalCount ?? 0, results };
  }

  return {
    searchGroups: (search, limit) =>
      readAccessiblePrayers(context, async (sources) => {
        // Without words, every lesson and answer would repeat its note or prayer.
        const kinds = (Object.keys(KIND_COLUMNS) as JournalKind[]).filter(
          (kind) => countTerms(search.query) > 0 || (kind !== 'lesson' && kind !== 'answer'),
        );
        const groups = await Promise.all(
          kinds.map((kind) => selectGroup(search, { kind, limit, offset: 0 }, sources)),
        );
        return groups.filter(({ totalCount }) => totalCount > 0);
      }),

    searchKind: (search, kind, page) =>
      readAccessiblePrayers(context, (sources) => selectGroup(search, { kind, ...page }, sources)),
  };
}
