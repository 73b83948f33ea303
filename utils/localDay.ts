import { toEpochDay } from '@/core/calendar/epochDay';
import type { EpochDay, Timestamp } from '@/types/project.types';

/** Returns the calendar day of `timestamp` in the device's time zone. */
export function getLocalDay(timestamp: Timestamp): EpochDay {
  const date = new Date(timestamp);
  return toEpochDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Returns the first local midnight after `timestamp`. */
export function getNextMidnight(timestamp: Timestamp): Timestamp {
  return new Date(timestamp).setHours(24, 0, 0, 0);
}
