import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '@/types/services.types';

/** A move changes the `uri` of a `File`, so every call needs its own instance. */
function getFile(path: string): File {
  return new File(Paths.document, path);
}

export const fileStorageService: FileStorage = {
  listFileNames: (directoryPath) => {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  hasFile: (path) => getFile(path).exists,
  // On iOS, `textSync` guesses the encoding and can throw for a file that was truncated inside a
  // character. The save protocol would treat that as an I/O error and never discard the file.
  readText: (path) => legacyHookDecode(getFile(path).bytesSync(), 'utf-8'),
  writeText: (path, text) => {
    const file = getFile(path);
    if (!file.parentDirectory.exists) file.parentDirectory.create({ intermediates: true });
    file.write(text);
  },
  moveFile: (sourcePath, destinationPath) =>
    getFile(sourcePath).moveSync(getFile(destinationPath), { overwrite: true }),
  deleteFile: (path) => getFile(path).delete(),
};
