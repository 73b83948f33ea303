import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  computeDragPreview,
  computePreviewScene,
  createDropEdit,
  getDragSelection,
} from '@/core/gestures/dragEdits';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useExplainSortRestriction } from '@/hooks/useExplainSortRestriction';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useServices } from '@/hooks/useServices';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Drag, DragPreview, Selection } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';

export interface DragHandlers {
  readonly onDragStart: (drag: Drag) => void;
  readonly onDragChange: (drag: Drag) => void;
  readonly onDrop: (drag: Drag) => void;
  readonly onDragCancel: () => void;
}

interface ChartDrag {
  /** The scene as it would be after a drop. */
  readonly scene: ChartScene;
  readonly preview: DragPreview | null;
  /** The selection to draw, which follows the dragged item before the drop stores it. */
  readonly selection: Selection;
  readonly dragHandlers: DragHandlers;
}

function useStoredSelection(): Selection {
  const { selectedTaskIds, selectedAnnotationId, selectionMode } = useOpenProject().viewState;
  return { selectedTaskIds, selectedAnnotationId, selectionMode };
}

function useDragHandlers(scene: ChartScene, setDrag: (drag: Drag | null) => void): DragHandlers {
  const { t } = useTranslation();
  const { haptics, createId } = useServices();
  const { showToast } = useOverlay();
  const { getState, updateViewState } = useProjectActions();
  const applyEdit = useApplyEdit();
  const explainSortRestriction = useExplainSortRestriction();

  function isRefused(drag: Drag): boolean {
    const { schedule, viewState } = getState();
    if (drag.type === 'reorder') return viewState.sortKey !== 'outline';
    return drag.type === 'dates' && findScheduledTask(schedule, drag.taskId)?.isParent === true;
  }

  return {
    onDragStart: (drag) => {
      if (!isRefused(drag)) setDrag(drag);
      else if (drag.type === 'reorder') explainSortRestriction();
      else showToast({ message: t('edit.errors.parentReadOnly') });
    },
    onDragChange: (drag) => {
      if (isRefused(drag)) return;
      setDrag(drag);
      if (drag.type !== 'annotation') haptics.playSelection();
    },
    // One render removes the preview and shows the edit, so the old position never reappears.
    onDrop: useStableCallback((drag) => {
      setDrag(null);
      if (isRefused(drag)) return;
      const { viewState } = getState();
      const edit = createDropEdit(scene, drag, viewState, createId);
      updateViewState(getDragSelection(drag, viewState));
      if (edit === null) return;
      const result = applyEdit(edit);
      if (!result.ok || result.warnings.length > 0) haptics.playWarning();
    }),
    onDragCancel: () => setDrag(null),
  };
}

/** The preview is computed during render, so React skips the steps that it cannot keep up with. */
export function useChartDrag(scene: ChartScene): ChartDrag {
  const storedSelection = useStoredSelection();
  const [drag, setDrag] = useState<Drag | null>(null);
  const dragHandlers = useDragHandlers(scene, setDrag);
  return {
    scene: drag ? computePreviewScene(scene, drag, storedSelection) : scene,
    preview: drag && computeDragPreview(scene, drag),
    selection: drag ? getDragSelection(drag, storedSelection) : storedSelection,
    dragHandlers,
  };
}
