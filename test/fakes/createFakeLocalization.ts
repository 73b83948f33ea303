import type { LocalizationService, SystemLocale } from '@/types/services.types';

const MONDAY = 1;

export interface FakeLocalization extends LocalizationService {
  readonly setLocales: (locales: readonly SystemLocale[]) => void;
}

export function createFakeLocalization(): FakeLocalization {
  let locales: readonly SystemLocale[] = [
    { languageCode: 'en', languageScriptCode: null, languageRegionCode: 'GB' },
  ];
  return {
    getLocales: () => locales,
    getFirstWeekday: () => MONDAY,
    setLocales: (nextLocales) => {
      locales = nextLocales;
    },
  };
}
