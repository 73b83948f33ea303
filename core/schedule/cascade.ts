import { MAX_WORKDAY_INDEX, toWorkdayIndex } from '@/core/calendar/workCalendar';
import { NO_INDEX } from '@/core/outline/tree';
import type { Task } from '@/types/project.types';
import type {
  DependencyGraph,
  Outline,
  TaskTimes,
  WorkCalendar,
  WorkdayIndex,
} from '@/types/schedule.types';

export interface CascadeOptions {
  /** Tasks that also move earlier, to their earliest start. Each must have a predecessor. */
  readonly pulledIndices?: ReadonlySet<number>;
  /** Leaves that have already moved, and so do not move again with the block of their parent. */
  readonly shiftedIndices?: ReadonlySet<number>;
}

/** Returns the snapped start of each leaf and the earliest descendant start of each parent. */
function readStarts(tasks: readonly Task[], calendar: WorkCalendar, outline: Outline): Int32Array {
  const { taskCount, parentIndices, subtreeEnds } = outline;
  const starts = new Int32Array(taskCount).fill(MAX_WORKDAY_INDEX);
  for (let taskIndex = taskCount - 1; taskIndex >= 0; taskIndex--) {
    const isLeaf = subtreeEnds[taskIndex] === taskIndex + 1;
    const start = isLeaf ? toWorkdayIndex(calendar, tasks[taskIndex].start) : starts[taskIndex];
    const parentIndex = parentIndices[taskIndex];
    starts[taskIndex] = start;
    if (parentIndex !== NO_INDEX && start < starts[parentIndex]) starts[parentIndex] = start;
  }
  return starts;
}

/** Returns the latest of the `earliestStarts` of a task and its ancestors. */
function getInheritedEarliestStart(
  { parentIndices }: Outline,
  earliestStarts: Int32Array,
  taskIndex: number,
): WorkdayIndex {
  let earliestStart = -MAX_WORKDAY_INDEX;
  for (let index = taskIndex; index !== NO_INDEX; index = parentIndices[index]) {
    earliestStart = Math.max(earliestStart, earliestStarts[index]);
  }
  return earliestStart;
}

/** Returns the span of the children of `parentIndex`, or of the whole project for `NO_INDEX`. */
export function rollUpTimes(
  { taskCount, subtreeEnds }: Outline,
  { starts, finishes, ends }: TaskTimes,
  parentIndex: number,
): { start: WorkdayIndex; finish: WorkdayIndex; end: WorkdayIndex } {
  const subtreeEnd = parentIndex === NO_INDEX ? taskCount : subtreeEnds[parentIndex];
  let start = MAX_WORKDAY_INDEX;
  let finish = -MAX_WORKDAY_INDEX;
  let end = -MAX_WORKDAY_INDEX;
  for (let child = parentIndex + 1; child < subtreeEnd; child = subtreeEnds[child]) {
    if (starts[child] < start) start = starts[child];
    if (finishes[child] > finish) finish = finishes[child];
    if (ends[child] > end) end = ends[child];
  }
  return { start, finish, end };
}

/**
 * Snaps each start to a working day and pushes it past its predecessors, in one topological pass.
 * A moved parent moves its children as a block, before their own links apply.
 */
export function cascadeTimes(
  tasks: readonly Task[],
  calendar: WorkCalendar,
  graph: DependencyGraph,
  { pulledIndices, shiftedIndices }: CascadeOptions = {},
): TaskTimes {
  const { outline, nodeOrder, incoming, fromIndices, lags } = graph;
  const { taskCount, parentIndices, subtreeEnds } = outline;
  const { first, next } = incoming;
  const starts = readStarts(tasks, calendar, outline);
  const finishes = new Int32Array(taskCount);
  const ends = new Int32Array(taskCount);
  const times = { starts, finishes, ends };
  const earliestStarts = new Int32Array(taskCount);
  const blockOffsets = new Int32Array(taskCount);

  function startTask(taskIndex: number): void {
    let earliestStart = -MAX_WORKDAY_INDEX;
    for (let link = first[taskIndex]; link !== NO_INDEX; link = next[link]) {
      const limit = finishes[fromIndices[link]] + lags[link];
      if (limit > earliestStart) earliestStart = limit;
    }
    earliestStarts[taskIndex] = earliestStart;

    const parentIndex = parentIndices[taskIndex];
    const storedStart = starts[taskIndex];
    const isInBlock = parentIndex !== NO_INDEX && !shiftedIndices?.has(taskIndex);
    let start = isInBlock ? storedStart + blockOffsets[parentIndex] : storedStart;
    if (pulledIndices?.has(taskIndex)) {
      start = getInheritedEarliestStart(outline, earliestStarts, taskIndex);
    } else if (earliestStart > start) {
      start = earliestStart;
    }

    if (subtreeEnds[taskIndex] > taskIndex + 1) {
      blockOffsets[taskIndex] = start - storedStart;
      return;
    }
    const finish = start + tasks[taskIndex].durationDays;
    starts[taskIndex] = start;
    finishes[taskIndex] = finish;
    ends[taskIndex] = finish > start ? finish - 1 : start;
  }

  function finishParent(parentIndex: number): void {
    const { start, finish, end } = rollUpTimes(outline, times, parentIndex);
    starts[parentIndex] = start;
    finishes[parentIndex] = finish;
    ends[parentIndex] = end;
  }

  const nodeCount = nodeOrder.length;
  for (let position = 0; position < nodeCount; position++) {
    const node = nodeOrder[position];
    if (node < taskCount) startTask(node);
    else finishParent(node - taskCount);
  }
  return times;
}
