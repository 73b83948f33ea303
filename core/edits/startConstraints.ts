import { fromWorkdayIndex, toWorkdayIndex } from '@/core/calendar/workCalendar';
import { memoizeLatest } from '@/core/memoize';
import { hasChildren, NO_INDEX } from '@/core/outline/tree';
import { listLinkIndices } from '@/core/schedule/dependencyGraph';
import { findStartConstraint } from '@/core/schedule/predecessors';
import type { EditWarning } from '@/types/edit.types';
import type { EpochDay, Link, Task } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

const findParentConstraint = memoizeLatest(findStartConstraint);

function createConstraintWarning(task: Task, predecessor: Task, link: Link): EditWarning {
  return {
    kind: 'startConstrained',
    taskName: task.name,
    predecessorName: predecessor.name,
    linkId: link.id,
    lagDays: link.lagDays,
  };
}

/** Returns the first legal start on or after `requestedStart`, with a warning if a link delays it. */
export function constrainStart(
  schedule: Schedule,
  taskIndex: number,
  requestedStart: EpochDay,
): { start: EpochDay; warnings: EditWarning[] } {
  const { calendar, project } = schedule;
  const requestedIndex = toWorkdayIndex(calendar, requestedStart);
  const constraint = findStartConstraint(schedule, taskIndex);
  if (!constraint || constraint.earliestStart <= requestedIndex) {
    return { start: fromWorkdayIndex(calendar, requestedIndex), warnings: [] };
  }
  const { task: predecessor, link } = constraint.predecessor;
  return {
    start: fromWorkdayIndex(calendar, constraint.earliestStart),
    warnings: [createConstraintWarning(project.tasks[taskIndex], predecessor, link)],
  };
}

/**
 * Returns the working days by which a child at `start` is too early for the links into
 * `parentIndex`. Delaying only that child keeps the cascade from pushing its siblings with it.
 */
export function getDelayWithinParent(
  schedule: Schedule,
  parentIndex: number,
  start: EpochDay,
  ignoredLinks?: ReadonlySet<Link>,
): number {
  const constraint = findParentConstraint(schedule, parentIndex, ignoredLinks);
  if (!constraint) return 0;
  return Math.max(constraint.earliestStart - toWorkdayIndex(schedule.calendar, start), 0);
}

/** For each subtree: the earliest start of its moving leaves and the latest finish of the rest. */
function splitTimes(
  { outline, times }: Schedule,
  movingLeafIndices: readonly number[],
): { movingStarts: Float64Array; fixedFinishes: Float64Array } {
  const movingStarts = new Float64Array(outline.taskCount).fill(Infinity);
  const fixedFinishes = new Float64Array(outline.taskCount).fill(-Infinity);
  for (const leafIndex of movingLeafIndices) movingStarts[leafIndex] = times.starts[leafIndex];

  for (let index = outline.taskCount - 1; index >= 0; index--) {
    const movingStart = movingStarts[index];
    const isFixedLeaf = movingStart === Infinity && !hasChildren(outline, index);
    const fixedFinish = isFixedLeaf ? times.finishes[index] : fixedFinishes[index];
    fixedFinishes[index] = fixedFinish;

    const parentIndex = outline.parentIndices[index];
    if (parentIndex === NO_INDEX) continue;
    if (movingStart < movingStarts[parentIndex]) movingStarts[parentIndex] = movingStart;
    if (fixedFinish > fixedFinishes[parentIndex]) fixedFinishes[parentIndex] = fixedFinish;
  }
  return { movingStarts, fixedFinishes };
}

/** Shortens a negative `requestedDayCount` so that the leaves can move by it as one block. */
export function constrainShift(
  schedule: Schedule,
  leafIndices: readonly number[],
  requestedDayCount: number,
): { dayCount: number; warnings: EditWarning[] } {
  if (requestedDayCount >= 0) return { dayCount: requestedDayCount, warnings: [] };
  const { tasks, links } = schedule.project;
  const { incoming, fromIndices, lags } = schedule.graph;
  const { movingStarts, fixedFinishes } = splitTimes(schedule, leafIndices);

  let dayCount = requestedDayCount;
  let warnings: EditWarning[] = [];
  for (let toIndex = 0; toIndex < tasks.length; toIndex++) {
    if (movingStarts[toIndex] === Infinity) continue;
    for (const linkIndex of listLinkIndices(incoming, toIndex)) {
      const fromIndex = fromIndices[linkIndex];
      const limit = fixedFinishes[fromIndex] + lags[linkIndex] - movingStarts[toIndex];
      if (limit > dayCount) {
        dayCount = limit;
        warnings = [createConstraintWarning(tasks[toIndex], tasks[fromIndex], links[linkIndex])];
      }
    }
  }
  return { dayCount, warnings };
}
