import { MAX_WORKDAY_INDEX } from '@/core/calendar/workCalendar';
import { NO_INDEX } from '@/core/outline/tree';
import type { DependencyGraph, TaskTimes, WorkdayIndex } from '@/types/schedule.types';

/**
 * Returns the working days that each task can slip without moving `projectFinish`. A parent moves
 * as a block, so it has the least slack of its children.
 */
export function computeSlack(
  { outline, nodeOrder, outgoing, toIndices, lags }: DependencyGraph,
  { starts, finishes }: TaskTimes,
  projectFinish: WorkdayIndex,
): Int32Array {
  const { taskCount, parentIndices, subtreeEnds } = outline;
  const { first, next } = outgoing;
  const slacks = new Int32Array(taskCount).fill(MAX_WORKDAY_INDEX);
  const latestStarts = new Int32Array(taskCount);
  const latestParentFinishes = new Int32Array(taskCount);

  function getLatestFinish(taskIndex: number, parentIndex: number): WorkdayIndex {
    let latestFinish = parentIndex === NO_INDEX ? projectFinish : latestParentFinishes[parentIndex];
    for (let link = first[taskIndex]; link !== NO_INDEX; link = next[link]) {
      const limit = latestStarts[toIndices[link]] - lags[link];
      if (limit < latestFinish) latestFinish = limit;
    }
    return latestFinish;
  }

  for (let position = nodeOrder.length - 1; position >= 0; position--) {
    const node = nodeOrder[position];
    const taskIndex = node < taskCount ? node : node - taskCount;
    const parentIndex = parentIndices[taskIndex];
    if (node >= taskCount) {
      latestParentFinishes[taskIndex] = getLatestFinish(taskIndex, parentIndex);
      continue;
    }
    const isLeaf = subtreeEnds[taskIndex] === taskIndex + 1;
    const slack = isLeaf
      ? getLatestFinish(taskIndex, parentIndex) - finishes[taskIndex]
      : slacks[taskIndex];
    slacks[taskIndex] = slack;
    latestStarts[taskIndex] = starts[taskIndex] + slack;
    if (parentIndex !== NO_INDEX && slack < slacks[parentIndex]) slacks[parentIndex] = slack;
  }
  return slacks;
}
