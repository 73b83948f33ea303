import isDeepEqual from 'fast-deep-equal';

import type { Job } from '@/core/job';
import {
  createProjectEntry,
  createUnreadableEntry,
  loadLibraryEntry,
} from '@/core/storage/libraryEntries';
import { getProjectHeader } from '@/core/storage/projectDocument';
import {
  deleteProjectFiles,
  isProjectAbsent,
  listProjectIds,
  readProjectDocument,
  writeProjectDocument,
} from '@/core/storage/projectStorage';
import { tryOperation } from '@/core/storage/tryOperation';
import type { LibraryEntry, LibraryState, ReadResult } from '@/types/library.types';
import type { ProjectDocument } from '@/types/project.types';
import type { Services } from '@/types/services.types';
import { createStore, type ReadonlyStore } from '@/utils/createStore';

/**
 * The only writer of project files. A changed document is staged in memory until a save succeeds,
 * and every read returns the staged document in preference to the file.
 */
export interface LibraryStore extends ReadonlyStore<LibraryState> {
  /** Adds the entries one by one. Throws when the directory cannot be listed. */
  readonly loadEntries: () => Job<void>;
  readonly findEntry: (projectId: string) => LibraryEntry | undefined;
  /** Includes projects whose entries have not loaded yet. Throws on an I/O error. */
  readonly listIds: () => string[];
  readonly isIdAvailable: (projectId: string) => boolean;
  /** Validates the whole file, and updates its entry with the result. */
  readonly readDocument: (projectId: string) => ReadResult<ProjectDocument>;
  readonly stageDocument: (document: ProjectDocument) => void;
  readonly saveDocument: (document: ProjectDocument) => void;
  readonly saveStagedDocuments: () => void;
  /** Saves without counting a failure. Returns true when every file is up to date. */
  readonly retrySaves: () => boolean;
  /** Returns false after an I/O error. */
  readonly purgeProject: (projectId: string) => boolean;
}

export function createLibraryStore({
  fileStorage,
  clock,
}: Pick<Services, 'fileStorage' | 'clock'>): LibraryStore {
  const { getState, setState, subscribe } = createStore<LibraryState>({
    entries: [],
    isLoading: true,
    saveFailureCount: 0,
  });
  const stagedDocuments = new Map<string, ProjectDocument>();
  /** The document that was last read or written, which reopens without parsing. */
  let cachedDocument: ProjectDocument | undefined;

  function findEntry(projectId: string): LibraryEntry | undefined {
    return getState().entries.find((entry) => entry.id === projectId);
  }

  function setEntry(projectId: string, entry: LibraryEntry | null): void {
    if (entry && isDeepEqual(entry, findEntry(projectId))) return;
    const otherEntries = getState().entries.filter((other) => other.id !== projectId);
    setState({ ...getState(), entries: entry ? [...otherEntries, entry] : otherEntries });
  }

  function* loadEntries(): Job<void> {
    const projectIds = listProjectIds(fileStorage);
    for (const [index, projectId] of projectIds.entries()) {
      if (findEntry(projectId)) continue;
      setEntry(projectId, loadLibraryEntry(fileStorage, projectId, clock.getTimestamp()));
      yield (index + 1) / projectIds.length;
    }
    setState({ ...getState(), isLoading: false });
  }

  function readDocument(projectId: string): ReadResult<ProjectDocument> {
    const document = stagedDocuments.get(projectId) ?? cachedDocument;
    if (document?.project.id === projectId) return { ok: true, value: document };

    const result = readProjectDocument(fileStorage, projectId);
    if (result.ok) {
      cachedDocument = result.value;
      setEntry(projectId, createProjectEntry(getProjectHeader(result.value)));
    } else {
      setEntry(projectId, createUnreadableEntry(fileStorage, projectId, result.cause));
    }
    return result;
  }

  function stageDocument(document: ProjectDocument): void {
    stagedDocuments.set(document.project.id, document);
  }

  function writeDocument(document: ProjectDocument): boolean {
    const projectId = document.project.id;
    const isSaved = tryOperation(() => writeProjectDocument(fileStorage, document));
    if (isSaved) stagedDocuments.delete(projectId);
    else stageDocument(document);
    cachedDocument = document;
    setEntry(projectId, {
      ...createProjectEntry(getProjectHeader(document)),
      hasSaveFailed: !isSaved,
    });
    return isSaved;
  }

  function saveDocument(document: ProjectDocument): void {
    if (writeDocument(document)) return;
    setState({ ...getState(), saveFailureCount: getState().saveFailureCount + 1 });
  }

  function saveStagedDocuments(): void {
    for (const document of stagedDocuments.values()) saveDocument(document);
  }

  function retrySaves(): boolean {
    for (const document of stagedDocuments.values()) writeDocument(document);
    return stagedDocuments.size === 0;
  }

  function purgeProject(projectId: string): boolean {
    if (!tryOperation(() => deleteProjectFiles(fileStorage, projectId))) return false;
    stagedDocuments.delete(projectId);
    cachedDocument = undefined;
    setEntry(projectId, null);
    return true;
  }

  return {
    getState,
    subscribe,
    loadEntries,
    findEntry,
    listIds: () => [...new Set([...listProjectIds(fileStorage), ...stagedDocuments.keys()])],
    isIdAvailable: (projectId) => !findEntry(projectId) && isProjectAbsent(fileStorage, projectId),
    readDocument,
    stageDocument,
    saveDocument,
    saveStagedDocuments,
    retrySaves,
    purgeProject,
  };
}
