import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { KeyboardShortcutsView } from '@/modules/keyboard-shortcuts/src/KeyboardShortcutsView';
import type { ShortcutListenerProps } from '@/types/services.types';

export function ShortcutListener({ active, onShortcut }: ShortcutListenerProps): ReactNode {
  if (KeyboardShortcutsView === null) return null;
  return (
    <KeyboardShortcutsView
      active={active}
      onShortcut={({ nativeEvent: { key, shiftKey } }) => onShortcut({ key, shiftKey })}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, `pointerEvents: 'none'` disables user interaction, which includes key events.
  view: { position: 'absolute', width: 1, height: 1 },
});
