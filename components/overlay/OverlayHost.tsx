import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressGuardContext } from '@/contexts/PressGuardContext';
import { getTopSheetId } from '@/contexts/stores/overlayStore';
import { useOverlayStore } from '@/hooks/useOverlayStore';

import { SheetSlot } from './SheetSlot';
import { ToastLayer } from './ToastLayer';

/** Draws the sheets and the toast over `children`, which an open sheet hides from screen readers. */
export function OverlayHost({ children }: { readonly children: ReactNode }): ReactNode {
  const { subscribe, getState, removeAllSheets } = useOverlayStore();
  const state = useSyncExternalStore(subscribe, getState);
  const topSheetId = getTopSheetId(state);

  // The store outlives a crash, and the sheet that caused it must not render again on Restart.
  useEffect(() => removeAllSheets, [removeAllSheets]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={topSheetId !== null} collapsable={false} style={styles.fill}>
        <PressGuardContext value={() => getTopSheetId(getState()) === null}>
          {children}
        </PressGuardContext>
      </View>
      {state.sheets.map((sheet) => (
        <SheetSlot key={sheet.id} sheet={sheet} isActive={sheet.id === topSheetId} />
      ))}
      <ToastLayer toast={state.toast} insets={state.toastInsets} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
