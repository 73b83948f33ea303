import { Directory, File, Paths } from 'expo-file-system';

import type { ExportCache } from '@/types/services.types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const exportCacheService: ExportCache = {
  writeFile: (fileName, content) => {
    // The system can clear the cache at any time.
    const directory = getExportDirectory();
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(directory, fileName);
    file.write(content);
    return file.uri;
  },
  deleteAllFiles: () => {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
