import { DEFAULT_PRIORITY } from '@/core/defaults';
import { fromMspdiPriority, MSPDI_PRIORITY } from '@/core/formats/mspdiCodes';
import { LIMITS } from '@/core/limits';

import { parseInteger } from './number';
import { toKeyword } from './text';
import { PRIORITY_BY_KEYWORD } from './vocabulary';

/** Microsoft Project's 0 to 1000 scale is recognized by its default value. */
export function isMspdiPriorityColumn(texts: readonly string[]): boolean {
  return texts.includes(String(MSPDI_PRIORITY.default));
}

export function parsePriority(text: string, isMspdiScale: boolean): number | null {
  const value = parseInteger(text);
  if (value === null) return PRIORITY_BY_KEYWORD.get(toKeyword(text)) ?? null;
  if (isMspdiScale) return fromMspdiPriority(value);
  // OmniPlan writes 0 for a task without a priority.
  if (value === 0) return DEFAULT_PRIORITY;
  return value >= LIMITS.minPriority && value <= LIMITS.maxPriority ? value : null;
}
