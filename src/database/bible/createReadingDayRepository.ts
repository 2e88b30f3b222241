import { toCalendarDate } from '../../domain/dates/calendarDates';
import type { ChapterRef } from '../../models/VerseRef';
import type { RepositoryContext } from '../RepositoryContext';

export interface ReadingDayRepository {
  /** Adds `durationSeconds` to the chapter's total for the current local date. */
  addReadingTime(chapterRef: ChapterRef, durationSeconds: number): Promise<void>;
}

export function createReadingDayRepository({ database, clock }: RepositoryContext): ReadingDayRepository {
  return {
    async addReadingTime({ book, chapter }, durationSeconds) {
      await database.run(
        `INSERT INTO reading_days (day, book, chapter, duration_seconds) VALUES (?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET duration_seconds = duration_seconds + excluded.duration_seconds`,
        [toCalendarDate(clock.getNow()), book, chapter, durationSeconds],
      );
    },
  };
}
