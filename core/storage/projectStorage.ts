import {
  decodeProjectFile,
  decodeProjectHeader,
  serializeProjectFile,
} from '@/core/formats/projectFile';
import type { ProjectHeader, ReadResult } from '@/types/library.types';
import type { ProjectDocument } from '@/types/project.types';
import type { FileStorage } from '@/types/services.types';

import {
  areRevisionsAbsent,
  deleteRevisions,
  listBaseNames,
  listRevisionPaths,
  readCurrentRevision,
  readPreviousRevision,
  writeRevision,
} from './saveProtocol';

const PROJECT_DIRECTORY = 'projects';

/** Saving a file whose `id` differs from its name would overwrite another project. */
const ID_MISMATCH_RESULT = { ok: false, cause: 'invalidField' } as const;

function getBasePath(projectId: string): string {
  return `${PROJECT_DIRECTORY}/${projectId}`;
}

export function listProjectIds(storage: FileStorage): string[] {
  return listBaseNames(storage, PROJECT_DIRECTORY);
}

export function isProjectAbsent(storage: FileStorage, projectId: string): boolean {
  return areRevisionsAbsent(storage, getBasePath(projectId));
}

export function readProjectHeader(
  storage: FileStorage,
  projectId: string,
): ReadResult<ProjectHeader> {
  const result = readCurrentRevision(storage, getBasePath(projectId), decodeProjectHeader);
  return result.ok && result.value.id !== projectId ? ID_MISMATCH_RESULT : result;
}

export function readProjectDocument(
  storage: FileStorage,
  projectId: string,
): ReadResult<ProjectDocument> {
  const result = readCurrentRevision(storage, getBasePath(projectId), decodeProjectFile);
  return result.ok && result.value.project.id !== projectId ? ID_MISMATCH_RESULT : result;
}

export function readPreviousProjectDocument(
  storage: FileStorage,
  projectId: string,
): ReadResult<ProjectDocument> {
  return readPreviousRevision(storage, getBasePath(projectId), decodeProjectFile);
}

/**
 * Returns the unvalidated text of the current revision, or of another one when that is missing.
 * Returns null when no text can be read.
 */
export function readRawProjectText(storage: FileStorage, projectId: string): string | null {
  try {
    const path = listRevisionPaths(storage, getBasePath(projectId)).pop();
    return path === undefined ? null : storage.readText(path);
  } catch {
    return null;
  }
}

export function writeProjectDocument(storage: FileStorage, document: ProjectDocument): void {
  writeRevision(storage, getBasePath(document.project.id), serializeProjectFile(document));
}

export function deleteProjectFiles(storage: FileStorage, projectId: string): void {
  deleteRevisions(storage, getBasePath(projectId));
}
