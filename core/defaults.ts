import type {
  DateFormat,
  EpochDay,
  HexColor,
  Project,
  StoredViewState,
  Task,
  Weekday,
} from '@/types/project.types';

import { copyTask } from './copyTask';

export const MONDAY_TO_FRIDAY: readonly Weekday[] = [1, 2, 3, 4, 5];
export const ALL_WEEKDAYS: readonly Weekday[] = [0, 1, 2, 3, 4, 5, 6];
export const DEFAULT_DATE_FORMAT: DateFormat = 'd MMM yyyy';
export const DEFAULT_PRIORITY = 3;
export const DEFAULT_FONT_SIZE = 12;

export const BAR_PALETTE: readonly HexColor[] = [
  '#3B82F6',
  '#DB6B2C',
  '#1D9E75',
  '#9333EA',
  '#DC2626',
  '#0284C7',
  '#CA8A04',
];

export const DEFAULT_STORED_VIEW_STATE: StoredViewState = {
  dayWidth: 12,
  collapsedTaskIds: new Set(),
  showCriticalPath: false,
  showBaseline: true,
};

export const DEFAULT_TASK_FIELDS: Omit<Task, 'id' | 'name' | 'start'> = {
  parentId: null,
  type: 'task',
  durationDays: 1,
  percentDone: 0,
  priority: DEFAULT_PRIORITY,
  color: BAR_PALETTE[0],
  fontFamily: 'sans',
  fontSize: DEFAULT_FONT_SIZE,
  lineType: 'solid',
  shadow: false,
  notes: '',
  customText: '',
  customInt: null,
  customFloat: null,
  deadline: null,
  baselineStart: null,
  baselineEnd: null,
};

const DEFAULT_TASK: Task = { ...DEFAULT_TASK_FIELDS, id: '', name: '', start: 0 };

/** Returns a top-level, one-day task with `fields` applied. */
export function createTask(fields: Pick<Task, 'id' | 'name' | 'start'> & Partial<Task>): Task {
  return copyTask(DEFAULT_TASK, fields);
}

/** Returns an empty Monday-to-Friday project with `fields` applied. */
export function createProject(
  fields: { id: string; title: string; startDate: EpochDay } & Partial<Project>,
): Project {
  return {
    workingWeekdays: MONDAY_TO_FRIDAY,
    holidays: [],
    extraWorkingDates: [],
    dateFormat: DEFAULT_DATE_FORMAT,
    showWeekNumbers: true,
    leftLabelField: 'none',
    rightLabelField: 'resources',
    visibleColumns: ['wbs', 'name', 'start', 'end', 'duration', 'percentDone'],
    tasks: [],
    links: [],
    resources: [],
    assignments: [],
    annotations: [],
    ...fields,
  };
}
