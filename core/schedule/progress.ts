import { hasChildren, NO_INDEX } from '@/core/outline/tree';
import type { Task } from '@/types/project.types';
import type { Outline, Schedule } from '@/types/schedule.types';

/** Sums over the leaves of a subtree. */
interface LeafTotals {
  leafCount: number;
  percentSum: number;
  durationSum: number;
  weightedPercentSum: number;
}

/** Rounds to a whole number, but never to 0 or 100 from a value in between. */
export function roundPercent(percent: number): number {
  if (percent > 0 && percent < 1) return 1;
  if (percent > 99 && percent < 100) return 99;
  return Math.round(percent);
}

function getAveragePercent(totals: LeafTotals): number {
  if (totals.durationSum > 0) return roundPercent(totals.weightedPercentSum / totals.durationSum);
  return totals.leafCount > 0 ? roundPercent(totals.percentSum / totals.leafCount) : 0;
}

/** Averages the leaves by duration; a group of only milestones takes their plain mean. */
export function computeProgress(
  tasks: readonly Task[],
  outline: Outline,
): Pick<Schedule, 'percentDone' | 'percentDoneByTask'> {
  const { taskCount, subtreeEnds } = outline;
  const percentDoneByTask = new Uint8Array(taskCount);

  // The recursion depth is bounded by `LIMITS.maxOutlineLevels`.
  function sumLeaves(parentIndex: number, subtreeEnd: number): LeafTotals {
    const totals = { leafCount: 0, percentSum: 0, durationSum: 0, weightedPercentSum: 0 };
    for (let child = parentIndex + 1; child < subtreeEnd; child = subtreeEnds[child]) {
      if (hasChildren(outline, child)) {
        const subtotals = sumLeaves(child, subtreeEnds[child]);
        percentDoneByTask[child] = getAveragePercent(subtotals);
        totals.leafCount += subtotals.leafCount;
        totals.percentSum += subtotals.percentSum;
        totals.durationSum += subtotals.durationSum;
        totals.weightedPercentSum += subtotals.weightedPercentSum;
      } else {
        const { percentDone, durationDays } = tasks[child];
        percentDoneByTask[child] = percentDone;
        totals.leafCount += 1;
        totals.percentSum += percentDone;
        totals.durationSum += durationDays;
        totals.weightedPercentSum += percentDone * durationDays;
      }
    }
    return totals;
  }

  return { percentDone: getAveragePercent(sumLeaves(NO_INDEX, taskCount)), percentDoneByTask };
}
