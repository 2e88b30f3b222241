import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { ERASER_RADIUS } from '../../../domain/handwriting/findErasedStrokes';
import { getBounds } from '../../../domain/handwriting/getBounds';
import { PAGE_PITCH } from '../../../domain/handwriting/pageGeometry';
import { createOutlinePath } from '../../../domain/handwriting/strokeOutline';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useInkColors } from '../../../hooks/useInkColors';
import type { DrawingStore } from '../../../stores/createDrawingStore';

/** In screen points. Bounds snap outwards to this grid, so that most frames need no layout. */
const GRID_SIZE = 32;
const ERASER_RING_THICKNESS = 3;

function snapToGrid(position: number, cellOffset: number): number {
  return (Math.floor(position / GRID_SIZE) + cellOffset) * GRID_SIZE;
}

/**
 * The stroke or eraser under the pointer: the only component that renders while it moves. It has its own small
 * Svg, because a phone repaints a whole Svg when any of its children changes.
 */
export function ActiveTrace({ store, scale }: { store: DrawingStore; scale: number }): ReactElement | null {
  const trace = useStore(store, (state) => state.activeTrace);
  const { colors } = useAppTheme();
  const inkColors = useInkColors();
  if (!trace) return null;

  const { tool, pageIndex } = trace;
  const points = tool.kind === 'pen' ? trace.points : trace.points.slice(-1);
  const bounds = getBounds(points);
  const left = snapToGrid(bounds.left * scale, -1);
  const top = snapToGrid(bounds.top * scale, -1);
  const width = snapToGrid(bounds.right * scale, 2) - left;
  const height = snapToGrid(bounds.bottom * scale, 2) - top;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={[left, top, width, height].map((length) => length / scale).join(' ')}
      style={[styles.overlay, { left, top: top + pageIndex * PAGE_PITCH * scale }]}
    >
      {tool.kind === 'pen' ? (
        <Path d={createOutlinePath({ points, width: tool.width })} fill={inkColors[tool.color]} />
      ) : (
        <Circle
          cx={bounds.left}
          cy={bounds.top}
          r={ERASER_RADIUS}
          fill="none"
          stroke={colors.outline}
          strokeWidth={ERASER_RING_THICKNESS}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute' } });
