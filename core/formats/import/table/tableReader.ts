import { scaleProgress, type Job } from '@/core/job';
import type {
  DateOrderDecision,
  ImportColumn,
  ImportOptions,
  ImportWarning,
} from '@/types/import.types';

import { ImportError } from '../importError';
import { createRowWarning, type ImportPlan, type ImportRow } from '../importPlan';
import { decideDateOrder } from '../values/dateOrder';
import { inferGroupSeparator, type GroupSeparator } from '../values/number';
import { mapColumns } from './columnMapping';
import type { HeaderMatcher } from './headerMatcher';
import { createMappedTable, listDistinctValues, type MappedTable } from './mappedTable';
import { getCell, isFilledCell, type Table, type TableRow } from './table';
import { readTableHierarchy } from './tableHierarchy';
import { findTableLayout } from './tableLayout';
import { readTableLinks } from './tableLinks';
import { readTableRows } from './tableRows';

export interface TableOptions extends ImportOptions {
  readonly matcher: HeaderMatcher;
  /** False for copied cells, which often leave out the header row. */
  readonly isHeaderRequired: boolean;
}

function decideTableDateOrder(
  table: MappedTable,
  options: ImportOptions,
): Job<DateOrderDecision | null> {
  const { target, dateOrder } = options;
  const dateTexts = (['start', 'end', 'deadline'] as const).flatMap((field) =>
    table.getDistinctValues(field),
  );
  const { dateFormat } = target.kind === 'newProject' ? target : target.project;
  return decideDateOrder(listDistinctValues(dateTexts), dateFormat, dateOrder);
}

function decideGroupSeparator(table: MappedTable, delimiter: string | undefined): GroupSeparator {
  // A worksheet stores numbers without grouping.
  if (delimiter === undefined) return null;
  const numberTexts = (['customFloat', 'duration', 'percentDone'] as const).flatMap((field) =>
    table.getDistinctValues(field),
  );
  // A spreadsheet delimits with commas only in locales whose decimal separator is the point.
  return inferGroupSeparator(numberTexts) ?? (delimiter === ',' ? ',' : null);
}

/** In delimited text, a value beyond the last header indicates an unquoted delimiter. */
function reportExtraCells(
  table: MappedTable,
  rows: readonly ImportRow[],
  headerCount: number,
): ImportWarning[] {
  const extraColumns = table.columns.filter(
    ({ index, field }) => index >= headerCount && field === null,
  );
  if (extraColumns.length === 0) return [];
  return table.rows.flatMap((row, rowIndex) => {
    const value = extraColumns.map(({ index }) => getCell(row, index)).find(isFilledCell);
    return value === undefined
      ? []
      : createRowWarning(rows[rowIndex], { kind: 'extraCells', value });
  });
}

/** Removes the leading rows that fill no mapped column, such as the day letters of a timeline. */
function removeTimelineHeadings(
  rows: readonly TableRow[],
  columns: readonly ImportColumn[],
): readonly TableRow[] {
  const firstTaskIndex = rows.findIndex((row) =>
    columns.some(({ index, field }) => field !== null && isFilledCell(getCell(row, index))),
  );
  return rows.slice(Math.max(0, firstTaskIndex));
}

function* interpretTable(source: Table, options: TableOptions): Job<ImportPlan> {
  const { matcher, isHeaderRequired } = options;
  if (source.rows.length === 0) throw new ImportError({ reason: 'nothingToImport' });
  const layout = findTableLayout(source.rows, matcher, isHeaderRequired);
  if (isHeaderRequired && layout.headers === null)
    throw new ImportError({ reason: 'missingHeader' });
  if (layout.dataRows.length === 0) throw new ImportError({ reason: 'nothingToImport' });
  const columns = mapColumns(layout, matcher, options.columnOverrides);
  const table = createMappedTable(removeTimelineHeadings(layout.dataRows, columns), columns);

  const warnings: ImportWarning[] = [];
  const dateOrder = yield* scaleProgress(decideTableDateOrder(table, options), 0, 0.1);
  const groupSeparator = decideGroupSeparator(table, source.delimiter);
  const context = { table, dateOrder: dateOrder?.order, groupSeparator, warnings };
  const rows = yield* scaleProgress(readTableRows(context), 0.1, 0.6);
  const parentIndices = readTableHierarchy(table, rows, warnings);
  yield 0.7;
  const links = yield* scaleProgress(readTableLinks(table, rows, warnings), 0.7, 1);

  if (layout.hasTrailingTable || source.hasOtherSheets) {
    warnings.push({ kind: 'unsupportedFeature', feature: 'otherTables' });
  }
  const extraCellWarnings =
    layout.headers && source.delimiter ? reportExtraCells(table, rows, layout.headers.length) : [];
  return {
    rows,
    parentIndices,
    links,
    warnings: warnings.concat(extraCellWarnings),
    columns,
    dateOrder,
  };
}

/** Runs `cellReader`, then interprets its cells as a task list. */
export function* readTable(cellReader: Job<Table>, options: TableOptions): Job<ImportPlan> {
  const table = yield* scaleProgress(cellReader, 0, 0.6);
  return yield* scaleProgress(interpretTable(table, options), 0.6, 1);
}
