import { fireEvent, screen } from '@testing-library/react-native';

import { parseProjectFile } from '@/core/formats/projectFile';
import { LIMITS } from '@/core/limits';
import { readSettings } from '@/core/storage/settingsStorage';
import { FULL_DISK_FAULT } from '@/test/fakes/createFakeFileStorage';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { submitText } from '@/test/support/editorActions';
import { buildProject } from '@/test/support/projectBuilders';
import { renderApp, renderEditor, restartApp } from '@/test/support/renderApp';
import {
  advanceTime,
  changeAppState,
  enterText,
  pressButton,
  pressControl,
  pressText,
} from '@/test/support/screenActions';
import {
  patchStoredJson,
  readSavedDocument,
  readVersion1Fixture,
  unwrapRead,
} from '@/test/support/storageHelpers';

const PROJECT = buildProject({ title: 'Kitchen', tasks: [{ id: 'Paint' }] });
const SAVE_FAILED_PATTERN = /^Could not save your changes/;

async function runProjectAction(label: string) {
  await pressButton('More actions for Kitchen');
  await pressButton(label);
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

describe('a save on a full disk', () => {
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp({ projects: [PROJECT] });
    services.fileStorage.setFault(FULL_DISK_FAULT);
  });

  test('is written by Retry once there is space', async () => {
    await runProjectAction('Duplicate');
    services.fileStorage.setFault(null);

    await pressButton('Retry');

    expect(screen.getByText('Changes saved')).toBeOnTheScreen();
    expect(readSavedDocument(services, 'id-1').project.title).toBe('Kitchen (copy)');
  });

  test('is reported again when Retry fails', async () => {
    await runProjectAction('Duplicate');

    await pressButton('Retry');

    expect(screen.getByText(SAVE_FAILED_PATTERN)).toBeOnTheScreen();
  });

  test('is retried automatically until it succeeds', async () => {
    await runProjectAction('Duplicate');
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

describe('sharing', () => {
  test('sends the whole project under its title and the date', async () => {
    const { sharing } = await renderApp({ projects: [PROJECT] });

    await runProjectAction('Share project file');

    const [{ fileName, content }] = sharing.sharedFiles;
    expect(fileName).toBe('Kitchen 2027-03-01.json');
    expect(unwrapRead(parseProjectFile(String(content))).project).toEqual(PROJECT);
  });

  test('sends an unreadable file as it is', async () => {
    const services = createFakeServices();
    services.fileStorage.files.set('projects/damaged.json', '{"title":"Kit');
    await renderApp({ services });

    await pressButton('Could not open');
    await pressButton('Share project file');

    expect(services.sharing.sharedFiles).toMatchObject([{ content: '{"title":"Kit' }]);
  });

  test('when unavailable, says so and keeps the file until the next launch', async () => {
    const services = await renderApp({ projects: [PROJECT] });
    services.sharing.setAvailable(false);

    await runProjectAction('Share project file');
    expect(screen.getByText('Sharing is not available on this device')).toBeOnTheScreen();
    expect([...services.exportCache.files.keys()]).toEqual(['Kitchen 2027-03-01.json']);

    await restartApp(services);
    expect(services.exportCache.files.size).toBe(0);
  });

  test('reports a share sheet that fails to open', async () => {
    const { sharing } = await renderApp({ projects: [PROJECT] });
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('No view controller'));

    await runProjectAction('Share project file');

    expect(screen.getByText('Could not share the file')).toBeOnTheScreen();
  });
});

describe('restoring a backup', () => {
  const BACKUP_TEXT = readVersion1Fixture('backup');
  let services: FakeServices;

  beforeEach(async () => {
    services = await renderApp();
    await pressControl('tab', 'Settings');
  });

  async function restoreFile(text: string, byteCount?: number) {
    services.filePicker.setNextFile('backup.json', text, byteCount);
    await pressText('Restore from a backup');
  }

  test.each([
    ['a version 1 backup', BACKUP_TEXT, '2 projects restored'],
    ['a project file', readVersion1Fixture('project'), '1 project restored'],
    ['a truncated file', BACKUP_TEXT.slice(0, 900), /^This file is damaged/],
    [
      'a damaged project',
      BACKUP_TEXT.replace('Weekend market', ''),
      '1 project restored · 1 project could not be opened and was left out',
    ],
    ['a newer version', '{"format":"spanwise-backup","schemaVersion":2}', /^Update Spanwise/],
  ])('reports the result for %s', async (_description, text, expectedMessage) => {
    await restoreFile(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('adds nothing the second time', async () => {
    await restoreFile(BACKUP_TEXT);
    await restoreFile(BACKUP_TEXT);

    expect(screen.getByText(/already in your Library$/)).toBeOnTheScreen();
  });

  test('names the size limit', async () => {
    await restoreFile(BACKUP_TEXT, LIMITS.maxImportBytes + 1);

    expect(screen.getByText('This file is larger than 50 MB')).toBeOnTheScreen();
    expect(services.fileStorage.files.size).toBe(0);
  });

  test('reports a failure of the file picker', async () => {
    services.filePicker.failNextPick();

    await pressText('Restore from a backup');

    expect(screen.getByText('Could not read the file')).toBeOnTheScreen();
  });
});
