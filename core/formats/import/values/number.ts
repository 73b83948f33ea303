/** The character that groups thousands in a file, or null if nothing in the file indicates one. */
export type GroupSeparator = ',' | '.' | null;

const PLAIN_NUMBER_PATTERN = /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(?:\.\d{3})+(?:,\d+)?$/;
const SPACE_GROUPING_PATTERN = /(\d)[\s'’](?=\d{3})/g;

function removeGrouping(text: string, groupSeparator: GroupSeparator): string {
  const isDecimal = AMBIGUOUS_PATTERN.test(text) && text.at(-4) !== groupSeparator;
  if (isDecimal) return text;
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replace(/,/g, '');
  if (POINT_GROUPED_PATTERN.test(text)) return text.replace(/\./g, '');
  return text;
}

/** Accepts a decimal point or comma. `groupSeparator` only decides values such as `1,250`. */
export function parseNumber(text: string, groupSeparator: GroupSeparator = null): number | null {
  const compactText = text
    .normalize('NFKC')
    .replace('−', '-')
    .replace(SPACE_GROUPING_PATTERN, '$1');
  const plainText = removeGrouping(compactText, groupSeparator).replace(',', '.');
  const value = PLAIN_NUMBER_PATTERN.test(plainText) ? Number(plainText) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Reads `1,250` and `1.250` as 1250, the only reading that is a whole number. */
export function parseInteger(text: string): number | null {
  const value = parseNumber(text, text.includes(',') ? ',' : '.');
  return Number.isSafeInteger(value) ? value : null;
}

/** Infers the separator from the first of `texts` whose decimal separator is unambiguous. */
export function inferGroupSeparator(texts: readonly string[]): GroupSeparator {
  const decimalText = texts.find((text) => /[.,](?:\d{1,2}|\d{4,})$|^-?0[.,]\d+$/.test(text));
  if (decimalText === undefined) return null;
  return /,\d+$/.test(decimalText) ? '.' : ',';
}
