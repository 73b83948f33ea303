import type { RowError, RowTiming } from './importPlan';

/** The source text of the values that decide whether a row is skipped. Absent values are empty. */
interface RequiredTexts {
  readonly name: string;
  readonly start: string;
  readonly end: string;
  readonly duration: string;
}

/** A value is invalid if its text is present and its parsed counterpart in `timing` is null. */
export function findRowError(texts: RequiredTexts, timing: RowTiming): RowError | null {
  const { start, end, durationDays } = timing;
  if (texts.name === '') return { reason: 'missingName', field: 'name', value: '' };
  if (texts.start !== '' && start === null) {
    return { reason: 'invalidDate', field: 'start', value: texts.start };
  }
  if (texts.end !== '' && end === null) {
    return { reason: 'invalidDate', field: 'end', value: texts.end };
  }
  if (start !== null && end !== null && end < start) {
    return { reason: 'endBeforeStart', field: 'end', value: texts.end };
  }
  if (texts.duration !== '' && durationDays === null) {
    return { reason: 'invalidDuration', field: 'duration', value: texts.duration };
  }
  return null;
}
