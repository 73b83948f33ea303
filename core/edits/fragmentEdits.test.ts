import {
  buildProject,
  createIdSequence,
  formatLinks,
  formatOutline,
  getStart,
  unwrapEdit,
} from '@/test/support/projectBuilders';
import type { Project } from '@/types/project.types';

import { copyTasks, insertFragment, pasteTasks } from './fragmentEdits';

const source = buildProject({
  tasks: [
    {
      id: 'P',
      children: [
        { id: 'A', resourceNames: ['Ana'] },
        { id: 'B', resourceNames: ['Chen'] },
      ],
    },
    { id: 'X' },
  ],
  links: [
    ['A', 'B'],
    ['B', 'X'],
  ],
});

function pasteInto(target: Project, copiedIds: string[], taskIds: string[] = []): Project {
  const fragment = copyTasks(source, copiedIds);
  return unwrapEdit(pasteTasks(target, { fragment, taskIds, createId: createIdSequence() }));
}

test('pastes a subtree below the selection', () => {
  expect(formatOutline(pasteInto(source, ['P'], ['P']))).toEqual([
    '1 P',
    '1.1 A',
    '1.2 B',
    '2 P',
    '2.1 A',
    '2.2 B',
    '3 X',
  ]);
});

test('pastes a child at the end of the top level without a selection', () => {
  expect(formatOutline(pasteInto(source, ['A']))).toEqual(['1 P', '1.1 A', '1.2 B', '2 X', '3 A']);
});

test('keeps only the links with both ends copied, between the new ids', () => {
  expect(formatLinks(pasteInto(source, ['P']))).toEqual(['A>B', 'B>X', 'new-2>new-3']);
});

test('matches a person of another project by name', () => {
  const target = buildProject({ resources: [{ id: 'person', name: 'ANA', color: '#112233' }] });

  expect(pasteInto(target, ['A']).assignments).toEqual([{ taskId: 'new-1', resourceId: 'person' }]);
});

test('creates only the people of the copied tasks in another project', () => {
  expect(pasteInto(buildProject(), ['B']).resources).toMatchObject([{ name: 'Chen' }]);
});

test('snaps and cascades the dates on the target calendar', () => {
  const project = pasteInto(buildProject({ workingWeekdays: [2, 4] }), ['A', 'B']);

  expect([getStart(project, 'new-1'), getStart(project, 'new-2')]).toEqual([
    '2027-03-02',
    '2027-03-04',
  ]);
});

test('does not move the children of a linked group that receives an earlier task', () => {
  const target = buildProject({
    tasks: [
      { id: 'X', durationDays: 5 },
      { id: 'Q', children: [{ id: 'C' }] },
    ],
    links: [['X', 'Q']],
  });

  const project = pasteInto(target, ['A'], ['C']);

  expect([getStart(project, 'C'), getStart(project, 'new-1')]).toEqual([
    '2027-03-08',
    '2027-03-08',
  ]);
});

test('does not copy the baseline', () => {
  const project = buildProject({
    tasks: [{ id: 'A', baselineStart: '2027-03-01', baselineEnd: '2027-03-01' }],
  });

  expect(copyTasks(project, ['A']).tasks).toMatchObject([
    { baselineStart: null, baselineEnd: null },
  ]);
});

test('pastes inside the group of the selection', () => {
  expect(formatOutline(pasteInto(source, ['A'], ['A']))).toEqual([
    '1 P',
    '1.1 A',
    '1.2 A',
    '1.3 B',
    '2 X',
  ]);
});

test('refuses a fragment with a value out of range', () => {
  const fragment = { ...copyTasks(source, []), tasks: [{ ...source.tasks[3], priority: 6 }] };

  expect(insertFragment(source, { fragment, createId: createIdSequence() })).toEqual({
    ok: false,
    error: 'invalidValue',
  });
});

test('refuses a fragment that is not in outline order', () => {
  const fragment = { ...source, tasks: [...source.tasks].reverse() };

  expect(insertFragment(source, { fragment, createId: createIdSequence() })).toEqual({
    ok: false,
    error: 'invalidValue',
  });
});
