import { normalizeSearchText } from '@/core/searchText';

import type { RowResolver } from '../values/predecessor';
import type { ColumnCells, MappedTable } from './mappedTable';

/** The number of references that decide which column they refer to. */
export const REFERENCE_SAMPLE_SIZE = 200;
const NORMALIZED_KEY_PATTERN = /^[\d.]*[1-9]$/;

/** Returns the resolver for the references that the row at `rowIndex` makes. */
export type ResolverFactory = (rowIndex: number) => RowResolver;

/** Returns the last of the ascending `rowIndices` below `rowIndex`, or else the first. */
function findClosestPreceding(rowIndices: readonly number[], rowIndex: number): number {
  let low = 0;
  let high = rowIndices.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (rowIndices[middle] < rowIndex) low = middle;
    else high = middle - 1;
  }
  return rowIndices[low];
}

/** `1`, `1.`, `1.0` and a full-width `１` are the same reference. */
function normalizeReference(reference: string): string {
  const text = normalizeSearchText(reference);
  return text.endsWith('.') || text.endsWith('.0') ? text.replace(/(?:\.0){0,3}\.?$/, '') : text;
}

/** A decimal-comma spreadsheet saves the key 1.2 as `1,2`. As a reference, that is a list. */
export function normalizeKey(key: string): string {
  return NORMALIZED_KEY_PATTERN.test(key)
    ? key
    : normalizeReference(key.replace(/^(\d+),(\d+)$/, '$1.$2'));
}

/** Resolves references to `keys`, ignoring case. A repeated key means the closest row above. */
export function createKeyResolver(keys: ColumnCells): ResolverFactory {
  const rowIndicesByKey = new Map<string, number[]>();
  function addKey(key: string, rowIndex: number): void {
    const rowIndices = rowIndicesByKey.get(key);
    if (rowIndices) rowIndices.push(rowIndex);
    else if (key !== '') rowIndicesByKey.set(key, [rowIndex]);
  }

  keys.forEach((key, rowIndex) => {
    const normalizedKey = normalizeKey(key);
    addKey(key, rowIndex);
    if (normalizedKey !== key) addKey(normalizedKey, rowIndex);
  });
  return (rowIndex) => (reference) => {
    const rowIndices =
      rowIndicesByKey.get(reference) ?? rowIndicesByKey.get(normalizeReference(reference));
    return rowIndices ? findClosestPreceding(rowIndices, rowIndex) : null;
  };
}

/** Resolves references to the positions of the data rows, counted from `firstNumber`. */
export function createPositionResolver(rowCount: number, firstNumber: number): ResolverFactory {
  return () => (reference) => {
    const rowIndex = /^\d+(?:\.0)?$/.test(reference) ? Number(reference) - firstNumber : -1;
    return rowIndex >= 0 && rowIndex < rowCount ? rowIndex : null;
  };
}

/** Yields a resolver for each column that can identify a row, building each index on demand. */
export function* iterateKeyResolvers(table: MappedTable): Generator<ResolverFactory, void, void> {
  for (const field of ['id', 'wbs', 'name'] as const) {
    for (const keys of table.getValueColumns(field)) yield table.getKeyResolver(keys);
  }
  // A leading column under an unknown header is usually the ID.
  if (table.columns.at(0)?.field === null)
    yield createKeyResolver(table.getValueColumns(null, 1)[0]);
}

interface ScoredResolver {
  readonly createResolver: ResolverFactory;
  /** The fraction of the sampled references that resolve, from 0 to 1. */
  readonly resolvedFraction: number;
}

/** Returns the first of `candidates` that resolves the largest fraction of the references. */
export function chooseResolver(
  candidates: Iterable<ResolverFactory>,
  measureFraction: (createResolver: ResolverFactory) => number,
): ScoredResolver {
  let best: ScoredResolver = { createResolver: () => () => null, resolvedFraction: 0 };
  for (const createResolver of candidates) {
    const resolvedFraction = measureFraction(createResolver);
    if (resolvedFraction > best.resolvedFraction) best = { createResolver, resolvedFraction };
    if (resolvedFraction === 1) break;
  }
  return best;
}

export interface ReferenceCell {
  readonly rowIndex: number;
  readonly text: string;
}

/** Returns the non-empty cells of `columns`. */
export function listReferenceCells(columns: readonly ColumnCells[]): ReferenceCell[] {
  const referenceCells: ReferenceCell[] = [];
  for (const cells of columns) {
    cells.forEach((text, rowIndex) => {
      if (text !== '') referenceCells.push({ rowIndex, text });
    });
  }
  return referenceCells;
}
