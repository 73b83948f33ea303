/** Calendar days since 1970-01-01. An integer with no time zone. */
export type EpochDay = number;
/** Milliseconds since 1970-01-01T00:00:00Z. */
export type Timestamp = number;
/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;
/** `#RRGGBB`. */
export type HexColor = string;
export type IdGenerator = () => string;

export const DATE_FORMATS = ['d MMM yyyy', 'yyyy-MM-dd', 'dd/MM/yyyy', 'MM/dd/yyyy'] as const;
export const TASK_TYPES = ['task', 'milestone'] as const;
export const LINE_TYPES = ['solid', 'dashed', 'dotted'] as const;
export const FONT_FAMILIES = ['sans', 'serif', 'mono'] as const;
export const ANNOTATION_KINDS = ['callout', 'balloon'] as const;
export const TEMPLATE_IDS = ['renovation', 'launch', 'event'] as const;
/** The task values that an outline column or a bar label can show. */
export const TASK_FIELDS = [
  'wbs',
  'name',
  'start',
  'end',
  'duration',
  'percentDone',
  'priority',
  'resources',
  'customText',
  'customInt',
  'customFloat',
  'slack',
  'variance',
  'deadline',
] as const;
export const LABEL_FIELDS = ['none', ...TASK_FIELDS] as const;

export type DateFormat = (typeof DATE_FORMATS)[number];
export type TaskType = (typeof TASK_TYPES)[number];
export type LineType = (typeof LINE_TYPES)[number];
export type FontFamily = (typeof FONT_FAMILIES)[number];
export type AnnotationKind = (typeof ANNOTATION_KINDS)[number];
export type TemplateId = (typeof TEMPLATE_IDS)[number];
export type TaskField = (typeof TASK_FIELDS)[number];
export type LabelField = (typeof LABEL_FIELDS)[number];

/** Both bounds are inclusive. */
export interface DateRange {
  readonly start: EpochDay;
  readonly end: EpochDay;
}

export interface TaskStyle {
  readonly color: HexColor;
  readonly fontFamily: FontFamily;
  readonly fontSize: number;
  readonly lineType: LineType;
  readonly shadow: boolean;
}

/** For a parent, read `start`, `durationDays` and `percentDone` from its `ScheduledTask`. */
export interface Task extends TaskStyle {
  readonly id: string;
  readonly parentId: string | null;
  readonly name: string;
  readonly type: TaskType;
  readonly start: EpochDay;
  /** Working days; 0 for a milestone. */
  readonly durationDays: number;
  readonly percentDone: number;
  /** 1 is the lowest and 5 the highest. */
  readonly priority: number;
  readonly notes: string;
  readonly customText: string;
  readonly customInt: number | null;
  readonly customFloat: number | null;
  readonly deadline: EpochDay | null;
  readonly baselineStart: EpochDay | null;
  readonly baselineEnd: EpochDay | null;
}

/** A finish-to-start dependency. */
export interface Link {
  readonly id: string;
  readonly fromTaskId: string;
  readonly toTaskId: string;
  /** Signed working days; a negative lag is an overlap. */
  readonly lagDays: number;
}

export interface Holiday {
  readonly id: string;
  readonly startDate: EpochDay;
  readonly endDate: EpochDay;
  readonly label: string;
}

export interface Resource {
  readonly id: string;
  readonly name: string;
  readonly color: HexColor;
}

export interface Assignment {
  readonly taskId: string;
  readonly resourceId: string;
}

export interface Annotation {
  readonly id: string;
  readonly taskId: string | null;
  readonly kind: AnnotationKind;
  readonly text: string;
  /** Left edge, in calendar days from the start of the anchor task, or of the project if free. */
  readonly x: number;
  /** Top edge, in rows from the row of the anchor task, or from the first row if free. */
  readonly y: number;
  /** Points. */
  readonly width: number;
  /** Points. */
  readonly height: number;
  readonly fill: HexColor;
  readonly border: HexColor;
  readonly fontFamily: FontFamily;
  readonly fontSize: number;
  readonly shadow: boolean;
}

export interface CalendarSettings {
  readonly workingWeekdays: readonly Weekday[];
  readonly holidays: readonly Holiday[];
  /** Dates that are worked regardless of `workingWeekdays` and `holidays`. */
  readonly extraWorkingDates: readonly EpochDay[];
}

export interface ProjectSettings extends CalendarSettings {
  readonly title: string;
  readonly startDate: EpochDay;
  readonly dateFormat: DateFormat;
  readonly showWeekNumbers: boolean;
  readonly leftLabelField: LabelField;
  readonly rightLabelField: LabelField;
}

/** One immutable undo snapshot. Snapshots share every object that an edit did not change. */
export interface Project extends ProjectSettings {
  readonly id: string;
  readonly visibleColumns: readonly TaskField[];
  /** In outline order: each task is followed by all of its descendants. */
  readonly tasks: readonly Task[];
  readonly links: readonly Link[];
  readonly resources: readonly Resource[];
  readonly assignments: readonly Assignment[];
  readonly annotations: readonly Annotation[];
}

/** The part of the view state that is saved with the project but is outside the undo history. */
export interface StoredViewState {
  /** Points per calendar day. */
  readonly dayWidth: number;
  readonly collapsedTaskIds: ReadonlySet<string>;
  readonly showCriticalPath: boolean;
  readonly showBaseline: boolean;
}

/** The in-memory form of one project file. */
export interface ProjectDocument {
  readonly project: Project;
  readonly viewState: StoredViewState;
  /** Base64 PNG, or an empty string before the first one is rendered. */
  readonly thumbnail: string;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
  readonly deletedAt: Timestamp | null;
}
