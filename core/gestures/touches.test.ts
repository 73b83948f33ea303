import { ORIGIN_DAY, PHONE_METRICS } from '@/test/support/viewportMetrics';
import type { HitMap } from '@/types/canvas.types';

import { isDoubleTap, locateTouch } from './touches';

const POSITION = { leftDay: ORIGIN_DAY + 10, top: 100, dayWidth: 10 };
const HIT_MAP: HitMap = {
  outline: [],
  timeline: [{ kind: 'bar', id: 'A', x: 0, y: 88, width: 200, height: 44 }],
};

test('finds a target at the scrolled position', () => {
  const touch = locateTouch({ x: 150, y: 58 }, HIT_MAP, POSITION, PHONE_METRICS);

  expect(touch).toMatchObject({ chartPoint: { x: 110, y: 110 }, target: { id: 'A' } });
});

test.each([
  ['header', { x: 150, y: 40 }],
  ['outline', { x: 130, y: 58 }],
])('ignores the part of a bar that is behind the %s', (_area, point) => {
  expect(locateTouch(point, HIT_MAP, POSITION, PHONE_METRICS).target).toBeNull();
});

test.each([
  [{ x: 105, y: 100, timestamp: 200 }, true],
  [{ x: 100, y: 100, timestamp: 500 }, false],
  [{ x: 100, y: 144, timestamp: 200 }, false],
])('a second tap at %j is a double tap: %s', (tap, expected) => {
  expect(isDoubleTap({ x: 100, y: 100, timestamp: 0 }, tap)).toBe(expected);
});
