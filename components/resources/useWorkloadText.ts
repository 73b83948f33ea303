import { useTranslation } from 'react-i18next';

import type { Workload } from '@/core/schedule/workload';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/utils/joinDetails';

interface WorkloadText {
  readonly summary: string;
  /** Null if no day is overbooked. */
  readonly warning: string | null;
}

export function useWorkloadText({
  taskIndices,
  assignedDayCount,
  overbookedDayCount,
}: Workload): WorkloadText {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const count = taskIndices.length;
  return {
    summary:
      count === 0
        ? t('resources.noTasks')
        : joinDetails([t('common.taskCount', { count }), formatDuration(assignedDayCount)]),
    warning:
      overbookedDayCount === 0
        ? null
        : t('resources.overbookedDays', { count: overbookedDayCount }),
  };
}
