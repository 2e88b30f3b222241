import { buildYearReview } from '../../../test/factories/buildYearReview';
import { countBookVisits } from './bookVisits';
import { listReviewPages } from './listReviewPages';

const ONE_NOTE_COUNTS = [0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0];

it('returns no page for an empty year', () => {
  expect(listReviewPages(buildYearReview())).toEqual([]);
});

it('gives a year with one note only the pages that have content, and no zero', () => {
  const pages = listReviewPages(buildYearReview({ monthlyNoteCounts: ONE_NOTE_COUNTS }));

  expect(pages.map((page) => page.kind)).toEqual(['cover', 'sermons', 'closing']);
  expect(JSON.stringify(pages)).not.toMatch(/\b0\b|undefined/);
});

it('sums up sermons, reading and prayer on the cover', () => {
  const review = buildYearReview({
    monthlyNoteCounts: ONE_NOTE_COUNTS,
    readingDayCount: 40,
    prayedDates: ['2026-01-01'],
  });

  expect(listReviewPages(review)[0]?.caption).toBe(
    '1 sermon, 40 days in Scripture and 1 day of prayer, gathered here.',
  );
});

it('names the speaker when there is only one', () => {
  const speakers = [{ label: 'Pastor Okafor', count: 1 }];
  const pages = listReviewPages(
    buildYearReview({ monthlyNoteCounts: ONE_NOTE_COUNTS, speakers, speakerCount: 1 }),
  );

  expect(pages[1]?.caption).toBe('You listened to Pastor Okafor.');
});

it('names the most visited book', () => {
  const books = countBookVisits([
    { book: 45, chapter: 5, date: '2026-01-01' },
    { book: 45, chapter: 6, date: '2026-01-01' },
    { book: 1, chapter: 1, date: '2026-01-01' },
  ]);

  expect(listReviewPages(buildYearReview({ books }))[1]).toMatchObject({
    headline: 'At home in Romans',
    caption: expect.stringContaining('3 chapters in 2 books'),
  });
});
