import type { ImportWarning } from '@/types/import.types';

import { assertWithinLimit } from '../importError';
import { createRowWarning, type ImportPlan, type ImportRow } from '../importPlan';

/** A row that becomes a task. */
export interface OutlineEntry {
  readonly row: ImportRow;
  /** Index into the plan's rows. */
  readonly rowIndex: number;
  /** Index into the outline entries. */
  readonly parentIndex: number | null;
  readonly level: number;
  isParent: boolean;
}

/**
 * Returns the rows without an error in outline order. Children of a skipped row attach to its
 * closest remaining ancestor. A cycle of parent keys is cut and reported.
 */
export function arrangeOutline(plan: ImportPlan, warnings: ImportWarning[]): OutlineEntry[] {
  const { rows, parentIndices } = plan;
  const childRowIndices = rows.map((): number[] => []);
  parentIndices.forEach((parentRowIndex, rowIndex) => {
    if (parentRowIndex !== null) childRowIndices[parentRowIndex].push(rowIndex);
  });
  const entries: OutlineEntry[] = [];
  const isVisited = rows.map(() => false);

  function addEntry(rowIndex: number, parentIndex: number | null): number {
    const row = rows[rowIndex];
    const level = parentIndex === null ? 1 : entries[parentIndex].level + 1;
    assertWithinLimit('outlineLevels', level, row.rowNumber);
    if (parentIndex !== null) entries[parentIndex].isParent = true;
    entries.push({ row, rowIndex, parentIndex, level, isParent: false });
    return entries.length - 1;
  }

  function addSubtree(rootRowIndex: number): void {
    const stack: Pick<OutlineEntry, 'rowIndex' | 'parentIndex'>[] = [
      { rowIndex: rootRowIndex, parentIndex: null },
    ];
    for (let next = stack.pop(); next; next = stack.pop()) {
      const { rowIndex } = next;
      if (isVisited[rowIndex]) continue;
      isVisited[rowIndex] = true;
      const parentIndex = rows[rowIndex].error
        ? next.parentIndex
        : addEntry(rowIndex, next.parentIndex);
      childRowIndices[rowIndex]
        .reverse()
        .forEach((childIndex) => stack.push({ rowIndex: childIndex, parentIndex }));
    }
  }

  parentIndices.forEach((parentRowIndex, rowIndex) => {
    if (parentRowIndex === null) addSubtree(rowIndex);
  });
  parentIndices.forEach((parentRowIndex, rowIndex) => {
    if (parentRowIndex === null || isVisited[rowIndex]) return;
    const value = rows[parentRowIndex].name;
    warnings.push(
      createRowWarning(rows[rowIndex], { kind: 'invalidValue', field: 'parent', value }),
    );
    addSubtree(rowIndex);
  });
  assertWithinLimit('taskCount', entries.length);
  return entries;
}
