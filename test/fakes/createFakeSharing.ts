import type { ExportCache, SharingService } from '@/types/services.types';

const EXPORT_DIRECTORY_URI = 'file:///cache/exports/';

export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
}

export interface FakeExportCache extends ExportCache {
  /** Content by file name. */
  readonly files: Map<string, string | Uint8Array>;
}

export interface FakeSharing extends SharingService {
  readonly sharedFiles: SharedFile[];
  readonly setAvailable: (isAvailable: boolean) => void;
}

export function createFakeExportCache(): FakeExportCache {
  const files: FakeExportCache['files'] = new Map();
  return {
    files,
    writeFile: (fileName, content) => {
      files.set(fileName, content);
      return EXPORT_DIRECTORY_URI + fileName;
    },
    deleteAllFiles: () => files.clear(),
  };
}

export function createFakeSharing(exportCache: FakeExportCache): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  let isAvailable = true;
  return {
    sharedFiles,
    setAvailable: (nextIsAvailable) => {
      isAvailable = nextIsAvailable;
    },
    isAvailable: async () => isAvailable,
    shareFile: async (uri, mimeType) => {
      const fileName = uri.slice(EXPORT_DIRECTORY_URI.length);
      const content = exportCache.files.get(fileName);
      if (content === undefined) throw new Error(`File not found in the export cache: uri=${uri}`);
      sharedFiles.push({ fileName, mimeType, content });
    },
  };
}
