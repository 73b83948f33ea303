import { ALL_WEEKDAYS, MONDAY_TO_FRIDAY } from '@/core/defaults';
import { MSPDI_DAILY_RECURRENCE_TYPE } from '@/core/formats/mspdiCodes';
import type { UnsupportedFeature } from '@/types/import.types';
import type { EpochDay, Holiday, Weekday } from '@/types/project.types';

import type { ImportCalendar } from '../importPlan';
import { parseSupportedDate } from '../values/date';
import { cleanName } from '../values/text';
import { readFlag, readNumber } from './mspdiValues';
import { findElements, getChildText, type XmlElement } from './xmlParser';

/** A longer working exception changes the hours of a season rather than adding working dates. */
const MAX_WORKING_EXCEPTION_DAYS = 366;

interface CalendarException extends Omit<Holiday, 'id'> {
  readonly isWorking: boolean;
}

/** `calendars` is ordered by precedence. `DayType` counts from 1 for Sunday. */
function readWorkingWeekdays(calendars: readonly XmlElement[]): Weekday[] {
  const days = calendars.flatMap((calendar) => findElements(calendar, 'WeekDays', 'WeekDay'));
  return ALL_WEEKDAYS.filter((weekday) => {
    const day = days.find((element) => readNumber(element, 'DayType') === weekday + 1);
    return day ? readFlag(day, 'DayWorking') : MONDAY_TO_FRIDAY.includes(weekday);
  });
}

function readExceptions(element: XmlElement): CalendarException[] {
  return findElements(element, 'TimePeriod').flatMap((period) => {
    const startDate = parseSupportedDate(getChildText(period, 'FromDate'));
    const endDate = parseSupportedDate(getChildText(period, 'ToDate'));
    if (startDate === null || endDate === null || endDate < startDate) return [];
    const label = cleanName(getChildText(element, 'Name'));
    return { startDate, endDate, label, isWorking: readFlag(element, 'DayWorking') };
  });
}

/** The period of a recurring exception spans all its occurrences, so it is not one holiday. */
function isRecurring(element: XmlElement): boolean {
  const isEveryDay =
    readNumber(element, 'Type') <= MSPDI_DAILY_RECURRENCE_TYPE &&
    readNumber(element, 'Period') <= 1;
  return (
    !isEveryDay && readExceptions(element).some(({ startDate, endDate }) => endDate > startDate)
  );
}

function listDates({ startDate, endDate }: CalendarException): EpochDay[] {
  const dayCount = endDate - startDate + 1;
  if (dayCount > MAX_WORKING_EXCEPTION_DAYS) return [];
  return Array.from({ length: dayCount }, (_value, offset) => startDate + offset);
}

/** Reads the project calendar, adding what it cannot represent to `unsupportedFeatures`. */
export function readMspdiCalendar(
  root: XmlElement,
  unsupportedFeatures: Set<UnsupportedFeature>,
): ImportCalendar | undefined {
  const allCalendars = findElements(root, 'Calendars', 'Calendar');
  const calendarByUid = new Map(
    allCalendars.map((element) => [getChildText(element, 'UID'), element]),
  );
  const projectCalendar =
    calendarByUid.get(getChildText(root, 'CalendarUID')) ?? allCalendars.at(0);
  if (!projectCalendar) return undefined;
  const baseCalendar = calendarByUid.get(getChildText(projectCalendar, 'BaseCalendarUID'));
  const calendars = baseCalendar ? [projectCalendar, baseCalendar] : [projectCalendar];
  const otherCalendars = allCalendars.filter((calendar) => !calendars.includes(calendar));
  if (
    otherCalendars.some((calendar) => findElements(calendar, 'Exceptions', 'Exception').length > 0)
  ) {
    unsupportedFeatures.add('otherCalendars');
  }

  // Microsoft Project also lists each occurrence of every exception as an unnamed `WeekDay`.
  const occurrences = calendars
    .flatMap((calendar) => findElements(calendar, 'WeekDays', 'WeekDay'))
    .flatMap(readExceptions);
  const elements = calendars.flatMap((calendar) =>
    findElements(calendar, 'Exceptions', 'Exception'),
  );
  if (occurrences.length === 0 && elements.some(isRecurring))
    unsupportedFeatures.add('recurringHolidays');
  const namedExceptions = elements
    .filter((element) => !isRecurring(element))
    .flatMap(readExceptions);
  const exceptionByPeriod = new Map(
    [...occurrences, ...namedExceptions].map((exception) => [
      `${exception.startDate}/${exception.endDate}`,
      exception,
    ]),
  );
  const exceptions = [...exceptionByPeriod.values()];
  return {
    workingWeekdays: readWorkingWeekdays(calendars),
    holidays: exceptions.filter(({ isWorking }) => !isWorking),
    extraWorkingDates: exceptions.filter(({ isWorking }) => isWorking).flatMap(listDates),
  };
}
