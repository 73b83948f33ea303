import { parseIsoDate } from './epochDay';
import { getWeekNumber, getWeekRange } from './weeks';

const wednesday = parseIsoDate('2027-03-03');

test.each([
  ['2027-03-03', 1],
  ['2027-03-09', 1],
  ['2027-03-10', 2],
])('puts %s in week %i of a project that starts on 3 March', (text, expected) => {
  expect(getWeekNumber(wednesday, parseIsoDate(text))).toBe(expected);
});

test('has no week number before the project start', () => {
  expect(getWeekNumber(wednesday, parseIsoDate('2027-03-02'))).toBeNull();
});

test('begins each week on the weekday of the project start', () => {
  expect(getWeekRange(wednesday, parseIsoDate('2027-03-01'), 1)).toEqual({
    start: parseIsoDate('2027-02-24'),
    end: parseIsoDate('2027-03-02'),
  });
});
