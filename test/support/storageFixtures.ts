import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createLibraryActions } from '@/contexts/stores/libraryActions';
import { createLibraryStore } from '@/contexts/stores/libraryStore';
import { createOpenProjectStore } from '@/contexts/stores/openProjectStore';
import { DEFAULT_STORED_VIEW_STATE } from '@/core/defaults';
import { runJob } from '@/core/job';
import { readProjectDocument, writeProjectDocument } from '@/core/storage/projectStorage';
import { getI18n } from '@/locales/i18n';
import {
  createFakeStorageServices,
  type FakeStorageServices,
} from '@/test/fakes/createFakeStorageServices';
import type { ReadResult } from '@/types/library.types';
import type { Project, ProjectDocument } from '@/types/project.types';

export function readVersion1Fixture(name: 'project' | 'settings' | 'backup'): string {
  return readFileSync(path.join(__dirname, '../fixtures/v1', `${name}.json`), 'utf8');
}

export function unwrapRead<Value>(result: ReadResult<Value>): Value {
  if (!result.ok) throw new Error(`Expected a successful read, received "${result.cause}"`);
  return result.value;
}

export function buildDocument(
  project: Project,
  fields: Partial<ProjectDocument> = {},
): ProjectDocument {
  const timestamps = { createdAt: 1000, updatedAt: 2000, deletedAt: null };
  return { project, viewState: DEFAULT_STORED_VIEW_STATE, thumbnail: '', ...timestamps, ...fields };
}

export function createServicesWithProjects(...projects: Project[]): FakeStorageServices {
  const services = createFakeStorageServices();
  for (const project of projects)
    writeProjectDocument(services.fileStorage, buildDocument(project));
  return services;
}

export function readSavedDocument(
  services: FakeStorageServices,
  projectId = 'project',
): ProjectDocument {
  return unwrapRead(readProjectDocument(services.fileStorage, projectId));
}

/** Overwrites top-level fields of a stored JSON file. */
export function patchStoredJson(
  { fileStorage }: FakeStorageServices,
  filePath: string,
  patch: object,
) {
  const json = JSON.parse(fileStorage.readText(filePath));
  fileStorage.writeText(filePath, JSON.stringify({ ...json, ...patch }));
}

/** Creates and loads the stores as a launch of the app does, without React. */
export function launchStores(services: FakeStorageServices) {
  const library = createLibraryStore(services);
  const showToast = jest.fn();
  const actions = createLibraryActions({ library, services, showToast, t: getI18n('en').t });
  const editor = createOpenProjectStore(library, services.clock);
  runJob(library.loadEntries());
  return { library, actions, editor, showToast };
}
