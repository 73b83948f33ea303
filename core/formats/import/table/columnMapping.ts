import type { ImportColumn, ImportField } from '@/types/import.types';

import { hasValuesOfField, isMostlyUnique, sampleColumn } from './columnContent';
import { MULTI_COLUMN_FIELDS, overrideColumn, type ColumnOverrides } from './columnOverrides';
import type { HeaderMatch, HeaderMatcher } from './headerMatcher';
import type { TableLayout } from './tableLayout';

/** The fields that a part of a header can name, by precedence: `Task start` is a start. */
const CONTAINED_MATCH_FIELDS: readonly ImportField[] = [
  'start',
  'end',
  'predecessors',
  'percentDone',
  'duration',
  'wbs',
  'priority',
  'resources',
  'name',
  'notes',
];
/** Headers that sheets also use for other content, such as a `Milestone` column of names. */
const CONTENT_CHECKED_FIELDS: readonly ImportField[] = ['name', 'level', 'milestone', 'color'];
/** Headers of derived values, as in `Total slack (days)` or `Baseline start`. */
const DERIVED_HEADER_PATTERN =
  /slack|float|variance|remaining|baseline|\blag\b|delay|elapsed|left/i;

interface SampledColumn {
  readonly index: number;
  readonly header: string;
  readonly values: readonly string[];
}

interface Candidate extends HeaderMatch {
  readonly columnIndex: number;
  readonly contentScore: number;
}

type FieldByColumn = Map<number, ImportField | null>;

function listCandidates(column: SampledColumn, matcher: HeaderMatcher): Candidate[] {
  return matcher.findMatches(column.header).flatMap((match) => {
    const hasValidValues = hasValuesOfField(column.values, match.field);
    const isAccepted = match.isExact
      ? hasValidValues || !CONTENT_CHECKED_FIELDS.includes(match.field)
      : hasValidValues &&
        CONTAINED_MATCH_FIELDS.includes(match.field) &&
        !DERIVED_HEADER_PATTERN.test(column.header);
    const hasUniqueNames = match.field === 'name' && isMostlyUnique(column.values);
    const contentScore = Number(hasValidValues) + Number(hasUniqueNames);
    return isAccepted ? [{ ...match, columnIndex: column.index, contentScore }] : [];
  });
}

function compareCandidates(first: Candidate, second: Candidate): number {
  if (first.isExact !== second.isExact) return first.isExact ? -1 : 1;
  return (
    CONTAINED_MATCH_FIELDS.indexOf(first.field) - CONTAINED_MATCH_FIELDS.indexOf(second.field) ||
    second.contentScore - first.contentScore ||
    first.aliasIndex - second.aliasIndex
  );
}

function isFieldMapped(fields: FieldByColumn, field: ImportField): boolean {
  return [...fields.values()].includes(field);
}

function mapByHeader(columns: readonly SampledColumn[], matcher: HeaderMatcher): FieldByColumn {
  const fields: FieldByColumn = new Map();
  const candidates = columns.flatMap((column) => listCandidates(column, matcher));
  for (const { columnIndex, field, isExact } of candidates.sort(compareCandidates)) {
    const isRepeatable = isExact && MULTI_COLUMN_FIELDS.has(field);
    if (!fields.has(columnIndex) && (isRepeatable || !isFieldMapped(fields, field))) {
      fields.set(columnIndex, field);
    }
  }
  return fields;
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
    textColumns.find(({ values }) => isMostlyUnique(values)) ?? titledColumn ?? textColumns.at(0)
  );
}

/** Maps the first two unmapped columns of dates to the start and the end. */
function mapDatesByContent(columns: readonly SampledColumn[], fields: FieldByColumn): void {
  const dateColumns = columns.filter(
    ({ index, values }) => !fields.has(index) && hasValuesOfField(values, 'start'),
  );
  if (dateColumns.length > 0) fields.set(dateColumns[0].index, 'start');
  if (dateColumns.length > 1) fields.set(dateColumns[1].index, 'end');
}

function mapAutomatically(
  columns: readonly SampledColumn[],
  matcher: HeaderMatcher,
): FieldByColumn {
  const fields = mapByHeader(columns, matcher);
  if (!isFieldMapped(fields, 'name')) {
    const nameColumn = findNameColumn(columns, fields, matcher);
    if (nameColumn) fields.set(nameColumn.index, 'name');
    if (!isFieldMapped(fields, 'start') && !isFieldMapped(fields, 'end'))
      mapDatesByContent(columns, fields);
  }
  // In a to-do list the deadline is the only statement of when a task ends.
  const deadlineColumn = columns.find(({ index }) => fields.get(index) === 'deadline');
  if (deadlineColumn && !isFieldMapped(fields, 'end') && !isFieldMapped(fields, 'duration')) {
    fields.set(deadlineColumn.index, 'end');
  }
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
  })).filter(({ header, values }) => header !== '' || values.length > 0);
}

/** Returns every column that has a header or a value, with the field that it is read as. */
export function mapColumns(
  layout: TableLayout,
  matcher: HeaderMatcher,
  overrides: ColumnOverrides = new Map(),
): ImportColumn[] {
  const columns = sampleColumns(layout);
  let fields: ColumnOverrides = mapAutomatically(columns, matcher);
  for (const [columnIndex, field] of overrides) fields = overrideColumn(fields, columnIndex, field);
  return columns.map(({ index, header, values }) => ({
    index,
    header,
    sampleValue: values.at(0) ?? '',
    field: fields.get(index) ?? null,
  }));
}
