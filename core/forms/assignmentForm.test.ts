import { buildProject } from '@/test/support/projectBuilders';

import {
  createAssignmentForm,
  getAssignmentChanges,
  setResourceAssigned,
  submitPendingName,
} from './assignmentForm';

const project = buildProject({
  tasks: [
    { id: 'A', resourceNames: ['Ana', 'Chen'] },
    { id: 'B', resourceNames: ['Ana'] },
    { id: 'C', resourceNames: ['Omar'] },
  ],
});
const { resources } = project;
const form = createAssignmentForm(project, ['A', 'B']);

test('separates the resources of every task from those of some tasks', () => {
  expect(form).toMatchObject({ assignedIds: ['Ana'], mixedIds: ['Chen'] });
});

test('neither adds nor removes an untouched mixed resource', () => {
  expect(getAssignmentChanges(form, resources)).toMatchObject({
    addedResourceIds: ['Ana'],
    removedResourceIds: ['Omar'],
  });
});

test('adds a mixed resource that is turned on', () => {
  const changes = getAssignmentChanges(setResourceAssigned(form, 'Chen', true), resources);

  expect(changes.addedResourceIds).toEqual(['Ana', 'Chen']);
});

test('removes a resource that is turned off', () => {
  const changes = getAssignmentChanges(setResourceAssigned(form, 'Ana', false), resources);

  expect(changes.removedResourceIds).toEqual(['Ana', 'Omar']);
});

test('assigns an existing resource whose name is typed in another case', () => {
  expect(submitPendingName({ ...form, pendingName: ' omar ' }, resources)).toMatchObject({
    assignedIds: ['Ana', 'Omar'],
    newNames: [],
  });
});

test.each(['  ', 'lena'])('does not list the pending name "%s" beside Lena', (pendingName) => {
  const submitted = submitPendingName({ ...form, newNames: ['Lena'], pendingName }, resources);

  expect(submitted.newNames).toEqual(['Lena']);
});

test('saves a name that was typed but not submitted', () => {
  const changes = getAssignmentChanges({ ...form, pendingName: 'Lena ' }, resources);

  expect(changes.newResourceNames).toEqual(['Lena']);
});
