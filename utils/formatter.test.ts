import { parseIsoDate } from '@/core/calendar/epochDay';

import { getFormatter } from './formatter';

const english = getFormatter('en', 'd MMM yyyy');

function parseRange(start: string, end: string) {
  return { start: parseIsoDate(start), end: parseIsoDate(end) };
}

test.each([
  ['d MMM yyyy', '4 Mar 2027'],
  ['yyyy-MM-dd', '2027-03-04'],
  ['dd/MM/yyyy', '04/03/2027'],
  ['MM/dd/yyyy', '03/04/2027'],
] as const)('formats a date as %s', (dateFormat, expected) => {
  expect(getFormatter('en', dateFormat).formatDate(parseIsoDate('2027-03-04'))).toBe(expected);
});

test('writes the year of a range within one year once', () => {
  expect(english.formatDateRange(parseRange('2027-01-04', '2027-02-05'))).toBe(
    '4 Jan – 5 Feb 2027',
  );
});

test('writes a one-day range as a date', () => {
  expect(english.formatDateRange(parseRange('2027-01-04', '2027-01-04'))).toBe('4 Jan 2027');
});

test('adds the years to a short range that crosses a year boundary', () => {
  expect(english.formatShortDateRange(parseRange('2026-12-28', '2027-02-03'))).toBe(
    '28 Dec 2026 – 3 Feb 2027',
  );
});

test.each([
  ['2027-03-10T08:59:30', 'Edited just now'],
  ['2027-03-10T08:58:00', 'Edited 2 min ago'],
  ['2027-03-10T08:00:00', 'Edited 1 hour ago'],
  ['2027-03-09T23:00:00', 'Edited yesterday'],
  ['2027-03-07T12:00:00', 'Edited 3 days ago'],
  ['2027-03-03T12:00:00', 'Edited 3 Mar 2027'],
  ['2027-03-11T12:00:00', 'Edited just now'],
])('describes an edit at %s, at 09:00 on 10 March, as "%s"', (editedAt, expected) => {
  expect(english.formatEditedTime(Date.parse(editedAt), Date.parse('2027-03-10T09:00:00'))).toBe(
    expected,
  );
});

test.each([
  ['ja', '2027年3月1日'],
  ['de', '1. März 2027'],
  ['th', '1 มี.ค. 2027'],
  ['zh-Hant', '2027年3月1日'],
] as const)('writes a date in the order of %s, with a Gregorian year', (language, expected) => {
  expect(getFormatter(language, 'd MMM yyyy').formatDate(parseIsoDate('2027-03-01'))).toBe(
    expected,
  );
});

test('writes a number with the separators of the language', () => {
  expect(getFormatter('de', 'd MMM yyyy').formatNumber(1234.5)).toBe('1.234,5');
});

test('abbreviates a Russian weekday to two letters', () => {
  expect(getFormatter('ru', 'd MMM yyyy').formatWeekday(1, 'abbreviated')).toBe('пн');
});

test('capitalizes a month heading', () => {
  expect(getFormatter('ru', 'd MMM yyyy').formatMonthYear(parseIsoDate('2027-03-01'))).toBe(
    'Март 2027',
  );
});

test('capitalizes a weekday initial', () => {
  expect(getFormatter('es', 'd MMM yyyy').formatWeekday(1, 'narrow')).toBe('L');
});
