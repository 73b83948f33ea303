import { normalizeSearchText } from '@/core/searchText';

const TAB_WIDTH = 4;
const MAX_INDENT_LENGTH = 1024;
const INVISIBLE_MARK_PATTERN = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const LINE_BREAK_OR_TAB_PATTERN = /[\t\r\n]+/g;
/** Case-sensitive, because `Na` and `Nan` are names of people. */
const PLACEHOLDER_PATTERN = /^(?:[-–—]+|[Nn]one|NONE|null|NULL|nan|NaN|N\/?A|n\/a)$/;
const WORD_PATTERN = /[%#]|\d+|\p{L}[\p{L}\p{M}]*/gu;

/**
 * On Hermes, `test` takes a third of the time of `replace` when nothing matches. Either branch
 * leaves `pattern.lastIndex` at 0.
 */
function replaceRareMatches(text: string, pattern: RegExp, replacement: string): string {
  return pattern.test(text) ? text.replace(pattern, replacement) : text;
}

/** Removes direction marks, zero-width spaces and surrounding whitespace. */
function cleanText(text: string): string {
  return replaceRareMatches(text, INVISIBLE_MARK_PATTERN, '').trim();
}

/** `cleanText` for a value that is shown on one line. */
export function cleanName(text: string): string {
  return replaceRareMatches(cleanText(text), LINE_BREAK_OR_TAB_PATTERN, ' ');
}

/** `cleanText` that also empties a placeholder such as `-` or `None`. */
export function cleanValue(text: string): string {
  const value = cleanText(text);
  return PLACEHOLDER_PATTERN.test(value) ? '' : value;
}

/** Returns the width of the leading whitespace of `text`, in spaces. */
export function measureIndent(text: string): number {
  const indent = text.slice(0, Math.min(text.length - text.trimStart().length, MAX_INDENT_LENGTH));
  return indent.replace(/\t/g, ' '.repeat(TAB_WIDTH)).length;
}

/** Splits `text` into lower-case words without accents. `%` and `#` count as words. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

/** Returns a lookup key that ignores case, accents, spacing and punctuation. */
export function toKeyword(text: string): string {
  return splitWords(text).join('');
}

/** Maps the keyword of each comma-separated term to its value. The first definition takes precedence. */
export function indexKeywords<Value>(
  entries: readonly (readonly [value: Value, terms: string])[],
): ReadonlyMap<string, Value> {
  const pairs = entries.flatMap(([value, terms]) =>
    terms.split(',').map((term) => [toKeyword(term), value] as const),
  );
  return new Map(pairs.reverse());
}
