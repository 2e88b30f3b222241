import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/dimensions';
import { BAR_MAX_FONT_SCALE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

interface VerseActionProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function VerseAction({ icon, label, isDisabled, onPress }: VerseActionProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.action}>
      <View style={styles.tile}>
        <Icon name={icon} color="primary" />
      </View>
      <AppText variant="tag" isCentered maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  action: { flexGrow: 1, gap: SPACING.xs },
  tile: {
    minWidth: SIZES.touchTarget,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.primaryContainer,
  },
}));
