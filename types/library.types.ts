import type { DateFormat, DateRange, EpochDay, Timestamp } from './project.types';

/**
 * Why a file was refused:
 * - `ioError`: it is missing, or the device could not read it.
 * - `invalidJson`: it is truncated, or is not JSON.
 * - `unknownFormat`: it is JSON of another kind.
 * - `newerVersion`: a later version of the app wrote it.
 * - `invalidField`: a field is missing or out of range.
 * - `invalidStructure`: it has a broken reference, a loop or an invalid outline.
 */
export type ReadErrorCause =
  | 'ioError'
  | 'invalidJson'
  | 'unknownFormat'
  | 'newerVersion'
  | 'invalidField'
  | 'invalidStructure';

export type ReadResult<Value> =
  | { readonly ok: true; readonly value: Value }
  | { readonly ok: false; readonly cause: ReadErrorCause };

/** The number of unfinished leaf tasks that end on `date`. */
export interface DueCount {
  readonly date: EpochDay;
  readonly taskCount: number;
}

/** Roll-ups that are saved with a project, so that a Library card needs no schedule. */
export interface ProjectSummary {
  /** Both bounds are the project's start date when it has no tasks. */
  readonly span: DateRange;
  readonly percentDone: number;
  readonly taskCount: number;
  readonly dueCounts: readonly DueCount[];
}

/** The fields of a project file that a Library card shows. */
export interface ProjectHeader {
  readonly id: string;
  readonly title: string;
  readonly dateFormat: DateFormat;
  /** Base64 PNG. */
  readonly thumbnail: string;
  readonly updatedAt: Timestamp;
  readonly deletedAt: Timestamp | null;
  readonly summary: ProjectSummary;
}

export interface ProjectEntry extends ProjectHeader {
  readonly status: 'readable';
  /** The newest revision exists only in memory. */
  readonly hasSaveFailed: boolean;
}

export interface UnreadableEntry {
  readonly status: 'unreadable';
  readonly id: string;
  readonly cause: ReadErrorCause;
  /** The title of the previous revision, or null when that cannot be opened as a copy. */
  readonly recoverableTitle: string | null;
}

export type LibraryEntry = ProjectEntry | UnreadableEntry;

export interface LibraryState {
  /** Unsorted, deleted projects included. */
  readonly entries: readonly LibraryEntry[];
  readonly isLoading: boolean;
  /** Failed saves since launch, not counting retries. */
  readonly saveFailureCount: number;
}

/**
 * The effect of importing one project:
 * - `added`: it was not in the Library.
 * - `unchanged`: the Library has it with the same content.
 * - `copied`: its id belongs to different content, so it was added under a new id.
 */
export type ImportOutcome = 'added' | 'unchanged' | 'copied';

export interface ImportedProject {
  readonly projectId: string;
  readonly outcome: ImportOutcome;
}

/** Returns the translated title for a copy of the project named `title`. */
export type CopyTitleFormatter = (title: string) => string;
