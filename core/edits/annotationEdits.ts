import { computeSchedule } from '@/core/schedule/computeSchedule';
import type { EditError, EditResult } from '@/types/edit.types';
import type { Annotation, Project } from '@/types/project.types';

import { applyChanges, rejectEdit } from './editResult';
import { isValidAnnotation } from './validation';

function findAnnotationError(project: Project, annotation: Annotation): EditError | null {
  const { taskIndexById } = computeSchedule(project).outline;
  if (annotation.taskId !== null && !taskIndexById.has(annotation.taskId)) return 'notFound';
  return isValidAnnotation(annotation) ? null : 'invalidValue';
}

export function addAnnotation(
  project: Project,
  { annotation }: { annotation: Annotation },
): EditResult {
  const isDuplicate = project.annotations.some((other) => other.id === annotation.id);
  const error = isDuplicate ? 'invalidValue' : findAnnotationError(project, annotation);
  if (error) return rejectEdit(error);
  return applyChanges(project, { annotations: [...project.annotations, annotation] });
}

/** `x` and `y` are relative to the anchor, so a `patch` that changes `taskId` should set them. */
export function updateAnnotation(
  project: Project,
  { annotationId, patch }: { annotationId: string; patch: Partial<Omit<Annotation, 'id'>> },
): EditResult {
  const current = project.annotations.find((annotation) => annotation.id === annotationId);
  if (!current) return rejectEdit('notFound');
  const updated = { ...current, ...patch, id: annotationId };
  const error = findAnnotationError(project, updated);
  if (error) return rejectEdit(error);
  const annotations = project.annotations.map((other) => (other === current ? updated : other));
  return applyChanges(project, { annotations });
}

export function deleteAnnotation(
  project: Project,
  { annotationId }: { annotationId: string },
): EditResult {
  const annotations = project.annotations.filter((annotation) => annotation.id !== annotationId);
  return applyChanges(project, { annotations });
}
