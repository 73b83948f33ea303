import { screen } from '@testing-library/react-native';

import {
  executeMenuCommand,
  executeMoreCommand,
  getRowNames,
  openPlan,
  selectTasks,
  submitText,
  tapTask,
  readSavedProject,
} from '@/test/support/editorActions';
import { formatLinks, formatOutline, getStart, getTask } from '@/test/support/projectBuilders';
import { pressButton, pressControl } from '@/test/support/screenActions';

import { FLAT_PLAN, GROUPED_PLAN, LINKED_PLAN } from './plans';

describe('outline commands', () => {
  test('acceptance check 6: indenting makes a summary with the span and weighted progress', async () => {
    await openPlan({
      tasks: [
        { id: 'A' },
        { id: 'B', percentDone: 100 },
        { id: 'C', start: '2027-03-03', durationDays: 3 },
      ],
    });
    await selectTasks('B', 'C');

    await pressButton('Indent');

    await pressButton('Clear selection');
    await tapTask('A');
    expect(screen.getByText('1 Mar – 5 Mar · 5 days · 25%')).toBeOnTheScreen();
  });

  test('expands the collapsed group that a task is indented into', async () => {
    await openPlan(GROUPED_PLAN);
    await executeMenuCommand('Collapse all');
    await tapTask('C');

    await pressButton('Indent');

    expect(getRowNames()).toEqual(['P', 'A', 'B', 'C']);
  });

  test('outdents the selection', async () => {
    const services = await openPlan(GROUPED_PLAN);
    await tapTask('B');

    await pressButton('Outdent');

    expect(formatOutline(readSavedProject(services))).toEqual(['1 P', '1.1 A', '2 B', '3 C']);
  });

  test.each([
    ['Move up', ['B', 'A', 'C']],
    ['Move down', ['A', 'C', 'B']],
  ])('%s reorders the selected task', async (label, expectedNames) => {
    await openPlan(FLAT_PLAN);
    await tapTask('B');

    await executeMoreCommand(label);

    expect(getRowNames()).toEqual(expectedNames);
  });

  test('groups the selection under the typed name', async () => {
    const services = await openPlan(FLAT_PLAN);
    await selectTasks('B', 'C');
    await executeMoreCommand('Group');

    await submitText('Group name', 'Build');

    expect(formatOutline(readSavedProject(services))).toEqual(['1 A', '2 Build', '2.1 B', '2.2 C']);
  });

  test('refuses a blank group name inline', async () => {
    await openPlan(FLAT_PLAN);
    await tapTask('B');
    await executeMoreCommand('Group');

    await submitText('Group name', ' ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});

describe('link commands', () => {
  test('chains several tasks in outline order', async () => {
    const services = await openPlan(FLAT_PLAN);
    await selectTasks('C', 'A', 'B');

    await pressButton('Link');

    expect(formatLinks(readSavedProject(services))).toEqual(['A>B', 'B>C']);
  });

  test('links one task to the task that is tapped next', async () => {
    const services = await openPlan(FLAT_PLAN);
    await tapTask('C');
    await pressButton('Link');
    expect(screen.getByText('Tap the task that follows')).toBeOnTheScreen();

    await tapTask('A');

    expect(formatLinks(readSavedProject(services))).toEqual(['C>A']);
  });

  test('links nothing after link mode is canceled', async () => {
    const services = await openPlan(FLAT_PLAN);
    await tapTask('A');
    await pressButton('Link');

    await pressButton('Cancel');
    await tapTask('B');

    expect(readSavedProject(services).links).toEqual([]);
  });

  test('adds no undo step for a refused link', async () => {
    await openPlan({ ...FLAT_PLAN, links: [['B', 'A']] });
    await selectTasks('A', 'B');

    await pressButton('Link');

    expect(screen.getByText('This link would create a loop')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('unlinks the selected tasks from each other', async () => {
    const services = await openPlan(LINKED_PLAN);
    await selectTasks('A', 'B');

    await executeMoreCommand('Unlink');

    expect(formatLinks(readSavedProject(services))).toEqual(['B>C']);
  });
});

describe('task commands', () => {
  test.each([
    ['+1 day', '2027-03-02'],
    ['−1 day', '2027-02-26'],
  ])('%s shifts the whole selection by a working day', async (label, expectedStart) => {
    const services = await openPlan(FLAT_PLAN);
    await selectTasks('A', 'B');

    await pressButton(label);

    const starts = ['A', 'B', 'C'].map((id) => getStart(readSavedProject(services), id));
    expect(starts).toEqual([expectedStart, expectedStart, '2027-03-01']);
  });

  test('marks the tasks of a selected group done', async () => {
    await openPlan(GROUPED_PLAN);
    await tapTask('P');

    await executeMoreCommand('Mark done');

    expect(screen.getByText('Ends 3 Mar 2027 · 67% done')).toBeOnTheScreen();
  });

  test('offers Not done for a finished selection', async () => {
    const services = await openPlan({ tasks: [{ id: 'A', percentDone: 100 }] });
    await tapTask('A');

    await executeMoreCommand('Not done');

    expect(getTask(readSavedProject(services), 'A').percentDone).toBe(0);
  });

  test('styles the whole selection', async () => {
    const services = await openPlan(FLAT_PLAN);
    await selectTasks('A', 'C');

    await pressButton('Style');
    await pressControl('radio', 'Dashed');
    await pressButton('Save');

    expect(readSavedProject(services).tasks.map((task) => task.lineType)).toEqual([
      'dashed',
      'solid',
      'dashed',
    ]);
  });

  test('assigns a person to the whole selection', async () => {
    const services = await openPlan(GROUPED_PLAN);
    await selectTasks('B', 'C');

    await executeMoreCommand('Assign');
    await pressControl('checkbox', 'Ana');
    await pressButton('Save');

    expect(readSavedProject(services).assignments.map(({ taskId }) => taskId)).toEqual([
      'A',
      'B',
      'C',
    ]);
  });
});
