import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import { useServices } from '@/hooks/useServices';

import { createSettingsStore, type SettingsStore } from './stores/settingsStore';

export const SettingsContext = createContext<SettingsStore | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [store] = useState(() => createSettingsStore(services));
  return <SettingsContext value={store}>{children}</SettingsContext>;
}
