import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/overlay/OptionSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { toCivilDate, toEpochDay } from '@/core/calendar/epochDay';
import { useLanguage } from '@/hooks/useLanguage';
import { useOverlay } from '@/hooks/useOverlay';
import { useToday } from '@/hooks/useToday';
import { DATE_FORMATS, type DateFormat } from '@/types/project.types';
import { getFormatter } from '@/utils/formatter';

interface DateFormatRowProps {
  readonly value: DateFormat;
  readonly onChange: (dateFormat: DateFormat) => void;
  readonly icon?: IconName;
}

export function DateFormatRow({ value, onChange, icon }: DateFormatRowProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const language = useLanguage();
  // On 31 December, the day cannot be mistaken for the month.
  const exampleDay = toEpochDay(toCivilDate(useToday()).year, 12, 31);

  function formatExample(dateFormat: DateFormat): string {
    return getFormatter(language, dateFormat).formatDate(exampleDay);
  }

  function showFormatSheet(): void {
    showSheet(
      <OptionSheet
        title={t('settings.dateFormat')}
        options={DATE_FORMATS.map((format) => ({ value: format, label: formatExample(format) }))}
        selectedValue={value}
        onSelect={onChange}
      />,
    );
  }

  return (
    <ListRow
      icon={icon}
      title={t('settings.dateFormat')}
      value={formatExample(value)}
      onPress={showFormatSheet}
    />
  );
}
