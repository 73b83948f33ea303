import type { Option } from '@/components/overlay/OptionRow';
import { isWithinOneYear } from '@/core/calendar/epochDay';
import { getWbs } from '@/core/outline/tree';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { Formatter } from '@/types/format.types';
import type { Schedule } from '@/types/schedule.types';
import { joinDetails } from '@/utils/joinDetails';

/** Returns the WBS number and the dates, which distinguish tasks that have the same name. */
export function describeTask(schedule: Schedule, taskIndex: number, formatter: Formatter): string {
  const isSingleYear = isWithinOneYear(schedule.range);
  const formatRange = isSingleYear ? formatter.formatShortDateRange : formatter.formatDateRange;
  const dates = formatRange(getTaskRange(schedule, taskIndex));
  return joinDetails([getWbs(schedule.outline, taskIndex), dates]);
}

/** Returns one option per task, indexed like `Project.tasks`. Each value is a task id. */
export function listTaskOptions(schedule: Schedule, formatter: Formatter): Option<string>[] {
  return schedule.project.tasks.map(({ id, name, color }, taskIndex) => ({
    value: id,
    label: name,
    getDescription: () => describeTask(schedule, taskIndex, formatter),
    color,
  }));
}
