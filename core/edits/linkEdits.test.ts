import {
  buildProject,
  createIdSequence,
  formatLinks,
  getStart,
  unwrapEdit,
} from '@/test/support/projectBuilders';

import { chainTasks, linkTasks, removeLink, unlinkTasks } from './linkEdits';

const createId = createIdSequence();
const tasks = [{ id: 'A' }, { id: 'B' }, { id: 'C' }];
const chain = buildProject({
  tasks,
  links: [
    ['A', 'B'],
    ['B', 'C'],
  ],
});
const nested = buildProject({
  tasks: [{ id: 'P', children: [{ id: 'Q', children: [{ id: 'C' }, { id: 'D' }] }] }, { id: 'X' }],
  links: [['C', 'X']],
});

describe('linkTasks', () => {
  test('pushes the new successor', () => {
    const result = linkTasks(buildProject({ tasks }), { fromTaskId: 'A', toTaskId: 'B', createId });

    expect(getStart(unwrapEdit(result), 'B')).toBe('2027-03-02');
  });

  test.each([
    ['B', 'A', 'loop'],
    ['C', 'A', 'loop'],
    ['A', 'A', 'selfLink'],
    ['A', 'B', 'duplicateLink'],
    ['A', 'Deleted', 'notFound'],
  ])('refuses %s to %s in a chain with %s', (fromTaskId, toTaskId, error) => {
    expect(linkTasks(chain, { fromTaskId, toTaskId, createId })).toEqual({ ok: false, error });
  });

  test.each([
    ['Q', 'C'],
    ['C', 'Q'],
    ['P', 'C'],
  ])('refuses %s to %s within one branch', (fromTaskId, toTaskId) => {
    expect(linkTasks(nested, { fromTaskId, toTaskId, createId })).toEqual({
      ok: false,
      error: 'nestedLink',
    });
  });

  test('refuses a loop through the hierarchy', () => {
    expect(linkTasks(nested, { fromTaskId: 'X', toTaskId: 'P', createId })).toEqual({
      ok: false,
      error: 'loop',
    });
  });

  test('allows a path that leaves a group and returns to another child', () => {
    const result = linkTasks(nested, { fromTaskId: 'X', toTaskId: 'D', createId });

    expect(getStart(unwrapEdit(result), 'D')).toBe('2027-03-03');
  });
});

describe('chainTasks', () => {
  test('links the selection in outline order', () => {
    const result = chainTasks(buildProject({ tasks }), { taskIds: ['C', 'A', 'B'], createId });

    expect(formatLinks(unwrapEdit(result))).toEqual(['A>B', 'B>C']);
  });

  test('does not repeat a link that exists', () => {
    const project = buildProject({ tasks, links: [['A', 'B']] });

    const result = chainTasks(project, { taskIds: ['A', 'B', 'C'], createId });

    expect(formatLinks(unwrapEdit(result))).toEqual(['A>B', 'B>C']);
  });

  test('leaves out a parent that is selected with its children', () => {
    const result = chainTasks(nested, { taskIds: ['P', 'Q', 'C', 'D'], createId });

    expect(formatLinks(unwrapEdit(result))).toEqual(['C>X', 'C>D']);
  });

  test('refuses the whole chain if it would loop', () => {
    const project = buildProject({ tasks, links: [['C', 'A']] });

    expect(chainTasks(project, { taskIds: ['A', 'B', 'C'], createId })).toEqual({
      ok: false,
      error: 'loop',
    });
  });
});

describe('unlinkTasks', () => {
  test('removes every link of a single task', () => {
    expect(formatLinks(unwrapEdit(unlinkTasks(chain, { taskIds: ['B'] })))).toEqual([]);
  });

  test('removes only the links within a selection that has some', () => {
    expect(formatLinks(unwrapEdit(unlinkTasks(chain, { taskIds: ['A', 'B'] })))).toEqual(['B>C']);
  });
});

test('keeps the dates of a successor whose link is removed', () => {
  const project = unwrapEdit(removeLink(chain, { linkId: 'B>C' }));

  expect(formatLinks(project)).toEqual(['A>B']);
  expect(getStart(project, 'C')).toBe('2027-03-03');
});
