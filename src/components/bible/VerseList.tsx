import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '../../constants/dimensions';
import type { BibleVerse } from '../../models/BibleVerse';

interface VerseListProps extends Pick<
  FlashListProps<BibleVerse>,
  'renderItem' | 'ListHeaderComponent' | 'ListFooterComponent'
> {
  verses: BibleVerse[];
  /** Read on mount only. */
  initialVerse: number;
  /** The verse to keep above the sheet. */
  activeVerse: number | undefined;
  /** The height of the sheet at the bottom of the window; 0 without one. */
  sheetHeight: number;
  onFirstVisibleVerseChange(verse: number): void;
}

const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 300 };

/** Scrolls by the least distance that brings the row above `visibleHeight`, but never past the row's top. */
function revealRow(list: FlashListRef<BibleVerse>, index: number, visibleHeight: number): void {
  const layout = list.getLayout(index);
  if (!layout) return;
  const rowTop = layout.y + list.getFirstItemOffset();
  const offset = Math.min(rowTop, rowTop + layout.height + SPACING.sm - visibleHeight);
  if (offset > list.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset, animated: true });
}

export function VerseList({
  verses,
  initialVerse,
  activeVerse,
  sheetHeight,
  onFirstVisibleVerseChange,
  ...listProps
}: VerseListProps): ReactElement {
  const containerRef = useRef<View>(null);
  const listRef = useRef<FlashListRef<BibleVerse>>(null);
  const windowHeight = useWindowDimensions().height;
  const [initialIndex] = useState(() => verses.findIndex(({ verse }) => verse === initialVerse));
  const [isPositioned, setIsPositioned] = useState(initialIndex <= 0);
  // Rows change height with the width, as on rotation.
  const [columnWidth, setColumnWidth] = useState(0);
  const activeIndex = verses.findIndex(({ verse }) => verse === activeVerse);

  useEffect(() => {
    if (activeIndex < 0 || sheetHeight === 0) return;
    containerRef.current?.measureInWindow((_left, top, _width, height) => {
      if (listRef.current)
        revealRow(listRef.current, activeIndex, Math.min(height, windowHeight - sheetHeight - top));
    });
  }, [activeIndex, columnWidth, sheetHeight, windowHeight]);

  // FlashList's initialScrollIndex misses the row when rows are much taller than its estimate.
  async function scrollToInitialVerse(): Promise<void> {
    if (initialIndex > 0) await listRef.current?.scrollToIndex({ index: initialIndex, animated: false });
    setIsPositioned(true);
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      onLayout={(event) => setColumnWidth(event.nativeEvent.layout.width)}
      style={[styles.column, !isPositioned && styles.transparent]}
    >
      <FlashList
        {...listProps}
        ref={listRef}
        data={verses}
        keyExtractor={({ verse }) => String(verse)}
        keyboardShouldPersistTaps="handled"
        onLoad={() => void scrollToInitialVerse()}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [firstToken] }) => {
          if (firstToken && isPositioned) onFirstVisibleVerseChange(firstToken.item.verse);
        }}
        contentContainerStyle={{ paddingBottom: SPACING.xl + sheetHeight }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...CONTENT_COLUMN },
  transparent: { opacity: 0 },
});
