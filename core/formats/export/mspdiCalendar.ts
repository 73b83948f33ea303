import { ALL_WEEKDAYS } from '@/core/defaults';
import { MSPDI_DAILY_RECURRENCE_TYPE } from '@/core/formats/mspdiCodes';
import type { CalendarSettings, EpochDay, Holiday } from '@/types/project.types';

import { formatDateTime, renderElement, renderFields } from './xmlMarkup';

export const CALENDAR_UID = 1;
export const WORKDAY_START = '08:00:00';
export const WORKDAY_END = '17:00:00';

const WORKING_TIMES = renderElement(
  'WorkingTimes',
  renderElement('WorkingTime', renderFields({ FromTime: WORKDAY_START, ToTime: '12:00:00' })),
  renderElement('WorkingTime', renderFields({ FromTime: '13:00:00', ToTime: WORKDAY_END })),
);

type Period = Omit<Holiday, 'id'>;

function renderDayWorking(isWorking: boolean): string {
  return renderFields({ DayWorking: Number(isWorking) }) + (isWorking ? WORKING_TIMES : '');
}

function renderException({ startDate, endDate, label }: Period, isWorking: boolean): string {
  const period = {
    FromDate: formatDateTime(startDate, '00:00:00'),
    ToDate: formatDateTime(endDate, '23:59:00'),
  };
  return renderElement(
    'Exception',
    renderFields({ EnteredByOccurrences: 0 }),
    renderElement('TimePeriod', renderFields(period)),
    renderFields({
      Occurrences: endDate - startDate + 1,
      Name: label || null,
      Type: MSPDI_DAILY_RECURRENCE_TYPE,
    }),
    renderDayWorking(isWorking),
  );
}

/** Exceptions must not overlap, so holidays are cut around each other and extra working dates. */
function listDisjointHolidays({ holidays, extraWorkingDates }: CalendarSettings): Period[] {
  const workingDates = [...extraWorkingDates].sort((first, second) => first - second);
  const periods: Period[] = [];
  let nextDate: EpochDay = -Infinity;
  for (const { startDate, endDate, label } of [...holidays].sort(
    (first, second) => first.startDate - second.startDate,
  )) {
    nextDate = Math.max(nextDate, startDate);
    const breakDates = workingDates.filter((date) => date >= startDate && date <= endDate);
    for (const breakDate of [...breakDates, endDate + 1]) {
      if (breakDate > nextDate)
        periods.push({ startDate: nextDate, endDate: breakDate - 1, label });
      nextDate = Math.max(nextDate, Math.min(breakDate, endDate) + 1);
    }
  }
  return periods;
}

export function renderCalendar(settings: CalendarSettings): string {
  const weekdays = ALL_WEEKDAYS.map((weekday) =>
    renderElement(
      'WeekDay',
      renderFields({ DayType: weekday + 1 }),
      renderDayWorking(settings.workingWeekdays.includes(weekday)),
    ),
  );
  const exceptions = [
    ...listDisjointHolidays(settings).map((holiday) => renderException(holiday, false)),
    ...settings.extraWorkingDates.map((date) =>
      renderException({ startDate: date, endDate: date, label: '' }, true),
    ),
  ];
  return renderElement(
    'Calendar',
    renderFields({ UID: CALENDAR_UID, Name: 'Standard', IsBaseCalendar: 1, BaseCalendarUID: -1 }),
    renderElement('WeekDays', weekdays.join('')),
    exceptions.length > 0 ? renderElement('Exceptions', exceptions.join('')) : '',
  );
}
