import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../constants/colors';
import { RADIUS, SIZES, SPACING } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accentContainer', foreground: 'accent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  onPress?(): void;
  accessibilityLabel?: string;
}

/** A small badge: a passage (`primary`), a theme or folder (`neutral`), a status (`accent`). */
export function Tag({
  label,
  tone = 'neutral',
  icon,
  onPress,
  accessibilityLabel = label,
}: TagProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  const badge = (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size="small" color={foreground} />}
      <AppText variant={tone === 'neutral' ? 'tag' : 'tagStrong'} color={foreground} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return badge;
  return (
    <AppPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      {badge}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
