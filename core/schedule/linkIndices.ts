import { mapTaskIndices, NO_INDEX } from '@/core/outline/tree';
import type { Link, Task } from '@/types/project.types';
import type { DependencyGraph, Outline, Schedule } from '@/types/schedule.types';

/** The links of an earlier snapshot, whose task indices save hashing two ids for each link. */
export interface PreviousLinks {
  readonly links: readonly Link[];
  readonly graph: DependencyGraph;
  /** For each task of `graph`, its index in the new outline, or `NO_INDEX` if it is deleted. */
  readonly newTaskIndices: Int32Array;
}

type ResolvedLinks = Pick<DependencyGraph, 'fromIndices' | 'toIndices' | 'lags'>;

/** `outline` must be the outline of `tasks`. */
export function getPreviousLinks(
  { project, graph }: Schedule,
  tasks: readonly Task[],
  outline: Outline,
): PreviousLinks {
  const newTaskIndices = mapTaskIndices(project.tasks, tasks, outline);
  return { links: project.links, graph, newTaskIndices };
}

function hasSameTasks(first: Link, second: Link): boolean {
  return first.fromTaskId === second.fromTaskId && first.toTaskId === second.toTaskId;
}

/**
 * Resolves the leading `links` that are a subsequence of the previous links, and returns their
 * count. An edit keeps the order of the links and appends new ones, so these are all but the new.
 */
function remapKeptLinks(
  links: readonly Link[],
  { links: previousLinks, graph, newTaskIndices }: PreviousLinks,
  { fromIndices, toIndices, lags }: ResolvedLinks,
): number {
  const { fromIndices: previousFromIndices, toIndices: previousToIndices } = graph;
  const previousCount = previousLinks.length;
  const linkCount = links.length;
  let keptCount = 0;
  for (let index = 0; index < previousCount && keptCount < linkCount; index++) {
    const link = links[keptCount];
    if (link !== previousLinks[index] && !hasSameTasks(link, previousLinks[index])) continue;
    fromIndices[keptCount] = newTaskIndices[previousFromIndices[index]];
    toIndices[keptCount] = newTaskIndices[previousToIndices[index]];
    lags[keptCount] = link.lagDays;
    keptCount++;
  }
  return keptCount;
}

/** Converts the task ids of `links` to indices. Throws if a task is not in `outline`. */
export function resolveLinkIndices(
  { taskIndexById }: Outline,
  links: readonly Link[],
  previous?: PreviousLinks,
): ResolvedLinks {
  const fromIndices = new Int32Array(links.length);
  const toIndices = new Int32Array(links.length);
  const lags = new Int32Array(links.length);
  const resolvedLinks = { fromIndices, toIndices, lags };
  const keptCount = previous ? remapKeptLinks(links, previous, resolvedLinks) : 0;
  for (let linkIndex = keptCount; linkIndex < links.length; linkIndex++) {
    const { fromTaskId, toTaskId, lagDays } = links[linkIndex];
    fromIndices[linkIndex] = taskIndexById.get(fromTaskId) ?? NO_INDEX;
    toIndices[linkIndex] = taskIndexById.get(toTaskId) ?? NO_INDEX;
    lags[linkIndex] = lagDays;
  }

  const invalidIndex = Math.max(fromIndices.indexOf(NO_INDEX), toIndices.indexOf(NO_INDEX));
  if (invalidIndex !== NO_INDEX) {
    const { fromTaskId, toTaskId } = links[invalidIndex];
    throw new Error(`links[${invalidIndex}] has an unknown task: "${fromTaskId}" to "${toTaskId}"`);
  }
  return resolvedLinks;
}
