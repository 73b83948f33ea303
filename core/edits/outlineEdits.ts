import { createTask } from '@/core/defaults';
import { getRootIndices } from '@/core/outline/selection';
import { isAncestor, NO_INDEX } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import type { DropPosition, EditResult, TaskIds } from '@/types/edit.types';
import type { IdGenerator, Project } from '@/types/project.types';
import type { Outline } from '@/types/schedule.types';

import { applyChanges, rejectEdit } from './editResult';
import {
  applyOutlineDraft,
  createOutlineDraft,
  getDraftChildren,
  type OutlineDraft,
} from './outlineDraft';
import { findTaskError } from './validation';

export type MoveDirection = 'up' | 'down';

interface OutlineEdit {
  readonly draft: OutlineDraft;
  readonly outline: Outline;
  /** The selected tasks that have no selected ancestor, in outline order. */
  readonly rootIndices: readonly number[];
  readonly isRoot: (taskIndex: number) => boolean;
}

function beginOutlineEdit(project: Project, taskIds: TaskIds): OutlineEdit {
  const draft = createOutlineDraft(computeSchedule(project));
  const { outline } = draft.schedule;
  const rootIndices = getRootIndices(outline, taskIds);
  const rootIndexSet = new Set(rootIndices);
  return { draft, outline, rootIndices, isRoot: (taskIndex) => rootIndexSet.has(taskIndex) };
}

/** Returns the distinct parents of `taskIndices` in outline order, `NO_INDEX` included. */
function getDistinctParents(outline: Outline, taskIndices: readonly number[]): number[] {
  const parentIndices = new Set(taskIndices.map((taskIndex) => outline.parentIndices[taskIndex]));
  return [...parentIndices].sort((first, second) => first - second);
}

/** Removes the roots from their parents, and returns them by parent index. */
function detachRoots({ draft, outline, rootIndices, isRoot }: OutlineEdit): Map<number, number[]> {
  const rootsByParent = new Map<number, number[]>();
  for (const parentIndex of getDistinctParents(outline, rootIndices)) {
    const children = getDraftChildren(draft, parentIndex);
    const remainingChildren = children.filter((child) => !isRoot(child));
    rootsByParent.set(parentIndex, children.filter(isRoot));
    draft.changedChildren.set(parentIndex, remainingChildren);
  }
  return rootsByParent;
}

/** Makes each task the last child of the nearest sibling above that stays at its level. */
export function indentTasks(project: Project, { taskIds }: { taskIds: TaskIds }): EditResult {
  const { draft, outline, rootIndices, isRoot } = beginOutlineEdit(project, taskIds);
  // Descendants come first, so that no task is indented twice.
  for (const parentIndex of getDistinctParents(outline, rootIndices).reverse()) {
    const siblings: number[] = [];
    for (const child of getDraftChildren(draft, parentIndex)) {
      if (!isRoot(child) || siblings.length === 0) siblings.push(child);
      else getDraftChildren(draft, siblings[siblings.length - 1]).push(child);
    }
    draft.changedChildren.set(parentIndex, siblings);
  }
  return applyOutlineDraft(draft);
}

/** Makes each task a sibling that follows its parent. Its own siblings stay in the group. */
export function outdentTasks(project: Project, { taskIds }: { taskIds: TaskIds }): EditResult {
  const edit = beginOutlineEdit(project, taskIds);
  const { draft, outline } = edit;
  const rootIndices = edit.rootIndices.filter((taskIndex) => outline.depths[taskIndex] > 0);
  const rootsByParent = detachRoots({ ...edit, rootIndices });
  for (const grandparentIndex of getDistinctParents(outline, [...rootsByParent.keys()])) {
    const children = getDraftChildren(draft, grandparentIndex).flatMap((child) =>
      [child].concat(rootsByParent.get(child) ?? []),
    );
    draft.changedChildren.set(grandparentIndex, children);
  }
  return applyOutlineDraft(draft);
}

