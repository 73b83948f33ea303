import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/overlay/OptionRow';
import { useFormatter } from '@/hooks/useFormatter';
import { DATE_ORDERS, type DateOrder, type DateOrderDecision } from '@/types/import.types';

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
