import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';

interface PickerGridProps {
  cells: { value: number; label: string; accessibilityLabel: string }[];
  currentValue: number | undefined;
  onSelect(value: number): void;
}

/** Five columns of books or chapters. Large system text gets three. */
export function PickerGrid({ cells, currentValue, onSelect }: PickerGridProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > BAR_MAX_FONT_SCALE;
  return (
    <View style={styles.grid}>
      {cells.map(({ value, label, accessibilityLabel }) => (
        <View key={value} style={[styles.slot, hasLargeText && styles.wideSlot]}>
          <AppPressable
            aria-label={value === currentValue ? `${accessibilityLabel}, current` : accessibilityLabel}
            onPress={() => onSelect(value)}
            style={[styles.cell, value === currentValue && styles.current]}
          >
            <AppText
              variant="captionStrong"
              color={value === currentValue ? 'onPrimary' : 'primary'}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </AppPressable>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Exactly 20% can wrap the fifth cell after rounding to pixels.
  slot: { minWidth: '19.99%', padding: SPACING.xs },
  wideSlot: { minWidth: '33.3%' },
  cell: {
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
