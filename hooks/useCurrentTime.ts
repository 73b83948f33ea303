import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Timestamp } from '@/types/project.types';

import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time, refreshed on resume, on focus and every minute while the screen is focused. */
export function useCurrentTime(): Timestamp {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.getTimestamp);

  useAppStateChange(() => setNow(clock.getTimestamp()));

  useFocusEffect(
    useCallback(() => {
      setNow(clock.getTimestamp());
      const interval = setInterval(() => setNow(clock.getTimestamp()), REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [clock]),
  );

  return now;
}
