import { HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { clamp } from '@/core/math';
import type { Limits } from '@/core/viewport/scrollLimits';
import type { CanvasTouch, Drag, HitTarget, ViewportMetrics } from '@/types/canvas.types';
import type { Point } from '@/types/chart.types';

/**
 * Every mode but `drag` scrolls the rows. `table` also scrolls the columns, and `timeline` the
 * dates. `summaryDrag` scrolls like `timeline` and explains why the summary bar does not move.
 */
export type PanMode = 'rows' | 'table' | 'timeline' | 'summaryDrag' | 'drag';

export interface PanStart {
  readonly touch: CanvasTouch;
  /** The movement from the first contact to the recognition of the pan. */
  readonly movement: Point;
  /** False for several fingers, a trackpad and a mouse wheel. */
  readonly isSinglePointer: boolean;
  readonly isAfterLongPress: boolean;
  readonly canScrollTable: boolean;
}

const AUTO_SCROLL_EDGE_SIZE = 40;
/** Points per second. */
const MAX_AUTO_SCROLL_SPEED = 600;
const MIN_FLING_SPEED = 80;
/** A fling covers the distance of this many seconds at its initial speed. */
const FLING_SECONDS = 0.5;
/** A cubic ease-out starts at this multiple of its average speed. */
const CUBIC_INITIAL_SLOPE = 3;
/** A fling drops the axis whose speed is below this fraction of the other. */
const MIN_FLING_AXIS_RATIO = 0.35;

export function choosePanMode(start: PanStart): PanMode {
  'worklet';
  const { touch, movement, isAfterLongPress } = start;
  const kind = start.isSinglePointer ? touch.target?.kind : undefined;
  const isVertical = start.isSinglePointer && Math.abs(movement.y) > Math.abs(movement.x);

  if (touch.isInOutline) {
    if (kind !== undefined && isAfterLongPress) return 'drag';
    if (isVertical) return 'rows';
    return start.canScrollTable ? 'table' : 'timeline';
  }
  if (kind === 'linkHandle' || kind === 'annotation' || kind === 'annotationHandle') return 'drag';
  if (kind === undefined || (isVertical && !isAfterLongPress)) return 'timeline';
  return kind === 'summaryBar' ? 'summaryDrag' : 'drag';
}

/** Returns the drag of `target` from `origin` to `pointer`, both in chart coordinates. */
export function computeDrag(
  { kind, id }: HitTarget,
  origin: Point,
  pointer: Point,
  dayWidth: number,
): Drag {
  'worklet';
  const offsetX = pointer.x - origin.x;
  const offsetY = pointer.y - origin.y;
  const dayOffset = Math.round(offsetX / dayWidth);
  const rowIndex = Math.floor(pointer.y / ROW_HEIGHT);
  const isInLowerHalf = pointer.y / ROW_HEIGHT - rowIndex >= 0.5;
  switch (kind) {
    case 'bar':
    case 'summaryBar':
      return { type: 'dates', taskId: id, edge: 'both', dayOffset };
    case 'startHandle':
      return { type: 'dates', taskId: id, edge: 'start', dayOffset };
    case 'endHandle':
      return { type: 'dates', taskId: id, edge: 'end', dayOffset };
    case 'linkHandle':
      return { type: 'link', taskId: id, rowIndex };
    case 'row':
    case 'chevron':
      return { type: 'reorder', taskId: id, rowIndex, isInLowerHalf };
    case 'annotation':
      return { type: 'annotation', annotationId: id, isResize: false, offsetX, offsetY };
    case 'annotationHandle':
      return { type: 'annotation', annotationId: id, isResize: true, offsetX, offsetY };
  }
}

/** An edge zone ends at `origin` at the latest, so a drag that starts in it does not scroll yet. */
function getEdgeSpeed(origin: number, pointer: number, min: number, max: number): number {
  'worklet';
  const startDepth = Math.min(min + AUTO_SCROLL_EDGE_SIZE, origin) - pointer;
  const endDepth = pointer - Math.max(max - AUTO_SCROLL_EDGE_SIZE, origin);
  const depth = Math.max(endDepth, 0) - Math.max(startDepth, 0);
  const ratio = clamp(depth / AUTO_SCROLL_EDGE_SIZE, -1, 1);
  return ratio * Math.abs(ratio) * MAX_AUTO_SCROLL_SPEED;
}

/** Returns points per second. `origin` and `pointer` are canvas coordinates. */
export function getAutoScrollVelocity(
  dragType: Drag['type'],
  origin: Point,
  pointer: Point,
  { outlineWidth, timelineWidth, bodyHeight, bottomInset }: ViewportMetrics,
): Point {
  'worklet';
  const right = outlineWidth + timelineWidth;
  const bottom = HEADER_HEIGHT + bodyHeight - bottomInset;
  return {
    x: dragType === 'reorder' ? 0 : getEdgeSpeed(origin.x, pointer.x, outlineWidth, right),
    y: dragType === 'dates' ? 0 : getEdgeSpeed(origin.y, pointer.y, HEADER_HEIGHT, bottom),
  };
}

/** Returns the scroll velocity that follows the release of a pointer at `pointerVelocity`. */
export function getFlingVelocity(pointerVelocity: Point): Point {
  'worklet';
  const speedX = Math.abs(pointerVelocity.x);
  const speedY = Math.abs(pointerVelocity.y);
  const minSpeed = Math.max(MIN_FLING_SPEED, Math.max(speedX, speedY) * MIN_FLING_AXIS_RATIO);
  return {
    x: speedX < minSpeed ? 0 : -pointerVelocity.x,
    y: speedY < minSpeed ? 0 : -pointerVelocity.y,
  };
}

/** Returns the cubic ease-out that starts at `velocity`, per second, and stops within the limits. */
export function computeDecay(
  value: number,
  velocity: number,
  [min, max]: Limits,
): { target: number; durationMs: number } {
  'worklet';
  if (velocity === 0) return { target: value, durationMs: 0 };
  const target = clamp(value + velocity * FLING_SECONDS, min, max);
  const seconds = CUBIC_INITIAL_SLOPE * Math.abs((target - value) / velocity);
  return { target, durationMs: seconds * 1000 };
}
