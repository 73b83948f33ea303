import { screen } from '@testing-library/react-native';

import { parseIsoDate } from '@/core/calendar/epochDay';
import { listProjectIds } from '@/core/storage/projectStorage';
import { getRow } from '@/test/support/chartGestures';
import { executeMenuCommand } from '@/test/support/editorActions';
import { chooseDate, openPlanWithReader } from '@/test/support/formActions';
import { getDates, getStart, type ProjectSpec } from '@/test/support/projectBuilders';
import { renderApp } from '@/test/support/renderApp';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';
import { readSavedDocument } from '@/test/support/storageFixtures';

/** Paint lasts from Friday 5 to Monday 8 March. */
async function openSettings(spec: ProjectSpec = {}) {
  const tasks = [{ id: 'Paint', start: '2027-03-05', durationDays: 2 }];
  const readProject = await openPlanWithReader({ tasks, ...spec });
  await executeMenuCommand('Project settings');
  return readProject;
}

describe('Project Settings', () => {
  test('saves the title and the chart options', async () => {
    const readProject = await openSettings();

    await enterText('Project name', 'Loft');
    await pressButton('Date format');
    await pressControl('radio', '2027-12-31');
    await pressControl('switch', 'Week numbers');
    await pressButton('Left of each bar');
    await pressControl('radio', 'Slack');
    await pressButton('Right of each bar');
    await pressControl('radio', 'Nothing');
    await pressButton('Save');

    expect(readProject()).toMatchObject({
      title: 'Loft',
      dateFormat: 'yyyy-MM-dd',
      showWeekNumbers: false,
      leftLabelField: 'slack',
      rightLabelField: 'none',
    });
  });

  test('an empty title is an inline error', async () => {
    await openSettings();

    await enterText('Project name', '');
    await pressButton('Save');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  test('Cancel discards the changes after a confirmation', async () => {
    const readProject = await openSettings();
    await enterText('Project name', 'Loft');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Project name')).toBeNull();
    expect(readProject().title).toBe('Test plan');
  });

  test('a new working weekday reschedules the tasks', async () => {
    const readProject = await openSettings();

    await pressControl('checkbox', 'Sunday');
    await pressButton('Save');

    expect(getDates(readProject(), 'Paint')).toEqual(['2027-03-05', '2027-03-07']);
  });

  test('the last working weekday stays on, with the reason', async () => {
    await openSettings({ workingWeekdays: [5] });

    await pressControl('checkbox', 'Friday');

    expect(screen.getByRole('checkbox', { name: 'Friday' })).toBeChecked();
    expect(screen.getByText('Keep at least one working day.')).toBeOnTheScreen();
  });

  test('a labeled holiday range delays the tasks', async () => {
    const readProject = await openSettings();

    await pressButton('Add a date or range');
    await enterText('Name (optional)', 'Spring break');
    await pressButton('8 Mar 2027');
    await pressButton('10 Mar 2027');
    await pressButton('Done');
    await pressButton('Save');

    expect(readProject().holidays).toMatchObject([{ label: 'Spring break' }]);
    expect(getDates(readProject(), 'Paint')).toEqual(['2027-03-05', '2027-03-11']);
  });

  test('removing the only holiday shows the empty state', async () => {
    await openSettings({ holidays: ['2027-03-03'] });

    await pressButton('Remove 3 Mar 2027');

    expect(screen.getByText('No holidays')).toBeOnTheScreen();
  });

  test('replaces one extra working date with another', async () => {
    const readProject = await openSettings({ extraWorkingDates: ['2027-03-07'] });

    await pressButton('Remove 7 Mar 2027');
    await chooseDate('Add a working date', '6 Mar 2027');
    await pressButton('Save');

    expect(readProject().extraWorkingDates).toEqual([parseIsoDate('2027-03-06')]);
  });

  test.each([
    ['Move tasks', '2027-03-12'],
    ['Keep their dates', '2027-03-05'],
  ])('a start one week later and "%s" start the task on %s', async (choice, expectedStart) => {
    const readProject = await openSettings();

    await chooseDate('Start date', '8 Mar 2027');
    await pressButton('Save');
    await pressButton(choice);

    expect(readProject().startDate).toBe(parseIsoDate('2027-03-08'));
    expect(getStart(readProject(), 'Paint')).toBe(expectedStart);
  });
});

describe('New project', () => {
  test('creates a blank project with the default date format and opens it', async () => {
    const services = await renderApp({ settings: { defaultDateFormat: 'MM/dd/yyyy' } });
    await pressButton('New project');

    await enterText('Project name', 'Loft');
    await chooseDate('Start date', '8 Mar 2027');
    await pressButton('Create project');

    const [projectId] = listProjectIds(services.fileStorage);
    expect(readSavedDocument(services, projectId).project).toMatchObject({
      title: 'Loft',
      startDate: parseIsoDate('2027-03-08'),
      dateFormat: 'MM/dd/yyyy',
    });
    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });

  test('a template supplies the title and the tasks', async () => {
    await renderApp();
    await pressButton('New project');

    await pressControl('radio', 'Home renovation');
    await pressButton('Create project');

    expect(screen.getByText('Home renovation')).toBeOnTheScreen();
    expect(getRow('Measure up')).toBeOnTheScreen();
  });

  test('a template keeps a typed title', async () => {
    await renderApp();
    await pressButton('New project');
    await enterText('Project name', 'Loft');

    await pressControl('radio', 'Home renovation');

    expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Loft');
  });

  test('an empty title is an inline error', async () => {
    await renderApp();
    await pressButton('New project');

    await pressButton('Create project');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });
});
