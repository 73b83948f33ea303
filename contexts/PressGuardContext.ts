import { createContext } from 'react';

/** Returns whether the enclosing screen or sheet is the topmost layer at the time of the call. */
export const PressGuardContext = createContext<() => boolean>(() => true);
