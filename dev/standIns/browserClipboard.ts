import type { ClipboardService } from '@/types/services.types';

export const browserClipboard: ClipboardService = {
  readText: async () => {
    try {
      const text = await navigator.clipboard.readText();
      return text === '' ? { status: 'empty' } : { status: 'text', text };
    } catch {
      return { status: 'denied' };
    }
  },
  writeText: (text) => navigator.clipboard.writeText(text),
};
