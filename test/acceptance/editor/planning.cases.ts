import { screen } from '@testing-library/react-native';

import {
  executeMenuCommand,
  executeMoreCommand,
  openPlan,
  tapTask,
  readSavedProject,
} from '@/test/support/editorActions';
import { getDates, getStart, type ProjectSpec } from '@/test/support/projectBuilders';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';
import { readSavedDocument } from '@/test/support/storageFixtures';

import { FLAT_PLAN, LINKED_PLAN } from './plans';

const LATE_PLAN: ProjectSpec = {
  startDate: '2027-02-22',
  tasks: [{ id: 'A', durationDays: 5 }, { id: 'B' }],
  links: [['A', 'B']],
};

describe('reschedule', () => {
  test('previews the count and the new end from the overdue banner', async () => {
    await openPlan(LATE_PLAN);

    await pressButton('Reschedule');

    expect(screen.getByText('2 tasks will move')).toBeOnTheScreen();
    expect(screen.getByText('8 Mar 2027')).toBeOnTheScreen();
  });

  test('brings the plan up to date in two taps', async () => {
    const services = await openPlan(LATE_PLAN);

    await pressButton('Reschedule');
    await pressButton('Reschedule');

    expect(getDates(readSavedProject(services), 'A')).toEqual(['2027-03-01', '2027-03-05']);
    expect(screen.queryByText('1 task is overdue')).toBeNull();
  });

  test('reports a plan without late tasks', async () => {
    await openPlan(FLAT_PLAN);

    await executeMenuCommand('Reschedule');

    expect(screen.getByText('The plan is up to date.')).toBeOnTheScreen();
  });

  test('has a banner that can be dismissed', async () => {
    await openPlan(LATE_PLAN);
    expect(screen.getByText('1 task is overdue')).toBeOnTheScreen();

    await pressButton('Dismiss');

    expect(screen.queryByText('1 task is overdue')).toBeNull();
  });
});

describe('shift by', () => {
  test.each([
    ['Later', '2027-03-15'],
    ['Earlier', '2027-02-15'],
  ])('moves only the selection by ten working days: %s', async (direction, expectedStart) => {
    const services = await openPlan(FLAT_PLAN);
    await tapTask('A');
    await executeMoreCommand('Shift by…');

    await pressControl('radio', direction);
    await enterText('Working days', '10');
    await pressButton('Shift');

    expect(getStart(readSavedProject(services), 'A')).toBe(expectedStart);
    expect(getStart(readSavedProject(services), 'B')).toBe('2027-03-01');
  });

  test('moves every task when none is selected', async () => {
    const services = await openPlan(FLAT_PLAN);
    await executeMenuCommand('Shift by…');

    await pressButton('Shift');

    for (const id of ['A', 'B', 'C'])
      expect(getStart(readSavedProject(services), id)).toBe('2027-03-08');
  });

  test('refuses a shift past the last supported year inline', async () => {
    await openPlan({ ...FLAT_PLAN, startDate: '2199-12-02' });
    await executeMenuCommand('Shift by…');

    await enterText('Working days', '100');

    expect(screen.getByText('Dates must be between 1900 and 2199.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shift' })).toBeDisabled();
  });
});

describe('close gaps', () => {
  test('pulls a linked task to its earliest start', async () => {
    const services = await openPlan({
      tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-10' }],
      links: [['A', 'B']],
    });

    await executeMenuCommand('Close gaps');

    expect(getStart(readSavedProject(services), 'B')).toBe('2027-03-02');
  });

  test('reports a plan without gaps and adds no undo step', async () => {
    await openPlan(LINKED_PLAN);

    await executeMenuCommand('Close gaps');

    expect(screen.getByText('There are no gaps to close.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('baseline', () => {
  async function openDelayedPlan() {
    const services = await openPlan(LINKED_PLAN);
    await executeMenuCommand('Save baseline');
    await tapTask('A');
    await pressButton('+1 day');
    return services;
  }

  test('states the delay in the header', async () => {
    await openDelayedPlan();

    expect(screen.getByText('1 day late')).toBeOnTheScreen();
  });

  test.each([
    ['Replace', 'On schedule'],
    ['Cancel', '1 day late'],
  ])('asks before it is replaced: %s', async (answer, expectedText) => {
    await openDelayedPlan();
    await executeMenuCommand('Save baseline');

    await pressButton(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is hidden and shown again', async () => {
    const services = await openDelayedPlan();

    await executeMenuCommand('Hide baseline');
    expect(readSavedDocument(services).viewState.showBaseline).toBe(false);

    await executeMenuCommand('Show baseline');
    expect(readSavedDocument(services).viewState.showBaseline).toBe(true);
  });

  test('is cleared together with the delay', async () => {
    await openDelayedPlan();

    await executeMenuCommand('Clear baseline');

    expect(screen.queryByText('1 day late')).toBeNull();
  });
});
