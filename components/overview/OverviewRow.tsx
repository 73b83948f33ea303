import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ColorMark } from '@/components/ui/ColorMark';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/constants/theme';
import { countDelayDays } from '@/core/schedule/overview';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import type { EpochDay } from '@/types/project.types';
import type { Schedule, ScheduledTask, WorkCalendar } from '@/types/schedule.types';
import { joinDetails } from '@/utils/joinDetails';

import { describeVariance } from './describeVariance';
import type { SectionKey } from './overviewSections';

interface OverviewRowProps {
  readonly schedule: Schedule;
  readonly taskIndex: number;
  readonly sectionKey: SectionKey;
  readonly onSelectTask: (taskId: string) => void;
}

/** A delay counts working days, as the baseline variance does. A countdown counts calendar days. */
function describeUrgency(
  sectionKey: SectionKey,
  { task, start, end, percentDone }: ScheduledTask,
  calendar: WorkCalendar,
  today: EpochDay,
  t: TFunction,
): { label: string; tone: Tone } {
  if (sectionKey === 'overdue') return describeVariance(countDelayDays(calendar, end, today), t);
  if (sectionKey === 'missedDeadlines') {
    return describeVariance(countDelayDays(calendar, task.deadline ?? end, end), t);
  }
  if (percentDone > 0) return { label: t('fields.statuses.inProgress'), tone: 'action' };
  if (start < today) return { label: t('fields.statuses.notStarted'), tone: 'warning' };
  if (start === today) return { label: t('ui.date.today'), tone: 'action' };
  return { label: t('overview.inDays', { count: start - today }), tone: 'neutral' };
}

export function OverviewRow({
  schedule,
  taskIndex,
  sectionKey,
  onSelectTask,
}: OverviewRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(schedule.project.dateFormat);
  const today = useToday();
  const scheduledTask = getScheduledTask(schedule, taskIndex);
  const { task, percentDone } = scheduledTask;
  const urgency = describeUrgency(sectionKey, scheduledTask, schedule.calendar, today, t);
  const subtitle = joinDetails([
    formatter.formatShortDateRange(scheduledTask),
    percentDone > 0 && formatter.formatPercent(percentDone),
    task.deadline !== null &&
      t('overview.deadline', { date: formatter.formatShortDate(task.deadline) }),
  ]);
  return (
    <ListRow
      title={task.name}
      subtitle={subtitle}
      leading={<ColorMark color={task.color} />}
      trailing={<Badge {...urgency} />}
      trailingLabel={urgency.label}
      onPress={() => onSelectTask(task.id)}
    />
  );
}
