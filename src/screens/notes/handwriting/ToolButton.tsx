import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppPressable } from '../../../components/AppPressable';
import { RADIUS, SIZES } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../hooks/createThemedStyles';

interface ToolButtonProps {
  label: string;
  /** Makes it a radio button. */
  isSelected?: boolean;
  onPress(): void;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ToolButton({ label, isSelected, onPress, children, style }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.button, style, isSelected && styles.selected]}
    >
      {children}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: SIZES.border,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
