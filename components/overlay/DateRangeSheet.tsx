import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/layout/FormActions';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useDismissSheet } from '@/hooks/useDismissSheet';
import { useFormatter } from '@/hooks/useFormatter';
import type { DateFormat, DateRange, EpochDay } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

import { Sheet } from './Sheet';

interface DateRangeSheetProps {
  readonly title: string;
  readonly value: DateRange | null;
  readonly onSelect: (range: DateRange) => void;
  readonly calendar?: WorkCalendar;
  readonly dateFormat?: DateFormat;
  readonly initialDay?: EpochDay;
  /** Whether `children` hold unsaved input. */
  readonly isDirty?: boolean;
  /** Further fields, shown above the month grid. */
  readonly children?: ReactNode;
}

/** The first tap selects one day, the second extends it to a range, and the third starts again. */
export function DateRangeSheet(props: DateRangeSheetProps): ReactNode {
  const { title, value, onSelect, calendar, initialDay, isDirty = false } = props;
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter(props.dateFormat);
  const closeSheet = useCloseSheet();
  const dismissSheet = useDismissSheet(isDirty);
  const [range, setRange] = useState(value);
  const [anchorDay, setAnchorDay] = useState<EpochDay | null>(null);

  function selectDay(day: EpochDay): void {
    const otherDay = anchorDay ?? day;
    setRange({ start: Math.min(day, otherDay), end: Math.max(day, otherDay) });
    setAnchorDay(anchorDay === null ? day : null);
  }

  function submitRange(): void {
    closeSheet();
    if (range) onSelect(range);
  }

  return (
    <Sheet
      title={title}
      subtitle={range ? formatDateRange(range) : t('ui.date.rangeHint')}
      isDirty={isDirty}
      footer={
        <FormActions
          submitLabel={t('common.done')}
          isSubmitDisabled={range === null}
          onCancel={dismissSheet}
          onSubmit={submitRange}
        />
      }
    >
      {props.children}
      <MonthGrid
        selection={range}
        calendar={calendar}
        initialDay={initialDay}
        onSelectDay={selectDay}
      />
    </Sheet>
  );
}
