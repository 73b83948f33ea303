import { createContext } from 'react';

export interface SheetState {
  /** False for a sheet that is closing or is covered by another. */
  readonly isActive: boolean;
  readonly isClosing: boolean;
  readonly closeSheet: () => void;
}

export const SheetContext = createContext<SheetState | null>(null);
