import { MILLISECONDS_PER_DAY } from '@/core/calendar/epochDay';
import { clamp } from '@/core/math';
import type { Timestamp } from '@/types/project.types';

/** The days that a project stays in Recently deleted. */
export const RETENTION_DAYS = 30;

/** Returns the days until a deleted project is purged, rounded up; 0 once it has expired. */
export function getRemainingRetentionDays(deletedAt: Timestamp, now: Timestamp): number {
  const elapsedDays = Math.floor((now - deletedAt) / MILLISECONDS_PER_DAY);
  return clamp(RETENTION_DAYS - elapsedDays, 0, RETENTION_DAYS);
}
