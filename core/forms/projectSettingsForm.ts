import { sortDistinctNumbers } from '@/core/math';
import type { EpochDay, Holiday, Project, ProjectSettings, Weekday } from '@/types/project.types';

export function createSettingsForm(project: Project): ProjectSettings {
  return {
    title: project.title,
    startDate: project.startDate,
    workingWeekdays: project.workingWeekdays,
    holidays: project.holidays,
    extraWorkingDates: project.extraWorkingDates,
    dateFormat: project.dateFormat,
    showWeekNumbers: project.showWeekNumbers,
    leftLabelField: project.leftLabelField,
    rightLabelField: project.rightLabelField,
  };
}

/** Returns null if `weekday` is the only working weekday, which cannot be turned off. */
export function toggleWeekday(weekdays: readonly Weekday[], weekday: Weekday): Weekday[] | null {
  if (!weekdays.includes(weekday)) return sortDistinctNumbers([...weekdays, weekday]);
  const remainingWeekdays = weekdays.filter((other) => other !== weekday);
  return remainingWeekdays.length > 0 ? remainingWeekdays : null;
}

/** Adds `holiday`, or replaces the one with its id. The result is sorted by start date. */
export function upsertHoliday(holidays: readonly Holiday[], holiday: Holiday): Holiday[] {
  return holidays
    .filter((other) => other.id !== holiday.id)
    .concat({ ...holiday, label: holiday.label.trim() })
    .sort((first, second) => first.startDate - second.startDate);
}

export function addExtraWorkingDate(dates: readonly EpochDay[], date: EpochDay): EpochDay[] {
  return sortDistinctNumbers([...dates, date]);
}

/** Whether saving `form` must ask if the tasks move with the start date. */
export function requiresMoveChoice(project: Project, form: ProjectSettings): boolean {
  return form.startDate !== project.startDate && project.tasks.length > 0;
}
