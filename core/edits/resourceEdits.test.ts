import { buildProject, createIdSequence, unwrapEdit } from '@/test/support/projectBuilders';

import {
  addResource,
  assignResources,
  countAssignments,
  deleteResource,
  updateResource,
} from './resourceEdits';

const createId = createIdSequence();
const plan = buildProject({
  tasks: [
    { id: 'A', resourceNames: ['Ana', 'Chen'] },
    { id: 'B', resourceNames: ['Ana'] },
  ],
});

test('adds a person in the next palette color', () => {
  const project = unwrapEdit(addResource(plan, { name: ' Maya ', createId }));

  expect(project.resources[2]).toMatchObject({ name: 'Maya', color: '#1D9E75' });
});

test.each([
  [' ', 'emptyName'],
  ['ANA', 'duplicateResourceName'],
])('refuses the name "%s" as %s', (name, error) => {
  expect(addResource(plan, { name, createId })).toEqual({ ok: false, error });
});

test('lets a person change the case of their own name', () => {
  const project = unwrapEdit(updateResource(plan, { resourceId: 'Ana', name: 'ANA' }));

  expect(project.resources[0].name).toBe('ANA');
});

test('counts the assignments of a person', () => {
  expect(countAssignments(plan, 'Ana')).toBe(2);
});

test('deletes a person with their assignments', () => {
  expect(unwrapEdit(deleteResource(plan, { resourceId: 'Ana' }))).toMatchObject({
    resources: [{ name: 'Chen' }],
    assignments: [{ taskId: 'A', resourceId: 'Chen' }],
  });
});

test('assigns a person once to each selected task', () => {
  const result = assignResources(plan, {
    taskIds: ['A', 'B'],
    addedResourceIds: ['Chen'],
    createId,
  });

  expect(countAssignments(unwrapEdit(result), 'Chen')).toBe(2);
});

test('unassigns a person only from the selected tasks', () => {
  const result = assignResources(plan, { taskIds: ['A'], removedResourceIds: ['Ana'], createId });

  expect(unwrapEdit(result).assignments).toEqual([
    { taskId: 'A', resourceId: 'Chen' },
    { taskId: 'B', resourceId: 'Ana' },
  ]);
});
