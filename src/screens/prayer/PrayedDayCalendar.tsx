import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Stack';
import { SIZES, SPACING } from '../../constants/dimensions';
import { formatDate } from '../../domain/dates/formatDates';
import { getMonthRange, getMonthWeeks } from '../../domain/prayers/calendarMonths';
import { WEEKDAY_NAMES } from '../../domain/reminders/reminderSchedules';
import { usePrayedDays, useSetPrayed } from '../../hooks/usePrayerLogs';
import type { CalendarDate } from '../../models/dates';
import { CalendarDay } from './CalendarDay';

interface PrayedDayCalendarProps {
  prayerId: string;
  /** A date in the month that is shown first. */
  initialDate: CalendarDate;
  currentDate: CalendarDate;
}

export function PrayedDayCalendar({
  prayerId,
  initialDate,
  currentDate,
}: PrayedDayCalendarProps): ReactElement {
  const [month, setMonth] = useState(() => getMonthRange(initialDate));
  const query = usePrayedDays(prayerId, month);
  const { mutate: setPrayed } = useSetPrayed();

  function renderWeeks(prayedDays: CalendarDate[]): ReactElement[] {
    return getMonthWeeks(month).map((week, weekIndex) => (
      <Row key={weekIndex} gap="none">
        {week.map((day, weekday) => (
          <View key={weekday} style={styles.cell}>
            {day && (
              <CalendarDay
                day={day}
                currentDate={currentDate}
                isPrayed={prayedDays.includes(day)}
                onChange={(isPrayed) => setPrayed({ prayerId, day, isPrayed })}
              />
            )}
          </View>
        ))}
      </Row>
    ));
  }

  return (
    <Card style={styles.card}>
      <Row gap="none">
        <AppText role="heading" variant="bodyStrong" aria-live="polite" style={styles.month}>
          {formatDate(month.startDate, 'month')}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(getMonthRange(month.startDate, -1))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          isDisabled={month.endDate >= currentDate}
          onPress={() => setMonth(getMonthRange(month.startDate, 1))}
        />
      </Row>
      <Row aria-hidden gap="none">
        {WEEKDAY_NAMES.map((name) => (
          <AppText key={name} variant="label" color="textSecondary" isCentered style={styles.cell}>
            {name.charAt(0)}
          </AppText>
        ))}
      </Row>
      <QueryView query={query} layout="inline">
        {renderWeeks}
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    // On a narrow phone the card extends into the screen's margins, so that each day is a full touch target.
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAY_NAMES.length * SIZES.touchTarget + 2 * SIZES.border,
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 0,
  },
  month: { flex: 1, paddingLeft: SPACING.lg },
  cell: { flex: 1 },
});
