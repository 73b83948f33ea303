import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/SelectRow';
import { useSettings } from '@/hooks/useSettings';
import { LANGUAGES } from '@/locales/languages';
import { LANGUAGE_CODES, type AppSettings } from '@/types/settings.types';

type LanguageSetting = AppSettings['language'];

/** `system`, then the languages by their own names, in the same order in every language. */
function listLanguageSettings(): LanguageSetting[] {
  const collator = new Intl.Collator('en');
  const sortedCodes = [...LANGUAGE_CODES].sort((first, second) =>
    collator.compare(LANGUAGES[first].nativeName, LANGUAGES[second].nativeName),
  );
  return ['system', ...sortedCodes];
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();

  function getLabel(language: LanguageSetting): string {
    return language === 'system' ? t('settings.themes.system') : LANGUAGES[language].nativeName;
  }

  return (
    <SelectRow
      icon="translate"
      label={t('settings.language')}
      options={listLanguageSettings().map((value) => ({ value, label: getLabel(value) }))}
      value={settings.language}
      onChange={(language) => updateSettings({ language })}
    />
  );
}
