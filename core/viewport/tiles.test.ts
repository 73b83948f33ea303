import fc from 'fast-check';

import { intersectRects } from '@/core/chart/rect';

import {
  expandToTiles,
  getFirstBandIndex,
  getMountedWindow,
  getVisibleWindow,
  listRowIndices,
  listTileLefts,
  splitIntoTiles,
} from './tiles';

test('the mounted window has a constant size and covers the viewport at every offset', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e6, max: 1e6 }), fc.nat(880_000), (x, y) => {
      const visibleRect = { x, y, width: 250, height: 600 };

      const window = getMountedWindow(visibleRect);

      expect(window).toMatchObject({ width: 768, height: 1408 });
      expect(intersectRects(window, visibleRect)).toEqual(visibleRect);
    }),
  );
});

test('the visible window covers the viewport at every offset that causes no render', () => {
  fc.assert(
    fc.property(fc.nat(880_000), fc.integer({ min: -175, max: 175 }), (y, offset) => {
      fc.pre(getFirstBandIndex(y + offset) === getFirstBandIndex(y));
      const renderedRect = { x: 0, y, width: 250, height: 600 };
      const scrolledRect = { ...renderedRect, x: 7, y: y + offset };

      expect(intersectRects(getVisibleWindow(renderedRect), scrolledRect)).toEqual(scrolledRect);
    }),
  );
});

test('a rectangle expands to the tiles that it overlaps', () => {
  const window = expandToTiles({ x: -100, y: 176, width: 250, height: 177 });

  expect(window).toEqual({ x: -256, y: 176, width: 512, height: 352 });
});

test('an entering tile takes the slot of the tile that leaves', () => {
  expect(listTileLefts({ x: -256, width: 768 })).toEqual([0, 256, -256]);
  expect(listTileLefts({ x: 0, width: 768 })).toEqual([0, 256, 512]);
});

test('a band ends with the last row', () => {
  expect(listRowIndices({ y: 176, height: 176 }, 6)).toEqual([4, 5]);
  expect(listRowIndices({ y: 352, height: 176 }, 6)).toEqual([]);
});

test('a huge rectangle is reduced to the tiles of the window', () => {
  const tiles = splitIntoTiles(
    { x: 200, y: -9000, width: 90_000, height: 90_000 },
    { x: 0, y: 0, width: 512, height: 176 },
  );

  expect(tiles).toEqual([
    { x: 200, y: 0, width: 56, height: 176 },
    { x: 256, y: 0, width: 256, height: 176 },
  ]);
});
