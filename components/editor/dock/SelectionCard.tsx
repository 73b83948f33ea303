import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CommandIconButton } from '@/components/editor/commands/CommandIconButton';
import { findSelectedAnnotation } from '@/components/editor/commands/selectors';
import { useCommand } from '@/components/editor/commands/useCommand';
import { Chip } from '@/components/ui/Chip';
import { ColorMark } from '@/components/ui/ColorMark';
import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/constants/theme';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useTheme } from '@/hooks/useTheme';
import type { Annotation, DateFormat } from '@/types/project.types';
import type { ScheduledTask } from '@/types/schedule.types';
import { joinDetails } from '@/utils/joinDetails';

import { SelectionRow } from './SelectionRow';

/** An Edit label wider than this part of the window would truncate the summary beside it. */
const MAX_EDIT_LABEL_RATIO = 0.12;

/** Describes what is selected, or what the next tap on the chart will do. */
export function SelectionCard(): ReactNode {
  const state = useOpenProject();
  const { project, schedule, viewState } = state;
  const { selectedTaskIds, selectionMode } = viewState;
  const annotation = findSelectedAnnotation(state);
  if (annotation) return <AnnotationSummary annotation={annotation} />;

  const [firstTaskId] = selectedTaskIds;
  const scheduledTask = findScheduledTask(schedule, firstTaskId);
  if (!scheduledTask || selectionMode === 'multiple')
    return <SelectionCount count={selectedTaskIds.size} />;
  if (selectionMode === 'link') return <LinkPrompt taskName={scheduledTask.task.name} />;
  return <TaskSummary scheduledTask={scheduledTask} dateFormat={project.dateFormat} />;
}

interface TaskSummaryProps {
  readonly scheduledTask: ScheduledTask;
  readonly dateFormat: DateFormat;
}

function TaskSummary({ scheduledTask, dateFormat }: TaskSummaryProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter(dateFormat);
  const editCommand = useCommand('edit');
  const { task, isParent, durationDays, percentDone } = scheduledTask;
  const subtitle = joinDetails([
    formatter.formatShortDateRange(scheduledTask),
    durationDays > 0 && formatter.formatDuration(durationDays),
    formatter.formatPercent(percentDone),
  ]);
  return (
    <SelectionRow
      leading={<ColorMark color={isParent ? colors.brand : task.color} />}
      title={task.name}
      subtitle={subtitle}
      onPress={editCommand.onPress}
    >
      <EditChip />
      <CommandIconButton commandId="clearSelection" color="foregroundSubtle" />
    </SelectionRow>
  );
}

function AnnotationSummary({ annotation }: { readonly annotation: Annotation }): ReactNode {
  return (
    <SelectionRow leading={<ColorMark color={annotation.border} />} title={annotation.text}>
      <EditChip />
      <CommandIconButton commandId="duplicate" color="brand" />
      <CommandIconButton commandId="delete" color="statusError" />
      <CommandIconButton commandId="clearSelection" color="foregroundSubtle" />
    </SelectionRow>
  );
}

function EditChip(): ReactNode {
  const editProps = useCommand('edit');
  const { width, fontScale } = useWindowDimensions();
  const labelWidth = estimateLabelWidth(editProps.label, 'control', fontScale);
  return <Chip {...editProps} isSelected isIconOnly={labelWidth > width * MAX_EDIT_LABEL_RATIO} />;
}

function SelectionCount({ count }: { readonly count: number }): ReactNode {
  const { t } = useTranslation();
  const { label, onPress } = useCommand('selectAll');
  return (
    <SelectionRow
      leading={<Icon name="checklist" color="actionForeground" />}
      title={count === 0 ? t('editor.selection.prompt') : t('editor.selection.count', { count })}
    >
      <Chip label={label} onPress={onPress} isSelected />
      <CommandIconButton commandId="clearSelection" color="foregroundSubtle" />
    </SelectionRow>
  );
}

function LinkPrompt({ taskName }: { readonly taskName: string }): ReactNode {
  const { t } = useTranslation();
  const { label, onPress } = useCommand('cancelLink');
  return (
    <SelectionRow
      leading={<Icon name="link" color="actionForeground" />}
      title={t('editor.selection.linkPrompt')}
      subtitle={taskName}
    >
      <Chip label={label} onPress={onPress} style={styles.lastChip} />
    </SelectionRow>
  );
}

const styles = StyleSheet.create({
  lastChip: { marginRight: SPACING.md },
});
