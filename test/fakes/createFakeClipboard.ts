import type { ClipboardReadResult, ClipboardService } from '@/types/services.types';

export interface FakeClipboard extends ClipboardService {
  readonly getText: () => string;
  readonly setText: (text: string) => void;
  readonly denyAccess: () => void;
}

export function createFakeClipboard(): FakeClipboard {
  let text = '';
  let isDenied = false;

  function setText(nextText: string): void {
    text = nextText;
  }

  function getReadResult(): ClipboardReadResult {
    if (isDenied) return { status: 'denied' };
    return text === '' ? { status: 'empty' } : { status: 'text', text };
  }

  return {
    getText: () => text,
    setText,
    denyAccess: () => {
      isDenied = true;
    },
    readText: async () => getReadResult(),
    writeText: async (nextText) => setText(nextText),
  };
}
