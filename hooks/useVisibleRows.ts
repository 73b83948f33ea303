import { buildVisibleRows } from '@/core/outline/visibleRows';
import type { VisibleRows } from '@/types/view.types';

import { useLanguage } from './useLanguage';
import { useOpenProject } from './useOpenProject';
import { useToday } from './useToday';

/** Returns the rows of the open project. A change of selection keeps their identity. */
export function useVisibleRows(): VisibleRows {
  const { schedule, viewState } = useOpenProject();
  const { collapsedTaskIds, filter, sortKey } = viewState;
  const today = useToday();
  const language = useLanguage();
  return buildVisibleRows(schedule, { collapsedTaskIds, filter, sortKey, today, language });
}
