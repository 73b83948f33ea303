import { computeRevealOffset } from './revealOffset';

const VIEWPORT = { top: 100, height: 300 };
const MARGIN = 10;

test('keeps the offset when the field is visible', () => {
  expect(computeRevealOffset(VIEWPORT, { top: 200, height: 50 }, MARGIN)).toBe(100);
});

test('scrolls down to a field below the viewport', () => {
  expect(computeRevealOffset(VIEWPORT, { top: 600, height: 50 }, MARGIN)).toBe(360);
});

test('scrolls up to a field above the viewport, but not past the start', () => {
  expect(computeRevealOffset(VIEWPORT, { top: 4, height: 50 }, MARGIN)).toBe(0);
});

test('shows the top of a field that is taller than the viewport', () => {
  expect(computeRevealOffset(VIEWPORT, { top: 600, height: 500 }, MARGIN)).toBe(590);
});
