import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/dimensions';

/** Leaves room for a field's error or its row of suggestions. */
const FOCUSED_INPUT_CLEARANCE = SIZES.touchTarget + SPACING.sm;

interface SheetScrollViewProps {
  children: ReactNode;
  isKeyboardVisible: boolean;
  onContentHeightChange(height: number): void;
}

/** A sheet's scrolling column. It keeps the focused field in view as the keyboard shortens it. */
export function SheetScrollView({
  children,
  isKeyboardVisible,
  onContentHeightChange,
}: SheetScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent): void {
    if (!isKeyboardVisible || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const offset = y + height + FOCUSED_INPUT_CLEARANCE - viewportHeight;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: Math.min(offset, y), animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // The sheet does not follow a keyboard that is being dragged.
      keyboardDismissMode="none"
      onLayout={scrollToFocusedInput}
      onContentSizeChange={(_width: number, height: number) => onContentHeightChange(height)}
    >
      <View
        ref={contentRef}
        style={[styles.content, { paddingBottom: SPACING.lg + (isKeyboardVisible ? 0 : insets.bottom) }]}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingHorizontal: SPACING.lg } });
