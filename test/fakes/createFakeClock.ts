import type { Timestamp } from '@/types/project.types';
import type { Clock } from '@/types/services.types';

export interface FakeClock extends Clock {
  readonly setTimestamp: (timestamp: Timestamp) => void;
}

/** Returns a stopped clock at 09:00 local time on Monday 1 March 2027. */
export function createFakeClock(): FakeClock {
  let now = new Date('2027-03-01T09:00:00').getTime();
  return {
    getTimestamp: () => now,
    setTimestamp: (timestamp) => {
      now = timestamp;
    },
  };
}
