import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/overlay/OptionRow';
import { ENCODINGS, previewEncoding } from '@/core/formats/import/encodings';
import { useFormatter } from '@/hooks/useFormatter';
import {
  DATE_ORDERS,
  type DateOrder,
  type DateOrderDecision,
  type ImportSource,
} from '@/types/import.types';

/** Returns each encoding with an excerpt of `source` decoded in it. */
export function useEncodingOptions(source: ImportSource): Option<string>[] {
  const { t } = useTranslation();
  if (source.kind !== 'file') return [];
  return ENCODINGS.map(({ label, script }) => ({
    value: label,
    label: t(`importing.encodings.${script}`),
    description: previewEncoding(source.bytes, label),
  }));
}

/** Returns each order in which the sample of `decision` is a valid date, with that date. */
export function useDateOrderOptions(decision: DateOrderDecision | null): Option<DateOrder>[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatter('d MMM yyyy');
  if (decision === null) return [];
  return DATE_ORDERS.flatMap((order) => {
    const day = decision.sampleDates[order];
    if (day === null) return [];
    const description = t('importing.dateMeaning', {
      text: decision.sampleText,
      date: formatDate(day),
    });
    return { value: order, label: t(`importing.dateOrders.${order}`), description };
  });
}
