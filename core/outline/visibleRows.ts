import type { EpochDay, Task } from '@/types/project.types';
import type { Outline, Schedule } from '@/types/schedule.types';
import type { SortKey, TaskFilter, VisibleRow, VisibleRows } from '@/types/view.types';

import { createTaskMatcher, isFilterActive } from './filter';
import { createTaskComparator } from './sort';
import { getChildIndices, hasChildren, NO_INDEX } from './tree';

export interface VisibleRowOptions {
  readonly collapsedTaskIds: ReadonlySet<string>;
  readonly filter: TaskFilter;
  readonly sortKey: SortKey;
  readonly today: EpochDay;
  /** The BCP 47 tag whose collation sorts names. */
  readonly language: string;
}

const HIDDEN = 0;
const ANCESTOR_OF_MATCH = 1;
const MATCH = 2;

/** Without a filter and a sort, the rows depend only on the outline and the collapsed groups. */
const outlineRowsCache = new WeakMap<
  Outline,
  { collapsedTaskIds: ReadonlySet<string>; rows: VisibleRows }
>();

function applyFilter(
  schedule: Schedule,
  { filter, today }: VisibleRowOptions,
): { visibilities: Uint8Array; matchCount: number } {
  const { taskCount, parentIndices } = schedule.outline;
  const visibilities = new Uint8Array(taskCount);
  if (!isFilterActive(filter)) {
    return { visibilities: visibilities.fill(MATCH), matchCount: taskCount };
  }

  const matchesFilter = createTaskMatcher(schedule, filter, today);
  let matchCount = 0;
  for (let taskIndex = taskCount - 1; taskIndex >= 0; taskIndex--) {
    if (matchesFilter(taskIndex)) {
      visibilities[taskIndex] = MATCH;
      matchCount++;
    }
    if (visibilities[taskIndex] !== HIDDEN && parentIndices[taskIndex] !== NO_INDEX) {
      visibilities[parentIndices[taskIndex]] = ANCESTOR_OF_MATCH;
    }
  }
  return { visibilities, matchCount };
}

function collectRows(schedule: Schedule, options: VisibleRowOptions): VisibleRows {
  const { outline, project } = schedule;
  const { visibilities, matchCount } = applyFilter(schedule, options);
  const compareTasks = createTaskComparator(schedule, options.sortKey, options.language);
  const items: VisibleRow[] = [];
  const rowIndexByTaskIndex = new Int32Array(outline.taskCount).fill(NO_INDEX);

  function mapDescendantsToRow(parentIndex: number): void {
    const rowIndex = rowIndexByTaskIndex[parentIndex];
    for (let index = parentIndex + 1; index < outline.subtreeEnds[parentIndex]; index++) {
      if (visibilities[index] !== HIDDEN) rowIndexByTaskIndex[index] = rowIndex;
    }
  }

  // The recursion depth is bounded by `LIMITS.maxOutlineLevels`.
  function appendChildRows(parentIndex: number): void {
    const childIndices = getChildIndices(outline, parentIndex).filter(
      (taskIndex) => visibilities[taskIndex] !== HIDDEN,
    );
    if (options.sortKey !== 'outline') childIndices.sort(compareTasks);

    for (const taskIndex of childIndices) {
      const isParent = hasChildren(outline, taskIndex);
      const isCollapsed = isParent && options.collapsedTaskIds.has(project.tasks[taskIndex].id);
      rowIndexByTaskIndex[taskIndex] = items.length;
      items.push({ taskIndex, isCollapsed, isDimmed: visibilities[taskIndex] !== MATCH });
      if (isCollapsed) mapDescendantsToRow(taskIndex);
      else if (isParent) appendChildRows(taskIndex);
    }
  }

  appendChildRows(NO_INDEX);
  return { items, rowIndexByTaskIndex, matchCount };
}

/**
 * Filters the tasks, sorts them within each parent and hides the content of collapsed groups.
 * Unfiltered rows in outline order keep their identity across date edits.
 */
export function buildVisibleRows(schedule: Schedule, options: VisibleRowOptions): VisibleRows {
  const { collapsedTaskIds, filter, sortKey } = options;
  if (isFilterActive(filter) || sortKey !== 'outline') return collectRows(schedule, options);

  const cached = outlineRowsCache.get(schedule.outline);
  if (cached?.collapsedTaskIds === collapsedTaskIds) return cached.rows;
  const rows = collectRows(schedule, options);
  outlineRowsCache.set(schedule.outline, { collapsedTaskIds, rows });
  return rows;
}

export function getRowTask(
  { schedule, rows }: { schedule: Schedule; rows: VisibleRows },
  rowIndex: number,
): Task {
  return schedule.project.tasks[rows.items[rowIndex].taskIndex];
}
