import { getBarRect } from '@/core/chart/barGeometry';
import { convertXToDay } from '@/core/chart/timeScale';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { ChartScene, HorizontalSpan } from '@/types/chart.types';
import type { EpochDay } from '@/types/project.types';

export type Side = 'left' | 'right';

interface EdgeMarker {
  readonly side: Side;
  /** The date of the bar that is nearest to the viewport. */
  readonly day: EpochDay;
  /** True if `day` is so far from the viewport that it needs its year. */
  readonly isDistant: boolean;
}

const EDGE_MARKER_WIDTH = 96;
const MIN_DISTANT_DAY_COUNT = 270;

/** Returns the side of `visibleSpan` beyond which `bar` lies, or null if any of it is visible. */
export function getOffScreenSide(bar: HorizontalSpan, visibleSpan: HorizontalSpan): Side | null {
  if (bar.x + bar.width <= visibleSpan.x) return 'left';
  return bar.x >= visibleSpan.x + visibleSpan.width ? 'right' : null;
}

export function findEdgeMarker(
  scene: ChartScene,
  rowIndex: number,
  visibleSpan: HorizontalSpan,
): EdgeMarker | null {
  const side = getOffScreenSide(getBarRect(scene, rowIndex), visibleSpan);
  if (side === null) return null;
  const { start, end } = getTaskRange(scene.schedule, scene.rows.items[rowIndex].taskIndex);
  const day = side === 'left' ? end : start;
  const isDistant = Math.abs(day - convertXToDay(scene, visibleSpan.x)) >= MIN_DISTANT_DAY_COUNT;
  return { side, day, isDistant };
}

/** Returns whether the chart coordinate `x` lies on the edge marker of a row. */
export function isOnEdgeMarker(
  scene: ChartScene,
  rowIndex: number,
  visibleSpan: HorizontalSpan,
  x: number,
): boolean {
  const marker = findEdgeMarker(scene, rowIndex, visibleSpan);
  if (!marker) return false;
  const edgeX = marker.side === 'left' ? visibleSpan.x : visibleSpan.x + visibleSpan.width;
  return Math.abs(x - edgeX) <= EDGE_MARKER_WIDTH;
}
