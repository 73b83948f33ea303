import { ROW_HEIGHT } from '@/core/chart/metrics';
import { intersectRects } from '@/core/chart/rect';
import type { HorizontalSpan, Rect, VerticalSpan } from '@/types/chart.types';

/** A band is the group of rows that is rendered as a unit. A tile is one column of a band. */
const BAND_ROW_COUNT = 4;
export const BAND_HEIGHT = BAND_ROW_COUNT * ROW_HEIGHT;
export const TILE_WIDTH = 256;

/** The minimum content that is mounted beyond each edge of the viewport. */
const VERTICAL_OVERSCAN = 6 * ROW_HEIGHT;
const HORIZONTAL_OVERSCAN = 120;

/** The horizontal distance between two renders, which bounds the error of the edge markers. */
export const HORIZONTAL_STEP = 8;

/** Returns the index of the first mounted band before it is limited to 0. */
export function getFirstBandIndex(top: number): number {
  'worklet';
  return Math.floor((top - VERTICAL_OVERSCAN) / BAND_HEIGHT);
}

/** The extra step makes the result sufficient at every scroll offset. */
function getCoveringLength(length: number, step: number): number {
  return (Math.ceil(length / step) + 1) * step;
}

/** Returns the whole tiles around `visibleRect`. Scrolling never changes the size of the result. */
export function getMountedWindow(visibleRect: Rect): Rect {
  return {
    x: Math.floor((visibleRect.x - HORIZONTAL_OVERSCAN) / TILE_WIDTH) * TILE_WIDTH,
    y: Math.max(getFirstBandIndex(visibleRect.y), 0) * BAND_HEIGHT,
    width: getCoveringLength(visibleRect.width + 2 * HORIZONTAL_OVERSCAN, TILE_WIDTH),
    height: getCoveringLength(visibleRect.height + 2 * VERTICAL_OVERSCAN, BAND_HEIGHT),
  };
}

/** Returns the smallest rectangle of whole tiles that contains `rect`. */
export function expandToTiles(rect: Rect): Rect {
  const x = Math.floor(rect.x / TILE_WIDTH) * TILE_WIDTH;
  const y = Math.floor(rect.y / BAND_HEIGHT) * BAND_HEIGHT;
  const right = Math.ceil((rect.x + rect.width) / TILE_WIDTH) * TILE_WIDTH;
  const bottom = Math.ceil((rect.y + rect.height) / BAND_HEIGHT) * BAND_HEIGHT;
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the tiles that can be on screen until scrolling causes the next render. */
export function getVisibleWindow(visibleRect: Rect): Rect {
  return expandToTiles({
    x: visibleRect.x - HORIZONTAL_STEP,
    y: getFirstBandIndex(visibleRect.y) * BAND_HEIGHT + VERTICAL_OVERSCAN,
    width: visibleRect.width + 2 * HORIZONTAL_STEP,
    height: visibleRect.height + BAND_HEIGHT,
  });
}

/**
 * Returns the offsets of the tiles in an interval, in ring buffer order: a tile keeps its array
 * index while it is mounted, and an entering tile takes the index of the one that leaves.
 */
function listSlotOffsets(start: number, length: number, step: number): number[] {
  const slotCount = length / step;
  const offsets = new Array<number>(slotCount);
  for (let offset = start; offset < start + length; offset += step) {
    offsets[(((offset / step) % slotCount) + slotCount) % slotCount] = offset;
  }
  return offsets;
}

/** Use the array index as the React key, so that scrolling recycles the views of a band. */
export function listBandTops({ y, height }: VerticalSpan): number[] {
  return listSlotOffsets(y, height, BAND_HEIGHT);
}

/** Use the array index as the React key, so that scrolling recycles the views of a tile. */
export function listTileLefts({ x, width }: HorizontalSpan): number[] {
  return listSlotOffsets(x, width, TILE_WIDTH);
}

/** Returns the indices of the rows in `span`, whose edges lie on row boundaries. */
export function listRowIndices(span: VerticalSpan, rowCount: number): number[] {
  const firstRowIndex = span.y / ROW_HEIGHT;
  const length = Math.min(span.height / ROW_HEIGHT, rowCount - firstRowIndex);
  return Array.from({ length }, (_, offset) => firstRowIndex + offset);
}

/** Returns `rect` if it is no larger than a tile, otherwise its part in each tile of `window`. */
export function splitIntoTiles(rect: Rect, window: Rect): Rect[] {
  if (rect.width * rect.height <= TILE_WIDTH * BAND_HEIGHT) return [rect];
  return listBandTops(window).flatMap((y) =>
    listTileLefts(window).flatMap(
      (x) => intersectRects(rect, { x, y, width: TILE_WIDTH, height: BAND_HEIGHT }) ?? [],
    ),
  );
}
