import { addCalendarDays } from '../../domain/dates/calendarDates';
import { listWeekDates } from '../../domain/journey/listWeekDates';
import { listReviewYears } from '../../domain/journey/reviewYears';
import type { CalendarDate } from '../../models/dates';
import type { AnsweredPrayer, Journey, JourneyDay, Lesson } from '../../models/Journey';
import { readAccessiblePrayers, type PrayerSources } from '../prayers/prayerAccess';
import type { RepositoryContext } from '../RepositoryContext';
import { listActiveYears, listPrayedDates, listReadingVisits } from './activityQueries';
import { countAnsweredPrayers, listAnsweredPrayers } from './answerQueries';
import { countLessons, listLessons } from './lessonQueries';
import { listTopThemes } from './listTopThemes';

export const JOURNEY_PAGE_SIZE = 30;
const THEME_COUNT = 3;
const ANSWERED_PRAYER_COUNT = 1;
const LESSON_COUNT = 3;

export interface JourneyRepository {
  getJourney(currentDate: CalendarDate): Promise<Journey>;
  /** A page, newest first. */
  listLessons(previousLesson?: Lesson): Promise<Lesson[]>;
  /** A page, most recently answered first. */
  listAnsweredPrayers(previousPrayer?: AnsweredPrayer): Promise<AnsweredPrayer[]>;
}

export function createJourneyRepository(context: RepositoryContext): JourneyRepository {
  const { database } = context;

  async function getWeek(sources: PrayerSources, currentDate: CalendarDate): Promise<JourneyDay[]> {
    const dates = listWeekDates(currentDate);
    const [startDate = currentDate] = dates;
    const range = { startDate, endDate: addCalendarDays(startDate, dates.length - 1) };
    const readDates = (await listReadingVisits(database, range)).map((visit) => visit.date);
    const prayedDates = await listPrayedDates(database, sources, range);
    return dates.map((date) => ({
      date,
      hasRead: readDates.includes(date),
      hasPrayed: prayedDates.includes(date),
    }));
  }

  return {
    getJourney: (currentDate) =>
      readAccessiblePrayers(context, async (sources) => ({
        week: await getWeek(sources, currentDate),
        themes: await listTopThemes(database, sources, THEME_COUNT),
        answeredPrayers: await listAnsweredPrayers(database, sources, ANSWERED_PRAYER_COUNT),
        answeredPrayerCount: await countAnsweredPrayers(database, sources),
        lessons: await listLessons(database, LESSON_COUNT),
        lessonCount: await countLessons(database),
        reviewYears: listReviewYears(await listActiveYears(database, sources), currentDate),
      })),

    listLessons: (previousLesson) => listLessons(database, JOURNEY_PAGE_SIZE, previousLesson),

    listAnsweredPrayers: (previousPrayer) =>
      readAccessiblePrayers(context, (sources) =>
        listAnsweredPrayers(database, sources, JOURNEY_PAGE_SIZE, previousPrayer),
      ),
  };
}
