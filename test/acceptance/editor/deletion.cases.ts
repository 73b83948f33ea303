import { screen } from '@testing-library/react-native';

import {
  executeMoreCommand,
  getRowNames,
  openPlan,
  readSavedProject,
  tapTask,
} from '@/test/support/editorActions';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import { pressButton } from '@/test/support/screenActions';

import { GROUPED_PLAN } from './plans';

describe('delete', () => {
  const plan = { ...GROUPED_PLAN, annotations: [buildAnnotation({ taskId: 'A', x: 8 })] };

  async function requestGroupDeletion() {
    const services = await openPlan(plan);
    await tapTask('P');
    await executeMoreCommand('Delete 3 tasks');
    return services;
  }

  test('asks with a count that includes the subtasks', async () => {
    await requestGroupDeletion();

    expect(screen.getByText('Delete 3 tasks?')).toBeOnTheScreen();
  });

  test('removes the subtasks, links, assignments and anchored annotations', async () => {
    const services = await requestGroupDeletion();

    await pressButton('Delete');

    expect(readSavedProject(services)).toMatchObject({
      tasks: [{ id: 'C' }],
      links: [],
      assignments: [],
      annotations: [],
    });
  });

  test('is one undo step', async () => {
    const services = await requestGroupDeletion();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(readSavedProject(services)).toEqual(buildProject(plan));
  });

  test('changes nothing when canceled', async () => {
    await requestGroupDeletion();

    await pressButton('Cancel');

    expect(getRowNames()).toEqual(['P', 'A', 'B', 'C']);
  });
});
