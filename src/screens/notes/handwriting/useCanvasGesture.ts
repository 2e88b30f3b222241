import {
  Gesture,
  PointerType,
  type ComposedGesture,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PointerSample } from '../../../domain/handwriting/pointerTrace';
import type { DrawingStore } from '../../../stores/createDrawingStore';
import type { CanvasViewport } from './useCanvasViewport';

/** In screen points: more than a resting palm drifts. */
const SCROLL_ACTIVATION_DISTANCE = 12;

interface CanvasGestureOptions {
  store: DrawingStore;
  viewport: CanvasViewport;
  isFingerDrawing: boolean;
  onPointerDown(sample: PointerSample): void;
}

/**
 * Draws with a stylus, and with one finger when `isFingerDrawing`; other fingers scroll. The two are separate
 * gestures because an iOS recogniser takes one kind of touch at a time, so a palm would lock the stylus out.
 */
export function useCanvasGesture({
  store,
  viewport,
  isFingerDrawing,
  onPointerDown,
}: CanvasGestureOptions): ComposedGesture {
  // A worklet copies what it captures to the UI thread, so these must not capture `store` or `viewport` whole.
  const { moveTrace, endTrace, interruptTrace } = store;
  const { scale, origin, scrollOffset, maxScrollOffset } = viewport;
  const pressure = useSharedValue<number | null>(null);
  const isStylusDown = useSharedValue(false);

  function forwardTouches(event: GestureTouchEvent, handleSample: (sample: PointerSample) => void): void {
    'worklet';
    for (const touch of event.changedTouches) {
      scheduleOnRN(handleSample, {
        pointerId: touch.id,
        isStylus: event.pointerType === PointerType.STYLUS,
        x: (touch.x - origin.left) / scale,
        y: (touch.y - origin.top) / scale + scrollOffset.get(),
        pressure: pressure.get(),
      });
    }
  }

  // Touch events follow each pointer, where a pan's own position averages them; only a pan reports pressure.
  const drawGesture = Gesture.Pan()
    .withTestId('draw')
    .minDistance(0)
    .onTouchesDown((event, stateManager) => {
      if (event.pointerType === PointerType.STYLUS) isStylusDown.set(true);
      if (!isStylusDown.get() && !isFingerDrawing) return stateManager.fail();
      // Assigning the offset stops a scroll that is still coasting.
      scrollOffset.set(scrollOffset.get());
      if (event.numberOfTouches === 1 || event.pointerType === PointerType.STYLUS)
        forwardTouches(event, onPointerDown);
      else if (!isStylusDown.get()) scheduleOnRN(interruptTrace);
    })
    .onTouchesMove((event) => forwardTouches(event, moveTrace))
    .onTouchesUp((event) => forwardTouches(event, endTrace))
    .onUpdate((event) => pressure.set(isStylusDown.get() ? (event.stylusData?.pressure ?? null) : null))
    .onFinalize(() => {
      pressure.set(null);
      isStylusDown.set(false);
      scheduleOnRN(interruptTrace);
    });

  const scrollGesture = Gesture.Pan()
    .minPointers(isFingerDrawing ? 2 : 1)
    .averageTouches(true)
    .activeOffsetY([-SCROLL_ACTIVATION_DISTANCE, SCROLL_ACTIVATION_DISTANCE])
    .onTouchesDown((event, stateManager) => {
      if (event.pointerType === PointerType.STYLUS) stateManager.fail();
    })
    .onChange(({ changeY }) => {
      if (isStylusDown.get()) return;
      scrollOffset.set(Math.min(maxScrollOffset, Math.max(0, scrollOffset.get() - changeY / scale)));
    })
    .onEnd(({ velocityY }) => {
      if (!isStylusDown.get())
        scrollOffset.set(withDecay({ velocity: -velocityY / scale, clamp: [0, maxScrollOffset] }));
    });

  return Gesture.Simultaneous(drawGesture, scrollGesture);
}
