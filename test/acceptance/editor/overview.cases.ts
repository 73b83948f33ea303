import { screen, within } from '@testing-library/react-native';

import { executeMenuCommand, getRowNames, openPlan } from '@/test/support/editorActions';
import type { ProjectSpec } from '@/test/support/projectBuilders';
import { enterText, pressButton } from '@/test/support/screenActions';

import { GROUPED_PLAN } from './plans';

async function openOverview(plan: ProjectSpec) {
  await openPlan(plan);
  await pressButton('Overview');
}

function getRowQueries(name: string) {
  return within(screen.getByRole('button', { name }));
}

describe('Overview', () => {
  test('states the end date and the working days against the baseline', async () => {
    await openOverview({
      tasks: [{ id: 'A', durationDays: 7, baselineStart: '2027-03-01', baselineEnd: '2027-03-05' }],
    });

    expect(screen.getByText('9 Mar 2027')).toBeOnTheScreen();
    expect(screen.getByText('2 days late')).toBeOnTheScreen();
  });

  test('states the progress and the finished tasks', async () => {
    await openOverview({
      tasks: [
        { id: 'A', percentDone: 100 },
        { id: 'B', durationDays: 3 },
      ],
    });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });

  test.each([
    ['an overdue task', { start: '2027-02-26' }, '1 day late'],
    ['a missed deadline', { start: '2027-04-02', deadline: '2027-04-01' }, '1 day late'],
    ['the next milestone', { start: '2027-03-31', durationDays: 0 }, 'In 30 days'],
    ['a task in the next two weeks', { start: '2027-03-12' }, 'In 11 days'],
  ])('lists %s', async (_title, fields, expectedBadge) => {
    await openOverview({ tasks: [{ id: 'A', ...fields }] });

    expect(getRowQueries('A').getByText(expectedBadge)).toBeOnTheScreen();
  });

  test('a row announces its badge', async () => {
    await openOverview({ tasks: [{ id: 'A', start: '2027-02-26' }] });

    expect(screen.getByRole('button', { name: 'A' })).toHaveAccessibilityValue({
      text: /1 day late/,
    });
  });

  test('says that nothing is planned when the first task is weeks away', async () => {
    await openOverview({ tasks: [{ id: 'A', start: '2027-03-15' }] });

    expect(screen.getByText('Nothing is planned for the next two weeks.')).toBeOnTheScreen();
  });

  test('mounts only part of a long list after Show all', async () => {
    await openOverview({
      tasks: Array.from({ length: 500 }, (_value, index) => ({ id: `Step ${index}` })),
    });
    expect(screen.getAllByText(/^Step/)).toHaveLength(5);

    await pressButton('Show all');

    expect(screen.getByText('Step 10')).toBeOnTheScreen();
    expect(screen.queryByText('Step 499')).toBeNull();
  });

  test('jumps to a task inside a collapsed group and selects it', async () => {
    await openPlan(GROUPED_PLAN);
    await executeMenuCommand('Collapse all');
    await pressButton('Overview');

    await pressButton('B');

    expect(getRowNames()).toContain('B');
    expect(within(screen.getByTestId('selection-card')).getByText('B')).toBeOnTheScreen();
  });

  test('jumps to a task that the filter hides', async () => {
    await openPlan(GROUPED_PLAN);
    await pressButton('Filter and sort');
    await enterText('Task name', 'C');
    await pressButton('Show 1 task');
    await pressButton('Overview');

    await pressButton('B');

    expect(getRowNames()).toContain('B');
  });

  test('returns to the chart from an empty project', async () => {
    await openOverview({});

    await pressButton('Back to the chart');

    expect(screen.getByRole('button', { name: 'Add the first task' })).toBeOnTheScreen();
  });
});
