import { runJob } from '@/core/job';
import { buildExportSource } from '@/test/support/chartScene';
import { generatePlan } from '@/test/support/generatePlan';

import { getPixelSize, isImageReadable, layOutImage } from './imageLayout';

test('uses two pixels per point', () => {
  expect(getPixelSize({ width: 1200, height: 800 })).toEqual({ width: 2400, height: 1600 });
});

test('limits an image to 16 million pixels', () => {
  expect(getPixelSize({ width: 5000, height: 5000 })).toEqual({ width: 4000, height: 4000 });
});

test('limits a side to 16,384 pixels', () => {
  expect(getPixelSize({ width: 1000, height: 32_768 })).toEqual({ width: 500, height: 16_384 });
});

test.each([
  [100, true],
  [1000, false],
])('an image of %d tasks is readable: %s', (taskCount, expected) => {
  const { pageSize } = runJob(layOutImage(buildExportSource(generatePlan({ taskCount }))));

  expect(isImageReadable(pageSize)).toBe(expected);
});
