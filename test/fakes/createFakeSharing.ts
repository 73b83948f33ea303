import type { ExportCache, SharingService } from '@/types/services.types';

const EXPORT_DIRECTORY_URI = 'file:///cache/exports/';

export interface SharedFile {
  readonly fileName: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
}

export interface FakeExportCache extends ExportCache {
  /** Content by file name. The content of a moved file is its source URI. */
  readonly files: Map<string, string | Uint8Array>;
}

export interface FakeSharing extends SharingService {
  readonly sharedFiles: SharedFile[];
  readonly setAvailable: (isAvailable: boolean) => void;
}

export function createFakeExportCache(): FakeExportCache {
  const files: FakeExportCache['files'] = new Map();

  function writeFile(fileName: string, content: string | Uint8Array): string {
    files.set(fileName, content);
    return EXPORT_DIRECTORY_URI + fileName;
  }

  return {
    files,
    writeFile,
    moveFile: (sourceUri, fileName) => writeFile(fileName, sourceUri),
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
