import { buildProject } from '@/test/support/projectBuilders';

import { findMixedProperties } from './styleForm';

const { tasks } = buildProject({
  tasks: [{ id: 'A' }, { id: 'B', color: '#DC2626', shadow: true }],
});

test('lists the properties that differ between the tasks', () => {
  expect(findMixedProperties(tasks, {})).toEqual(['color', 'shadow']);
});

test('omits a property that the patch sets', () => {
  expect(findMixedProperties(tasks, { shadow: false })).toEqual(['color']);
});
