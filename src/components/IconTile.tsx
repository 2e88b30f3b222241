import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../constants/colors';
import { RADIUS, SIZES } from '../constants/dimensions';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';

const TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  solid: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accentContainer', foreground: 'accent' },
  neutral: { background: 'surfaceVariant', foreground: 'textSecondary' },
  error: { background: 'errorContainer', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type IconTileTone = keyof typeof TONES;

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: IconTileTone }): ReactElement {
  const { colors } = useAppTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.iconTile,
    height: SIZES.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
