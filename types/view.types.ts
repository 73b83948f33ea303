import type { DateRange, StoredViewState } from './project.types';
import type { TaskStatus } from './schedule.types';

export const ZOOM_LEVELS = ['day', 'week', 'month'] as const;
export const SORT_KEYS = ['outline', 'start', 'end', 'priority', 'name', 'percentDone'] as const;

export type ZoomLevel = (typeof ZOOM_LEVELS)[number];
export type SortKey = (typeof SORT_KEYS)[number];

/**
 * The effect of a tap on a task: `single` replaces the selection, `multiple` toggles the task, and
 * `link` makes the task a successor of the selected one.
 */
export type SelectionMode = 'single' | 'multiple' | 'link';

export interface TaskFilter {
  readonly nameQuery: string;
  readonly resourceId: string | null;
  readonly minPriority: number;
  readonly maxPriority: number;
  /** Empty matches every status. */
  readonly statuses: readonly TaskStatus[];
  readonly dateWindow: DateRange | null;
}

/** Editor state outside the undo history. */
export interface ViewState extends StoredViewState {
  readonly selectedTaskIds: ReadonlySet<string>;
  readonly selectedAnnotationId: string | null;
  readonly selectionMode: SelectionMode;
  readonly filter: TaskFilter;
  readonly sortKey: SortKey;
}

/** Both bounds are inclusive. The range is empty if `lastRowIndex` is below `firstRowIndex`. */
export interface RowRange {
  readonly firstRowIndex: number;
  readonly lastRowIndex: number;
}

/** The days and rows inside the editor's viewport. */
export interface VisibleRange extends RowRange {
  readonly dates: DateRange;
}

export interface VisibleRow {
  /** Index into `Project.tasks`. */
  readonly taskIndex: number;
  /** True for a parent whose descendants are hidden. */
  readonly isCollapsed: boolean;
  /** True for an ancestor that shows only as the heading of a match. It is not selectable. */
  readonly isDimmed: boolean;
}

/** The rows of the editor after filtering, sorting and collapsing. */
export interface VisibleRows {
  readonly items: readonly VisibleRow[];
  /**
   * The index into `items` of each task. A task inside a collapsed group has the row of the group,
   * and a task that the filter hides has `NO_INDEX`.
   */
  readonly rowIndexByTaskIndex: Int32Array;
  /** The tasks that match the filter, including those inside collapsed groups. */
  readonly matchCount: number;
}
