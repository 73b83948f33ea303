import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryStore } from '@/contexts/stores/libraryStore';
import { tryOperation } from '@/core/storage/tryOperation';
import { runJobAsync } from '@/utils/runJobAsync';

import { useOverlay } from './useOverlay';
import { useServices } from './useServices';
import { useSettingsStore } from './useSettingsStore';

const RELOAD_DELAY_MS = 2000;

/** At launch: deletes the previous run's exports, loads the Library and reports read failures. */
export function useStorageStartup(library: LibraryStore): void {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { exportCache } = useServices();
  const settingsStore = useSettingsStore();

  const startStorage = useEffectEvent((signal: AbortSignal) => {
    function loadLibrary(failureCount: number): void {
      runJobAsync(library.loadEntries(), { signal }).catch(() => {
        if (failureCount === 0) showToast({ message: t('storage.libraryUnreadable') });
        setTimeout(() => loadLibrary(failureCount + 1), RELOAD_DELAY_MS);
      });
    }

    tryOperation(exportCache.deleteAllFiles);
    if (settingsStore.hasLoadFailed) showToast({ message: t('storage.settingsUnreadable') });
    loadLibrary(0);
  });

  useEffect(() => {
    const controller = new AbortController();
    startStorage(controller.signal);
    return () => controller.abort();
  }, []);
}
