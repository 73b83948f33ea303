import type { RefObject } from 'react';

import { computeRevealPatch } from '@/core/view/viewChanges';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useToday } from '@/hooks/useToday';
import type { GanttCanvasHandle } from '@/types/canvas.types';

/** Returns a function that unfilters and expands the rows of `taskIds` and scrolls to the first. */
export function useRevealTasks(
  canvasRef: RefObject<GanttCanvasHandle | null>,
): (taskIds: readonly string[]) => void {
  const { getState, updateViewState } = useProjectActions();
  const today = useToday();
  return (taskIds) => {
    updateViewState(computeRevealPatch(getState(), taskIds, today));
    canvasRef.current?.scrollToTask(taskIds[0]);
  };
}
