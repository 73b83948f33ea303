import { computeEndDate, createWorkCalendar } from '@/core/calendar/workCalendar';
import { BAR_PALETTE, DEFAULT_PRIORITY } from '@/core/defaults';
import { mapInBatches, scaleProgress, type Job } from '@/core/job';
import { normalizeNewlines } from '@/core/text';
import type { LinkType, UnsupportedFeature } from '@/types/import.types';
import type { DateRange } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

import { toCalendarSettings } from '../convert/calendar';
import { assertWithinLimit, ImportError } from '../importError';
import type { ImportPlan } from '../importPlan';
import { findRowError } from '../rowValidation';
import { parseHexColor } from '../values/color';
import { parseDate, parseSupportedDate } from '../values/date';
import { parseDuration } from '../values/duration';
import { parseInteger } from '../values/number';
import { parsePercent } from '../values/percent';
import { cleanName } from '../values/text';
import { readGanttProjectCalendar } from './ganttProjectCalendar';
import {
  findElements,
  getAttribute,
  getChildText,
  listElementNames,
  parseXml,
  type XmlElement,
} from './xmlParser';
import { resolveXmlPlan, type XmlLink, type XmlTask } from './xmlPlan';

const ELEMENT_NAMES = listElementNames(`calendars day-types calendar default-week only-show-weekends
  date tasks task notes depend customproperty resources resource rate allocations allocation
  vacations vacation previous previous-tasks`);

/** The name that GanttProject saves until the user enters one. */
const PLACEHOLDER_TITLE = 'Untitled Gantt Project';
/** Indexed by the `priority` attribute, whose order is low, normal, high, lowest, highest. */
const PRIORITY_BY_CODE = [2, 3, 4, 1, 5];
const LINK_TYPE_BY_CODE = new Map<string, LinkType>([
  ['1', 'startToStart'],
  ['2', 'finishToStart'],
  ['3', 'finishToFinish'],
  ['4', 'startToFinish'],
]);

interface NestedTask {
  readonly element: XmlElement;
  readonly level: number;
}

function flattenTasks(parent: XmlElement, level: number): NestedTask[] {
  return findElements(parent, 'task').flatMap((element) => [
    { element, level },
    ...flattenTasks(element, level + 1),
  ]);
}

/** Counts durations as calendar days, since the calendar itself depends on this range. */
function estimatePlanRange(tasks: readonly NestedTask[]): DateRange | null {
  let start = Infinity;
  let end = -Infinity;
  for (const { element } of tasks.filter(({ level }) => level === 1)) {
    const date = parseSupportedDate(getAttribute(element, 'start'));
    if (date === null) continue;
    start = Math.min(start, date);
    end = Math.max(end, date + (parseDuration(getAttribute(element, 'duration')) ?? 0));
  }
  return start <= end ? { start, end } : null;
}

function readLink(depend: XmlElement): XmlLink {
  return {
    otherTaskId: getAttribute(depend, 'id'),
    isIncoming: false,
    type: LINK_TYPE_BY_CODE.get(getAttribute(depend, 'type')) ?? 'finishToStart',
    lagDays: parseInteger(getAttribute(depend, 'difference')) ?? 0,
  };
}

function readTask(
  { element, level }: NestedTask,
  rowNumber: number,
  calendar: WorkCalendar,
): XmlTask {
  const [name, startText, durationText] = ['name', 'start', 'duration'].map((attribute) =>
    cleanName(getAttribute(element, attribute)),
  );
  const isMilestone = getAttribute(element, 'meeting') === 'true';
  const start = parseDate(startText);
  const durationDays = isMilestone ? 0 : parseDuration(durationText);
  const end =
    start !== null && durationDays ? computeEndDate(calendar, start, durationDays) : start;
  // The stored duration of a parent is derived, and does not count a closing milestone.
  const isParent = findElements(element, 'task').length > 0;
  const timing = { start, end: isParent ? null : end, durationDays };
  const fields = {
    percentDone: parsePercent(getAttribute(element, 'complete')) ?? 0,
    priority:
      PRIORITY_BY_CODE[Number.parseInt(getAttribute(element, 'priority'), 10)] ?? DEFAULT_PRIORITY,
    color: parseHexColor(getAttribute(element, 'color')) ?? BAR_PALETTE[0],
    notes: normalizeNewlines(getChildText(element, 'notes').trim()),
  };
  const error = findRowError({ name, start: startText, end: '', duration: durationText }, timing);
  return {
    id: getAttribute(element, 'id'),
    level,
    row: { rowNumber, name, ...timing, isMilestone, fields, error },
    links: findElements(element, 'depend').map(readLink),
  };
}

function listUnsupportedFeatures(
  root: XmlElement,
  tasks: readonly NestedTask[],
): UnsupportedFeature[] {
  const allocations = findElements(root, 'allocations', 'allocation');
  const occurrences: readonly (readonly [UnsupportedFeature, readonly XmlElement[]])[] = [
    ['customFields', tasks.flatMap(({ element }) => findElements(element, 'customproperty'))],
    ['costs', findElements(root, 'resources', 'resource', 'rate')],
    ['otherCalendars', findElements(root, 'vacations', 'vacation')],
    ['baselines', findElements(root, 'previous', 'previous-tasks')],
    [
      'partialAssignments',
      allocations.filter((element) => Number(getAttribute(element, 'load')) !== 100),
    ],
  ];
  return occurrences.filter(([, elements]) => elements.length > 0).map(([feature]) => feature);
}

/** Reads a GanttProject `.gan` file. */
export function* readGanttProject(text: string): Job<ImportPlan> {
  let taskCount = 0;
  let linkCount = 0;
  function consumeElement({ name }: XmlElement): boolean {
    if (name === 'task') assertWithinLimit('taskCount', ++taskCount);
    if (name === 'depend') assertWithinLimit('linkCount', ++linkCount);
    return false;
  }

  const root = yield* scaleProgress(
    parseXml(text, { elementNames: ELEMENT_NAMES, consumeElement }),
    0,
    0.6,
  );
  const taskList = findElements(root, 'tasks').at(0);
  if (!taskList) throw new ImportError({ reason: 'unsupportedFile' });
  const nestedTasks = flattenTasks(taskList, 1);
  const calendar = readGanttProjectCalendar(root, estimatePlanRange(nestedTasks));
  const workCalendar = createWorkCalendar(toCalendarSettings(calendar, () => ''));
  const tasksJob = mapInBatches(nestedTasks, (task, index) =>
    readTask(task, index + 1, workCalendar),
  );
  const title = getAttribute(root, 'name');
  return resolveXmlPlan({
    title: title === PLACEHOLDER_TITLE ? undefined : title,
    calendar,
    tasks: yield* scaleProgress(tasksJob, 0.6, 1),
    resourceNameById: new Map(
      findElements(root, 'resources', 'resource').map((resource) => [
        getAttribute(resource, 'id'),
        cleanName(getAttribute(resource, 'name')),
      ]),
    ),
    assignments: findElements(root, 'allocations', 'allocation').map((allocation) => ({
      taskId: getAttribute(allocation, 'task-id'),
      resourceId: getAttribute(allocation, 'resource-id'),
    })),
    unsupportedFeatures: listUnsupportedFeatures(root, nestedTasks),
  });
}
