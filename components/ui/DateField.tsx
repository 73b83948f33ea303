import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateSheet } from '@/components/overlay/DateSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { DateFormat, EpochDay } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

import { SelectField, type SelectFieldProps } from './SelectField';

interface DateFieldProps extends Omit<SelectFieldProps, 'text' | 'onPress' | 'isPlaceholder'> {
  readonly value: EpochDay | null;
  readonly onChange: (day: EpochDay) => void;
  readonly onClear?: () => void;
  readonly dateFormat?: DateFormat;
  readonly calendar?: WorkCalendar;
  /** The month to open at while `value` is null. */
  readonly initialDay?: EpochDay;
  readonly placeholder?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  dateFormat,
  calendar,
  initialDay,
  placeholder,
  icon = 'calendar-today',
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter(dateFormat);
  const { showSheet } = useOverlay();

  function showDateSheet(): void {
    showSheet(
      <DateSheet
        title={fieldProps.label}
        value={value}
        calendar={calendar}
        initialDay={initialDay}
        onSelect={onChange}
        onClear={onClear}
      />,
    );
  }

  return (
    <SelectField
      {...fieldProps}
      icon={icon}
      text={value === null ? (placeholder ?? t('common.none')) : formatDate(value)}
      isPlaceholder={value === null}
      onPress={showDateSheet}
    />
  );
}
