import { parseProjectArchive } from '@/core/formats/backupFile';
import { serializeProjectFile } from '@/core/formats/projectFile';
import { runJob } from '@/core/job';
import { LIMITS } from '@/core/limits';
import {
  createFakeStorageServices,
  type FakeStorageServices,
} from '@/test/fakes/createFakeStorageServices';
import { FULL_DISK_FAULT } from '@/test/fakes/createFakeFileStorage';
import { buildProject } from '@/test/support/projectBuilders';
import { FAULT_MODES, runWithFaultAtEachStep } from '@/test/support/storageFaults';
import {
  buildDocument,
  createServicesWithProjects,
  launchStores,
  readSavedDocument,
  unwrapRead,
} from '@/test/support/storageFixtures';

import { createBackupJob, createRestoreJob } from './backupJobs';

type Stores = ReturnType<typeof launchStores>;

const KITCHEN = buildProject({ id: 'kitchen', title: 'Kitchen', tasks: [{ id: 'a' }] });
const GARDEN = buildProject({ id: 'garden', title: 'Garden' });
const ARCHIVE = [KITCHEN, GARDEN].map((project): unknown =>
  JSON.parse(serializeProjectFile(buildDocument(project))),
);

function runBackup({ library }: Stores) {
  return runJob(createBackupJob(library.listIds(), library.readDocument));
}

function createArchive(stores: Stores): readonly unknown[] {
  const backup = runBackup(stores);
  if (backup.status !== 'created') throw new Error(`Unexpected status "${backup.status}"`);
  return unwrapRead(parseProjectArchive(new TextDecoder().decode(backup.bytes)));
}

function runRestore({ actions }: Stores, archive: readonly unknown[]) {
  return runJob(createRestoreJob(archive, actions.importDocument));
}

function listSavedTitles(services: FakeStorageServices): string[] {
  const { entries } = launchStores(services).library.getState();
  return entries.map((entry) => readSavedDocument(services, entry.id).project.title);
}

describe('backup', () => {
  test('restores identical files on another device', () => {
    const oldDevice = createServicesWithProjects(KITCHEN, GARDEN);
    const newDevice = createFakeStorageServices();

    runRestore(launchStores(newDevice), createArchive(launchStores(oldDevice)));

    expect(newDevice.fileStorage.files).toEqual(oldDevice.fileStorage.files);
  });

  test('includes a project that could not be saved', () => {
    const services = createFakeStorageServices();
    const stores = launchStores(services);
    services.fileStorage.setFault(FULL_DISK_FAULT);
    stores.actions.addProject(KITCHEN);

    expect(createArchive(stores)).toMatchObject([{ title: 'Kitchen' }]);
  });

  test('omits deleted projects', () => {
    const stores = launchStores(createServicesWithProjects(KITCHEN));
    stores.actions.deleteProject('kitchen');

    expect(runBackup(stores)).toEqual({ status: 'empty' });
  });

  test('counts unreadable projects', () => {
    const services = createServicesWithProjects(KITCHEN);
    services.fileStorage.files.set('projects/damaged.json', '{');

    expect(runBackup(launchStores(services))).toMatchObject({
      status: 'created',
      unreadableCount: 1,
    });
  });

  test('is refused when it would be too large to restore', () => {
    const document = buildDocument(KITCHEN, { thumbnail: 'A'.repeat(LIMITS.maxImportBytes / 2) });

    const backup = runJob(createBackupJob(['a', 'b'], () => ({ ok: true, value: document })));

    expect(backup).toEqual({ status: 'tooLarge' });
  });
});

describe('restore', () => {
  test('adds the other projects when one is damaged', () => {
    const result = runRestore(launchStores(createFakeStorageServices()), [
      { ...ARCHIVE[0], tasks: 7 },
      ARCHIVE[1],
    ]);

    expect(result).toEqual({
      importedProjects: [{ projectId: 'garden', outcome: 'added' }],
      unreadableCount: 1,
    });
  });

  test.each(FAULT_MODES)(
    'loses nothing and can be repeated when storage %s at any step',
    (mode) => {
      runWithFaultAtEachStep(mode, (fault) => {
        const services = createServicesWithProjects({ ...KITCHEN, title: 'Kitchen, revised' });
        const stores = launchStores(services);
        services.fileStorage.setFault(fault);
        runRestore(stores, ARCHIVE);

        services.fileStorage.setFault(null);
        runRestore(launchStores(services), ARCHIVE);

        expect(listSavedTitles(services)).toEqual(
          expect.arrayContaining(['Kitchen, revised', 'Kitchen (restored)', 'Garden']),
        );
      });
    },
  );
});
