import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '../constants/dimensions';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

/** Children in a column. */
export function Stack({ gap = 'md', isFlexible, style, ...viewProps }: StackProps): ReactElement {
  const gapStyle = gap !== 'none' && { gap: SPACING[gap] };
  return <View {...viewProps} style={[gapStyle, isFlexible && styles.flexible, style]} />;
}

/** Children side by side, centred vertically. */
export function Row({
  gap = 'sm',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Stack {...stackProps} gap={gap} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
