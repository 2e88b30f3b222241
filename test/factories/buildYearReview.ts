import { countBookVisits } from '../../src/domain/journey/bookVisits';
import type { YearReview } from '../../src/models/YearReview';

/** An empty 2026, apart from `overrides`. */
export function buildYearReview(overrides: Partial<YearReview> = {}): YearReview {
  return {
    year: 2026,
    monthlyNoteCounts: Array<number>(12).fill(0),
    speakers: [],
    speakerCount: 0,
    books: countBookVisits([]),
    readingDayCount: 0,
    themes: [],
    prayedDates: [],
    prayerCount: 0,
    answeredPrayers: [],
    answeredPrayerCount: 0,
    lessons: [],
    lessonCount: 0,
    ...overrides,
  };
}
