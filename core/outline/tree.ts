import type { Task } from '@/types/project.types';
import type { Outline } from '@/types/schedule.types';

export const NO_INDEX = -1;

function indexTaskIds(tasks: readonly Task[]): ReadonlyMap<string, number> {
  const taskIndexById = new Map<string, number>();
  for (let index = 0; index < tasks.length; index++) taskIndexById.set(tasks[index].id, index);
  return taskIndexById;
}

/** `tasks` must be in outline order; `findProjectViolation` checks that for untrusted input. */
export function buildOutline(tasks: readonly Task[], taskIndexById = indexTaskIds(tasks)): Outline {
  const taskCount = tasks.length;
  const parentIndices = new Int32Array(taskCount);
  const subtreeEnds = new Int32Array(taskCount).fill(taskCount);
  const depths = new Int32Array(taskCount);
  const siblingNumbers = new Int32Array(taskCount);

  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    const { parentId } = tasks[taskIndex];
    // The parent is the previous task or one of its ancestors. Each subtree below it ends here.
    let parentIndex = taskIndex - 1;
    let previousSiblingNumber = 0;
    while (parentIndex !== NO_INDEX && tasks[parentIndex].id !== parentId) {
      subtreeEnds[parentIndex] = taskIndex;
      previousSiblingNumber = siblingNumbers[parentIndex];
      parentIndex = parentIndices[parentIndex];
    }
    parentIndices[taskIndex] = parentIndex;
    depths[taskIndex] = parentIndex === NO_INDEX ? 0 : depths[parentIndex] + 1;
    siblingNumbers[taskIndex] = previousSiblingNumber + 1;
  }
  return { taskCount, taskIndexById, parentIndices, subtreeEnds, depths, siblingNumbers };
}

/** Returns whether both lists have the same ids and parents in the same order. */
export function hasSameOutline(first: readonly Task[], second: readonly Task[]): boolean {
  if (first === second) return true;
  if (first.length !== second.length) return false;
  for (let index = first.length - 1; index >= 0; index--) {
    const task = first[index];
    const other = second[index];
    if (task !== other && (task.id !== other.id || task.parentId !== other.parentId)) return false;
  }
  return true;
}

/** Returns the index in `tasks` of each of `previousTasks`, or `NO_INDEX` if it is absent. */
export function mapTaskIndices(
  previousTasks: readonly Task[],
  tasks: readonly Task[],
  { taskIndexById }: Outline,
): Int32Array {
  const taskIndices = new Int32Array(previousTasks.length);
  let taskIndex = NO_INDEX;
  for (let index = 0; index < previousTasks.length; index++) {
    const { id } = previousTasks[index];
    // Most tasks still follow the same task, and testing that is cheaper than hashing an id.
    taskIndex =
      tasks[taskIndex + 1]?.id === id ? taskIndex + 1 : (taskIndexById.get(id) ?? NO_INDEX);
    taskIndices[index] = taskIndex;
  }
  return taskIndices;
}

export function hasChildren(outline: Outline, taskIndex: number): boolean {
  return outline.subtreeEnds[taskIndex] > taskIndex + 1;
}

export function isAncestor(outline: Outline, ancestorIndex: number, taskIndex: number): boolean {
  return ancestorIndex < taskIndex && taskIndex < outline.subtreeEnds[ancestorIndex];
}

/** Returns whether either task is an ancestor of the other. */
export function areNested(outline: Outline, firstIndex: number, secondIndex: number): boolean {
  return (
    isAncestor(outline, firstIndex, secondIndex) || isAncestor(outline, secondIndex, firstIndex)
  );
}

/** Returns `taskIndices` and all their ancestors. `NO_INDEX` is ignored. */
export function includeAncestors(outline: Outline, taskIndices: readonly number[]): Set<number> {
  const includedIndices = new Set<number>();
  for (let index of taskIndices) {
    while (index !== NO_INDEX && !includedIndices.has(index)) {
      includedIndices.add(index);
      index = outline.parentIndices[index];
    }
  }
  return includedIndices;
}

/** A `parentIndex` of `NO_INDEX` gives the top-level tasks. */
export function getChildIndices(outline: Outline, parentIndex: number): number[] {
  const { subtreeEnds, taskCount } = outline;
  const end = parentIndex === NO_INDEX ? taskCount : subtreeEnds[parentIndex];
  const childIndices: number[] = [];
  for (let index = parentIndex + 1; index < end; index = subtreeEnds[index]) {
    childIndices.push(index);
  }
  return childIndices;
}

export function getWbs(outline: Outline, taskIndex: number): string {
  const { parentIndices, siblingNumbers } = outline;
  let wbs = String(siblingNumbers[taskIndex]);
  for (let index = parentIndices[taskIndex]; index !== NO_INDEX; index = parentIndices[index]) {
    wbs = `${siblingNumbers[index]}.${wbs}`;
  }
  return wbs;
}

/** Returns the ids of all tasks that have children. */
export function getParentIds(tasks: readonly Task[]): Set<string> {
  const parentIds = new Set<string>();
  for (const { parentId } of tasks) if (parentId !== null) parentIds.add(parentId);
  return parentIds;
}
