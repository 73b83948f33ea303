import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '@/components/overlay/DateRangeSheet';
import { TextField } from '@/components/ui/TextField';
import { createWorkCalendar } from '@/core/calendar/workCalendar';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { Holiday, ProjectSettings } from '@/types/project.types';

interface HolidaySheetProps {
  readonly settings: ProjectSettings;
  /** Undefined creates a holiday. */
  readonly holiday?: Holiday;
  readonly onSubmit: (holiday: Holiday) => void;
}

export function HolidaySheet({ settings, holiday, onSubmit }: HolidaySheetProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const today = useToday();
  const initialLabel = holiday?.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  return (
    <DateRangeSheet
      title={t('project.holidays.item')}
      value={holiday ? { start: holiday.startDate, end: holiday.endDate } : null}
      calendar={createWorkCalendar(settings)}
      dateFormat={settings.dateFormat}
      initialDay={Math.max(today, settings.startDate)}
      isDirty={label !== initialLabel}
      onSelect={({ start, end }) =>
        onSubmit({ id: holiday?.id ?? createId(), startDate: start, endDate: end, label })
      }
    >
      <TextField
        label={t('project.holidays.label')}
        isLabelHidden
        value={label}
        onChangeText={setLabel}
      />
    </DateRangeSheet>
  );
}
