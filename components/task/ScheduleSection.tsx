import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { DateSheet } from '@/components/overlay/DateSheet';
import { describeVariance } from '@/components/overview/describeVariance';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { getBaselineRange, getVarianceDays } from '@/core/schedule/baseline';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { TaskPreview } from '@/types/form.types';
import type { EpochDay } from '@/types/project.types';

interface ScheduleSectionProps {
  readonly preview: TaskPreview;
  readonly deadline: EpochDay | null;
  readonly onChangeDeadline: (deadline: EpochDay | null) => void;
}

/** The deadline, and the computed values that explain the dates. */
export function ScheduleSection({
  preview,
  deadline,
  onChangeDeadline,
}: ScheduleSectionProps): ReactNode {
  const { schedule, scheduledTask, drivingTask, end } = preview;
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { formatDate, formatDateRange, formatDuration } = useFormatter(schedule.project.dateFormat);
  const isDeadlineMissed = deadline !== null && end > deadline;
  const baseline = scheduledTask ? getBaselineRange(scheduledTask.task) : null;
  const varianceDays = scheduledTask ? getVarianceDays(schedule, scheduledTask) : null;

  function showDeadlineSheet(): void {
    showSheet(
      <DateSheet
        title={t('fields.names.deadline')}
        value={deadline}
        initialDay={end}
        calendar={schedule.calendar}
        onSelect={onChangeDeadline}
        onClear={() => onChangeDeadline(null)}
      />,
    );
  }

  return (
    <Section label={t('task.schedule.title')}>
      <RowGroup>
        <ListRow
          title={t('fields.names.deadline')}
          subtitle={isDeadlineMissed ? t('task.schedule.deadlineMissed') : undefined}
          value={deadline === null ? t('common.none') : formatDate(deadline)}
          trailing={isDeadlineMissed && <Icon name="error" size={18} color="statusError" />}
          onPress={showDeadlineSheet}
        />
        {drivingTask && <ListRow title={t('task.schedule.startSetBy')} value={drivingTask.name} />}
        {scheduledTask && (
          <ListRow
            title={t('fields.names.slack')}
            subtitle={t('task.schedule.slackHint')}
            value={formatDuration(scheduledTask.slackDays)}
          />
        )}
        {baseline && varianceDays !== null && (
          <ListRow
            title={t('fields.names.variance')}
            subtitle={formatDateRange(baseline)}
            trailing={<Badge {...describeVariance(varianceDays, t)} />}
          />
        )}
      </RowGroup>
    </Section>
  );
}
