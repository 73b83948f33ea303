import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/overlay/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useLanguage } from '@/hooks/useLanguage';
import { useOverlay } from '@/hooks/useOverlay';
import type { ProjectEntry } from '@/types/library.types';
import { getFormatter } from '@/utils/formatter';

interface ProjectPickerProps {
  readonly entries: readonly ProjectEntry[];
  readonly selectedEntry: ProjectEntry;
  readonly onSelect: (projectId: string) => void;
}

export function ProjectPicker({ entries, selectedEntry, onSelect }: ProjectPickerProps): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const language = useLanguage();
  const label = t('resources.project');

  function showProjectSheet(): void {
    const options = entries.map(({ id, title, dateFormat, summary }) => ({
      value: id,
      label: title,
      description: getFormatter(language, dateFormat).formatDateRange(summary.span),
    }));
    showSheet(
      <OptionSheet
        title={label}
        options={options}
        selectedValue={selectedEntry.id}
        onSelect={onSelect}
      />,
    );
  }

  return (
    <SelectField
      label={label}
      isLabelHidden
      hasChevron
      icon="view-timeline"
      text={selectedEntry.title}
      onPress={showProjectSheet}
    />
  );
}
