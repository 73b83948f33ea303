import type { OutlineColumn } from '@/types/canvas.types';

import {
  computeOutlineLayout,
  getRowIndent,
  getWideOutlineWidth,
  snapOutlineWidth,
} from './outlineLayout';

const WBS: OutlineColumn = { field: 'wbs', width: 40 };
const NAME: OutlineColumn = { field: 'name', width: 160 };
const START: OutlineColumn = { field: 'start', width: 100 };
const RESOURCES: OutlineColumn = { field: 'resources', width: 200 };
const COLUMNS = [WBS, NAME, START, RESOURCES];

test('a narrow outline shows only the name', () => {
  expect(computeOutlineLayout(COLUMNS, 140)).toMatchObject({
    nameX: 0,
    nameWidth: 140,
    tableWidth: 0,
    maxTableOffset: 0,
  });
});

test('a wider outline pins the columns before the name and scrolls the others', () => {
  expect(computeOutlineLayout(COLUMNS, 390)).toMatchObject({
    leadingColumns: [WBS],
    scrollingColumns: [START, RESOURCES],
    maxTableOffset: 102,
  });
});

test('columns before the name scroll if they are too wide to pin', () => {
  expect(computeOutlineLayout([RESOURCES, START, NAME], 390)).toMatchObject({
    leadingColumns: [],
    scrollingColumns: [RESOURCES, START],
  });
});

test('the name takes the width that the other columns leave', () => {
  expect(computeOutlineLayout(COLUMNS, 1000)).toMatchObject({ nameWidth: 648, maxTableOffset: 0 });
});

test('the default width of a wide canvas cuts no column', () => {
  const { tableWidth } = computeOutlineLayout(COLUMNS, getWideOutlineWidth(COLUMNS, 844));

  expect(tableWidth).toBe(START.width + 6);
});

test.each([
  [40, 0],
  [200, 200],
  [350, 390],
])('a divider released at %i snaps to %i', (width, expectedWidth) => {
  expect(snapOutlineWidth(width, 390)).toBe(expectedWidth);
});

test('the deepest level leaves most of the column to the name', () => {
  expect(getRowIndent(49, 140)).toBe(62);
});
