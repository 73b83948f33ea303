import { isFractionalColumn, parsePercent } from './percent';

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
