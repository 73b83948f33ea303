import { NO_INDEX } from '@/core/outline/tree';
import type { Task } from '@/types/project.types';
import type { Outline, Schedule } from '@/types/schedule.types';

export type Progress = Pick<Schedule, 'percentDone' | 'percentDoneByTask'>;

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

/** Returns whether two lists with the same outline have the same input to `computeProgress`. */
export function hasSameProgress(first: readonly Task[], second: readonly Task[]): boolean {
  for (let index = first.length - 1; index >= 0; index--) {
    const task = first[index];
    const other = second[index];
    if (task === other) continue;
    if (task.durationDays !== other.durationDays || task.percentDone !== other.percentDone) {
      return false;
    }
  }
  return true;
}

/** Averages the leaves by duration; a group of only milestones takes their plain mean. */
export function computeProgress(tasks: readonly Task[], outline: Outline): Progress {
  const { taskCount, subtreeEnds } = outline;
  const percentDoneByTask = new Uint8Array(taskCount);

  // The recursion depth is bounded by `LIMITS.maxOutlineLevels`.
  function sumLeaves(parentIndex: number, subtreeEnd: number): LeafTotals {
    let leafCount = 0;
    let percentSum = 0;
    let durationSum = 0;
    let weightedPercentSum = 0;
    for (let child = parentIndex + 1; child < subtreeEnd; child = subtreeEnds[child]) {
      if (subtreeEnds[child] > child + 1) {
        const subtotals = sumLeaves(child, subtreeEnds[child]);
        percentDoneByTask[child] = getAveragePercent(subtotals);
        leafCount += subtotals.leafCount;
        percentSum += subtotals.percentSum;
        durationSum += subtotals.durationSum;
        weightedPercentSum += subtotals.weightedPercentSum;
      } else {
        const { percentDone, durationDays } = tasks[child];
        percentDoneByTask[child] = percentDone;
        leafCount += 1;
        percentSum += percentDone;
        durationSum += durationDays;
        weightedPercentSum += percentDone * durationDays;
      }
    }
    return { leafCount, percentSum, durationSum, weightedPercentSum };
  }

  return { percentDone: getAveragePercent(sumLeaves(NO_INDEX, taskCount)), percentDoneByTask };
}
