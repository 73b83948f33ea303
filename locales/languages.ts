import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import type { ResourceKey } from 'i18next';

import type { LanguageCode } from '@/types/settings.types';

import { en } from './english';

interface Language {
  /** The name of the language in that language. */
  readonly nativeName: string;
  readonly translation: ResourceKey;
  readonly dateLocale: Locale;
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { nativeName: 'English', translation: en, dateLocale: enUS },
  de: { nativeName: 'Deutsch', translation: en, dateLocale: enUS },
  fr: { nativeName: 'Français', translation: en, dateLocale: enUS },
  ja: { nativeName: '日本語', translation: en, dateLocale: enUS },
  ko: { nativeName: '한국어', translation: en, dateLocale: enUS },
  es: { nativeName: 'Español', translation: en, dateLocale: enUS },
  pt: { nativeName: 'Português', translation: en, dateLocale: enUS },
  cs: { nativeName: 'Čeština', translation: en, dateLocale: enUS },
  da: { nativeName: 'Dansk', translation: en, dateLocale: enUS },
  fi: { nativeName: 'Suomi', translation: en, dateLocale: enUS },
  it: { nativeName: 'Italiano', translation: en, dateLocale: enUS },
  nl: { nativeName: 'Nederlands', translation: en, dateLocale: enUS },
  nb: { nativeName: 'Norsk', translation: en, dateLocale: enUS },
  pl: { nativeName: 'Polski', translation: en, dateLocale: enUS },
  ru: { nativeName: 'Русский', translation: en, dateLocale: enUS },
  sv: { nativeName: 'Svenska', translation: en, dateLocale: enUS },
  th: { nativeName: 'ไทย', translation: en, dateLocale: enUS },
  tr: { nativeName: 'Türkçe', translation: en, dateLocale: enUS },
  vi: { nativeName: 'Tiếng Việt', translation: en, dateLocale: enUS },
  'zh-Hans': { nativeName: '简体中文', translation: en, dateLocale: enUS },
  'zh-Hant': { nativeName: '繁體中文', translation: en, dateLocale: enUS },
};
