import { formatPoint, traceLine, traceRoundedRect } from '@/core/chart/paths';
import { inflateRect } from '@/core/chart/rect';
import type { ChartColors, LayeredPath, Point } from '@/types/chart.types';
import type { TaskStatus } from '@/types/schedule.types';

import { STATUS_ICON_SIZE } from './pageMetrics';

const RING_WIDTH = 1.25;

/** Draws the outline's status icon as paths, since exports cannot load the icon font. */
export function buildStatusIcon(
  status: TaskStatus,
  { x, y }: Point,
  colors: ChartColors,
): LayeredPath[] {
  const traceCircle = (radius: number): string =>
    traceRoundedRect(inflateRect({ x, y, width: 0, height: 0 }, radius), radius);
  const disc = { layer: 0, d: traceCircle(STATUS_ICON_SIZE / 2) };
  const ring = {
    layer: 0,
    d: traceCircle((STATUS_ICON_SIZE - RING_WIDTH) / 2),
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  const glyph = { layer: 1, fill: 'none', stroke: colors.surface, strokeWidth: 1.5 };

  switch (status) {
    case 'notStarted':
      return [{ ...ring, stroke: colors.foregroundDisabled }];
    case 'inProgress':
      return [
        { ...ring, stroke: colors.progressFill },
        {
          layer: 1,
          d: `M${formatPoint(x, y - 3.5)}a3.5 3.5 0 0 1 0 7Z`,
          fill: colors.progressFill,
        },
      ];
    case 'done':
      return [
        { ...disc, fill: colors.progressComplete },
        { ...glyph, d: `M${formatPoint(x - 3, y)}l2 2.2l4 -4.4` },
      ];
    case 'overdue':
      return [
        { ...disc, fill: colors.statusError },
        { ...glyph, d: traceLine(x, y - 3.2, x, y + 0.8) + traceLine(x, y + 1.9, x, y + 3.4) },
      ];
  }
}
