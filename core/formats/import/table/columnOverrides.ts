import type { ImportField } from '@/types/import.types';

export type ColumnOverrides = ReadonlyMap<number, ImportField | null>;

/** Fields that can span columns: Jira has two kinds of ID and repeats its link column. */
export const MULTI_COLUMN_FIELDS: ReadonlySet<ImportField> = new Set([
  'id',
  'parent',
  'predecessors',
  'resources',
]);

/** Maps a column to `field`, and unmaps the column that had a single-column `field` before. */
export function overrideColumn(
  overrides: ColumnOverrides | undefined,
  columnIndex: number,
  field: ImportField | null,
): ColumnOverrides {
  const isExclusive = field !== null && !MULTI_COLUMN_FIELDS.has(field);
  const entries = [...(overrides ?? [])].filter(
    ([, otherField]) => !isExclusive || otherField !== field,
  );
  return new Map(entries).set(columnIndex, field);
}
