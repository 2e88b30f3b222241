import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** A pill that filters or chooses. Its touch target is taller than it looks, so rows need no gap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? 'onPrimary' : 'text';
  return (
    <AppPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="small" color={foreground} />}
        {label !== '' && (
          <AppText variant="captionMedium" color={foreground} numberOfLines={1}>
            {label}
          </AppText>
        )}
        {trailingIcon && <Icon name={trailingIcon} size="small" color={foreground} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
