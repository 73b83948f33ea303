import { useState } from 'react';

import type { OpenProjectState } from '@/types/openProject.types';

import { useProjectActions } from './useProjectActions';

/**
 * Returns the open project as it was on mount. A form thus keeps its content during the exit
 * transition, although saving has already changed the project.
 */
export function useProjectSnapshot(): OpenProjectState {
  const { getState } = useProjectActions();
  const [snapshot] = useState(getState);
  return snapshot;
}
