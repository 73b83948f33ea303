import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityActionInfo } from 'react-native';

import { addWorkingDays } from '@/core/calendar/workCalendar';
import { resizeTask, shiftTasks } from '@/core/edits/dateEdits';
import { ROW_ACTION_NAMES, type RowActionName } from '@/core/gestures/rowActions';
import { findScheduledTask, getTaskRange } from '@/core/schedule/scheduledTask';
import { selectTask, toggleTaskSelection } from '@/core/view/selection';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { Edit } from '@/types/edit.types';
import type { Formatter } from '@/types/format.types';
import type { DateRange } from '@/types/project.types';
import { TASK_STATUSES, type ScheduledTask, type TaskStatus } from '@/types/schedule.types';
import { listStandardActions } from '@/utils/accessibilityActions';

import type { PressHandlers } from './usePressHandlers';

export interface RowSummary extends DateRange {
  readonly name: string;
  readonly percentDone: number;
  readonly status: TaskStatus;
}

export interface RowAccessibility {
  readonly getLabel: (summary: RowSummary) => string;
  readonly getActions: (names: readonly RowActionName[]) => AccessibilityActionInfo[];
  readonly performAction: (name: string, taskId: string) => void;
}

function usePerformAction(
  formatter: Formatter,
  { onTap, onOpenTask }: PressHandlers,
): RowAccessibility['performAction'] {
  const { getState, updateViewState } = useProjectActions();
  const applyEdit = useApplyEdit();

  /** A toast announces an error or a warning; this announces the new dates otherwise. */
  function editDates(taskIndex: number, edit: Edit): void {
    const result = applyEdit(edit);
    if (!result.ok || result.warnings.length > 0) return;
    const dates = getTaskRange(getState().schedule, taskIndex);
    AccessibilityInfo.announceForAccessibility(formatter.formatDateRange(dates));
  }

  function moveTaskByDays({ task, taskIndex }: ScheduledTask, dayCount: number): void {
    editDates(taskIndex, (project) => shiftTasks(project, { taskIds: [task.id], dayCount }));
  }

  function resizeTaskByDays({ task, taskIndex, end }: ScheduledTask, dayCount: number): void {
    const date = addWorkingDays(getState().schedule.calendar, end, dayCount);
    editDates(taskIndex, (project) => resizeTask(project, { taskId: task.id, edge: 'end', date }));
  }

  return (name, id) => {
    const scheduledTask = findScheduledTask(getState().schedule, id);
    if (!scheduledTask) return;
    switch (name) {
      case 'activate':
        return onTap({ kind: 'row', id }, false);
      case 'edit':
        return onOpenTask(id);
      case 'select':
      case 'deselect':
        return updateViewState(toggleTaskSelection(getState().viewState, id));
      case 'link':
        return updateViewState({ ...selectTask(id), selectionMode: 'link' });
      case 'collapse':
      case 'expand':
        return onTap({ kind: 'chevron', id }, false);
      case 'moveEarlier':
        return moveTaskByDays(scheduledTask, -1);
      case 'moveLater':
        return moveTaskByDays(scheduledTask, 1);
      case 'shorten':
        return resizeTaskByDays(scheduledTask, -1);
      case 'lengthen':
        return resizeTaskByDays(scheduledTask, 1);
    }
  };
}

/** Translates the labels once for all rows, since rows are rendered while scrolling. */
export function useRowAccessibility(
  formatter: Formatter,
  pressHandlers: PressHandlers,
): RowAccessibility {
  const { t } = useTranslation();
  const performAction = usePerformAction(formatter, pressHandlers);
  const actions = ROW_ACTION_NAMES.map((name) => ({ name, label: t(`chart.actions.${name}`) }));
  const statusLabels = TASK_STATUSES.map((status) => t(`fields.statuses.${status}`));
  return {
    getLabel: ({ name, start, end, percentDone, status }) =>
      formatter.formatList([
        name,
        formatter.formatDateRange({ start, end }),
        formatter.formatPercent(percentDone),
        statusLabels[TASK_STATUSES.indexOf(status)],
      ]),
    getActions: (names) => [
      ...listStandardActions('activate'),
      ...actions.filter(({ name }) => names.includes(name)),
    ],
    performAction,
  };
}
