import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/overlay/FormSheet';
import { getBarKind } from '@/core/chart/barGeometry';
import { styleTasks } from '@/core/edits/taskEdits';
import { findMixedProperties, hasStyleChanges } from '@/core/forms/styleForm';
import { getLeafIndices, getSubtreeIndices } from '@/core/outline/selection';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import type { TaskStyle } from '@/types/project.types';

import { BarPreview } from './BarPreview';
import { StyleFields } from './StyleFields';

/** Applies the changed properties to `taskIds`, which must not be empty, and their descendants. */
export function TaskStyleSheet({ taskIds }: { readonly taskIds: Iterable<string> }): ReactNode {
  const { t } = useTranslation();
  const { project, schedule } = useProjectSnapshot();
  const applyEdit = useApplyEdit();
  const closeSheet = useCloseSheet();
  const [patch, setPatch] = useState<Partial<TaskStyle>>({});
  const tasks = getSubtreeIndices(schedule.outline, taskIds).map((index) => project.tasks[index]);
  const [sampleIndex] = getLeafIndices(schedule.outline, taskIds);
  const sampleTask = project.tasks[sampleIndex];
  const style = { ...sampleTask, ...patch };

  function saveStyle(): void {
    const args = { taskIds: tasks.map(({ id }) => id), style: patch };
    if (applyEdit((current) => styleTasks(current, args)).ok) closeSheet();
  }

  return (
    <FormSheet
      title={t('style.title')}
      subtitle={
        tasks.length === 1 ? sampleTask.name : t('common.taskCount', { count: tasks.length })
      }
      isDirty={hasStyleChanges(tasks, patch)}
      onSubmit={saveStyle}
      preview={
        <BarPreview
          kind={getBarKind(schedule, sampleIndex)}
          style={style}
          percentDone={sampleTask.percentDone}
          label={sampleTask.name}
        />
      }
    >
      <StyleFields
        value={style}
        mixedProperties={findMixedProperties(tasks, patch)}
        onChange={(change) => setPatch((current) => ({ ...current, ...change }))}
      />
    </FormSheet>
  );
}
