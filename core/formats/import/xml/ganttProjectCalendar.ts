import { toCivilDate, tryToEpochDay } from '@/core/calendar/epochDay';
import { ALL_WEEKDAYS, MONDAY_TO_FRIDAY } from '@/core/defaults';
import { LIMITS } from '@/core/limits';
import type { DateRange, EpochDay, Weekday } from '@/types/project.types';

import type { ImportCalendar } from '../importPlan';
import { cleanName } from '../values/text';
import { findElements, getAttribute, type XmlElement } from './xmlParser';

const WEEKDAY_ATTRIBUTES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
/** Recurring holidays continue past the plan, so that they still apply when it slips. */
const EXTRA_YEAR_COUNT = 1;

/** Older files wrap the settings in a `calendar` element. */
function findWeekSetting(root: XmlElement, name: string): XmlElement | undefined {
  return (
    findElements(root, 'calendars', 'day-types', name).at(0) ??
    findElements(root, 'calendars', 'day-types', 'calendar', name).at(0)
  );
}

/** In `default-week`, 1 marks a day off. `only-show-weekends` shades those days but works them. */
function readWorkingWeekdays(root: XmlElement): readonly Weekday[] {
  const onlyShowWeekends = findWeekSetting(root, 'only-show-weekends');
  if (onlyShowWeekends && getAttribute(onlyShowWeekends, 'value') === 'true') return ALL_WEEKDAYS;
  const week = findWeekSetting(root, 'default-week');
  if (!week) return MONDAY_TO_FRIDAY;
  return ALL_WEEKDAYS.filter((weekday) => getAttribute(week, WEEKDAY_ATTRIBUTES[weekday]) !== '1');
}

function listYears(range: DateRange | null): number[] {
  if (range === null) return [];
  const firstYear = toCivilDate(range.start).year;
  const lastYear = Math.min(toCivilDate(range.end).year + EXTRA_YEAR_COUNT, LIMITS.maxYear);
  return Array.from({ length: lastYear - firstYear + 1 }, (_value, offset) => firstYear + offset);
}

/** A date without a year recurs in each of `planYears`. */
function listOccurrences(element: XmlElement, planYears: readonly number[]): EpochDay[] {
  const [year, month, day] = ['year', 'month', 'date'].map((name) =>
    Number(getAttribute(element, name)),
  );
  return (year === 0 ? planYears : [year]).flatMap(
    (occurrenceYear) => tryToEpochDay(occurrenceYear, month, day) ?? [],
  );
}

export function readGanttProjectCalendar(
  root: XmlElement,
  planRange: DateRange | null,
): ImportCalendar {
  const planYears = listYears(planRange);
  const events = findElements(root, 'calendars', 'date').flatMap((element) => {
    const type = getAttribute(element, 'type') || 'HOLIDAY';
    return listOccurrences(element, planYears).map((date) => ({
      date,
      type,
      label: cleanName(element.text),
    }));
  });
  return {
    workingWeekdays: readWorkingWeekdays(root),
    holidays: events
      .filter(({ type }) => type === 'HOLIDAY')
      .map(({ date, label }) => ({ startDate: date, endDate: date, label })),
    extraWorkingDates: events.filter(({ type }) => type === 'WORKING_DAY').map(({ date }) => date),
  };
}
