import { parseNumber } from '../values/number';
import { cleanName } from '../values/text';
import { isDateText } from './columnContent';
import { countHeaderFields, type HeaderMatcher } from './headerMatcher';
import { HEADER_SEARCH_ROW_COUNT, isFilledCell, type TableRow } from './table';

/** A data row can contain one header word by chance, as in a task named `Start`. */
export const MIN_HEADER_FIELD_COUNT = 2;

export interface TableLayout {
  /** Null if the table starts with data. */
  readonly headers: readonly string[] | null;
  readonly dataRows: readonly TableRow[];
  /** True if a second table follows, as the resources do in a GanttProject export. */
  readonly hasTrailingTable: boolean;
}

function hasDateOrNumber(row: TableRow): boolean {
  return row.cells.some((cell) => parseNumber(cell.trim()) !== null || isDateText(cell.trim()));
}

function countFilledCells(row: TableRow): number {
  return row.cells.filter(isFilledCell).length;
}

/** Returns the cells before the first one that starts with a digit, such as a timeline heading. */
function getLeadingLabels(row: TableRow): readonly string[] {
  const valueIndex = row.cells.findIndex((cell) => /^\s*\d/.test(cell));
  return valueIndex === -1 ? row.cells : row.cells.slice(0, valueIndex);
}

function scoreHeaderRow(row: TableRow, matcher: HeaderMatcher): number {
  const fieldCount = countHeaderFields(row.cells, matcher);
  const isWeakCandidate = fieldCount === MIN_HEADER_FIELD_COUNT;
  return isWeakCandidate ? countHeaderFields(getLeadingLabels(row), matcher) : fieldCount;
}

function hasNameHeader(row: TableRow, matcher: HeaderMatcher): boolean {
  return getLeadingLabels(row).some((cell) => matcher.findExactField(cell) === 'name');
}

/** Returns the index of the first row that is not a title, which fills far fewer cells. */
function findFirstWideRow(rows: readonly TableRow[]): number {
  const cellCounts = rows.map(countFilledCells);
  const medianCount = [...cellCounts].sort((first, second) => first - second)[rows.length >> 1];
  return cellCounts.findIndex((cellCount) => cellCount > medianCount / 2);
}

function findHeaderIndex(
  rows: readonly TableRow[],
  matcher: HeaderMatcher,
  isHeaderRequired: boolean,
): number | null {
  const scores = rows.map((row) => scoreHeaderRow(row, matcher));
  const bestScore = Math.max(...scores);
  if (bestScore >= MIN_HEADER_FIELD_COUNT) return scores.indexOf(bestScore);

  // With too few known headers, the header is a row of labels above the dates and numbers.
  const firstWideIndex = findFirstWideRow(rows);
  const firstValueIndex = rows.findIndex(
    (row, index) => index >= firstWideIndex && hasDateOrNumber(row),
  );
  const nameHeaderIndex = rows
    .slice(0, firstValueIndex === -1 ? rows.length : firstValueIndex + 1)
    .findIndex((row, index) => index >= firstWideIndex && hasNameHeader(row, matcher));
  if (nameHeaderIndex !== -1) return nameHeaderIndex;
  const isLabelRow = firstValueIndex === -1 ? isHeaderRequired : firstValueIndex > firstWideIndex;
  return isLabelRow ? firstWideIndex : null;
}

function isTrailingHeader(row: TableRow, previousRow: TableRow, matcher: HeaderMatcher): boolean {
  if (row.rowNumber === previousRow.rowNumber + 1) return false;
  const fields = row.cells.map(matcher.findExactField);
  return fields.includes('id') && fields.includes('name');
}

function hasSameCells(row: TableRow, otherRow: TableRow): boolean {
  return row.cells.length > 1 && otherRow.cells.every((cell, index) => cell === row.cells[index]);
}

/** Separates the header and the data from title rows, repeated headers and a second table. */
export function findTableLayout(
  rows: readonly TableRow[],
  matcher: HeaderMatcher,
  isHeaderRequired: boolean,
): TableLayout {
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
  return {
    headers: headerRow.cells.map(cleanName),
    dataRows: trailingIndex === -1 ? bodyRows : bodyRows.slice(0, trailingIndex),
    hasTrailingTable: trailingIndex !== -1,
  };
}
