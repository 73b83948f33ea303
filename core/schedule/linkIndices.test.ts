import { buildOutline } from '@/core/outline/tree';
import { buildLinks, buildProject, type LinkSpec } from '@/test/support/projectBuilders';

import { computeSchedule } from './computeSchedule';
import { getPreviousLinks, resolveLinkIndices } from './linkIndices';

const A_TO_B: LinkSpec = ['A', 'B'];
const B_TO_C: LinkSpec = ['B', 'C'];
const previousSchedule = computeSchedule(
  buildProject({ tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }], links: [A_TO_B, B_TO_C] }),
);

/** Returns `[fromIndex, toIndex, lag]` for each link. */
function resolveAfterEdit(taskIds: readonly string[], linkSpecs: readonly LinkSpec[]): number[][] {
  const { tasks } = buildProject({ tasks: taskIds.map((id) => ({ id })) });
  const outline = buildOutline(tasks);
  const previous = getPreviousLinks(previousSchedule, tasks, outline);
  const { fromIndices, toIndices, lags } = resolveLinkIndices(
    outline,
    buildLinks(linkSpecs),
    previous,
  );
  return linkSpecs.map((_spec, index) => [fromIndices[index], toIndices[index], lags[index]]);
}

test('follows the tasks to their new indices', () => {
  expect(resolveAfterEdit(['C', 'New', 'A', 'B'], [A_TO_B, B_TO_C])).toEqual([
    [2, 3, 0],
    [3, 0, 0],
  ]);
});

test('skips a removed link', () => {
  expect(resolveAfterEdit(['B', 'C'], [B_TO_C])).toEqual([[0, 1, 0]]);
});

test('reads the changed lag of a kept link', () => {
  expect(resolveAfterEdit(['A', 'B', 'C'], [['A', 'B', 4]])).toEqual([[0, 1, 4]]);
});

test('resolves links in a different order', () => {
  expect(resolveAfterEdit(['A', 'B', 'C'], [B_TO_C, A_TO_B])).toEqual([
    [1, 2, 0],
    [0, 1, 0],
  ]);
});

test('throws for a kept link whose task is deleted', () => {
  expect(() => resolveAfterEdit(['A', 'B'], [A_TO_B, B_TO_C])).toThrow(
    'links[1] has an unknown task: "B" to "C"',
  );
});
