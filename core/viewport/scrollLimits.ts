// A worklet captures its callees when it is defined, so each function precedes its callers.
import { HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { MAX_DAY_WIDTH, MIN_DAY_WIDTH } from '@/core/chart/timeScale';
import { clamp } from '@/core/math';
import type { ScrollPosition, ViewportMetrics } from '@/types/canvas.types';
import type { Point, Rect } from '@/types/chart.types';

export type Limits = [min: number, max: number];

export interface ScrollThumb {
  readonly scrollOffset: number;
  /** The distance from the start of the track. */
  readonly start: number;
  readonly length: number;
}

/** The space before the first and after the last bar, which holds the longest label. */
const MIN_SIDE_MARGIN = 280;
const SIDE_MARGIN_RATIO = 0.75;
const BOTTOM_MARGIN = ROW_HEIGHT;
const MIN_THUMB_LENGTH = 32;

export function getLeftDayLimits(metrics: ViewportMetrics, dayWidth: number): Limits {
  'worklet';
  const { contentDates, timelineWidth } = metrics;
  const margin = Math.max(timelineWidth * SIDE_MARGIN_RATIO, MIN_SIDE_MARGIN);
  const lastLeftDay = contentDates.end + 1 + (margin - timelineWidth) / dayWidth;
  return [contentDates.start - margin / dayWidth, Math.max(lastLeftDay, contentDates.start)];
}

export function getTopLimits({ contentHeight, bodyHeight, bottomInset }: ViewportMetrics): Limits {
  'worklet';
  return [0, Math.max(contentHeight + BOTTOM_MARGIN + bottomInset - bodyHeight, 0)];
}

export function clampPosition(position: ScrollPosition, metrics: ViewportMetrics): ScrollPosition {
  'worklet';
  const [minLeftDay, maxLeftDay] = getLeftDayLimits(metrics, position.dayWidth);
  const [minTop, maxTop] = getTopLimits(metrics);
  return {
    leftDay: clamp(position.leftDay, minLeftDay, maxLeftDay),
    top: clamp(position.top, minTop, maxTop),
    dayWidth: position.dayWidth,
  };
}

/** Keeps the date at `focalX`, which is measured from the left edge of the timeline. */
export function zoomPosition(
  position: ScrollPosition,
  requestedDayWidth: number,
  focalX: number,
): ScrollPosition {
  'worklet';
  // A pinch whose fingers meet reports a scale change of 0, NaN or Infinity.
  if (!Number.isFinite(requestedDayWidth) || requestedDayWidth <= 0) return position;
  const dayWidth = clamp(requestedDayWidth, MIN_DAY_WIDTH, MAX_DAY_WIDTH);
  const focalDay = position.leftDay + focalX / position.dayWidth;
  return { leftDay: focalDay - focalX / dayWidth, top: position.top, dayWidth };
}

/** Returns the visible part of the timeline in chart coordinates. */
export function getVisibleRect(position: ScrollPosition, metrics: ViewportMetrics): Rect {
  'worklet';
  return {
    x: (position.leftDay - metrics.originDay) * position.dayWidth,
    y: position.top,
    width: metrics.timelineWidth,
    height: metrics.bodyHeight - metrics.bottomInset,
  };
}

export function convertToChartPoint(
  canvasPoint: Point,
  position: ScrollPosition,
  metrics: ViewportMetrics,
): Point {
  'worklet';
  const { x, y } = getVisibleRect(position, metrics);
  return { x: x + canvasPoint.x - metrics.outlineWidth, y: y + canvasPoint.y - HEADER_HEIGHT };
}

/** Returns the scroll indicator of a viewport that is `trackLength` long. All values are points. */
export function computeThumb(
  scrollOffset: number,
  [min, max]: Limits,
  trackLength: number,
): ScrollThumb {
  'worklet';
  const range = max - min;
  if (range <= 0 || trackLength <= MIN_THUMB_LENGTH) return { scrollOffset, start: 0, length: 0 };
  const length = Math.max((trackLength * trackLength) / (trackLength + range), MIN_THUMB_LENGTH);
  const start = clamp((scrollOffset - min) / range, 0, 1) * (trackLength - length);
  return { scrollOffset, start, length };
}
