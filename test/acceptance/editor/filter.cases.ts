import { fireEvent, screen, within } from '@testing-library/react-native';

import { dragRowBelow } from '@/test/support/chartGestures';
import {
  executeMoreCommand,
  getRowNames,
  openPlan,
  selectTasks,
  submitText,
  tapTask,
  readSavedProject,
} from '@/test/support/editorActions';
import { formatOutline, type ProjectSpec } from '@/test/support/projectBuilders';
import { advanceTime, enterText, pressButton, pressControl } from '@/test/support/screenActions';

import { GROUPED_PLAN } from './plans';

const MIXED_PLAN: ProjectSpec = {
  startDate: '2027-02-22',
  tasks: [
    { id: 'Paint', start: '2027-03-22', priority: 5 },
    { id: 'İZİN', start: '2027-02-22', priority: 2, percentDone: 40 },
    { id: 'Wire', start: '2027-03-02', priority: 4, resourceNames: ['Ana'] },
    { id: 'Tile', start: '2027-03-09', percentDone: 100 },
  ],
};

async function openFilter(plan = MIXED_PLAN) {
  const services = await openPlan(plan);
  await pressButton('Filter and sort');
  return services;
}

function applyFilter() {
  return pressButton(/^Show \d+ tasks?$/);
}

async function selectPriority(label: string, priority: number) {
  fireEvent.press(within(screen.getByLabelText(label)).getByText(String(priority)));
  await advanceTime();
}

describe('filter', () => {
  test('acceptance check 10: shows priority 4 and above by start date, with the chip', async () => {
    await openFilter();

    await selectPriority('Priority from', 4);
    await pressControl('radio', 'Start');
    await pressButton('Show 2 tasks');

    expect(getRowNames()).toEqual(['Wire', 'Paint']);
    expect(screen.getByText('Filter: 2 of 4')).toBeOnTheScreen();
  });

  test('lowers the minimum priority to a lower maximum', async () => {
    await openFilter();
    await selectPriority('Priority from', 4);

    await selectPriority('Priority to', 2);
    await applyFilter();

    expect(getRowNames()).toEqual(['İZİN']);
  });

  test('ignores case and accents in the name', async () => {
    await openFilter();

    await enterText('Task name', 'izin');
    await applyFilter();

    expect(getRowNames()).toEqual(['İZİN']);
  });

  test.each(['Overdue', 'In progress'])('lists a late 40%% task under %s', async (status) => {
    await openFilter();

    await pressControl('checkbox', status);
    await applyFilter();

    expect(getRowNames()).toEqual(['İZİN']);
  });

  test.each([
    ['Person', 'Ana', ['Wire']],
    ['Dates', 'This week', ['Wire']],
    ['Dates', 'Next two weeks', ['Wire', 'Tile']],
  ])('filters by %s: %s', async (rowLabel, optionLabel, expectedNames) => {
    await openFilter();

    await pressButton(rowLabel);
    await pressControl('radio', optionLabel);
    await applyFilter();

    expect(getRowNames()).toEqual(expectedNames);
  });

  test('matches a task that only overlaps a custom date window', async () => {
    await openFilter({ tasks: [{ id: 'Long', durationDays: 20 }, { id: 'Short' }] });
    await pressButton('Dates');
    await pressControl('radio', 'Choose dates…');

    await pressButton('10 Mar 2027');
    await pressButton('12 Mar 2027');
    await pressButton('Done');
    await applyFilter();

    expect(getRowNames()).toEqual(['Long']);
  });

  test('Move up passes the hidden rows above a task', async () => {
    await openFilter();
    await selectPriority('Priority from', 4);
    await applyFilter();
    await selectTasks('Wire');

    await executeMoreCommand('Move up');

    expect(getRowNames()).toEqual(['Wire', 'Paint']);
  });

  test('resets the draft', async () => {
    await openFilter();
    await pressControl('checkbox', 'Done');

    await pressButton('Reset');

    expect(screen.getByText('Show 4 tasks')).toBeOnTheScreen();
  });

  test('neither counts nor selects the ancestor of a match', async () => {
    await openFilter(GROUPED_PLAN);
    await enterText('Task name', 'B');
    await pressButton('Show 1 task');

    await pressButton('Select');
    await pressButton('Select all');

    expect(getRowNames()).toEqual(['P', 'B']);
    expect(screen.getByText('1 task selected')).toBeOnTheScreen();
  });

  test.each(['Clear', 'Clear filter'])('leaves the no-results state with %s', async (label) => {
    await openFilter();
    await enterText('Task name', 'Roof');
    await applyFilter();
    expect(screen.getByText('No tasks match')).toBeOnTheScreen();

    await pressButton(label);

    expect(getRowNames()).toHaveLength(4);
  });

  test.each([
    [
      'clears itself for a new task that it would hide',
      'Roof',
      ['Paint', 'İZİN', 'Wire', 'Tile', 'Roof'],
    ],
    ['stays for a new task that matches', 'Rewire', ['Wire', 'Rewire']],
  ])('%s', async (_title, name, expectedNames) => {
    await openFilter();
    await enterText('Task name', 'wire');
    await applyFilter();

    await pressButton('Add task');
    await submitText('Task name', name);

    expect(getRowNames()).toEqual(expectedNames);
  });
});

describe('sort', () => {
  async function sortByName() {
    const services = await openFilter({
      tasks: [{ id: 'P', children: [{ id: 'Z' }, { id: 'Y' }] }, { id: 'A' }],
    });
    await pressControl('radio', 'Name');
    await applyFilter();
    return services;
  }

  test('orders the rows within each parent', async () => {
    await sortByName();

    expect(getRowNames()).toEqual(['A', 'P', 'Y', 'Z']);
  });

  test('changes neither the outline nor the undo history', async () => {
    const services = await sortByName();

    expect(formatOutline(readSavedProject(services))).toEqual(['1 P', '1.1 Z', '1.2 Y', '2 A']);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('refuses Indent with the reason', async () => {
    await sortByName();
    await tapTask('A');

    await pressButton('Indent');

    expect(
      screen.getByText(/can’t be reordered or indented while they are sorted/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('offers Clear sort after a refused row drag', async () => {
    await sortByName();
    await dragRowBelow('A', 'Z');

    await pressButton('Clear sort');

    expect(getRowNames()).toEqual(['P', 'Z', 'Y', 'A']);
  });

  test('disables Move up with the reason', async () => {
    await sortByName();
    await tapTask('A');

    await pressButton('More');

    expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
    expect(screen.getByText(/while they are sorted/)).toBeOnTheScreen();
  });
});
