import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { RADIUS, SIZES } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { formatDate } from '../../domain/dates/formatDates';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import type { CalendarDate } from '../../models/dates';

interface CalendarDayProps {
  day: CalendarDate;
  currentDate: CalendarDate;
  isPrayed: boolean;
  onChange(isPrayed: boolean): void;
}

export function CalendarDay({ day, currentDate, isPrayed, onChange }: CalendarDayProps): ReactElement {
  const styles = useStyles();
  // After travelling west a logged day can lie in the future, and it must stay correctable.
  const canChange = day <= currentDate || isPrayed;
  const plainColor = canChange ? 'text' : 'textSecondary';
  const circle = (
    <View style={[styles.circle, day === currentDate && styles.today, isPrayed && styles.prayed]}>
      <AppText
        variant={isPrayed ? 'captionStrong' : canChange ? 'captionMedium' : 'caption'}
        color={isPrayed ? 'onPrimary' : plainColor}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {Number(day.slice(-2))}
      </AppText>
    </View>
  );

  if (!canChange) {
    return (
      <View aria-hidden style={styles.target}>
        {circle}
      </View>
    );
  }
  return (
    <AppPressable
      role="checkbox"
      aria-label={`Prayed on ${formatDate(day, 'long')}`}
      aria-checked={isPrayed}
      onPress={() => onChange(!isPrayed)}
      style={styles.target}
    >
      {circle}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: SIZES.chip,
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  today: { borderWidth: 2 * SIZES.border, borderColor: colors.primary },
  prayed: { backgroundColor: colors.primary },
}));
