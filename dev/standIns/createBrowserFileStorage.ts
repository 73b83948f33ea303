import type { FileStorage } from '@/types/services.types';

import { openPersistentMap } from './openPersistentMap';

export async function createBrowserFileStorage(): Promise<FileStorage> {
  const { values: files, setValue } = await openPersistentMap();

  function readText(path: string): string {
    const text = files.get(path);
    if (text === undefined) throw new Error(`File not found: path=${path}`);
    return text;
  }

  return {
    listFileNames: (directoryPath) => {
      const prefix = `${directoryPath}/`;
      return [...files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },
    hasFile: (path) => files.has(path),
    readText,
    writeText: setValue,
    moveFile: (sourcePath, destinationPath) => {
      setValue(destinationPath, readText(sourcePath));
      setValue(sourcePath, null);
    },
    deleteFile: (path) => setValue(path, null),
  };
}
