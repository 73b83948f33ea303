import { toBase64 } from '@exodus/bytes/base64.js';
import { colord } from 'colord';
import { encode } from 'fast-png';

import { clamp } from '@/core/math';
import { filterLeafIndices, getTaskRange } from '@/core/schedule/scheduledTask';
import type { Rect } from '@/types/chart.types';
import type { DateRange, HexColor } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

import { getCenter } from './rect';

/** One leaf, or several consecutive leaves of a large project. */
interface ThumbnailBar extends DateRange {
  readonly color: HexColor;
  readonly percentDone: number;
  readonly isMilestone: boolean;
}

export const THUMBNAIL_WIDTH = 320;
export const THUMBNAIL_HEIGHT = 200;

const PADDING = 20;
const MAX_BAR_COUNT = 12;
const MIN_DAY_COUNT = 4;
const MAX_ROW_HEIGHT = 26;
const BAR_HEIGHT_RATIO = 0.72;
const UNFINISHED_OPACITY = 0.45;
/**
 * Each bar owns this many consecutive palette entries, from transparent to opaque. An indexed image
 * has a quarter of the bytes of RGBA, and compressing them is most of the cost on Hermes.
 */
const OPACITY_LEVEL_COUNT = 21;
/** fast-png omits an alpha of 255 from the transparency chunk, which shifts all later entries. */
const MAX_ALPHA = 254;

/** Encoding blocks for several frames, and many edits change no bar. */
let latestThumbnail: { key: string; png: string } | undefined;

function summarizeLeaves(schedule: Schedule, taskIndices: readonly number[]): ThumbnailBar {
  const { starts, ends } = schedule.times;
  let earliestIndex = taskIndices[0];
  let latestIndex = taskIndices[0];
  let percentSum = 0;
  for (const taskIndex of taskIndices) {
    if (starts[taskIndex] < starts[earliestIndex]) earliestIndex = taskIndex;
    if (ends[taskIndex] > ends[latestIndex]) latestIndex = taskIndex;
    percentSum += schedule.percentDoneByTask[taskIndex];
  }
  const { color, type } = schedule.project.tasks[taskIndices[0]];
  return {
    start: getTaskRange(schedule, earliestIndex).start,
    end: getTaskRange(schedule, latestIndex).end,
    color,
    percentDone: percentSum / taskIndices.length,
    isMilestone: taskIndices.length === 1 && type === 'milestone',
  };
}

function listBars(schedule: Schedule): ThumbnailBar[] {
  const leafIndices = filterLeafIndices(schedule, () => true);
  const barCount = Math.min(leafIndices.length, MAX_BAR_COUNT);
  const getOffset = (barIndex: number): number =>
    Math.round((barIndex * leafIndices.length) / barCount);
  return Array.from({ length: barCount }, (_, barIndex) =>
    summarizeLeaves(schedule, leafIndices.slice(getOffset(barIndex), getOffset(barIndex + 1))),
  );
}

function layOutBars(bars: readonly ThumbnailBar[], range: DateRange): Rect[] {
  const dayWidth =
    (THUMBNAIL_WIDTH - 2 * PADDING) / Math.max(range.end - range.start + 1, MIN_DAY_COUNT);
  const rowHeight = Math.min((THUMBNAIL_HEIGHT - 2 * PADDING) / bars.length, MAX_ROW_HEIGHT);
  return bars.map(({ start, end, isMilestone }, barIndex) => {
    const spanWidth = (end - start + 1) * dayWidth;
    const height = isMilestone ? rowHeight : rowHeight * BAR_HEIGHT_RATIO;
    const width = isMilestone ? height : Math.max(spanWidth, height);
    return {
      x: PADDING + (start - range.start) * dayWidth + (spanWidth - width) / 2,
      y: PADDING + barIndex * rowHeight + (rowHeight - height) / 2,
      width,
      height,
    };
  });
}

/** Paints a capsule or a diamond. The distance of a pixel from the edge gives its coverage. */
function paintBar(pixels: Uint8Array, bar: ThumbnailBar, rect: Rect, paletteOffset: number): void {
  const center = getCenter(rect);
  const radius = rect.height / 2;
  const progressX = rect.x + (rect.width * bar.percentDone) / 100;
  for (let x = Math.floor(rect.x); x < rect.x + rect.width; x++) {
    const offsetX = Math.max(Math.abs(x + 0.5 - center.x) - (rect.width / 2 - radius), 0);
    const isSolid = bar.isMilestone || (bar.percentDone > 0 && x < progressX);
    for (let y = Math.floor(rect.y); y < rect.y + rect.height; y++) {
      const offsetY = Math.abs(y + 0.5 - center.y);
      const distance = bar.isMilestone ? offsetX + offsetY : Math.hypot(offsetX, offsetY);
      const opacity = clamp(radius + 0.5 - distance, 0, 1) * (isSolid ? 1 : UNFINISHED_OPACITY);
      const level = Math.round(opacity * (OPACITY_LEVEL_COUNT - 1));
      if (level > 0) pixels[y * THUMBNAIL_WIDTH + x] = paletteOffset + level;
    }
  }
}

function buildPaletteEntries(color: HexColor): number[][] {
  const { r, g, b } = colord(color).toRgb();
  return Array.from({ length: OPACITY_LEVEL_COUNT }, (_, level) => [
    r,
    g,
    b,
    Math.round((MAX_ALPHA * level) / (OPACITY_LEVEL_COUNT - 1)),
  ]);
}

function encodeBars(bars: readonly ThumbnailBar[], range: DateRange): string {
  const rects = layOutBars(bars, range);
  const data = new Uint8Array(THUMBNAIL_WIDTH * THUMBNAIL_HEIGHT);
  const palette = [[0, 0, 0, 0]];
  bars.forEach((bar, barIndex) => {
    paintBar(data, bar, rects[barIndex], palette.length);
    palette.push(...buildPaletteEntries(bar.color));
  });
  return toBase64(
    encode({ width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT, channels: 1, data, palette }),
  );
}

/** Returns a base64 PNG of the bars. Its background is transparent, so it suits both themes. */
export function renderThumbnail(schedule: Schedule): string {
  const bars = listBars(schedule);
  const key = JSON.stringify([bars, schedule.range]);
  if (latestThumbnail?.key !== key) {
    latestThumbnail = { key, png: encodeBars(bars, schedule.range) };
  }
  return latestThumbnail.png;
}
