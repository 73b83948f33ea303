import { memoizeLatest } from '@/core/memoize';
import { NO_INDEX } from '@/core/outline/tree';
import type { DependencyGraph, Predecessor, Schedule, WorkdayIndex } from '@/types/schedule.types';

import { buildLinkLists } from './dependencyGraph';
import { isTaskCritical } from './scheduledTask';

interface StartConstraint {
  readonly predecessor: Predecessor;
  readonly earliestStart: WorkdayIndex;
}

const getIncomingLinks = memoizeLatest((graph: DependencyGraph) =>
  buildLinkLists(graph.toIndices, graph.outline.taskCount),
);

/** Returns the direct predecessors of a task, in the order of `Project.links`. */
export function getPredecessors({ project, graph }: Schedule, taskIndex: number): Predecessor[] {
  const { first, next } = getIncomingLinks(graph);
  const predecessors: Predecessor[] = [];
  for (let linkIndex = first[taskIndex]; linkIndex !== NO_INDEX; linkIndex = next[linkIndex]) {
    const fromIndex = graph.fromIndices[linkIndex];
    const link = project.links[linkIndex];
    predecessors.push({ link, task: project.tasks[fromIndex], taskIndex: fromIndex });
  }
  return predecessors;
}

/** Returns the most restrictive link into a task or its ancestors, or null if there is none. */
export function findStartConstraint(schedule: Schedule, taskIndex: number): StartConstraint | null {
  const { outline, times } = schedule;
  let constraint: StartConstraint | null = null;
  for (let index = taskIndex; index !== NO_INDEX; index = outline.parentIndices[index]) {
    for (const predecessor of getPredecessors(schedule, index)) {
      const earliestStart = times.finishes[predecessor.taskIndex] + predecessor.link.lagDays;
      if (!constraint || earliestStart > constraint.earliestStart) {
        constraint = { predecessor, earliestStart };
      }
    }
  }
  return constraint;
}

/** Returns the predecessor that sets the start, or null if the task could start earlier. */
export function findDrivingPredecessor(schedule: Schedule, taskIndex: number): Predecessor | null {
  const constraint = findStartConstraint(schedule, taskIndex);
  const isDriving = constraint?.earliestStart === schedule.times.starts[taskIndex];
  return constraint && isDriving ? constraint.predecessor : null;
}

/** A link is critical if it joins two critical tasks and leaves no gap between them. */
export function isLinkCritical(schedule: Schedule, linkIndex: number): boolean {
  const { graph, times } = schedule;
  const fromIndex = graph.fromIndices[linkIndex];
  const toIndex = graph.toIndices[linkIndex];
  return (
    isTaskCritical(schedule, fromIndex) &&
    isTaskCritical(schedule, toIndex) &&
    times.finishes[fromIndex] + graph.lags[linkIndex] === times.starts[toIndex]
  );
}
