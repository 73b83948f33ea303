import type { ImportColumn } from '@/types/import.types';

import { hasValuesOfField, isMostlyUnique, isSparseColumn, sampleColumn } from './columnContent';
import { overrideColumn, type ColumnOverrides } from './columnOverrides';
import {
  isFieldMapped,
  mapColumnsByHeader,
  type FieldByColumn,
  type SampledColumn,
} from './headerMapping';
import type { HeaderMatcher } from './headerMatcher';
import type { TableLayout } from './tableLayout';

/** A key such as `US-001` or `A1070`. */
const CODE_PATTERN = /^[A-Z]{1,8}[-_]?\d[\d.]*$/;
/** Dates about the record in an issue tracker, rather than about the work. */
const AUDIT_HEADER_PATTERN = /creat|updat|modif|edit|view|resol|closed|baseline/i;

function countDistinctValues({ values }: SampledColumn): number {
  return new Set(values).size;
}

function hasTaskNames({ values, isSparse }: SampledColumn): boolean {
  return !isSparse && isMostlyUnique(values) && !values.every((value) => CODE_PATTERN.test(value));
}

function findNameColumn(
  columns: readonly SampledColumn[],
  fields: FieldByColumn,
  matcher: HeaderMatcher,
): SampledColumn | undefined {
  const titledColumn = columns.find(({ header }) => matcher.findExactField(header) === 'name');
  // A `Task` column of serial numbers holds IDs, but a `Name` column is always the name.
  if (titledColumn?.header.toLowerCase() === 'name') return titledColumn;
  const textColumns = columns.filter(
    ({ index, values }) =>
      (fields.get(index) ?? 'notes') === 'notes' && hasValuesOfField(values, 'name'),
  );
  return (
    textColumns.find(hasTaskNames) ??
    titledColumn ??
    textColumns
      .sort((first, second) => countDistinctValues(second) - countDistinctValues(first))
      .at(0)
  );
}

/** Finds the start and end among the columns of dates whose headers are unknown or absent. */
function mapDatesByContent(columns: readonly SampledColumn[], fields: FieldByColumn): void {
  const dateIndices = columns
    .filter(({ index, header }) => !fields.has(index) && !AUDIT_HEADER_PATTERN.test(header))
    .filter(({ values }) => hasValuesOfField(values, 'start'))
    .map(({ index }) => index);
  const startColumn = columns.find(({ index }) => fields.get(index) === 'start');
  if (startColumn) {
    if (dateIndices.includes(startColumn.index + 1)) fields.set(startColumn.index + 1, 'end');
    return;
  }
  if (dateIndices.length > 0) fields.set(dateIndices[0], 'start');
  if (dateIndices.length > 1) fields.set(dateIndices[1], 'end');
}

/** Finds the column that states when each task ends in a table that has no end header. */
function findImpliedEndColumn(
  columns: readonly SampledColumn[],
  fields: FieldByColumn,
): SampledColumn | undefined {
  // In a to-do list the deadline is the only statement of when a task ends.
  const deadlineColumn = columns.find(({ index }) => fields.get(index) === 'deadline');
  if (deadlineColumn && !isFieldMapped(fields, 'duration')) return deadlineColumn;
  // `Completion` is the header of percentages in some sheets and of end dates in others.
  return columns.find(
    ({ index, values }) => fields.get(index) === 'percentDone' && hasValuesOfField(values, 'end'),
  );
}

function inferColumnFields(
  columns: readonly SampledColumn[],
  matcher: HeaderMatcher,
): FieldByColumn {
  const fields = mapColumnsByHeader(columns, matcher);
  const nameColumn = isFieldMapped(fields, 'name')
    ? undefined
    : findNameColumn(columns, fields, matcher);
  if (nameColumn) fields.set(nameColumn.index, 'name');
  if (isFieldMapped(fields, 'end')) return fields;

  const endColumn = findImpliedEndColumn(columns, fields);
  if (endColumn) fields.set(endColumn.index, 'end');
  else mapDatesByContent(columns, fields);
  return fields;
}

function sampleColumns({ headers, dataRows }: TableLayout): SampledColumn[] {
  const columnCount = dataRows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    headers?.length ?? 0,
  );
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: headers?.[index] ?? '',
    values: sampleColumn(dataRows, index),
    isSparse: isSparseColumn(dataRows, index),
  })).filter(({ header, values }) => header !== '' || values.length > 0);
}

/** Returns every column that has a header or a value, with the field that it is read as. */
export function mapColumns(
  layout: TableLayout,
  matcher: HeaderMatcher,
  overrides: ColumnOverrides = new Map(),
): ImportColumn[] {
  const columns = sampleColumns(layout);
  let fields: ColumnOverrides = inferColumnFields(columns, matcher);
  for (const [columnIndex, field] of overrides) fields = overrideColumn(fields, columnIndex, field);
  return columns.map(({ index, header, values }) => ({
    index,
    header,
    sampleValue: values.at(0) ?? '',
    field: fields.get(index) ?? null,
  }));
}
