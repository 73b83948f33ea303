import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { ExecuteCommand } from './registry';

/** Sheets render outside the editor screen, so they receive `ExecuteCommand` as a prop instead. */
export const CommandContext = createContext<ExecuteCommand | null>(null);

export function useExecuteCommand(): ExecuteCommand {
  return useRequiredContext(CommandContext, 'CommandContext');
}
