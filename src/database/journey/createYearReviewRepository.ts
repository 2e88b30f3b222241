import { createYearRange } from '../../domain/dates/calendarPeriods';
import { countBookVisits } from '../../domain/journey/bookVisits';
import { sampleEvenly } from '../../domain/journey/sampleEvenly';
import type { DateRange } from '../../models/dates';
import type { AnsweredPrayer } from '../../models/Journey';
import type { LabelledCount } from '../../models/LabelledCount';
import type { ChapterVisit, YearReview } from '../../models/YearReview';
import { PUBLIC_PRAYER_SOURCES, readAccessiblePrayers, type PrayerSources } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';
import { listPrayedDates, listReadingVisits } from './activityQueries';
import { getAnswerSource } from './answerQueries';
import { LESSON_SOURCE, toLesson, type LessonRow } from './lessonQueries';
import { listTopThemes } from './listTopThemes';

const SPEAKER_COUNT = 5;
const THEME_COUNT = 10;
const SAMPLE_SIZE = 4;
const NOTE_CONDITION = 'deleted_at IS NULL AND date BETWEEN :startDate AND :endDate';

export interface YearReviewRepository {
  /** Includes private prayers while they are unlocked. */
  getReview(year: number): Promise<YearReview>;
  /** Never includes private prayers. */
  getExportableReview(year: number): Promise<YearReview>;
}

export function createYearReviewRepository(context: RepositoryContext): YearReviewRepository {
  const { database } = context;

  async function countNotesByMonth(range: DateRange): Promise<number[]> {
    const rows = await database.getAll<{ month: number; count: number }>(
      `SELECT CAST(substr(date, 6, 2) AS INTEGER) AS month, count(*) AS count
       FROM notes
       WHERE ${NOTE_CONDITION}
       GROUP BY month`,
      { ...range },
    );
    return Array.from({ length: 12 }, (_, index) => rows.find((row) => row.month === index + 1)?.count ?? 0);
  }

  /** With max(), SQLite takes the bare column `speaker` from that row: the latest spelling. */
  async function getSpeakers(range: DateRange): Promise<Pick<YearReview, 'speakers' | 'speakerCount'>> {
    const rows = await database.getAll<LabelledCount>(
      `SELECT speaker AS label, count(*) AS count, max(date)
       FROM notes INDEXED BY notes_by_date
       WHERE ${NOTE_CONDITION} AND speaker_key <> ''
       GROUP BY speaker_key
       ORDER BY count DESC, speaker_key`,
      { ...range },
    );
    return {
      speakers: rows.slice(0, SPEAKER_COUNT).map(({ label, count }) => ({ label, count })),
      speakerCount: rows.length,
    };
  }

  function listWrittenVisits(sources: PrayerSources, range: DateRange): Promise<ChapterVisit[]> {
    return database.getAll(
      `SELECT date, passage.value ->> 'book' AS book, passage.value ->> 'chapter' AS chapter
       FROM notes, json_each(passages) AS passage
       WHERE ${NOTE_CONDITION}
       UNION ALL
       SELECT date, ref ->> 'book', ref ->> 'chapter'
       FROM ${sources.prayers}
       WHERE date BETWEEN :startDate AND :endDate AND ref IS NOT NULL`,
      { ...range },
    );
  }

  /** Counts the rows of `source` in `range`, and loads only an evenly spaced few. */
  async function sampleRows<Row>(
    source: string,
    dateColumn: string,
    range: DateRange,
  ): Promise<{ rows: Row[]; count: number }> {
    const selectRows = (columns: string, condition: string): string => `
      SELECT ${columns} FROM ${source}
      WHERE ${dateColumn} BETWEEN :startDate AND :endDate AND ${condition}
      ORDER BY ${dateColumn}, id`;
    const idRows = await database.getAll<{ id: string }>(selectRows('id', 'TRUE'), { ...range });
    const ids = JSON.stringify(sampleEvenly(idRows, SAMPLE_SIZE).map((row) => row.id));
    const rows = await database.getAll<Row>(selectRows('*', 'id IN (SELECT value FROM json_each(:ids))'), {
      ...range,
      ids,
    });
    return { rows, count: idRows.length };
  }

  async function readReview(sources: PrayerSources, year: number): Promise<YearReview> {
    const range = createYearRange(year);
    const readingVisits = await listReadingVisits(database, range);
    const answers = await sampleRows<AnsweredPrayer>(getAnswerSource(sources), 'answeredDate', range);
    const lessons = await sampleRows<LessonRow>(LESSON_SOURCE, 'date', range);
    const prayers = await database.getFirst<{ count: number }>(
      `SELECT count(*) AS count FROM ${sources.prayers} WHERE date BETWEEN :startDate AND :endDate`,
      { ...range },
    );
    return {
      year,
      monthlyNoteCounts: await countNotesByMonth(range),
      ...(await getSpeakers(range)),
      books: countBookVisits([...readingVisits, ...(await listWrittenVisits(sources, range))]),
      readingDayCount: new Set(readingVisits.map((visit) => visit.date)).size,
      themes: await listTopThemes(database, sources, THEME_COUNT, range),
      prayedDates: await listPrayedDates(database, sources, range),
      prayerCount: prayers?.count ?? 0,
      answeredPrayers: answers.rows,
      answeredPrayerCount: answers.count,
      lessons: lessons.rows.map(toLesson),
      lessonCount: lessons.count,
    };
  }

  return {
    getReview: (year) => readAccessiblePrayers(context, (sources) => readReview(sources, year)),
    getExportableReview: (year) => readReview(PUBLIC_PRAYER_SOURCES, year),
  };
}
