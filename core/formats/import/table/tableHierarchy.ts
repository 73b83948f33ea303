import { LIMITS } from '@/core/limits';
import { memoize } from '@/core/memoize';
import type { ImportField, ImportWarning } from '@/types/import.types';

import {
  createRowWarning,
  findParentsByLevel,
  type ImportRow,
  type ParentIndices,
} from '../importPlan';
import { parseInteger } from '../values/number';
import type { RowResolver } from '../values/predecessor';
import { measureIndent } from '../values/text';
import { isOutlineCode } from './columnContent';
import type { ColumnCells, MappedTable } from './mappedTable';
import {
  chooseResolver,
  createKeyResolver,
  iterateKeyResolvers,
  listReferenceCells,
  normalizeKey,
  REFERENCE_SAMPLE_SIZE,
  type ReferenceCell,
  type ResolverFactory,
} from './rowResolvers';

const NUMERIC_CODE_PATTERN = /^\d+(?:\.\d{1,3})*$/;

interface Hierarchy {
  readonly field: ImportField;
  readonly parentIndices: ParentIndices;
  readonly invalidCells?: readonly ReferenceCell[];
}

function readLevels(table: MappedTable): Hierarchy | null {
  if (!table.hasField('level')) return null;
  const levels = table.getValues('level').map(memoize(parseInteger));
  const topLevel = levels.reduce<number>((min, level) => Math.min(min, level ?? min), Infinity);
  const cells = listReferenceCells(table.getValueColumns('level'));
  return {
    field: 'level',
    parentIndices: findParentsByLevel(levels.map((level) => level ?? topLevel)),
    invalidCells: cells.filter(({ rowIndex }) => levels[rowIndex] === null),
  };
}

function findClosestAncestor(code: string, resolveRow: RowResolver): number | null {
  let prefixLength = code.lastIndexOf('.');
  for (let level = 1; level <= LIMITS.maxOutlineLevels && prefixLength > 0; level += 1) {
    const ancestorIndex = resolveRow(code.slice(0, prefixLength));
    if (ancestorIndex !== null) return ancestorIndex;
    prefixLength = code.lastIndexOf('.', prefixLength - 1);
  }
  return null;
}

function findParentsByCode(codes: ColumnCells, createResolver: ResolverFactory): ParentIndices {
  return codes.map((code, rowIndex) =>
    findClosestAncestor(normalizeKey(code), createResolver(rowIndex)),
  );
}

function isNumericCode(text: string): boolean {
  return NUMERIC_CODE_PATTERN.test(normalizeKey(text));
}

/**
 * Lists the numeric codes that a spreadsheet has converted: `1.2` into a date such as `01. Feb`,
 * or the exported `1.10` into a second `1.1`. Other tools repeat a code on purpose.
 */
function listConvertedCodes(table: MappedTable, parentIndices: ParentIndices): ReferenceCell[] {
  const cells = listReferenceCells([table.getValues('wbs')]);
  if (!cells.some(({ text }) => isNumericCode(text))) return [];
  const previousCodes = new Set<string>();
  return cells.filter(({ rowIndex, text }) => {
    const isRepeated = table.hasExportHeaders && previousCodes.has(text);
    previousCodes.add(text);
    return isRepeated || (parentIndices[rowIndex] === null && !isNumericCode(text));
  });
}

function readWbsCodes(table: MappedTable): Hierarchy | null {
  if (!table.hasField('wbs')) return null;
  const codes = table.getValues('wbs');
  const parentIndices = findParentsByCode(codes, table.getKeyResolver(codes));
  return { field: 'wbs', parentIndices, invalidCells: listConvertedCodes(table, parentIndices) };
}

function readDottedIds(table: MappedTable): Hierarchy | null {
  if (!table.hasField('id')) return null;
  const codes = table.getValues('id').map((id) => (isOutlineCode(id) ? id : ''));
  return { field: 'id', parentIndices: findParentsByCode(codes, createKeyResolver(codes)) };
}

function readParentKeys(table: MappedTable): Hierarchy | null {
  const cells = listReferenceCells(table.getValueColumns('parent'));
  if (cells.length === 0) return null;
  const sample = cells.slice(0, REFERENCE_SAMPLE_SIZE);
  const { createResolver } = chooseResolver(
    iterateKeyResolvers(table),
    (candidate) =>
      sample.filter(({ rowIndex, text }) => candidate(rowIndex)(text) !== null).length /
      sample.length,
  );
  const parentIndices = table.rows.map((): number | null => null);
  for (const { rowIndex, text } of cells)
    parentIndices[rowIndex] ??= createResolver(rowIndex)(text);
  const invalidCells = listReferenceCells([table.getValues('parent')]).filter(
    ({ rowIndex, text }) => parentIndices[rowIndex] === null && text !== '0',
  );
  return { field: 'parent', parentIndices, invalidCells };
}

function readIndentation(table: MappedTable): Hierarchy {
  const nameColumnIndex = table.columns.find(({ field }) => field === 'name')?.index ?? 0;
  const levels = table.getTexts('name').map((name, rowIndex) => {
    // A single leading space is accidental or follows the delimiter; exports indent by two or more.
    const textLevel = Math.floor(measureIndent(name) / 2);
    return textLevel + (table.rows[rowIndex].indentLevels?.[nameColumnIndex] ?? 0);
  });
  return { field: 'name', parentIndices: findParentsByLevel(levels) };
}

const HIERARCHY_READERS = [
  readLevels,
  readWbsCodes,
  readParentKeys,
  readDottedIds,
  readIndentation,
];

/** Uses the first of the hierarchy notations that nests any row. */
export function readTableHierarchy(
  table: MappedTable,
  rows: readonly ImportRow[],
  warnings: ImportWarning[],
): ParentIndices {
  for (const readHierarchy of HIERARCHY_READERS) {
    const hierarchy = readHierarchy(table);
    if (hierarchy === null) continue;
    const { field, parentIndices, invalidCells = [] } = hierarchy;
    for (const { rowIndex, text } of invalidCells) {
      warnings.push(createRowWarning(rows[rowIndex], { kind: 'invalidValue', field, value: text }));
    }
    if (parentIndices.some((parentIndex) => parentIndex !== null)) return parentIndices;
  }
  return rows.map(() => null);
}
