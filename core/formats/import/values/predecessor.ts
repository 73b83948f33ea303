import type { LinkType } from '@/types/import.types';

import { parseDuration } from './duration';
import { cleanValue } from './text';
import { LINK_TYPES } from './vocabulary';

interface PredecessorReference {
  /** The list item as written. */
  readonly text: string;
  /** Null if the item refers to no row. */
  readonly rowIndex: number | null;
  readonly type: LinkType;
  /** Null if the item has a lag that is not a duration. */
  readonly lagDays: number | null;
}

export type RowResolver = (reference: string) => number | null;

/** Tried in order, and only on text that is not itself a reference: a name can contain commas. */
const LIST_SEPARATORS = [/[;；\n|]/, /[,，、]/];
const CODE_LIST_PATTERN = /^[\d. ]+$/;
const EXPORTED_LIST_PATTERN = /^[\d.;]+$/;
const MAX_ITEM_LENGTH = 256;
/** `3FS+2d`, `3EA+1,5 Tage`, or GanttProject's `3-FS=P2D`. */
const LAG_PATTERNS = [/^(.+)[=>]P(-?)(\d+D)$/, /^(.+)([+-])\s*(\d[^,;+-]*(?:,\d+ [^\d,;+-]+)?)$/];

function parseTypedReference(
  text: string,
  resolveRow: RowResolver,
): Pick<PredecessorReference, 'rowIndex' | 'type'> {
  const rowIndex = resolveRow(text);
  const type = rowIndex === null ? LINK_TYPES.get(text.slice(-2).toLowerCase()) : undefined;
  if (type === undefined) return { rowIndex, type: 'finishToStart' };
  return { rowIndex: resolveRow(text.slice(0, -2).replace(/[ :-]$/, '')), type };
}

function parseItem(text: string, resolveRow: RowResolver): PredecessorReference {
  const { rowIndex, type } = parseTypedReference(text, resolveRow);
  const canHaveLag = rowIndex === null && text.length <= MAX_ITEM_LENGTH;
  const match = canHaveLag && LAG_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  // `3-5` is a range or a code, not row 3 with a lag of -5.
  if (!match || /\d ?- ?\d+$/.test(text)) return { text, rowIndex, type, lagDays: 0 };

  const [, reference, sign, lagText] = match;
  const days = parseDuration(lagText);
  const lagDays = days !== null && days > 0 && sign === '-' ? -days : days;
  return { text, ...parseTypedReference(reference.trim(), resolveRow), lagDays };
}

/** Parses a list such as `4,2`, `1.2+3d;1.4` or `5EA+3t`. */
export function parsePredecessors(text: string, resolveRow: RowResolver): PredecessorReference[] {
  if (text === '') return [];
  // The spelling of the CSV export takes the cheapest path: its codes have no type and no lag.
  if (EXPORTED_LIST_PATTERN.test(text)) {
    return text
      .split(';')
      .filter((code) => code !== '')
      .map((code) => ({
        text: code,
        rowIndex: resolveRow(code),
        type: 'finishToStart',
        lagDays: 0,
      }));
  }
  const predecessor = parseItem(text, resolveRow);
  if (predecessor.rowIndex !== null) return [predecessor];

  const separators = CODE_LIST_PATTERN.test(text) ? [/ /] : LIST_SEPARATORS;
  const separator = separators.find((pattern) => pattern.test(text));
  if (separator === undefined) return [predecessor];
  return text.split(separator).flatMap((item) => parsePredecessors(cleanValue(item), resolveRow));
}
