import { inferDurationNotation, parseDuration } from './duration';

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
