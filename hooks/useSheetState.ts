import { SheetContext, type SheetState } from '@/contexts/SheetContext';

import { useRequiredContext } from './useRequiredContext';

export function useSheetState(): SheetState {
  return useRequiredContext(SheetContext, 'SheetSlot');
}
