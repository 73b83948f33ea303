import { Directory, File, Paths } from 'expo-file-system';

import type { ExportCache } from '@/types/services.types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Creates the directory on demand, because the system can clear the cache at any time. */
function prepareExportFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

export const exportCacheService: ExportCache = {
  writeFile: (fileName, content) => {
    const file = prepareExportFile(fileName);
    file.write(content);
    return file.uri;
  },
  moveFile: (sourceUri, fileName) => {
    const file = prepareExportFile(fileName);
    new File(sourceUri).moveSync(file, { overwrite: true });
    return file.uri;
  },
  deleteAllFiles: () => {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
