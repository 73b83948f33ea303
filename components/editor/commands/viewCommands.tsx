import { ColumnsSheet } from '@/components/editor/sheets/ColumnsSheet';
import { FilterSheet } from '@/components/editor/sheets/FilterSheet';
import { EMPTY_FILTER, isFilterActive } from '@/core/outline/filter';
import { getParentIds } from '@/core/outline/tree';
import { createSelection, EMPTY_SELECTION } from '@/core/view/selection';
import { computeFilterPatch, getSelectableTaskIds } from '@/core/view/viewChanges';
import type { SortKey, TaskFilter } from '@/types/view.types';

import type { Command, CommandEnvironment } from './command.types';
import { hasGroups, hasTasks, isSorted } from './selectors';

/** Scrolls to the first match, because the previous scroll position may show none. */
function applyFilterAndSort(
  { state, actions, canvas, today, getVisibleRows }: CommandEnvironment,
  filter: TaskFilter,
  sortKey: SortKey,
): void {
  actions.updateViewState({ ...computeFilterPatch(state, filter, today), sortKey });
  const firstMatch = getVisibleRows().items.find((row) => !row.isDimmed);
  if (firstMatch) canvas.scrollToTask(state.project.tasks[firstMatch.taskIndex].id);
}

export const VIEW_COMMANDS = {
  select: {
    icon: 'checklist',
    getLabel: (t) => t('editor.commands.select'),
    isEnabled: (state) => hasTasks(state) && state.viewState.selectionMode !== 'multiple',
    execute: ({ actions }) =>
      actions.updateViewState({ selectionMode: 'multiple', selectedAnnotationId: null }),
  },
  selectAll: {
    icon: 'select-all',
    getLabel: (t) => t('editor.commands.selectAll'),
    isEnabled: hasTasks,
    execute: ({ actions, state, today }) => {
      const selection = createSelection(getSelectableTaskIds(state, today));
      actions.updateViewState({ ...selection, selectionMode: 'multiple' });
    },
  },
  clearSelection: {
    icon: 'close',
    getLabel: (t) => t('editor.commands.clearSelection'),
    execute: ({ actions }) => actions.updateViewState(EMPTY_SELECTION),
  },
  cancelLink: {
    icon: 'close',
    getLabel: (t) => t('common.cancel'),
    execute: ({ actions }) => actions.updateViewState({ selectionMode: 'single' }),
  },
  collapseAll: {
    icon: 'unfold-less',
    getLabel: (t) => t('editor.commands.collapseAll'),
    isEnabled: hasGroups,
    execute: ({ actions, state }) =>
      actions.updateViewState({
        ...EMPTY_SELECTION,
        collapsedTaskIds: getParentIds(state.project.tasks),
      }),
  },
  expandAll: {
    icon: 'unfold-more',
    getLabel: (t) => t('editor.commands.expandAll'),
    isEnabled: ({ viewState }) => viewState.collapsedTaskIds.size > 0,
    execute: ({ actions }) => actions.updateViewState({ collapsedTaskIds: new Set() }),
  },
  scrollToToday: {
    icon: 'today',
    getLabel: (t) => t('ui.date.today'),
    execute: ({ canvas }) => canvas.scrollToToday(),
  },
  fitProject: {
    icon: 'fit-screen',
    getLabel: (t) => t('editor.commands.fitProject'),
    isEnabled: hasTasks,
    execute: ({ canvas }) => canvas.fitProject(),
  },
  toggleCriticalPath: {
    icon: 'route',
    getLabel: (t) => t('editor.commands.criticalPath'),
    isActive: ({ viewState }) => viewState.showCriticalPath,
    execute: ({ actions, state }) =>
      actions.updateViewState({ showCriticalPath: !state.viewState.showCriticalPath }),
  },
  openFilter: {
    icon: 'filter-list',
    getLabel: (t) => t('editor.commands.filter'),
    isActive: (state) => isFilterActive(state.viewState.filter) || isSorted(state),
    execute: (environment) =>
      environment.overlay.showSheet(
        <FilterSheet
          onApply={(filter, sortKey) => applyFilterAndSort(environment, filter, sortKey)}
        />,
      ),
  },
  clearFilter: {
    icon: 'filter-list-off',
    getLabel: (t) => t('editor.filter.clear'),
    execute: ({ actions }) => actions.updateViewState({ filter: EMPTY_FILTER }),
  },
  openColumns: {
    icon: 'view-column',
    getLabel: (t) => t('editor.commands.columns'),
    execute: ({ overlay }) => overlay.showSheet(<ColumnsSheet />),
  },
} satisfies Record<string, Command>;
