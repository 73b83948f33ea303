import { LANGUAGE_CODES, type LanguageCode } from '@/types/settings.types';

import { getI18n } from './i18n';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(node: object | string, path: string[] = []): [string, string][] {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

function getTexts(language: LanguageCode) {
  return new Map(flattenEntries(LANGUAGES[language].translation));
}

function listPlaceholders(text = '') {
  return (text.match(/{{.*?}}/g) ?? []).sort().join();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGE_CODES)('%s', (language) => {
  const texts = getTexts(language);

  test('has every English key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders of each English text', () => {
    const changedEntries = [...texts].filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'));
      return listPlaceholders(text) !== listPlaceholders(englishText);
    });

    expect(changedEntries).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text === '')).toEqual([]);
  });
});

test.each([
  [1, '1 день'],
  [3, '3 дня'],
  [5, '5 дней'],
  [21, '21 день'],
])('selects the Russian plural form for %i', (count, expected) => {
  expect(getI18n('ru').t('formats.duration', { count })).toBe(expected);
});
