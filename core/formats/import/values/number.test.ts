import { inferGroupSeparator, parseInteger, parseNumber } from './number';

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
