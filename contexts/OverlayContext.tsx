import { createContext, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createOverlayStore, type OverlayStore } from './stores/overlayStore';

export const OverlayContext = createContext<OverlayStore | null>(null);

/** Holds the sheets and the toast. `OverlayHost` renders them, inside all other providers. */
export function OverlayProvider({ children }: { readonly children: ReactNode }): ReactNode {
  const [store] = useState(() => createOverlayStore(() => Keyboard.dismiss()));
  return <OverlayContext value={store}>{children}</OverlayContext>;
}
