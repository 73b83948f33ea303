import { CSV_HEADERS, unescapeFormula } from '@/core/formats/csvConventions';
import { memoize, memoizeLatest } from '@/core/memoize';
import type { ImportColumn, ImportField } from '@/types/import.types';

import { cleanValue, toKeyword } from '../values/text';
import { createKeyResolver, type ResolverFactory } from './rowResolvers';
import { getCell, type TableRow } from './table';

/** One cell for each data row. */
export type ColumnCells = readonly string[];

/** Column-wise access to the data rows. An unmapped field reads as empty cells. */
export interface MappedTable {
  readonly rows: readonly TableRow[];
  readonly columns: readonly ImportColumn[];
  /** True if the table has all the columns of the CSV export, whose conventions then apply. */
  readonly hasExportHeaders: boolean;
  readonly hasField: (field: ImportField) => boolean;
  /** Returns the cells as written, apart from formula escaping. */
  readonly getTexts: (field: ImportField) => ColumnCells;
  /** Returns the cells trimmed, and with placeholders emptied. */
  readonly getValues: (field: ImportField) => ColumnCells;
  /** `getValues` for each of the columns that are mapped to `field`, or unmapped if null. */
  readonly getValueColumns: (field: ImportField | null, maxCount?: number) => ColumnCells[];
  /** `createKeyResolver` with a cache, as the hierarchy and the links often use the same keys. */
  readonly getKeyResolver: (keys: ColumnCells) => ResolverFactory;
  readonly getDistinctValues: (field: ImportField) => string[];
}

/** Returns the non-empty `cells` without repetitions. Spreading a Set is slower on Hermes. */
export function listDistinctValues(cells: ColumnCells): string[] {
  const previousCells = new Set<string>();
  return cells.filter((cell) => {
    if (cell === '' || previousCells.has(cell)) return false;
    previousCells.add(cell);
    return true;
  });
}

export function createMappedTable(
  rows: readonly TableRow[],
  columns: readonly ImportColumn[],
): MappedTable {
  const emptyCells = rows.map(() => '');
  const headerKeywords = columns.map(({ header }) => toKeyword(header));
  const readTexts = memoize((columnIndex: number) =>
    rows.map((row) => {
      const cell = getCell(row, columnIndex);
      return cell === '' ? '' : unescapeFormula(cell);
    }),
  );
  const readValues = memoize((columnIndex: number) => {
    const cleanOnce = memoize(cleanValue);
    return readTexts(columnIndex).map((text) => (text === '' ? '' : cleanOnce(text)));
  });

  function findColumnIndices(field: ImportField | null, maxCount?: number): number[] {
    return columns
      .filter((column) => column.field === field)
      .slice(0, maxCount)
      .map(({ index }) => index);
  }

  function getValues(field: ImportField): ColumnCells {
    return findColumnIndices(field, 1).map(readValues).at(0) ?? emptyCells;
  }

  return {
    rows,
    columns,
    hasExportHeaders: CSV_HEADERS.every((header) => headerKeywords.includes(toKeyword(header))),
    hasField: (field) => findColumnIndices(field).length > 0,
    getTexts: (field) => findColumnIndices(field, 1).map(readTexts).at(0) ?? emptyCells,
    getValues,
    getKeyResolver: memoizeLatest(createKeyResolver),
    getValueColumns: (field, maxCount) => findColumnIndices(field, maxCount).map(readValues),
    getDistinctValues: (field) => listDistinctValues(getValues(field)),
  };
}
