import { HEADER_FONT_SIZE, HEADER_HEIGHT, HEADER_LABEL_PADDING } from '@/core/chart/metrics';
import { traceRect, traceRoundedRect } from '@/core/chart/paths';
import { estimateTextWidth } from '@/core/chart/text';
import { computeTimeHeader, measureUpperCell } from '@/core/chart/timeHeader';
import { getDaysInSpan } from '@/core/chart/timeScale';
import type {
  ChartColors,
  ChartPath,
  ChartScene,
  ChartText,
  Drawing,
  HeaderCell,
  HorizontalSpan,
} from '@/types/chart.types';

import { BODY_FONT, BOLD_FONT } from './pageMetrics';

const UPPER_TIER = { y: 4, height: 20 };
const LOWER_TIER = { y: 25, height: 18 };
const DETAIL_GAP = 2;
const MAX_TODAY_BADGE_WIDTH = 22;
const TODAY_BADGE_RADIUS = 6;
/** Tolerates the floating-point error of a cell that ends exactly on the edge of the page. */
const EDGE_TOLERANCE = 0.5;

/** A period that the page edge cuts keeps its label if the remaining part can hold it. */
function drawUpperLabel(cell: HeaderCell, headerWidth: number, colors: ChartColors): ChartText[] {
  const left = Math.max(cell.x, 0);
  const visibleWidth = Math.min(cell.x + cell.width, headerWidth) - left + EDGE_TOLERANCE;
  if (visibleWidth < measureUpperCell({ ...cell, detail: '' })) return [];
  const font = { ...BOLD_FONT, fontSize: HEADER_FONT_SIZE };
  const label: ChartText = {
    ...font,
    ...UPPER_TIER,
    text: cell.label,
    x: left + HEADER_LABEL_PADDING,
    width: estimateTextWidth(cell.label, font),
    alignment: 'left',
    color: colors.foreground,
  };
  if (visibleWidth < measureUpperCell(cell)) return [label];
  const x = label.x + label.width + DETAIL_GAP;
  return [label, { ...label, text: cell.detail, x, isBold: false, color: colors.foregroundSubtle }];
}

function drawTodayBadge(cell: HeaderCell, colors: ChartColors): ChartPath {
  const width = Math.min(cell.width + 1, MAX_TODAY_BADGE_WIDTH);
  const rect = { ...LOWER_TIER, x: cell.x + (cell.width - width) / 2, width };
  return { d: traceRoundedRect(rect, TODAY_BADGE_RADIUS), fill: colors.action };
}

/** Draws both tiers for `span`, relative to its left edge. */
export function drawTimeHeader(scene: ChartScene, span: HorizontalSpan): Drawing {
  const { colors } = scene;
  const header = computeTimeHeader(scene, getDaysInSpan(scene, span));
  const toRelativeCell = (cell: HeaderCell): HeaderCell => ({ ...cell, x: cell.x - span.x });
  const upperCells = header.upperCells.map(toRelativeCell);
  const lowerCells = header.lowerCells
    .map(toRelativeCell)
    .filter(({ label }) => label !== '')
    .filter(({ x, width }) => x >= -EDGE_TOLERANCE && x + width <= span.width + EDGE_TOLERANCE);

  const colorByTone = {
    default: colors.foregroundSubtle,
    nonWorking: colors.foregroundDisabled,
    today: colors.onAction,
  };
  const lowerLabels = lowerCells.map(({ label, x, width, tone }): ChartText => {
    const font = { ...BODY_FONT, fontSize: header.lowerFontSize, isBold: tone === 'today' };
    const color = colorByTone[tone];
    return { ...font, ...LOWER_TIER, text: label, x, width, alignment: 'center', color };
  });
  const separators = upperCells.map(({ x }) =>
    traceRect({ x, y: 0, width: 1, height: HEADER_HEIGHT }),
  );
  return {
    paths: [
      { d: separators.join(''), fill: colors.gridLine },
      ...lowerCells
        .filter(({ tone }) => tone === 'today')
        .map((cell) => drawTodayBadge(cell, colors)),
    ],
    texts: [
      ...upperCells.flatMap((cell) => drawUpperLabel(cell, span.width, colors)),
      ...lowerLabels,
    ],
  };
}
