import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/overlay/FormSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import { fromWorkdayIndex } from '@/core/calendar/workCalendar';
import { LIMITS } from '@/core/limits';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useFormatter } from '@/hooks/useFormatter';
import type { Schedule } from '@/types/schedule.types';

const LAG_KINDS = [
  { sign: -1, key: 'overlap' },
  { sign: 0, key: 'none' },
  { sign: 1, key: 'wait' },
] as const;

interface LagSheetProps {
  readonly schedule: Schedule;
  /** Index of the predecessor in `Project.tasks`. */
  readonly predecessorIndex: number;
  readonly initialLagDays: number;
  readonly onSubmit: (lagDays: number) => void;
}

export function LagSheet({
  schedule,
  predecessorIndex,
  initialLagDays,
  onSubmit,
}: LagSheetProps): ReactNode {
  const { project, calendar, times } = schedule;
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter(project.dateFormat);
  const closeSheet = useCloseSheet();
  const [sign, setSign] = useState(Math.sign(initialLagDays));
  const [dayCount, setDayCount] = useState(Math.max(Math.abs(initialLagDays), 1));
  const lagDays = sign * dayCount;
  const earliestStart = fromWorkdayIndex(calendar, times.finishes[predecessorIndex] + lagDays);

  function submitLag(): void {
    closeSheet();
    onSubmit(lagDays);
  }

  return (
    <FormSheet
      title={t('task.predecessors.title')}
      subtitle={project.tasks[predecessorIndex].name}
      isDirty={lagDays !== initialLagDays}
      submitLabel={t('common.done')}
      onSubmit={submitLag}
    >
      <SegmentedControl<number>
        label={t('task.lag.title')}
        options={LAG_KINDS.map((kind) => ({
          value: kind.sign,
          label: t(`task.lag.kinds.${kind.key}`),
        }))}
        value={sign}
        onChange={setSign}
      />
      <RowGroup>
        <StepperRow
          label={t('fields.titles.duration')}
          value={Math.abs(lagDays)}
          min={1}
          max={LIMITS.maxLagDays}
          isDisabled={sign === 0}
          onChange={setDayCount}
        />
        <ListRow title={t('task.lag.earliestStart')} value={formatWeekdayDate(earliestStart)} />
      </RowGroup>
    </FormSheet>
  );
}
