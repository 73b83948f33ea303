import { memoize } from '@/core/memoize';
import { IMPORT_FIELDS, type ColumnTitles, type ImportField } from '@/types/import.types';

import { splitWords, toKeyword } from '../values/text';
import { HEADER_ALIASES } from './headerAliases';

const MAX_HEADER_LENGTH = 80;
/** In an unspaced script, each character counts as a word. */
const MAX_ALIAS_WORD_COUNT = 12;
/** Too common inside other headers to identify a field unless they are the whole header. */
const EXACT_ONLY_KEYWORDS = new Set(splitWords('date datum fecha from to von bis od do ad'));
/** Thai, Hangul and CJK, in which a header is not split into words by spaces. */
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0e7f\u1100-\u11ff\u3040-\ud7af]/;

export interface HeaderMatch {
  readonly field: ImportField;
  /** False if the alias is only a part of the header. */
  readonly isExact: boolean;
  /** The index of the alias among those of `field`. */
  readonly aliasIndex: number;
}

type Alias = Omit<HeaderMatch, 'isExact'>;

export interface HeaderMatcher {
  readonly findExactField: (header: string) => ImportField | undefined;
  /** Returns the exact match or, without one, a match for each alias that `header` contains. */
  readonly findMatches: (header: string) => HeaderMatch[];
}

function indexAliases(getTerms: (field: ImportField) => readonly string[]): Map<string, Alias> {
  const entries = IMPORT_FIELDS.flatMap((field) =>
    getTerms(field).map((term, aliasIndex) => [toKeyword(term), { field, aliasIndex }] as const),
  );
  return new Map(entries.filter(([keyword]) => keyword !== '').reverse());
}

const BUILT_IN_ALIASES = indexAliases((field) => HEADER_ALIASES[field].split(','));

/** Returns the keyword of every run of consecutive words in `header`. */
function listContainedKeywords(header: string): string[] {
  const words = splitWords(header.replace(/([a-z])([A-Z])/g, '$1 $2')).flatMap((word) =>
    UNSPACED_SCRIPT_PATTERN.test(word) ? [...word] : [word],
  );
  return words.flatMap((_word, startIndex) => {
    const run = words.slice(startIndex, startIndex + MAX_ALIAS_WORD_COUNT);
    return run.map((_lastWord, lastIndex) => run.slice(0, lastIndex + 1).join(''));
  });
}

export function createHeaderMatcher(columnTitles: ColumnTitles): HeaderMatcher {
  const translatedAliases = indexAliases((field) => columnTitles[field] ?? []);

  function findAlias(keyword: string): Alias | undefined {
    return BUILT_IN_ALIASES.get(keyword) ?? translatedAliases.get(keyword);
  }

  const findExactAlias = memoize((header: string) =>
    header.length > MAX_HEADER_LENGTH ? null : (findAlias(toKeyword(header)) ?? null),
  );

  function findMatches(header: string): HeaderMatch[] {
    const exactAlias = findExactAlias(header);
    if (exactAlias) return [{ ...exactAlias, isExact: true }];
    return listContainedKeywords(header.slice(0, MAX_HEADER_LENGTH))
      .filter((keyword) => !EXACT_ONLY_KEYWORDS.has(keyword))
      .flatMap((keyword) => findAlias(keyword) ?? [])
      .map((alias) => ({ ...alias, isExact: false }));
  }

  return { findExactField: (header) => findExactAlias(header)?.field, findMatches };
}

/** Counts the distinct fields that `cells` name exactly. */
export function countHeaderFields(cells: readonly string[], matcher: HeaderMatcher): number {
  return new Set(cells.flatMap((cell) => matcher.findExactField(cell) ?? [])).size;
}
