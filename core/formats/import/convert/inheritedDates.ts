import type { ImportLink, ImportRow } from '../importPlan';
import type { OutlineEntry } from './outlineOrder';

function isUndated({ start, end, durationDays, isMilestone }: ImportRow): boolean {
  return start === null && end === null && durationDays === null && !isMilestone;
}

/**
 * Gives each undated, unlinked child the start and end of its parent. A parent spans its children,
 * so a dated task with a checklist of subtasks would otherwise shrink to one day.
 */
export function inheritParentDates(
  entries: readonly OutlineEntry[],
  links: readonly ImportLink[],
): readonly OutlineEntry[] {
  if (!entries.some(({ row }) => isUndated(row))) return entries;
  const linkedRowIndices = new Set(links.flatMap(({ fromIndex, toIndex }) => [fromIndex, toIndex]));
  const datedEntries = entries.slice();
  entries.forEach((entry, entryIndex) => {
    const { row, rowIndex, parentIndex } = entry;
    if (parentIndex === null || !isUndated(row) || linkedRowIndices.has(rowIndex)) return;
    const { start, end, durationDays } = datedEntries[parentIndex].row;
    datedEntries[entryIndex] = {
      ...entry,
      row: { ...row, start, end, durationDays: durationDays || null },
    };
  });
  return datedEntries;
}
