import { screen } from '@testing-library/react-native';

import {
  executeMoreCommand,
  getRowNames,
  openPlan,
  selectTasks,
  submitText,
  tapTask,
  readSavedProject,
} from '@/test/support/editorActions';
import { formatOutline, getStart } from '@/test/support/projectBuilders';
import { restartApp } from '@/test/support/renderApp';
import { enterText, pressButton, pressControl, pressText } from '@/test/support/screenActions';

import { FLAT_PLAN, GROUPED_PLAN } from './plans';

async function enterTasks(...names: string[]) {
  for (const name of names) await submitText('Task name', name);
}

describe('quick entry', () => {
  test('opens from the empty state', async () => {
    await openPlan({});

    await pressButton('Add the first task');

    expect(screen.getByLabelText('Task name')).toBeOnTheScreen();
  });

  test('adds a task on Return and stays open with an empty field', async () => {
    await openPlan({});
    await pressButton('Add task');

    await enterTasks('Dig', 'Pour');

    expect(getRowNames()).toEqual(['Dig', 'Pour']);
    expect(screen.getByLabelText('Task name')).toHaveDisplayValue('');
  });

  test('closes on Return in a blank field without adding a task', async () => {
    await openPlan({});
    await pressButton('Add task');

    await enterTasks('  ');

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  test('chains the tasks with Link to previous', async () => {
    const services = await openPlan({});
    await pressButton('Add task');
    await pressControl('checkbox', 'Link to previous');

    await enterTasks('Dig', 'Pour', 'Cure');

    const project = readSavedProject(services);
    expect(project.tasks.map(({ id }) => getStart(project, id))).toEqual([
      '2027-03-01',
      '2027-03-02',
      '2027-03-03',
    ]);
    expect(project.links).toHaveLength(2);
  });

  test('adds the typed name on Done', async () => {
    await openPlan({});
    await pressButton('Add task');
    await enterText('Task name', 'Dig');

    await pressButton('Done');

    expect(getRowNames()).toEqual(['Dig']);
    expect(screen.queryByLabelText('Task name')).toBeNull();
  });

  test('adds a milestone', async () => {
    const services = await openPlan({});
    await pressButton('Milestone');

    await submitText('Milestone name', 'Handover');

    expect(readSavedProject(services).tasks).toMatchObject([
      { name: 'Handover', type: 'milestone' },
    ]);
  });

  test('inserts consecutive tasks below the selection', async () => {
    const services = await openPlan(GROUPED_PLAN);
    await selectTasks('A');
    await executeMoreCommand('Add below');

    await enterTasks('X', 'Y');

    expect(formatOutline(readSavedProject(services))).toEqual([
      '1 P',
      '1.1 A',
      '1.2 X',
      '1.3 Y',
      '1.4 B',
      '2 C',
    ]);
  });

  test('keeps the insertion point after an undo', async () => {
    await openPlan(FLAT_PLAN);
    await selectTasks('A');
    await executeMoreCommand('Add below');
    await enterTasks('X');
    await pressButton('Undo');

    await enterTasks('Y');

    expect(getRowNames()).toEqual(['A', 'Y', 'B', 'C']);
  });

  test('passes the typed name to the Task Editor on Details', async () => {
    await openPlan(FLAT_PLAN);
    await pressButton('Add task');
    await enterText('Task name', 'Dig');

    await pressButton('Details');
    await pressButton('Save');

    expect(getRowNames()).toEqual(['A', 'B', 'C', 'Dig']);
  });

  test('keeps the typed name and the open project when leaving is canceled', async () => {
    await openPlan({});
    await pressButton('Add task');
    await enterText('Task name', 'Dig');

    await pressButton('Back');
    await pressButton('Keep editing');
    await pressButton('Add');

    expect(getRowNames()).toEqual(['Dig']);
  });

  test('acceptance check 7: undoes 15 edits to the empty state and redoes them all', async () => {
    const services = await openPlan({});
    const names = Array.from({ length: 15 }, (_value, index) => `Task ${index + 1}`);
    await pressButton('Add task');
    await enterTasks(...names);
    await pressButton('Done');

    for (let step = 0; step < 15; step++) await pressButton('Undo');
    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();

    for (let step = 0; step < 15; step++) await pressButton('Redo');
    expect(readSavedProject(services).tasks.map((task) => task.name)).toEqual(names);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
  });

  test('acceptance check 12: keeps a created, an edited and a deleted task offline across a restart', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Offline'));
    const services = await openPlan(FLAT_PLAN);
    await pressButton('Add task');
    await enterTasks('Created', '');
    await tapTask('A');
    await pressButton('Edit');
    await enterText('Name', 'Edited');
    await pressButton('Save');
    await tapTask('B');
    await executeMoreCommand('Delete 1 task');
    await pressButton('Delete');

    await restartApp(services);
    await pressText('Test plan');

    expect(getRowNames()).toEqual(['Edited', 'C', 'Created']);
    expect(fetchSpy).not.toHaveBeenCalled();
    fetchSpy.mockRestore();
  });
});
