import type { Job } from '@/core/job';
import { clamp } from '@/core/math';

import { findElements, getAttribute, listElementNames, parseXml } from '../xml/xmlParser';

const ELEMENT_NAMES = listElementNames('numFmts numFmt cellXfs xf alignment');
const BUILT_IN_PERCENT_IDS = [9, 10];
/** Inclusive ranges, with the East Asian and Thai formats. */
const BUILT_IN_DATE_ID_RANGES = [
  [14, 17],
  [22, 22],
  [27, 36],
  [50, 58],
  [71, 81],
];
/** Quoted text, escaped characters and bracketed colors or locales. */
const LITERAL_PATTERN = /"[^"]*"|\\.|\[[^\]]*\]/g;
const MAX_FORMAT_CODE_LENGTH = 255;
const MAX_INDENT_LEVEL = 250;

export type NumberFormat = 'date' | 'percent' | 'number';

export interface CellStyle {
  readonly numberFormat: NumberFormat;
  readonly indentLevel: number;
}

function classifyNumberFormat(formatId: number, formatCode: string | undefined): NumberFormat {
  if (formatCode === undefined) {
    if (BUILT_IN_PERCENT_IDS.includes(formatId)) return 'percent';
    const isDate = BUILT_IN_DATE_ID_RANGES.some(([min, max]) => formatId >= min && formatId <= max);
    return isDate ? 'date' : 'number';
  }
  const tokens = formatCode.slice(0, MAX_FORMAT_CODE_LENGTH).replace(LITERAL_PATTERN, '');
  if (/[dy]|mmm/i.test(tokens)) return 'date';
  return tokens.includes('%') ? 'percent' : 'number';
}

/** Returns the styles in the order that the `s` attribute of a cell indexes. */
export function* readCellStyles(stylesXml: string | null): Job<CellStyle[]> {
  if (stylesXml === null) return [];
  const root = yield* parseXml(stylesXml, { elementNames: ELEMENT_NAMES });
  const codeById = new Map(
    findElements(root, 'numFmts', 'numFmt').map((format) => [
      getAttribute(format, 'numFmtId'),
      getAttribute(format, 'formatCode'),
    ]),
  );
  return findElements(root, 'cellXfs', 'xf').map((style) => {
    const formatId = getAttribute(style, 'numFmtId');
    const alignment = findElements(style, 'alignment').at(0);
    const indentLevel = (alignment && Number(getAttribute(alignment, 'indent'))) || 0;
    return {
      numberFormat: classifyNumberFormat(Number(formatId), codeById.get(formatId)),
      indentLevel: clamp(indentLevel, 0, MAX_INDENT_LEVEL),
    };
  });
}
