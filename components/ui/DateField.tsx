import type { ReactNode } from 'react';

import { DateSheet } from '@/components/overlay/DateSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { DateFormat, EpochDay } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

import { SelectField, type SelectFieldProps } from './SelectField';

interface DateFieldProps extends Omit<SelectFieldProps, 'text' | 'onPress'> {
  readonly value: EpochDay;
  readonly onChange: (day: EpochDay) => void;
  readonly dateFormat?: DateFormat;
  readonly calendar?: WorkCalendar;
}

export function DateField({
  value,
  onChange,
  dateFormat,
  calendar,
  icon = 'calendar-today',
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useFormatter(dateFormat);
  const { showSheet } = useOverlay();

  function showDateSheet(): void {
    showSheet(
      <DateSheet title={fieldProps.label} value={value} calendar={calendar} onSelect={onChange} />,
    );
  }

  return (
    <SelectField {...fieldProps} icon={icon} text={formatDate(value)} onPress={showDateSheet} />
  );
}
