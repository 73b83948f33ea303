import { screen } from '@testing-library/react-native';

import {
  executeMenuCommand,
  executeMoreCommand,
  getRowNames,
  openPlan,
  pressShortcut,
  tapTask,
  readSavedProject,
} from '@/test/support/editorActions';
import { buildProject, formatLinks, formatOutline, getStart } from '@/test/support/projectBuilders';
import { pressButton, pressText } from '@/test/support/screenActions';

import { FLAT_PLAN, GROUPED_PLAN } from './plans';

describe('clipboard', () => {
  test('copies a subtree as tab-separated text', async () => {
    const services = await openPlan(GROUPED_PLAN);
    await tapTask('P');

    await executeMoreCommand('Copy');

    const lines = services.clipboard.getText().trim().split('\n');
    expect(lines.map((line) => line.split('\t')[1])).toEqual(['Name', 'P', 'A', 'B']);
    expect(screen.getByText('Copied 3 tasks')).toBeOnTheScreen();
  });

  test('pastes below the selection', async () => {
    await openPlan(FLAT_PLAN);
    await tapTask('C');
    await executeMoreCommand('Copy');
    await tapTask('A');

    await executeMoreCommand('Paste');

    expect(getRowNames()).toEqual(['A', 'C', 'B', 'C']);
  });

  test('duplicates a subtree with only its inner links', async () => {
    const services = await openPlan(GROUPED_PLAN);
    await tapTask('P');

    await executeMoreCommand('Duplicate');

    const project = readSavedProject(services);
    expect(formatOutline(project)).toEqual([
      '1 P',
      '1.1 A',
      '1.2 B',
      '2 P',
      '2.1 A',
      '2.2 B',
      '3 C',
    ]);
    expect(formatLinks(project)).toEqual([
      'A>B',
      'B>C',
      `${project.tasks[4].id}>${project.tasks[5].id}`,
    ]);
  });

  test('selects the duplicate instead of the original', async () => {
    const services = await openPlan({ tasks: [{ id: 'A' }] });
    await tapTask('A');
    await executeMoreCommand('Duplicate');

    await executeMoreCommand('Mark done');

    expect(readSavedProject(services).tasks.map((task) => task.percentDone)).toEqual([0, 100]);
  });

  test('pastes into another project with its people, on the calendar of that project', async () => {
    const target = buildProject({ id: 'target', title: 'Target', holidays: ['2027-03-01'] });
    const services = await openPlan(GROUPED_PLAN, { projects: [target] });
    await tapTask('A');
    await executeMoreCommand('Copy');
    await pressButton('Back');
    await pressText('Target');

    await pressButton('Paste');

    const project = readSavedProject(services, 'target');
    expect(project.resources).toMatchObject([{ name: 'Ana' }]);
    expect(getStart(project, project.tasks[0].id)).toBe('2027-03-02');
  });

  test('reviews text from another app instead of pasting an earlier copy', async () => {
    const services = await openPlan(FLAT_PLAN);
    await tapTask('A');
    await executeMoreCommand('Copy');
    services.clipboard.setText('Dig\nPour');

    await executeMoreCommand('Paste');
    await pressButton('Import 2 tasks');

    expect(getRowNames()).toEqual(['A', 'B', 'C', 'Dig', 'Pour']);
  });

  test('reports an empty clipboard', async () => {
    await openPlan(FLAT_PLAN);

    await pressButton('Paste');

    expect(screen.getByText('Clipboard is empty')).toBeOnTheScreen();
  });

  test('reports denied access', async () => {
    const services = await openPlan(FLAT_PLAN);
    services.clipboard.denyAccess();

    await pressButton('Paste');

    expect(screen.getByText('Clipboard access was denied')).toBeOnTheScreen();
  });
});

describe('keyboard shortcuts', () => {
  async function duplicateByShortcut() {
    const services = await openPlan({ tasks: [{ id: 'A' }] });
    await tapTask('A');
    await pressShortcut(services, 'd');
    return services;
  }

  test('D duplicates', async () => {
    await duplicateByShortcut();

    expect(getRowNames()).toEqual(['A', 'A']);
  });

  test('Z undoes', async () => {
    const services = await duplicateByShortcut();

    await pressShortcut(services, 'z');

    expect(getRowNames()).toEqual(['A']);
  });

  test('Shift-Z redoes', async () => {
    const services = await duplicateByShortcut();
    await pressShortcut(services, 'z');

    await pressShortcut(services, 'z', { shiftKey: true });

    expect(getRowNames()).toEqual(['A', 'A']);
  });

  test('C and V copy and paste', async () => {
    const services = await openPlan(FLAT_PLAN);
    await tapTask('B');

    await pressShortcut(services, 'c');
    await pressShortcut(services, 'v');

    expect(getRowNames()).toEqual(['A', 'B', 'B', 'C']);
  });

  test('C does not change the clipboard without a selection', async () => {
    const services = await openPlan(FLAT_PLAN);
    services.clipboard.setText('Unchanged');

    await pressShortcut(services, 'c');

    expect(services.clipboard.getText()).toBe('Unchanged');
  });

  test('E opens the export screen', async () => {
    const services = await openPlan(FLAT_PLAN);

    await pressShortcut(services, 'e');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeOnTheScreen();
  });

  test('P prints', async () => {
    const services = await openPlan(FLAT_PLAN);

    await pressShortcut(services, 'p');

    expect(services.printing.printJobs).toHaveLength(1);
  });

  test.each([
    ['quick entry', () => executeMoreCommand('Add below')],
    ['a sheet', () => pressButton('Filter and sort')],
    ['another screen', () => executeMenuCommand('Project settings')],
  ])('are inactive while %s is open', async (_name, openInput) => {
    const services = await duplicateByShortcut();
    await openInput();

    await pressShortcut(services, 'z');

    expect(readSavedProject(services).tasks).toHaveLength(2);
  });
});
