import { parseNumber, type GroupSeparator } from './number';
import { splitWords, toKeyword } from './text';
import { DURATION_UNITS, type DurationUnit } from './vocabulary';

const MAX_DURATION_LENGTH = 64;
const HOURS_PER_DAY = 8;
const DAYS_PER_UNIT: Record<DurationUnit, number> = {
  minute: 1 / (60 * HOURS_PER_DAY),
  hour: 1 / HOURS_PER_DAY,
  day: 1,
  elapsedDay: 5 / 7,
  week: 5,
  month: 20,
};
/** Absorbs floating-point error, so that 480 minutes do not round up to 2 days. */
const ROUNDING_TOLERANCE = 1e-6;
const TERM_PATTERN = /([.,]?\d[\d.,]*)(\D*)/g;

export interface DurationNotation {
  /** The unit of a bare number. */
  readonly defaultUnit?: DurationUnit;
  readonly groupSeparator?: GroupSeparator;
}

export function roundUpDays(days: number): number {
  return days === 0 ? 0 : Math.max(1, Math.ceil(days - ROUNDING_TOLERANCE));
}

/** Returns the unit that a header such as `Duration (hours)` states. */
export function findHeaderUnit(header: string): DurationUnit | undefined {
  return splitWords(header)
    .map((word) => DURATION_UNITS.get(word))
    .findLast((unit) => unit !== undefined);
}

/** Parses `5`, `0.5 hrs`, `3w 2d 4h` or `12 days?` into whole working days. */
export function parseDuration(text: string, notation: DurationNotation = {}): number | null {
  const durationText = text.normalize('NFKC');
  if (text.length > MAX_DURATION_LENGTH || !/^\+?[.,]?\d/.test(durationText)) return null;
  const terms = [...durationText.matchAll(TERM_PATTERN)];
  let days = 0;
  for (const [, amountText, unitText] of terms) {
    const isBareNumber = terms.length === 1 && /^[\s?]*$/.test(unitText);
    const unit = isBareNumber
      ? (notation.defaultUnit ?? 'day')
      : DURATION_UNITS.get(toKeyword(unitText));
    const amount = parseNumber(amountText, notation.groupSeparator);
    if (unit === undefined || amount === null) return null;
    days += amount * DAYS_PER_UNIT[unit];
  }
  return roundUpDays(days);
}
