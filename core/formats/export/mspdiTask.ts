import { getPredecessors } from '@/core/schedule/predecessors';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import type { EpochDay, Task } from '@/types/project.types';
import type { Predecessor, Schedule, ScheduledTask } from '@/types/schedule.types';

import {
  MSPDI_CUSTOM_FIELDS,
  MSPDI_LAG_UNITS_PER_MINUTE,
  MSPDI_LINK_TYPES,
  MSPDI_MINUTES_PER_DAY,
  toMspdiPriority,
} from '../mspdiCodes';
import { WORKDAY_END, WORKDAY_START } from './mspdiCalendar';
import { formatDateTime, renderElement, renderFields, type XmlFields } from './xmlMarkup';

const DAYS_FORMAT = 7;
const FIXED_DURATION_TYPE = 1;
/** Without this constraint, Microsoft Project pulls every task to its earliest possible date. */
const START_NO_EARLIER_THAN = 4;
const CUSTOM_FIELD_NAMES = ['customText', 'customInt', 'customFloat'] as const;

/** UID 0 is reserved for the project summary task. */
function getTaskUid(taskIndex: number): number {
  return taskIndex + 1;
}

function formatDuration(days: number): string {
  const minutes = Math.round(days * MSPDI_MINUTES_PER_DAY);
  return `PT${Math.floor(minutes / 60)}H${minutes % 60}M0S`;
}

/** A milestone finishes in the morning, so that its successors can start on the same day. */
function formatFinish(task: Task, date: EpochDay | null): string | null {
  return formatDateTime(date, task.type === 'milestone' ? WORKDAY_START : WORKDAY_END);
}

function buildTaskFields(scheduledTask: ScheduledTask): XmlFields {
  const { task, taskIndex, wbs, depth, isParent, durationDays, percentDone } = scheduledTask;
  const start = formatDateTime(scheduledTask.start, WORKDAY_START);
  const finish = formatFinish(task, scheduledTask.end);
  const completedDays = (durationDays * percentDone) / 100;
  return {
    UID: getTaskUid(taskIndex),
    ID: getTaskUid(taskIndex),
    Name: task.name,
    Manual: 0,
    Type: FIXED_DURATION_TYPE,
    WBS: wbs,
    OutlineNumber: wbs,
    OutlineLevel: depth + 1,
    Priority: toMspdiPriority(task.priority),
    Start: start,
    Finish: finish,
    Duration: formatDuration(durationDays),
    DurationFormat: DAYS_FORMAT,
    Milestone: Number(task.type === 'milestone'),
    Summary: Number(isParent),
    PercentComplete: percentDone,
    ActualStart: percentDone > 0 ? start : null,
    ActualFinish: percentDone === 100 ? finish : null,
    ActualDuration: formatDuration(completedDays),
    RemainingDuration: formatDuration(durationDays - completedDays),
    ConstraintType: isParent ? null : START_NO_EARLIER_THAN,
    ConstraintDate: isParent ? null : start,
    Deadline: formatDateTime(task.deadline, WORKDAY_END),
    Notes: task.notes || null,
  };
}

/** Microsoft Project recomputes an assigned task's duration and progress from these work fields. */
export function buildAssignmentFields(
  scheduledTask: ScheduledTask,
  resourceUid: number | null,
): XmlFields {
  const taskFields = buildTaskFields(scheduledTask);
  return {
    TaskUID: taskFields.UID,
    ResourceUID: resourceUid,
    PercentWorkComplete: taskFields.PercentComplete,
    ActualFinish: taskFields.ActualFinish,
    ActualStart: taskFields.ActualStart,
    ActualWork: taskFields.ActualDuration,
    Finish: taskFields.Finish,
    RemainingWork: taskFields.RemainingDuration,
    Start: taskFields.Start,
    Units: 1,
    Work: taskFields.Duration,
  };
}

function renderPredecessor({ taskIndex, link }: Predecessor): string {
  const fields = {
    PredecessorUID: getTaskUid(taskIndex),
    Type: MSPDI_LINK_TYPES.indexOf('finishToStart'),
    CrossProject: 0,
    LinkLag: link.lagDays * MSPDI_MINUTES_PER_DAY * MSPDI_LAG_UNITS_PER_MINUTE,
    LagFormat: DAYS_FORMAT,
  };
  return renderElement('PredecessorLink', renderFields(fields));
}

function renderCustomFields(task: Task): string {
  return CUSTOM_FIELD_NAMES.filter((name) => task[name] !== null && task[name] !== '')
    .map((name) => ({ FieldID: MSPDI_CUSTOM_FIELDS[name].id, Value: task[name] }))
    .map((fields) => renderElement('ExtendedAttribute', renderFields(fields)))
    .join('');
}

function renderBaseline(task: Task): string {
  if (task.baselineStart === null) return '';
  const fields = {
    Number: 0,
    Start: formatDateTime(task.baselineStart, WORKDAY_START),
    Finish: formatFinish(task, task.baselineEnd),
  };
  return renderElement('Baseline', renderFields(fields));
}

export function renderTask(schedule: Schedule, taskIndex: number): string {
  const scheduledTask = getScheduledTask(schedule, taskIndex);
  return renderElement(
    'Task',
    renderFields(buildTaskFields(scheduledTask)),
    getPredecessors(schedule, taskIndex).map(renderPredecessor).join(''),
    renderCustomFields(scheduledTask.task),
    renderBaseline(scheduledTask.task),
  );
}
