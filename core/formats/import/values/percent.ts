import { roundPercent } from '@/core/schedule/progress';

import { parseDate } from './date';
import { parseNumber } from './number';
import { toKeyword } from './text';
import { BOOLEANS, PERCENT_BY_STATUS } from './vocabulary';

/** A column is fractional if its bare numbers are all within 0 to 1 and one has decimals. */
export function isFractionalColumn(texts: readonly string[]): boolean {
  const numberTexts = texts.filter((text) => parseNumber(text) !== null);
  return (
    numberTexts.some((text) => /[.,]/.test(text)) &&
    numberTexts.every((text) => (parseNumber(text) ?? 0) <= 1)
  );
}

/** Returns 100 or 0 for a status such as `Done`, a Boolean or a completion date. */
export function parseStatusPercent(text: string): number | null {
  const keyword = toKeyword(text);
  if (BOOLEANS.has(keyword)) return BOOLEANS.get(keyword) ? 100 : 0;
  return PERCENT_BY_STATUS.get(keyword) ?? (parseDate(text) === null ? null : 100);
}

export function parsePercent(text: string, isFractional: boolean = false): number | null {
  const numberText = text.replace(/[%％]/, '').trim();
  const value = parseNumber(numberText);
  if (value === null) return parseStatusPercent(text);
  const percent = isFractional && numberText === text ? value * 100 : value;
  return percent >= 0 && percent <= 100 ? roundPercent(percent) : null;
}
