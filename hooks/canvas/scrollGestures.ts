import { Gesture, type PanGesture, type PinchGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { choosePanMode, computeDecay, getFlingVelocity, type PanMode } from '@/core/gestures/pan';
import { clamp } from '@/core/math';
import {
  getLeftDayLimits,
  getTopLimits,
  zoomPosition,
  type Limits,
} from '@/core/viewport/scrollLimits';
import type { Point } from '@/types/chart.types';

import type { DragTracker } from './useDragTracker';
import { locateViewportTouch, TOUCH_SLOP, type TouchState } from './useTouchState';
import { getPosition, offsetPosition, setPosition, type Viewport } from './useViewport';

/** A pinch stretches the rendered chart by up to this ratio before React renders it again. */
const MAX_STRETCH_RATIO = 1.08;

export function scrollWithPointer(viewport: Viewport, mode: PanMode, change: Point): void {
  'worklet';
  const { tableOffset, metrics } = viewport;
  offsetPosition(viewport, mode === 'timeline' ? -change.x : 0, -change.y);
  if (mode === 'table') {
    tableOffset.set(clamp(tableOffset.get() - change.x, 0, metrics.get().maxTableOffset));
  }
}

/** `withDecay` slows down per frame, so its distance would depend on the refresh rate. */
function startDecay(
  value: SharedValue<number>,
  velocity: number,
  limits: Limits,
  decayCount: SharedValue<number>,
): void {
  'worklet';
  const { target, durationMs } = computeDecay(value.get(), velocity, limits);
  if (durationMs === 0) return;
  // The system's scroll views also keep their momentum under Reduce Motion.
  const config = {
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    reduceMotion: ReduceMotion.Never,
  };
  decayCount.set(decayCount.get() + 1);
  value.set(withTiming(target, config, () => decayCount.set(Math.max(decayCount.get() - 1, 0))));
}

function startFling(viewport: Viewport, state: TouchState, pointerVelocity: Point): void {
  'worklet';
  const { x, y } = getFlingVelocity(pointerVelocity);
  const { decayCount } = state;
  const mode = state.panMode.get();
  const metrics = viewport.metrics.get();
  const dayWidth = viewport.dayWidth.get();
  startDecay(viewport.top, y, getTopLimits(metrics), decayCount);
  if (mode === 'timeline') {
    startDecay(viewport.leftDay, x / dayWidth, getLeftDayLimits(metrics, dayWidth), decayCount);
  } else if (mode === 'table') {
    startDecay(viewport.tableOffset, x, [0, metrics.maxTableOffset], decayCount);
  }
}

function beginTouch(viewport: Viewport, state: TouchState, canvasPoint: Point): void {
  'worklet';
  state.didStopFling.set(state.decayCount.get() > 0);
  state.decayCount.set(0);
  cancelAnimation(viewport.leftDay);
  cancelAnimation(viewport.top);
  cancelAnimation(viewport.tableOffset);
  viewport.isRevealActive.set(false);
  state.origin.set(locateViewportTouch(viewport, canvasPoint));
}

/** One pan scrolls the chart and drags its items; `choosePanMode` decides when it starts. */
export function createPanGesture(
  viewport: Viewport,
  state: TouchState,
  { startDrag, moveDrag, endDrag }: DragTracker,
): PanGesture {
  return Gesture.Pan()
    .withTestId('chart-pan')
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onBegin((event) => beginTouch(viewport, state, event))
    .onStart((event) => {
      state.panMode.set('timeline');
      const touch = state.origin.get();
      if (touch === null) return;
      const mode = choosePanMode({
        touch,
        movement: { x: event.x - touch.canvasPoint.x, y: event.y - touch.canvasPoint.y },
        isSinglePointer: event.numberOfPointers === 1,
        isAfterLongPress: state.isAfterLongPress.get(),
        canScrollTable: viewport.metrics.get().maxTableOffset > 0,
      });
      if (mode === 'drag' || mode === 'summaryDrag') startDrag(touch, event);
      if (mode === 'summaryDrag') endDrag(false);
      else state.panMode.set(mode);
    })
    .onChange((event) => {
      if (state.panMode.get() === 'drag' && event.numberOfPointers > 1) {
        endDrag(false);
        state.panMode.set('timeline');
      }
      const mode = state.panMode.get();
      if (mode === 'drag') moveDrag(event);
      else scrollWithPointer(viewport, mode, { x: event.changeX, y: event.changeY });
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (state.panMode.get() === 'drag') endDrag(isCompleted);
      else if (isCompleted) startFling(viewport, state, { x: velocityX, y: velocityY });
    })
    .onFinalize(() => state.isAfterLongPress.set(false));
}

export function createPinchGesture(viewport: Viewport, state: TouchState): PinchGesture {
  const { dayWidth, layoutDayWidth, metrics } = viewport;
  return Gesture.Pinch()
    .withTestId('chart-pinch')
    .onStart(() => state.origin.set(null))
    .onChange(({ scaleChange, focalX }) => {
      const timelineX = Math.max(focalX - metrics.get().outlineWidth, 0);
      const position = zoomPosition(getPosition(viewport), dayWidth.get() * scaleChange, timelineX);
      setPosition(viewport, position);
      const stretch = position.dayWidth / layoutDayWidth.get();
      if (Math.max(stretch, 1 / stretch) > MAX_STRETCH_RATIO) layoutDayWidth.set(position.dayWidth);
    })
    .onEnd(() => layoutDayWidth.set(dayWidth.get()));
}
