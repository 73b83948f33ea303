import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/layout/FormActions';
import { Sheet } from '@/components/overlay/Sheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StepperRow } from '@/components/ui/StepperRow';
import { shiftTasks } from '@/core/edits/dateEdits';
import { LIMITS } from '@/core/limits';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import { describeEditError } from '@/utils/describeEditError';

import { EndDateChange } from './EndDateChange';

const DIRECTIONS = ['earlier', 'later'] as const;

/** Shifts the selection, or every task if none is selected. Proposes one working week. */
export function ShiftSheet(): ReactNode {
  const { t } = useTranslation();
  const applyEdit = useApplyEdit();
  const closeSheet = useCloseSheet();
  const { project, schedule, viewState } = useProjectSnapshot();
  const [direction, setDirection] = useState<(typeof DIRECTIONS)[number]>('later');
  const [dayCount, setDayCount] = useState(project.workingWeekdays.length);
  const selectedCount = viewState.selectedTaskIds.size;
  const taskIds =
    selectedCount > 0 ? viewState.selectedTaskIds : project.tasks.map((task) => task.id);
  const result = shiftTasks(project, {
    taskIds,
    dayCount: direction === 'later' ? dayCount : -dayCount,
  });
  const newSchedule = result.ok ? computeSchedule(result.project) : schedule;

  function applyShift(): void {
    closeSheet();
    applyEdit(() => result);
  }

  return (
    <Sheet
      title={t('editor.shift.title')}
      subtitle={
        selectedCount > 0
          ? t('editor.selection.count', { count: selectedCount })
          : t('editor.shift.allTasks')
      }
      footer={
        <FormActions
          submitLabel={t('editor.shift.confirm')}
          isSubmitDisabled={!result.ok}
          onCancel={closeSheet}
          onSubmit={applyShift}
        />
      }
    >
      <SegmentedControl
        label={t('editor.shift.title')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`editor.shift.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <RowGroup>
        <StepperRow
          label={t('editor.shift.workingDays')}
          value={dayCount}
          min={1}
          max={LIMITS.maxDurationDays}
          error={result.ok ? undefined : describeEditError(result.error, t)}
          onChange={setDayCount}
        />
      </RowGroup>
      <EndDateChange currentEnd={schedule.range.end} newEnd={newSchedule.range.end} />
    </Sheet>
  );
}
