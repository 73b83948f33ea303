import { Gesture, type LongPressGesture, type TapGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { isDoubleTap } from '@/core/gestures/touches';
import type { CanvasTouch } from '@/types/canvas.types';

import type { PressHandlers } from './usePressHandlers';
import { locateViewportTouch, TOUCH_SLOP, type TouchState } from './useTouchState';
import type { Viewport } from './useViewport';

const LONG_PRESS_DURATION_MS = 400;

/** One gesture reports single and double taps, so a single tap does not wait for a second one. */
export function createTapGesture(
  viewport: Viewport,
  { didStopFling, previousTap, pressedRow }: TouchState,
  onTap: (touch: CanvasTouch, isDoubleTap: boolean) => void,
): TapGesture {
  return Gesture.Tap()
    .withTestId('chart-tap')
    .maxDistance(TOUCH_SLOP)
    .onBegin((event) => {
      const { isInOutline, target } = locateViewportTouch(viewport, event);
      if (isInOutline) pressedRow.set(target);
    })
    .onStart(({ x, y }) => {
      const touch = locateViewportTouch(viewport, { x, y });
      if (didStopFling.get() || touch.isInHeader) return;
      const tap = { x, y, timestamp: performance.now() };
      scheduleOnRN(onTap, touch, isDoubleTap(previousTap.get(), tap));
      previousTap.set(tap);
    })
    .onFinalize(() => pressedRow.set(null));
}

export function createLongPressGesture(
  viewport: Viewport,
  { isAfterLongPress }: TouchState,
  onLongPress: PressHandlers['onLongPress'],
): LongPressGesture {
  return Gesture.LongPress()
    .withTestId('chart-long-press')
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => {
      const { target } = locateViewportTouch(viewport, event);
      if (target === null) return;
      isAfterLongPress.set(true);
      scheduleOnRN(onLongPress, target);
    });
}
