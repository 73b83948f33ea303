import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { DateFormatRow } from '@/components/settings/DateFormatRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useOverlay } from '@/hooks/useOverlay';
import { LABEL_FIELDS, type LabelField, type ProjectSettings } from '@/types/project.types';

interface ChartSectionProps {
  readonly settings: ProjectSettings;
  readonly onChange: (patch: Partial<ProjectSettings>) => void;
}

export function ChartSection({ settings, onChange }: ChartSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section label={t('project.chart.title')}>
      <RowGroup>
        <DateFormatRow
          value={settings.dateFormat}
          onChange={(dateFormat) => onChange({ dateFormat })}
        />
        <SwitchRow
          title={t('project.chart.weekNumbers')}
          value={settings.showWeekNumbers}
          onChange={(showWeekNumbers) => onChange({ showWeekNumbers })}
        />
        <LabelFieldRow
          title={t('project.chart.leftLabel')}
          value={settings.leftLabelField}
          onChange={(leftLabelField) => onChange({ leftLabelField })}
        />
        <LabelFieldRow
          title={t('project.chart.rightLabel')}
          value={settings.rightLabelField}
          onChange={(rightLabelField) => onChange({ rightLabelField })}
        />
      </RowGroup>
    </Section>
  );
}

interface LabelFieldRowProps {
  readonly title: string;
  readonly value: LabelField;
  readonly onChange: (field: LabelField) => void;
}

function LabelFieldRow({ title, value, onChange }: LabelFieldRowProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();

  function showFieldPicker(): void {
    const options = LABEL_FIELDS.map((field) => ({
      value: field,
      label: t(`fields.names.${field}`),
    }));
    showSheet(
      <OptionSheet title={title} options={options} selectedValue={value} onSelect={onChange} />,
    );
  }

  return <ListRow title={title} value={t(`fields.names.${value}`)} onPress={showFieldPicker} />;
}
