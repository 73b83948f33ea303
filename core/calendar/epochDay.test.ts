import {
  formatIsoDate,
  getWeekday,
  parseIsoDate,
  toCivilDate,
  toEpochDay,
  tryParseIsoDate,
} from './epochDay';

test('counts days from 1 January 1970', () => {
  expect(parseIsoDate('1970-02-01')).toBe(31);
});

test.each(['1900-01-01', '1969-12-31', '2028-02-29', '2199-12-31'])(
  'parses and formats %s without a change',
  (text) => {
    expect(formatIsoDate(parseIsoDate(text))).toBe(text);
  },
);

test.each(['2027-02-29', '1900-02-29', '2027-13-01', '2027-04-31', '2027-03-00', '2027-3-1', ''])(
  'rejects the invalid date "%s"',
  (text) => {
    expect(tryParseIsoDate(text)).toBeNull();
  },
);

test.each(['0027-03-01', '1899-12-31', '2200-01-01'])(
  'rejects the unsupported year of %s',
  (text) => {
    expect(() => parseIsoDate(text)).toThrow(RangeError);
  },
);

test('numbers months from 1', () => {
  expect(toCivilDate(parseIsoDate('2027-03-09'))).toEqual({ year: 2027, month: 3, day: 9 });
});

test('carries month 13 into the next year', () => {
  expect(formatIsoDate(toEpochDay(2027, 13, 1))).toBe('2028-01-01');
});

test.each([
  ['2027-03-07', 0],
  ['2027-03-01', 1],
  ['1900-01-06', 6],
])('gives %s the weekday %i', (text, expected) => {
  expect(getWeekday(parseIsoDate(text))).toBe(expected);
});
