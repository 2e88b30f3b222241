import { getLastVerse } from '../../domain/references/verseRefs';
import { toNameKey } from '../../domain/text/normalizeText';
import type { DateRange } from '../../models/dates';
import type { JournalFilters } from '../../models/JournalSearch';
import type { VerseRef } from '../../models/VerseRef';
import type { PrayerSources } from '../prayers/prayerAccess';
import type { QueryParams } from './QueryParams';

export interface QueryScope {
  sources: PrayerSources;
  params: QueryParams;
}

/** The date on a `document`'s card, by which equal results are ordered. */
export const SHOWN_DATE = 'coalesce(document.answered_date, document.date)';

const KIND_CONDITIONS: Record<NonNullable<JournalFilters['kind']>, string> = {
  note: `document.kind = 'note'`,
  reflection: `document.kind = 'reflection'`,
  lesson: `document.kind IN ('note', 'reflection')`,
  prayer: `document.kind = 'prayer'`,
  answer: 'document.answered_date IS NOT NULL',
  unanswered: `document.kind = 'prayer' AND document.answered_date IS NULL`,
};

const REFLECTION_REFS = `(
  SELECT study_sessions.id AS session_id, value ->> 'book' AS book, value ->> 'chapter' AS chapter,
    value ->> 'verseStart' AS verse_start, coalesce(value ->> 'verseEnd', value ->> 'verseStart') AS verse_end,
    'passage' AS source
  FROM study_sessions, json_each(passages)
  WHERE reflection <> ''
)`;

function buildOverlapCondition(passage: readonly VerseRef[], params: QueryParams): string {
  const refs = params.bindValue(
    JSON.stringify(passage.map((ref) => [ref.book, ref.chapter, ref.verseStart, getLastVerse(ref)])),
  );
  return `(book, chapter) IN (SELECT value ->> 0, value ->> 1 FROM json_each(${refs}))
    AND EXISTS (
      SELECT 1 FROM json_each(${refs})
      WHERE value ->> 0 = book AND value ->> 1 = chapter AND value ->> 2 <= verse_end AND value ->> 3 >= verse_start
    )`;
}

/** True for a `document` with a reference that satisfies `refCondition`. */
function buildRefCondition(refCondition: string, sources: PrayerSources): string {
  return `document.source_id IN (
    SELECT note_id FROM note_refs WHERE ${refCondition}
    UNION ALL SELECT prayer_id FROM ${sources.refs} WHERE ${refCondition}
    UNION ALL SELECT session_id FROM ${REFLECTION_REFS} WHERE ${refCondition}
  )`;
}

/** The conditions on a row with the columns book, chapter, verse_start and verse_end. */
export function listRefConditions({ book, passage }: JournalFilters, params: QueryParams): string[] {
  return [
    ...(book ? [`book = ${params.bindValue(book)}`] : []),
    ...(passage ? [buildOverlapCondition(passage, params)] : []),
  ];
}

/** 1 for a `document` whose own passage satisfies the filters, 0 for one that only cites it. */
export function buildPassageRank(filters: JournalFilters, { sources, params }: QueryScope): string {
  const conditions = listRefConditions(filters, params);
  if (conditions.length === 0) return '0';
  return buildRefCondition([...conditions, `source = 'passage'`].join(' AND '), sources);
}

/** A prayer is in a range when it was written, prayed or answered in it. */
function buildDateCondition(dates: DateRange, isAnswer: boolean, { sources, params }: QueryScope): string {
  const inRange = `BETWEEN ${params.bindValue(dates.startDate)} AND ${params.bindValue(dates.endDate)}`;
  if (isAnswer) return `document.answered_date ${inRange}`;
  return `(document.date ${inRange} OR document.kind = 'prayer' AND (
    document.answered_date ${inRange}
    OR EXISTS (SELECT 1 FROM ${sources.logs} WHERE prayer_id = document.source_id AND day ${inRange})
  ))`;
}

/** True for a `document` that is a private prayer which `sources` does not give access to. */
export function buildLockedCondition(sources: PrayerSources): string {
  return `document.is_private = 1
    AND NOT EXISTS (SELECT 1 FROM ${sources.prayers} WHERE id = document.source_id)`;
}

/** True for a row of `search_documents AS document` that is accessible and satisfies `filters`. */
export function buildFilterCondition(filters: JournalFilters, scope: QueryScope): string {
  const { sources, params } = scope;
  const { dates, speakers, theme, kind } = filters;
  const conditions = [`NOT (${buildLockedCondition(sources)})`];
  conditions.push(kind ? KIND_CONDITIONS[kind] : `document.kind <> 'series'`);
  if (speakers) conditions.push(`document.speaker_key IN ${params.bindList(speakers.map(({ key }) => key))}`);
  for (const refCondition of listRefConditions(filters, params)) {
    conditions.push(buildRefCondition(refCondition, sources));
  }
  if (theme) {
    const themeKey = params.bindValue(toNameKey(theme));
    conditions.push(`document.source_id IN (
      SELECT note_id FROM note_themes WHERE theme_key = ${themeKey}
      UNION ALL SELECT prayer_id FROM ${sources.themes} WHERE theme_key = ${themeKey}
    )`);
  }
  if (dates) conditions.push(buildDateCondition(dates, kind === 'answer', scope));
  return conditions.join(' AND ');
}
