import type { Locator, Page } from '@playwright/test';

import type { Point, Rect } from '@/types/chart.types';

const MOVE_STEP_COUNT = 8;
const FRAME_DURATION_MS = 16;
const LONG_PRESS_DURATION_MS = 600;

export async function getBounds(locator: Locator): Promise<Rect> {
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} has no bounding box`);
  return bounds;
}

export async function getCenterPoint(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export function offsetPoint({ x, y }: Point, offsetX: number, offsetY = 0): Point {
  return { x: x + offsetX, y: y + offsetY };
}

/** Sends real touch events. Their timestamps are explicit, so velocities do not depend on load. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let points: Point[] = [];
  let timestampMs = 0;

  async function dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    nextPoints: Point[],
    elapsedMs: number,
  ) {
    timestampMs = points.length === 0 ? Date.now() : timestampMs + elapsedMs;
    points = nextPoints;
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: timestampMs / 1000,
    });
  }

  /** Puts down one more finger for each point. */
  const press = (...newPoints: Point[]) =>
    dispatchTouches('touchStart', [...points, ...newPoints], FRAME_DURATION_MS);

  /** Moves each finger to its target. The default speed is too low for momentum. */
  async function move(targets: Point[], stepDurationMs = 1000) {
    const starts = points;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const ratio = step / MOVE_STEP_COUNT;
      const stepPoints = starts.map(({ x, y }, index) => ({
        x: x + (targets[index].x - x) * ratio,
        y: y + (targets[index].y - y) * ratio,
      }));
      await dispatchTouches('touchMove', stepPoints, stepDurationMs);
    }
  }

  const release = () => dispatchTouches('touchEnd', [], 0);

  async function drag(from: Point, to: Point, stepDurationMs?: number) {
    await press(from);
    await move([to], stepDurationMs);
    await release();
  }

  async function hold(point: Point) {
    await press(point);
    await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  }

  const fling = (from: Point, to: Point) => drag(from, to, FRAME_DURATION_MS);

  return { press, hold, move, release, drag, fling };
}
