import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Gesture Handler's `TouchEventType`, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

/** Gives the canvas a phone's size, since the test renderer has no layout. */
export async function layOutCanvas(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: 560 };
  fireEvent(await screen.findByTestId('handwriting-canvas'), 'layout', { nativeEvent: { layout } });
}

/** Emits the native event for one finger at a position on the canvas. */
export async function fireTouch(phase: keyof typeof TOUCH_EVENT_TYPES, x: number, y: number): Promise<void> {
  // Gesture Handler attaches the callbacks of the latest render in a setImmediate.
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
  const touches = [{ id: 0, x, y, absoluteX: x, absoluteY: y }];
  await act(async () =>
    DeviceEventEmitter.emit('onGestureHandlerEvent', {
      handlerTag: getByGestureTestId('draw').handlerTag,
      eventType: TOUCH_EVENT_TYPES[phase],
      pointerType: PointerType.TOUCH,
      numberOfTouches: 1,
      allTouches: touches,
      changedTouches: touches,
    }),
  );
}

/** Draws a horizontal line with a finger. */
export async function drawStroke(y: number): Promise<void> {
  await fireTouch('down', 20, y);
  await fireTouch('move', 100, y);
  await fireTouch('up', 200, y);
}
