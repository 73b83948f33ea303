import type { Formatter } from '@/types/format.types';
import type { DateFormat } from '@/types/project.types';
import { getFormatter } from '@/utils/formatter';

import { useLanguage } from './useLanguage';
import { useSettings } from './useSettings';

/** `dateFormat` defaults to the one in App Settings. */
export function useFormatter(dateFormat?: DateFormat): Formatter {
  const { settings } = useSettings();
  return getFormatter(useLanguage(), dateFormat ?? settings.defaultDateFormat);
}
