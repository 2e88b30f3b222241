import { buildYearReview } from '../../../test/factories/buildYearReview';
import { createPassage } from '../bible/createPassage';
import { countBookVisits } from './bookVisits';
import { CLOSING_VERSE_REF } from './listReviewPages';
import { renderReviewDocument } from './renderReviewDocument';

const CLOSING_VERSE = createPassage('KJV', [CLOSING_VERSE_REF], []);

it('draws all 66 books and shades the visited one', () => {
  const books = countBookVisits([{ book: 45, chapter: 5, date: '2026-01-01' }]);
  const document = renderReviewDocument(buildYearReview({ books }), CLOSING_VERSE);

  expect(document.match(/class="book none"/g)).toHaveLength(65);
  expect(document).toContain('<div class="book most">Rom</div>');
});

it('marks exactly the prayed days', () => {
  const document = renderReviewDocument(
    buildYearReview({ prayedDates: ['2026-01-01', '2026-12-31'] }),
    CLOSING_VERSE,
  );

  expect(document.match(/class="day prayed"/g)).toHaveLength(2);
});

it('escapes everything that the user wrote', () => {
  const text = '<img src=x>';
  const date = '2026-01-04';
  const review = buildYearReview({
    monthlyNoteCounts: [1],
    speakers: [{ label: text, count: 1 }],
    speakerCount: 1,
    themes: [{ label: text, count: 2 }],
    answeredPrayers: [{ id: 'prayer-1', title: text, answerText: text, date, answeredDate: date }],
    answeredPrayerCount: 1,
    lessons: [{ kind: 'note', id: 'note-1', text, title: text, passages: [], date, createdAt: date }],
    lessonCount: 1,
  });
  const document = renderReviewDocument(review, CLOSING_VERSE);

  expect(document).not.toContain(text);
  expect(document).toContain('&lt;img src=x&gt;');
});
