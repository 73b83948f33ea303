import { buildScene } from '@/test/support/chartScene';
import { buildProject } from '@/test/support/projectBuilders';

import { findDropTarget, findLinkTargetId } from './dropTargets';

const project = buildProject({
  tasks: [{ id: 'A' }, { id: 'Group', children: [{ id: 'B' }, { id: 'C' }] }],
});

function findTarget(
  taskId: string,
  rowIndex: number,
  isInLowerHalf: boolean,
  scene = buildScene(project),
) {
  return findDropTarget(scene, { type: 'reorder', taskId, rowIndex, isInLowerHalf });
}

test('the upper half of a row inserts before it, at its depth', () => {
  expect(findTarget('A', 3, false)).toEqual({
    targetTaskId: 'C',
    position: 'before',
    gapIndex: 3,
    depth: 1,
  });
});

test('the lower half of an expanded group inserts its first child', () => {
  expect(findTarget('A', 1, true)).toMatchObject({ position: 'firstChild', depth: 1 });
});

test('the lower half of a collapsed group inserts after it', () => {
  const scene = buildScene(project, { collapsedTaskIds: ['Group'] });

  expect(findTarget('A', 1, true, scene)).toMatchObject({ position: 'after', depth: 0 });
});

test('the space below the last row appends at the top level', () => {
  expect(findTarget('C', 9, false)).toEqual({
    targetTaskId: 'Group',
    position: 'after',
    gapIndex: 4,
    depth: 0,
  });
});

test('a group has no target among its own rows', () => {
  expect(findTarget('Group', 2, true)).toBeNull();
});

test.each([-1, 0, 4])('a link from row 0 has no target in row %i', (rowIndex) => {
  expect(findLinkTargetId(buildScene(project), { type: 'link', taskId: 'A', rowIndex })).toBeNull();
});
