import { getTaskIndices } from '@/core/outline/selection';
import { areNested, isAncestor, NO_INDEX } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { listLinkIndices } from '@/core/schedule/dependencyGraph';
import { wouldCreateLoop } from '@/core/schedule/loops';
import type { EditError, EditResult, TaskIds } from '@/types/edit.types';
import type { IdGenerator, Link, Project } from '@/types/project.types';
import type { DependencyGraph } from '@/types/schedule.types';

import { applyChanges, applyChangesAndCascade, rejectEdit } from './editResult';

type LinkEnds = Pick<Link, 'fromTaskId' | 'toTaskId'>;

function hasLink(graph: DependencyGraph, fromIndex: number, toIndex: number): boolean {
  const linkIndices = listLinkIndices(graph.outgoing, fromIndex);
  return linkIndices.some((linkIndex) => graph.toIndices[linkIndex] === toIndex);
}

/**
 * Returns why two tasks cannot be linked, or null. Consecutive calls with the same `toTaskId`
 * share one graph search, so a picker can test every candidate predecessor.
 */
export function findLinkError(project: Project, ends: LinkEnds): EditError | null {
  const { graph, outline } = computeSchedule(project);
  const fromIndex = outline.taskIndexById.get(ends.fromTaskId);
  const toIndex = outline.taskIndexById.get(ends.toTaskId);
  if (fromIndex === undefined || toIndex === undefined) return 'notFound';
  if (fromIndex === toIndex) return 'selfLink';
  if (areNested(outline, fromIndex, toIndex)) return 'nestedLink';
  if (hasLink(graph, fromIndex, toIndex)) return 'duplicateLink';
  return wouldCreateLoop(graph, fromIndex, toIndex) ? 'loop' : null;
}

export function linkTasks(
  project: Project,
  { fromTaskId, toTaskId, createId }: LinkEnds & { createId: IdGenerator },
): EditResult {
  const error = findLinkError(project, { fromTaskId, toTaskId });
  if (error) return rejectEdit(error);
  const link = { id: createId(), fromTaskId, toTaskId, lagDays: 0 };
  return applyChangesAndCascade(project, { links: project.links.concat(link) });
}

/**
 * Links each task to the next in outline order and keeps the links that exist. A parent that is
 * selected together with a descendant is left out of the chain.
 */
export function chainTasks(
  project: Project,
  { taskIds, createId }: { taskIds: TaskIds; createId: IdGenerator },
): EditResult {
  const { graph, outline } = computeSchedule(project);
  const selectedIndices = getTaskIndices(outline, taskIds);
  if (selectedIndices.length < 2) return applyChanges(project, {});
  const chain = selectedIndices.filter(
    (taskIndex, position) =>
      !isAncestor(outline, taskIndex, selectedIndices[position + 1] ?? NO_INDEX),
  );
  if (chain.length < 2) return rejectEdit('nestedLink');

  const newLinks: Link[] = [];
  for (let position = 1; position < chain.length; position++) {
    if (hasLink(graph, chain[position - 1], chain[position])) continue;
    const fromTaskId = project.tasks[chain[position - 1]].id;
    const toTaskId = project.tasks[chain[position]].id;
    newLinks.push({ id: createId(), fromTaskId, toTaskId, lagDays: 0 });
  }
  if (newLinks.length === 0) return rejectEdit('duplicateLink');
  return applyChangesAndCascade(project, { links: project.links.concat(newLinks) });
}

function involvesAnyTask(link: Link, taskIds: ReadonlySet<string>): boolean {
  return taskIds.has(link.fromTaskId) || taskIds.has(link.toTaskId);
}

/** Removes the links between the tasks or, if there are none, every link that touches them. */
export function unlinkTasks(project: Project, { taskIds }: { taskIds: TaskIds }): EditResult {
  const ids = new Set(taskIds);
  const links = project.links.filter(
    (link) => !ids.has(link.fromTaskId) || !ids.has(link.toTaskId),
  );
  if (links.length < project.links.length) return applyChanges(project, { links });
  return applyChanges(project, { links: links.filter((link) => !involvesAnyTask(link, ids)) });
}

export function removeLink(project: Project, { linkId }: { linkId: string }): EditResult {
  return applyChanges(project, { links: project.links.filter((link) => link.id !== linkId) });
}
