import { MAX_DAY_COUNT, MAX_REFS_PER_DAY } from '../../../contract/limits';
import { getChapterCount } from '../../data/books';
import type { CalendarDate } from '../../models/dates';
import type { BundledPlanKind } from '../../models/Plan';
import type { VerseRef } from '../../models/VerseRef';
import { addCalendarDays, countDaysBetween, parseCalendarDate } from '../dates/calendarDates';
import { getBundledSchedule } from '../plans/bundledPlans';
import { parseReferenceField } from '../references/parseReferenceField';
import { createChapterRef } from '../references/verseRefs';

export type ScheduleSource =
  | { kind: BundledPlanKind }
  | { kind: 'book'; book: number; chaptersPerDay: number }
  | { kind: 'passages'; text: string };

/** `schedule` holds the passages of each day. `error` is text for the user. */
export type ScheduleResult =
  { schedule: VerseRef[][]; error?: undefined } | { schedule?: undefined; error: string };

export type Cadence = 'daily' | 'weekdays' | 'weekly';

function splitBook(book: number, chaptersPerDay: number): VerseRef[][] {
  const chapters = Array.from({ length: getChapterCount(book) }, (_, index) =>
    createChapterRef({ book, chapter: index + 1 }),
  );
  return Array.from({ length: Math.ceil(chapters.length / chaptersPerDay) }, (_, index) =>
    chapters.slice(index * chaptersPerDay, (index + 1) * chaptersPerDay),
  );
}

/** Each non-blank line is one day. */
function parseSchedule(text: string): ScheduleResult {
  const schedule: VerseRef[][] = [];
  for (const [index, line] of text.split('\n').entries()) {
    if (!line.trim()) continue;
    if (schedule.length === MAX_DAY_COUNT) return { error: `A plan can have up to ${MAX_DAY_COUNT} days.` };
    const refs = parseReferenceField(line);
    if (refs.length === 0)
      return { error: `Line ${index + 1} isn’t a passage we know. Try it like “Mark 4:1-20”.` };
    if (refs.length > MAX_REFS_PER_DAY) {
      return {
        error: `Line ${index + 1} has more than ${MAX_REFS_PER_DAY} chapters. Spread it over more days.`,
      };
    }
    schedule.push(refs);
  }
  return schedule.length > 0 ? { schedule } : { error: 'Add at least one passage.' };
}

export function buildSchedule(source: ScheduleSource): ScheduleResult {
  if (source.kind === 'book') return { schedule: splitBook(source.book, source.chaptersPerDay) };
  if (source.kind === 'passages') return parseSchedule(source.text);
  return { schedule: getBundledSchedule(source.kind) };
}

function isWeekend(date: CalendarDate): boolean {
  return parseCalendarDate(date).getDay() % 6 === 0;
}

export function buildDates(startDate: CalendarDate, dayCount: number, cadence: Cadence): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (
    let date = startDate;
    dates.length < dayCount;
    date = addCalendarDays(date, cadence === 'weekly' ? 7 : 1)
  ) {
    if (cadence !== 'weekdays' || !isWeekend(date)) dates.push(date);
  }
  return dates;
}

/** Moves one day to `date`, but not before the previous day, and every later day by as much. */
export function moveDates(
  dates: readonly CalendarDate[],
  dayIndex: number,
  date: CalendarDate,
): CalendarDate[] {
  const previousDate = dates[dayIndex - 1] ?? date;
  const offset = countDaysBetween(dates[dayIndex] ?? date, date < previousDate ? previousDate : date);
  return dates.map((oldDate, index) => (index < dayIndex ? oldDate : addCalendarDays(oldDate, offset)));
}
