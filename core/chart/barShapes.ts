import { clamp } from '@/core/math';
import type {
  BarAppearance,
  BarKind,
  ChartColors,
  ChartPath,
  LayeredPath,
  Rect,
} from '@/types/chart.types';
import type { LineType } from '@/types/project.types';

import { blendColors, getBarColors, type BarColors } from './colors';
import { BAR_RADIUS } from './metrics';
import {
  clipRect,
  formatPoint,
  getShadowRect,
  LAYERS,
  mergePaths,
  roundCoordinate,
  SHADOW_STYLE,
  traceArc,
  tracePolygon,
  traceRoundedRect,
} from './paths';
import { getCenter } from './rect';

const SUMMARY_BEAM_HEIGHT = 8;
const SUMMARY_TIP_WIDTH = 7;
const SUMMARY_TOP_INSET = 2;
const DIAMOND_CORNER_SIZE = 2;
const MIN_PROGRESS_WIDTH = 1;
const DIMMED_OPACITY = 0.35;
export const CRITICAL_STROKE_WIDTH = 2;

const LINE_STYLES: Record<LineType, Partial<ChartPath>> = {
  solid: { strokeWidth: 1.25 },
  dashed: { strokeWidth: 1.75, strokeDasharray: '5 3' },
  dotted: { strokeWidth: 2, strokeDasharray: '0.1 4', strokeLinecap: 'round' },
};

function getBarRadius(bar: Rect): number {
  return Math.min(BAR_RADIUS, bar.width / 3, bar.height / 3);
}

/** Returns the part of a rounded bar to the left of `cutX`. */
function traceBarProgress(bar: Rect, cutX: number): string {
  const { x, y } = bar;
  const bottom = y + bar.height;
  const radius = getBarRadius(bar);
  const getCornerInset = (depth: number): number => radius - Math.sqrt(radius ** 2 - depth ** 2);

  const leftCornerEnd = Math.min(cutX, x + radius);
  const leftInset = getCornerInset(x + radius - leftCornerEnd);
  const leftSide =
    `M${formatPoint(leftCornerEnd, bottom - leftInset)}${traceArc(radius, x, bottom - radius)}` +
    `V${roundCoordinate(y + radius)}${traceArc(radius, leftCornerEnd, y + leftInset)}`;

  const rightCornerStart = x + bar.width - radius;
  if (cutX <= rightCornerStart + MIN_PROGRESS_WIDTH) {
    return `${leftSide}H${roundCoordinate(cutX)}V${roundCoordinate(bottom - leftInset)}Z`;
  }
  const rightInset = getCornerInset(cutX - rightCornerStart);
  return (
    `${leftSide}H${roundCoordinate(rightCornerStart)}${traceArc(radius, cutX, y + rightInset)}` +
    `V${roundCoordinate(bottom - rightInset)}${traceArc(radius, rightCornerStart, bottom)}Z`
  );
}

/** Returns the part of a summary bracket to the left of `cutX`. */
function traceBracket({ x, y, width, height }: Rect, cutX = x + width): string {
  const top = y + SUMMARY_TOP_INSET;
  const beamBottom = top + SUMMARY_BEAM_HEIGHT;
  const tipWidth = Math.min(SUMMARY_TIP_WIDTH, width / 2);
  const getBottomVertex = (vertexX: number): [number, number] => {
    const tipFraction = Math.max(1 - Math.min(vertexX - x, x + width - vertexX) / tipWidth, 0);
    return [vertexX, beamBottom + (top + height - beamBottom) * tipFraction];
  };
  const bottomXs = [x + width - tipWidth, x + tipWidth, x].filter((vertexX) => vertexX < cutX);
  return tracePolygon([[x, top], [cutX, top], ...[cutX, ...bottomXs].map(getBottomVertex)]);
}

