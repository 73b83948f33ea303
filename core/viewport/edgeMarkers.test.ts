import { parseIsoDate } from '@/core/calendar/epochDay';
import { buildScene } from '@/test/support/chartScene';
import { buildProject } from '@/test/support/projectBuilders';

import { findEdgeMarker, isOnEdgeMarker } from './edgeMarkers';

const scene = buildScene(buildProject({ tasks: [{ id: 'A', durationDays: 5 }] }), { dayWidth: 10 });

test('a partly visible bar has no marker', () => {
  expect(findEdgeMarker(scene, 0, { x: 45, width: 250 })).toBeNull();
});

test('a bar to the left shows its end', () => {
  expect(findEdgeMarker(scene, 0, { x: 50, width: 250 })).toMatchObject({
    side: 'left',
    day: parseIsoDate('2027-03-05'),
  });
});

test('a bar to the right shows its start', () => {
  expect(findEdgeMarker(scene, 0, { x: -250, width: 250 })).toMatchObject({
    side: 'right',
    day: parseIsoDate('2027-03-01'),
  });
});

test('a bar in another year is distant', () => {
  expect(findEdgeMarker(scene, 0, { x: 3650, width: 250 })?.isDistant).toBe(true);
});

test('only the edge with the marker responds to a tap', () => {
  const hits = [110, 340].map((x) => isOnEdgeMarker(scene, 0, { x: 100, width: 250 }, x));

  expect(hits).toEqual([true, false]);
});
