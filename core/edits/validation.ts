import { isSupportedDay } from '@/core/calendar/epochDay';
import { HEX_COLOR_PATTERN, LIMITS } from '@/core/limits';
import { hasDuplicateIds } from '@/core/schedule/invariants';
import type { EditError } from '@/types/edit.types';
import type {
  Annotation,
  EpochDay,
  Holiday,
  Link,
  ProjectSettings,
  Task,
  TaskStyle,
} from '@/types/project.types';

function isIntegerInRange(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

function isValidOptionalDay(day: EpochDay | null): boolean {
  return day === null || isSupportedDay(day);
}

function isValidFontSize(fontSize: number): boolean {
  return isIntegerInRange(fontSize, LIMITS.minFontSize, LIMITS.maxFontSize);
}

function isValidHoliday({ startDate, endDate }: Holiday): boolean {
  return isSupportedDay(startDate) && isSupportedDay(endDate) && startDate <= endDate;
}

export function isValidColor(color: string): boolean {
  return HEX_COLOR_PATTERN.test(color);
}

export function isValidStyle({ color, fontSize }: TaskStyle): boolean {
  return isValidColor(color) && isValidFontSize(fontSize);
}

export function hasValidLag({ lagDays }: Pick<Link, 'lagDays'>): boolean {
  return isIntegerInRange(lagDays, -LIMITS.maxLagDays, LIMITS.maxLagDays);
}

export function findTaskError(task: Task): EditError | null {
  if (task.name.trim() === '') return 'emptyName';
  if (task.durationDays > LIMITS.maxDurationDays) return 'durationLimit';
  const dates = [task.start, task.deadline, task.baselineStart, task.baselineEnd];
  if (!dates.every(isValidOptionalDay)) return 'dateLimit';

  const isDurationValid =
    task.type === 'milestone'
      ? task.durationDays === 0
      : isIntegerInRange(task.durationDays, 1, LIMITS.maxDurationDays);
  const isValid =
    isDurationValid &&
    task.name.length <= LIMITS.maxTaskNameLength &&
    isIntegerInRange(task.percentDone, 0, 100) &&
    isIntegerInRange(task.priority, LIMITS.minPriority, LIMITS.maxPriority) &&
    (task.customInt === null || Number.isSafeInteger(task.customInt)) &&
    (task.customFloat === null || Number.isFinite(task.customFloat)) &&
    isValidStyle(task);
  return isValid ? null : 'invalidValue';
}

export function isValidAnnotation(annotation: Annotation): boolean {
  const { text, x, y, width, height, fill, border, fontSize } = annotation;
  return (
    text.length <= LIMITS.maxAnnotationLength &&
    [x, y, width, height].every(Number.isFinite) &&
    Math.min(width, height) > 0 &&
    [fill, border].every(isValidColor) &&
    isValidFontSize(fontSize)
  );
}

export function findSettingsError(settings: ProjectSettings): EditError | null {
  const { title, startDate, workingWeekdays, holidays, extraWorkingDates } = settings;
  if (title === '') return 'emptyName';
  if (workingWeekdays.length === 0) return 'noWorkingWeekday';
  if (!isSupportedDay(startDate) || !extraWorkingDates.every(isSupportedDay)) return 'dateLimit';
  const isValid =
    title.length <= LIMITS.maxTitleLength &&
    workingWeekdays.every((weekday) => isIntegerInRange(weekday, 0, 6)) &&
    holidays.every(isValidHoliday) &&
    !hasDuplicateIds(holidays);
  return isValid ? null : 'invalidValue';
}
