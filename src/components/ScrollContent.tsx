import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { CONTENT_COLUMN, SPACING } from '../constants/dimensions';
import { useFooterHeight } from './Screen';
import { useContentPadding } from './useContentPadding';

interface ScrollContentProps {
  children: ReactNode;
  hasFloatingButton?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's scrolling column. It keeps the focused field above the keyboard and the footer. */
export function ScrollContent({
  children,
  hasFloatingButton = false,
  contentStyle,
}: ScrollContentProps): ReactElement {
  const footerHeight = useFooterHeight();
  const paddingBottom = useContentPadding(hasFloatingButton);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + SPACING.xl}
      // The default returns to the offset at which typing began, which in a long text is far above the caret.
      disableScrollOnKeyboardHide
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
