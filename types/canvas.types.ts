import type { Point, Rect } from './chart.types';
import type { DropPosition, EditError } from './edit.types';
import type { Annotation, DateRange, EpochDay, TaskField } from './project.types';
import type { ViewState, VisibleRange } from './view.types';

// Canvas coordinates start at the top left corner of the outline header and do not scroll.
// Chart coordinates scroll with the content; see `TimeScale`.

export interface GanttCanvasHandle {
  readonly scrollToToday: () => void;
  /** Also accepts a task that was added in the current event handler. */
  readonly scrollToTask: (taskId: string) => void;
  readonly scrollToAnnotation: (annotationId: string) => void;
  readonly fitProject: () => void;
  readonly zoomTo: (dayWidth: number) => void;
  readonly getVisibleRange: () => VisibleRange;
}

export interface ScrollPosition {
  /** The fractional epoch day at the left edge of the timeline. */
  readonly leftDay: number;
  /** The chart y coordinate at the bottom edge of the header. */
  readonly top: number;
  readonly dayWidth: number;
}

/** The sizes that bound scrolling. This object is copied to the UI thread, so it stays small. */
export interface ViewportMetrics {
  readonly originDay: EpochDay;
  readonly outlineWidth: number;
  readonly timelineWidth: number;
  /** The height below the header, including `bottomInset`. */
  readonly bodyHeight: number;
  /** The height at the bottom that other views cover. */
  readonly bottomInset: number;
  readonly contentHeight: number;
  readonly contentDates: DateRange;
  readonly maxTableOffset: number;
}

export interface OutlineColumn {
  readonly field: TaskField;
  readonly width: number;
}

export interface OutlineLayout {
  readonly width: number;
  /** The pinned columns before the name. */
  readonly leadingColumns: readonly OutlineColumn[];
  readonly nameX: number;
  readonly nameWidth: number;
  readonly scrollingColumns: readonly OutlineColumn[];
  /** The visible width of `scrollingColumns`. */
  readonly tableWidth: number;
  readonly maxTableOffset: number;
}

export type Selection = Pick<
  ViewState,
  'selectedTaskIds' | 'selectedAnnotationId' | 'selectionMode'
>;

export type HitKind =
  | 'row'
  | 'chevron'
  | 'bar'
  | 'summaryBar'
  | 'startHandle'
  | 'endHandle'
  | 'linkHandle'
  | 'annotation'
  | 'annotationHandle';

export interface HitTarget extends Rect {
  readonly kind: HitKind;
  /** The id of the task or the annotation. */
  readonly id: string;
}

/** In each list, an earlier target takes precedence where two overlap. */
export interface HitMap {
  /** x is a canvas coordinate and y is a chart coordinate. */
  readonly outline: readonly HitTarget[];
  /** In chart coordinates. */
  readonly timeline: readonly HitTarget[];
}

export interface CanvasTouch {
  readonly canvasPoint: Point;
  readonly chartPoint: Point;
  readonly isInOutline: boolean;
  readonly isInHeader: boolean;
  readonly target: HitTarget | null;
}

/** The snapped state of a drag, measured from its start. */
export type Drag =
  | {
      readonly type: 'dates';
      readonly taskId: string;
      readonly edge: 'start' | 'end' | 'both';
      /** Calendar days. */
      readonly dayOffset: number;
    }
  | { readonly type: 'link'; readonly taskId: string; readonly rowIndex: number }
  | {
      readonly type: 'reorder';
      readonly taskId: string;
      readonly rowIndex: number;
      readonly isInLowerHalf: boolean;
    }
  | {
      readonly type: 'annotation';
      readonly annotationId: string;
      readonly isResize: boolean;
      readonly offsetX: number;
      readonly offsetY: number;
    };

export type DragOfType<Type extends Drag['type']> = Extract<Drag, { type: Type }>;

export interface DropTarget {
  readonly targetTaskId: string;
  readonly position: DropPosition;
  /** The index of the row whose top edge shows the drop indicator. */
  readonly gapIndex: number;
  /** The outline depth that the dropped task gets. */
  readonly depth: number;
}

/** What the overlays of a drag show. `rowIndex` is the row of the dragged task. */
export type DragPreview =
  | { readonly type: 'dates'; readonly rowIndex: number; readonly isMove: boolean }
  | {
      readonly type: 'link';
      readonly rowIndex: number;
      readonly targetRowIndex: number | null;
      readonly error: EditError | null;
    }
  | { readonly type: 'reorder'; readonly rowIndex: number; readonly dropTarget: DropTarget | null }
  | { readonly type: 'annotation'; readonly annotation: Annotation };

export type PreviewOfType<Type extends DragPreview['type']> = Extract<DragPreview, { type: Type }>;
