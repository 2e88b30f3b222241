import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/dimensions';
import { AppText } from './AppText';

/** The small uppercase heading above a card. */
export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.sm } });
