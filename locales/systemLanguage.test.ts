import { resolveSystemLanguage } from './systemLanguage';

function parseLocale(tag: string) {
  const { language, script = null, region = null } = new Intl.Locale(tag);
  return { languageCode: language, languageScriptCode: script, languageRegionCode: region };
}

test.each([
  ['de-AT', 'de'],
  ['pt-BR', 'pt'],
  ['nb-NO', 'nb'],
  ['nn-NO', 'nb'],
  ['no', 'nb'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-CN', 'zh-Hant'],
])('maps %s to %s', (tag, expected) => {
  expect(resolveSystemLanguage([parseLocale(tag)])).toBe(expected);
});

test('selects the first supported locale', () => {
  expect(resolveSystemLanguage(['ca-ES', 'es-ES', 'en-GB'].map(parseLocale))).toBe('es');
});

test('falls back to English', () => {
  expect(resolveSystemLanguage([parseLocale('el-GR')])).toBe('en');
});
