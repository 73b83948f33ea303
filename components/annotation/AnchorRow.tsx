import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/overlay/OptionSheet';
import { listTaskOptions } from '@/components/task/taskOptions';
import { ListRow } from '@/components/ui/ListRow';
import { changeAnchor, type AnnotationPlacement } from '@/core/forms/annotationForm';
import { buildVisibleRows } from '@/core/outline/visibleRows';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import { useToday } from '@/hooks/useToday';

interface AnchorRowProps {
  readonly placement: AnnotationPlacement;
  readonly onChange: (placement: AnnotationPlacement) => void;
}

export function AnchorRow({ placement, onChange }: AnchorRowProps): ReactNode {
  const { t } = useTranslation();
  const { project, schedule, viewState } = useProjectSnapshot();
  const { showSheet } = useOverlay();
  const formatter = useFormatter(project.dateFormat);
  const today = useToday();
  const language = useLanguage();
  const anchor =
    placement.taskId === null ? undefined : findScheduledTask(schedule, placement.taskId);

  function selectAnchor(taskId: string | null): void {
    const rows = buildVisibleRows(schedule, { ...viewState, today, language });
    onChange(changeAnchor({ schedule, rows }, placement, taskId));
  }

  function showTaskPicker(): void {
    showSheet(
      <OptionSheet
        title={t('annotation.anchor')}
        options={[
          { value: null, label: t('fields.names.none') },
          ...listTaskOptions(schedule, formatter),
        ]}
        selectedValue={placement.taskId}
        onSelect={selectAnchor}
      />,
    );
  }

  return (
    <ListRow
      title={t('annotation.anchor')}
      value={anchor?.task.name ?? t('fields.names.none')}
      onPress={showTaskPicker}
    />
  );
}
