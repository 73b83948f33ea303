import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { getI18n } from '@/locales/i18n';
import { resolveSystemLanguage } from '@/locales/systemLanguage';
import type { LanguageCode } from '@/types/settings.types';

export const LanguageContext = createContext<LanguageCode | null>(null);

export function LocalizationProvider({ children }: PropsWithChildren): ReactNode {
  const { localization } = useServices();
  const { settings } = useSettings();
  const [systemLocales, setSystemLocales] = useState(localization.getLocales);

  // Android does not restart the app when the system language changes.
  useAppStateChange(() => setSystemLocales(localization.getLocales()));

  const language =
    settings.language === 'system' ? resolveSystemLanguage(systemLocales) : settings.language;
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
