import { computeGridLayout } from './gridLayout';

test('fills the width between the gutters', () => {
  expect(computeGridLayout(390, 1)).toEqual({ columnCount: 2, cardWidth: 173 });
});

test.each([
  [320, 1],
  [360, 2],
  [750, 4],
  [1180, 5],
])('a grid %d wide has %d columns', (gridWidth, expectedColumnCount) => {
  expect(computeGridLayout(gridWidth, 1).columnCount).toBe(expectedColumnCount);
});

test('uses one column on a phone with the largest text', () => {
  expect(computeGridLayout(390, 3).columnCount).toBe(1);
});
