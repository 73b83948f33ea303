import { NO_INDEX } from '@/core/outline/tree';
import type { Link } from '@/types/project.types';
import type { Predecessor, Schedule, WorkdayIndex } from '@/types/schedule.types';

import { listLinkIndices } from './dependencyGraph';
import { isTaskCritical } from './scheduledTask';

interface StartConstraint {
  readonly predecessor: Predecessor;
  readonly earliestStart: WorkdayIndex;
}

/** Returns the direct predecessors of a task, in the order of `Project.links`. */
export function getPredecessors({ project, graph }: Schedule, taskIndex: number): Predecessor[] {
  return listLinkIndices(graph.incoming, taskIndex).map((linkIndex) => {
    const fromIndex = graph.fromIndices[linkIndex];
    return { link: project.links[linkIndex], task: project.tasks[fromIndex], taskIndex: fromIndex };
  });
}

/** Returns the most restrictive link into a task or its ancestors, or null if there is none. */
export function findStartConstraint(
  schedule: Schedule,
  taskIndex: number,
  ignoredLinks?: ReadonlySet<Link>,
): StartConstraint | null {
  const { outline, times } = schedule;
  let constraint: StartConstraint | null = null;
  for (let index = taskIndex; index !== NO_INDEX; index = outline.parentIndices[index]) {
    for (const predecessor of getPredecessors(schedule, index)) {
      if (ignoredLinks?.has(predecessor.link)) continue;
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
