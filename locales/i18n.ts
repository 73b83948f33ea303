// Hermes has no Intl.PluralRules; without the polyfill, i18next selects only `one` and `other`.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { memoize } from '@/core/memoize';
import type { LanguageCode } from '@/types/settings.types';

import type en from './en.json';
import { LANGUAGES } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the i18next instance of `language`, initialized synchronously on first use. */
export const getI18n = memoize((language: LanguageCode): i18n => {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: LANGUAGES[language].translation } },
    initAsync: false,
    // React renders strings as text, and the markup writers escape their own input.
    interpolation: { escapeValue: false },
  });
  // The built-in format creates and retains an `Intl.NumberFormat` for each distinct value.
  // This one takes no options.
  const numberFormat = new Intl.NumberFormat(language);
  instance.services.formatter?.add('number', (value: number) => numberFormat.format(value));
  return instance;
});
