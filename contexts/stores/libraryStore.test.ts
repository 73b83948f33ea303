import { MILLISECONDS_PER_DAY } from '@/core/calendar/epochDay';
import { runJob } from '@/core/job';
import { FULL_DISK_FAULT } from '@/test/fakes/createFakeFileStorage';
import {
  createFakeStorageServices,
  type FakeStorageServices,
} from '@/test/fakes/createFakeStorageServices';
import { buildProject } from '@/test/support/projectBuilders';
import {
  buildDocument,
  createServicesWithProjects,
  launchStores,
  patchStoredJson,
  readSavedDocument,
} from '@/test/support/storageFixtures';

import { createLibraryStore } from './libraryStore';

const PROJECT = buildProject({ tasks: [{ id: 'a', durationDays: 5, percentDone: 40 }] });
const OTHER_PROJECT = buildProject({ id: 'other', title: 'Other plan' });
const PROJECT_PATH = 'projects/project.json';

function loadEntries(services: FakeStorageServices) {
  return launchStores(services).library.getState().entries;
}

describe('loading', () => {
  test('keeps the entries when a document is read that matches its entry', () => {
    const { library } = launchStores(createServicesWithProjects(PROJECT, OTHER_PROJECT));
    const { entries } = library.getState();

    library.readDocument('project');

    expect(library.getState().entries).toBe(entries);
  });

  test('adds the entries one by one', () => {
    const library = createLibraryStore(createServicesWithProjects(PROJECT, OTHER_PROJECT));
    const job = library.loadEntries();

    job.next();
    expect(library.getState()).toMatchObject({ isLoading: true, entries: [{ id: 'project' }] });

    runJob(job);
    expect(library.getState()).toMatchObject({
      isLoading: false,
      entries: [{ id: 'project' }, { id: 'other' }],
    });
  });

  test('loads the other projects when one file is truncated', () => {
    const services = createServicesWithProjects(PROJECT, OTHER_PROJECT);
    services.fileStorage.files.set(PROJECT_PATH, '{"format":');

    expect(loadEntries(services)).toMatchObject([
      { id: 'project', status: 'unreadable', cause: 'invalidJson', recoverableTitle: null },
      { id: 'other', status: 'readable' },
    ]);
  });

  test('offers the previous revision when the current one is missing', () => {
    const services = createServicesWithProjects(PROJECT);
    services.fileStorage.moveFile(PROJECT_PATH, 'projects/project.bak');

    expect(loadEntries(services)).toMatchObject([
      { status: 'unreadable', recoverableTitle: 'Test plan' },
    ]);
  });

  test('refuses a file whose id differs from its name', () => {
    const services = createServicesWithProjects(PROJECT);
    patchStoredJson(services, PROJECT_PATH, { id: 'other' });

    expect(loadEntries(services)).toMatchObject([{ id: 'project', status: 'unreadable' }]);
  });

  test('shows no entry for a first save that never completed', () => {
    const services = createFakeStorageServices();
    services.fileStorage.files.set('projects/project.tmp', '{"format":');

    expect(loadEntries(services)).toEqual([]);
  });

  test('marks an entry unreadable once a full read finds damaged tasks', () => {
    const services = createServicesWithProjects(PROJECT);
    patchStoredJson(services, PROJECT_PATH, { tasks: [null] });
    const { library } = launchStores(services);
    expect(library.findEntry('project')?.status).toBe('readable');

    library.readDocument('project');

    expect(library.findEntry('project')).toMatchObject({
      status: 'unreadable',
      cause: 'invalidField',
    });
  });
});

describe('Recently deleted', () => {
  function createServicesWithDeletedProject(elapsedDays: number): FakeStorageServices {
    const services = createServicesWithProjects(PROJECT);
    launchStores(services).actions.deleteProject('project');
    services.clock.setTimestamp(services.clock.getTimestamp() + elapsedDays * MILLISECONDS_PER_DAY);
    return services;
  }

  test('keeps a project until the end of its 30th day', () => {
    expect(loadEntries(createServicesWithDeletedProject(29.99))).toMatchObject([{ id: 'project' }]);
  });

  test('purges a project after 30 days', () => {
    const services = createServicesWithDeletedProject(30);

    expect(loadEntries(services)).toEqual([]);
    expect(services.fileStorage.files.size).toBe(0);
  });

  test.each([
    ['from a newer version', { schemaVersion: 2 }, 'newerVersion'],
    ['with damaged tasks', { tasks: [null] }, 'invalidField'],
  ])('never purges a file %s', (_description, patch, cause) => {
    const services = createServicesWithDeletedProject(365);
    patchStoredJson(services, PROJECT_PATH, patch);
    const expectedFiles = new Map(services.fileStorage.files);

    expect(loadEntries(services)).toMatchObject([{ status: 'unreadable', cause }]);
    expect(services.fileStorage.files).toEqual(expectedFiles);
  });
});

describe('after a save on a full disk', () => {
  const editedDocument = buildDocument({ ...PROJECT, title: 'Edited' });

  function failSave() {
    const services = createServicesWithProjects(PROJECT, OTHER_PROJECT);
    const { library } = launchStores(services);
    services.fileStorage.setFault(FULL_DISK_FAULT);
    library.saveDocument(editedDocument);
    return { services, library };
  }

  test('flags the entry', () => {
    expect(failSave().library.findEntry('project')).toMatchObject({
      title: 'Edited',
      hasSaveFailed: true,
    });
  });

  test('keeps the edit in memory while other projects are read', () => {
    const { library } = failSave();

    library.readDocument('other');

    expect(library.readDocument('project')).toEqual({ ok: true, value: editedDocument });
  });

  test('does not count a failed retry as another failure', () => {
    const { library } = failSave();

    expect(library.retrySaves()).toBe(false);
    expect(library.getState().saveFailureCount).toBe(1);
  });

  test('writes the edit and clears the flag when a retry succeeds', () => {
    const { services, library } = failSave();
    services.fileStorage.setFault(null);

    expect(library.retrySaves()).toBe(true);
    expect(readSavedDocument(services)).toEqual(editedDocument);
    expect(library.findEntry('project')).toMatchObject({ hasSaveFailed: false });
  });

  test('does not write a project again once it is purged', () => {
    const { services, library } = failSave();
    library.purgeProject('project');
    services.fileStorage.setFault(null);

    library.retrySaves();

    expect([...services.fileStorage.files.keys()]).toEqual(['projects/other.json']);
  });
});
