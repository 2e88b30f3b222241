import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { RADIUS } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { parseCalendarDate } from '../../domain/dates/calendarDates';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { CalendarDate } from '../../models/dates';
import type { JourneyDay } from '../../models/Journey';

const MARK_MAX_SIZE = 32;
const ACTIVITIES = {
  hasRead: { label: 'Read', icon: 'book-open', foreground: 'onPrimary' },
  hasPrayed: { label: 'Prayed', icon: 'heart', foreground: 'accentContainer' },
} as const;

function ActivityRow({
  week,
  activity,
}: {
  week: JourneyDay[];
  activity: keyof typeof ACTIVITIES;
}): ReactElement {
  const styles = useStyles();
  const { label, icon, foreground } = ACTIVITIES[activity];
  const dayNames = week
    .filter((day) => day[activity])
    .map((day) => format(parseCalendarDate(day.date), 'EEEE'));
  return (
    <Row
      accessible
      role="img"
      aria-label={`${label} this week: ${dayNames.join(', ') || 'not yet'}`}
      isWrapping
      gap="none"
    >
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <Row gap="xs" style={styles.days}>
        {week.map((day) => (
          <View key={day.date} style={styles.cell}>
            <View style={[styles.mark, day[activity] && styles[activity]]}>
              {day[activity] && <Icon name={icon} size="small" color={foreground} />}
            </View>
          </View>
        ))}
      </Row>
    </Row>
  );
}

export function WeekCard({
  week,
  currentDate,
}: {
  week: JourneyDay[];
  currentDate: CalendarDate;
}): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <CardLabel>This week</CardLabel>
      <Row aria-hidden gap="xs" style={styles.days}>
        {week.map(({ date }) => (
          <View key={date} style={[styles.cell, date === currentDate && styles.currentDay]}>
            <AppText
              variant="tagStrong"
              color={date === currentDate ? 'primary' : 'textSecondary'}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {format(parseCalendarDate(date), 'EEEEE')}
            </AppText>
          </View>
        ))}
      </Row>
      <ActivityRow week={week} activity="hasRead" />
      <ActivityRow week={week} activity="hasPrayed" />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A label that large text makes too wide pushes its days onto the next line, in the same columns.
  days: { width: '78%', marginLeft: 'auto' },
  cell: { flex: 1, alignItems: 'center' },
  currentDay: { borderRadius: RADIUS.full, backgroundColor: colors.primaryContainer },
  mark: {
    width: '100%',
    maxWidth: MARK_MAX_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  hasRead: { backgroundColor: colors.primary },
  hasPrayed: { backgroundColor: colors.accent },
}));
