import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { RADIUS, SPACING } from '../../../constants/dimensions';
import { parseCalendarDate } from '../../../domain/dates/calendarDates';
import { listMonthDates, type MonthDates } from '../../../domain/journey/listMonthDates';
import { formatCount } from '../../../domain/text/formatText';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import type { CalendarDate } from '../../../models/dates';

const DAY_WIDTH_PERCENT = 14.2;
const MONTH_MAX_WIDTH = 120;

function MonthDots({
  month,
  prayedDates,
}: {
  month: MonthDates;
  prayedDates: Set<CalendarDate>;
}): ReactElement {
  const styles = useStyles();
  const prayedCount = month.dates.filter((date) => prayedDates.has(date)).length;
  const firstWeekdayIndex = parseCalendarDate(month.dates[0] ?? '').getDay();
  return (
    <Stack
      accessible
      role="img"
      aria-label={`${month.name}: ${formatCount(prayedCount, 'day')}`}
      gap="xs"
      style={styles.month}
    >
      <AppText variant="tagStrong" color="textSecondary">
        {month.name}
      </AppText>
      <Row isWrapping gap="none">
        <View style={{ width: `${firstWeekdayIndex * DAY_WIDTH_PERCENT}%` }} />
        {month.dates.map((date) => (
          <View key={date} style={styles.day}>
            <View style={[styles.dot, prayedDates.has(date) && styles.prayed]} />
          </View>
        ))}
      </Row>
    </Stack>
  );
}

/** Twelve small calendars with a dot per day. */
export function PrayedDayMap({
  year,
  prayedDates,
}: {
  year: number;
  prayedDates: CalendarDate[];
}): ReactElement {
  const styles = useStyles();
  const prayedDateSet = new Set(prayedDates);
  return (
    <Row isWrapping gap="none" style={styles.year}>
      {listMonthDates(year).map((month) => (
        <MonthDots key={month.name} month={month} prayedDates={prayedDateSet} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  year: {
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
    marginVertical: 'auto',
  },
  month: { width: '28%', maxWidth: MONTH_MAX_WIDTH, marginHorizontal: '2%' },
  day: { width: `${DAY_WIDTH_PERCENT}%`, padding: SPACING.xs / 2 },
  dot: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.full, backgroundColor: colors.border },
  prayed: { backgroundColor: colors.accent },
}));
