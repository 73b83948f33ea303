import Papa from 'papaparse';

import type { Job } from '@/core/job';

import { ImportError } from '../importError';
import { countHeaderFields, type HeaderMatcher } from './headerMatcher';
import {
  appendRow,
  HEADER_SEARCH_ROW_COUNT,
  isFilledCell,
  MAX_COLUMN_COUNT,
  type Table,
  type TableRow,
} from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
/** The text parsed in one step, which also bounds the length of a row. */
const CHUNK_LENGTH = 512 * 1024;

interface DelimiterChoice {
  readonly delimiter: string;
  /** The number of fields that the best header candidate names. */
  readonly headerFieldCount: number;
  /** The fraction of the sampled rows that have several cells, from 0 to 1. */
  readonly splitRowFraction: number;
}

function scoreDelimiter(
  sample: string,
  delimiter: string,
  matcher: HeaderMatcher,
): DelimiterChoice {
  const { data: rows } = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: HEADER_SEARCH_ROW_COUNT,
  });
  const splitRows = rows.filter((cells) => cells.length > 1);
  const unsplitRows = rows.filter((cells) => cells.length === 1 && isFilledCell(cells[0]));
  const fieldCounts = splitRows.map((cells) => countHeaderFields(cells, matcher));
  return {
    delimiter,
    headerFieldCount: Math.max(0, ...fieldCounts),
    splitRowFraction: splitRows.length / Math.max(1, splitRows.length + unsplitRows.length),
  };
}

/** Chooses the delimiter that reveals the most headers or, among equals, splits the most rows. */
export function chooseDelimiter(text: string, matcher: HeaderMatcher): DelimiterChoice {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(sample, delimiter, matcher));
  scores.sort(
    (first, second) =>
      second.headerFieldCount - first.headerFieldCount ||
      second.splitRowFraction - first.splitRowFraction,
  );
  const [choice] = scores;
  // A quote opens a cell only directly after the delimiter, which must then include the space.
  const isPadded = choice.delimiter === ',' && text.includes(', "') && !/,(?! )/.test(text);
  return isPadded ? { ...choice, delimiter: ', ' } : choice;
}

/** Returns the complete rows of `chunk`. Unless `isLastChunk`, its final row may be cut off. */
function parseChunk(
  chunk: string,
  delimiter: string,
  isLastChunk: boolean,
): Papa.ParseStepResult<string[]>[] {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(chunk, { delimiter, newline: '\n', step: (result) => results.push(result) });
  return isLastChunk ? results : results.slice(0, -1);
}

/** Returns the empty rows that start `chunk`. A formatted sheet can end in a million of them. */
function getLeadingEmptyRows(chunk: string, delimiter: string): string {
  const valueIndex = chunk.search(new RegExp(`[^\\s${delimiter}]`));
  return chunk.slice(0, chunk.lastIndexOf('\n', valueIndex === -1 ? chunk.length : valueIndex) + 1);
}

/** Reads `text`, whose lines end in LF. */
export function* readDelimitedText(text: string, delimiter: string): Job<Table> {
  const rows: TableRow[] = [];
  let rowNumber = 1;
  let offset = 0;
  while (offset < text.length) {
    yield offset / text.length;
    const chunk = text.slice(offset, offset + CHUNK_LENGTH);
    const emptyRowsText = getLeadingEmptyRows(chunk, delimiter);
    if (emptyRowsText !== '') {
      rowNumber += emptyRowsText.split('\n').length - 1;
      offset += emptyRowsText.length;
      continue;
    }
    const isLastChunk = offset + chunk.length === text.length;
    const results = parseChunk(chunk, delimiter, isLastChunk);
    if (results.length === 0) throw new ImportError({ reason: 'unbalancedQuote', rowNumber });
    for (const { data: cells, errors } of results) {
      // A stray quote merges the rows after it into one cell.
      if (errors.length > 0) throw new ImportError({ reason: 'unbalancedQuote', rowNumber });
      if (cells.length > MAX_COLUMN_COUNT) cells.length = MAX_COLUMN_COUNT;
      appendRow(rows, { rowNumber, cells });
      rowNumber += 1;
    }
    offset += isLastChunk ? chunk.length : results[results.length - 1].meta.cursor;
  }
  yield 1;
  return { rows, delimiter };
}
