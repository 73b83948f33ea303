import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocalizationService } from '@/types/services.types';

export const localizationService: LocalizationService = {
  getLocales,
  // expo-localization counts Sunday as 1.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1,
};
