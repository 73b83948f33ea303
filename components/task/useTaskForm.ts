import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';

import { saveTask } from '@/core/edits/saveTask';
import { createTaskDraft, findTaskDraft } from '@/core/edits/taskDraft';
import { createTaskForm, findInvalidFields, toTaskDraft } from '@/core/forms/taskForm';
import { previewTiming } from '@/core/forms/taskTiming';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormGuard } from '@/hooks/useFormGuard';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import type { BarKind } from '@/types/chart.types';
import type { TaskForm, TaskFormField, TaskPreview, TaskTarget } from '@/types/form.types';
import type { RootStackParamList } from '@/types/navigation.types';
import type { Project } from '@/types/project.types';

type TaskEditorParams = RootStackParamList['TaskEditor'];

export interface TaskFormState {
  readonly project: Project;
  readonly target: TaskTarget;
  readonly kind: BarKind;
  readonly form: TaskForm;
  readonly preview: TaskPreview;
  readonly invalidFields: readonly TaskFormField[];
  readonly updateForm: (patch: Partial<TaskForm>) => void;
  /** Saves as one undo step and leaves the screen. Requires `invalidFields` to be empty. */
  readonly saveForm: () => void;
}

function createInitialState(
  project: Project,
  params: TaskEditorParams,
  decimalSeparator: string,
): { target: TaskTarget; initialForm: TaskForm } {
  if ('taskId' in params) {
    const draft = findTaskDraft(project, params.taskId);
    if (!draft) throw new Error(`The open project has no taskId "${params.taskId}"`);
    return { target: params, initialForm: createTaskForm(draft, decimalSeparator) };
  }
  const { draftName: name, type, belowTaskId, linkToPrevious } = params;
  const draft = createTaskDraft(project, { name, type, belowTaskId, linkToPrevious });
  return {
    target: { taskId: null, belowTaskId },
    initialForm: createTaskForm(draft, decimalSeparator),
  };
}

export function useTaskForm(params: TaskEditorParams): TaskFormState {
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const { project, schedule } = useProjectSnapshot();
  const { decimalSeparator } = useFormatter();
  const applyEdit = useApplyEdit();
  const [{ target, initialForm }] = useState(() =>
    createInitialState(project, params, decimalSeparator),
  );
  // The preview is state so that only a change of `timing` reschedules the project.
  const [{ form, preview }, setState] = useState(() => ({
    form: initialForm,
    preview: previewTiming(project, target, initialForm.timing),
  }));
  // A new task can arrive with a name from the quick entry, which leaving would discard.
  const hasUnsavedName = target.taskId === null && form.name.trim() !== '';
  const submitForm = useFormGuard(hasUnsavedName || !isDeepEqual(initialForm, form));

  function updateForm(patch: Partial<TaskForm>): void {
    const nextPreview = patch.timing && previewTiming(project, target, patch.timing);
    setState((current) => ({
      form: { ...current.form, ...patch },
      preview: nextPreview ?? current.preview,
    }));
  }

  function saveForm(): void {
    const draft = toTaskDraft(form, preview);
    let createdTaskId: string | undefined;
    submitForm(
      () => {
        const result = applyEdit((current) => saveTask(current, { ...target, draft, createId }));
        if (result.ok) createdTaskId = result.createdTaskIds[0];
        return result.ok;
      },
      () =>
        createdTaskId
          ? navigation.popTo('Editor', { focusTaskId: createdTaskId })
          : navigation.goBack(),
    );
  }

  const isParent = target.taskId !== null && findScheduledTask(schedule, target.taskId)?.isParent;
  const kind = isParent ? 'summary' : form.timing.type;
  const invalidFields = findInvalidFields(form, preview);
  return { project, target, kind, form, preview, invalidFields, updateForm, saveForm };
}
