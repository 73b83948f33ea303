import { fireEvent, screen } from '@testing-library/react-native';

import { readSettings } from '@/core/storage/settingsStorage';
import { FULL_DISK_FAULT } from '@/test/fakes/createFakeFileStorage';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { openPlan, submitText, tapTask } from '@/test/support/editorActions';
import { buildProject } from '@/test/support/projectBuilders';
import { renderApp, renderEditor } from '@/test/support/renderApp';
import {
  advanceTime,
  changeAppState,
  enterText,
  pressButton,
  pressControl,
  pressText,
} from '@/test/support/screenActions';
import { patchStoredJson, readSavedDocument, unwrapRead } from '@/test/support/storageFixtures';

const PROJECT = buildProject({ title: 'Kitchen', tasks: [{ id: 'Paint' }] });
const SAVE_FAILED_PATTERN = /^Could not save your changes/;

async function duplicateProject() {
  await pressButton('More actions for Kitchen');
  await pressButton('Duplicate');
}

async function addPerson(name: string) {
  await pressControl('tab', 'Resources');
  await pressButton('Add person');
  await submitText('Person’s name', name);
}

test.each(['inactive', 'background'] as const)(
  'saves an edit at once in the %s state',
  async (status) => {
    const services = await renderEditor(PROJECT);
    await pressButton('Add task');
    await enterText('Task name', 'Tile');
    fireEvent(screen.getByLabelText('Task name'), 'submitEditing');
    expect(readSavedDocument(services).project.tasks).toHaveLength(1);

    await changeAppState(status);

    expect(readSavedDocument(services).project.tasks).toHaveLength(2);
  },
);

test('keeps edits from the Resources tab and the editor, made in turn', async () => {
  const services = await renderApp({ projects: [PROJECT] });

  await addPerson('Ana');
  await pressControl('tab', 'Library');
  await pressButton('Kitchen');
  await pressButton('Add task');
  await submitText('Task name', 'Tile');
  await pressButton('Back');
  await addPerson('Chen');

  expect(readSavedDocument(services).project).toMatchObject({
    tasks: [{ name: 'Paint' }, { name: 'Tile' }],
    resources: [{ name: 'Ana' }, { name: 'Chen' }],
  });
});

describe('an import whose file arrives late', () => {
  const PICK_DELAY_MS = 5000;

  async function pickDelayedFile({ filePicker }: FakeServices) {
    filePicker.setNextFile('Garden.csv', 'Name,Duration\nDig,2');
    const file = await filePicker.pickFile();
    jest
      .spyOn(filePicker, 'pickFile')
      .mockReturnValue(new Promise((resolve) => setTimeout(() => resolve(file), PICK_DELAY_MS)));
    await pressButton('Import');
    await pressButton(/^CSV or Excel file/);
  }

  test('replaces an editor that was opened meanwhile', async () => {
    await pickDelayedFile(await renderApp({ projects: [PROJECT] }));
    await pressButton('Kitchen');
    await advanceTime(PICK_DELAY_MS);
    await pressButton('Import 1 task');

    await pressButton('Back');

    expect(screen.getByText('2 projects')).toBeOnTheScreen();
  });

  test('is saved to a project that was closed meanwhile', async () => {
    const services = await openPlan({ tasks: [] });
    await pickDelayedFile(services);
    await pressButton('Close');
    await pressButton('Back');
    await advanceTime(PICK_DELAY_MS);

    await pressButton('Import 1 task');

    expect(readSavedDocument(services).project.tasks).toMatchObject([{ name: 'Dig' }]);
  });
});

test('removes the toast that offers Unlink when its project closes', async () => {
  await openPlan({ tasks: [{ id: 'A' }, { id: 'B' }], links: [['A', 'B']] });
  await tapTask('B');
  await pressButton('−1 day');
  const toast = screen.getByText('B can’t start before A ends.');

  await pressButton('Back');

  expect(toast).not.toBeOnTheScreen();
});

describe('a save on a full disk', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({ projects: [PROJECT] });
    services.fileStorage.setFault(FULL_DISK_FAULT);
  });

  test('is written by Retry once there is space', async () => {
    await duplicateProject();
    services.fileStorage.setFault(null);

    await pressButton('Retry');

    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
    expect(readSavedDocument(services, 'id-1').project.title).toBe('Kitchen (copy)');
  });

  test('is reported again when Retry fails', async () => {
    await duplicateProject();

    await pressButton('Retry');

    expect(screen.getByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();
  });

  test('stays reported on another screen', async () => {
    await duplicateProject();

    await pressControl('tab', 'Settings');

    expect(screen.getByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();
  });

  test('is retried automatically until it succeeds', async () => {
    await duplicateProject();
    await advanceTime(30_000);
    const card = screen.getByRole('button', { name: 'Kitchen (copy)' });
    expect(card).toHaveTextContent(/Not saved/);

    services.fileStorage.setFault(null);
    await advanceTime(10_000);

    expect(card).not.toHaveTextContent(/Not saved/);
  });

  test('of the settings is reported, and retried on leaving the foreground', async () => {
    await pressControl('tab', 'Settings');
    await pressControl('radio', 'Dark');
    expect(screen.getByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();

    services.fileStorage.setFault(null);
    await changeAppState('background');

    expect(unwrapRead(readSettings(services.fileStorage)).theme).toBe('dark');
  });
});

describe('launch', () => {
  test('reports unreadable settings and shows the projects', async () => {
    const services = createFakeServices();
    services.fileStorage.files.set('settings.json', '{');

    await renderApp({ services, projects: [PROJECT] });

    expect(screen.getByText(/^Could not read your settings/)).toBeOnTheScreen();
    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  });

  test('loads the projects once their directory can be listed', async () => {
    const services = createFakeServices();
    services.fileStorage.setFault((step) => step.operation === 'list');
    await renderApp({ services, projects: [PROJECT] });
    expect(screen.getByText('Could not read your projects')).toBeOnTheScreen();

    services.fileStorage.setFault(null);
    await advanceTime(2000);

    expect(screen.getByText('Kitchen')).toBeOnTheScreen();
  });
});

test('a project with damaged tasks becomes a "Could not open" card when it is tapped', async () => {
  const services = await renderApp({ projects: [PROJECT] });
  patchStoredJson(services, 'projects/project.json', { tasks: [null] });

  await pressText('Kitchen');

  expect(screen.getByRole('button', { name: 'Could not open' })).toBeOnTheScreen();
});

test('Retry opens a project after a temporary read error', async () => {
  const { fileStorage } = await renderApp({ projects: [PROJECT] });
  fileStorage.setFault((step) => step.operation === 'read');
  await pressText('Kitchen');
  fileStorage.setFault(null);
  await pressButton('Could not open');

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: 'Add task' })).toBeOnTheScreen();
});
