import { type ComponentType, useEffect } from 'react';

import type { ShortcutListenerProps } from '@/types/services.types';

export interface FakeKeyboard {
  readonly ShortcutListener: ComponentType<ShortcutListenerProps>;
  /** Sends Cmd/Ctrl with `key` to every active listener. */
  readonly pressShortcut: (key: string, shiftKey?: boolean) => void;
}

export function createFakeKeyboard(): FakeKeyboard {
  const listeners = new Set<ShortcutListenerProps['onShortcut']>();

  function ShortcutListener({ active, onShortcut }: ShortcutListenerProps): null {
    useEffect(() => {
      if (active) listeners.add(onShortcut);
      return () => {
        listeners.delete(onShortcut);
      };
    }, [active, onShortcut]);
    return null;
  }

  return {
    ShortcutListener,
    pressShortcut: (key, shiftKey = false) => {
      for (const listener of [...listeners]) listener({ key, shiftKey });
    },
  };
}
