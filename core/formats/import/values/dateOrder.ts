import { getWeekday } from '@/core/calendar/epochDay';
import { mapInBatches } from '@/core/formats/mapInBatches';
import type { Job } from '@/core/progress';
import { DATE_ORDERS, type DateOrder, type DateOrderDecision } from '@/types/import.types';
import type { DateFormat, EpochDay } from '@/types/project.types';

import { isWeekdayAbbreviation } from './calendarNames';
import { parseDate } from './date';
import { splitWords } from './text';

interface DateReadings {
  readonly text: string;
  readonly dates: Record<DateOrder, EpochDay | null>;
}

const ORDER_BY_DATE_FORMAT: Partial<Record<DateFormat, DateOrder>> = {
  'dd/MM/yyyy': 'dayFirst',
  'MM/dd/yyyy': 'monthFirst',
};

function readInEachOrder(text: string): DateReadings {
  const [dayFirst, monthFirst, yearFirst] = DATE_ORDERS.map((order) => parseDate(text, order));
  return { text, dates: { dayFirst, monthFirst, yearFirst } };
}

function hasDifferentDates({ dates }: DateReadings, orders: readonly DateOrder[]): boolean {
  return orders.some((order) => dates[order] !== dates[orders[0]]);
}

function listValidDates(readings: readonly DateReadings[], order: DateOrder): EpochDay[] {
  return readings.map(({ dates }) => dates[order]).filter((date) => date !== null);
}

function countWeekdayMatches(readings: readonly DateReadings[], order: DateOrder): number {
  return readings.filter(({ text, dates }) => {
    const date = dates[order];
    if (date === null || /^\d/.test(text)) return false;
    return isWeekdayAbbreviation(splitWords(text)[0], getWeekday(date));
  }).length;
}

function measureSpan(readings: readonly DateReadings[], order: DateOrder): number {
  const dates = listValidDates(readings, order).sort((first, second) => first - second);
  return dates[dates.length - 1] - dates[0];
}

function keepHighestScoring(
  orders: readonly DateOrder[],
  computeScore: (order: DateOrder) => number,
): DateOrder[] {
  const scores = orders.map(computeScore);
  return orders.filter((_, index) => scores[index] === Math.max(...scores));
}

function findPlausibleOrders(readings: readonly DateReadings[]): DateOrder[] {
  const validOrders = keepHighestScoring(
    DATE_ORDERS,
    (order) => listValidDates(readings, order).length,
  );
  const orders = keepHighestScoring(validOrders, (order) => countWeekdayMatches(readings, order));
  // Nearly every `dd/MM/yy` date is also a valid `yy/MM/dd` date. The rare order stays plausible
  // only if it gives the plan a shorter span than the others do.
  const [shortestOrder] = keepHighestScoring(orders, (order) => -measureSpan(readings, order));
  return orders.filter((order) => order !== 'yearFirst' || shortestOrder === 'yearFirst');
}

/** Decides one order for all of `dateTexts`. Returns null if none of them depends on it. */
export function* decideDateOrder(
  dateTexts: readonly string[],
  dateFormat: DateFormat,
  chosenOrder?: DateOrder,
): Job<DateOrderDecision | null> {
  const candidateTexts = dateTexts.filter((text) => !/^\d{4}/.test(text));
  const allReadings = yield* mapInBatches(candidateTexts, readInEachOrder);
  const readings = allReadings.filter((reading) => hasDifferentDates(reading, DATE_ORDERS));
  if (readings.length === 0) return null;

  const orders = findPlausibleOrders(readings);
  const ambiguousReading = readings.find((reading) => hasDifferentDates(reading, orders));
  const knownOrder =
    chosenOrder ?? orders.find((order) => order === ORDER_BY_DATE_FORMAT[dateFormat]);
  const sample = ambiguousReading ?? readings[0];
  return {
    order: knownOrder ?? orders[0],
    isAmbiguous: ambiguousReading !== undefined && knownOrder === undefined,
    sampleText: sample.text,
    sampleDates: sample.dates,
  };
}
