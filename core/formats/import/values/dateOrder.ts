import { getWeekday } from '@/core/calendar/epochDay';
import { mapInBatches, type Job } from '@/core/job';
import { DATE_ORDERS, type DateOrder, type DateOrderDecision } from '@/types/import.types';
import type { DateFormat, EpochDay } from '@/types/project.types';

import { isWeekdayAbbreviation } from './calendarNames';
import { parseDate } from './date';
import { splitWords } from './text';

interface DateReadings {
  readonly text: string;
  readonly words: readonly string[];
  readonly dates: Record<DateOrder, EpochDay | null>;
}

const ORDER_BY_DATE_FORMAT: Partial<Record<DateFormat, DateOrder>> = {
  'dd/MM/yyyy': 'dayFirst',
  'MM/dd/yyyy': 'monthFirst',
};

function parseDateInEachOrder(text: string): DateReadings {
  const [dayFirst, monthFirst, yearFirst] = DATE_ORDERS.map((order) => parseDate(text, order));
  return { text, words: splitWords(text), dates: { dayFirst, monthFirst, yearFirst } };
}

function hasDifferentDates({ dates }: DateReadings, orders: readonly DateOrder[]): boolean {
  return orders.some((order) => dates[order] !== dates[orders[0]]);
}

function listValidDates(readings: readonly DateReadings[], order: DateOrder): EpochDay[] {
  return readings.map(({ dates }) => dates[order]).filter((date) => date !== null);
}

function countWeekdayMatches(readings: readonly DateReadings[], order: DateOrder): number {
  return readings.filter(({ words, dates }) => {
    const date = dates[order];
    return date !== null && words.some((word) => isWeekdayAbbreviation(word, getWeekday(date)));
  }).length;
}

function measureSpan(readings: readonly DateReadings[], order: DateOrder): number {
  const dates = listValidDates(readings, order).sort((first, second) => first - second);
  return dates.length === 0 ? 0 : dates[dates.length - 1] - dates[0];
}

function selectBestOrders(
  orders: readonly DateOrder[],
  computeScore: (order: DateOrder) => number,
): DateOrder[] {
  const scores = orders.map(computeScore);
  return orders.filter((_, index) => scores[index] === Math.max(...scores));
}

function findPlausibleOrders(readings: readonly DateReadings[]): DateOrder[] {
  const countValidDates = (order: DateOrder): number => listValidDates(readings, order).length;
  const countWeekdays = (order: DateOrder): number => countWeekdayMatches(readings, order);
  const validOrders = selectBestOrders(['dayFirst', 'monthFirst'], countValidDates);
  const orders = selectBestOrders(validOrders, countWeekdays);

  // Nearly every `dd/MM/yy` date, and even 31/02/27, is a valid `yy/MM/dd` date. That rare order
  // therefore needs further evidence: the weekdays determine it, and a shorter plan suggests it.
  if (countValidDates('yearFirst') < countValidDates(orders[0])) return orders;
  if (countWeekdays('yearFirst') > countWeekdays(orders[0])) return ['yearFirst'];
  const isShorter = measureSpan(readings, 'yearFirst') < measureSpan(readings, orders[0]);
  return isShorter ? ['yearFirst', ...orders] : orders;
}

/** Decides one order for all of `dateTexts`. Returns null if none of them depends on it. */
export function* decideDateOrder(
  dateTexts: readonly string[],
  dateFormat: DateFormat,
  chosenOrder?: DateOrder,
): Job<DateOrderDecision | null> {
  const candidateTexts = dateTexts.filter((text) => !/^\d{4}/.test(text));
  const allReadings = yield* mapInBatches(candidateTexts, parseDateInEachOrder);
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
