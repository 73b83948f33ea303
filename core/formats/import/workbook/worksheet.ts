import { formatIsoDate, toEpochDay } from '@/core/calendar/epochDay';
import type { Job } from '@/core/job';
import { normalizeNewlines } from '@/core/text';

import { ImportError } from '../importError';
import { appendRow, MAX_COLUMN_COUNT, type TableRow } from '../table/table';
import { SERIAL_EPOCH } from '../values/date';
import {
  getAttribute,
  getChildText,
  listElementNames,
  parseXml,
  type XmlElement,
} from '../xml/xmlParser';
import type { CellStyle } from './cellStyles';

const SHARED_STRING_ELEMENT_NAMES = listElementNames('si r t');
const SHEET_ELEMENT_NAMES = listElementNames('sheetPr outlinePr sheetData row c v is r t');
const ESCAPED_CHARACTER_PATTERN = /_x([\dA-F]{4})_/g;
const SERIAL_EPOCHS = { 1900: SERIAL_EPOCH, 1904: toEpochDay(1904, 1, 1) };
/** 1 January 1901. A lower serial is the difference of two dates, which inherits their format. */
const MIN_DATE_SERIAL = 367;
/** 31 December 9999. */
const MAX_DATE_SERIAL = 2_958_465;
const SIGNIFICANT_DIGIT_COUNT = 15;
const ALPHABET_LENGTH = 26;
const CHAR_CODE_A = 65;

interface WorkbookContext {
  readonly sharedStrings: readonly string[];
  readonly styles: readonly CellStyle[];
  readonly dateSystem: keyof typeof SERIAL_EPOCHS;
}

/** Joins the runs of a rich-text string. */
function readRichText(element: XmlElement): string {
  if (element.name !== 't') return element.children.map(readRichText).join('');
  return normalizeNewlines(
    element.text.replace(ESCAPED_CHARACTER_PATTERN, (_escape, digits: string) =>
      String.fromCharCode(Number.parseInt(digits, 16)),
    ),
  );
}

export function* readSharedStrings(xml: string | null): Job<string[]> {
  const strings: string[] = [];
  function consumeElement(element: XmlElement): boolean {
    if (element.name === 'si') strings.push(readRichText(element));
    return element.name === 'si';
  }
  if (xml !== null)
    yield* parseXml(xml, { elementNames: SHARED_STRING_ELEMENT_NAMES, consumeElement });
  return strings;
}

/** Rounds as a spreadsheet displays, so that a stored 1.1000000000000001 is the WBS code 1.1. */
function formatNumber(value: number): string {
  return String(
    Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)),
  );
}

function formatNumericCell(
  value: number,
  style: CellStyle | undefined,
  context: WorkbookContext,
): string {
  if (style?.numberFormat === 'percent') return `${formatNumber(value * 100)}%`;
  if (style?.numberFormat !== 'date' || !(value <= MAX_DATE_SERIAL)) return formatNumber(value);
  // A formula over empty cells gives a serial of 0 or less.
  if (value < 1) return '';
  if (value < MIN_DATE_SERIAL) return formatNumber(value);
  return formatIsoDate(SERIAL_EPOCHS[context.dateSystem] + Math.floor(value));
}

function readCell(
  cell: XmlElement,
  style: CellStyle | undefined,
  context: WorkbookContext,
): string {
  const type = getAttribute(cell, 't');
  const value = getChildText(cell, 'v');
  if (type === '' || type === 'n')
    return value === '' ? '' : formatNumericCell(Number(value), style, context);
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  if (type === 'inlineStr') return readRichText(cell);
  if (type !== 's' || value === '') return value;
  const sharedString = context.sharedStrings.at(Number(value));
  if (sharedString === undefined) throw new ImportError({ reason: 'malformedFile' });
  return sharedString;
}

/** Returns the index from 0 of the column in a reference such as `AB12`. */
function parseColumnIndex(reference: string): number {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= CHAR_CODE_A; index += 1) {
    columnNumber = columnNumber * ALPHABET_LENGTH + reference.charCodeAt(index) - CHAR_CODE_A + 1;
  }
  return columnNumber - 1;
}

/** A cell without a reference follows the previous one. */
function readCells(
  row: XmlElement,
  groupLevel: number,
  context: WorkbookContext,
): Omit<TableRow, 'rowNumber'> {
  const cells: string[] = [];
  const indentLevels: number[] = [];
  let columnIndex = -1;
  for (const cell of row.children) {
    columnIndex = Math.max(columnIndex + 1, parseColumnIndex(getAttribute(cell, 'r')));
    if (cell.children.length === 0 || columnIndex >= MAX_COLUMN_COUNT) continue;
    while (cells.length < columnIndex) cells.push('');
    const style = context.styles.at(Number(getAttribute(cell, 's')));
    cells.push(readCell(cell, style, context));
    indentLevels[columnIndex] = groupLevel + (style?.indentLevel ?? 0);
  }
  return { cells, indentLevels };
}

/** Returns the cells as text, with dates in ISO form. */
export function* readWorksheet(xml: string, context: WorkbookContext): Job<TableRow[]> {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  // Row groups are a hierarchy only if the sheet declares that each summary row precedes its group.
  let isSummaryAbove = false;
  function consumeElement(element: XmlElement): boolean {
    if (element.name === 'outlinePr') {
      isSummaryAbove = ['0', 'false'].includes(getAttribute(element, 'summaryBelow'));
    }
    if (element.name !== 'row') return false;
    rowNumber = Number(getAttribute(element, 'r')) || rowNumber + 1;
    const groupLevel = isSummaryAbove ? Number(getAttribute(element, 'outlineLevel')) || 0 : 0;
    appendRow(rows, { rowNumber, ...readCells(element, groupLevel, context) });
    return true;
  }
  yield* parseXml(xml, { elementNames: SHEET_ELEMENT_NAMES, consumeElement });
  return rows;
}
