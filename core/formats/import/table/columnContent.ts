import type { ImportField } from '@/types/import.types';

import { parseHexColor } from '../values/color';
import { parseDate } from '../values/date';
import { parseDuration } from '../values/duration';
import { parseInteger } from '../values/number';
import { parsePercent } from '../values/percent';
import { parsePriority } from '../values/priority';
import { cleanValue, toKeyword } from '../values/text';
import { BOOLEANS } from '../values/vocabulary';
import { getCell, type TableRow } from './table';

const SAMPLE_SIZE = 30;

export function isDateText(text: string): boolean {
  return parseDate(text, 'dayFirst') !== null || parseDate(text, 'monthFirst') !== null;
}

export function isOutlineCode(text: string): boolean {
  return /^\d[\d.]*$/.test(text);
}

function isWordText(text: string): boolean {
  return /\p{L}/u.test(text) && !isDateText(text);
}

const VALUE_PREDICATES: Partial<Record<ImportField, (text: string) => boolean>> = {
  name: isWordText,
  resources: isWordText,
  notes: isWordText,
  start: isDateText,
  end: isDateText,
  deadline: isDateText,
  wbs: isOutlineCode,
  duration: (text) => parseDuration(text) !== null,
  percentDone: (text) => parsePercent(text) !== null && !isDateText(text),
  priority: (text) => parsePriority(text, false) !== null,
  level: (text) => parseInteger(text) !== null,
  milestone: (text) => BOOLEANS.has(toKeyword(text)),
  color: (text) => parseHexColor(text) !== null,
};

/** Returns the first non-empty values of a column. */
export function sampleColumn(rows: readonly TableRow[], columnIndex: number): string[] {
  const values: string[] = [];
  for (let rowIndex = 0; rowIndex < rows.length && values.length < SAMPLE_SIZE; rowIndex += 1) {
    const cell = getCell(rows[rowIndex], columnIndex);
    const value = cell === '' ? '' : cleanValue(cell);
    if (value !== '') values.push(value);
  }
  return values;
}

/** True if most of the first rows leave the column empty, as below a merged phase name. */
export function isSparseColumn(rows: readonly TableRow[], columnIndex: number): boolean {
  const firstRows = rows.slice(0, SAMPLE_SIZE);
  return sampleColumn(firstRows, columnIndex).length < firstRows.length / 2;
}

/** True if most of `values` are valid for `field`. */
export function hasValuesOfField(values: readonly string[], field: ImportField): boolean {
  const validValues = values.filter((value) => VALUE_PREDICATES[field]?.(value) ?? true);
  return validValues.length > values.length / 2;
}

export function isMostlyUnique(values: readonly string[]): boolean {
  return new Set(values).size > values.length / 2;
}
