import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { runJob, type Job } from '@/core/job';

/** The encodings that spreadsheets save in the supported languages, by WHATWG label. */
const ENCODINGS = [
  { label: 'utf-8', script: 'unicode' },
  { label: 'windows-1252', script: 'westernEuropean' },
  { label: 'windows-1250', script: 'centralEuropean' },
  { label: 'windows-1251', script: 'cyrillic' },
  { label: 'windows-1254', script: 'turkish' },
  { label: 'windows-1258', script: 'vietnamese' },
  { label: 'windows-874', script: 'thai' },
  { label: 'shift_jis', script: 'japanese' },
  { label: 'euc-kr', script: 'korean' },
  { label: 'gb18030', script: 'simplifiedChinese' },
  { label: 'big5', script: 'traditionalChinese' },
] as const;

type EncodingPreview = (typeof ENCODINGS)[number] & { readonly excerpt: string };

const CHUNK_BYTE_COUNT = 512 * 1024;
const MAX_ASCII_BYTE = 0x7f;
const PREVIEW_BYTES_BEFORE = 16;
const PREVIEW_BYTES_AFTER = 256;
const PREVIEW_LENGTH = 48;
/** A Windows encoding decodes an unassigned byte to a C1 control, and the others to U+FFFD. */
const UNDECODED_BYTE_PATTERN = /[\u0080-\u009f\ufffd]/;

/** A byte order mark takes precedence over `encoding`. */
export function* decodeTextInChunks(bytes: Uint8Array, encoding: string = 'utf-8'): Job<string> {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding);
  const texts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    yield offset / bytes.length;
    texts.push(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), { stream: true }));
  }
  texts.push(decoder.decode());
  return texts.join('');
}

export function hasDecodingErrors(text: string): boolean {
  return text.includes('\ufffd');
}

function decodeExcerpt(bytes: Uint8Array, encoding: string): string {
  const lines = runJob(decodeTextInChunks(bytes, encoding)).split(/[\r\n]+/);
  const nonAsciiLine = lines.find((line) => /[^\t -~]/.test(line)) ?? lines[0];
  return nonAsciiLine.trim().slice(0, PREVIEW_LENGTH);
}

/** `findIndex` takes twice as long on Hermes, which is over a second near the size limit. */
function findNonAsciiIndex(bytes: Uint8Array): number {
  const byteCount = bytes.length;
  for (let index = 0; index < byteCount; index++) if (bytes[index] > MAX_ASCII_BYTE) return index;
  return -1;
}

/** Returns the encodings that can decode the text around the first non-ASCII byte, with that text. */
export function listEncodingPreviews(bytes: Uint8Array): EncodingPreview[] {
  const byteIndex = findNonAsciiIndex(bytes);
  const startIndex = Math.max(0, byteIndex - PREVIEW_BYTES_BEFORE);
  const excerptBytes = bytes.subarray(startIndex, byteIndex + PREVIEW_BYTES_AFTER);
  return ENCODINGS.map((encoding) => ({
    ...encoding,
    excerpt: decodeExcerpt(excerptBytes, encoding.label),
  })).filter(({ excerpt }) => !UNDECODED_BYTE_PATTERN.test(excerpt));
}
