import type { SystemLocale } from '@/types/services.types';
import { LANGUAGE_CODES, type LanguageCode } from '@/types/settings.types';

const NORWEGIAN_CODES = ['nb', 'nn', 'no'];
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function isTraditionalChinese({ languageScriptCode, languageRegionCode }: SystemLocale): boolean {
  if (languageScriptCode) return languageScriptCode === 'Hant';
  return TRADITIONAL_CHINESE_REGIONS.includes(languageRegionCode ?? '');
}

function findLanguage(locale: SystemLocale): LanguageCode | undefined {
  if (locale.languageCode === 'zh') return isTraditionalChinese(locale) ? 'zh-Hant' : 'zh-Hans';
  if (NORWEGIAN_CODES.includes(locale.languageCode ?? '')) return 'nb';
  return LANGUAGE_CODES.find((code) => code === locale.languageCode);
}

/** Returns the first supported language in `locales`, or English when none is supported. */
export function resolveSystemLanguage(locales: readonly SystemLocale[]): LanguageCode {
  return locales.map(findLanguage).find((language) => language !== undefined) ?? 'en';
}