function traceDiamond(rect: Rect): string {
  const { x, y } = getCenter(rect);
  const corner = DIAMOND_CORNER_SIZE;
  // A rounded corner reaches halfway to its control point, so the vertices lie outside `rect`.
  const vertex = (rect.width + corner) / 2;
  const edge = vertex - corner;
  const formatOffset = (offsetX: number, offsetY: number): string =>
    formatPoint(x + offsetX, y + offsetY);
  return (
    `M${formatOffset(-corner, -edge)}Q${formatOffset(0, -vertex)} ${formatOffset(corner, -edge)}` +
    `L${formatOffset(edge, -corner)}Q${formatOffset(vertex, 0)} ${formatOffset(edge, corner)}` +
    `L${formatOffset(corner, edge)}Q${formatOffset(0, vertex)} ${formatOffset(-corner, edge)}` +
    `L${formatOffset(-edge, corner)}Q${formatOffset(-vertex, 0)} ${formatOffset(-edge, -corner)}Z`
  );
}

function traceShape(kind: BarKind, rect: Rect): string {
  if (kind === 'milestone') return traceDiamond(rect);
  return kind === 'summary' ? traceBracket(rect) : traceRoundedRect(rect, getBarRadius(rect));
}

function traceProgress(kind: BarKind, rect: Rect, progressX: number): string {
  const cutX = clamp(
    progressX,
    rect.x + MIN_PROGRESS_WIDTH,
    rect.x + rect.width - MIN_PROGRESS_WIDTH,
  );
  return kind === 'summary' ? traceBracket(rect, cutX) : traceBarProgress(rect, cutX);
}

function selectColors({ kind, style, isDimmed }: BarAppearance, colors: ChartColors): BarColors {
  const taskColors = getBarColors(style.color, colors);
  if (kind !== 'summary') return taskColors;
  const dimColor = (color: string): string =>
    isDimmed ? blendColors(color, colors.surface, DIMMED_OPACITY) : color;
  return {
    track: dimColor(colors.summaryTrack),
    progress: dimColor(colors.brand),
    outline: 'none',
    patternedOutline: dimColor(taskColors.outline),
  };
}

/** Returns the unmerged paths of one bar. `bar` is relative to a window of `windowWidth`. */
export function buildBarPaths(
  appearance: BarAppearance,
  bar: Rect,
  colors: ChartColors,
  windowWidth: number,
): LayeredPath[] {
  const { kind, style, percentDone, isCritical } = appearance;
  const rect = clipRect(bar, windowWidth);
  if (rect.width <= 2 * MIN_PROGRESS_WIDTH) return [];

  const { track, progress, outline, patternedOutline } = selectColors(appearance, colors);
  const isFilled = kind === 'milestone' || percentDone === 100;
  const d = traceShape(kind, rect);
  const paths: LayeredPath[] = [
    isFilled
      ? { layer: LAYERS.progress, d, fill: progress }
      : { layer: LAYERS.track, d, fill: track },
  ];
  if (!isFilled && percentDone > 0) {
    const progressX = bar.x + (bar.width * percentDone) / 100;
    paths.push({ layer: LAYERS.progress, d: traceProgress(kind, rect, progressX), fill: progress });
  }
  if (style.shadow) {
    paths.push({ layer: LAYERS.shadow, d: traceShape(kind, getShadowRect(rect)), ...SHADOW_STYLE });
  }

  const line = { layer: LAYERS.outline, d, fill: 'none', ...LINE_STYLES[style.lineType] };
  const stroke = style.lineType === 'solid' ? outline : patternedOutline;
  if (isCritical) {
    paths.push({ ...line, stroke: colors.statusError, strokeWidth: CRITICAL_STROKE_WIDTH });
  } else if (stroke !== 'none') {
    paths.push({ ...line, stroke });
  }
  return paths;
}

/** Returns the paths of one bar outside a chart, such as a style preview or a legend symbol. */
export function drawBar(appearance: BarAppearance, bar: Rect, colors: ChartColors): ChartPath[] {
  return mergePaths(buildBarPaths(appearance, bar, colors, Infinity));
}
