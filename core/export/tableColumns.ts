import { CELL_PADDING, formatTaskField } from '@/core/chart/taskFields';
import { estimateTextWidth } from '@/core/chart/text';
import type { Job } from '@/core/job';
import { clamp } from '@/core/math';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import type { ExportSource, TableColumn } from '@/types/export.types';
import type { TaskField } from '@/types/project.types';
import type { ScheduledTask } from '@/types/schedule.types';
import type { RowRange } from '@/types/view.types';

import { BOLD_FONT, STATUS_ICON_SIZE } from './pageMetrics';

/** The space before the first column and after the last. */
export const TABLE_PADDING = 4;
export const STATUS_ICON_GAP = 6;
const INDENT_WIDTH = 12;
const MAX_INDENT_DEPTH = 8;
const MIN_NAME_WIDTH = 120;
const MAX_VALUE_WIDTH = 170;
const ROWS_PER_STEP = 100;

/** Returns the space before the name of a task: its indentation and, for a leaf, its status icon. */
export function getNameInset({ depth, isParent }: ScheduledTask): number {
  const iconWidth = isParent ? 0 : STATUS_ICON_SIZE + STATUS_ICON_GAP;
  return Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH + iconWidth;
}

export function getTableWidth(columns: readonly TableColumn[]): number {
  return columns.reduce((width, column) => width + column.width, 2 * TABLE_PADDING);
}

/** Sizes the visible columns to their content. The name column is included even if it is hidden. */
export function* measureColumns(
  { scene, captions }: ExportSource,
  { firstRowIndex, lastRowIndex }: RowRange,
  maxNameWidth: number,
): Job<TableColumn[]> {
  const { visibleColumns } = scene.schedule.project;
  const fields: readonly TaskField[] = visibleColumns.includes('name')
    ? visibleColumns
    : ['name', ...visibleColumns];
  const titles = fields.map((field) => captions.getColumnTitle(field));
  const widths = titles.map((title) => estimateTextWidth(title, BOLD_FONT));
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex++) {
    const scheduledTask = getScheduledTask(scene.schedule, scene.rows.items[rowIndex].taskIndex);
    fields.forEach((field, index) => {
      const textWidth = estimateTextWidth(formatTaskField(field, scheduledTask, scene), BOLD_FONT);
      const inset = field === 'name' ? getNameInset(scheduledTask) : 0;
      widths[index] = Math.max(widths[index], inset + textWidth);
    });
    if (rowIndex % ROWS_PER_STEP === 0) yield rowIndex / scene.rows.items.length;
  }
  return fields.map((field, index) => {
    const contentWidth =
      field === 'name'
        ? clamp(widths[index], MIN_NAME_WIDTH, maxNameWidth)
        : Math.min(widths[index], MAX_VALUE_WIDTH);
    return { field, title: titles[index], width: Math.ceil(contentWidth) + 2 * CELL_PADDING };
  });
}

/**
 * Splits `columns` into tables that each repeat the name column. The first is at most `firstWidth`
 * wide, and any other at most `otherWidth`.
 */
export function splitColumns(
  columns: readonly TableColumn[],
  firstWidth: number,
  otherWidth: number,
): TableColumn[][] {
  const nameColumns = columns.filter(({ field }) => field === 'name');
  const tables = [[...nameColumns]];
  for (const column of columns.filter(({ field }) => field !== 'name')) {
    const table = tables[tables.length - 1];
    const maxWidth = tables.length === 1 ? firstWidth : otherWidth;
    if (getTableWidth(table) + column.width <= maxWidth) table.push(column);
    else tables.push([...nameColumns, column]);
  }
  return tables.map((table) => columns.filter((column) => table.includes(column)));
}
