import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  addPredecessor,
  isPredecessorCandidate,
  previewTiming,
  removePredecessor,
  setLag,
} from '@/core/forms/taskTiming';
import { useFormatter } from '@/hooks/useFormatter';
import { useOverlay } from '@/hooks/useOverlay';
import type { EditError } from '@/types/edit.types';
import type { TaskPreview, TaskTarget, TaskTiming } from '@/types/form.types';
import type { Project } from '@/types/project.types';
import { describeEditError } from '@/utils/describeEditError';

import { PredecessorRow } from './PredecessorRow';
import { listTaskOptions } from './taskOptions';

interface PredecessorSectionProps {
  readonly project: Project;
  readonly target: TaskTarget;
  readonly timing: TaskTiming;
  readonly preview: TaskPreview;
  readonly onChange: (timing: TaskTiming) => void;
}

export function PredecessorSection(props: PredecessorSectionProps): ReactNode {
  const { project, target, timing, preview, onChange } = props;
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const formatter = useFormatter(project.dateFormat);
  const [error, setError] = useState<EditError>();

  function changeTimingIfValid(nextTiming: TaskTiming): void {
    const nextError = previewTiming(project, target, nextTiming).error;
    setError(nextError);
    if (!nextError) onChange(nextTiming);
  }

  function removeLink(taskId: string): void {
    setError(undefined);
    onChange(removePredecessor(timing, taskId));
  }

  function showTaskPicker(): void {
    const options = listTaskOptions(preview.schedule, formatter).filter((_option, taskIndex) =>
      isPredecessorCandidate(timing, preview, taskIndex),
    );
    showSheet(
      <OptionSheet
        title={t('task.predecessors.title')}
        options={options}
        emptyMessage={t('task.predecessors.empty')}
        onSelect={(taskId) => changeTimingIfValid(addPredecessor(timing, taskId))}
      />,
    );
  }

  return (
    <Section label={t('task.predecessors.title')} error={error && describeEditError(error, t)}>
      <RowGroup>
        {timing.predecessors.map((predecessor) => (
          <PredecessorRow
            key={predecessor.taskId}
            schedule={preview.schedule}
            predecessor={predecessor}
            onChangeLag={(lagDays) =>
              changeTimingIfValid(setLag(timing, preview, predecessor.taskId, lagDays))
            }
            onRemove={() => removeLink(predecessor.taskId)}
          />
        ))}
        <ActionRow
          icon="add"
          label={t('task.predecessors.add')}
          isDisabled={preview.error !== undefined}
          onPress={showTaskPicker}
        />
      </RowGroup>
    </Section>
  );
}
