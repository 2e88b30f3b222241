import type { ReactElement } from 'react';

import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface HeaderChipProps {
  label: string;
  onPress(): void;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function HeaderChip({
  label,
  onPress,
  trailingIcon,
  accessibilityLabel = label,
}: HeaderChipProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
      onPress={() => onPress()}
      style={styles.chip}
    >
      <AppText
        variant="bodyStrong"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size="small" color="onHeader" />}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.headerContainer,
  },
}));
