import { hasChildren, NO_INDEX } from '@/core/outline/tree';
import type { Schedule } from '@/types/schedule.types';

/**
 * Returns those of `taskIndices` that share a working day with another. `taskIndices` must be
 * sorted by start. Parents and milestones are not work, so they overlap nothing.
 */
export function findOverlappingTasks(
  { outline, times: { starts, finishes } }: Schedule,
  taskIndices: readonly number[],
): Set<number> {
  const overlappingIndices = new Set<number>();
  let lastFinishingIndex = NO_INDEX;
  let lastFinish = -Infinity;
  for (const index of taskIndices) {
    if (hasChildren(outline, index) || finishes[index] === starts[index]) continue;
    if (starts[index] < lastFinish) overlappingIndices.add(lastFinishingIndex).add(index);
    if (finishes[index] > lastFinish) {
      lastFinishingIndex = index;
      lastFinish = finishes[index];
    }
  }
  return overlappingIndices;
}
