import { z } from 'zod';

import type { ReadResult } from '@/types/library.types';
import { DATE_FORMATS } from '@/types/project.types';
import {
  type AppSettings,
  LANGUAGE_CODES,
  LIBRARY_SORT_KEYS,
  THEME_PREFERENCES,
} from '@/types/settings.types';

import { type FileSignature, validateVersionedJson } from './versionedJson';

const SETTINGS_SIGNATURE: FileSignature = { format: 'spanwise-settings', schemaVersion: 1 };

const settingsSchema = z.object({
  language: z.enum(['system', ...LANGUAGE_CODES]),
  theme: z.enum(THEME_PREFERENCES),
  defaultDateFormat: z.enum(DATE_FORMATS),
  librarySortKey: z.enum(LIBRARY_SORT_KEYS),
  lastOpenedProjectId: z.string().nullable(),
  hasSeenEditorHint: z.boolean(),
});

export function decodeSettingsFile(json: unknown): ReadResult<AppSettings> {
  return validateVersionedJson(json, SETTINGS_SIGNATURE, settingsSchema);
}

export function serializeSettingsFile(settings: AppSettings): string {
  return JSON.stringify({ ...SETTINGS_SIGNATURE, ...settings });
}
