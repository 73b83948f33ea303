const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ı: 'i',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes differences of case, accents and character width from `text`. */
export function normalizeSearchText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .toLowerCase()
    .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/** Returns a predicate for texts that contain `query`. A blank `query` matches every text. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const normalizedQuery = normalizeSearchText(query.trim());
  return (text) => normalizedQuery === '' || normalizeSearchText(text).includes(normalizedQuery);
}
