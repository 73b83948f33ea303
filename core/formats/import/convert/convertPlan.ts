import { isSupportedDay } from '@/core/calendar/epochDay';
import { createProject } from '@/core/defaults';
import { insertFragment } from '@/core/edits/fragmentEdits';
import { getResourceNameKey } from '@/core/edits/resourceEdits';
import { scaleProgress, type Job } from '@/core/job';
import { LIMITS } from '@/core/limits';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import { truncateText } from '@/core/text';
import type { EditError, TaskFragment } from '@/types/edit.types';
import type {
  ImportLimit,
  ImportOptions,
  ImportWarning,
  SkippedRow,
  TaskImport,
} from '@/types/import.types';
import type { IdGenerator, Project } from '@/types/project.types';

import { ImportError } from '../importError';
import { createRowWarning, type ImportPlan } from '../importPlan';
import { cleanName } from '../values/text';
import { buildProjectCalendar } from './calendar';
import { inheritParentDates } from './inheritedDates';
import { buildLinks } from './links';
import { arrangeOutline, type OutlineEntry } from './outlineOrder';
import { buildResources } from './resources';
import { buildTasks } from './tasks';

const LIMIT_BY_EDIT_ERROR: Partial<Record<EditError, ImportLimit>> = {
  taskLimit: 'taskCount',
  linkLimit: 'linkCount',
  depthLimit: 'outlineLevels',
  durationLimit: 'durationDays',
  dateLimit: 'yearRange',
};

function assertSupportedDates({ row: { start, end, rowNumber } }: OutlineEntry): void {
  if ((start !== null && !isSupportedDay(start)) || (end !== null && !isSupportedDay(end))) {
    throw new ImportError({ reason: 'limitExceeded', limit: 'yearRange', rowNumber });
  }
}

/** Returns the open project, or an empty new one with the title, start and calendar of the plan. */
function prepareTarget(
  plan: ImportPlan,
  entries: readonly OutlineEntry[],
  options: ImportOptions,
  warnings: ImportWarning[],
): Project {
  const { target, createId } = options;
  if (target.kind === 'openProject') return target.project;
  const firstDate = entries.reduce(
    (date, { row }) => Math.min(date, row.start ?? row.end ?? date),
    Infinity,
  );
  const leafRows = entries.filter(({ isParent }) => !isParent).map(({ row }) => row);
  return createProject({
    id: createId(),
    title: truncateText(cleanName(plan.title ?? '') || target.defaultTitle, LIMITS.maxTitleLength),
    startDate: Number.isFinite(firstDate) ? firstDate : target.today,
    dateFormat: target.dateFormat,
    ...buildProjectCalendar(plan.calendar, leafRows, createId, warnings),
  });
}

function appendFragment(project: Project, fragment: TaskFragment, createId: IdGenerator): Project {
  const result = insertFragment(project, { fragment, createId });
  if (result.ok) return result.project;
  const limit = LIMIT_BY_EDIT_ERROR[result.error];
  if (!limit)
    throw new Error(`insertFragment rejected the imported fragment with "${result.error}"`);
  throw new ImportError({ reason: 'limitExceeded', limit });
}

function reportMovedDates(
  entries: readonly OutlineEntry[],
  project: Project,
  warnings: ImportWarning[],
): void {
  const schedule = computeSchedule(project);
  const firstTaskIndex = project.tasks.length - entries.length;
  entries.forEach(({ row }, entryIndex) => {
    const start = row.start ?? row.end;
    const to = getTaskRange(schedule, firstTaskIndex + entryIndex);
    const isKept = (row.start ?? to.start) === to.start && (row.end ?? to.end) === to.end;
    if (start === null || isKept) return;
    warnings.push(
      createRowWarning(row, { kind: 'movedDates', from: { start, end: row.end ?? start }, to }),
    );
  });
}

function getRowNumber(warning: ImportWarning): number {
  return 'rowNumber' in warning ? warning.rowNumber : 0;
}

/** Orders `warnings` by row, and leaves out those about rows that are skipped anyway. */
function sortWarnings(
  warnings: readonly ImportWarning[],
  skippedRows: readonly SkippedRow[],
): ImportWarning[] {
  const skippedRowNumbers = new Set(skippedRows.map(({ rowNumber }) => rowNumber));
  return warnings
    .filter((warning) => !skippedRowNumbers.has(getRowNumber(warning)))
    .sort((first, second) => getRowNumber(first) - getRowNumber(second));
}

/** Turns the output of any reader into tasks at the end of the target project. */
export function* convertPlan(
  plan: ImportPlan,
  options: ImportOptions,
): Job<Omit<TaskImport, 'columns' | 'dateOrder'>> {
  const warnings = plan.warnings.slice();
  const entries = inheritParentDates(arrangeOutline(plan, warnings), plan.links);
  entries.forEach(assertSupportedDates);
  const target = prepareTarget(plan, entries, options, warnings);
  yield 0.1;
  const tasks = yield* scaleProgress(
    buildTasks(entries, plan.links, computeSchedule(target), warnings),
    0.1,
    0.3,
  );
  const draft = { ...target, tasks, links: [] };
  const links = yield* scaleProgress(buildLinks(plan, entries, draft, warnings), 0.3, 0.6);
  const { resources, assignments } = buildResources(plan, entries, target);
  yield 0.6;
  const project = appendFragment(
    target,
    { tasks, links, resources, assignments },
    options.createId,
  );
  yield 0.9;
  reportMovedDates(entries, project, warnings);
  const skippedRows = plan.rows.flatMap(({ rowNumber, error }) =>
    error ? { rowNumber, ...error } : [],
  );
  return {
    kind: 'tasks',
    project,
    firstTaskIndex: target.tasks.length,
    taskCount: tasks.length,
    linkCount: links.length,
    resourceCount: new Set(resources.map(({ name }) => getResourceNameKey(name))).size,
    skippedRows,
    warnings: sortWarnings(warnings, skippedRows),
  };
}
