import { screen } from '@testing-library/react-native';

import { parseProjectFile } from '@/core/formats/projectFile';
import { LIMITS } from '@/core/limits';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { buildProject } from '@/test/support/projectBuilders';
import { renderApp, restartApp } from '@/test/support/renderApp';
import { pressButton, pressControl, pressText } from '@/test/support/screenActions';
import { readVersion1Fixture, unwrapRead } from '@/test/support/storageFixtures';

const PROJECT = buildProject({ title: 'Kitchen', tasks: [{ id: 'Paint' }] });

async function shareProjectFile() {
  await pressButton('More actions for Kitchen');
  await pressButton('Share project file');
}

describe('sharing', () => {
  test('sends the whole project under its title and the date', async () => {
    const { sharing } = await renderApp({ projects: [PROJECT] });

    await shareProjectFile();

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

    await shareProjectFile();
    expect(screen.getByText('Sharing is not available on this device')).toBeOnTheScreen();
    expect([...services.exportCache.files.keys()]).toEqual(['Kitchen 2027-03-01.json']);

    await restartApp(services);
    expect(services.exportCache.files.size).toBe(0);
  });

  test('reports a share sheet that fails to open', async () => {
    const { sharing } = await renderApp({ projects: [PROJECT] });
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('No view controller'));

    await shareProjectFile();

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
