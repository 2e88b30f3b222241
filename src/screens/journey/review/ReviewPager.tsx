import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { CONTENT_COLUMN, RADIUS, SIZES, SPACING } from '../../../constants/dimensions';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { useBottomInset } from '../../../hooks/useBottomInset';

/** The distance from a page boundary, in points, within which a scroll has arrived at that page. */
const ARRIVAL_TOLERANCE = 1;

interface ReviewPagerProps {
  children: ReactElement[];
  /** Replaces Next on the last page. */
  finalAction: ReactElement;
}

/** Pages that turn by a swipe or by the buttons beneath them. */
export function ReviewPager({ children: pages, finalAction }: ReviewPagerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const scrollViewRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);

  function scrollToPage(index: number, isAnimated: boolean): void {
    scrollViewRef.current?.scrollTo({ x: index * pageWidth, animated: isAnimated });
  }

  async function showPage(index: number): Promise<void> {
    setPageIndex(index);
    scrollToPage(index, !(await AccessibilityInfo.isReduceMotionEnabled()));
  }

  function trackOffset(offset: number): void {
    const index = Math.round(offset / pageWidth);
    if (pages[index] && Math.abs(offset - index * pageWidth) <= ARRIVAL_TOLERANCE) setPageIndex(index);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        testID="review-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => trackOffset(nativeEvent.contentOffset.x)}
        // A rotation changes pageWidth and leaves the offset between two pages.
        onContentSizeChange={() => scrollToPage(pageIndex, false)}
        style={styles.pager}
        contentContainerStyle={styles.pages}
      >
        {pages.map((page, index) => (
          <View key={page.key} aria-hidden={index !== pageIndex} style={[styles.pages, { width: pageWidth }]}>
            <ScrollView contentContainerStyle={styles.page}>{page}</ScrollView>
          </View>
        ))}
      </ScrollView>
      <Row style={[styles.controls, { paddingBottom: bottomInset + SPACING.md }]}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          isDisabled={pageIndex === 0}
          onPress={() => void showPage(pageIndex - 1)}
        />
        <Row
          accessible
          role="img"
          aria-label={`Page ${pageIndex + 1} of ${pages.length}`}
          gap="xs"
          style={styles.dots}
        >
          {pages.map((page, index) => (
            <View key={page.key} style={[styles.dot, index === pageIndex && styles.currentDot]} />
          ))}
        </Row>
        <View style={styles.action}>
          {pageIndex === pages.length - 1 ? (
            finalAction
          ) : (
            <Button
              label="Next"
              accessibilityLabel="Next page"
              onPress={() => void showPage(pageIndex + 1)}
            />
          )}
        </View>
      </Row>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pager: { flex: 1 },
  pages: { height: '100%' },
  page: {
    flexGrow: 1,
    ...CONTENT_COLUMN,
    padding: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  controls: {
    ...CONTENT_COLUMN,
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  dots: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  dot: {
    width: SIZES.progressBar,
    height: SIZES.progressBar,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
  },
  currentDot: { width: SPACING.lg, backgroundColor: colors.primary },
  action: { minWidth: '30%', maxWidth: '60%' },
}));
