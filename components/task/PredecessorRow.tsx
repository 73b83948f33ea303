import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { PredecessorDraft } from '@/types/edit.types';
import type { Schedule } from '@/types/schedule.types';
import { joinDetails } from '@/utils/joinDetails';

import { LagSheet } from './LagSheet';
import { describeTask } from './taskOptions';

interface PredecessorRowProps {
  readonly schedule: Schedule;
  readonly predecessor: PredecessorDraft;
  readonly onChangeLag: (lagDays: number) => void;
  readonly onRemove: () => void;
}

export function PredecessorRow({
  schedule,
  predecessor,
  onChangeLag,
  onRemove,
}: PredecessorRowProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const formatter = useFormatter(schedule.project.dateFormat);
  const taskIndex = schedule.outline.taskIndexById.get(predecessor.taskId);
  if (taskIndex === undefined) return null;

  const { name } = schedule.project.tasks[taskIndex];
  const { lagDays } = predecessor;
  const lagText = t(lagDays > 0 ? 'task.lag.wait' : 'task.lag.overlap', {
    count: Math.abs(lagDays),
  });
  return (
    <ListRow
      icon="link"
      iconTone="plain"
      title={name}
      subtitle={joinDetails([
        describeTask(schedule, taskIndex, formatter),
        lagDays !== 0 && lagText,
      ])}
      trailing={<Icon name="more-time" color="actionForeground" />}
      remove={{ label: t('common.removeItem', { name }), onPress: onRemove }}
      onPress={() =>
        showSheet(
          <LagSheet
            schedule={schedule}
            predecessorIndex={taskIndex}
            initialLagDays={lagDays}
            onSubmit={onChangeLag}
          />,
        )
      }
    />
  );
}
