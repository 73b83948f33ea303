import { parseNumber, type GroupSeparator } from './number';
import { splitWords, toKeyword } from './text';
import { DURATION_UNITS, NORDIC_DURATION_UNITS, type DurationUnit } from './vocabulary';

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
/** Tolerates floating-point error, so that 480 minutes do not round up to 2 days. */
const ROUNDING_TOLERANCE = 1e-6;
const TERM_PATTERN = /([.,]?\d[\d.,]*)(\D*)/g;
/** Planners write `3m` for minutes, and people for months. */
const AMBIGUOUS_UNIT_PATTERN = /^(?:[1-9]|1[0-2])(?:[.,]\d+)? ?m$/i;
const NORDIC_HEADER_PATTERN = /varighe[dt]|varaktighet|kesto/i;

interface DurationNotation {
  /** The unit of a bare number. */
  readonly defaultUnit?: DurationUnit;
  readonly units?: ReadonlyMap<string, DurationUnit>;
  readonly groupSeparator?: GroupSeparator;
}

export function roundUpDays(days: number): number {
  return days === 0 ? 0 : Math.max(1, Math.ceil(days - ROUNDING_TOLERANCE));
}

/** Returns the units of the language of `header`, and the one it states, as in `Duration (h)`. */
export function inferDurationNotation(header: string): DurationNotation {
  const units = NORDIC_HEADER_PATTERN.test(header) ? NORDIC_DURATION_UNITS : DURATION_UNITS;
  const defaultUnit = splitWords(header)
    .map((word) => units.get(word))
    .findLast((unit) => unit !== undefined);
  return { units, defaultUnit };
}

/** Parses `5`, `0.5 hrs`, `3w 2d 4h` or `12 days?` into whole working days. */
export function parseDuration(text: string, notation: DurationNotation = {}): number | null {
  const { defaultUnit = 'day', units = DURATION_UNITS, groupSeparator } = notation;
  const durationText = text.normalize('NFKC');
  if (text.length > MAX_DURATION_LENGTH || !/^\+?[.,]?\d/.test(durationText)) return null;
  if (AMBIGUOUS_UNIT_PATTERN.test(durationText)) return null;
  const terms = [...durationText.matchAll(TERM_PATTERN)];
  let days = 0;
  for (const [, amountText, unitText] of terms) {
    const isBareNumber = terms.length === 1 && /^[\s?]*$/.test(unitText);
    const unit = isBareNumber ? defaultUnit : units.get(toKeyword(unitText));
    const amount = parseNumber(amountText, groupSeparator);
    if (unit === undefined || amount === null) return null;
    days += amount * DAYS_PER_UNIT[unit];
  }
  return roundUpDays(days);
}
