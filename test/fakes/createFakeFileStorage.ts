import type { FileStorage } from '@/types/services.types';

/** One file system call. `writeText` and `moveFile` make two each, as they do on a device. */
export interface StorageStep {
  /** Counted from 0 at the latest `setFault` call. */
  readonly index: number;
  readonly operation: 'list' | 'stat' | 'read' | 'truncate' | 'write' | 'delete' | 'rename';
  readonly path: string;
}

/** Returns true to make `step` throw. */
export type StorageFault = (step: StorageStep) => boolean;

export interface FakeFileStorage extends FileStorage {
  readonly files: Map<string, string>;
  readonly setFault: (fault: StorageFault | null) => void;
}

export const FULL_DISK_FAULT: StorageFault = (step) => step.operation === 'write';

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, string>();
  let fault: StorageFault | null = null;
  let stepCount = 0;

  function beginStep(operation: StorageStep['operation'], path: string): void {
    if (fault?.({ index: stepCount++, operation, path })) {
      throw new Error(`Injected fault: operation=${operation}, path=${path}`);
    }
  }

  function getExistingText(path: string): string {
    const text = files.get(path);
    if (text === undefined) throw new Error(`File not found: path=${path}`);
    return text;
  }

  return {
    files,
    setFault: (nextFault) => {
      fault = nextFault;
      stepCount = 0;
    },
    listFileNames: (directoryPath) => {
      beginStep('list', directoryPath);
      const prefix = `${directoryPath}/`;
      return [...files.keys()]
        .filter((path) => path.startsWith(prefix))
        .map((path) => path.slice(prefix.length));
    },
    hasFile: (path) => {
      beginStep('stat', path);
      return files.has(path);
    },
    readText: (path) => {
      beginStep('read', path);
      return getExistingText(path);
    },
    writeText: (path, text) => {
      beginStep('truncate', path);
      files.set(path, text.slice(0, Math.floor(text.length / 2)));
      beginStep('write', path);
      files.set(path, text);
    },
    moveFile: (sourcePath, destinationPath) => {
      beginStep('delete', destinationPath);
      files.delete(destinationPath);
      beginStep('rename', sourcePath);
      files.set(destinationPath, getExistingText(sourcePath));
      files.delete(sourcePath);
    },
    deleteFile: (path) => {
      beginStep('delete', path);
      if (!files.delete(path)) throw new Error(`File not found: path=${path}`);
    },
  };
}
