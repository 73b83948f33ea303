import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormActions } from '@/components/layout/FormActions';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/ui/Text';
import { rescheduleTasks, type ReschedulePreview } from '@/core/edits/planningEdits';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useCloseSheet } from '@/hooks/useCloseSheet';
import { useOverlay } from '@/hooks/useOverlay';
import { useToday } from '@/hooks/useToday';

import { EndDateChange } from './EndDateChange';

interface RescheduleSheetProps {
  readonly preview: ReschedulePreview;
  readonly onRescheduled: () => void;
}

export function RescheduleSheet({ preview, onRescheduled }: RescheduleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const today = useToday();
  const applyEdit = useApplyEdit();
  const closeSheet = useCloseSheet();

  function applyReschedule(): void {
    closeSheet();
    const result = applyEdit((project) => rescheduleTasks(project, { today }));
    if (!result.ok) return;
    showToast({ message: t('editor.planning.upToDate') });
    onRescheduled();
  }

  return (
    <Sheet
      title={t('editor.planning.movedCount', { count: preview.movedTaskCount })}
      footer={
        <FormActions
          submitLabel={t('editor.commands.reschedule')}
          onCancel={closeSheet}
          onSubmit={applyReschedule}
        />
      }
    >
      <Text variant="secondary" color="foregroundSubtle">
        {t('editor.planning.rescheduleMessage')}
      </Text>
      <EndDateChange currentEnd={preview.currentEnd} newEnd={preview.newEnd} />
    </Sheet>
  );
}
