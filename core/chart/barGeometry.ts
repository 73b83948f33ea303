import { hasChildren } from '@/core/outline/tree';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { BarKind, ChartScale, ChartScene, Rect, VerticalSpan } from '@/types/chart.types';
import type { DateRange } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';
import type { RowRange } from '@/types/view.types';

import { BAR_HEIGHT, MILESTONE_SIZE, MIN_BAR_WIDTH, ROW_HEIGHT, SUMMARY_HEIGHT } from './metrics';
import { convertDayToX } from './timeScale';

const HEIGHT_BY_KIND: Record<BarKind, number> = {
  task: BAR_HEIGHT,
  milestone: MILESTONE_SIZE,
  summary: SUMMARY_HEIGHT,
};

/** The space that a row keeps above and below its bar for arrows and the baseline. */
const MIN_BAR_MARGIN = 6;

export function getRowHeight(scale: ChartScale): number {
  return scale.rowHeight ?? ROW_HEIGHT;
}

export function getBarKind({ outline, project }: Schedule, taskIndex: number): BarKind {
  return hasChildren(outline, taskIndex) ? 'summary' : project.tasks[taskIndex].type;
}

/** Returns the bounds of a bar over `dates` in row `rowIndex`, in chart coordinates. */
export function computeBarRect(
  scale: ChartScale,
  kind: BarKind,
  dates: DateRange,
  rowIndex: number,
): Rect {
  const x = convertDayToX(scale, dates.start);
  const rowHeight = getRowHeight(scale);
  const height = Math.min(HEIGHT_BY_KIND[kind], rowHeight - 2 * MIN_BAR_MARGIN);
  const y = rowIndex * rowHeight + (rowHeight - height) / 2;
  if (kind === 'milestone')
    return { x: x + (scale.dayWidth - height) / 2, y, width: height, height };
  const width = Math.max((dates.end - dates.start + 1) * scale.dayWidth, MIN_BAR_WIDTH);
  return { x, y, width, height };
}

/** Returns the bounds of the bar, diamond or bracket of a row, in chart coordinates. */
export function getBarRect(scene: ChartScene, rowIndex: number): Rect {
  const { schedule, rows } = scene;
  const { taskIndex } = rows.items[rowIndex];
  const kind = getBarKind(schedule, taskIndex);
  return computeBarRect(scene, kind, getTaskRange(schedule, taskIndex), rowIndex);
}

export function getRowsInWindow(scene: ChartScene, window: VerticalSpan): RowRange {
  const rowHeight = getRowHeight(scene);
  const endRowIndex = Math.ceil((window.y + window.height) / rowHeight);
  return {
    firstRowIndex: Math.max(Math.floor(window.y / rowHeight), 0),
    lastRowIndex: Math.min(endRowIndex, scene.rows.items.length) - 1,
  };
}
