import Papa from 'papaparse';

import { formatIsoDate } from '@/core/calendar/epochDay';
import type { Job } from '@/core/job';
import { getSubtreeIndices } from '@/core/outline/selection';
import { getWbs } from '@/core/outline/tree';
import { getTaskResources } from '@/core/schedule/assignments';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getPredecessors } from '@/core/schedule/predecessors';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import type { Project } from '@/types/project.types';
import type { Outline, Predecessor } from '@/types/schedule.types';

import { CSV_HEADERS, escapeFormula, joinList, LIST_SEPARATOR } from '../csvConventions';

type Cell = string | number | null;

interface Dialect {
  readonly delimiter: string;
  readonly newline: string;
}

const CSV_DIALECT: Dialect = { delimiter: ',', newline: '\r\n' };
const CLIPBOARD_DIALECT: Dialect = { delimiter: '\t', newline: '\n' };
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_STEP = 500;

function formatPredecessor(outline: Outline, { taskIndex, link }: Predecessor): string {
  const wbs = getWbs(outline, taskIndex);
  if (link.lagDays === 0) return wbs;
  return `${wbs}${link.lagDays > 0 ? '+' : ''}${link.lagDays}d`;
}

/** A link is kept only if both its tasks are in `taskIndices`. */
function createRowBuilder(
  project: Project,
  taskIndices: readonly number[],
): (taskIndex: number) => Cell[] {
  const schedule = computeSchedule(project);
  const includedIndices = new Set(taskIndices);
  return (taskIndex) => {
    const { task, wbs, start, durationDays, percentDone } = getScheduledTask(schedule, taskIndex);
    const resourceNames = getTaskResources(project, task.id).map(({ name }) => name);
    const predecessors = getPredecessors(schedule, taskIndex)
      .filter((predecessor) => includedIndices.has(predecessor.taskIndex))
      .map((predecessor) => formatPredecessor(schedule.outline, predecessor));
    return [
      wbs,
      escapeFormula(task.name),
      task.type,
      formatIsoDate(start),
      durationDays,
      percentDone,
      task.priority,
      escapeFormula(joinList(resourceNames)),
      predecessors.join(LIST_SEPARATOR),
      escapeFormula(task.customText),
      task.customInt,
      task.customFloat,
      escapeFormula(task.notes),
    ];
  };
}

/** Returns the header and one row per task, without a final newline. */
function* formatTable(
  project: Project,
  taskIndices: readonly number[],
  dialect: Dialect,
): Job<string> {
  const buildRow = createRowBuilder(project, taskIndices);
  const parts = [CSV_HEADERS.join(dialect.delimiter)];
  for (let offset = 0; offset < taskIndices.length; offset += ROWS_PER_STEP) {
    yield offset / taskIndices.length;
    const rows = taskIndices.slice(offset, offset + ROWS_PER_STEP).map(buildRow);
    parts.push(Papa.unparse(rows, dialect));
  }
  return parts.join(dialect.newline);
}

export function* formatCsv(project: Project): Job<string> {
  const text = yield* formatTable(project, [...project.tasks.keys()], CSV_DIALECT);
  return `${BYTE_ORDER_MARK}${text}${CSV_DIALECT.newline}`;
}

/** Returns the CSV columns separated by tabs, for `taskIds` and their subtrees or for all tasks. */
export function formatClipboardText(project: Project, taskIds?: Iterable<string>): Job<string> {
  const taskIndices = taskIds
    ? getSubtreeIndices(computeSchedule(project).outline, taskIds)
    : [...project.tasks.keys()];
  return formatTable(project, taskIndices, CLIPBOARD_DIALECT);
}
