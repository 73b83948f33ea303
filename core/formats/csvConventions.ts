import Papa from 'papaparse';

export const CSV_HEADERS = [
  'WBS',
  'Name',
  'Type',
  'Start',
  'Duration',
  'PercentDone',
  'Priority',
  'Resources',
  'Predecessors',
  'CustomText',
  'CustomInt',
  'CustomFloat',
  'Notes',
] as const;

export const LIST_SEPARATOR = ';';

// Leading apostrophes are part of the pattern so that text which looks escaped is escaped again.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to `text` that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text[0] === "'" && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Joins `items` into one cell, quoting an item that contains the separator or a quote. */
export function joinList(items: readonly string[]): string {
  const needsQuotes = items.some((item) => item.includes(LIST_SEPARATOR) || item.includes('"'));
  if (!needsQuotes) return items.join(LIST_SEPARATOR);
  return Papa.unparse([[...items]], { delimiter: LIST_SEPARATOR });
}

/** The inverse of `joinList`. */
export function splitList(text: string, separator: string): string[] {
  if (!text.includes('"')) return text.split(separator);
  return Papa.parse<string[]>(text, { delimiter: separator, newline: '\n' }).data.flat();
}
