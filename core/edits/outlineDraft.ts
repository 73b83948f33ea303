import { copyArray, removeItems } from '@/core/arrays';
import {
  areNested,
  buildOutline,
  getChildIndices,
  hasChildren,
  includeAncestors,
  NO_INDEX,
} from '@/core/outline/tree';
import { buildDependencyGraph, listAttachedLinkIndices } from '@/core/schedule/dependencyGraph';
import { getPreviousLinks, type PreviousLinks } from '@/core/schedule/linkIndices';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { EditResult } from '@/types/edit.types';
import type { Link, Task } from '@/types/project.types';
import type { Outline, Schedule } from '@/types/schedule.types';

import { applyChangesAndCascade } from './editResult';
import { getDelayWithinParent } from './startConstraints';
import { convertParentToLeaf, shiftTaskStart } from './taskList';

/** A pending rearrangement of the outline of `schedule`. Indices are those before the change. */
export interface OutlineDraft {
  readonly schedule: Schedule;
  /** The child indices of each parent whose children change. `NO_INDEX` is the top level. */
  readonly changedChildren: Map<number, number[]>;
}

export function createOutlineDraft(schedule: Schedule): OutlineDraft {
  return { schedule, changedChildren: new Map() };
}

/** Returns the mutable list of the child indices of `parentIndex`. */
export function getDraftChildren(draft: OutlineDraft, parentIndex: number): number[] {
  const children =
    draft.changedChildren.get(parentIndex) ?? getChildIndices(draft.schedule.outline, parentIndex);
  draft.changedChildren.set(parentIndex, children);
  return children;
}

/** Returns the indices of the parents whose children change, and of their ancestors. */
function findChangedParentIndices({ schedule, changedChildren }: OutlineDraft): Set<number> {
  const { outline } = schedule;
  const newGroupIndex = outline.taskCount;
  // A new group is not in `outline`, but its parent is itself among the changed parents.
  const existingIndices = [...changedChildren.keys()].filter((index) => index !== newGroupIndex);
  return includeAncestors(outline, existingIndices).add(newGroupIndex);
}

function flattenDraft(draft: OutlineDraft, newTask?: Task): Task[] {
  const { schedule, changedChildren } = draft;
  const { project, outline } = schedule;
  const changedParentIndices = findChangedParentIndices(draft);
  const sourceTasks = newTask ? project.tasks.concat(newTask) : project.tasks;
  const tasks = copyArray(sourceTasks);
  let taskCount = 0;

  function appendUnchangedDescendants(parentIndex: number): void {
    const subtreeEnd = outline.subtreeEnds[parentIndex];
    for (let index = parentIndex + 1; index < subtreeEnd; index++) {
      tasks[taskCount++] = sourceTasks[index];
    }
  }

  // The recursion depth is at most twice `LIMITS.maxOutlineLevels`.
  function appendChildren(parentIndex: number, parentId: string | null): void {
    const children = changedChildren.get(parentIndex) ?? getChildIndices(outline, parentIndex);
    for (const child of children) {
      const isChanged = changedParentIndices.has(child);
      const isEmptied =
        isChanged && changedChildren.get(child)?.length === 0 && hasChildren(outline, child);
      const task = isEmptied ? convertParentToLeaf(schedule, child) : sourceTasks[child];
      tasks[taskCount++] = task.parentId === parentId ? task : { ...task, parentId };
      if (isChanged) appendChildren(child, task.id);
      else appendUnchangedDescendants(child);
    }
  }

  appendChildren(NO_INDEX, null);
  return tasks;
}

/** Indenting keeps the order of the tasks, and so the index of their ids. */
function rebuildOutline({ project, outline }: Schedule, tasks: readonly Task[]): Outline {
  const isSameOrder = tasks.every((task, index) => task.id === project.tasks[index]?.id);
  return isSameOrder ? buildOutline(tasks, outline.taskIndexById) : buildOutline(tasks);
}

/** Returns the indices of the links that join a task and its ancestor in `newOutline`, with repeats. */
function findNestedLinkIndices(
  { graph, newTaskIndices }: PreviousLinks,
  newOutline: Outline,
): number[] {
  const { outline, fromIndices, toIndices } = graph;
  const nestedIndices: number[] = [];
  for (let taskIndex = 0; taskIndex < outline.taskCount; taskIndex++) {
    if (!hasChildren(newOutline, newTaskIndices[taskIndex])) continue;
    for (const linkIndex of listAttachedLinkIndices(graph, taskIndex)) {
      const fromIndex = newTaskIndices[fromIndices[linkIndex]];
      const toIndex = newTaskIndices[toIndices[linkIndex]];
      if (areNested(newOutline, fromIndex, toIndex)) nestedIndices.push(linkIndex);
    }
  }
  return nestedIndices;
}

/** Moves each subtree that joins a linked group to the first date that the group may start. */
function delayNewChildren(
  draft: OutlineDraft,
  tasks: Task[],
  newOutline: Outline,
  removedLinks: ReadonlySet<Link>,
): void {
  const { schedule, changedChildren } = draft;
  const { project, outline, calendar } = schedule;
  const newGroupIndex = outline.taskCount;

  function delaySubtree(taskId: string, dayCount: number): void {
    const rootIndex = newOutline.taskIndexById.get(taskId);
    if (rootIndex === undefined || dayCount === 0) return;
    for (let index = rootIndex; index < newOutline.subtreeEnds[rootIndex]; index++) {
      if (hasChildren(newOutline, index)) continue;
      tasks[index] = shiftTaskStart(calendar, tasks[index], dayCount);
    }
  }

  for (const [parentIndex, children] of changedChildren) {
    // A new group has no links, and its parent is the previous parent of its first child.
    const isNewGroup = parentIndex === newGroupIndex;
    const linkedParentIndex = isNewGroup ? outline.parentIndices[children[0]] : parentIndex;
    for (const child of children) {
      if (child === newGroupIndex || outline.parentIndices[child] === linkedParentIndex) continue;
      const { start } = getTaskRange(schedule, child);
      delaySubtree(
        project.tasks[child].id,
        getDelayWithinParent(schedule, linkedParentIndex, start, removedLinks),
      );
    }
  }
}

/**
 * Completes an outline edit. Links between a task and its new ancestor are removed with a warning,
 * and any other loop refuses the edit. In `draft`, `newTask` has the index after the last task.
 */
export function applyOutlineDraft(draft: OutlineDraft, newTask?: Task): EditResult {
  const { project } = draft.schedule;
  const tasks = flattenDraft(draft, newTask);
  const outline = rebuildOutline(draft.schedule, tasks);
  const previous = getPreviousLinks(draft.schedule, tasks, outline);
  const nestedIndices = findNestedLinkIndices(previous, outline);
  const removedLinks = new Set(nestedIndices.map((linkIndex) => project.links[linkIndex]));
  const links = removeItems(project.links, nestedIndices);
  delayNewChildren(draft, tasks, outline, removedLinks);

  const linkCount = removedLinks.size;
  return applyChangesAndCascade(
    project,
    { tasks, links },
    {
      graph: buildDependencyGraph(outline, links, previous),
      warnings: linkCount > 0 ? [{ kind: 'linksRemoved', linkCount }] : [],
      createdTaskIds: newTask ? [newTask.id] : [],
    },
  );
}
