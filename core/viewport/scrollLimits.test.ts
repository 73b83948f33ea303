import { ORIGIN_DAY, PHONE_METRICS } from '@/test/support/viewportMetrics';

import { clampPosition, computeThumb, getTopLimits, zoomPosition } from './scrollLimits';

test('the last row can scroll above a view that covers the bottom', () => {
  expect(getTopLimits({ ...PHONE_METRICS, bottomInset: 60 })).toEqual([0, 4064]);
});

test('rows that fit do not scroll', () => {
  expect(getTopLimits({ ...PHONE_METRICS, contentHeight: 88 })).toEqual([0, 0]);
});

test('the dates stop 280 points before the content', () => {
  const { leftDay } = clampPosition({ leftDay: 0, top: 0, dayWidth: 10 }, PHONE_METRICS);

  expect(leftDay).toBe(ORIGIN_DAY - 28);
});

test('zooming keeps the date at the focal point', () => {
  expect(zoomPosition({ leftDay: 100, top: 0, dayWidth: 10 }, 20, 100).leftDay).toBe(105);
});

test('zooming stops at 96 points a day', () => {
  expect(zoomPosition({ leftDay: 100, top: 0, dayWidth: 90 }, 200, 0).dayWidth).toBe(96);
});

test.each([0, NaN, Infinity])('zooming ignores a day width of %d', (dayWidth) => {
  const position = { leftDay: 100, top: 0, dayWidth: 10 };

  expect(zoomPosition(position, dayWidth, 100)).toEqual(position);
});

test('the scroll indicator reaches the end of its track', () => {
  expect(computeThumb(1200, [0, 1200], 400)).toMatchObject({ start: 300, length: 100 });
});
