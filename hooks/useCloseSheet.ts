import { useSheetState } from './useSheetState';

/** Returns the function that closes the enclosing sheet, which then ignores further touches. */
export function useCloseSheet(): () => void {
  return useSheetState().closeSheet;
}
