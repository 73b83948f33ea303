import type { DateFormat, DateRange, EpochDay, IdGenerator, Project } from './project.types';

/** What a table column can be mapped to. */
export const IMPORT_FIELDS = [
  'name',
  'start',
  'end',
  'duration',
  'percentDone',
  'priority',
  'resources',
  'predecessors',
  'notes',
  'wbs',
  'id',
  'level',
  'parent',
  'type',
  'milestone',
  'status',
  'deadline',
  'color',
  'customText',
  'customInt',
  'customFloat',
] as const;
export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;

export type ImportField = (typeof IMPORT_FIELDS)[number];
export type DateOrder = (typeof DATE_ORDERS)[number];
export type LinkType = 'finishToStart' | 'startToStart' | 'finishToFinish' | 'startToFinish';
export type SkipReason = 'missingName' | 'invalidDate' | 'invalidDuration' | 'endBeforeStart';
export type ImportLimit =
  'taskCount' | 'linkCount' | 'outlineLevels' | 'durationDays' | 'yearRange' | 'fileSize';

/** Data in another tool's file that the data model has no field for. */
export type UnsupportedFeature =
  | 'costs'
  | 'dateConstraints'
  | 'otherCalendars'
  | 'recurringHolidays'
  | 'customFields'
  | 'partialAssignments'
  | 'baselines'
  | 'otherTables';

export type ImportSource =
  | { readonly kind: 'file'; readonly name: string; readonly bytes: Uint8Array }
  | { readonly kind: 'clipboard'; readonly text: string };

export type ImportTarget =
  | {
      readonly kind: 'newProject';
      /** The title when the source has neither a title nor a file name. */
      readonly defaultTitle: string;
      /** The project start when the source has no dates. */
      readonly today: EpochDay;
      readonly dateFormat: DateFormat;
    }
  | { readonly kind: 'openProject'; readonly project: Project };

/** Translated column titles, keyed by field. Keys that are not an `ImportField` are ignored. */
export type ColumnTitles = Readonly<Partial<Record<string, readonly string[]>>>;

/** The user's decisions on the review screen. */
export interface ImportChoices {
  /** A WHATWG encoding label. Defaults to UTF-8. */
  readonly encoding?: string;
  readonly dateOrder?: DateOrder;
  /** Keyed by column index; null ignores the column. */
  readonly columnOverrides?: ReadonlyMap<number, ImportField | null>;
}

export interface ImportOptions extends ImportChoices {
  readonly target: ImportTarget;
  readonly columnTitles: ColumnTitles;
  readonly createId: IdGenerator;
}

export interface ImportColumn {
  readonly index: number;
  /** Empty if the column has no header. */
  readonly header: string;
  /** The first non-empty cell. */
  readonly sampleValue: string;
  readonly field: ImportField | null;
}

export interface DateOrderDecision {
  readonly order: DateOrder;
  /** True if `order` is only a proposal, which the user must confirm before importing. */
  readonly isAmbiguous: boolean;
  /** A cell whose meaning depends on the order. */
  readonly sampleText: string;
  /** `sampleText` read in each order; null where it is not a valid date. */
  readonly sampleDates: Readonly<Record<DateOrder, EpochDay | null>>;
}

export interface SkippedRow {
  /** The spreadsheet row or text line, from 1. In an XML plan, the position of the task. */
  readonly rowNumber: number;
  readonly reason: SkipReason;
  readonly field: ImportField;
  readonly value: string;
}

interface RowReference {
  readonly rowNumber: number;
  readonly taskName: string;
}

export type RowWarningDetail =
  /** `from` is a single day if the source gives only one date. */
  | { readonly kind: 'movedDates'; readonly from: DateRange; readonly to: DateRange }
  | { readonly kind: 'convertedLink'; readonly predecessor: string; readonly lagDays: number }
  | { readonly kind: 'unknownPredecessor'; readonly predecessor: string }
  | { readonly kind: 'loopingLink'; readonly predecessor: string }
  | { readonly kind: 'invalidValue'; readonly field: ImportField; readonly value: string }
  | { readonly kind: 'extraCells'; readonly value: string }
  | { readonly kind: 'longName' };

export type ImportWarning =
  | (RowReference & RowWarningDetail)
  | { readonly kind: 'sevenDayWeek' }
  | { readonly kind: 'extraWorkingDates'; readonly dates: readonly EpochDay[] }
  | { readonly kind: 'unsupportedFeature'; readonly feature: UnsupportedFeature };

export type ImportRefusal =
  | { readonly reason: 'nothingToImport' | 'unsupportedFile' | 'missingHeader' | 'newerVersion' }
  | { readonly reason: 'malformedFile' }
  | { readonly reason: 'unbalancedQuote'; readonly rowNumber: number }
  | { readonly reason: 'limitExceeded'; readonly limit: ImportLimit; readonly rowNumber?: number };

export interface TaskImport {
  readonly kind: 'tasks';
  /** The new project, or the open project with the tasks appended. */
  readonly project: Project;
  /** The imported tasks are `project.tasks` from this index on. */
  readonly firstTaskIndex: number;
  /** 0 if every row was skipped, which another column mapping or date order may fix. */
  readonly taskCount: number;
  readonly linkCount: number;
  readonly resourceCount: number;
  readonly skippedRows: readonly SkippedRow[];
  /** Warnings about the whole file first, then by row number. */
  readonly warnings: readonly ImportWarning[];
  /** Empty if the source is not a table. */
  readonly columns: readonly ImportColumn[];
  /** Null if no date depends on the order. */
  readonly dateOrder: DateOrderDecision | null;
}

export type ImportResult =
  | TaskImport
  /** The text of a Spanwise project file or backup, which needs no conversion. */
  | { readonly kind: 'projectArchive'; readonly text: string }
  | { readonly kind: 'invalidEncoding' }
  | { readonly kind: 'refused'; readonly refusal: ImportRefusal };

export interface ImportRequest {
  readonly targetKind: ImportTarget['kind'];
  readonly source: ImportSource;
  readonly choices: ImportChoices;
}

export interface PendingImport extends ImportRequest {
  /** Null when `source` is not valid in the chosen encoding. */
  readonly taskImport: TaskImport | null;
}
