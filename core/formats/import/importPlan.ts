import type {
  DateOrderDecision,
  ImportColumn,
  ImportWarning,
  LinkType,
  RowWarningDetail,
  SkippedRow,
} from '@/types/import.types';
import type { EpochDay, Holiday, Task, Weekday } from '@/types/project.types';

export type OptionalTaskFields = Partial<
  Omit<Task, 'id' | 'parentId' | 'name' | 'type' | 'start' | 'durationDays'>
>;

export type RowError = Omit<SkippedRow, 'rowNumber'>;

export interface RowTiming {
  readonly start: EpochDay | null;
  readonly end: EpochDay | null;
  /** Working days; 0 for a milestone. */
  readonly durationDays: number | null;
}

/** One task as its source states it, before any calendar or link is applied. */
export interface ImportRow extends RowTiming {
  readonly rowNumber: number;
  readonly name: string;
  readonly isMilestone: boolean;
  readonly resourceNames: readonly string[];
  readonly fields: OptionalTaskFields;
  /** Why the row is skipped. It stays in the plan because children and links refer to it. */
  readonly error: RowError | null;
}

/** `fromIndex` and `toIndex` index the plan's rows. */
export interface ImportLink {
  readonly fromIndex: number;
  readonly toIndex: number;
  readonly type: LinkType;
  readonly lagDays: number;
}

export interface ImportCalendar {
  readonly workingWeekdays: readonly Weekday[];
  readonly holidays: readonly Omit<Holiday, 'id'>[];
  readonly extraWorkingDates: readonly EpochDay[];
}

/** For each row, the index of its parent row, or null at the top level. */
export type ParentIndices = readonly (number | null)[];

/** The output of every reader and the input of the conversion. */
export interface ImportPlan {
  readonly rows: readonly ImportRow[];
  readonly parentIndices: ParentIndices;
  readonly links: readonly ImportLink[];
  readonly warnings: readonly ImportWarning[];
  readonly title?: string;
  readonly calendar?: ImportCalendar;
  /** The source's own list of people, which can include unassigned ones. */
  readonly resourceNames?: readonly string[];
  /** How a table was read, for the review screen. */
  readonly columns?: readonly ImportColumn[];
  readonly dateOrder?: DateOrderDecision | null;
}

export function createRowWarning(row: ImportRow, detail: RowWarningDetail): ImportWarning {
  return { ...detail, rowNumber: row.rowNumber, taskName: row.name };
}

/** Makes each row a child of the closest preceding row with a lower level. */
export function findParentsByLevel(levels: readonly number[]): ParentIndices {
  const ancestorIndices: number[] = [];
  return levels.map((level, rowIndex) => {
    ancestorIndices.length = ancestorIndices.findLastIndex((index) => levels[index] < level) + 1;
    const parentIndex = ancestorIndices.at(-1) ?? null;
    ancestorIndices.push(rowIndex);
    return parentIndex;
  });
}
