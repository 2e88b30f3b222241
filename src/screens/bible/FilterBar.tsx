import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../constants/dimensions';

/** Holds a `ChipRow` above a list, where it stays while the list scrolls or reloads. */
export function FilterBar({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.bar}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...CONTENT_COLUMN,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
});
