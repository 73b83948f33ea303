import { assertWithinLimit } from '../importError';

/** The number of leading non-empty rows that can be title rows or the header row. */
export const HEADER_SEARCH_ROW_COUNT = 30;
/** Cells beyond this column are not read. Only a drawn timeline grid extends that far. */
export const MAX_COLUMN_COUNT = 1024;

/** A non-empty row of a CSV file, of copied cells or of a worksheet. */
export interface TableRow {
  /** The spreadsheet's row number, from 1. */
  readonly rowNumber: number;
  readonly cells: readonly string[];
  /** For each cell of a worksheet, its indent plus the group level of the row. */
  readonly indentLevels?: readonly number[];
}

export interface Table {
  readonly rows: readonly TableRow[];
  /** Absent for a worksheet. */
  readonly delimiter?: string;
  readonly hasOtherSheets?: boolean;
}

export function isFilledCell(cell: string): boolean {
  return cell.trim() !== '';
}

export function getCell(row: TableRow, columnIndex: number): string {
  return row.cells[columnIndex] ?? '';
}

/** Appends `row` to `rows` unless it is empty, and refuses a table past the task limit. */
export function appendRow(rows: TableRow[], row: TableRow): void {
  if (!row.cells.some(isFilledCell)) return;
  rows.push(row);
  assertWithinLimit('taskCount', rows.length - HEADER_SEARCH_ROW_COUNT);
}
