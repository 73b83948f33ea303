import { getBarRect } from '@/core/chart/barGeometry';
import { computeBarLabels } from '@/core/chart/barLabels';
import { computeRowLayout } from '@/core/chart/chartLayout';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { ChartScene, Rect } from '@/types/chart.types';
import type { EpochDay } from '@/types/project.types';

export interface EdgeMarker {
  readonly side: 'left' | 'right';
  /** The date of the bar that is nearest to the viewport. */
  readonly day: EpochDay;
}

type Span = Pick<Rect, 'x' | 'width'>;

export const EDGE_MARKER_WIDTH = 88;
/** No label extends farther than this from its bar. */
const MAX_LABEL_DISTANCE = 360;

function getGap(first: Span, second: Span): number {
  return Math.max(first.x - (second.x + second.width), second.x - (first.x + first.width));
}

/** Returns the marker of a row whose bar and labels lie outside `visibleSpan`, otherwise null. */
export function findEdgeMarker(
  scene: ChartScene,
  rowIndex: number,
  visibleSpan: Span,
): EdgeMarker | null {
  const bar = getBarRect(scene, rowIndex);
  const gap = getGap(bar, visibleSpan);
  if (gap < 0) return null;
  if (gap < MAX_LABEL_DISTANCE) {
    const labels = computeBarLabels(scene, computeRowLayout(scene, rowIndex));
    if (labels.some((label) => getGap(label, visibleSpan) < 0)) return null;
  }
  const { start, end } = getTaskRange(scene.schedule, scene.rows.items[rowIndex].taskIndex);
  return bar.x < visibleSpan.x ? { side: 'left', day: end } : { side: 'right', day: start };
}

/** Returns whether the chart coordinate `x` lies on the edge marker of a row. */
export function isOnEdgeMarker(
  scene: ChartScene,
  rowIndex: number,
  visibleSpan: Span,
  x: number,
): boolean {
  const marker = findEdgeMarker(scene, rowIndex, visibleSpan);
  if (!marker) return false;
  const edgeX = marker.side === 'left' ? visibleSpan.x : visibleSpan.x + visibleSpan.width;
  return Math.abs(x - edgeX) <= EDGE_MARKER_WIDTH;
}
