import { LIGHT_COLORS } from '@/constants/theme';
import { parseIsoDate } from '@/core/calendar/epochDay';
import { buildScene } from '@/test/support/chartScene';
import { buildProject, type ProjectSpec } from '@/test/support/projectBuilders';
import type { HeaderCell } from '@/types/chart.types';

import { drawTimeGrid, drawTodayLine } from './grid';
import { computeTimeHeader } from './timeHeader';
import { getDaysInSpan, getZoomLevel } from './timeScale';

const WINDOW = { x: 0, y: 0, width: 70, height: 100 };

function computeHeader(dayWidth: number, spec: ProjectSpec = {}, x = 0) {
  const scene = buildScene(buildProject(spec), { dayWidth });
  return computeTimeHeader(scene, getDaysInSpan(scene, { x, width: 400 }));
}

function formatFirstCells(cells: readonly HeaderCell[]) {
  return cells.slice(0, 2).map(({ label, detail }) => `${label} ${detail}`.trim());
}

test.each([
  [96, 'day'],
  [24, 'day'],
  [23.9, 'week'],
  [8, 'week'],
  [7.9, 'month'],
])('a day width of %d is the %s level', (dayWidth, zoomLevel) => {
  expect(getZoomLevel(dayWidth)).toBe(zoomLevel);
});

test.each([
  [32, ['1 Mar W1', '8 Mar W2'], ['1', '2']],
  [12, ['1 Mar W1', '8 Mar W2'], ['M', 'T']],
  [4, ['March 2027', 'April 2027'], ['W1', 'W2']],
  [1.2, ['2027', '2028'], ['Mar', 'Apr']],
  [0.5, ['2027', '2028'], ['Jan', 'Apr']],
  [0.05, ['2025', '2030'], ['27', '28']],
])('a day width of %d shows %j over %j', (dayWidth, upperLabels, lowerLabels) => {
  const { upperCells, lowerCells } = computeHeader(dayWidth);

  expect(formatFirstCells(upperCells)).toEqual(upperLabels);
  expect(formatFirstCells(lowerCells)).toEqual(lowerLabels);
});

test('drops the weekday initials when they would collide', () => {
  expect(formatFirstCells(computeHeader(8).lowerCells)).toEqual(['', '']);
});

test('begins weeks on the weekday of the project start', () => {
  const { upperCells } = computeHeader(12, { startDate: '2027-03-03' });

  expect(formatFirstCells(upperCells)).toEqual(['3 Mar W1', '10 Mar W2']);
});

test('hides week numbers below 1', () => {
  expect(formatFirstCells(computeHeader(12, {}, -12).upperCells)).toEqual(['22 Feb', '1 Mar W1']);
});

test('shows the first day of each week when week numbers are off', () => {
  const { lowerCells } = computeHeader(4, { showWeekNumbers: false });

  expect(formatFirstCells(lowerCells)).toEqual(['1', '8']);
});

test('marks today and non-working days', () => {
  const { lowerCells } = computeHeader(32, { holidays: ['2027-03-03'] });

  expect(lowerCells.slice(0, 3).map(({ tone }) => tone)).toEqual([
    'today',
    'default',
    'nonWorking',
  ]);
});

test('shades adjacent non-working days as one rectangle', () => {
  const [shading] = drawTimeGrid(buildScene(buildProject({ holidays: ['2027-03-05'] })), WINDOW);

  expect(shading).toEqual({ d: 'M40 0h30v100h-30Z', fill: LIGHT_COLORS.nonWorkingDay });
});

test('draws the today line through the middle of today', () => {
  const scene = buildScene(buildProject(), { today: parseIsoDate('2027-03-03') });

  expect(drawTodayLine(scene, WINDOW)).toMatchObject([{ d: 'M25 0V100' }]);
});
