import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useOverlay } from '@/hooks/useOverlay';
import { CHART_FORMATS, type ExportFormat, type ListFormat } from '@/types/export.types';

import { getFormatName, LIST_FORMAT_ICONS } from './exportFormats';

const COMMON_LIST_FORMATS: readonly ListFormat[] = ['csv', 'text', 'clipboard'];
const OTHER_LIST_FORMATS: readonly ListFormat[] = ['projectFile', 'mspdi'];

interface FormatPickerProps {
  readonly value: ExportFormat;
  readonly onChange: (format: ExportFormat) => void;
}

export function FormatPicker({ value, onChange }: FormatPickerProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();

  function renderChip(format: ExportFormat): ReactNode {
    return (
      <Chip
        key={format}
        role="radio"
        label={getFormatName(format, t)}
        isSelected={format === value}
        onPress={() => onChange(format)}
      />
    );
  }

  function showOtherFormats(): void {
    const options = OTHER_LIST_FORMATS.map((format) => ({
      value: format,
      label: getFormatName(format, t),
      description: t(`exporting.descriptions.${format}`),
      icon: LIST_FORMAT_ICONS[format],
    }));
    showSheet(
      <OptionSheet
        title={t('exporting.moreFormats')}
        options={options}
        selectedValue={value}
        onSelect={onChange}
      />,
    );
  }

  return (
    <>
      <Section label={t('exporting.chart')}>
        <ChipGroup label={t('exporting.chart')}>{CHART_FORMATS.map(renderChip)}</ChipGroup>
      </Section>
      <Section label={t('exporting.taskList')}>
        <ChipGroup label={t('exporting.taskList')}>
          {COMMON_LIST_FORMATS.map(renderChip)}
          <Chip
            label={t('exporting.more')}
            accessibilityLabel={t('exporting.moreFormats')}
            isSelected={OTHER_LIST_FORMATS.some((format) => format === value)}
            onPress={showOtherFormats}
          />
        </ChipGroup>
      </Section>
    </>
  );
}
