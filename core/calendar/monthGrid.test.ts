import { formatIsoDate, parseIsoDate, toCivilDate } from './epochDay';
import { addMonths, buildMonthGrid } from './monthGrid';

const SUNDAY = 0;
const MONDAY = 1;

function getDayNumbers(isoDate: string, firstWeekday: number) {
  return buildMonthGrid(parseIsoDate(isoDate), firstWeekday).map((week) =>
    week.map((day) => (day === null ? null : toCivilDate(day).day)),
  );
}

describe('buildMonthGrid', () => {
  test('starts each week on firstWeekday', () => {
    expect(getDayNumbers('2027-03-17', MONDAY)[0]).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(getDayNumbers('2027-03-17', SUNDAY)[0]).toEqual([null, 1, 2, 3, 4, 5, 6]);
  });

  test('fits a month that touches six weeks', () => {
    expect(getDayNumbers('2027-05-01', MONDAY)[5]).toEqual([
      31,
      null,
      null,
      null,
      null,
      null,
      null,
    ]);
  });

  test('includes the leap day', () => {
    expect(getDayNumbers('2028-02-01', MONDAY).flat().filter(Boolean)).toHaveLength(29);
  });
});

describe('addMonths', () => {
  test('does not skip a short month after the 31st', () => {
    expect(formatIsoDate(addMonths(parseIsoDate('2027-01-31'), 1))).toBe('2027-02-01');
  });

  test('crosses into the previous year', () => {
    expect(formatIsoDate(addMonths(parseIsoDate('2027-01-15'), -1))).toBe('2026-12-01');
  });

  test('stops at the first and last supported months', () => {
    expect(formatIsoDate(addMonths(parseIsoDate('1900-01-01'), -1))).toBe('1900-01-01');
    expect(formatIsoDate(addMonths(parseIsoDate('2199-12-01'), 1))).toBe('2199-12-01');
  });
});
