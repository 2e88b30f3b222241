import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardLabel } from '../../../components/CardLabel';
import { CountBars } from '../../../components/CountBars';
import { Divider } from '../../../components/Divider';
import type { IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { RADIUS, SPACING } from '../../../constants/dimensions';
import type { ReviewPage, ReviewPageKind, YearReview } from '../../../models/YearReview';
import { AnswerSummary } from '../AnswerSummary';
import { LessonQuote } from '../LessonQuote';
import { BookMap } from './BookMap';
import { ClosingCard, CoverCard } from './CoverCards';
import { MonthBars } from './MonthBars';
import { PrayedDayMap } from './PrayedDayMap';
import { ThemeCloud } from './ThemeCloud';

type ContentKind = Exclude<ReviewPageKind, 'cover' | 'closing'>;

const MAX_LESSON_LINE_COUNT = 8;
const PAGE_ICONS: Record<ContentKind, IconName> = {
  sermons: 'edit-3',
  books: 'book-open',
  themes: 'tag',
  prayer: 'heart',
  answers: 'sun',
  lessons: 'feather',
};

function renderDivided(items: ReactElement[]): ReactNode {
  return items.map((item) => (
    <Fragment key={item.key}>
      <Divider />
      {item}
    </Fragment>
  ));
}

function renderContent(kind: ContentKind, review: YearReview): ReactNode {
  switch (kind) {
    case 'sermons':
      return (
        <>
          <MonthBars year={review.year} counts={review.monthlyNoteCounts} />
          {review.speakerCount > 1 && <CountBars items={review.speakers} unit="sermon" />}
        </>
      );
    case 'books':
      return <BookMap books={review.books} />;
    case 'themes':
      return <ThemeCloud themes={review.themes} />;
    case 'prayer':
      return <PrayedDayMap year={review.year} prayedDates={review.prayedDates} />;
    case 'answers':
      return renderDivided(
        review.answeredPrayers.map((prayer) => (
          <AnswerSummary key={prayer.id} prayer={prayer} currentDate={prayer.answeredDate} />
        )),
      );
    case 'lessons':
      return renderDivided(
        review.lessons.map((lesson) => (
          <LessonQuote
            key={lesson.id}
            lesson={lesson}
            currentDate={lesson.date}
            numberOfLines={MAX_LESSON_LINE_COUNT}
          />
        )),
      );
  }
}

export function ReviewCard({ page, review }: { page: ReviewPage; review: YearReview }): ReactElement {
  if (page.kind === 'cover') return <CoverCard page={page} />;
  if (page.kind === 'closing') return <ClosingCard page={page} />;
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <CardLabel icon={PAGE_ICONS[page.kind]} color="accent">
          {page.label}
        </CardLabel>
        <AppText role="heading" variant="serifTitle">
          {page.headline}
        </AppText>
        <AppText color="textSecondary">{page.caption}</AppText>
      </Stack>
      <Stack gap="lg" style={styles.content}>
        {renderContent(page.kind, review)}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.lg, paddingVertical: SPACING.xl, borderRadius: RADIUS.sheet },
  content: { flexGrow: 1 },
});
