import type { SqlExecutor } from '../../device/SqlDatabase';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../../domain/dates/calendarDates';
import { getYear } from '../../domain/dates/calendarPeriods';
import type { CalendarDate, DateRange, Timestamp } from '../../models/dates';
import type { ChapterRef } from '../../models/VerseRef';
import type { ChapterVisit } from '../../models/YearReview';
import type { PrayerSources } from '../prayers/prayerAccess';

/** An abandoned session counts only when its reflection was saved. */
const STUDIED_CONDITION = "(state <> 'abandoned' OR reflection <> '')";

/** The chapters of plan days read, of study sessions and of time spent in the reader. */
export async function listReadingVisits(database: SqlExecutor, range: DateRange): Promise<ChapterVisit[]> {
  const visits = await database.getAll<ChapterVisit>(
    `SELECT day AS date, book, chapter
     FROM reading_days
     WHERE day BETWEEN :startDate AND :endDate
     UNION ALL
     SELECT date, passage.value ->> 'book', passage.value ->> 'chapter'
     FROM study_sessions, json_each(passages) AS passage
     WHERE date BETWEEN :startDate AND :endDate AND ${STUDIED_CONDITION}`,
    { ...range },
  );
  // A credited day repeats a reading of another plan. read_at is an instant, so its local date is computed here.
  const planVisits = await database.getAll<ChapterRef & { readAt: Timestamp }>(
    `SELECT read_at AS readAt, passage.value ->> 'book' AS book, passage.value ->> 'chapter' AS chapter
     FROM plan_days, json_each(refs) AS passage
     WHERE read_at >= ? AND read_at < ? AND is_credited = 0`,
    [range.startDate, addCalendarDays(range.endDate, 1)].map((date) => parseCalendarDate(date).toISOString()),
  );
  return [
    ...visits,
    ...planVisits.map(({ readAt, ...chapterRef }) => ({ ...chapterRef, date: toCalendarDate(readAt) })),
  ];
}

/** The days on which a prayer was logged or a study session had time in prayer, in order. */
export async function listPrayedDates(
  database: SqlExecutor,
  sources: PrayerSources,
  range: DateRange,
): Promise<CalendarDate[]> {
  const rows = await database.getAll<{ date: CalendarDate }>(
    `SELECT day AS date FROM ${sources.logs} WHERE day BETWEEN :startDate AND :endDate
     UNION
     SELECT date FROM study_sessions WHERE date BETWEEN :startDate AND :endDate AND prayed_seconds > 0
     ORDER BY date`,
    { ...range },
  );
  return rows.map((row) => row.date);
}

/** The distinct years of the indexed `dateColumn`, with one index seek per year in place of a scan. */
function selectYears(source: string, dateColumn: string, condition = 'TRUE'): string {
  return `SELECT year FROM (
    WITH RECURSIVE years (year) AS (
      SELECT '0000'
      UNION ALL
      SELECT (
        SELECT substr(${dateColumn}, 1, 4) FROM ${source}
        WHERE ${condition} AND ${dateColumn} > year || '-12-31'
        ORDER BY ${dateColumn} LIMIT 1
      ) FROM years WHERE year IS NOT NULL
    )
    SELECT year FROM years WHERE year > '0000'
  )`;
}

/** The years that have anything for a review to show, with repeats. */
export async function listActiveYears(database: SqlExecutor, sources: PrayerSources): Promise<number[]> {
  const selects = [
    selectYears('notes', 'date', 'deleted_at IS NULL'),
    selectYears('reading_days', 'day'),
    selectYears('study_sessions', 'date', STUDIED_CONDITION),
    selectYears(sources.prayers, 'answered_date', "status = 'answered'"),
    selectYears(sources.logs, 'day'),
    // prayers.date has no index.
    `SELECT DISTINCT substr(date, 1, 4) FROM ${sources.prayers}`,
  ];
  const rows = await database.getAll<{ year: string }>(selects.join(' UNION ALL '));
  // The first and last instant of a UTC month span every local year that the month has readings in.
  const planMonths = await database.getAll<{ firstReadAt: Timestamp; lastReadAt: Timestamp }>(
    `SELECT min(read_at) AS firstReadAt, max(read_at) AS lastReadAt
     FROM plan_days
     WHERE read_at IS NOT NULL AND is_credited = 0
     GROUP BY substr(read_at, 1, 7)`,
  );
  const planDates = planMonths.flatMap((month) => [month.firstReadAt, month.lastReadAt].map(toCalendarDate));
  return [...rows.map((row) => Number(row.year)), ...planDates.map(getYear)];
}
