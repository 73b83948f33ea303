import { createFakeStorageServices } from '@/test/fakes/createFakeStorageServices';
import { buildProject } from '@/test/support/projectBuilders';
import { FAULT_MODES, runWithFaultAtEachStep } from '@/test/support/storageFaults';
import {
  buildDocument,
  createServicesWithProjects,
  launchStores,
  patchStoredJson,
  readSavedDocument,
} from '@/test/support/storageFixtures';

const PROJECT = buildProject({
  tasks: [{ id: 'a', resourceNames: ['Ana'] }, { id: 'b' }],
  links: [['a', 'b']],
});
const PROJECT_PATH = 'projects/project.json';

test('saves a new project at once, with a PNG thumbnail', () => {
  const services = createFakeStorageServices();

  launchStores(services).actions.addProject(PROJECT);

  expect(readSavedDocument(services)).toMatchObject({
    project: PROJECT,
    thumbnail: expect.stringMatching(/^iVBORw0KGgo/),
    createdAt: services.clock.getTimestamp(),
  });
});

describe('duplicateProject', () => {
  test('copies the whole project under a new id and title', () => {
    const services = createServicesWithProjects(PROJECT);

    const copyId = launchStores(services).actions.duplicateProject('project');

    expect(copyId).toBe('id-1');
    expect(readSavedDocument(services, 'id-1').project).toEqual({
      ...PROJECT,
      id: 'id-1',
      title: 'Test plan (copy)',
    });
  });

  test('shortens a 120-character title to fit the suffix', () => {
    const services = createServicesWithProjects({ ...PROJECT, title: 'x'.repeat(120) });

    launchStores(services).actions.duplicateProject('project');

    expect(readSavedDocument(services, 'id-1').project.title).toBe(`${'x'.repeat(113)} (copy)`);
  });
});

describe('deletion', () => {
  test('restores a deleted project as it was, after a restart', () => {
    const services = createServicesWithProjects(PROJECT);
    launchStores(services).actions.deleteProject('project');
    expect(readSavedDocument(services).deletedAt).toBe(services.clock.getTimestamp());

    launchStores(services).actions.restoreProject('project');

    expect(readSavedDocument(services)).toEqual(buildDocument(PROJECT));
  });

  test.each(FAULT_MODES)(
    'keeps the project when storage %s at any step of delete and restore',
    (mode) => {
      runWithFaultAtEachStep(mode, (fault) => {
        const services = createServicesWithProjects(PROJECT);
        const { actions } = launchStores(services);
        services.fileStorage.setFault(fault);

        actions.deleteProject('project');
        actions.restoreProject('project');

        services.fileStorage.setFault(null);
        expect(readSavedDocument(services).project).toEqual(PROJECT);
      });
    },
  );

  test('reports a failed purge and keeps the entry', () => {
    const services = createServicesWithProjects(PROJECT);
    const { library, actions, showToast } = launchStores(services);
    services.fileStorage.setFault((step) => step.operation === 'delete');

    actions.purgeProject('project');

    expect(showToast).toHaveBeenCalledWith({ message: 'Could not delete this project' });
    expect(library.getState().entries).toHaveLength(1);
  });
});

describe('an unreadable project', () => {
  function launchWithNewerFile() {
    const services = createServicesWithProjects(PROJECT, PROJECT);
    patchStoredJson(services, PROJECT_PATH, { schemaVersion: 2 });
    return { services, ...launchStores(services) };
  }

  test('is changed by no action other than a purge', () => {
    const { services, actions } = launchWithNewerFile();
    const expectedFiles = Object.fromEntries(services.fileStorage.files);

    actions.duplicateProject('project');
    actions.deleteProject('project');
    actions.restoreProject('project');
    actions.recoverProject('project');
    actions.importDocument(buildDocument(PROJECT));

    expect(Object.fromEntries(services.fileStorage.files)).toMatchObject(expectedFiles);
  });

  test('is recovered from its previous revision as a copy', () => {
    const { services, actions } = launchWithNewerFile();

    actions.recoverProject('project');

    expect(readSavedDocument(services, 'id-1').project).toEqual({
      ...PROJECT,
      id: 'id-1',
      title: 'Test plan (restored)',
    });
  });

  test('is purged with all of its revisions', () => {
    const { services, actions } = launchWithNewerFile();

    actions.purgeProject('project');

    expect(services.fileStorage.files.size).toBe(0);
  });
});

describe('importDocument', () => {
  test('skips a project whose content is already in the Library', () => {
    const services = createServicesWithProjects(PROJECT);

    const result = launchStores(services).actions.importDocument(
      buildDocument(PROJECT, { updatedAt: 1 }),
    );

    expect(result).toEqual({ projectId: 'project', outcome: 'unchanged' });
    expect([...services.fileStorage.files.keys()]).toEqual([PROJECT_PATH]);
  });

  test('keeps both projects when the id belongs to different content', () => {
    const services = createServicesWithProjects(PROJECT);

    const result = launchStores(services).actions.importDocument(
      buildDocument({ ...PROJECT, links: [] }),
    );

    expect(result).toEqual({ projectId: 'id-1', outcome: 'copied' });
    expect(readSavedDocument(services).project).toEqual(PROJECT);
    expect(readSavedDocument(services, 'id-1').project).toMatchObject({
      title: 'Test plan (restored)',
      links: [],
    });
  });

  test('takes an identical project out of Recently deleted', () => {
    const services = createServicesWithProjects(PROJECT);
    const { actions } = launchStores(services);
    actions.deleteProject('project');

    expect(actions.importDocument(buildDocument(PROJECT)).outcome).toBe('added');
    expect(readSavedDocument(services).deletedAt).toBeNull();
  });

  test('adds a file that is marked as deleted to the Library', () => {
    const services = createFakeStorageServices();

    launchStores(services).actions.importDocument(buildDocument(PROJECT, { deletedAt: 1 }));

    expect(readSavedDocument(services).deletedAt).toBeNull();
  });
});
