import isDeepEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '@/components/overlay/DateRangeSheet';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { ListRow } from '@/components/ui/ListRow';
import { getWeekRange } from '@/core/calendar/weeks';
import { getNextTwoWeeks } from '@/core/schedule/overview';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useOverlay } from '@/hooks/useOverlay';
import { useToday } from '@/hooks/useToday';
import type { DateRange } from '@/types/project.types';

const PRESETS = ['anyTime', 'thisWeek', 'nextTwoWeeks'] as const;
const CHOICES = [...PRESETS, 'customRange'] as const;

type DateWindowChoice = (typeof CHOICES)[number];

interface DateWindowRowProps {
  readonly value: DateRange | null;
  readonly onChange: (dateWindow: DateRange | null) => void;
}

export function DateWindowRow({ value, onChange }: DateWindowRowProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const { project, schedule } = useOpenProject();
  const { formatShortDateRange } = useFormatter(project.dateFormat);
  const today = useToday();
  const title = t('editor.filter.dates');
  const presetRanges = {
    anyTime: null,
    thisWeek: getWeekRange(project.startDate, today, 1),
    nextTwoWeeks: getNextTwoWeeks(today),
  };
  const selectedChoice =
    PRESETS.find((preset) => isDeepEqual(presetRanges[preset], value)) ?? 'customRange';
  const ranges = { ...presetRanges, customRange: selectedChoice === 'customRange' ? value : null };

  function selectChoice(choice: DateWindowChoice): void {
    if (choice !== 'customRange') {
      onChange(ranges[choice]);
      return;
    }
    showSheet(
      <DateRangeSheet
        title={title}
        value={value}
        calendar={schedule.calendar}
        dateFormat={project.dateFormat}
        onSelect={onChange}
      />,
    );
  }

  function showChoices(): void {
    const options = CHOICES.map((choice) => ({
      value: choice,
      label: t(`editor.filter.${choice}`),
      description: ranges[choice] ? formatShortDateRange(ranges[choice]) : undefined,
    }));
    showSheet(
      <OptionSheet<DateWindowChoice>
        title={title}
        options={options}
        selectedValue={selectedChoice}
        onSelect={selectChoice}
      />,
    );
  }

  const valueText = ranges.customRange
    ? formatShortDateRange(ranges.customRange)
    : t(`editor.filter.${selectedChoice}`);
  return <ListRow title={title} value={valueText} onPress={showChoices} />;
}
