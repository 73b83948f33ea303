/**
 * Compares the calendar with a day-by-day version on local `Date`s, in the time zone of the
 * process. Jest cannot change its own zone, so `calendar.test.ts` runs this file once per zone.
 */
import assert from 'node:assert/strict';

import { format } from 'date-fns/format';
import fc from 'fast-check';

import { formatIsoDate, parseIsoDate } from '@/core/calendar/epochDay';
import {
  addWorkingDays,
  computeEndDate,
  countWorkingDays,
  createWorkCalendar,
} from '@/core/calendar/workCalendar';
import { ALL_WEEKDAYS, MONDAY_TO_FRIDAY } from '@/core/defaults';
import type { EpochDay } from '@/types/project.types';

/** Each date is an offset in days from 1 January of `year`. */
const dayOffset = fc.integer({ min: 0, max: 400 });
const scenarios = fc.record({
  year: fc.constantFrom(1905, 1969, 2027, 2028, 2100, 2190),
  workingWeekdays: fc.subarray([...ALL_WEEKDAYS], { minLength: 1 }),
  holidays: fc.array(fc.record({ first: dayOffset, extraDayCount: fc.nat(20) })),
  extraWorkingDays: fc.array(dayOffset),
  start: dayOffset,
  end: dayOffset,
  dayCount: fc.integer({ min: -60, max: 60 }),
});

const matchesNaiveCalendar = fc.property(scenarios, (scenario) => {
  const { year, workingWeekdays, holidays, extraWorkingDays, start, end, dayCount } = scenario;
  const toLocalDate = (offset: number): Date => new Date(year, 0, 1 + offset);
  const toIsoDate = (offset: number): string => format(toLocalDate(offset), 'yyyy-MM-dd');
  const toDay = (offset: number): EpochDay => parseIsoDate(toIsoDate(offset));

  function isWorked(offset: number): boolean {
    const isHoliday = holidays.some(
      ({ first, extraDayCount }) => first <= offset && offset <= first + extraDayCount,
    );
    const isWorkingWeekday = workingWeekdays.includes(toLocalDate(offset).getDay());
    return extraWorkingDays.includes(offset) || (isWorkingWeekday && !isHoliday);
  }

  let expectedOffset = start;
  while (!isWorked(expectedOffset)) expectedOffset++;
  for (let step = 0; step < Math.abs(dayCount); step++) {
    do expectedOffset += Math.sign(dayCount);
    while (!isWorked(expectedOffset));
  }
  let expectedCount = 0;
  for (let offset = start; offset <= end; offset++) if (isWorked(offset)) expectedCount++;

  const calendar = createWorkCalendar({
    workingWeekdays,
    holidays: holidays.map(({ first, extraDayCount }) => ({
      id: '',
      label: '',
      startDate: toDay(first),
      endDate: toDay(first + extraDayCount),
    })),
    extraWorkingDates: extraWorkingDays.map(toDay),
  });
  assert.equal(
    formatIsoDate(addWorkingDays(calendar, toDay(start), dayCount)),
    toIsoDate(expectedOffset),
  );
  assert.equal(countWorkingDays(calendar, { start: toDay(start), end: toDay(end) }), expectedCount);
});

const weekdayCalendar = createWorkCalendar({ workingWeekdays: MONDAY_TO_FRIDAY });
const report = {
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  failure:
    fc.defaultReportMessage(fc.check(matchesNaiveCalendar, { seed: 1, numRuns: 150 })) ?? null,
  endOfThreeDaysFrom12March: formatIsoDate(
    computeEndDate(weekdayCalendar, parseIsoDate('2027-03-12'), 3),
  ),
};
process.stdout.write(JSON.stringify(report));
