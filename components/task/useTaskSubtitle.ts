import { useTranslation } from 'react-i18next';

import { findScheduledTask } from '@/core/schedule/scheduledTask';
import type { TaskPreview } from '@/types/form.types';
import { joinDetails } from '@/utils/joinDetails';

/** Returns the WBS number of the task, its parent or project, and whether it is critical. */
export function useTaskSubtitle({ schedule, scheduledTask }: TaskPreview): string | undefined {
  const { t } = useTranslation();
  if (!scheduledTask) return undefined;
  const { parentId } = scheduledTask.task;
  const parent = parentId === null ? undefined : findScheduledTask(schedule, parentId);
  return joinDetails([
    scheduledTask.wbs,
    t('task.inGroup', { name: parent?.task.name ?? schedule.project.title }),
    scheduledTask.isCritical && t('task.onCriticalPath'),
  ]);
}
