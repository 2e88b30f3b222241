import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View testID="segmented-control" role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <AppPressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size="small" color={foreground} />}
            <AppText
              variant={isSelected ? 'captionStrong' : 'captionMedium'}
              color={foreground}
              isCentered
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.chip,
    borderRadius: RADIUS.badge,
  },
  selected: { backgroundColor: colors.primary },
}));
