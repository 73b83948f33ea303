import type { ExportCache, SharingService } from '@/types/services.types';

const fileNameByUrl = new Map<string, string>();

function registerUrl(url: string, fileName: string): string {
  fileNameByUrl.set(url, fileName);
  return url;
}

/** Holds each file as a `blob:` URL. */
export const browserExportCache: ExportCache = {
  writeFile: (fileName, content) => {
    const blob = new Blob([typeof content === 'string' ? content : new Uint8Array(content)]);
    return registerUrl(URL.createObjectURL(blob), fileName);
  },
  moveFile: registerUrl,
  deleteAllFiles: () => {
    for (const url of fileNameByUrl.keys()) URL.revokeObjectURL(url);
    fileNameByUrl.clear();
  },
};

/** Downloads the file. */
export const browserSharing: SharingService = {
  isAvailable: () => Promise.resolve(true),
  shareFile: (url) => {
    const anchor = document.createElement('a');
    anchor.href = url;
    anchor.download = fileNameByUrl.get(url) ?? '';
    anchor.click();
    return Promise.resolve();
  },
};
