import { parseNumber } from '../values/number';
import { isDateText } from './columnContent';
import { countHeaderFields, type HeaderMatcher } from './headerMatcher';
import { getCell, HEADER_SEARCH_ROW_COUNT, isFilledCell, type TableRow } from './table';

/** A data row can contain one header word by chance, as in a task named `Start`. */
export const MIN_HEADER_FIELD_COUNT = 2;

function isDateCell(cell: string): boolean {
  return isDateText(cell.trim());
}

function isDateOrNumber(cell: string): boolean {
  return parseNumber(cell.trim()) !== null || isDateCell(cell);
}

/** True if a date of the row is part of a column of dates, unlike the heading of a timeline. */
function isDatedDataRow(rows: readonly TableRow[], rowIndex: number): boolean {
  const adjacentRow = rows[rowIndex + 1] ?? rows[rowIndex - 1] ?? rows[rowIndex];
  return rows[rowIndex].cells.some(
    (cell, columnIndex) => isDateCell(cell) && isDateCell(getCell(adjacentRow, columnIndex)),
  );
}

function hasLabelAboveValue(row: TableRow, valueRow: TableRow): boolean {
  return valueRow.cells.some(
    (cell, columnIndex) => isDateOrNumber(cell) && isFilledCell(getCell(row, columnIndex)),
  );
}

function countFilledCells(row: TableRow): number {
  return row.cells.filter(isFilledCell).length;
}

/** Returns the cells before the first one that starts with a digit, such as a timeline heading. */
function getLeadingLabels(row: TableRow): readonly string[] {
  const valueIndex = row.cells.findIndex((cell) => /^\s*\d/.test(cell));
  return valueIndex === -1 ? row.cells : row.cells.slice(0, valueIndex);
}

function scoreHeaderRow(
  rows: readonly TableRow[],
  rowIndex: number,
  matcher: HeaderMatcher,
): number {
  const row = rows[rowIndex];
  const fieldCount = countHeaderFields(row.cells, matcher);
  if (fieldCount !== MIN_HEADER_FIELD_COUNT) return fieldCount;
  return isDatedDataRow(rows, rowIndex) ? 0 : countHeaderFields(getLeadingLabels(row), matcher);
}

function hasNameHeader(row: TableRow, matcher: HeaderMatcher): boolean {
  return getLeadingLabels(row).some((cell) => matcher.findExactField(cell) === 'name');
}

/** Returns the index of the first row that is not a title, which fills far fewer cells. */
function findFirstWideRow(rows: readonly TableRow[]): number {
  const cellCounts = rows.map(countFilledCells);
  const middleIndex = Math.floor(rows.length / 2);
  const medianCount = [...cellCounts].sort((first, second) => first - second)[middleIndex];
  return cellCounts.findIndex((cellCount) => cellCount > medianCount / 2);
}

/** Returns null if the table starts with data. */
export function findHeaderIndex(
  rows: readonly TableRow[],
  matcher: HeaderMatcher,
  isHeaderRequired: boolean,
): number | null {
  const scores = rows.map((_row, index) => scoreHeaderRow(rows, index, matcher));
  const bestScore = Math.max(...scores);
  if (bestScore >= MIN_HEADER_FIELD_COUNT) return scores.indexOf(bestScore);

  // With too few known headers, the header is a row of labels above the dates and numbers.
  const firstWideIndex = findFirstWideRow(rows);
  const firstValueIndex = rows.findIndex(
    (row, index) => index >= firstWideIndex && row.cells.some(isDateOrNumber),
  );
  const nameHeaderIndex = rows
    .slice(0, firstValueIndex === -1 ? rows.length : firstValueIndex + 1)
    .findIndex(
      (row, index) =>
        index >= firstWideIndex && hasNameHeader(row, matcher) && !isDatedDataRow(rows, index),
    );
  if (nameHeaderIndex !== -1) return nameHeaderIndex;
  if (firstValueIndex === -1) return isHeaderRequired ? firstWideIndex : null;
  const isLabelRow =
    firstValueIndex > firstWideIndex &&
    hasLabelAboveValue(rows[firstWideIndex], rows[firstValueIndex]);
  return isLabelRow ? firstWideIndex : null;
}

/** True for the lower half of a two-row header, such as `Start` and `End` below `Planned`. */
function isSubheaderRow(row: TableRow, headerRow: TableRow, matcher: HeaderMatcher): boolean {
  const fields = getLeadingLabels(row)
    .flatMap(matcher.findMatches)
    .map(({ field }) => field);
  const firstHeaderIndex = headerRow.cells.findIndex(isFilledCell);
  return (
    row.rowNumber === headerRow.rowNumber + 1 &&
    !isFilledCell(getCell(row, firstHeaderIndex)) &&
    countFilledCells(row) > 1 &&
    fields.includes('start') &&
    fields.includes('end')
  );
}

/** Joins the first two-row header among `rows` into one row, preferring the lower labels. */
export function mergeHeaderRows(
  rows: readonly TableRow[],
  matcher: HeaderMatcher,
): readonly TableRow[] {
  const upperIndex = rows
    .slice(1, HEADER_SEARCH_ROW_COUNT)
    .findIndex(
      (row, index) =>
        hasNameHeader(rows[index], matcher) && isSubheaderRow(row, rows[index], matcher),
    );
  if (upperIndex === -1) return rows;
  const [upperRow, lowerRow] = rows.slice(upperIndex, upperIndex + 2);
  const cells = Array.from(
    { length: Math.max(upperRow.cells.length, lowerRow.cells.length) },
    (_cell, index) => getCell(lowerRow, index).trim() || getCell(upperRow, index),
  );
  return rows.slice(0, upperIndex).concat({ ...lowerRow, cells }, rows.slice(upperIndex + 2));
}
