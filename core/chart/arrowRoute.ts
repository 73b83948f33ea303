import type { ChartScene, Point, Rect } from '@/types/chart.types';

import { getBarKind, getBarRect, getRowHeight } from './barGeometry';
import { MIN_BAR_WIDTH } from './metrics';
import { getCenter } from './rect';

/** The distance from the start of a bar to the point where an arrow enters it. */
const ENTRY_INSET = 8;
/** The length of the first segment of an arrow that has to turn back. */
const EXIT_LENGTH = 8;
const TIP_GAP = 1;

function isMilestoneRow({ schedule, rows }: ChartScene, rowIndex: number): boolean {
  return getBarKind(schedule, rows.items[rowIndex].taskIndex) === 'milestone';
}

function getEntryX(target: Rect, isMilestone: boolean): number {
  return target.x + (isMilestone ? target.width / 2 : Math.min(ENTRY_INSET, target.width / 2));
}

/**
 * Returns the vertices of the arrow of a link whose ends are in different visible rows, in chart
 * coordinates. The first segment is horizontal and may have no length; the last is vertical.
 */
export function routeArrow(scene: ChartScene, linkIndex: number): Point[] {
  const { schedule, rows, dayWidth } = scene;
  const sourceRow = rows.rowIndexByTaskIndex[schedule.graph.fromIndices[linkIndex]];
  const targetRow = rows.rowIndexByTaskIndex[schedule.graph.toIndices[linkIndex]];
  const source = getBarRect(scene, sourceRow);
  const target = getBarRect(scene, targetRow);
  const isDownward = targetRow > sourceRow;
  const tipY = isDownward ? target.y - TIP_GAP : target.y + target.height + TIP_GAP;

  const sourceCenter = getCenter(source);
  const isFromMilestone = isMilestoneRow(scene, sourceRow);
  const start = isFromMilestone ? sourceCenter : { x: source.x + source.width, y: sourceCenter.y };
  const isTargetOnSameDay =
    isFromMilestone &&
    start.x >= target.x &&
    start.x <= target.x + Math.min(dayWidth, target.width);
  const isToMilestone = isMilestoneRow(scene, targetRow);
  const entryX = isTargetOnSameDay && !isToMilestone ? start.x : getEntryX(target, isToMilestone);
  const tip = { x: entryX, y: tipY };
  if (entryX >= start.x - MIN_BAR_WIDTH) return [start, { x: entryX, y: start.y }, tip];

  // The successor starts before the predecessor ends, so the arrow returns between the rows.
  const exitX = source.x + source.width + EXIT_LENGTH;
  const gutterY = (isDownward ? sourceRow + 1 : sourceRow) * getRowHeight(scene);
  return [
    start,
    { x: exitX, y: start.y },
    { x: exitX, y: gutterY },
    { x: entryX, y: gutterY },
    tip,
  ];
}
