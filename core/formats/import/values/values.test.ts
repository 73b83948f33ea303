import { parseIsoDate } from '@/core/calendar/epochDay';
import { runJob } from '@/core/progress';
import type { DateOrder } from '@/types/import.types';

import { parseDate, parseDateCell } from './date';
import { decideDateOrder } from './dateOrder';
import { inferDurationNotation, parseDuration } from './duration';
import { inferGroupSeparator, parseInteger, parseNumber } from './number';
import { isFractionalColumn, parsePercent } from './percent';
import { parsePredecessors } from './predecessor';
import { parsePriority } from './priority';

describe('parseDate', () => {
  test.each([
    '2027-03-02',
    '2027/3/2',
    '2027-03-02 15:00:00',
    '2027-03-02T23:30-05:00',
    '20270302',
    '2027. 3. 2.',
    '2027年3月2日',
    '令和9年3月2日',
    'R9.03.02',
    '２０２７/３/２',
    '02.03.2027',
    '2. 3. 27',
    '02-Mar-27',
    '02/Mar/27 12:00 AM',
    '02/3월/27 12:00 오전',
    '2 März 2027 08:00',
    '2 de marzo de 2027',
    '2 марта 2027 г.',
    '2 tháng 3 năm 2027',
    '2 มี.ค. 2570',
    'Mar 2, 2027',
    'Tuesday, March 2nd, 2027',
  ])('reads %s as 2 March 2027 regardless of the order', (text) => {
    expect(parseDate(text, 'monthFirst')).toBe(parseIsoDate('2027-03-02'));
  });

  test.each<[string, DateOrder]>([
    ['3/2/27', 'monthFirst'],
    ['3/2/27, 8:00 AM', 'monthFirst'],
    ['2/03/2027', 'dayFirst'],
    ['mar 02-03-27 17:30', 'dayFirst'],
    ['Tue 27-03-02', 'yearFirst'],
  ])('reads %s as 2 March 2027 in the order %s', (text, order) => {
    expect(parseDate(text, order)).toBe(parseIsoDate('2027-03-02'));
  });

  test.each([
    ['1 juin 2027', '2027-06-01'],
    ['1 juil. 2027', '2027-07-01'],
    ['1. července 2027', '2027-07-01'],
    ['1. marraskuuta 2027', '2027-11-01'],
  ])('distinguishes the month of %s from one with the same prefix', (text, expected) => {
    expect(parseDate(text)).toBe(parseIsoDate(expected));
  });

  test.each([
    '31/02/2027',
    '2027-13-01',
    '2027-02-29',
    '1/3/202',
    'March 2027',
    '2 March',
    'TBD',
    '46448',
  ])('rejects %s', (text) => {
    expect(parseDate(text)).toBeNull();
  });

  test('reads a serial number in a cell known to hold a date', () => {
    expect(parseDateCell('46448')).toBe(parseIsoDate('2027-03-02'));
  });
});

describe('decideDateOrder', () => {
  test.each([
    [['01/03/2027', '13/03/2027'], 'dayFirst'],
    [['01/03/2027', '03/13/2027'], 'monthFirst'],
    [['14/05/27', '16/05/27'], 'dayFirst'],
    [['14/05/27', '31/02/27'], 'dayFirst'],
    [['lun 01-03-27'], 'dayFirst'],
    [['Mon 26-03-02'], 'yearFirst'],
    [['27/03/02 (火)'], 'yearFirst'],
    [['1/1/2027'], 'dayFirst'],
  ])('settles %j as %s', (texts, order) => {
    expect(runJob(decideDateOrder(texts, 'd MMM yyyy'))).toMatchObject({
      order,
      isAmbiguous: false,
    });
  });

  test('asks when both orders fit', () => {
    expect(runJob(decideDateOrder(['01/03/2027'], 'd MMM yyyy'))?.isAmbiguous).toBe(true);
  });

  test('proposes year first when that gives a much shorter plan', () => {
    expect(runJob(decideDateOrder(['27-03-02', '27-03-19'], 'd MMM yyyy'))).toMatchObject({
      order: 'yearFirst',
      isAmbiguous: true,
    });
  });

  test("uses the project's format when both orders fit", () => {
    expect(runJob(decideDateOrder(['01/03/2027'], 'MM/dd/yyyy'))).toMatchObject({
      order: 'monthFirst',
      isAmbiguous: false,
    });
  });

  test("prefers the file's evidence to the project's format", () => {
    expect(runJob(decideDateOrder(['13/03/2027'], 'MM/dd/yyyy'))?.order).toBe('dayFirst');
  });

  test('has nothing to decide for ISO and dotted dates', () => {
    expect(runJob(decideDateOrder(['2027-03-01', '01.03.2027'], 'MM/dd/yyyy'))).toBeNull();
  });
});

