import { formatNumberInput, parseDecimalInput, parseIntegerInput } from './numberInput';

describe('parseIntegerInput', () => {
  test.each([
    ['12', 12],
    [' -3 ', -3],
    ['\u22123', -3],
    ['１２', 12],
    ['-0', 0],
    ['', null],
  ])('parses "%s" as %s', (text, value) => {
    expect(parseIntegerInput(text)).toEqual({ ok: true, value });
  });

  test.each(['2.5', '1,000', '-', 'ten', '0x10', '9007199254740993'])('rejects "%s"', (text) => {
    expect(parseIntegerInput(text)).toEqual({ ok: false });
  });
});

describe('parseDecimalInput', () => {
  test.each([
    ['2.5', 2.5],
    ['-0,75', -0.75],
    [',5', 0.5],
    ['7.', 7],
    ['  ', null],
  ])('parses "%s" as %s', (text, value) => {
    expect(parseDecimalInput(text)).toEqual({ ok: true, value });
  });

  test.each(['1,234.5', '1,2,3', '.', 'Infinity', '1e999'])('rejects "%s"', (text) => {
    expect(parseDecimalInput(text)).toEqual({ ok: false });
  });

  test.each([0.1, -12.345, 1e21, 1e-7, null])('reads back the formatted value %s', (value) => {
    expect(parseDecimalInput(formatNumberInput(value))).toEqual({ ok: true, value });
  });
});
