import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import type { EpochDay } from '@/types/project.types';
import { getLocalDay, getNextMidnight } from '@/utils/localDay';

export const TodayContext = createContext<EpochDay | null>(null);

/** Provides the local date, refreshed on resume and at midnight. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const [timestamp, setTimestamp] = useState(clock.getTimestamp);

  useAppStateChange(() => setTimestamp(clock.getTimestamp()));

  useEffect(() => {
    const delayMs = getNextMidnight(timestamp) - timestamp;
    const timer = setTimeout(() => setTimestamp(clock.getTimestamp()), delayMs);
    return () => clearTimeout(timer);
  }, [clock, timestamp]);

  return <TodayContext value={getLocalDay(timestamp)}>{children}</TodayContext>;
}
