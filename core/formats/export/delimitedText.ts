import Papa from 'papaparse';

import { formatIsoDate } from '@/core/calendar/epochDay';
import { memoize } from '@/core/memoize';
import { getSubtreeIndices } from '@/core/outline/selection';
import { getWbs } from '@/core/outline/tree';
import { getTaskResources } from '@/core/schedule/assignments';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getPredecessors } from '@/core/schedule/predecessors';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import type { Project } from '@/types/project.types';
import type { Outline, Predecessor } from '@/types/schedule.types';

import { CSV_HEADERS, escapeFormula, joinList, LIST_SEPARATOR } from '../csvConventions';

const BYTE_ORDER_MARK = '\ufeff';

type Cell = string | number | null;

function formatPredecessor(outline: Outline, { taskIndex, link }: Predecessor): string {
  const wbs = getWbs(outline, taskIndex);
  if (link.lagDays === 0) return wbs;
  return `${wbs}${link.lagDays > 0 ? '+' : ''}${link.lagDays}d`;
}

/** Returns the header and one row per task. A link is kept only if both its tasks are included. */
function buildRows(project: Project, taskIndices: readonly number[]): Cell[][] {
  const schedule = computeSchedule(project);
  const includedIndices = new Set(taskIndices);
  const formatDate = memoize(formatIsoDate);
  const taskRows = taskIndices.map((taskIndex) => {
    const { task, wbs, start, durationDays, percentDone } = getScheduledTask(schedule, taskIndex);
    const resourceNames = getTaskResources(project, task.id).map(({ name }) => name);
    const predecessors = getPredecessors(schedule, taskIndex)
      .filter((predecessor) => includedIndices.has(predecessor.taskIndex))
      .map((predecessor) => formatPredecessor(schedule.outline, predecessor));
    return [
      wbs,
      escapeFormula(task.name),
      task.type,
      formatDate(start),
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
  });
  return [[...CSV_HEADERS], ...taskRows];
}

export function formatCsv(project: Project): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(buildRows(project, [...project.tasks.keys()]))}\r\n`;
}

/** Returns the CSV columns separated by tabs, for `taskIds` and their subtrees or for all tasks. */
export function formatClipboardText(project: Project, taskIds?: Iterable<string>): string {
  const taskIndices = taskIds
    ? getSubtreeIndices(computeSchedule(project).outline, taskIds)
    : [...project.tasks.keys()];
  return Papa.unparse(buildRows(project, taskIndices), { delimiter: '\t', newline: '\n' });
}
