import type { ChartFont } from '@/types/chart.types';

const ELLIPSIS = '…';
const LINE_HEIGHT_RATIO = 1.3;
const BOLD_WIDTH_RATIO = 1.04;

// Advance widths in em. The Latin values are those of Inter Medium, rounded up; the serif font and
// the system fonts in exports are narrower.
const MONOSPACE_WIDTH = 0.61;
const DEFAULT_WIDTH = 0.64;
const FULL_WIDTH = 1;
const EMOJI_WIDTH = 1.3;
const ASCII_WIDTH_CLASSES: readonly (readonly [RegExp, number])[] = [
  [/[ ijlI.,:;'!|]/, 0.28],
  [/[frt()[\]/\\]/, 0.38],
  [/[mwMW@%]/, 0.93],
  [/[a-z]/, 0.59],
  [/[A-Z]/, 0.7],
];
const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  return ASCII_WIDTH_CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH;
});
const MONOSPACE_ASCII_WIDTHS = ASCII_WIDTHS.map(() => MONOSPACE_WIDTH);

// Combining accents, Thai vowel and tone marks, kana voicing marks and variation selectors.
const MARKS = '\\u0300-\\u036f\\u0e31\\u0e34-\\u0e3a\\u0e47-\\u0e4e\\u3099\\u309a\\ufe00-\\ufe0f';
const IDEOGRAPHS = '\\u2e80-\\u9fff\\uf900-\\ufaff\\uff01-\\uff60';
const CODE_POINT = '(?:[\\ud800-\\udbff][\\udc00-\\udfff]|[^])';
const SKIN_TONE = '\\ud83c[\\udffb-\\udfff]';

const ZERO_WIDTH_PATTERN = new RegExp(`[${MARKS}]|[\\u200b-\\u200f]|[\\udc00-\\udfff]`);
const FULL_WIDTH_PATTERN = new RegExp(`[${IDEOGRAPHS}\\uac00-\\ud7af…—ЖШЩЮЫФМ]`);
const EMOJI_PATTERN = /[\u2600-\u27bf\ud800-\udbff]/;
/** A character with its marks, its Thai leading and trailing vowels, or its emoji sequence. */
const CLUSTER_PATTERN = new RegExp(
  `[เ-ไ]?${CODE_POINT}(?:[${MARKS}]|[ะาๆ]|\\u0e33|${SKIN_TONE}|\\u200d${CODE_POINT})*`,
  'g',
);
/** The text between two line break opportunities: one ideograph or one word, with its spaces. */
const SEGMENT_PATTERN = new RegExp(
  `[「『（]*[${IDEOGRAPHS}][、。，！？」』）ー]*\\s*|[^\\s${IDEOGRAPHS}]+\\s*`,
  'g',
);

function getNonAsciiWidth(codeUnit: string): number {
  if (ZERO_WIDTH_PATTERN.test(codeUnit)) return 0;
  if (FULL_WIDTH_PATTERN.test(codeUnit)) return FULL_WIDTH;
  return EMOJI_PATTERN.test(codeUnit) ? EMOJI_WIDTH : DEFAULT_WIDTH;
}

export function getLineHeight(fontSize: number): number {
  return Math.ceil(fontSize * LINE_HEIGHT_RATIO);
}

/** Returns the approximate width of one line, in points. It errs on the wide side. */
export function estimateTextWidth(text: string, font: ChartFont): number {
  const asciiWidths = font.fontFamily === 'mono' ? MONOSPACE_ASCII_WIDTHS : ASCII_WIDTHS;
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    width += asciiWidths[text.charCodeAt(index)] ?? getNonAsciiWidth(text[index]);
  }
  return width * font.fontSize * (font.isBold ? BOLD_WIDTH_RATIO : 1);
}

function splitClusters(text: string): string[] {
  return text.match(CLUSTER_PATTERN) ?? [];
}

/** Shortens `text` with an ellipsis if it is wider than `maxWidth`. */
export function ellipsizeText(text: string, maxWidth: number, font: ChartFont): string {
  if (estimateTextWidth(text, font) <= maxWidth) return text;
  let remainingWidth = maxWidth - estimateTextWidth(ELLIPSIS, font);
  let prefix = '';
  for (const cluster of splitClusters(text)) {
    remainingWidth -= estimateTextWidth(cluster, font);
    if (remainingWidth < 0) break;
    prefix += cluster;
  }
  return prefix.trimEnd() + ELLIPSIS;
}

function wrapParagraph(paragraph: string, maxWidth: number, font: ChartFont): string[] {
  const isTooWide = (text: string): boolean => estimateTextWidth(text.trimEnd(), font) > maxWidth;
  const segments = (paragraph.match(SEGMENT_PATTERN) ?? []).flatMap((segment) =>
    isTooWide(segment) ? splitClusters(segment) : [segment],
  );
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && isTooWide(line + segment)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trimEnd()];
}

/**
 * Breaks `text` at line feeds, at spaces and between ideographs. A run that is wider than
 * `maxWidth`, such as a Thai phrase, breaks between character clusters.
 */
export function wrapText(text: string, maxWidth: number, font: ChartFont): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, font));
}
