import { useSyncExternalStore } from 'react';

import { OpenProjectContext } from '@/contexts/OpenProjectContext';
import type { OpenProjectState } from '@/types/openProject.types';

import { useRequiredContext } from './useRequiredContext';

/**
 * Re-renders only when the selected value changes. `selectValue` must return a primitive or an
 * object that is part of the state.
 */
export function useProjectSelector<Value>(selectValue: (state: OpenProjectState) => Value): Value {
  const store = useRequiredContext(OpenProjectContext, 'OpenProjectProvider');
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
