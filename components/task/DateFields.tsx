import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { FieldError } from '@/components/ui/FieldError';
import { findStartAdjustment, setEnd, setStart } from '@/core/forms/taskTiming';
import { LIMITS } from '@/core/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useWindowClass } from '@/hooks/useWindowClass';
import type { TaskPreview, TaskTiming } from '@/types/form.types';
import type { EpochDay } from '@/types/project.types';
import { describeEditError } from '@/utils/describeEditError';

const END_ERROR_KEYS = {
  endBeforeStart: 'task.errors.endBeforeStart',
  durationLimit: 'edit.errors.durationLimit',
} as const;

interface DateFieldsProps {
  readonly timing: TaskTiming;
  readonly preview: TaskPreview;
  readonly isDisabled: boolean;
  readonly onChange: (timing: TaskTiming) => void;
}

/** The start and the end, with the reason when a chosen date is moved or refused. */
export function DateFields({ timing, preview, isDisabled, onChange }: DateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useWindowClass();
  const [chosenStart, setChosenStart] = useState<EpochDay | null>(null);
  const { calendar, project } = preview.schedule;
  const { rejectedEnd } = timing;
  const fieldProps = {
    calendar,
    dateFormat: project.dateFormat,
    isDisabled,
    style: !hasLargeText && styles.field,
  };
  const adjustment =
    chosenStart === timing.start ? findStartAdjustment(preview, timing.start) : null;
  const notice = adjustment
    ? t(`task.startAdjustments.${adjustment}`, { name: preview.drivingTask?.name })
    : undefined;
  useAnnouncement(notice);

  function chooseStart(start: EpochDay): void {
    setChosenStart(start);
    onChange(setStart(timing, preview, start));
  }

  return (
    <>
      <View style={hasLargeText ? styles.column : styles.row}>
        <DateField
          {...fieldProps}
          label={t('fields.names.start')}
          value={preview.start}
          onChange={chooseStart}
        />
        {timing.type === 'task' && (
          <DateField
            {...fieldProps}
            label={t('fields.names.end')}
            icon="event"
            value={rejectedEnd?.date ?? preview.end}
            error={rejectedEnd ? t(END_ERROR_KEYS[rejectedEnd.error], { ...LIMITS }) : undefined}
            onChange={(end) => onChange(setEnd(timing, preview, end))}
          />
        )}
      </View>
      <FieldError message={preview.error && describeEditError(preview.error, t)} />
      {notice ? <Banner tone="action" isRounded message={notice} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  column: { gap: 10 },
  field: { flex: 1 },
});
