import type { Locale } from 'date-fns';
import { cs } from 'date-fns/locale/cs';
import { da } from 'date-fns/locale/da';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fi } from 'date-fns/locale/fi';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { nb } from 'date-fns/locale/nb';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ru } from 'date-fns/locale/ru';
import { sv } from 'date-fns/locale/sv';
import { th } from 'date-fns/locale/th';
import { tr } from 'date-fns/locale/tr';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import type { ResourceKey } from 'i18next';

import type { LanguageCode } from '@/types/settings.types';

import csText from './cs.json';
import daText from './da.json';
import deText from './de.json';
import enText from './en.json';
import esText from './es.json';
import fiText from './fi.json';
import frText from './fr.json';
import itText from './it.json';
import jaText from './ja.json';
import koText from './ko.json';
import nbText from './nb.json';
import nlText from './nl.json';
import plText from './pl.json';
import ptText from './pt.json';
import ruText from './ru.json';
import svText from './sv.json';
import thText from './th.json';
import trText from './tr.json';
import viText from './vi.json';
import zhHansText from './zh-Hans.json';
import zhHantText from './zh-Hant.json';

interface Language {
  /** The name of the language in that language. */
  readonly nativeName: string;
  readonly translation: ResourceKey;
  readonly dateLocale: Locale;
  /** True where the `short` weekday names of `dateLocale` are the customary abbreviations. */
  readonly usesShortWeekdays?: boolean;
}

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: { nativeName: 'English', translation: enText, dateLocale: enUS },
  de: { nativeName: 'Deutsch', translation: deText, dateLocale: de, usesShortWeekdays: true },
  fr: { nativeName: 'Français', translation: frText, dateLocale: fr },
  ja: { nativeName: '日本語', translation: jaText, dateLocale: ja },
  ko: { nativeName: '한국어', translation: koText, dateLocale: ko },
  es: { nativeName: 'Español', translation: esText, dateLocale: es },
  pt: { nativeName: 'Português', translation: ptText, dateLocale: ptBR, usesShortWeekdays: true },
  cs: { nativeName: 'Čeština', translation: csText, dateLocale: cs, usesShortWeekdays: true },
  da: { nativeName: 'Dansk', translation: daText, dateLocale: da },
  fi: { nativeName: 'Suomi', translation: fiText, dateLocale: fi, usesShortWeekdays: true },
  it: { nativeName: 'Italiano', translation: itText, dateLocale: it },
  nl: { nativeName: 'Nederlands', translation: nlText, dateLocale: nl, usesShortWeekdays: true },
  nb: { nativeName: 'Norsk', translation: nbText, dateLocale: nb },
  pl: { nativeName: 'Polski', translation: plText, dateLocale: pl, usesShortWeekdays: true },
  ru: { nativeName: 'Русский', translation: ruText, dateLocale: ru, usesShortWeekdays: true },
  sv: { nativeName: 'Svenska', translation: svText, dateLocale: sv },
  th: { nativeName: 'ไทย', translation: thText, dateLocale: th },
  tr: { nativeName: 'Türkçe', translation: trText, dateLocale: tr },
  vi: { nativeName: 'Tiếng Việt', translation: viText, dateLocale: vi, usesShortWeekdays: true },
  'zh-Hans': { nativeName: '简体中文', translation: zhHansText, dateLocale: zhCN },
  'zh-Hant': { nativeName: '繁體中文', translation: zhHantText, dateLocale: zhTW },
};
