import { useSyncExternalStore } from 'react';

import type { AppSettings } from '@/types/settings.types';

import { useSettingsStore } from './useSettingsStore';

interface SettingsValue {
  readonly settings: AppSettings;
  readonly updateSettings: (patch: Partial<AppSettings>) => void;
}

export function useSettings(): SettingsValue {
  const store = useSettingsStore();
  const settings = useSyncExternalStore(store.subscribe, () => store.getState().settings);
  return { settings, updateSettings: store.updateSettings };
}
