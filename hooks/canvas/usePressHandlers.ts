import { linkTasks } from '@/core/edits/linkEdits';
import { resolveLongPress, resolveTap, type TapTarget } from '@/core/gestures/tapActions';
import { selectTask, toggleId } from '@/core/view/selection';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useServices } from '@/hooks/useServices';

/** Touches and screen reader actions both go through these. */
export interface PressHandlers {
  /** A `target` of null is the empty canvas. */
  readonly onTap: (target: TapTarget | null, isDoubleTap: boolean) => void;
  readonly onLongPress: (target: TapTarget) => void;
  readonly onOpenTask: (taskId: string) => void;
  readonly onOpenAnnotation: (annotationId: string) => void;
}

export function usePressHandlers(
  onOpenTask: (taskId: string) => void,
  onOpenAnnotation: (annotationId: string) => void,
): PressHandlers {
  const { haptics, createId } = useServices();
  const { getState, updateViewState } = useProjectActions();
  const applyEdit = useApplyEdit();

  function completeLink(fromTaskId: string, toTaskId: string): void {
    const result = applyEdit((project) => linkTasks(project, { fromTaskId, toTaskId, createId }));
    if (result.ok) updateViewState(selectTask(toTaskId));
    else haptics.playWarning();
  }

  return {
    onTap: (target, isDoubleTap) => {
      const { viewState } = getState();
      const action = resolveTap(target, viewState, isDoubleTap);
      switch (action.type) {
        case 'none':
          return;
        case 'select':
          return updateViewState(action.selection);
        case 'toggleCollapsed':
          return updateViewState({
            collapsedTaskIds: toggleId(viewState.collapsedTaskIds, action.taskId),
          });
        case 'openTask':
          return onOpenTask(action.taskId);
        case 'openAnnotation':
          return onOpenAnnotation(action.annotationId);
        case 'link':
          return completeLink(action.fromTaskId, action.toTaskId);
      }
    },
    onLongPress: (target) => {
      haptics.playImpact();
      updateViewState(resolveLongPress(target, getState().viewState));
    },
    onOpenTask,
    onOpenAnnotation,
  };
}
