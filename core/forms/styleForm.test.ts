import { buildProject } from '@/test/support/projectBuilders';

import { findMixedProperties, hasStyleChanges } from './styleForm';

const { tasks } = buildProject({
  tasks: [{ id: 'A' }, { id: 'B', color: '#DC2626', shadow: true }],
});

test('lists the properties that differ between the tasks', () => {
  expect(findMixedProperties(tasks, {})).toEqual(['color', 'shadow']);
});

test('omits a property that the patch sets', () => {
  expect(findMixedProperties(tasks, { shadow: false })).toEqual(['color']);
});

test('a patch that differs from one of the tasks is a change', () => {
  expect(hasStyleChanges(tasks, { shadow: false })).toBe(true);
});

test('a patch that every task already has is no change', () => {
  expect(hasStyleChanges(tasks, { lineType: 'solid' })).toBe(false);
});
