import type { Outline } from '@/types/schedule.types';

import { hasChildren } from './tree';

/** Returns the distinct indices of `taskIds` in outline order. Unknown ids are ignored. */
export function getTaskIndices(outline: Outline, taskIds: Iterable<string>): number[] {
  const taskIndices: number[] = [];
  for (const taskId of new Set(taskIds)) {
    const taskIndex = outline.taskIndexById.get(taskId);
    if (taskIndex !== undefined) taskIndices.push(taskIndex);
  }
  return taskIndices.sort((first, second) => first - second);
}

/** Returns the indices of those `taskIds` that have no ancestor among `taskIds`. */
export function getRootIndices(outline: Outline, taskIds: Iterable<string>): number[] {
  const rootIndices: number[] = [];
  let subtreeEnd = 0;
  for (const taskIndex of getTaskIndices(outline, taskIds)) {
    if (taskIndex < subtreeEnd) continue;
    rootIndices.push(taskIndex);
    subtreeEnd = outline.subtreeEnds[taskIndex];
  }
  return rootIndices;
}

/** Returns the indices of `taskIds` and all their descendants, each once, in outline order. */
export function getSubtreeIndices(outline: Outline, taskIds: Iterable<string>): number[] {
  const taskIndices: number[] = [];
  for (const rootIndex of getRootIndices(outline, taskIds)) {
    const subtreeEnd = outline.subtreeEnds[rootIndex];
    for (let index = rootIndex; index < subtreeEnd; index++) taskIndices.push(index);
  }
  return taskIndices;
}

/** Returns the indices of the leaves among `taskIds` and their descendants. */
export function getLeafIndices(outline: Outline, taskIds: Iterable<string>): number[] {
  return getSubtreeIndices(outline, taskIds).filter((index) => !hasChildren(outline, index));
}
