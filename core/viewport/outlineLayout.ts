import type { OutlineColumn, OutlineLayout } from '@/types/canvas.types';

export const COMPACT_OUTLINE_WIDTH = 140;

const WIDE_NAME_WIDTH = 168;
const MAX_DEFAULT_WIDTH_RATIO = 0.45;
/** The name takes at least this fraction of the outline, so a wider outline shows more of it. */
const MIN_NAME_RATIO = 0.36;
/** The name narrows by up to this width if the table then needs no scrolling. */
const MAX_NAME_SHRINKAGE = 20;
/** The space before the first and after the last column. */
export const TABLE_PADDING = 6;
/** A pane that is narrower than this closes when the divider is released. */
const MIN_PANE_WIDTH = 64;
const ROW_START_PADDING = 6;
const INDENT_WIDTH = 10;
const MAX_INDENT_RATIO = 0.4;

export function sumWidths(columns: readonly OutlineColumn[]): number {
  return columns.reduce((total, { width }) => total + width, 0);
}

function getPaddedWidth(columns: readonly OutlineColumn[]): number {
  return columns.length > 0 ? sumWidths(columns) + TABLE_PADDING : 0;
}

/** Returns the width of the name and as many whole columns as leave most of a wide canvas free. */
export function getWideOutlineWidth(
  columns: readonly OutlineColumn[],
  canvasWidth: number,
): number {
  let columnsWidth = 2 * TABLE_PADDING;
  let outlineWidth = COMPACT_OUTLINE_WIDTH;
  for (const { width } of columns.filter(({ field }) => field !== 'name')) {
    columnsWidth += width;
    const nextWidth = Math.max(
      columnsWidth + COMPACT_OUTLINE_WIDTH,
      columnsWidth / (1 - MIN_NAME_RATIO),
    );
    if (nextWidth > canvasWidth * MAX_DEFAULT_WIDTH_RATIO) return outlineWidth;
    outlineWidth = Math.floor(nextWidth);
  }
  return Math.max(outlineWidth, columnsWidth + WIDE_NAME_WIDTH);
}

export function snapOutlineWidth(width: number, canvasWidth: number): number {
  if (width < MIN_PANE_WIDTH) return 0;
  return width > canvasWidth - MIN_PANE_WIDTH ? canvasWidth : Math.round(width);
}

/** Pins the name. The columns before it are pinned too if they fit, and scroll otherwise. */
export function computeOutlineLayout(
  columns: readonly OutlineColumn[],
  width: number,
): OutlineLayout {
  const nameIndex = columns.findIndex(({ field }) => field === 'name');
  const otherColumns = columns.filter(({ field }) => field !== 'name');
  const precedingColumns = otherColumns.slice(0, Math.max(nameIndex, 0));
  const minNameWidth = Math.max(COMPACT_OUTLINE_WIDTH, Math.floor(width * MIN_NAME_RATIO));
  const availableWidth = width - minNameWidth;
  const canPinPreceding =
    sumWidths(otherColumns) <= availableWidth || sumWidths(precedingColumns) <= availableWidth / 2;

  const leadingColumns = canPinPreceding ? precedingColumns : [];
  const scrollingColumns = otherColumns.slice(leadingColumns.length);
  const nameX = getPaddedWidth(leadingColumns);
  const contentWidth = getPaddedWidth(scrollingColumns);
  const remainingWidth = width - nameX - contentWidth;
  const canFitAll = remainingWidth >= minNameWidth - MAX_NAME_SHRINKAGE;
  const nameWidth = canFitAll ? remainingWidth : Math.min(minNameWidth, width - nameX);
  const tableWidth = width - nameX - nameWidth;
  const maxTableOffset = tableWidth > 0 ? contentWidth - tableWidth : 0;
  return { width, leadingColumns, nameX, nameWidth, scrollingColumns, tableWidth, maxTableOffset };
}

/** Returns the space before the icon of a row. Deep levels stop indenting, so the name shows. */
export function getRowIndent(depth: number, nameWidth: number): number {
  return ROW_START_PADDING + Math.min(depth * INDENT_WIDTH, nameWidth * MAX_INDENT_RATIO);
}
