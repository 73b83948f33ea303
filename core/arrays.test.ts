import { removeItems } from './arrays';

const ITEMS = Object.freeze(['a', 'b', 'c', 'd']);

test('removes the items at unordered and repeated indices', () => {
  expect(removeItems(ITEMS, [3, 1, 3])).toEqual(['a', 'c']);
});

test('returns the same array when there is nothing to remove', () => {
  expect(removeItems(ITEMS, [])).toBe(ITEMS);
});
