import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { AppPressable } from './AppPressable';

interface CardProps {
  children: ReactNode;
  tone?: 'plain' | 'primary' | 'accent' | 'error';
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone = 'plain',
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[tone], style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <AppPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: SIZES.border },
  plain: { backgroundColor: colors.surface, borderColor: colors.border },
  primary: { backgroundColor: colors.primaryContainer, borderColor: colors.primaryContainer },
  accent: { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer },
  error: { backgroundColor: colors.errorContainer, borderColor: colors.errorContainer },
}));
