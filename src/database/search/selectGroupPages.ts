import type { SqlExecutor } from '../../device/SqlDatabase';
import type { SearchQuery } from '../../domain/search/parseSearchQuery';
import type { JournalFilters, JournalKind, Page } from '../../models/JournalSearch';
import type { PrayerSources } from '../prayers/prayerAccess';
import { buildFilterCondition, type QueryScope, SHOWN_DATE } from './filterConditions';
import { QueryParams } from './QueryParams';
import { buildAllTermsCondition, buildAnyTermCondition, listAnyTermExpressions } from './termConditions';

interface GroupPage {
  kind: JournalKind;
  totalCount: number;
  documentIds: number[];
}

/** Each group's condition on a row of `hit`. An item that matches only in its lesson or answer is in that group alone. */
const GROUP_CONDITIONS: Record<JournalKind, string> = {
  note: `kind = 'note' AND is_main_match`,
  lesson: 'is_lesson_match',
  prayer: `kind = 'prayer' AND is_main_match`,
  answer: 'is_answer_match',
  reflection: `kind = 'reflection'`,
  series: `kind = 'series'`,
};

export const JOURNAL_KINDS = Object.keys(GROUP_CONDITIONS) as JournalKind[];

/** A series passes the filters when one of its notes does. */
function buildSeriesCondition(filters: JournalFilters, scope: QueryScope): string {
  if (!Object.values(filters).some(Boolean)) {
    return 'EXISTS (SELECT 1 FROM notes WHERE series_id = document.source_id AND deleted_at IS NULL)';
  }
  return `document.source_id IN (
    SELECT notes.series_id
    FROM search_documents AS document CROSS JOIN notes ON notes.id = document.source_id
    WHERE ${buildFilterCondition({ ...filters, kind: 'note' }, scope)}
  )`;
}

/** Every matching document, with the groups that it belongs to, so that all groups share one pass over the index. */
function selectHits(query: SearchQuery, filters: JournalFilters, scope: QueryScope): string {
  const { params } = scope;
  // Without words, every lesson and answer would repeat its note or prayer.
  const buildPartMatch = (column: string, partFilters: JournalFilters): string =>
    listAnyTermExpressions(query).length > 0
      ? `${buildFilterCondition(partFilters, scope)} AND ${buildAllTermsCondition(query, params, column)}`
      : 'FALSE';
  return `SELECT document.id, document.kind, ${SHOWN_DATE} AS date,
      ${buildAllTermsCondition(query, params, 'title themes')} AS is_heading_match,
      ${buildAnyTermCondition(query, params, 'title themes details body')} AS is_main_match,
      ${buildPartMatch('lesson', { kind: 'note' })} AS is_lesson_match,
      ${buildPartMatch('answer', { kind: 'answer', dates: filters.dates })} AS is_answer_match
    FROM search_documents AS document
    WHERE ${buildAllTermsCondition(query, params)} AND (
      ${buildFilterCondition(filters, scope)}
      OR document.kind = 'series' AND ${buildSeriesCondition(filters, scope)}
    )`;
}

/** `page` of each of `kinds` that has one: matches in a title or theme first, then the newest. */
export async function selectGroupPages(
  executor: SqlExecutor,
  { query, filters }: { query: SearchQuery; filters: JournalFilters },
  { kinds, page, sources }: { kinds: JournalKind[]; page: Page; sources: PrayerSources },
): Promise<GroupPage[]> {
  const params = new QueryParams();
  const groupSelects = kinds.map(
    (kind) => `SELECT * FROM (
      SELECT '${kind}' AS groupKind, id, (SELECT count(*) FROM hit WHERE ${GROUP_CONDITIONS[kind]}) AS totalCount
      FROM hit
      WHERE ${GROUP_CONDITIONS[kind]}
      ORDER BY is_heading_match DESC, date DESC, id DESC
      LIMIT ${params.bindValue(page.limit)} OFFSET ${params.bindValue(page.offset)}
    )`,
  );
  const rows = await executor.getAll<{ groupKind: JournalKind; id: number; totalCount: number }>(
    `WITH hit AS MATERIALIZED (${selectHits(query, filters, { sources, params })})
     ${groupSelects.join(' UNION ALL ')}`,
    params.values,
  );
  return kinds.flatMap((kind) => {
    const groupRows = rows.filter((row) => row.groupKind === kind);
    const documentIds = groupRows.map(({ id }) => id);
    return groupRows[0] ? [{ kind, totalCount: groupRows[0].totalCount, documentIds }] : [];
  });
}
