import type { Formatter } from './format.types';
import type { Annotation, EpochDay, FontFamily, TaskStyle } from './project.types';
import type { Schedule, ScheduledTask } from './schedule.types';
import type { VisibleRows } from './view.types';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Point, Size {}

export type HorizontalSpan = Pick<Rect, 'x' | 'width'>;
export type VerticalSpan = Pick<Rect, 'y' | 'height'>;

/** In chart coordinates, x is 0 at the left edge of `originDay` and y is 0 above the first row. */
export interface TimeScale {
  readonly originDay: EpochDay;
  /** Points per calendar day. */
  readonly dayWidth: number;
}

export interface ChartScale extends TimeScale {
  /** Defaults to `ROW_HEIGHT`. Printed rows are lower, since they are not touch targets. */
  readonly rowHeight?: number;
}

/** The theme colors that the chart uses. */
export interface ChartColors {
  readonly surface: string;
  readonly borderDefault: string;
  readonly gridLine: string;
  readonly nonWorkingDay: string;
  readonly foreground: string;
  readonly foregroundSubtle: string;
  readonly foregroundDisabled: string;
  readonly brand: string;
  readonly summaryTrack: string;
  readonly progressFill: string;
  readonly progressComplete: string;
  readonly action: string;
  readonly onAction: string;
  readonly statusError: string;
  readonly statusSuccess: string;
  readonly linkLine: string;
}

/** Everything that determines the drawing. Lookup tables are derived on demand and cached. */
export interface ChartScene extends ChartScale {
  readonly schedule: Schedule;
  readonly rows: VisibleRows;
  readonly today: EpochDay;
  readonly showCriticalPath: boolean;
  readonly showBaseline: boolean;
  readonly colors: ChartColors;
  readonly formatter: Formatter;
}

/** The attributes of an SVG path, under their react-native-svg names. */
export interface ChartPath {
  readonly d: string;
  /** A color or `none`. */
  readonly fill: string;
  readonly fillOpacity?: number;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
  readonly strokeLinecap?: 'round';
}

/** A path before merging. Higher layers are painted later. */
export interface LayeredPath extends ChartPath {
  readonly layer: number;
}

export interface ChartFont {
  readonly fontFamily: FontFamily;
  readonly fontSize: number;
  readonly isBold: boolean;
}

export type TextAlignment = 'left' | 'center' | 'right';

/** One line of text, centered vertically in its rectangle. The width may be an estimate. */
export interface ChartText extends ChartFont, Rect {
  readonly text: string;
  readonly alignment: TextAlignment;
  readonly color: string;
}

export interface BarLabel extends ChartText {
  /** Unique in the chart and stable across edits. */
  readonly id: string;
}

/** Renderer-neutral primitives. `paths` are in paint order, and `texts` lie above them. */
export interface Drawing {
  readonly paths: readonly ChartPath[];
  readonly texts: readonly ChartText[];
}

export type BarKind = 'task' | 'milestone' | 'summary';

export interface BarAppearance {
  readonly kind: BarKind;
  readonly style: TaskStyle;
  readonly percentDone: number;
  readonly isCritical: boolean;
  readonly isDimmed: boolean;
}

export interface RowLayout {
  readonly rowIndex: number;
  readonly scheduledTask: ScheduledTask;
  readonly appearance: BarAppearance;
  readonly bar: Rect;
}

/** The content of one window, in coordinates relative to its top left corner. */
export interface ChartLayout extends Drawing {
  readonly rows: readonly RowLayout[];
  readonly texts: readonly BarLabel[];
}

export interface AnnotationLayout {
  readonly annotation: Annotation;
  /** Higher than `annotation.height` if the text needs it. */
  readonly box: Rect;
  /** The bar that the pointer touches, or null for a free annotation. */
  readonly anchorBar: Rect | null;
}

/** One period of a header tier, in chart coordinates. */
export interface HeaderCell {
  readonly startDay: EpochDay;
  readonly x: number;
  readonly width: number;
  /** Empty if the labels of the tier would collide. */
  readonly label: string;
  /** The week number that follows `label`, or an empty string. */
  readonly detail: string;
  /** Only a one-day cell is `today` or `nonWorking`. */
  readonly tone: 'default' | 'today' | 'nonWorking';
}

export interface TimeHeader {
  /** Bold and aligned left. */
  readonly upperCells: readonly HeaderCell[];
  /** Centered. */
  readonly lowerCells: readonly HeaderCell[];
  readonly lowerFontSize: number;
}
