import { parseIsoDate } from '@/core/calendar/epochDay';
import type { DateOrder } from '@/types/import.types';

import { parseDate, parseDateCell } from './date';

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
    'R090302',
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
