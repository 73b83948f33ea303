import type {
  LibraryEntry,
  ProjectEntry,
  ProjectHeader,
  ReadErrorCause,
  UnreadableEntry,
} from '@/types/library.types';
import type { Timestamp } from '@/types/project.types';
import type { FileStorage } from '@/types/services.types';

import {
  deleteProjectFiles,
  isProjectAbsent,
  readPreviousProjectDocument,
  readProjectDocument,
  readProjectHeader,
} from './projectStorage';
import { getRemainingRetentionDays } from './retention';
import { tryOperation } from './tryOperation';

export function createProjectEntry(header: ProjectHeader): ProjectEntry {
  return { ...header, status: 'readable', hasSaveFailed: false };
}

export function createUnreadableEntry(
  storage: FileStorage,
  projectId: string,
  cause: ReadErrorCause,
): UnreadableEntry {
  const previous = readPreviousProjectDocument(storage, projectId);
  const recoverableTitle = previous.ok ? previous.value.project.title : null;
  return { status: 'unreadable', id: projectId, cause, recoverableTitle };
}

function hasExpired({ deletedAt }: ProjectHeader, now: Timestamp): boolean {
  return deletedAt !== null && getRemainingRetentionDays(deletedAt, now) === 0;
}

/**
 * Reads one entry at launch. Returns null when no file remains: the project had expired from
 * Recently deleted and is now purged, or its first save never completed.
 */
export function loadLibraryEntry(
  storage: FileStorage,
  projectId: string,
  now: Timestamp,
): LibraryEntry | null {
  const header = readProjectHeader(storage, projectId);
  if (!header.ok) {
    if (isProjectAbsent(storage, projectId)) return null;
    return createUnreadableEntry(storage, projectId, header.cause);
  }
  if (hasExpired(header.value, now)) {
    const document = readProjectDocument(storage, projectId);
    if (!document.ok) return createUnreadableEntry(storage, projectId, document.cause);
    if (tryOperation(() => deleteProjectFiles(storage, projectId))) return null;
  }
  return createProjectEntry(header.value);
}
