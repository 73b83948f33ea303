import type { Job } from '@/core/job';
import { normalizeNewlines } from '@/core/text';
import type { ImportSource } from '@/types/import.types';

import { decodeTextInChunks, hasDecodingErrors } from './encodings';
import { assertWithinLimit, ImportError } from './importError';
import { iterateLines, removeBullet } from './outlineReader';
import { chooseDelimiter } from './table/delimitedReader';
import type { HeaderMatcher } from './table/headerMatcher';
import { MIN_HEADER_FIELD_COUNT } from './table/headerRow';

const SAMPLE_LENGTH = 8 * 1024;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const TABLE_EXTENSION_PATTERN = /\.(?:csv|tsv|tab)$/i;
const OUTLINE_EXTENSION_PATTERN = /\.(?:txt|text|md)$|^[^.]*$/i;
const BINARY_CONTENT_PATTERN = /^%PDF-|^\{\\rtf|\0/;
const JSON_OBJECT_PATTERN = /^\{\s*"/;
const XML_PATTERN = /^<(?:\?xml|!|project[\s>]|html[\s>])/i;
const PROJECT_ELEMENT_PATTERN = /<(?:\w+:)?([Pp]roject)[\s>]/;

export type SourceContent =
  | { readonly format: 'workbook'; readonly bytes: Uint8Array }
  | { readonly format: 'delimited'; readonly text: string; readonly delimiter: string }
  | { readonly format: 'outline' | 'mspdi' | 'ganttProject'; readonly text: string }
  | { readonly format: 'json'; readonly text: string }
  | { readonly format: 'invalidEncoding' };

/** True if most lines have a tab between values, as opposed to tabs that only indent. */
function hasTabsBetweenValues(sample: string): boolean {
  const lines = [...iterateLines(sample)];
  return lines.filter(({ text }) => removeBullet(text).includes('\t')).length >= lines.length / 2;
}

function classifyPlainText(text: string, fileName: string, matcher: HeaderMatcher): SourceContent {
  const { delimiter, headerFieldCount, splitRowFraction } = chooseDelimiter(text, matcher);
  // One line of an outline can resemble a header, as in `Agree venue, date, owner`.
  const isDelimited = delimiter === '\t' || splitRowFraction > 1 / 2;
  const hasTableHeader = isDelimited && headerFieldCount >= MIN_HEADER_FIELD_COUNT;
  if (TABLE_EXTENSION_PATTERN.test(fileName) || hasTableHeader) {
    return { format: 'delimited', text, delimiter };
  }
  if (!OUTLINE_EXTENSION_PATTERN.test(fileName))
    throw new ImportError({ reason: 'unsupportedFile' });
  const isTable = hasTabsBetweenValues(text.slice(0, SAMPLE_LENGTH));
  return isTable ? { format: 'delimited', text, delimiter: '\t' } : { format: 'outline', text };
}

function classifyText(text: string, fileName: string, matcher: HeaderMatcher): SourceContent {
  if (!/\S/.test(text)) throw new ImportError({ reason: 'nothingToImport' });
  const sample = text.slice(0, SAMPLE_LENGTH).trimStart();
  if (JSON_OBJECT_PATTERN.test(sample)) return { format: 'json', text };
  if (!XML_PATTERN.test(sample))
    return classifyPlainText(normalizeNewlines(text), fileName, matcher);
  const rootName = PROJECT_ELEMENT_PATTERN.exec(sample)?.[1];
  if (rootName === undefined) throw new ImportError({ reason: 'unsupportedFile' });
  return { format: rootName === 'Project' ? 'mspdi' : 'ganttProject', text };
}

/** Recognizes the format by content. The file extension only separates tables from outlines. */
export function* classifySource(
  source: ImportSource,
  encoding: string | undefined,
  matcher: HeaderMatcher,
): Job<SourceContent> {
  assertWithinLimit('fileSize', source.kind === 'file' ? source.bytes.length : source.text.length);
  if (source.kind === 'clipboard') return classifyText(source.text, '', matcher);

  const { name, bytes } = source;
  if (ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte))
    return { format: 'workbook', bytes };
  const text = yield* decodeTextInChunks(bytes, encoding);
  yield 1;
  if (BINARY_CONTENT_PATTERN.test(text.slice(0, SAMPLE_LENGTH)))
    throw new ImportError({ reason: 'unsupportedFile' });
  return hasDecodingErrors(text)
    ? { format: 'invalidEncoding' }
    : classifyText(text, name, matcher);
}
