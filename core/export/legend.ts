import { CRITICAL_STROKE_WIDTH } from '@/core/chart/barShapes';
import { getTodayX, TODAY_LINE_WIDTH } from '@/core/chart/grid';
import { BASELINE_HEIGHT, buildBaselinePath, buildDeadlinePath } from '@/core/chart/markers';
import { DEADLINE_MARKER_WIDTH } from '@/core/chart/metrics';
import { traceRect, traceRoundedRect } from '@/core/chart/paths';
import { estimateTextWidth } from '@/core/chart/text';
import { hasBaseline } from '@/core/schedule/baseline';
import type {
  ChartColors,
  ChartPath,
  ChartScene,
  ChartText,
  Drawing,
  Point,
  Rect,
} from '@/types/chart.types';
import type { ExportLayout, ExportPage, LegendSymbol } from '@/types/export.types';
import { TASK_STATUSES } from '@/types/schedule.types';

import { SMALL_FONT } from './pageMetrics';
import { buildStatusIcon } from './statusIcon';

const SYMBOL_WIDTH = 16;
const LABEL_OFFSET = SYMBOL_WIDTH + 5;
const ENTRY_GAP = 12;

/** Returns the symbols that the chart uses, those that most need explaining first. */
export function listLegendSymbols(scene: ChartScene, pages: readonly ExportPage[]): LegendSymbol[] {
  const { project } = scene.schedule;
  const todayX = getTodayX(scene);
  const symbols: LegendSymbol[] = [];
  if (scene.showCriticalPath) symbols.push('criticalPath');
  if (scene.showBaseline && hasBaseline(project)) symbols.push('baseline');
  if (project.tasks.some(({ deadline }) => deadline !== null)) symbols.push('deadline');
  if (pages.some(({ window }) => todayX >= window.x && todayX < window.x + window.width)) {
    symbols.push('today');
  }
  return [...symbols, ...TASK_STATUSES];
}

function drawSymbol(symbol: LegendSymbol, center: Point, colors: ChartColors): ChartPath[] {
  const centerRect = (width: number, height: number): Rect => ({
    x: center.x - width / 2,
    y: center.y - height / 2,
    width,
    height,
  });
  switch (symbol) {
    case 'criticalPath': {
      const d = traceRoundedRect(centerRect(SYMBOL_WIDTH - CRITICAL_STROKE_WIDTH, 9), 3);
      return [{ d, fill: 'none', stroke: colors.statusError, strokeWidth: CRITICAL_STROKE_WIDTH }];
    }
    case 'baseline':
      return [buildBaselinePath(centerRect(SYMBOL_WIDTH, BASELINE_HEIGHT), colors)];
    case 'deadline':
      return [buildDeadlinePath(centerRect(DEADLINE_MARKER_WIDTH, 14), colors.foregroundSubtle)];
    case 'today':
      return [{ d: traceRect(centerRect(TODAY_LINE_WIDTH, 14)), fill: colors.progressFill }];
    default:
      return buildStatusIcon(symbol, center, colors);
  }
}

/** Draws as many entries as fit on one line inside `bounds`. */
export function drawLegend(
  { scene, captions, legendSymbols }: ExportLayout,
  bounds: Rect,
): Drawing {
  const paths: ChartPath[] = [];
  const texts: ChartText[] = [];
  let { x } = bounds;
  for (const symbol of legendSymbols) {
    const text = captions.getLegendLabel(symbol);
    const labelRect = {
      ...bounds,
      x: x + LABEL_OFFSET,
      width: estimateTextWidth(text, SMALL_FONT),
    };
    if (labelRect.x + labelRect.width > bounds.x + bounds.width) break;
    const center = { x: x + SYMBOL_WIDTH / 2, y: bounds.y + bounds.height / 2 };
    paths.push(...drawSymbol(symbol, center, scene.colors));
    texts.push({
      ...labelRect,
      ...SMALL_FONT,
      text,
      alignment: 'left',
      color: scene.colors.foregroundSubtle,
    });
    x = labelRect.x + labelRect.width + ENTRY_GAP;
  }
  return { paths, texts };
}
