import { screen } from '@testing-library/react-native';

import {
  chooseDate,
  getFieldValue,
  openPlanWithReader,
  openTaskEditor,
} from '@/test/support/formActions';
import { formatLinks, getDates, getStart, type ProjectSpec } from '@/test/support/projectBuilders';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';

const ONE_TASK: ProjectSpec = { tasks: [{ id: 'Paint', start: '2027-03-02' }] };
/** Plaster ends on Friday 5 March. */
const TWO_TASKS: ProjectSpec = { tasks: [{ id: 'Plaster', durationDays: 5 }, { id: 'Paint' }] };
const LINKED_TASKS: ProjectSpec = { ...TWO_TASKS, links: [['Plaster', 'Paint']] };

describe('Task Editor dates', () => {
  test('acceptance check 2: a new 3-day task from a Friday ends on Tuesday', async () => {
    const readProject = await openPlanWithReader();
    await pressButton('Add task');
    await pressButton('Details');
    await enterText('Name', 'Paint');

    await chooseDate('Start', '5 Mar 2027');
    await enterText('Working days', '3');

    expect(getFieldValue('End')).toBe('9 Mar 2027');
    await pressButton('Save');
    expect(getDates(readProject(), readProject().tasks[0].id)).toEqual([
      '2027-03-05',
      '2027-03-09',
    ]);
  });

  test('acceptance check 3: 2 days from Tuesday end on Thursday after a holiday', async () => {
    const readProject = await openTaskEditor({ ...ONE_TASK, holidays: ['2027-03-03'] }, 'Paint');

    await enterText('Working days', '2');
    await pressButton('Save');

    expect(getDates(readProject(), 'Paint')).toEqual(['2027-03-02', '2027-03-04']);
  });

  test('a chosen end sets the duration', async () => {
    await openTaskEditor(ONE_TASK, 'Paint');

    await chooseDate('End', '8 Mar 2027');

    expect(screen.getByLabelText('Working days')).toHaveDisplayValue('5');
  });

  test('an end before the start is an inline error that blocks saving', async () => {
    await openTaskEditor(ONE_TASK, 'Paint');

    await chooseDate('End', '1 Mar 2027');
    await pressButton('Save');

    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  test('a start that is too early stays and names the predecessor', async () => {
    await openTaskEditor(LINKED_TASKS, 'Paint');

    await chooseDate('Start', '2 Mar 2027');

    expect(getFieldValue('Start')).toBe('8 Mar 2027');
    expect(screen.getByText('This is the earliest start that Plaster allows.')).toBeOnTheScreen();
  });

  test('the dates and progress of a parent are read-only, with the reason', async () => {
    await openTaskEditor({ tasks: [{ id: 'Walls', children: [{ id: 'Paint' }] }] }, 'Walls');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.queryByLabelText('Done')).toBeNull();
    expect(screen.getByText('A group’s dates and progress come from its tasks.')).toBeOnTheScreen();
  });

  test('a deadline before the end warns and does not move the task', async () => {
    const readProject = await openTaskEditor(ONE_TASK, 'Paint');

    await chooseDate('Deadline', '1 Mar 2027');

    expect(screen.getByText('Ends after its deadline')).toBeOnTheScreen();
    await pressButton('Save');
    const { startDate, tasks } = readProject();
    expect(tasks[0]).toMatchObject({ deadline: startDate, start: startDate + 1 });
  });

  test('shows the slack', async () => {
    await openTaskEditor(TWO_TASKS, 'Paint');

    expect(screen.getByText('4 days')).toBeOnTheScreen();
  });

  test('the baseline variance follows the edited duration', async () => {
    const tasks = [{ id: 'Paint', baselineStart: '2027-03-01', baselineEnd: '2027-03-01' }];
    await openTaskEditor({ tasks }, 'Paint');

    await enterText('Working days', '3');

    expect(screen.getByText('2 days late')).toBeOnTheScreen();
  });
});

describe('Task Editor predecessors', () => {
  test('an added predecessor sets the start', async () => {
    const readProject = await openTaskEditor(TWO_TASKS, 'Paint');

    await pressButton('Add predecessor');
    await pressControl('radio', 'Plaster');

    expect(screen.getByText('Start set by')).toBeOnTheScreen();
    await pressButton('Save');
    expect(formatLinks(readProject())).toEqual(['Plaster>Paint']);
  });

  test('a loop is refused inline', async () => {
    await openTaskEditor(LINKED_TASKS, 'Plaster');

    await pressButton('Add predecessor');
    await pressControl('radio', 'Paint');

    expect(screen.getByText('This link would create a loop')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Remove Paint')).toBeNull();
  });

  test('removing a predecessor deletes the link', async () => {
    const readProject = await openTaskEditor(LINKED_TASKS, 'Paint');

    await pressButton('Remove Plaster');
    await pressButton('Save');

    expect(readProject().links).toEqual([]);
  });

  test.each([
    ['Wait', '3', 'wait 3 days', '2027-03-11'],
    ['Overlap', '1', 'overlap 1 day', '2027-03-05'],
  ])('%s %s reads "%s" and starts the task on %s', async (kind, dayCount, text, expectedStart) => {
    const readProject = await openTaskEditor(LINKED_TASKS, 'Paint');

    await pressButton('Plaster');
    await pressControl('radio', kind);
    await enterText('Days', dayCount);
    await pressButton('Done');

    expect(getFieldValue('Plaster')).toContain(text);
    await pressButton('Save');
    expect(getStart(readProject(), 'Paint')).toBe(expectedStart);
  });
});
