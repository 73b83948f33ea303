import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { PanMode } from '@/core/gestures/pan';
import { locateTouch, type TimedPoint } from '@/core/gestures/touches';
import type { CanvasTouch, HitTarget } from '@/types/canvas.types';
import type { Point } from '@/types/chart.types';

import { getPosition, type Viewport } from './useViewport';

/** The movement, in points, that turns a tap or a long press into a pan. */
export const TOUCH_SLOP = 8;

/** The facts about the current touch that the gestures of the chart share on the UI thread. */
export interface TouchState {
  /** The first contact, or null once a pinch has started. */
  readonly origin: SharedValue<CanvasTouch | null>;
  readonly panMode: SharedValue<PanMode>;
  readonly isAfterLongPress: SharedValue<boolean>;
  /** The number of axes that still have momentum. */
  readonly decayCount: SharedValue<number>;
  readonly didStopFling: SharedValue<boolean>;
  readonly previousTap: SharedValue<TimedPoint | null>;
  readonly pressedRow: SharedValue<HitTarget | null>;
}

export function locateViewportTouch(viewport: Viewport, canvasPoint: Point): CanvasTouch {
  'worklet';
  const { hitMap, metrics } = viewport;
  return locateTouch(canvasPoint, hitMap.get(), getPosition(viewport), metrics.get());
}

export function useTouchState(): TouchState {
  return {
    origin: useSharedValue<CanvasTouch | null>(null),
    panMode: useSharedValue<PanMode>('timeline'),
    isAfterLongPress: useSharedValue(false),
    decayCount: useSharedValue(0),
    didStopFling: useSharedValue(false),
    previousTap: useSharedValue<TimedPoint | null>(null),
    pressedRow: useSharedValue<HitTarget | null>(null),
  };
}
