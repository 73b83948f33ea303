import { getBaselineRange } from '@/core/schedule/baseline';
import { isDeadlineMissed } from '@/core/schedule/status';
import type { ChartColors, ChartScene, LayeredPath, Rect, RowLayout } from '@/types/chart.types';

import { computeBarRect, getRowHeight } from './barGeometry';
import { DEADLINE_MARKER_WIDTH } from './metrics';
import { clipRect, LAYERS, tracePolygon, traceRoundedRect } from './paths';
import { toRelativeRect } from './rect';
import { convertDayToX } from './timeScale';

export const BASELINE_HEIGHT = 3;
const BASELINE_GAP = 2.5;
const DEADLINE_MARGIN = 2;
const DEADLINE_HEAD_HEIGHT = 6;
const DEADLINE_STEM_WIDTH = 1.5;

/** Returns the baseline of a row in chart coordinates, or null if none is shown. */
export function getBaselineRect(scene: ChartScene, row: RowLayout): Rect | null {
  const dates = getBaselineRange(row.scheduledTask.task);
  if (!scene.showBaseline || row.appearance.isDimmed || dates === null) return null;
  const { x, y, width, height } = computeBarRect(scene, 'task', dates, row.rowIndex);
  return { x, y: y + height + BASELINE_GAP, width, height: BASELINE_HEIGHT };
}

/** Returns the marker at the end of the deadline day in chart coordinates, or null. */
export function getDeadlineRect(scene: ChartScene, row: RowLayout): Rect | null {
  const { deadline } = row.scheduledTask.task;
  if (deadline === null) return null;
  return {
    x: convertDayToX(scene, deadline + 1) - DEADLINE_MARKER_WIDTH / 2,
    y: row.rowIndex * getRowHeight(scene) + DEADLINE_MARGIN,
    width: DEADLINE_MARKER_WIDTH,
    height: getRowHeight(scene) - 2 * DEADLINE_MARGIN,
  };
}

export function buildBaselinePath(rect: Rect, colors: ChartColors): LayeredPath {
  const d = traceRoundedRect(rect, BASELINE_HEIGHT / 2);
  return { layer: LAYERS.track, d, fill: colors.foregroundDisabled };
}

/** Returns a downward triangle on a stem. */
export function buildDeadlinePath({ x, y, width, height }: Rect, fill: string): LayeredPath {
  const stemLeft = x + (width - DEADLINE_STEM_WIDTH) / 2;
  const stemRight = stemLeft + DEADLINE_STEM_WIDTH;
  const d = tracePolygon([
    [x, y],
    [x + width, y],
    [stemRight, y + DEADLINE_HEAD_HEIGHT],
    [stemRight, y + height],
    [stemLeft, y + height],
    [stemLeft, y + DEADLINE_HEAD_HEIGHT],
  ]);
  return { layer: LAYERS.marker, d, fill };
}

/** Returns the baseline and the deadline marker of a row, relative to `window`. */
export function buildMarkerPaths(scene: ChartScene, row: RowLayout, window: Rect): LayeredPath[] {
  const { colors } = scene;
  const clipToWindow = (rect: Rect | null): Rect | null => {
    const clippedRect = rect && clipRect(toRelativeRect(rect, window), window.width);
    return clippedRect && clippedRect.width >= 1 ? clippedRect : null;
  };
  const paths: LayeredPath[] = [];
  const baseline = clipToWindow(getBaselineRect(scene, row));
  if (baseline) paths.push(buildBaselinePath(baseline, colors));
  const deadline = clipToWindow(getDeadlineRect(scene, row));
  if (deadline) {
    const fill = isDeadlineMissed(row.scheduledTask) ? colors.statusError : colors.foregroundSubtle;
    paths.push(buildDeadlinePath(deadline, fill));
  }
  return paths;
}
