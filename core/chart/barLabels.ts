import { DEFAULT_FONT_SIZE } from '@/core/defaults';
import { clamp } from '@/core/math';
import type {
  BarLabel,
  ChartColors,
  ChartScene,
  ChartText,
  Point,
  Rect,
  RowLayout,
} from '@/types/chart.types';
import type { LabelField } from '@/types/project.types';

import { routeArrow } from './arrowRoute';
import { listOutgoingLinks } from './linkLookup';
import { getDeadlineRect } from './markers';
import { ROW_HEIGHT } from './metrics';
import { formatPoint, roundCoordinate } from './paths';
import { doRectsOverlap } from './rect';
import { formatBarLabel } from './taskFields';
import { estimateTextWidth, getLineHeight, ellipsizeText } from './text';

const LABEL_GAP = 8;
const MAX_LABEL_WIDTH_EM = 22;
/** A label skips an arrow bend up to this far from its bar. Otherwise it sits above the arrow. */
const MAX_BEND_DISTANCE = 110;

/** Returns the field that replaces an empty right label. A custom font needs a text to show it. */
function getFallbackField({ kind, style }: RowLayout['appearance']): LabelField {
  if (kind === 'summary') return 'percentDone';
  if (kind === 'milestone') return 'start';
  const hasCustomFont = style.fontFamily !== 'sans' || style.fontSize !== DEFAULT_FONT_SIZE;
  return hasCustomFont ? 'name' : 'none';
}

function getRightLabelText(scene: ChartScene, { scheduledTask, appearance }: RowLayout): string {
  const { leftLabelField, rightLabelField } = scene.schedule.project;
  const text = formatBarLabel(rightLabelField, scheduledTask, scene);
  if (text !== '' || rightLabelField === 'none') return text;
  const fallbackField = getFallbackField(appearance);
  return fallbackField === leftLabelField
    ? ''
    : formatBarLabel(fallbackField, scheduledTask, scene);
}

/** Positions `fullText` directly beside a bar, in the font of its task. */
export function layOutBarLabel(
  { appearance, bar }: Pick<RowLayout, 'appearance' | 'bar'>,
  side: 'left' | 'right',
  fullText: string,
  colors: ChartColors,
): ChartText {
  const { fontFamily, fontSize } = appearance.style;
  const font = { fontFamily, fontSize, isBold: appearance.kind !== 'task' };
  const text = ellipsizeText(fullText, MAX_LABEL_WIDTH_EM * fontSize, font);
  const width = Math.ceil(estimateTextWidth(text, font));
  const height = getLineHeight(fontSize);
  return {
    text,
    x: side === 'left' ? bar.x - LABEL_GAP - width : bar.x + bar.width + LABEL_GAP,
    y: bar.y + (bar.height - height) / 2,
    width,
    height,
    alignment: side === 'left' ? 'right' : 'left',
    color: appearance.isDimmed ? colors.foregroundDisabled : colors.foregroundSubtle,
    ...font,
  };
}

/** Moves a right label clear of the arrows that leave its bar and of its deadline marker. */
function resolveLabelCollisions(scene: ChartScene, row: RowLayout, label: ChartText): ChartText {
  // Only the leading above the glyphs may leave the row, so the header never clips a large font.
  const maxRise = (ROW_HEIGHT + label.height - label.fontSize) / 2;
  let { x, y } = label;
  for (const linkIndex of listOutgoingLinks(scene, row.rowIndex)) {
    const bend = routeArrow(scene, linkIndex)[1];
    if (bend.x <= label.x + MAX_BEND_DISTANCE) x = Math.max(x, bend.x + LABEL_GAP);
    else y = bend.y - Math.min(label.height, maxRise);
  }
  const movedLabel = { ...label, x, y };
  const deadline = getDeadlineRect(scene, row);
  return deadline && doRectsOverlap(deadline, movedLabel)
    ? { ...movedLabel, x: deadline.x + deadline.width + LABEL_GAP / 2 }
    : movedLabel;
}

/** Returns the labels of a row. `row.bar` and the result are in chart coordinates. */
export function computeBarLabels(scene: ChartScene, row: RowLayout): BarLabel[] {
  const leftText = formatBarLabel(scene.schedule.project.leftLabelField, row.scheduledTask, scene);
  const rightText = getRightLabelText(scene, row);
  const { id } = row.scheduledTask.task;
  const labels: BarLabel[] = [];
  if (leftText !== '') {
    labels.push({ id: `${id}:left`, ...layOutBarLabel(row, 'left', leftText, scene.colors) });
  }
  if (rightText !== '') {
    const label = layOutBarLabel(row, 'right', rightText, scene.colors);
    labels.push({ id: `${id}:right`, ...resolveLabelCollisions(scene, row, label) });
  }
  return labels;
}

/**
 * Returns path commands from the current point `start` to `endY`, with a gap behind each of
 * `labels`, which must be in row order.
 */
export function traceVerticalAroundLabels(
  start: Point,
  endY: number,
  labels: readonly Rect[],
): string {
  const top = Math.min(start.y, endY);
  const bottom = Math.max(start.y, endY);
  const gapEdges = labels
    .filter(({ x, width }) => start.x >= x - 1 && start.x <= x + width)
    .filter(({ y, height }) => y < bottom && y + height > top)
    .flatMap(({ y, height }) => [clamp(y, top, bottom), clamp(y + height, top, bottom)]);
  if (endY < start.y) gapEdges.reverse();
  const commands = gapEdges.map((y, index) =>
    index % 2 === 0 ? `V${roundCoordinate(y)}` : `M${formatPoint(start.x, y)}`,
  );
  return `${commands.join('')}V${roundCoordinate(endY)}`;
}
