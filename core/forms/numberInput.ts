/** An empty field is valid and has the value null. */
type NumberInput = { readonly ok: true; readonly value: number | null } | { readonly ok: false };

const INTEGER_PATTERN = /^[+-]?\d+$/;
/** Accepts an exponent because `String` writes very large and very small numbers with one. */
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const UNICODE_MINUS_SIGN = '\u2212';

function parseNumberInput(
  text: string,
  pattern: RegExp,
  isInRange: (value: number) => boolean,
): NumberInput {
  // NFKC converts the full-width digits of Chinese, Japanese and Korean keyboards.
  const asciiText = text
    .normalize('NFKC')
    .trim()
    .replace(UNICODE_MINUS_SIGN, '-')
    .replace(',', '.');
  if (asciiText === '') return { ok: true, value: null };
  const value = Number(asciiText);
  if (!pattern.test(asciiText) || !isInRange(value)) return { ok: false };
  return { ok: true, value: Object.is(value, -0) ? 0 : value };
}

export function parseIntegerInput(text: string): NumberInput {
  return parseNumberInput(text, INTEGER_PATTERN, Number.isSafeInteger);
}

/** Accepts a comma or a point as the decimal separator, and no grouping separators. */
export function parseDecimalInput(text: string): NumberInput {
  return parseNumberInput(text, DECIMAL_PATTERN, Number.isFinite);
}

export function formatNumberInput(value: number | null, decimalSeparator = '.'): string {
  return value === null ? '' : String(value).replace('.', decimalSeparator);
}
