import { PHONE_METRICS } from '@/test/support/viewportMetrics';
import type { HitKind, HitTarget } from '@/types/canvas.types';

import {
  choosePanMode,
  computeDecay,
  computeDrag,
  getAutoScrollVelocity,
  getFlingVelocity,
  type PanStart,
} from './pan';

const ZERO = { x: 0, y: 0 };
const DOWNWARD = { x: 2, y: 9 };

function createTarget(kind: HitKind): HitTarget {
  return { kind, id: 'A', ...ZERO, width: 44, height: 44 };
}

function chooseMode(kind: HitKind | null, fields: Partial<PanStart> = {}) {
  const target = kind && createTarget(kind);
  return choosePanMode({
    touch: {
      canvasPoint: ZERO,
      chartPoint: ZERO,
      isInOutline: kind === 'row',
      isInHeader: false,
      target,
    },
    movement: { x: 9, y: 2 },
    isSinglePointer: true,
    isAfterLongPress: false,
    canScrollTable: false,
    ...fields,
  });
}

describe('choosePanMode', () => {
  test.each<[string, HitKind | null, Partial<PanStart>, string]>([
    ['the empty canvas', null, {}, 'timeline'],
    ['a bar, sideways', 'bar', {}, 'drag'],
    ['a bar, vertically', 'bar', { movement: DOWNWARD }, 'timeline'],
    ['a bar with a trackpad', 'bar', { isSinglePointer: false }, 'timeline'],
    ['a summary bar', 'summaryBar', {}, 'summaryDrag'],
    ['the link handle, vertically', 'linkHandle', { movement: DOWNWARD }, 'drag'],
    ['a row, vertically', 'row', { movement: DOWNWARD }, 'rows'],
    ['a row after a long press', 'row', { movement: DOWNWARD, isAfterLongPress: true }, 'drag'],
    ['a row of a table that overflows', 'row', { canScrollTable: true }, 'table'],
  ])('starting on %s', (_description, kind, fields, expectedMode) => {
    expect(chooseMode(kind, fields)).toBe(expectedMode);
  });
});

describe('computeDrag', () => {
  test('snaps a bar to the nearest day', () => {
    expect(computeDrag(createTarget('bar'), ZERO, { x: 31, y: 90 }, 12)).toMatchObject({
      dayOffset: 3,
    });
  });

  test('snaps a row to the half of the row under the pointer', () => {
    const drag = computeDrag(createTarget('row'), ZERO, { x: 0, y: 120 }, 12);

    expect(drag).toMatchObject({ rowIndex: 2, isInLowerHalf: true });
  });
});

describe('getAutoScrollVelocity', () => {
  const center = { x: 260, y: 260 };
  const corner = { x: 390, y: 488 };

  test('is zero away from the edges', () => {
    expect(getAutoScrollVelocity('link', corner, center, PHONE_METRICS)).toEqual(ZERO);
  });

  test('is zero where a drag starts, even at an edge', () => {
    expect(getAutoScrollVelocity('link', corner, corner, PHONE_METRICS)).toEqual(ZERO);
  });

  test.each([
    ['dates', { x: 600, y: 0 }],
    ['reorder', { x: 0, y: 600 }],
    ['link', { x: 600, y: 600 }],
  ] as const)('follows the axes of a %s drag', (dragType, expected) => {
    expect(getAutoScrollVelocity(dragType, center, corner, PHONE_METRICS)).toEqual(expected);
  });
});

describe('a fling', () => {
  test('drops the sideways part of a mostly vertical movement', () => {
    expect(getFlingVelocity({ x: 300, y: -2000 })).toEqual({ x: 0, y: 2000 });
  });

  test('covers half a second at its initial speed', () => {
    expect(computeDecay(100, 2000, [0, 5000])).toEqual({ target: 1100, durationMs: 1500 });
  });

  test('ends sooner at a limit', () => {
    expect(computeDecay(500, -2000, [0, 5000])).toEqual({ target: 0, durationMs: 750 });
  });
});
