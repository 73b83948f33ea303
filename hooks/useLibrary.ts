import { useSyncExternalStore } from 'react';

import type { ProjectEntry, UnreadableEntry } from '@/types/library.types';

import { useLibraryStore } from './useLibraryStore';

/** The lists are unsorted, and grow while `isLoading` is true. */
interface LibraryContents {
  readonly projects: readonly ProjectEntry[];
  readonly deletedProjects: readonly ProjectEntry[];
  readonly unreadableProjects: readonly UnreadableEntry[];
  readonly isLoading: boolean;
}

export function useLibrary(): LibraryContents {
  const library = useLibraryStore();
  const { entries, isLoading } = useSyncExternalStore(library.subscribe, library.getState);
  const readableEntries = entries.filter((entry) => entry.status === 'readable');
  return {
    projects: readableEntries.filter((entry) => entry.deletedAt === null),
    deletedProjects: readableEntries.filter((entry) => entry.deletedAt !== null),
    unreadableProjects: entries.filter((entry) => entry.status === 'unreadable'),
    isLoading,
  };
}
