import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { formatAnsweredDate } from '../../domain/prayers/prayerCaptions';
import type { CalendarDate } from '../../models/dates';
import type { AnsweredPrayer } from '../../models/Journey';

const MAX_ANSWER_LINE_COUNT = 6;

interface AnswerSummaryProps {
  prayer: AnsweredPrayer;
  /** The answer's year is shown when it is not this date's. */
  currentDate: CalendarDate;
}

export function AnswerSummary({ prayer, currentDate }: AnswerSummaryProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row gap="md">
        <IconTile icon="sun" tone="accent" />
        <Stack gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={3}>
            {prayer.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatAnsweredDate(prayer.date, prayer.answeredDate, currentDate)}
          </AppText>
        </Stack>
      </Row>
      {prayer.answerText !== '' && (
        <AppText variant="excerpt" numberOfLines={MAX_ANSWER_LINE_COUNT}>
          {prayer.answerText}
        </AppText>
      )}
    </Stack>
  );
}
