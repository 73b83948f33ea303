import { cleanName, toKeyword } from '../values/text';
import { TOTAL_LABELS } from '../values/vocabulary';
import { isDateText } from './columnContent';
import type { HeaderMatcher } from './headerMatcher';
import { findHeaderIndex, mergeHeaderRows } from './headerRow';
import { HEADER_SEARCH_ROW_COUNT, isFilledCell, type TableRow } from './table';

export interface TableLayout {
  /** Null if the table starts with data. */
  readonly headers: readonly string[] | null;
  readonly dataRows: readonly TableRow[];
  /** True if a second table follows, as the resources do in a GanttProject export. */
  readonly hasTrailingTable: boolean;
}

function isTrailingHeader(row: TableRow, previousRow: TableRow, matcher: HeaderMatcher): boolean {
  if (row.rowNumber === previousRow.rowNumber + 1) return false;
  const fields = row.cells.map(matcher.findExactField);
  return fields.includes('id') && fields.includes('name');
}

function hasSameCells(row: TableRow, otherRow: TableRow): boolean {
  return row.cells.length > 1 && otherRow.cells.every((cell, index) => cell === row.cells[index]);
}

function removeTotalRow(rows: readonly TableRow[]): readonly TableRow[] {
  const cells = rows.at(-1)?.cells.filter(isFilledCell) ?? [];
  const isTotal =
    cells.length > 1 && TOTAL_LABELS.has(toKeyword(cells[0])) && !cells.some(isDateText);
  return isTotal ? rows.slice(0, -1) : rows;
}

/** Removes the space that follows each delimiter in a file whose header is typed `Name, Start`. */
function removePadding(
  rows: readonly TableRow[],
  { cells: headers }: TableRow,
): readonly TableRow[] {
  const isPadded = headers.length > 1 && headers.slice(1).every((header) => header.startsWith(' '));
  if (!isPadded) return rows;
  return rows.map((row) => ({
    ...row,
    cells: row.cells.map((cell, index) =>
      index > 0 && cell.startsWith(' ') ? cell.slice(1) : cell,
    ),
  }));
}

/** Separates the header and the data from titles, repeated headers, totals and a second table. */
export function findTableLayout(
  sourceRows: readonly TableRow[],
  matcher: HeaderMatcher,
  isHeaderRequired: boolean,
): TableLayout {
  const rows = mergeHeaderRows(sourceRows, matcher);
  const headerIndex = findHeaderIndex(
    rows.slice(0, HEADER_SEARCH_ROW_COUNT),
    matcher,
    isHeaderRequired,
  );
  if (headerIndex === null) return { headers: null, dataRows: rows, hasTrailingTable: false };

  const headerRow = rows[headerIndex];
  const bodyRows = rows.slice(headerIndex + 1).filter((row) => !hasSameCells(row, headerRow));
  const trailingIndex = bodyRows.findIndex(
    (row, index) => index > 0 && isTrailingHeader(row, bodyRows[index - 1], matcher),
  );
  const taskRows = trailingIndex === -1 ? bodyRows : bodyRows.slice(0, trailingIndex);
  return {
    headers: headerRow.cells.map(cleanName),
    dataRows: removePadding(removeTotalRow(taskRows), headerRow),
    hasTrailingTable: trailingIndex !== -1,
  };
}
