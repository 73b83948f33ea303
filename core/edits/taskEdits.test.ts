import { buildProject, getTask, unwrapEdit } from '@/test/support/projectBuilders';

import { markTasksDone, styleTasks } from './taskEdits';

const plan = buildProject({
  tasks: [
    { id: 'P', children: [{ id: 'A', fontSize: 20 }, { id: 'B' }] },
    { id: 'X', percentDone: 100 },
  ],
});

test('marks the children of a parent as done', () => {
  expect(getTask(unwrapEdit(markTasksDone(plan, { taskIds: ['P'] })), 'P').percentDone).toBe(100);
});

test('resets the progress of a task that is marked as not done', () => {
  const project = unwrapEdit(markTasksDone(plan, { taskIds: ['X'], isDone: false }));

  expect(getTask(project, 'X').percentDone).toBe(0);
});

test('returns the same project for a task that is already done', () => {
  expect(unwrapEdit(markTasksDone(plan, { taskIds: ['X'] }))).toBe(plan);
});

test('changes only the given style properties', () => {
  const project = unwrapEdit(
    styleTasks(plan, { taskIds: ['A', 'B'], style: { color: '#112233' } }),
  );

  expect(project.tasks.slice(1, 3)).toMatchObject([
    { color: '#112233', fontSize: 20 },
    { color: '#112233', fontSize: 12 },
  ]);
});

test.each([{ fontSize: 8 }, { fontSize: 25 }, { color: 'red' }])(
  'refuses the style %j',
  (style) => {
    expect(styleTasks(plan, { taskIds: ['A'], style })).toEqual({
      ok: false,
      error: 'invalidValue',
    });
  },
);
