import { isWorkingDay } from '@/core/calendar/workCalendar';
import type { ChartPath, ChartScene, Rect } from '@/types/chart.types';

import { getRowHeight, getRowsInWindow } from './barGeometry';
import { traceVerticalAroundLabels } from './barLabels';
import { formatPoint, traceRect } from './paths';
import { listGridPeriods } from './timeHeader';
import { convertDayToX, getDaysInSpan } from './timeScale';

export const TODAY_LINE_WIDTH = 1.5;
const GRID_LINE_WIDTH = 1;
/** Narrower days would turn the shading into a stripe pattern. */
const MIN_SHADED_DAY_WIDTH = 3;

function traceNonWorkingDays(scene: ChartScene, window: Rect): string {
  if (scene.dayWidth < MIN_SHADED_DAY_WIDTH) return '';
  const { calendar } = scene.schedule;
  const { start, end } = getDaysInSpan(scene, window);
  let d = '';
  for (let day = start; day <= end; day++) {
    if (isWorkingDay(calendar, day)) continue;
    const x = convertDayToX(scene, day);
    while (day < end && !isWorkingDay(calendar, day + 1)) day++;
    const width = convertDayToX(scene, day + 1) - x;
    d += traceRect({ x: x - window.x, y: 0, width, height: window.height });
  }
  return d;
}

function tracePeriodLines(scene: ChartScene, window: Rect): string {
  return listGridPeriods(scene, getDaysInSpan(scene, window))
    .map(({ start }) => convertDayToX(scene, start) - window.x)
    .filter((x) => x > -GRID_LINE_WIDTH)
    .map((x) => traceRect({ x, y: 0, width: GRID_LINE_WIDTH, height: window.height }))
    .join('');
}

/** Returns the non-working shading and the period lines, relative to `window`, for any `window.y`. */
export function drawTimeGrid(scene: ChartScene, window: Rect): ChartPath[] {
  return [
    { d: traceNonWorkingDays(scene, window), fill: scene.colors.nonWorkingDay },
    { d: tracePeriodLines(scene, window), fill: scene.colors.gridLine },
  ].filter(({ d }) => d !== '');
}

/** Returns the line at the bottom of each row, relative to `window`. */
export function drawRowLines(scene: ChartScene, window: Rect): ChartPath[] {
  const { firstRowIndex, lastRowIndex } = getRowsInWindow(scene, window);
  let d = '';
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex++) {
    const y = (rowIndex + 1) * getRowHeight(scene) - GRID_LINE_WIDTH - window.y;
    d += traceRect({ x: 0, y, width: window.width, height: GRID_LINE_WIDTH });
  }
  return d === '' ? [] : [{ d, fill: scene.colors.gridLine }];
}

/** Returns the x coordinate of the middle of today, in chart coordinates. */
export function getTodayX(scene: ChartScene): number {
  return convertDayToX(scene, scene.today) + scene.dayWidth / 2;
}

/** Returns the today line relative to `window`, interrupted behind `labels`, if it is inside. */
export function drawTodayLine(
  scene: ChartScene,
  window: Rect,
  labels: readonly Rect[] = [],
): ChartPath[] {
  const x = getTodayX(scene) - window.x;
  if (x < -TODAY_LINE_WIDTH || x > window.width + TODAY_LINE_WIDTH) return [];
  const d = `M${formatPoint(x, 0)}${traceVerticalAroundLabels({ x, y: 0 }, window.height, labels)}`;
  return [{ d, fill: 'none', stroke: scene.colors.progressFill, strokeWidth: TODAY_LINE_WIDTH }];
}
