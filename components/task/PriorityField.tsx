import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LIMITS, PRIORITIES } from '@/core/limits';

interface PriorityFieldProps {
  readonly value: number;
  readonly onChange: (priority: number) => void;
}

export function PriorityField(props: PriorityFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('fields.names.priority');

  function formatPriority(priority: number): string {
    if (priority === LIMITS.minPriority) return t('task.lowestPriority', { priority });
    if (priority === LIMITS.maxPriority) return t('task.highestPriority', { priority });
    return String(priority);
  }

  const options = PRIORITIES.map((value) => ({ value, label: formatPriority(value) }));
  return (
    <Section label={label}>
      <SegmentedControl label={label} options={options} {...props} />
    </Section>
  );
}
