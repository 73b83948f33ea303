import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useLibrary } from '@/hooks/useLibrary';
import { useOpenProjectId } from '@/hooks/useOpenProjectId';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useSettings } from '@/hooks/useSettings';
import type { ProjectEntry } from '@/types/library.types';

interface SelectedProject {
  readonly status: 'loading' | 'noProject' | 'open';
  /** The most recently edited project is first. */
  readonly entries: readonly ProjectEntry[];
  readonly selectedEntry: ProjectEntry | undefined;
}

/** While the screen is focused, keeps the last opened project open, or else the last edited. */
export function useSelectedProject(): SelectedProject {
  const { projects, isLoading } = useLibrary();
  const { lastOpenedProjectId } = useSettings().settings;
  const { openProject } = useProjectActions();
  const openProjectId = useOpenProjectId();
  const entries = [...projects].sort((first, second) => second.updatedAt - first.updatedAt);
  const fallbackEntry = isLoading ? undefined : entries.at(0);
  const selectedEntry = entries.find(({ id }) => id === lastOpenedProjectId) ?? fallbackEntry;
  const selectedId = selectedEntry?.id;

  useFocusEffect(
    useCallback(() => {
      // A project that fails to open leaves `projects`, so the selection moves on to the next.
      if (selectedId !== undefined) openProject(selectedId);
    }, [selectedId, openProject]),
  );

  function getStatus(): SelectedProject['status'] {
    if (selectedId === undefined) return isLoading ? 'loading' : 'noProject';
    return selectedId === openProjectId ? 'open' : 'loading';
  }

  return { status: getStatus(), entries, selectedEntry };
}
