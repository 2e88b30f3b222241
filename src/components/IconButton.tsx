import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../constants/colors';
import { RADIUS, SIZES } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  background,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size="large" color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