/** Moves the tasks into a new parent at the position of the first of them. */
export function groupTasks(
  project: Project,
  { taskIds, name, createId }: { taskIds: TaskIds; name: string; createId: IdGenerator },
): EditResult {
  const edit = beginOutlineEdit(project, taskIds);
  const { draft, outline, rootIndices } = edit;
  if (rootIndices.length === 0) return applyChanges(project, {});
  const [firstIndex] = rootIndices;
  const { start, color } = project.tasks[firstIndex];
  const group = createTask({ id: createId(), name: name.trim(), start, color });
  const error = findTaskError(group);
  if (error) return rejectEdit(error);

  const groupIndex = outline.taskCount;
  const siblings = getDraftChildren(draft, outline.parentIndices[firstIndex]);
  siblings[siblings.indexOf(firstIndex)] = groupIndex;
  detachRoots(edit);
  draft.changedChildren.set(groupIndex, [...rootIndices]);
  return applyOutlineDraft(draft, group);
}

/** Moves each task past the nearest unselected sibling for which `isVisible` is true. */
export function moveTaskRows(
  project: Project,
  args: { taskIds: TaskIds; direction: MoveDirection; isVisible?: (taskIndex: number) => boolean },
): EditResult {
  const { taskIds, direction, isVisible = () => true } = args;
  const { draft, outline, rootIndices, isRoot } = beginOutlineEdit(project, taskIds);
  for (const parentIndex of getDistinctParents(outline, rootIndices)) {
    const siblings = getDraftChildren(draft, parentIndex);
    if (direction === 'down') siblings.reverse();
    let insertionIndex = NO_INDEX;
    for (let index = 0; index < siblings.length; index++) {
      const taskIndex = siblings[index];
      if (!isRoot(taskIndex)) {
        if (isVisible(taskIndex)) insertionIndex = index;
      } else if (insertionIndex !== NO_INDEX) {
        siblings.copyWithin(insertionIndex + 1, insertionIndex, index);
        siblings[insertionIndex] = taskIndex;
        insertionIndex++;
      }
    }
    if (direction === 'down') siblings.reverse();
  }
  return applyOutlineDraft(draft);
}

/** Moves the tasks next to or into `targetTaskId`. A target inside them changes nothing. */
export function reorderTasks(
  project: Project,
  args: { taskIds: TaskIds; targetTaskId: string; position: DropPosition },
): EditResult {
  const edit = beginOutlineEdit(project, args.taskIds);
  const { draft, outline, rootIndices, isRoot } = edit;
  const targetIndex = outline.taskIndexById.get(args.targetTaskId);
  if (targetIndex === undefined) return rejectEdit('notFound');
  if (isRoot(targetIndex) || rootIndices.some((root) => isAncestor(outline, root, targetIndex))) {
    return applyChanges(project, {});
  }

  detachRoots(edit);
  const isIntoTarget = args.position === 'firstChild';
  const parentIndex = isIntoTarget ? targetIndex : outline.parentIndices[targetIndex];
  const siblings = getDraftChildren(draft, parentIndex);
  const offset = args.position === 'after' ? 1 : 0;
  const dropIndex = isIntoTarget ? 0 : siblings.indexOf(targetIndex) + offset;
  const children = siblings.slice(0, dropIndex).concat(rootIndices, siblings.slice(dropIndex));
  draft.changedChildren.set(parentIndex, children);
  return applyOutlineDraft(draft);
}

export function canIndentTasks(project: Project, taskIds: TaskIds): boolean {
  const { outline, rootIndices } = beginOutlineEdit(project, taskIds);
  return rootIndices.some((taskIndex) => outline.siblingNumbers[taskIndex] > 1);
}

export function canOutdentTasks(project: Project, taskIds: TaskIds): boolean {
  const { outline, rootIndices } = beginOutlineEdit(project, taskIds);
  return rootIndices.some((taskIndex) => outline.parentIndices[taskIndex] !== NO_INDEX);
}

export function canMoveTaskRows(
  project: Project,
  taskIds: TaskIds,
  direction: MoveDirection,
): boolean {
  const { draft, outline, rootIndices, isRoot } = beginOutlineEdit(project, taskIds);
  return getDistinctParents(outline, rootIndices).some((parentIndex) => {
    const siblings = getDraftChildren(draft, parentIndex);
    if (direction === 'down') siblings.reverse();
    return siblings.some(
      (task, index) => index > 0 && isRoot(task) && !isRoot(siblings[index - 1]),
    );
  });
}
