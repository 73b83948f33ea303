import { buildScene, type SceneOptions } from '@/test/support/chartScene';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import type { Annotation } from '@/types/project.types';

import { getPointerTip, listAnnotationLayouts } from './annotationLayout';
import { drawAnnotation } from './annotationShapes';

const TASKS = [
  { id: 'First' },
  { id: 'Second' },
  { id: 'Group', children: [{ id: 'Anchor', start: '2027-03-08', durationDays: 5 }] },
];

function listLayouts(fields: Partial<Annotation>, options: SceneOptions = {}) {
  const project = buildProject({
    tasks: TASKS,
    annotations: [buildAnnotation({ height: 44, ...fields })],
  });
  return listAnnotationLayouts(buildScene(project, options));
}

test('positions a free annotation from the project start and the first row', () => {
  expect(listLayouts({ x: 2, y: 1 })).toMatchObject([{ box: { x: 20, y: 44 } }]);
});

test('positions an anchored annotation from its bar', () => {
  expect(listLayouts({ taskId: 'Anchor', x: 2, y: -2 })).toMatchObject([{ box: { x: 90, y: 44 } }]);
});

test('moves below its bar when a filter leaves no space above', () => {
  const layouts = listLayouts({ taskId: 'Anchor', y: -3 }, { filter: { nameQuery: 'Anchor' } });

  expect(layouts).toMatchObject([{ box: { y: 88 } }]);
});

test('hides with a task in a collapsed group', () => {
  expect(listLayouts({ taskId: 'Anchor' }, { collapsedTaskIds: ['Group'] })).toEqual([]);
});

test('hides with a task that the filter hides', () => {
  expect(listLayouts({ taskId: 'Anchor' }, { filter: { nameQuery: 'First' } })).toEqual([]);
});

test.each([
  ['top', { x: 2, y: -2 }, { x: 110, y: 142 }],
  ['bottom', { x: 2, y: 2 }, { x: 110, y: 166 }],
  ['right', { x: 9, y: 0 }, { x: 120, y: 154 }],
])('points at the %s edge of the bar from %j', (_edge, offset, expectedTip) => {
  const [layout] = listLayouts({ taskId: 'Anchor', ...offset });

  expect(getPointerTip(layout)).toEqual(expectedTip);
});

test('grows to hold its text', () => {
  const [layout] = listLayouts({ text: 'One\nTwo\nThree', fontSize: 24 });

  expect(layout.box.height).toBe(108);
});

test('draws a callout with arcs and a balloon with curves', () => {
  const [callout] = listLayouts({ kind: 'callout' }).map(drawAnnotation);
  const [balloon] = listLayouts({ kind: 'balloon' }).map(drawAnnotation);

  expect(callout.paths[0].d).toMatch(/^M[\d. ]+A/);
  expect(balloon.paths[0].d).toMatch(/^M[\d. ]+C/);
});

test.each([
  ['#FEF3C7', '#000000'],
  ['#19235E', '#FFFFFF'],
])('writes on %s in %s', (fill, color) => {
  const [drawing] = listLayouts({ fill }).map(drawAnnotation);

  expect(drawing.texts).toMatchObject([{ color }]);
});
