import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useLibraryStore } from '@/hooks/useLibraryStore';
import { useOverlay } from '@/hooks/useOverlay';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/hooks/useSettingsStore';
import type { ProjectActions } from '@/types/openProject.types';

import { createOpenProjectStore, type OpenProjectStore } from './stores/openProjectStore';

export const OpenProjectContext = createContext<OpenProjectStore | null>(null);
export const ProjectActionsContext = createContext<ProjectActions | null>(null);

export function OpenProjectProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { clock } = useServices();
  const settingsStore = useSettingsStore();
  const library = useLibraryStore();
  const [store] = useState(() => createOpenProjectStore(library, clock));

  // Neither platform reports termination, and Android stops timers in the background.
  useAppStateChange((status) => {
    if (status !== 'active') store.flushChanges();
  });
  // The crash screen unmounts this provider.
  useEffect(() => () => store.flushChanges(), [store]);

  function openProject(projectId: string): boolean {
    if (!store.openProject(projectId)) {
      showToast({ message: t('storage.openFailed') });
      return false;
    }
    if (settingsStore.getState().settings.lastOpenedProjectId !== projectId) {
      settingsStore.updateSettings({ lastOpenedProjectId: projectId });
    }
    return true;
  }

  return (
    <OpenProjectContext value={store}>
      <ProjectActionsContext value={{ ...store, openProject }}>{children}</ProjectActionsContext>
    </OpenProjectContext>
  );
}
