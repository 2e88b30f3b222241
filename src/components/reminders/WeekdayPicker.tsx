import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { ALL_WEEKDAYS, WEEKDAY_NAMES } from '../../domain/reminders/reminderSchedules';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Row } from '../Stack';

interface WeekdayPickerProps {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();

  function toggleWeekday(toggledWeekday: number): void {
    onChange(ALL_WEEKDAYS.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggledWeekday)));
  }

  return (
    <Row role="group" aria-label="Days" gap="none" style={styles.row}>
      {WEEKDAY_NAMES.map((name, weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <AppPressable
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {name.charAt(0)}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // On a narrow phone the row extends into the sheet's margins, so that each day is a full touch target.
  row: { alignSelf: 'center', width: '100%', minWidth: WEEKDAY_NAMES.length * SIZES.touchTarget },
  target: { flex: 1, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: SIZES.chip,
    height: SIZES.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.primary },
}));
