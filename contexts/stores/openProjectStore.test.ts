import { renderThumbnail } from '@/core/chart/thumbnail';
import { shiftTasks } from '@/core/edits/dateEdits';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { FULL_DISK_FAULT } from '@/test/fakes/createFakeFileStorage';
import type { FakeStorageServices } from '@/test/fakes/createFakeStorageServices';
import { buildProject, unwrapEdit } from '@/test/support/projectBuilders';
import {
  createServicesWithProjects,
  launchStores,
  readSavedDocument,
} from '@/test/support/storageFixtures';

import type { LibraryActions } from './libraryActions';
import type { OpenProjectStore } from './openProjectStore';

const PROJECT = buildProject({ tasks: [{ id: 'a' }, { id: 'b' }] });

let services: FakeStorageServices;
let editor: OpenProjectStore;
let actions: LibraryActions;

beforeEach(() => {
  jest.useFakeTimers();
  services = createServicesWithProjects(PROJECT, buildProject({ id: 'other' }));
  ({ editor, actions } = launchStores(services));
  editor.openProject('project');
});

afterEach(() => jest.clearAllTimers());

function renameProject(title: string): void {
  editor.commitProject({ ...editor.getState().project, title });
}

function shiftFirstTask(): void {
  editor.commitProject(
    unwrapEdit(shiftTasks(editor.getState().project, { taskIds: ['a'], dayCount: 1 })),
  );
}

function readSavedTitle(): string {
  return readSavedDocument(services).project.title;
}

describe('saving', () => {
  test('waits for 500 ms without an edit', () => {
    renameProject('First');
    jest.advanceTimersByTime(400);
    renameProject('Second');
    jest.advanceTimersByTime(499);
    expect(readSavedTitle()).toBe('Test plan');

    jest.advanceTimersByTime(1);
    expect(readSavedTitle()).toBe('Second');
  });

  test('waits at most 5 seconds while edits continue', () => {
    for (let editCount = 1; editCount <= 20; editCount++) {
      renameProject(`Edit ${editCount}`);
      jest.advanceTimersByTime(250);
    }

    expect(readSavedTitle()).toBe('Edit 20');
  });

  test('is immediate on close', () => {
    renameProject('Edited');

    editor.closeProject();

    expect(readSavedTitle()).toBe('Edited');
  });

  test('is immediate when another project opens', () => {
    renameProject('Edited');

    editor.openProject('other');

    expect(readSavedTitle()).toBe('Edited');
  });

  test('writes nothing for a selection or an edit that changes nothing', () => {
    const expectedFiles = new Map(services.fileStorage.files);

    editor.updateViewState({ selectedTaskIds: new Set(['a']) });
    editor.commitProject(editor.getState().project);
    editor.closeProject();

    expect(services.fileStorage.files).toEqual(expectedFiles);
  });

  test('sets updatedAt for an edit', () => {
    services.clock.setTimestamp(5000);

    renameProject('Edited');
    editor.closeProject();

    expect(readSavedDocument(services).updatedAt).toBe(5000);
  });

  test('stores the zoom without changing updatedAt', () => {
    const { updatedAt } = readSavedDocument(services);

    editor.updateViewState({ dayWidth: 32 });
    editor.closeProject();

    expect(readSavedDocument(services)).toMatchObject({ updatedAt, viewState: { dayWidth: 32 } });
  });

  test('reopens an edit that could not be saved', () => {
    services.fileStorage.setFault(FULL_DISK_FAULT);
    renameProject('Edited');

    editor.openProject('other');
    editor.openProject('project');

    expect(editor.getState().project.title).toBe('Edited');
  });
});

describe('thumbnail', () => {
  test('changes once every 10 seconds while editing', () => {
    const thumbnails = new Set<string>();
    for (let second = 0; second < 25; second++) {
      shiftFirstTask();
      jest.advanceTimersByTime(1000);
      thumbnails.add(readSavedDocument(services).thumbnail);
    }

    expect([...thumbnails]).toEqual(['', expect.any(String), expect.any(String)]);
  });

  test('is current after closing', () => {
    shiftFirstTask();

    editor.closeProject();

    expect(readSavedDocument(services).thumbnail).toBe(renderThumbnail(editor.getState().schedule));
  });
});

describe('history', () => {
  test('saves an undo', () => {
    renameProject('Edited');
    editor.flushChanges();

    editor.undo();
    editor.closeProject();

    expect(readSavedTitle()).toBe('Test plan');
  });

  test('keeps the zoom through an undo', () => {
    renameProject('Edited');
    editor.updateViewState({ dayWidth: 32 });

    editor.undo();

    expect(editor.getState()).toMatchObject({
      canUndo: false,
      canRedo: true,
      viewState: { dayWidth: 32 },
    });
  });

  test('deselects a task that a redo deletes', () => {
    editor.commitProject({ ...PROJECT, tasks: PROJECT.tasks.slice(1) });
    editor.undo();
    editor.updateViewState({ selectedTaskIds: new Set(['a', 'b']) });

    editor.redo();

    expect(editor.getState().viewState.selectedTaskIds).toEqual(new Set(['b']));
  });

  test('deselects a task that an edit moves out of the filter', () => {
    const dateWindow = { start: PROJECT.startDate, end: PROJECT.startDate };
    const filter = { ...EMPTY_FILTER, dateWindow };
    editor.updateViewState({ filter, selectedTaskIds: new Set(['a', 'b']) });

    shiftFirstTask();

    expect(editor.getState().viewState.selectedTaskIds).toEqual(new Set(['b']));
  });

  test('is kept when the open project is opened again', () => {
    renameProject('Edited');

    editor.openProject('project');

    expect(editor.getState().canUndo).toBe(true);
  });

  test('is cleared by closing', () => {
    renameProject('Edited');

    editor.closeProject();
    editor.openProject('project');

    expect(editor.getState()).toMatchObject({ canUndo: false, project: { title: 'Edited' } });
  });
});

test('keeps a closed project readable and ignores edits to it', () => {
  editor.closeProject();

  renameProject('Edited');

  expect(editor.getOpenProjectId()).toBeNull();
  expect(editor.getState().project.title).toBe('Test plan');
});

test('keeps the open project when another one is unreadable', () => {
  services.fileStorage.files.set('projects/other.json', '{');

  expect(editor.openProject('other')).toBe(false);
  expect(editor.getOpenProjectId()).toBe('project');
});

describe('a Library action on the open project', () => {
  test('duplicates its unsaved edit', () => {
    renameProject('Edited');

    actions.duplicateProject('project');

    expect(readSavedDocument(services, 'id-1').project.title).toBe('Edited (copy)');
  });

  test('deletes it with its unsaved edit, and no timer restores it', () => {
    renameProject('Edited');

    actions.deleteProject('project');
    jest.runAllTimers();

    expect(editor.getOpenProjectId()).toBeNull();
    expect(readSavedDocument(services)).toMatchObject({
      project: { title: 'Edited' },
      deletedAt: services.clock.getTimestamp(),
    });
  });
});

test('a task that the filter hides cannot be selected', () => {
  editor.updateViewState({ filter: { ...EMPTY_FILTER, nameQuery: 'b' } });

  editor.updateViewState({ selectedTaskIds: new Set(['a']) });

  expect(editor.getState().viewState.selectedTaskIds.size).toBe(0);
});
