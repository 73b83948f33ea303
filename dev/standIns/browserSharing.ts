import type { ExportCache, SharingService } from '@/types/services.types';

const fileNameByUrl = new Map<string, string>();

/** Holds each file as a `blob:` URL. */
export const browserExportCache: ExportCache = {
  writeFile: (fileName, content) => {
    const blobPart = typeof content === 'string' ? content : new Uint8Array(content);
    // The browser shows a blob as a PDF only if it has that type.
    const type = fileName.endsWith('.pdf') ? 'application/pdf' : '';
    const url = URL.createObjectURL(new Blob([blobPart], { type }));
    fileNameByUrl.set(url, fileName);
    return url;
  },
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
