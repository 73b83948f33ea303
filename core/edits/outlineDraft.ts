import { areNested, getChildIndices, hasChildren, NO_INDEX } from '@/core/outline/tree';
import { computeSchedule, getDependencyGraph } from '@/core/schedule/computeSchedule';
import { buildDependencyGraph } from '@/core/schedule/dependencyGraph';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { EditResult } from '@/types/edit.types';
import type { Link, Task } from '@/types/project.types';
import type { DependencyGraph, Outline, Schedule } from '@/types/schedule.types';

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

function flattenDraft({ schedule, changedChildren }: OutlineDraft, newTask?: Task): Task[] {
  const { project, outline } = schedule;
  const sourceTasks = newTask ? project.tasks.concat(newTask) : project.tasks;
  const tasks: Task[] = [];

  // The recursion depth is at most twice `LIMITS.maxOutlineLevels`.
  function appendChildren(parentIndex: number, parentId: string | null): void {
    const children = changedChildren.get(parentIndex) ?? getChildIndices(outline, parentIndex);
    for (const child of children) {
      const grandchildren = changedChildren.get(child);
      const isEmptied = grandchildren?.length === 0 && hasChildren(outline, child);
      const task = isEmptied ? convertParentToLeaf(schedule, child) : sourceTasks[child];
      tasks.push(task.parentId === parentId ? task : { ...task, parentId });
      if (grandchildren !== undefined || hasChildren(outline, child))
        appendChildren(child, task.id);
    }
  }

  appendChildren(NO_INDEX, null);
  return tasks;
}

function removeNestedLinks(links: readonly Link[], graph: DependencyGraph): readonly Link[] {
  const { outline, fromIndices, toIndices } = graph;
  return links.filter((_link, index) => !areNested(outline, fromIndices[index], toIndices[index]));
}

/** Moves each subtree that joins a linked group to the first date that the group may start. */
function delayNewChildren(draft: OutlineDraft, tasks: Task[], newOutline: Outline): void {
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
        getDelayWithinParent(schedule, linkedParentIndex, start),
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
  const createdTaskIds = newTask ? [newTask.id] : [];
  const tasks = flattenDraft(draft, newTask);
  const graph = getDependencyGraph({ tasks, links: project.links });
  const links = graph.hasLoop ? removeNestedLinks(project.links, graph) : project.links;
  const linkCount = project.links.length - links.length;
  if (linkCount === 0) {
    delayNewChildren(draft, tasks, graph.outline);
    return applyChangesAndCascade(project, { tasks }, { graph, createdTaskIds });
  }

  const schedule = computeSchedule({ ...project, links });
  delayNewChildren({ ...draft, schedule }, tasks, graph.outline);
  const warnings = [{ kind: 'linksRemoved', linkCount } as const];
  const details = { graph: buildDependencyGraph(graph.outline, links), warnings, createdTaskIds };
  return applyChangesAndCascade(project, { tasks, links }, details);
}
