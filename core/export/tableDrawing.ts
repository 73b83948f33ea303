import { getRowHeight } from '@/core/chart/barGeometry';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import { mergePaths } from '@/core/chart/paths';
import { getCenter } from '@/core/chart/rect';
import { CELL_PADDING, formatTaskField, getColumnAlignment } from '@/core/chart/taskFields';
import { ellipsizeText, estimateTextWidth, wrapText } from '@/core/chart/text';
import { getTaskStatus } from '@/core/schedule/status';
import type { ChartScene, ChartText, Drawing, LayeredPath, RowLayout } from '@/types/chart.types';
import type { TableColumn } from '@/types/export.types';

import { BODY_FONT, BOLD_FONT, SMALL_FONT, STATUS_ICON_SIZE } from './pageMetrics';
import { buildStatusIcon } from './statusIcon';
import { getNameInset, STATUS_ICON_GAP, TABLE_PADDING } from './tableColumns';

type CellPlacement = Pick<ChartText, 'x' | 'width' | 'alignment'>;

const WRAPPED_LINE_HEIGHT = 13;

function layOutCells(columns: readonly TableColumn[]): CellPlacement[] {
  let columnEnd = TABLE_PADDING;
  return columns.map(({ field, width }) => {
    const x = columnEnd + CELL_PADDING;
    columnEnd += width;
    return { x, width: width - 2 * CELL_PADDING, alignment: getColumnAlignment(field) };
  });
}

/** Sets text that is too wide for its cell on two smaller lines, and shortens the second. */
function fitCellText(cell: ChartText): ChartText[] {
  if (estimateTextWidth(cell.text, cell) <= cell.width) return [cell];
  const smallCell = { ...cell, fontSize: SMALL_FONT.fontSize };
  const text = cell.text.trim();
  const [firstLine] = wrapText(text, cell.width, smallCell);
  const secondLine = ellipsizeText(text.slice(firstLine.length).trim(), cell.width, smallCell);
  const lines = secondLine === '' ? [firstLine] : [firstLine, secondLine];
  return lines.map((line, lineIndex) => ({
    ...smallCell,
    text: line,
    y: getCenter(cell).y + (lineIndex - lines.length / 2) * WRAPPED_LINE_HEIGHT,
    height: WRAPPED_LINE_HEIGHT,
  }));
}

export function drawColumnTitles({ colors }: ChartScene, columns: readonly TableColumn[]): Drawing {
  const style = { ...BOLD_FONT, y: 0, height: HEADER_HEIGHT, color: colors.foregroundSubtle };
  const texts = layOutCells(columns).flatMap((placement, index) =>
    fitCellText({ ...style, ...placement, text: columns[index].title }),
  );
  return { paths: [], texts };
}

/** Draws the cells of `rows` at the height of their bars. */
export function drawTableRows(
  scene: ChartScene,
  columns: readonly TableColumn[],
  rows: readonly RowLayout[],
): Drawing {
  const { colors, today } = scene;
  const placements = layOutCells(columns);
  const height = getRowHeight(scene);
  const icons: LayeredPath[] = [];

  function drawName({ scheduledTask, appearance }: RowLayout, cell: ChartText): ChartText {
    const { isParent } = scheduledTask;
    const inset = getNameInset(scheduledTask);
    const x = cell.x + inset;
    if (!isParent) {
      const center = { x: x - STATUS_ICON_GAP - STATUS_ICON_SIZE / 2, y: getCenter(cell).y };
      icons.push(...buildStatusIcon(getTaskStatus(scheduledTask, today), center, colors));
    }
    const color = appearance.isDimmed ? cell.color : colors.foreground;
    return { ...cell, x, width: cell.width - inset, color, isBold: isParent };
  }

  const texts = rows.flatMap((row) => {
    const color = row.appearance.isDimmed ? colors.foregroundDisabled : colors.foregroundSubtle;
    const style = { ...BODY_FONT, y: getCenter(row.bar).y - height / 2, height, color };
    return columns.flatMap(({ field }, index) => {
      const text = formatTaskField(field, row.scheduledTask, scene);
      const cell = { ...style, ...placements[index], text };
      return fitCellText(field === 'name' ? drawName(row, cell) : cell);
    });
  });
  return { paths: mergePaths(icons), texts };
}
