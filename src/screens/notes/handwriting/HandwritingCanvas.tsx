import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { HandwritingPage } from '../../../components/handwriting/HandwritingPage';
import { CONTENT_COLUMN, SIZES } from '../../../constants/dimensions';
import { groupStrokesByPage, PAGE_PITCH, PAGE_WIDTH } from '../../../domain/handwriting/pageGeometry';
import type { PointerSample } from '../../../domain/handwriting/pointerTrace';
import { createThemedStyles } from '../../../hooks/createThemedStyles';
import { usePenSettings } from '../../../hooks/usePenSettings';
import type { DrawingTool } from '../../../models/Handwriting';
import { countPages, type DrawingStore } from '../../../stores/createDrawingStore';
import { ActiveTrace } from './ActiveTrace';
import { DrawingToolbar } from './DrawingToolbar';
import { PageBar } from './PageBar';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasViewport } from './useCanvasViewport';

export function HandwritingCanvas({ store }: { store: DrawingStore }): ReactElement {
  const styles = useStyles();
  const { color, width, isFingerDrawing, recordStylusUse } = usePenSettings();
  const [toolKind, setToolKind] = useState<DrawingTool['kind']>('pen');
  const pages = groupStrokesByPage(useStore(store, (state) => state.visibleStrokes));
  const pageCount = countPages(useStore(store, (state) => state.history.strokes));
  const viewport = useCanvasViewport(pageCount);
  const { scale, origin, scrollOffset } = viewport;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -scrollOffset.get() * scale }] }));

  function handlePointerDown(sample: PointerSample): void {
    Keyboard.dismiss();
    if (sample.isStylus) recordStylusUse();
    store.beginTrace(sample, toolKind === 'pen' ? { kind: 'pen', color, width } : { kind: 'eraser' });
  }

  const gesture = useCanvasGesture({ store, viewport, isFingerDrawing, onPointerDown: handlePointerDown });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          testID="handwriting-canvas"
          collapsable={false}
          onLayout={viewport.handleLayout}
          style={styles.viewport}
        >
          <Animated.View style={[styles.pages, origin, { width: PAGE_WIDTH * scale }, scrollStyle]}>
            {viewport.mountedPageIndexes.map((pageIndex) => (
              <View key={pageIndex} style={[styles.page, { top: pageIndex * PAGE_PITCH * scale }]}>
                <HandwritingPage pageIndex={pageIndex} strokes={pages[pageIndex] ?? []} />
              </View>
            ))}
            <ActiveTrace store={store} scale={scale} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.bars}>
        <View style={styles.barContent}>
          <PageBar
            pageIndex={viewport.currentPageIndex}
            pageCount={pageCount}
            onScroll={viewport.scrollByStep}
          />
          <DrawingToolbar store={store} toolKind={toolKind} onToolKindChange={setToolKind} />
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  pages: { position: 'absolute', pointerEvents: 'none' },
  page: { position: 'absolute', width: '100%' },
  bars: { borderTopWidth: SIZES.border, borderTopColor: colors.border, backgroundColor: colors.surface },
  barContent: CONTENT_COLUMN,
}));
