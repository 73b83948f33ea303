import { copyArray } from '@/core/arrays';
import { setTaskStart } from '@/core/copyTask';
import type { CascadeOptions } from '@/core/schedule/cascade';
import {
  buildSchedule,
  cacheSchedule,
  computeSchedule,
  getDependencyGraph,
} from '@/core/schedule/computeSchedule';
import { findStructureViolation, isWithinSupportedYears } from '@/core/schedule/invariants';
import type { EditError, EditFailure, EditResult, EditSuccess } from '@/types/edit.types';
import type { Project, Task } from '@/types/project.types';
import type { DependencyGraph, Schedule } from '@/types/schedule.types';

import { reuseIfEqual } from './equality';

type EditDetails = Partial<Pick<EditSuccess, 'warnings' | 'createdTaskIds'>>;

interface CascadeDetails extends EditDetails, CascadeOptions {
  /** The graph of the changed project, if the edit has already built it. */
  readonly graph?: DependencyGraph;
}

export function rejectEdit(error: EditError): EditFailure {
  return { ok: false, error };
}

/** Completes an edit whose `changes` cannot move a task or break an invariant. */
export function applyChanges(
  project: Project,
  changes: Partial<Project>,
  { warnings = [], createdTaskIds = [] }: EditDetails = {},
): EditSuccess {
  const changedProject = reuseIfEqual(project, { ...project, ...changes });
  return { ok: true, project: changedProject, warnings, createdTaskIds };
}

/** Returns the tasks with the scheduled start in each leaf. All dates must be supported. */
function storeScheduledStarts({ project, calendar, outline, times }: Schedule): readonly Task[] {
  const { tasks } = project;
  const { taskCount, subtreeEnds } = outline;
  const { workdays } = calendar;
  const { starts } = times;
  let movedTasks: Task[] | undefined;
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    const task = tasks[taskIndex];
    const start = workdays[starts[taskIndex]];
    if (task.start === start || subtreeEnds[taskIndex] > taskIndex + 1) continue;
    movedTasks ??= copyArray(tasks);
    movedTasks[taskIndex] = setTaskStart(task, start);
  }
  return movedTasks ?? tasks;
}

/** Completes any other edit: checks the invariants, snaps the starts and pushes the successors. */
export function applyChangesAndCascade(
  project: Project,
  changes: Partial<Project>,
  details: CascadeDetails = {},
): EditResult {
  const previousGraph = computeSchedule(project).graph;
  const draft = { ...project, ...changes };
  const graph = details.graph ?? getDependencyGraph(draft);
  const violation = graph === previousGraph ? null : findStructureViolation(draft, graph);
  if (violation) return rejectEdit(violation);

  const schedule = buildSchedule(draft, graph, details);
  if (!isWithinSupportedYears(schedule)) return rejectEdit('dateLimit');

  const tasks = storeScheduledStarts(schedule);
  const result = applyChanges(project, { ...changes, tasks }, details);
  // The cascade is idempotent, so the schedule of the draft is also the schedule of the result.
  if (result.project !== project) cacheSchedule({ ...schedule, project: result.project });
  return result;
}
