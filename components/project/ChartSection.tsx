import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { DateFormatRow } from '@/components/settings/DateFormatRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectRow } from '@/components/ui/SelectRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { LABEL_FIELDS, type ProjectSettings } from '@/types/project.types';

interface ChartSectionProps {
  readonly settings: ProjectSettings;
  readonly onChange: (patch: Partial<ProjectSettings>) => void;
}

export function ChartSection({ settings, onChange }: ChartSectionProps): ReactNode {
  const { t } = useTranslation();
  const labelFieldOptions = LABEL_FIELDS.map((value) => ({
    value,
    label: t(`fields.names.${value}`),
  }));
  return (
    <Section label={t('project.chart.title')}>
      <RowGroup>
        <DateFormatRow
          value={settings.dateFormat}
          onChange={(dateFormat) => onChange({ dateFormat })}
        />
        <SwitchRow
          label={t('project.chart.weekNumbers')}
          value={settings.showWeekNumbers}
          onChange={(showWeekNumbers) => onChange({ showWeekNumbers })}
        />
        <SelectRow
          label={t('project.chart.leftLabel')}
          options={labelFieldOptions}
          value={settings.leftLabelField}
          onChange={(leftLabelField) => onChange({ leftLabelField })}
        />
        <SelectRow
          label={t('project.chart.rightLabel')}
          options={labelFieldOptions}
          value={settings.rightLabelField}
          onChange={(rightLabelField) => onChange({ rightLabelField })}
        />
      </RowGroup>
    </Section>
  );
}