describe('parseDuration', () => {
  test.each([
    ['5', 5],
    ['1 day', 1],
    ['0 days', 0],
    ['0.5 hrs', 1],
    ['9h', 2],
    ['480 min', 1],
    ['30m', 1],
    ['5 días hábiles', 5],
    ['20 días', 20],
    ['1,5 Tage', 2],
    ['3w 2d 4h', 18],
    ['1mo', 20],
    ['7 edays', 5],
    ['1159 ?', 1159],
    ['3日', 3],
  ])('reads %s as %i days', (text, expected) => {
    expect(parseDuration(text)).toBe(expected);
  });

  test.each(['-3', 'long', '3 parsecs', '2-3 days', '1 2', '50%'])('rejects %s', (text) => {
    expect(parseDuration(text)).toBeNull();
  });

  test('reads a bare number in the unit of the header', () => {
    expect(parseDuration('24.0', inferDurationNotation('Duración (Horas)'))).toBe(3);
  });

  test.each([
    ['16 t', 'Dauer', 16],
    ['16 t', 'Varighed', 2],
    ['16', 'Kesto (t)', 2],
    ['2 u', 'Duur', 1],
    ['2 u', 'Varighet', 10],
  ])('reads %s in the language of the header %s as %i days', (text, header, expected) => {
    expect(parseDuration(text, inferDurationNotation(header))).toBe(expected);
  });

  test('rejects 3m, which can be minutes or months', () => {
    expect(parseDuration('3m')).toBeNull();
  });
});

describe('parseNumber', () => {
  test.each(['1250.5', '1250,5', '1,250.5', '1.250,5', '1 250,5', '1.2505E+03'])(
    'reads %s',
    (text) => {
      expect(parseNumber(text)).toBe(1250.5);
    },
  );

  test('reads 1,250 by the separators of the other values', () => {
    expect(parseNumber('1,250', inferGroupSeparator(['0.5']))).toBe(1250);
    expect(parseNumber('1,250', inferGroupSeparator(['0,5']))).toBe(1.25);
  });

  test.each(['', 'Infinity', '1e999', '0x10', '1.2.3'])('rejects "%s"', (text) => {
    expect(parseNumber(text)).toBeNull();
  });

  test('rejects a fraction where a whole number is required', () => {
    expect(parseInteger('1.5')).toBeNull();
  });
});

describe('parsePercent', () => {
  test.each([
    ['35', 35],
    ['100%', 100],
    ['100.00', 100],
    ['24.70114004', 25],
    ['99.9', 99],
    ['Done', 100],
    ['150', null],
  ])('reads %s as %p', (text, expected) => {
    expect(parsePercent(text)).toBe(expected);
  });

  test.each([
    [['1', '0.8'], true],
    [['0', '1'], false],
    [['0.5', '40'], false],
    [['0.5%'], false],
  ])('finds the column %j fractional: %p', (texts, expected) => {
    expect(isFractionalColumn(texts)).toBe(expected);
  });
});

describe('parsePriority', () => {
  test.each([
    ['High', 4],
    ['medium', 3],
    ['Critical ⚠️', 5],
    ['Niedrig', 2],
    ['1', 1],
    ['0', 3],
    ['9', null],
  ])('reads %s as %p', (text, expected) => {
    expect(parsePriority(text, false)).toBe(expected);
  });

  test("maps Microsoft Project's scale symmetrically around 500", () => {
    expect(['0', '400', '500', '600', '1000'].map((text) => parsePriority(text, true))).toEqual([
      1, 2, 3, 4, 5,
    ]);
  });
});

describe('parsePredecessors', () => {
  const keys = ['2', '4', 'KAN-24', 'Sand, then paint'];
  const resolveRow = (key: string) => (keys.includes(key) ? keys.indexOf(key) : null);

  test.each([
    ['4,2', [1, 0]],
    ['4; 2', [1, 0]],
    ['4 2', [1, 0]],
    ['4FS+2d,2', [1, 0]],
    ['4+1,2SS', [1, 0]],
    ['KAN-24, 2', [2, 0]],
    ['Sand, then paint;2', [3, 0]],
    ['2-4', [null]],
  ])('resolves %s to the rows %j', (text, expected) => {
    expect(parsePredecessors(text, resolveRow).map(({ rowIndex }) => rowIndex)).toEqual(expected);
  });

  test.each([
    ['4+3d', 'finishToStart', 3],
    ['4-1d', 'finishToStart', -1],
    ['4FS+2 days', 'finishToStart', 2],
    ['4EA-5t', 'finishToStart', -5],
    ['4EA+1,5 Tage', 'finishToStart', 2],
    ['4AA', 'startToStart', 0],
    ['4CC', 'startToStart', 0],
    ['4EE', 'finishToFinish', 0],
    ['4AE', 'startToFinish', 0],
    ['4-SS=P2D', 'startToStart', 2],
    ['4FS+50%', 'finishToStart', null],
  ])('reads %s as %s with the lag %p', (text, type, lagDays) => {
    expect(parsePredecessors(text, resolveRow)).toEqual([{ text, rowIndex: 1, type, lagDays }]);
  });
});
