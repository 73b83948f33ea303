import type { DateFormat } from './project.types';

export const LANGUAGE_CODES = [
  'en',
  'de',
  'fr',
  'ja',
  'ko',
  'es',
  'pt',
  'cs',
  'da',
  'fi',
  'it',
  'nl',
  'nb',
  'pl',
  'ru',
  'sv',
  'th',
  'tr',
  'vi',
  'zh-Hans',
  'zh-Hant',
] as const;
export const THEME_PREFERENCES = ['light', 'dark', 'system'] as const;
export const LIBRARY_SORT_KEYS = ['edited', 'name', 'start'] as const;

export type LanguageCode = (typeof LANGUAGE_CODES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type LibrarySortKey = (typeof LIBRARY_SORT_KEYS)[number];

export interface AppSettings {
  readonly language: LanguageCode | 'system';
  readonly theme: ThemePreference;
  readonly defaultDateFormat: DateFormat;
  readonly librarySortKey: LibrarySortKey;
  readonly lastOpenedProjectId: string | null;
  readonly hasSeenEditorHint: boolean;
}
