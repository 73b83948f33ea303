import { DEFAULT_PRIORITY } from '@/core/defaults';
import { LIMITS } from '@/core/limits';
import { clamp } from '@/core/math';
import type { LinkType } from '@/types/import.types';

export const MSPDI_PRIORITY = { default: 500, step: 200 } as const;
export const MSPDI_MINUTES_PER_DAY = 480;
/** The `Type` of a calendar `Exception` that applies to consecutive days. */
export const MSPDI_DAILY_RECURRENCE_TYPE = 1;
/** `LinkLag` counts tenths of a minute. */
export const MSPDI_LAG_UNITS_PER_MINUTE = 10;

/** Indexed by the `Type` of a `PredecessorLink`. */
export const MSPDI_LINK_TYPES: readonly LinkType[] = [
  'finishToFinish',
  'finishToStart',
  'startToFinish',
  'startToStart',
];

/** The Microsoft Project task fields that hold the custom columns. */
export const MSPDI_CUSTOM_FIELDS = {
  customText: { id: '188743731', name: 'Text1' },
  customInt: { id: '188743767', name: 'Number1' },
  customFloat: { id: '188743768', name: 'Number2' },
} as const;

export function toMspdiPriority(priority: number): number {
  return MSPDI_PRIORITY.default + (priority - DEFAULT_PRIORITY) * MSPDI_PRIORITY.step;
}

export function fromMspdiPriority(value: number): number {
  const offset = (value - MSPDI_PRIORITY.default) / MSPDI_PRIORITY.step;
  const priority = DEFAULT_PRIORITY + Math.sign(offset) * Math.round(Math.abs(offset));
  return clamp(priority, LIMITS.minPriority, LIMITS.maxPriority);
}
