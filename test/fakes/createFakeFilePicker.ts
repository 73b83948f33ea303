import type { FilePicker, PickedFile } from '@/types/services.types';

/** Cancels every pick for which no result was set. */
export interface FakeFilePicker extends FilePicker {
  /** `byteCount` overrides the reported size, so that a test needs no oversized content. */
  readonly setNextFile: (name: string, content: string | Uint8Array, byteCount?: number) => void;
  readonly failNextPick: () => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  let nextResult: PickedFile | Error | null = null;
  return {
    setNextFile: (name, content, byteCount) => {
      const bytes = typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;
      nextResult = { name, byteCount: byteCount ?? bytes.length, readBytes: async () => bytes };
    },
    failNextPick: () => {
      nextResult = new Error('Injected fault: operation=pickFile');
    },
    pickFile: async () => {
      const result = nextResult;
      nextResult = null;
      if (result instanceof Error) throw result;
      return result;
    },
  };
}
