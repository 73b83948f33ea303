import { parsePriority } from './priority';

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
