import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS, SIZES, SPACING } from '../../../constants/dimensions';
import { PAGE_HEIGHT, PAGE_PITCH, PAGE_WIDTH } from '../../../domain/handwriting/pageGeometry';

/** The part of the viewport's height that a scroll button moves when a page does not fit in it. */
const SCROLL_STEP_FRACTION = 0.75;

export interface CanvasViewport {
  /** Screen points per logical unit; 0 before layout. */
  scale: number;
  /** The position of the first page when unscrolled, in screen points. */
  origin: { left: number; top: number };
  /** In logical units, so that a rotation keeps the same line in view. */
  scrollOffset: SharedValue<number>;
  maxScrollOffset: number;
  currentPageIndex: number;
  /** The pages in view and one on either side. */
  mountedPageIndexes: number[];
  handleLayout(event: LayoutChangeEvent): void;
  scrollByStep(direction: -1 | 1): void;
}

/** The canvas scrolls itself: a ScrollView cannot tell a stylus from a finger. */
export function useCanvasViewport(pageCount: number): CanvasViewport {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [currentPageIndex, setCurrentPageIndex] = useState(0);
  const scrollOffset = useSharedValue(0);

  const pageWidth = Math.max(0, Math.min(size.width - 2 * SPACING.sm, SIZES.maxContentWidth));
  const scale = pageWidth / PAGE_WIDTH;
  const visibleHeight = scale > 0 ? Math.max(0, size.height - 2 * SPACING.sm) / scale : 0;
  const visiblePageHeight = Math.min(visibleHeight, PAGE_HEIGHT);
  const maxScrollOffset = (pageCount - 1) * PAGE_PITCH + PAGE_HEIGHT - visiblePageHeight;
  const lastMountedIndex = currentPageIndex + Math.ceil(visibleHeight / PAGE_PITCH);

  useAnimatedReaction(
    () => Math.floor((scrollOffset.get() + visiblePageHeight / 2) / PAGE_PITCH),
    (pageIndex, previousPageIndex) => {
      if (pageIndex !== previousPageIndex) scheduleOnRN(setCurrentPageIndex, pageIndex);
    },
  );

  useEffect(() => {
    if (scrollOffset.get() > maxScrollOffset) scrollOffset.set(maxScrollOffset);
  }, [scrollOffset, maxScrollOffset]);

  return {
    scale,
    origin: { left: (size.width - pageWidth) / 2, top: SPACING.sm },
    scrollOffset,
    maxScrollOffset,
    currentPageIndex: Math.min(currentPageIndex, pageCount - 1),
    mountedPageIndexes: Array.from({ length: pageCount }, (_, index) => index).filter(
      (index) => scale > 0 && index >= currentPageIndex - 1 && index <= lastMountedIndex,
    ),
    handleLayout: ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height }),
    scrollByStep(direction) {
      const offset =
        visibleHeight >= PAGE_HEIGHT
          ? (currentPageIndex + direction) * PAGE_PITCH
          : scrollOffset.get() + direction * visibleHeight * SCROLL_STEP_FRACTION;
      scrollOffset.set(
        withTiming(Math.min(maxScrollOffset, Math.max(0, offset)), { duration: DURATIONS_MS.regular }),
      );
    },
  };
}
