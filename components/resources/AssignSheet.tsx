import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/overlay/FormSheet';
import { assignResources } from '@/core/edits/resourceEdits';
import { createAssignmentForm, getAssignmentChanges } from '@/core/forms/assignmentForm';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import { useServices } from '@/hooks/useServices';

import { AssignmentFields } from './AssignmentFields';

export function AssignSheet(props: { readonly taskIds: Iterable<string> }): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { project, schedule } = useProjectSnapshot();
  const applyEdit = useApplyEdit();
  const closeSheet = useCloseSheet();
  const taskIds = [...props.taskIds];
  const initialForm = createAssignmentForm(project, taskIds);
  const [form, setForm] = useState(initialForm);
  const subtitle =
    taskIds.length === 1
      ? findScheduledTask(schedule, taskIds[0])?.task.name
      : t('common.taskCount', { count: taskIds.length });

  function saveAssignments(): void {
    const args = { taskIds, createId, ...getAssignmentChanges(form, project.resources) };
    if (applyEdit((current) => assignResources(current, args)).ok) closeSheet();
  }

  return (
    <FormSheet
      title={t('resources.assign')}
      subtitle={subtitle}
      isDirty={!isDeepEqual(initialForm, form)}
      onSubmit={saveAssignments}
    >
      <AssignmentFields
        resources={project.resources}
        form={form}
        isInitiallyAdding={project.resources.length === 0}
        onChange={setForm}
      />
    </FormSheet>
  );
}
