import { LIGHT_COLORS } from '@/constants/theme';
import { buildScene, type SceneOptions } from '@/test/support/chartScene';
import { generatePlan } from '@/test/support/generatePlan';
import { buildProject, type LinkSpec, type TaskSpec } from '@/test/support/projectBuilders';

import { routeArrow } from './arrowRoute';
import { buildArrowPaths } from './arrows';
import { findTargetRows } from './linkLookup';

const WINDOW = { x: 0, y: 0, width: 400, height: 176 };
const TASK_A = { id: 'A', durationDays: 3 };
const TASK_B = { id: 'B', durationDays: 2 };

function buildLinkedScene(tasks: TaskSpec[], link: LinkSpec, options: SceneOptions = {}) {
  return buildScene(buildProject({ tasks, links: [link] }), options);
}

function listVertices(tasks: TaskSpec[], link: LinkSpec, options: SceneOptions = {}) {
  return routeArrow(buildLinkedScene(tasks, link, options), 0).map(({ x, y }) => `${x},${y}`);
}

test('enters a lower successor from above, near its start', () => {
  expect(listVertices([TASK_A, TASK_B], ['A', 'B'])).toEqual(['30,22', '38,22', '38,53']);
});

test('enters a higher successor from below', () => {
  expect(listVertices([TASK_B, TASK_A], ['A', 'B'])).toEqual(['30,66', '38,66', '38,35']);
});

test('returns between the rows for a negative lag', () => {
  const vertices = listVertices([TASK_A, TASK_B], ['A', 'B', -2]);

  expect(vertices).toEqual(['30,22', '38,22', '38,44', '18,44', '18,53']);
});

test('runs straight from a milestone to a successor on the same day', () => {
  const vertices = listVertices([{ id: 'M', durationDays: 0 }, TASK_B], ['M', 'B'], {
    dayWidth: 32,
  });

  expect(vertices).toEqual(['16,22', '16,22', '16,53']);
});

test('attaches to the bar of a collapsed group', () => {
  const tasks = [TASK_A, { id: 'Group', children: [TASK_B] }];

  expect(listVertices(tasks, ['A', 'B'], { collapsedTaskIds: ['Group'] }).at(-1)).toBe('38,58');
});

test('draws no arrow inside a collapsed group', () => {
  const tasks = [{ id: 'Group', children: [TASK_A, TASK_B] }];
  const scene = buildLinkedScene(tasks, ['A', 'B'], { collapsedTaskIds: ['Group'] });

  expect(buildArrowPaths(scene, WINDOW, [])).toEqual([]);
});

test('draws no arrow to a task that the filter hides', () => {
  const scene = buildLinkedScene([TASK_A, TASK_B], ['A', 'B'], { filter: { nameQuery: 'A' } });

  expect(buildArrowPaths(scene, WINDOW, [])).toEqual([]);
});

test('crosses a window that contains neither end', () => {
  const unlinkedTasks = Array.from({ length: 300 }, (_, index) => ({ id: `Task ${index}` }));
  const scene = buildLinkedScene([TASK_A, ...unlinkedTasks, TASK_B], ['A', 'B']);

  const paths = buildArrowPaths(scene, { ...WINDOW, y: 4400 }, []);

  expect(paths).toMatchObject([{ d: expect.stringMatching(/38 -19V195$/) }]);
});

test('leaves a gap behind a label', () => {
  const scene = buildLinkedScene([TASK_A, { id: 'Between' }, TASK_B], ['A', 'B']);

  const [line] = buildArrowPaths(scene, WINDOW, [{ x: 18, y: 58, width: 60, height: 16 }]);

  expect(line.d).toContain('V58M38 74V92');
});

test('colors a critical link', () => {
  const scene = buildLinkedScene([TASK_A, TASK_B], ['A', 'B'], { showCriticalPath: true });

  expect(buildArrowPaths(scene, WINDOW, [])).toMatchObject([
    { stroke: LIGHT_COLORS.statusError },
    { fill: LIGHT_COLORS.statusError },
  ]);
});

test('finds the same successors as a scan of every link', () => {
  const scene = buildScene(generatePlan({ taskCount: 1000, shape: 'dense' }));
  const { fromIndices, toIndices } = scene.schedule.graph;
  const expectedRows = toIndices.filter(
    (toIndex, linkIndex) => fromIndices[linkIndex] <= 515 && toIndex >= 510,
  );

  const targetRows = findTargetRows(scene, { firstRowIndex: 510, lastRowIndex: 515 });

  expect(new Set(targetRows)).toEqual(new Set(expectedRows));
});
