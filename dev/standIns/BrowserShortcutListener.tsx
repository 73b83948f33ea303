import { type ReactNode, useEffect } from 'react';

import type { ShortcutListenerProps } from '@/types/services.types';

/** The keys that `modules/keyboard-shortcuts` registers. Shift combines only with Z. */
const SHORTCUT_KEYS = ['z', 'c', 'v', 'd', 'e', 'p'];

function isShortcut(event: KeyboardEvent): boolean {
  if (!(event.metaKey || event.ctrlKey) || event.altKey) return false;
  const key = event.key.toLowerCase();
  return event.shiftKey ? key === 'z' : SHORTCUT_KEYS.includes(key);
}

function isTextField(target: EventTarget | null): boolean {
  return target instanceof Element && target.matches(':read-write');
}

export function BrowserShortcutListener({ active, onShortcut }: ShortcutListenerProps): ReactNode {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent): void {
      if (!isShortcut(event) || isTextField(event.target)) return;
      event.preventDefault();
      onShortcut({ key: event.key.toLowerCase(), shiftKey: event.shiftKey });
    }

    if (active) window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [active, onShortcut]);
  return null;
}
