import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SliderRow } from '@/components/ui/SliderRow';
import { StepperRow } from '@/components/ui/StepperRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { countWorkingDays } from '@/core/calendar/workCalendar';
import { setDuration } from '@/core/forms/taskTiming';
import { LIMITS } from '@/core/limits';
import { useFormatter } from '@/hooks/useFormatter';
import type { BarKind } from '@/types/chart.types';
import type { TaskForm, TaskPreview } from '@/types/form.types';

import { DateFields } from './DateFields';

interface TimingFieldsProps {
  readonly kind: BarKind;
  readonly form: TaskForm;
  readonly preview: TaskPreview;
  readonly onChange: (patch: Partial<TaskForm>) => void;
}

/** The dates, the duration and the progress. They are read-only for a parent. */
export function TimingFields({ kind, form, preview, onChange }: TimingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const durationLabel = t('task.workingDays');
  const progressLabel = t('fields.titles.percentDone');
  return (
    <View style={styles.container}>
      <DateFields
        timing={form.timing}
        preview={preview}
        isDisabled={kind === 'summary'}
        onChange={(timing) => onChange({ timing })}
      />
      {kind === 'task' && (
        <RowGroup>
          <StepperRow
            label={durationLabel}
            value={form.timing.durationDays}
            min={1}
            max={LIMITS.maxDurationDays}
            onChange={(durationDays) =>
              onChange({ timing: setDuration(form.timing, durationDays) })
            }
          />
          <SliderRow
            label={progressLabel}
            value={form.percentDone}
            valueText={formatPercent(form.percentDone)}
            min={0}
            max={100}
            onChange={(percentDone) => onChange({ percentDone })}
          />
        </RowGroup>
      )}
      {kind === 'milestone' && (
        <RowGroup>
          <SwitchRow
            label={t('fields.statuses.done')}
            value={form.percentDone === 100}
            onChange={(isDone) => onChange({ percentDone: isDone ? 100 : 0 })}
          />
        </RowGroup>
      )}
      {kind === 'summary' && (
        <>
          <RowGroup>
            <ListRow
              title={durationLabel}
              value={formatNumber(countWorkingDays(preview.schedule.calendar, preview))}
            />
            <ListRow title={progressLabel} value={formatPercent(form.percentDone)} />
          </RowGroup>
          <Banner tone="neutral" icon="lock-outline" isRounded message={t('task.parentReadOnly')} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 10 } });
