import { formatIsoDate, parseIsoDate } from '@/core/calendar/epochDay';
import { BAR_PALETTE, createProject, createTask, DEFAULT_FONT_SIZE } from '@/core/defaults';
import { applyChangesAndCascade } from '@/core/edits/editResult';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { findScheduledTask, listScheduledTasks } from '@/core/schedule/scheduledTask';
import type { EditResult } from '@/types/edit.types';
import type { Annotation, EpochDay, IdGenerator, Link, Project, Task } from '@/types/project.types';
import type { ScheduledTask } from '@/types/schedule.types';

type DateField = 'start' | 'deadline' | 'baselineStart' | 'baselineEnd';

/** Dates are ISO strings. `name` defaults to `id`, and a `durationDays` of 0 makes a milestone. */
export interface TaskSpec
  extends Partial<Omit<Task, DateField | 'parentId'>>, Partial<Record<DateField, string>> {
  readonly id: string;
  /** Names of resources, which are also their ids. */
  readonly resourceNames?: readonly string[];
  readonly children?: readonly TaskSpec[];
}

/** The id of the link is `${fromTaskId}>${toTaskId}`. */
export type LinkSpec = readonly [fromTaskId: string, toTaskId: string, lagDays?: number];

type SpecifiedField = 'startDate' | 'tasks' | 'links' | 'holidays' | 'extraWorkingDates';

export interface ProjectSpec extends Partial<Omit<Project, SpecifiedField>> {
  readonly startDate?: string;
  readonly tasks?: readonly TaskSpec[];
  readonly links?: readonly LinkSpec[];
  /** One-day holidays. */
  readonly holidays?: readonly string[];
  readonly extraWorkingDates?: readonly string[];
}

/** A Monday. */
export const DEFAULT_START = '2027-03-01';

/** Returns a generator of `new-1`, `new-2` and so on. */
export function createIdSequence(prefix = 'new'): IdGenerator {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

/** Returns the edited project, and throws if the edit was refused. */
export function unwrapEdit(result: EditResult): Project {
  if (!result.ok) throw new Error(`Expected a successful edit, received "${result.error}"`);
  return result.project;
}

function parseOptionalDate(text: string | undefined): EpochDay | null {
  return text === undefined ? null : parseIsoDate(text);
}

function flattenTaskSpecs(
  specs: readonly TaskSpec[],
  parentId: string | null,
  defaultStart: string,
): { task: Task; resourceNames: readonly string[] }[] {
  return specs.flatMap(({ children = [], resourceNames = [], ...fields }) => {
    const isMilestone = fields.type === 'milestone' || fields.durationDays === 0;
    const task = createTask({
      name: fields.id,
      ...fields,
      ...(isMilestone && { type: 'milestone', durationDays: 0 }),
      parentId,
      start: parseIsoDate(fields.start ?? defaultStart),
      deadline: parseOptionalDate(fields.deadline),
      baselineStart: parseOptionalDate(fields.baselineStart),
      baselineEnd: parseOptionalDate(fields.baselineEnd),
    });
    return [{ task, resourceNames }, ...flattenTaskSpecs(children, task.id, defaultStart)];
  });
}

export function buildLinks(specs: readonly LinkSpec[]): Link[] {
  return specs.map(([fromTaskId, toTaskId, lagDays = 0]) => {
    return { id: `${fromTaskId}>${toTaskId}`, fromTaskId, toTaskId, lagDays };
  });
}

/** Returns a valid Monday-to-Friday project whose starts are snapped and cascaded. */
export function buildProject(spec: ProjectSpec = {}): Project {
  const { startDate = DEFAULT_START, tasks = [], links = [], holidays = [], ...fields } = spec;
  const entries = flattenTaskSpecs(tasks, null, startDate);
  const names = [...new Set(entries.flatMap((entry) => entry.resourceNames))];
  const emptyProject = createProject({
    id: 'project',
    title: 'Test plan',
    startDate: parseIsoDate(startDate),
  });
  const changes: Partial<Project> = {
    tasks: entries.map((entry) => entry.task),
    links: buildLinks(links),
    holidays: holidays.map((date) => {
      return { id: date, startDate: parseIsoDate(date), endDate: parseIsoDate(date), label: '' };
    }),
    resources: names.map((name, index) => {
      return { id: name, name, color: BAR_PALETTE[index % BAR_PALETTE.length] };
    }),
    assignments: entries.flatMap(({ task, resourceNames }) =>
      resourceNames.map((resourceId) => ({ taskId: task.id, resourceId })),
    ),
    ...fields,
    extraWorkingDates: (fields.extraWorkingDates ?? []).map(parseIsoDate),
  };
  return unwrapEdit(applyChangesAndCascade(emptyProject, changes));
}

export function buildAnnotation(fields: Partial<Annotation> = {}): Annotation {
  return {
    id: 'note',
    taskId: null,
    kind: 'callout',
    text: 'Check the delivery',
    x: 2,
    y: 1,
    width: 160,
    height: 56,
    fill: '#FEF3C7',
    border: '#CA8A04',
    fontFamily: 'sans',
    fontSize: DEFAULT_FONT_SIZE,
    shadow: false,
    ...fields,
  };
}

export function getTask(project: Project, taskId: string): ScheduledTask {
  const scheduledTask = findScheduledTask(computeSchedule(project), taskId);
  if (!scheduledTask) throw new Error(`project has no task with the id "${taskId}"`);
  return scheduledTask;
}

/** Returns the ISO start and end of a task. */
export function getDates(project: Project, taskId: string): [start: string, end: string] {
  const { start, end } = getTask(project, taskId);
  return [formatIsoDate(start), formatIsoDate(end)];
}

export function getStart(project: Project, taskId: string): string {
  return getDates(project, taskId)[0];
}

/** Returns `1.2 Name` for each task. */
export function formatOutline(project: Project): string[] {
  return listScheduledTasks(computeSchedule(project)).map(({ wbs, task }) => `${wbs} ${task.name}`);
}

/** Returns `fromTaskId>toTaskId` for each link. */
export function formatLinks({ links }: Pick<Project, 'links'>): string[] {
  return links.map((link) => `${link.fromTaskId}>${link.toTaskId}`);
}
