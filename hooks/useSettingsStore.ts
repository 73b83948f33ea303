import { SettingsContext } from '@/contexts/SettingsContext';
import type { SettingsStore } from '@/contexts/stores/settingsStore';

import { useRequiredContext } from './useRequiredContext';

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
