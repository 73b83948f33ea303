import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryStore } from '@/contexts/stores/libraryStore';
import type { OverlayActions } from '@/types/overlay.types';

import { useAppStateChange } from './useAppStateChange';
import { useOverlay } from './useOverlay';
import { useSettingsStore } from './useSettingsStore';

const RETRY_INTERVAL_MS = 10_000;

function showFailureToast(
  showToast: OverlayActions['showToast'],
  t: TFunction,
  retrySaves: () => boolean,
): void {
  function handleRetry(): void {
    if (retrySaves()) showToast({ message: t('storage.saved') });
    else showFailureToast(showToast, t, retrySaves);
  }

  const action = { label: t('common.retry'), onPress: handleRetry };
  showToast({ message: t('storage.saveFailed'), action, isGlobal: true });
}

/** Reports each failed save of a project or the settings, and retries until it succeeds. */
export function useSaveRetry(library: LibraryStore): void {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const settingsStore = useSettingsStore();
  const { entries, saveFailureCount } = useSyncExternalStore(library.subscribe, library.getState);
  const settingsState = useSyncExternalStore(settingsStore.subscribe, settingsStore.getState);
  const hasUnsavedSettings = settingsState.hasSaveFailed;
  const hasUnsavedData =
    hasUnsavedSettings ||
    entries.some((entry) => entry.status === 'readable' && entry.hasSaveFailed);

  function retrySaves(): boolean {
    const areProjectsSaved = library.retrySaves();
    const areSettingsSaved = settingsStore.retrySave();
    return areProjectsSaved && areSettingsSaved;
  }

  const handleRetryTimer = useEffectEvent(retrySaves);
  const handleSaveFailure = useEffectEvent(() => showFailureToast(showToast, t, retrySaves));

  useEffect(() => {
    if (saveFailureCount > 0) handleSaveFailure();
  }, [saveFailureCount]);

  useEffect(() => {
    if (hasUnsavedSettings) handleSaveFailure();
  }, [hasUnsavedSettings]);

  useEffect(() => {
    if (!hasUnsavedData) return;
    const timer = setInterval(() => handleRetryTimer(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasUnsavedData]);

  // `OpenProjectProvider` flushes the projects at the same moment.
  useAppStateChange(() => settingsStore.retrySave());
}
