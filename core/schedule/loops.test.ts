import {
  buildLinks,
  buildProject,
  formatLinks,
  type LinkSpec,
  type TaskSpec,
} from '@/test/support/projectBuilders';

import { dropLoopingLinks } from './loops';

const flatTasks = [{ id: 'A' }, { id: 'B' }, { id: 'C' }];
const nestedTasks = [{ id: 'P', children: [{ id: 'C' }] }, { id: 'X' }];

function getDroppedLinks(tasks: TaskSpec[], links: LinkSpec[]): string[] {
  const { droppedLinks } = dropLoopingLinks(buildProject({ tasks }).tasks, buildLinks(links));
  return formatLinks({ links: droppedLinks });
}

test('keeps links that merge without a loop', () => {
  expect(
    getDroppedLinks(flatTasks, [
      ['A', 'B'],
      ['B', 'C'],
      ['A', 'C'],
    ]),
  ).toEqual([]);
});

test('drops the link that closes a loop', () => {
  expect(
    getDroppedLinks(flatTasks, [
      ['C', 'A'],
      ['A', 'B'],
      ['B', 'C'],
    ]),
  ).toEqual(['C>A']);
});

test.each([
  ['C', 'C'],
  ['P', 'C'],
  ['C', 'P'],
])('drops the link from %s to %s within one branch', (from, to) => {
  expect(getDroppedLinks(nestedTasks, [[from, to]])).toEqual([`${from}>${to}`]);
});

test('drops a link that loops through the start of a parent', () => {
  expect(
    getDroppedLinks(nestedTasks, [
      ['C', 'X'],
      ['X', 'P'],
    ]),
  ).toEqual(['X>P']);
});

test('drops a link that loops through the end of a parent', () => {
  expect(
    getDroppedLinks(nestedTasks, [
      ['P', 'X'],
      ['X', 'C'],
    ]),
  ).toEqual(['X>C']);
});

test('drops one link of each of the 19,999 loops in a two-way chain', () => {
  const tasks = Array.from({ length: 20_000 }, (_value, index) => ({ id: `T${index}` }));
  const links = tasks.slice(1).flatMap(({ id }, index): LinkSpec[] => [
    [`T${index}`, id],
    [id, `T${index}`],
  ]);

  expect(getDroppedLinks(tasks, links)).toHaveLength(19_999);
});
