import { screen, within } from '@testing-library/react-native';

import { CHART_FONTS } from '@/constants/theme';
import { getTaskResources } from '@/core/schedule/assignments';
import { executeMoreCommand, selectTasks } from '@/test/support/editorActions';
import { openPlanWithReader } from '@/test/support/formActions';
import type { ProjectSpec } from '@/test/support/projectBuilders';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';

const PLAN: ProjectSpec = {
  tasks: [
    { id: 'Plaster', color: '#DC2626', resourceNames: ['Ana'] },
    { id: 'Paint', color: '#0284C7' },
    { id: 'Floor', children: [{ id: 'Tile' }] },
  ],
};

async function selectTwoTasks() {
  const readProject = await openPlanWithReader(PLAN);
  await selectTasks('Plaster', 'Paint');
  return readProject;
}

describe('Style sheet', () => {
  test('applies only the changed property to the selection', async () => {
    const readProject = await selectTwoTasks();

    await pressButton('Style');
    await pressControl('radio', 'Dashed');
    await pressButton('Save');

    expect(readProject().tasks).toMatchObject([
      { color: '#DC2626', lineType: 'dashed' },
      { color: '#0284C7', lineType: 'dashed' },
      { lineType: 'solid' },
      { lineType: 'solid' },
    ]);
  });

  test('applies any color to the tasks of a selected group', async () => {
    const readProject = await openPlanWithReader(PLAN);
    await selectTasks('Floor');

    await pressButton('Style');
    await pressButton('Any colour');
    await enterText('Hex code', '#123456');
    await pressButton('Done');
    await pressButton('Save');

    expect(readProject().tasks[3]).toMatchObject({ id: 'Tile', color: '#123456' });
  });

  test('previews the font before it is saved', async () => {
    await selectTwoTasks();
    await pressButton('Style');

    await pressControl('radio', 'Mono');

    expect(within(screen.getByLabelText('Preview')).getByText('Plaster')).toHaveStyle({
      fontFamily: CHART_FONTS.mono.regular,
    });
  });
});

describe('Assign sheet', () => {
  test('assigns a new person to each task and keeps a partial assignment', async () => {
    const readProject = await selectTwoTasks();
    await executeMoreCommand('Assign');

    await pressButton('Add person');
    await enterText('Person’s name', 'Chen');
    await pressButton('Add');
    await pressButton('Save');

    expect(getTaskResources(readProject(), 'Plaster')).toMatchObject([
      { name: 'Ana' },
      { name: 'Chen' },
    ]);
    expect(getTaskResources(readProject(), 'Paint')).toMatchObject([{ name: 'Chen' }]);
  });

  test('extends a partial assignment to the whole selection', async () => {
    const readProject = await selectTwoTasks();
    await executeMoreCommand('Assign');

    await pressControl('checkbox', 'Ana (some tasks)');
    await pressButton('Save');

    expect(readProject().assignments.map(({ taskId }) => taskId)).toEqual(['Plaster', 'Paint']);
  });
});
