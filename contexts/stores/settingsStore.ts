import {
  archiveSettings,
  DEFAULT_SETTINGS,
  readSettings,
  writeSettings,
} from '@/core/storage/settingsStorage';
import { tryOperation } from '@/core/storage/tryOperation';
import type { Services } from '@/types/services.types';
import type { AppSettings } from '@/types/settings.types';
import { createStore, type ReadonlyStore } from '@/utils/createStore';

interface SettingsState {
  readonly settings: AppSettings;
  readonly hasSaveFailed: boolean;
}

export interface SettingsStore extends ReadonlyStore<SettingsState> {
  /** The file was unreadable at launch, so the settings began as the defaults. */
  readonly hasLoadFailed: boolean;
  readonly updateSettings: (patch: Partial<AppSettings>) => void;
  /** Repeats a failed save. Returns true when the file is up to date. */
  readonly retrySave: () => boolean;
}

export function createSettingsStore({
  fileStorage,
  clock,
}: Pick<Services, 'fileStorage' | 'clock'>): SettingsStore {
  const readResult = readSettings(fileStorage);
  const { getState, setState, subscribe } = createStore<SettingsState>({
    settings: readResult.ok ? readResult.value : DEFAULT_SETTINGS,
    hasSaveFailed: false,
  });
  let hasUnreadableFile = !readResult.ok;

  function saveSettings(settings: AppSettings): boolean {
    const isSaved = tryOperation(() => {
      if (hasUnreadableFile) archiveSettings(fileStorage, clock.getTimestamp());
      hasUnreadableFile = false;
      writeSettings(fileStorage, settings);
    });
    setState({ settings, hasSaveFailed: !isSaved });
    return isSaved;
  }

  return {
    getState,
    subscribe,
    hasLoadFailed: !readResult.ok,
    updateSettings: (patch) => {
      saveSettings({ ...getState().settings, ...patch });
    },
    retrySave: () => !getState().hasSaveFailed || saveSettings(getState().settings),
  };
}
