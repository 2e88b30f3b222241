import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Stack } from '../../components/Stack';
import { formatRecentDate } from '../../domain/dates/formatDates';
import { formatLessonSource } from '../../domain/journey/formatLessonSource';
import { joinCaption } from '../../domain/text/formatText';
import type { CalendarDate } from '../../models/dates';
import type { Lesson } from '../../models/Journey';

interface LessonQuoteProps {
  lesson: Lesson;
  /** The lesson's year is shown when it is not this date's. */
  currentDate: CalendarDate;
  numberOfLines?: number;
}

export function LessonQuote({ lesson, currentDate, numberOfLines }: LessonQuoteProps): ReactElement {
  return (
    <Stack gap="xs">
      <AppText variant="lesson" numberOfLines={numberOfLines}>{`“${lesson.text}”`}</AppText>
      <AppText variant="caption" color="textSecondary" numberOfLines={2}>
        {joinCaption(formatLessonSource(lesson), formatRecentDate(lesson.date, currentDate))}
      </AppText>
    </Stack>
  );
}
