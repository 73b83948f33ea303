import { AnnotationSheet } from '@/components/annotation/AnnotationSheet';
import { addAnnotation, deleteAnnotation, updateAnnotation } from '@/core/edits/annotationEdits';
import { createAnnotation } from '@/core/forms/annotationForm';
import { computeAnnotationPlacement } from '@/core/forms/annotationPlacement';
import { selectAnnotation } from '@/core/view/selection';
import type { Edit } from '@/types/edit.types';
import type { Annotation } from '@/types/project.types';

import type { CommandEnvironment } from './command.types';

/** Applies `edit`, then selects `annotation` and scrolls to it. Returns false if it is refused. */
function saveAnnotation(
  { applyEdit, revealTasks, actions, canvas }: CommandEnvironment,
  { id, taskId }: Annotation,
  edit: Edit,
): boolean {
  if (!applyEdit(edit).ok) return false;
  if (taskId !== null) revealTasks([taskId]);
  actions.updateViewState(selectAnnotation(id));
  canvas.scrollToAnnotation(id);
  return true;
}

function insertAnnotation(environment: CommandEnvironment, annotation: Annotation): boolean {
  return saveAnnotation(environment, annotation, (project) =>
    addAnnotation(project, { annotation }),
  );
}

export function duplicateAnnotation(environment: CommandEnvironment, original: Annotation): void {
  const id = environment.services.createId();
  insertAnnotation(environment, { ...original, id, y: original.y + 1 });
}

/** Resolves to false if the user cancels. */
export async function confirmAndDeleteAnnotation(
  { overlay, applyEdit, t }: CommandEnvironment,
  { id, kind }: Annotation,
): Promise<boolean> {
  const isConfirmed = await overlay.requestConfirmation({
    title: t(`annotation.deleteTitles.${kind}`),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) applyEdit((project) => deleteAnnotation(project, { annotationId: id }));
  return isConfirmed;
}

export function openNewAnnotation(environment: CommandEnvironment): void {
  const { state, canvas, overlay, services, getVisibleRows } = environment;
  const placement = computeAnnotationPlacement(
    state,
    canvas.getVisibleRange(),
    getVisibleRows().rowIndexByTaskIndex,
  );
  overlay.showSheet(
    <AnnotationSheet
      original={createAnnotation(services.createId(), placement)}
      onSave={(annotation) => insertAnnotation(environment, annotation)}
    />,
  );
}

export function openAnnotation(environment: CommandEnvironment, original: Annotation): void {
  environment.overlay.showSheet(
    <AnnotationSheet
      original={original}
      onSave={(annotation) =>
        saveAnnotation(environment, annotation, (project) =>
          updateAnnotation(project, { annotationId: annotation.id, patch: annotation }),
        )
      }
      onDelete={() => confirmAndDeleteAnnotation(environment, original)}
    />,
  );
}
