import { useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeDrag, getAutoScrollVelocity } from '@/core/gestures/pan';
import { convertToChartPoint } from '@/core/viewport/scrollLimits';
import type { CanvasTouch, Drag } from '@/types/canvas.types';
import type { Point } from '@/types/chart.types';

import type { DragHandlers } from './useChartDrag';
import { getPosition, offsetPosition, type Viewport } from './useViewport';

export interface DragMotion {
  readonly origin: CanvasTouch;
  readonly canvasPoint: Point;
  readonly chartPoint: Point;
  readonly drag: Drag;
}

/** The functions are worklets. */
export interface DragTracker {
  /** Keeps its last value after a drop, so the overlays stay still until React removes them. */
  readonly motion: SharedValue<DragMotion | null>;
  readonly startDrag: (origin: CanvasTouch, canvasPoint: Point) => void;
  readonly moveDrag: (canvasPoint: Point) => void;
  readonly endDrag: (shouldDrop: boolean) => void;
}

const MILLISECONDS_PER_SECOND = 1000;
/** Limits the distance that one delayed frame scrolls. */
const MAX_FRAME_DURATION_MS = 50;

function computeMotion(
  viewport: Viewport,
  origin: CanvasTouch,
  { x, y }: Point,
): DragMotion | null {
  'worklet';
  if (origin.target === null) return null;
  const position = getPosition(viewport);
  const chartPoint = convertToChartPoint({ x, y }, position, viewport.metrics.get());
  const drag = computeDrag(origin.target, origin.chartPoint, chartPoint, position.dayWidth);
  return { origin, canvasPoint: { x, y }, chartPoint, drag };
}

/** Follows a drag on the UI thread, scrolls at the edges, and reports each snapped step. */
export function useDragTracker(
  viewport: Viewport,
  { onDragStart, onDragChange, onDrop, onDragCancel }: DragHandlers,
  isAutoScrollEnabled: boolean,
): DragTracker {
  const motion = useSharedValue<DragMotion | null>(null);
  const isActive = useSharedValue(false);

  const startDrag = (origin: CanvasTouch, canvasPoint: Point): void => {
    'worklet';
    const next = computeMotion(viewport, origin, canvasPoint);
    if (next === null) return;
    motion.set(next);
    isActive.set(true);
    scheduleOnRN(onDragStart, next.drag);
  };

  const moveDrag = (canvasPoint: Point): void => {
    'worklet';
    const previous = motion.get();
    const next = previous && computeMotion(viewport, previous.origin, canvasPoint);
    if (!previous || !next || !isActive.get()) return;
    motion.set(next);
    if (JSON.stringify(next.drag) !== JSON.stringify(previous.drag)) {
      scheduleOnRN(onDragChange, next.drag);
    }
  };

  const endDrag = (shouldDrop: boolean): void => {
    'worklet';
    const last = motion.get();
    if (last === null || !isActive.get()) return;
    isActive.set(false);
    if (shouldDrop) scheduleOnRN(onDrop, last.drag);
    else scheduleOnRN(onDragCancel);
  };

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const current = motion.get();
    if (current === null || !isActive.get()) return;
    const { drag, origin, canvasPoint } = current;
    const metrics = viewport.metrics.get();
    const velocity = getAutoScrollVelocity(drag.type, origin.canvasPoint, canvasPoint, metrics);
    if (velocity.x === 0 && velocity.y === 0) return;
    const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
    const seconds = durationMs / MILLISECONDS_PER_SECOND;
    offsetPosition(viewport, velocity.x * seconds, velocity.y * seconds);
    moveDrag(canvasPoint);
  }, false);

  useEffect(() => autoScroll.setActive(isAutoScrollEnabled), [autoScroll, isAutoScrollEnabled]);

  return { motion, startDrag, moveDrag, endDrag };
}
