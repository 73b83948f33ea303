import { DEFAULT_DATE_FORMAT } from '@/core/defaults';
import { decodeSettingsFile, serializeSettingsFile } from '@/core/formats/settingsFile';
import type { ReadResult } from '@/types/library.types';
import type { Timestamp } from '@/types/project.types';
import type { FileStorage } from '@/types/services.types';
import type { AppSettings } from '@/types/settings.types';

import {
  areRevisionsAbsent,
  listRevisionPaths,
  readCurrentRevision,
  writeRevision,
} from './saveProtocol';

const SETTINGS_BASE_PATH = 'settings';

export const DEFAULT_SETTINGS: AppSettings = {
  language: 'system',
  theme: 'system',
  defaultDateFormat: DEFAULT_DATE_FORMAT,
  librarySortKey: 'edited',
  lastOpenedProjectId: null,
  hasSeenEditorHint: false,
};

/** Returns `DEFAULT_SETTINGS` when no settings have ever been saved. */
export function readSettings(storage: FileStorage): ReadResult<AppSettings> {
  const result = readCurrentRevision(storage, SETTINGS_BASE_PATH, decodeSettingsFile);
  const isFirstLaunch = !result.ok && areRevisionsAbsent(storage, SETTINGS_BASE_PATH);
  return isFirstLaunch ? { ok: true, value: DEFAULT_SETTINGS } : result;
}

export function writeSettings(storage: FileStorage, settings: AppSettings): void {
  writeRevision(storage, SETTINGS_BASE_PATH, serializeSettingsFile(settings));
}

/** Renames every revision of the settings file, so that later saves cannot overwrite it. */
export function archiveSettings(storage: FileStorage, now: Timestamp): void {
  for (const path of listRevisionPaths(storage, SETTINGS_BASE_PATH)) {
    storage.moveFile(path, `unreadable-${now}-${path}`);
  }
}
