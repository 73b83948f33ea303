import { HEADER_HEIGHT } from '@/core/chart/metrics';
import { convertToChartPoint } from '@/core/viewport/scrollLimits';
import type {
  CanvasTouch,
  HitMap,
  HitTarget,
  ScrollPosition,
  ViewportMetrics,
} from '@/types/canvas.types';
import type { Point } from '@/types/chart.types';

export interface TimedPoint extends Point {
  /** Milliseconds on a monotonic clock. */
  readonly timestamp: number;
}

export const MAX_DOUBLE_TAP_INTERVAL_MS = 350;
const MAX_DOUBLE_TAP_DISTANCE = 20;

export function findHitTarget(targets: readonly HitTarget[], { x, y }: Point): HitTarget | null {
  'worklet';
  for (const target of targets) {
    const isInside =
      x >= target.x && x < target.x + target.width && y >= target.y && y < target.y + target.height;
    if (isInside) return target;
  }
  return null;
}

export function locateTouch(
  { x, y }: Point,
  hitMap: HitMap,
  position: ScrollPosition,
  metrics: ViewportMetrics,
): CanvasTouch {
  'worklet';
  const canvasPoint = { x, y };
  const chartPoint = convertToChartPoint(canvasPoint, position, metrics);
  const isInOutline = x < metrics.outlineWidth;
  const isInHeader = y < HEADER_HEIGHT;
  const target = isInOutline
    ? findHitTarget(hitMap.outline, { x, y: chartPoint.y })
    : findHitTarget(hitMap.timeline, chartPoint);
  return { canvasPoint, chartPoint, isInOutline, isInHeader, target: isInHeader ? null : target };
}

export function isDoubleTap(previousTap: TimedPoint | null, tap: TimedPoint): boolean {
  'worklet';
  return (
    previousTap !== null &&
    tap.timestamp - previousTap.timestamp <= MAX_DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previousTap.x, tap.y - previousTap.y) <= MAX_DOUBLE_TAP_DISTANCE
  );
}
