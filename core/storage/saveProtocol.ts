/**
 * Crash-safe replacement of a JSON file, for a file system with no atomic overwrite.
 * A `basePath` has no extension and represents up to three revisions of one file.
 * Reading returns I/O errors as results. Writing, listing and deleting throw them.
 */
import { parseJson } from '@/core/formats/versionedJson';
import type { ReadResult } from '@/types/library.types';
import type { FileStorage } from '@/types/services.types';

type JsonDecoder<Value> = (json: unknown) => ReadResult<Value>;

interface RevisionPaths {
  readonly previous: string;
  readonly temporary: string;
  readonly current: string;
}

const REVISION_EXTENSION_PATTERN = /\.(bak|tmp|json)$/;

function getRevisionPaths(basePath: string): RevisionPaths {
  return { previous: `${basePath}.bak`, temporary: `${basePath}.tmp`, current: `${basePath}.json` };
}

function promoteTemporaryFile(storage: FileStorage, paths: RevisionPaths): void {
  if (storage.hasFile(paths.current)) storage.moveFile(paths.current, paths.previous);
  storage.moveFile(paths.temporary, paths.current);
}

/** Finishes an interrupted save if its write completed, and discards it if not. */
function recoverInterruptedSave(storage: FileStorage, paths: RevisionPaths): void {
  if (!storage.hasFile(paths.temporary)) return;
  if (parseJson(storage.readText(paths.temporary)).ok) promoteTemporaryFile(storage, paths);
  else storage.deleteFile(paths.temporary);
}

function readJson<Value>(readText: () => string, decode: JsonDecoder<Value>): ReadResult<Value> {
  let text: string;
  try {
    text = readText();
  } catch {
    return { ok: false, cause: 'ioError' };
  }
  const json = parseJson(text);
  return json.ok ? decode(json.value) : json;
}

export function writeRevision(storage: FileStorage, basePath: string, jsonText: string): void {
  const paths = getRevisionPaths(basePath);
  // The temporary file may be the newest complete revision, which the write would truncate.
  recoverInterruptedSave(storage, paths);
  storage.writeText(paths.temporary, jsonText);
  promoteTemporaryFile(storage, paths);
}

/** Reads the newest completely written revision. Never falls back to the previous one. */
export function readCurrentRevision<Value>(
  storage: FileStorage,
  basePath: string,
  decode: JsonDecoder<Value>,
): ReadResult<Value> {
  const paths = getRevisionPaths(basePath);
  return readJson(() => {
    recoverInterruptedSave(storage, paths);
    return storage.readText(paths.current);
  }, decode);
}

export function readPreviousRevision<Value>(
  storage: FileStorage,
  basePath: string,
  decode: JsonDecoder<Value>,
): ReadResult<Value> {
  return readJson(() => storage.readText(getRevisionPaths(basePath).previous), decode);
}

/** Returns the paths of the revisions that exist, with the current one last. */
export function listRevisionPaths(storage: FileStorage, basePath: string): string[] {
  const { previous, temporary, current } = getRevisionPaths(basePath);
  return [previous, temporary, current].filter((path) => storage.hasFile(path));
}

/** Returns false after an I/O error, because a file may exist. */
export function areRevisionsAbsent(storage: FileStorage, basePath: string): boolean {
  try {
    return listRevisionPaths(storage, basePath).length === 0;
  } catch {
    return false;
  }
}

/** Deletes the current revision last, so that an interruption exposes no older one. */
export function deleteRevisions(storage: FileStorage, basePath: string): void {
  for (const path of listRevisionPaths(storage, basePath)) storage.deleteFile(path);
}

/** Returns the name, without extension, of each file with a revision in `directoryPath`. */
export function listBaseNames(storage: FileStorage, directoryPath: string): string[] {
  const baseNames = storage
    .listFileNames(directoryPath)
    .filter((fileName) => REVISION_EXTENSION_PATTERN.test(fileName))
    .map((fileName) => fileName.replace(REVISION_EXTENSION_PATTERN, ''));
  return [...new Set(baseNames)];
}
