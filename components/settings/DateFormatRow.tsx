import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { SelectRow } from '@/components/ui/SelectRow';
import { toCivilDate, toEpochDay } from '@/core/calendar/epochDay';
import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { DATE_FORMATS, type DateFormat } from '@/types/project.types';
import { getFormatter } from '@/utils/formatter';

interface DateFormatRowProps {
  readonly value: DateFormat;
  readonly onChange: (dateFormat: DateFormat) => void;
  readonly icon?: IconName;
}

export function DateFormatRow(props: DateFormatRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  // On 31 December, the day cannot be mistaken for the month.
  const exampleDay = toEpochDay(toCivilDate(useToday()).year, 12, 31);

  const options = DATE_FORMATS.map((dateFormat) => ({
    value: dateFormat,
    label: getFormatter(language, dateFormat).formatDate(exampleDay),
  }));
  return <SelectRow label={t('settings.dateFormat')} options={options} {...props} />;
}
