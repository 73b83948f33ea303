import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';

import type { Job } from '@/core/job';

import { decodeTextInChunks } from '../encodings';
import { assertWithinLimit, ImportError } from '../importError';

/** Deflate expands at most about 1,000 times, so one step unpacks at most about 2 MB. */
const CHUNK_BYTE_COUNT = 2048;

/** Returns the text of the entry at `path`, or null if the archive has none. */
type EntryReader = (path: string) => Job<string | null>;

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Unpacks the entries whose path matches `pathPattern`. The size limit applies to the bytes that
 * come out, because the sizes that an archive declares can be absent or false.
 */
export function* unpackArchive(bytes: Uint8Array, pathPattern: RegExp): Job<EntryReader> {
  const chunksByPath = new Map<string, Uint8Array[]>();
  let unpackedByteCount = 0;

  function unpackEntry(entry: UnzipFile): void {
    if (!pathPattern.test(entry.name)) return;
    assertWithinLimit('fileSize', unpackedByteCount + (entry.originalSize ?? 0));
    const chunks: Uint8Array[] = [];
    chunksByPath.set(entry.name, chunks);
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
      assertWithinLimit('fileSize', unpackedByteCount);
      chunks.push(chunk);
    };
    entry.start();
  }

  const archive = new Unzip(unpackEntry);
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    try {
      archive.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    } catch (error) {
      throw error instanceof ImportError ? error : new ImportError({ reason: 'malformedFile' });
    }
    yield offset / bytes.length;
  }
  return function* readEntry(path) {
    const chunks = chunksByPath.get(path);
    return chunks ? yield* decodeTextInChunks(joinChunks(chunks)) : null;
  };
}
