import { createWorkCalendar, diffWorkingDays } from '@/core/calendar/workCalendar';
import { sortDistinctNumbers } from '@/core/math';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { filterLeafIndices } from '@/core/schedule/scheduledTask';
import type { EditResult } from '@/types/edit.types';
import type { Annotation, Project, ProjectSettings, Task, TaskField } from '@/types/project.types';

import { applyChanges, applyChangesAndCascade, rejectEdit } from './editResult';
import { reuseIfEqual } from './equality';
import { shiftTaskStart, updateTasks } from './taskList';
import { findSettingsError } from './validation';

interface UpdateSettingsArguments {
  readonly settings: Partial<ProjectSettings>;
  /** Moves every task by the working days between the previous and the new `startDate`. */
  readonly shouldMoveTasks?: boolean;
}

/** Returns the distinct `values` in ascending order, or `current` if they equal it. */
function mergeNumberSet(current: readonly number[], values = current): readonly number[] {
  return values === current ? current : reuseIfEqual(current, sortDistinctNumbers(values));
}

function mergeSettings(project: Project, patch: Partial<ProjectSettings>): ProjectSettings {
  return {
    title: (patch.title ?? project.title).trim(),
    startDate: patch.startDate ?? project.startDate,
    workingWeekdays: mergeNumberSet(project.workingWeekdays, patch.workingWeekdays),
    holidays: reuseIfEqual(project.holidays, patch.holidays ?? project.holidays),
    extraWorkingDates: mergeNumberSet(project.extraWorkingDates, patch.extraWorkingDates),
    dateFormat: patch.dateFormat ?? project.dateFormat,
    showWeekNumbers: patch.showWeekNumbers ?? project.showWeekNumbers,
    leftLabelField: patch.leftLabelField ?? project.leftLabelField,
    rightLabelField: patch.rightLabelField ?? project.rightLabelField,
  };
}

function moveTasksWithStart(project: Project, settings: ProjectSettings): Task[] {
  const leafIndices = filterLeafIndices(computeSchedule(project), () => true);
  const calendar = createWorkCalendar(settings);
  const dayCount = diffWorkingDays(calendar, project.startDate, settings.startDate);
  return updateTasks(project.tasks, leafIndices, (task) =>
    shiftTaskStart(calendar, task, dayCount),
  );
}

/** The `x` of a free annotation counts from the project start, so a new start must offset it. */
function keepAnnotationDates(project: Project, settings: ProjectSettings): readonly Annotation[] {
  const dayCount = settings.startDate - project.startDate;
  if (dayCount === 0) return project.annotations;
  return project.annotations.map((annotation) =>
    annotation.taskId === null ? { ...annotation, x: annotation.x - dayCount } : annotation,
  );
}

/** A calendar change keeps the durations, snaps the starts and cascades. */
export function updateProjectSettings(project: Project, args: UpdateSettingsArguments): EditResult {
  const settings = mergeSettings(project, args.settings);
  const error = findSettingsError(settings);
  if (error) return rejectEdit(error);
  const movedItems = args.shouldMoveTasks
    ? { tasks: moveTasksWithStart(project, settings) }
    : { annotations: keepAnnotationDates(project, settings) };
  return applyChangesAndCascade(project, { ...settings, ...movedItems });
}

/** Sets the outline columns and their order. The name column cannot be hidden. */
export function setVisibleColumns(
  project: Project,
  { columns }: { columns: readonly TaskField[] },
): EditResult {
  const visibleColumns = [...new Set(columns)];
  if (!visibleColumns.includes('name')) visibleColumns.unshift('name');
  return applyChanges(project, { visibleColumns });
}
