import { memoizeLatest } from '@/core/memoize';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import type { ChartLayout, ChartScene, Rect, RowLayout } from '@/types/chart.types';

import { buildArrowPaths } from './arrows';
import { computeBarRect, getBarKind, getRowsInWindow } from './barGeometry';
import { computeBarLabels } from './barLabels';
import { buildBarPaths } from './barShapes';
import { buildMarkerPaths } from './markers';
import { mergePaths } from './paths';
import { toRelativeRect } from './rect';

/** Returns one row with its bar in chart coordinates. */
export function computeRowLayout(scene: ChartScene, rowIndex: number): RowLayout {
  const { taskIndex, isDimmed, isCollapsed } = scene.rows.items[rowIndex];
  const scheduledTask = getScheduledTask(scene.schedule, taskIndex);
  const { task, percentDone } = scheduledTask;
  const kind = getBarKind(scene.schedule, taskIndex);
  // An expanded group leaves the critical outline to its children.
  const isCritical =
    scene.showCriticalPath && scheduledTask.isCritical && (kind !== 'summary' || isCollapsed);
  return {
    rowIndex,
    scheduledTask,
    appearance: { kind, style: task, percentDone, isCritical, isDimmed },
    bar: computeBarRect(scene, kind, scheduledTask, rowIndex),
  };
}

/** Cached because the tiles of one band request the same rows in succession. */
const layOutRows = memoizeLatest(
  (scene: ChartScene, firstRowIndex: number, lastRowIndex: number) => {
    const chartRows = Array.from({ length: lastRowIndex - firstRowIndex + 1 }, (_, offset) =>
      computeRowLayout(scene, firstRowIndex + offset),
    );
    return { chartRows, labels: chartRows.flatMap((row) => computeBarLabels(scene, row)) };
  },
);

/**
 * Returns the arrows, bars, markers and labels inside `window`, a rectangle in chart coordinates.
 * The cost depends on the content of the window, not on the size of the project.
 */
export function computeChartLayout(scene: ChartScene, window: Rect): ChartLayout {
  const { firstRowIndex, lastRowIndex } = getRowsInWindow(scene, window);
  const { chartRows, labels } = layOutRows(scene, firstRowIndex, lastRowIndex);
  const texts = labels
    .filter(({ x, width }) => x + width > window.x && x < window.x + window.width)
    .map((label) => ({ ...label, ...toRelativeRect(label, window) }));
  const rows = chartRows.map((row) => ({ ...row, bar: toRelativeRect(row.bar, window) }));
  const paths = buildArrowPaths(scene, window, texts).concat(
    rows.flatMap((row) => buildBarPaths(row.appearance, row.bar, scene.colors, window.width)),
    rows.flatMap((row) => buildMarkerPaths(scene, row, window)),
  );
  return { rows, paths: mergePaths(paths), texts };
}
