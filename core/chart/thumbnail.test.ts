import sharp from 'sharp';

import { computeSchedule } from '@/core/schedule/computeSchedule';
import { generatePlan } from '@/test/support/generatePlan';
import { buildProject } from '@/test/support/projectBuilders';
import type { Project } from '@/types/project.types';

import { renderThumbnail, THUMBNAIL_HEIGHT, THUMBNAIL_WIDTH } from './thumbnail';

const HALF_DONE_PROJECT = buildProject({
  tasks: [{ id: 'A' }, { id: 'B', durationDays: 5, percentDone: 50, color: '#DB6B2C' }],
});

async function decodeThumbnail(project: Project) {
  const png = Buffer.from(renderThumbnail(computeSchedule(project)), 'base64');
  const pixels = await sharp(png).raw().toBuffer();
  return (x: number, y: number) => {
    const offset = (y * THUMBNAIL_WIDTH + x) * 4;
    return [...pixels.subarray(offset, offset + 4)];
  };
}

test('has a transparent background', async () => {
  const getPixel = await decodeThumbnail(buildProject());

  expect(getPixel(160, 100)).toEqual([0, 0, 0, 0]);
});

test('paints finished work opaque in the task color', async () => {
  const getPixel = await decodeThumbnail(HALF_DONE_PROJECT);

  expect(getPixel(100, 59)).toEqual([0xdb, 0x6b, 0x2c, 254]);
});

test('paints remaining work translucent', async () => {
  const getPixel = await decodeThumbnail(HALF_DONE_PROJECT);

  expect(getPixel(220, 59)).toEqual([0xdb, 0x6b, 0x2c, 114]);
});

test('summarizes 10,000 tasks as 12 separate bars', async () => {
  const getPixel = await decodeThumbnail(generatePlan({ taskCount: 10_000 }));
  const isRowPainted = (y: number) =>
    Array.from({ length: THUMBNAIL_WIDTH }, (_, x) => getPixel(x, y)[3]).some(Boolean);

  const paintedRows = Array.from({ length: THUMBNAIL_HEIGHT }, (_, y) => isRowPainted(y));

  expect(paintedRows.filter((isPainted, y) => isPainted && !paintedRows[y - 1])).toHaveLength(12);
});
