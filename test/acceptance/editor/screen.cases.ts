import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getDayWidth, getOutlineWidth, getScrollOffset } from '@/test/support/chartGestures';
import {
  executeMenuCommand,
  executeMoreCommand,
  getRowNames,
  openPlan,
  tapTask,
  readSavedProject,
} from '@/test/support/editorActions';
import { PHONE_WINDOW, restartApp } from '@/test/support/renderApp';
import {
  advanceTime,
  changeAppState,
  enterText,
  pressButton,
  pressControl,
  pressText,
} from '@/test/support/screenActions';
import { readSavedDocument } from '@/test/support/storageFixtures';

import { FLAT_PLAN, GROUPED_PLAN } from './plans';

describe('view commands', () => {
  test.each([
    ['Day', 32],
    ['Month', 4],
  ])('zooms to %s', async (label, expectedDayWidth) => {
    const services = await openPlan(FLAT_PLAN);

    await pressControl('radio', label);

    expect(readSavedDocument(services).viewState.dayWidth).toBe(expectedDayWidth);
  });

  test('zooms out to fit a long project', async () => {
    await openPlan({ tasks: [{ id: 'A', durationDays: 200 }] });

    await executeMenuCommand('Fit project');

    expect(screen.getByRole('radio', { name: 'Month' })).toBeChecked();
  });

  test('scrolls to today', async () => {
    await openPlan({ ...FLAT_PLAN, startDate: '2027-01-04' });
    const todayX = 56 * getDayWidth();

    await pressButton('Today');

    const distance = todayX - getScrollOffset().x;
    expect(distance).toBeGreaterThan(0);
    expect(distance).toBeLessThan(PHONE_WINDOW.width - getOutlineWidth());
  });

  test('toggles the critical path', async () => {
    const services = await openPlan(FLAT_PLAN);

    await pressButton('Critical path');

    expect(screen.getByRole('button', { name: 'Critical path' })).toBeSelected();
    expect(readSavedDocument(services).viewState.showCriticalPath).toBe(true);
  });

  test('collapses and expands all groups', async () => {
    await openPlan(GROUPED_PLAN);

    await executeMenuCommand('Collapse all');
    expect(getRowNames()).toEqual(['P', 'C']);

    await executeMenuCommand('Expand all');
    expect(getRowNames()).toEqual(['P', 'A', 'B', 'C']);
  });

  test('keeps zoom, collapse and selection out of the undo history', async () => {
    await openPlan(GROUPED_PLAN);

    await pressControl('radio', 'Day');
    await executeMenuCommand('Collapse all');
    await tapTask('C');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test.each([
    ['Hide Start', ['name', 'end']],
    ['Show Priority', ['name', 'start', 'end', 'priority']],
    ['Move End up', ['name', 'end', 'start']],
    ['Move Start down', ['name', 'end', 'start']],
  ])('saves the columns after %s', async (label, expectedColumns) => {
    const services = await openPlan({ visibleColumns: ['name', 'start', 'end'] });
    await executeMenuCommand('Columns');

    await pressButton(label);

    expect(readSavedProject(services).visibleColumns).toEqual(expectedColumns);
  });

  test.each([
    ['Project settings', 'Project settings'],
    ['Resources', 'Resources'],
    ['Import', 'Import and export'],
  ])('opens %s from the menu', async (label, expectedTitle) => {
    await openPlan(FLAT_PLAN);

    await executeMenuCommand(label);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});

describe('undo history', () => {
  async function openEditedPlan() {
    await openPlan(FLAT_PLAN);
    await tapTask('A');
    await pressButton('+1 day');
  }

  test('is kept while the app is in the background', async () => {
    await openEditedPlan();

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
  });

  test('is cleared in the Library', async () => {
    await openEditedPlan();

    await pressButton('Back');
    await pressText('Test plan');

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });
});

describe('first-time hint', () => {
  const firstLaunch = { settings: { hasSeenEditorHint: false } };

  test('can be dismissed', async () => {
    await openPlan(FLAT_PLAN, firstLaunch);

    await pressButton('Hide tips');

    expect(screen.queryByText(/^Drag a bar/)).toBeNull();
  });

  test('shows in one session only', async () => {
    const services = await openPlan(FLAT_PLAN, firstLaunch);
    expect(screen.getByText(/^Drag a bar/)).toBeOnTheScreen();

    await restartApp(services);
    await pressText('Test plan');

    expect(screen.queryByText(/^Drag a bar/)).toBeNull();
  });

  test('waits for the first task', async () => {
    await openPlan({}, firstLaunch);
    expect(screen.queryByText(/^Drag a bar/)).toBeNull();

    await pressButton('Add task');
    await enterText('Task name', 'Dig');
    await pressButton('Done');

    expect(screen.getByText(/^Drag a bar/)).toBeOnTheScreen();
  });
});

describe('Android Back', () => {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  let overrides: { restore: () => void }[] = [];

  beforeEach(() => {
    const spy = jest
      .spyOn(BackHandler, 'addEventListener')
      .mockImplementation((_type, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      });
    overrides = [
      jest.replaceProperty(Platform, 'OS', 'android'),
      { restore: () => spy.mockRestore() },
    ];
  });

  afterEach(() => overrides.forEach((override) => override.restore()));

  /** Calls the listeners from the latest to the first until one handles the event. */
  async function pressBack() {
    act(() => {
      [...listeners].reverse().some((listener) => Reflect.apply(listener, null, []));
    });
    await advanceTime();
  }

  test('leaves link mode, then the selection, then the editor', async () => {
    await openPlan(FLAT_PLAN);
    await tapTask('A');
    await pressButton('Link');

    await pressBack();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();

    await pressBack();
    expect(screen.getByRole('button', { name: 'Add task' })).toBeOnTheScreen();

    await pressBack();
    expect(screen.getByText('Projects')).toBeOnTheScreen();
  });

  test('closes quick entry and keeps the selection', async () => {
    await openPlan(FLAT_PLAN);
    await tapTask('A');
    await executeMoreCommand('Add below');

    await pressBack();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  test('asks before it discards a typed name', async () => {
    await openPlan(FLAT_PLAN);
    await pressButton('Add task');
    await enterText('Task name', 'Dig');

    await pressBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
