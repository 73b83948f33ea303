import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '@/constants/theme';
import { listProjectIds } from '@/core/storage/projectStorage';
import { FULL_DISK_FAULT } from '@/test/fakes/createFakeFileStorage';
import { buildProject } from '@/test/support/projectBuilders';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { enterText, pressButton, pressControl } from '@/test/support/screenActions';

const KITCHEN = buildProject({
  id: 'kitchen',
  title: 'Kitchen',
  startDate: '2027-02-01',
  tasks: [{ id: 'Tiling', durationDays: 5, percentDone: 40 }],
});
const CAFE = buildProject({ id: 'cafe', title: 'Café', tasks: [{ id: 'Menu', percentDone: 100 }] });

function getCardTitles() {
  return screen.queryAllByTestId('library-card').map((card) => card.props.accessibilityLabel);
}

async function runCardAction(title: string, actionLabel: string) {
  await pressButton(`More actions for ${title}`);
  await pressButton(actionLabel);
}

async function deleteProject(title: string) {
  await runCardAction(title, 'Delete');
  await pressButton('Delete');
}

async function pressSettingsRow(title: string) {
  await pressControl('tab', 'Settings');
  await pressButton(title);
}

describe('Library', () => {
  test('acceptance check 1: the first launch shows the empty state with a New project button', async () => {
    await renderApp();

    expect(screen.getByText('No projects yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New project' })).toBeEnabled();
  });

  test('opens New project with the template that was tapped', async () => {
    await renderApp();

    await pressButton('Product launch');

    expect(screen.getByDisplayValue('Product launch')).toBeOnTheScreen();
  });

  test('shows the overdue count, span, progress and edit time on a card', async () => {
    await renderApp({ projects: [KITCHEN] });

    for (const text of ['1 overdue', '1 Feb – 5 Feb 2027', '40%', 'Edited just now']) {
      expect(screen.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen();
    }
  });

  test('searches titles regardless of case and accents', async () => {
    await renderApp({ projects: [KITCHEN, CAFE] });

    await enterText('Search projects', 'CAFE');

    expect(getCardTitles()).toEqual(['Café']);
  });

  test('says when the search matches nothing', async () => {
    await renderApp({ projects: [KITCHEN] });

    await enterText('Search projects', 'garden');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });

  test.each([
    ['Last edited', 'Kitchen (copy)'],
    ['Name', 'Café'],
    ['Start date', 'Kitchen'],
  ])('sorting by %s puts %s first', async (sortLabel, expectedTitle) => {
    const { clock } = await renderApp({ projects: [KITCHEN, CAFE] });
    clock.setTimestamp(clock.getTimestamp() + 1000);
    await runCardAction('Kitchen', 'Duplicate');

    await pressButton('Sort by');
    await pressControl('radio', sortLabel);

    expect(getCardTitles()[0]).toBe(expectedTitle);
  });

  test('keeps a project when its deletion is canceled', async () => {
    await renderApp({ projects: [KITCHEN] });

    await runCardAction('Kitchen', 'Delete');
    await pressButton('Cancel');

    expect(getCardTitles()).toEqual(['Kitchen']);
  });

  test('undoes a deletion from the toast', async () => {
    await renderApp({ projects: [KITCHEN] });
    await deleteProject('Kitchen');
    expect(getCardTitles()).toEqual([]);

    await pressButton('Undo');

    expect(getCardTitles()).toEqual(['Kitchen']);
  });

  test('marks a project whose save failed', async () => {
    const { fileStorage } = await renderApp({ projects: [KITCHEN] });
    fileStorage.setFault(FULL_DISK_FAULT);

    await runCardAction('Kitchen', 'Duplicate');

    expect(screen.getByRole('button', { name: 'Kitchen (copy)' })).toHaveTextContent(/Not saved/);
  });
});

describe('an unreadable project', () => {
  async function renderWithDamagedKitchen() {
    const services = await renderApp({ projects: [KITCHEN, CAFE] });
    services.fileStorage.moveFile('projects/kitchen.json', 'projects/kitchen.bak');
    services.fileStorage.writeText('projects/kitchen.json', '{"title":');
    await restartApp(services);
    return services;
  }

  test('is listed after the projects that load', async () => {
    await renderWithDamagedKitchen();

    expect(getCardTitles()).toEqual(['Café', 'Could not open']);
  });

  test('opens its previous revision as a copy', async () => {
    await renderWithDamagedKitchen();

    await runCardAction('Could not open', 'Open the previous save as a copy');

    expect(screen.getByText('Kitchen (restored)')).toBeOnTheScreen();
  });

  test('is deleted permanently after a confirmation', async () => {
    const { fileStorage } = await renderWithDamagedKitchen();

    await deleteProject('Could not open');

    expect(listProjectIds(fileStorage)).toEqual(['cafe']);
  });
});

describe('Settings', () => {
  test('applies the chosen theme after a restart', async () => {
    const services = await renderApp();
    await pressControl('tab', 'Settings');

    await pressControl('radio', 'Dark');
    await restartApp(services);

    expect(services.systemUi.applyTheme).toHaveBeenLastCalledWith('dark', DARK_COLORS.background);
  });

  test('lists the 21 languages by their own names, and System', async () => {
    await renderApp();

    await pressSettingsRow('Language');

    expect(screen.getAllByRole('radio')).toHaveLength(22);
    expect(screen.getByRole('radio', { name: '日本語' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  test('changes the default date format', async () => {
    await renderApp();

    await pressSettingsRow('Date format');
    await pressControl('radio', '12/31/2027');

    expect(screen.getByRole('button', { name: 'Date format' })).toHaveTextContent(/12\/31\/2027/);
  });

  test('restores a backup on another device', async () => {
    const { sharing } = await renderApp({ projects: [KITCHEN, CAFE] });
    await pressSettingsRow('Back up all projects');
    screen.unmount();
    const { filePicker } = await renderApp();
    filePicker.setNextFile('backup.json', sharing.sharedFiles[0].content);

    await pressSettingsRow('Restore from a backup');
    await pressControl('tab', 'Library');

    expect(getCardTitles().sort()).toEqual(['Café', 'Kitchen']);
  });

  test('restores a project from Recently deleted', async () => {
    await renderApp({ projects: [KITCHEN] });
    await deleteProject('Kitchen');

    await pressSettingsRow('Recently deleted');
    await pressButton('Restore · Kitchen');
    await pressButton('Back');
    await pressControl('tab', 'Library');

    expect(getCardTitles()).toEqual(['Kitchen']);
  });

  test('deletes a project permanently from Recently deleted', async () => {
    const { fileStorage } = await renderApp({ projects: [KITCHEN] });
    await deleteProject('Kitchen');

    await pressSettingsRow('Recently deleted');
    await pressButton('Delete · Kitchen');
    await pressButton('Delete');

    expect(screen.getByText('No deleted projects')).toBeOnTheScreen();
    expect(listProjectIds(fileStorage)).toEqual([]);
  });

  test.each([
    ['Gestures and shortcuts', 'Link two tasks'],
    ['About Spanwise', /^Version \d+\.\d+\.\d+$/],
  ])('opens %s', async (title, expectedText) => {
    await renderApp();

    await pressSettingsRow(title);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
