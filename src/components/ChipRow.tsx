import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '../constants/dimensions';
import { Row } from './Stack';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling. */
  isWrapping?: boolean;
}

/** Chips or pressable tags. When it scrolls, it extends through its parent's screen margin. */
export function ChipRow({ children, isWrapping = false }: ChipRowProps): ReactElement {
  if (isWrapping) {
    return (
      <Row isWrapping gap="none" style={styles.wrapping}>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
