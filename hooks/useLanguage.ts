import { LanguageContext } from '@/contexts/LocalizationContext';
import type { LanguageCode } from '@/types/settings.types';

import { useRequiredContext } from './useRequiredContext';

/** Returns the interface language, with the `system` setting resolved. */
export function useLanguage(): LanguageCode {
  return useRequiredContext(LanguageContext, 'LocalizationProvider');
}
