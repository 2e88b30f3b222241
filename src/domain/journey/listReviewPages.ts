import type { VerseRef } from '../../models/VerseRef';
import type { ReviewPage, YearReview } from '../../models/YearReview';
import { formatCount } from '../text/formatText';
import { shadeBooks } from './bookVisits';

/** "They are new every morning: great is thy faithfulness." */
export const CLOSING_VERSE_REF: VerseRef = { book: 25, chapter: 3, verseStart: 22, verseEnd: 23 };

const MAX_HEADLINE_THEME_COUNT = 2;

type PageBuilder = (review: YearReview) => ReviewPage | null;

/** `a`, `a and b`, `a, b and c`, of the parts that are not false. */
function joinList(parts: (string | false)[]): string {
  const items = parts.filter((part) => part !== false);
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
}

function countNotes(review: YearReview): number {
  return review.monthlyNoteCounts.reduce((sum, count) => sum + count, 0);
}

const buildCoverPage: PageBuilder = (review) => {
  const noteCount = countNotes(review);
  const summary = joinList([
    noteCount > 0 && formatCount(noteCount, 'sermon'),
    review.readingDayCount > 0 && `${formatCount(review.readingDayCount, 'day')} in Scripture`,
    review.prayedDates.length > 0 && `${formatCount(review.prayedDates.length, 'day')} of prayer`,
  ]);
  const caption = summary ? `${summary}, gathered here.` : 'What you kept this year, gathered here.';
  return { kind: 'cover', label: 'Your year in Sheaf', headline: String(review.year), caption };
};

const buildSermonsPage: PageBuilder = (review) => {
  const noteCount = countNotes(review);
  if (noteCount === 0) return null;
  const [firstSpeaker] = review.speakers;
  const speakerText =
    review.speakerCount === 1 ? firstSpeaker?.label : formatCount(review.speakerCount, 'speaker');
  return {
    kind: 'sermons',
    label: 'What you heard',
    headline: noteCount === 1 ? 'One sermon, kept' : `${formatCount(noteCount, 'sermon')}, kept`,
    caption: firstSpeaker ? `You listened to ${speakerText}.` : 'You listened, and you wrote it down.',
  };
};

const buildBooksPage: PageBuilder = ({ books }) => {
  const visitedBooks = shadeBooks(books).filter(({ shade }) => shade !== 'none');
  if (visitedBooks.length === 0) return null;
  const topBook = visitedBooks.find(({ shade }) => shade === 'most')?.book;
  const extent = `${formatCount(books.chapterCount, 'chapter')} in ${formatCount(visitedBooks.length, 'book')}`;
  return {
    kind: 'books',
    label: 'Where the year was spent',
    headline: topBook ? `At home in ${topBook.name}` : 'Across the Scriptures',
    caption: `Your reading, notes and prayers took you to ${extent}.`,
  };
};

const buildThemesPage: PageBuilder = ({ themes }) => {
  const [topTheme] = themes;
  if (!topTheme) return null;
  const topLabels = themes.filter(({ count }) => count === topTheme.count).map(({ label }) => label);
  const hasClearLeaders = topTheme.count > 1 && topLabels.length <= MAX_HEADLINE_THEME_COUNT;
  return {
    kind: 'themes',
    label: 'What was on your heart',
    headline: hasClearLeaders ? `${joinList(topLabels)} kept returning` : 'The themes of your year',
    caption: 'From the themes you gave your notes and prayers.',
  };
};

const buildPrayerPage: PageBuilder = ({ prayedDates, prayerCount }) => {
  if (prayedDates.length + prayerCount === 0) return null;
  const writtenText = `You wrote down ${formatCount(prayerCount, 'new prayer')}.`;
  return {
    kind: 'prayer',
    label: 'When you prayed',
    headline:
      prayedDates.length > 0 ? `${formatCount(prayedDates.length, 'day')} of prayer` : 'Brought to God',
    caption: prayerCount > 0 ? writtenText : 'You kept bringing the same things to God.',
  };
};

const buildAnswersPage: PageBuilder = ({ answeredPrayers, answeredPrayerCount }) =>
  answeredPrayerCount > 0
    ? {
        kind: 'answers',
        label: 'What was answered',
        headline:
          answeredPrayerCount === 1
            ? 'A prayer answered'
            : `${formatCount(answeredPrayerCount, 'prayer')} answered`,
        caption:
          answeredPrayerCount > answeredPrayers.length
            ? 'Here are a few, from across the year.'
            : 'Worth remembering.',
      }
    : null;

const buildLessonsPage: PageBuilder = ({ lessons, lessonCount }) =>
  lessonCount > 0
    ? {
        kind: 'lessons',
        label: 'What you learned',
        headline: 'In your own words',
        caption:
          lessonCount > lessons.length
            ? `A few of your ${formatCount(lessonCount, 'lesson')}.`
            : 'To carry with you.',
      }
    : null;

const buildClosingPage: PageBuilder = ({ year }) => ({
  kind: 'closing',
  label: 'Looking ahead',
  headline: `Grace and peace for ${year + 1}`,
  caption: '',
});

/** The pages that have something to show, so that a sparse year has no zero in it. Empty for an empty year. */
export function listReviewPages(review: YearReview): ReviewPage[] {
  const buildPages = (builders: PageBuilder[]): ReviewPage[] =>
    builders.flatMap((build) => build(review) ?? []);
  const contentPages = buildPages([
    buildSermonsPage,
    buildBooksPage,
    buildThemesPage,
    buildPrayerPage,
    buildAnswersPage,
    buildLessonsPage,
  ]);
  return contentPages.length > 0
    ? [...buildPages([buildCoverPage]), ...contentPages, ...buildPages([buildClosingPage])]
    : [];
}
