import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/layout/ContentColumn';
import { KeyboardAvoider } from '@/components/layout/KeyboardAvoider';
import { SPACING } from '@/constants/theme';
import type { OverlayState } from '@/types/overlay.types';

import { Toast } from './Toast';

interface ToastLayerProps {
  readonly toast: OverlayState['toast'];
  readonly insets: OverlayState['toastInsets'];
}

/** Stays mounted without a toast, because iOS reports the keyboard's height only in events. */
export function ToastLayer({ toast, insets }: ToastLayerProps): ReactNode {
  const safeArea = useSafeAreaInsets();
  const bottomInset = Math.max(safeArea.bottom, ...insets.map((inset) => inset.height));
  return (
    <KeyboardAvoider
      style={[styles.layer, { paddingLeft: safeArea.left, paddingRight: safeArea.right }]}
    >
      {toast && (
        <ContentColumn style={[styles.column, { marginBottom: bottomInset + SPACING.md }]}>
          <Toast key={toast.id} toast={toast} />
        </ContentColumn>
      )}
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  column: { pointerEvents: 'box-none' },
});
