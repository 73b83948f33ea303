import { mapInBatches, scaleProgress, type Job } from '@/core/job';
import { getTaskResources } from '@/core/schedule/assignments';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import type { Project, Resource } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

import { MSPDI_CUSTOM_FIELDS, MSPDI_MINUTES_PER_DAY } from '../mspdiCodes';
import { CALENDAR_UID, renderCalendar, WORKDAY_END, WORKDAY_START } from './mspdiCalendar';
import { buildAssignmentFields, renderTask } from './mspdiTask';
import { formatDateTime, renderElement, renderFields } from './xmlMarkup';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
const MSPDI_NAMESPACE = 'http://schemas.microsoft.com/project';
const PROJECT_2010_SAVE_VERSION = 14;
const WORK_RESOURCE_TYPE = 1;

function renderProperties({ project, range }: Schedule): string {
  return renderFields({
    SaveVersion: PROJECT_2010_SAVE_VERSION,
    Title: project.title,
    ScheduleFromStart: 1,
    StartDate: formatDateTime(Math.min(project.startDate, range.start), WORKDAY_START),
    FinishDate: formatDateTime(range.end, WORKDAY_END),
    CalendarUID: CALENDAR_UID,
    DefaultStartTime: WORKDAY_START,
    DefaultFinishTime: WORKDAY_END,
    MinutesPerDay: MSPDI_MINUTES_PER_DAY,
    MinutesPerWeek: MSPDI_MINUTES_PER_DAY * project.workingWeekdays.length,
  });
}

function renderCustomFieldDefinitions(): string {
  return Object.values(MSPDI_CUSTOM_FIELDS)
    .map(({ id, name }) =>
      renderElement('ExtendedAttribute', renderFields({ FieldID: id, FieldName: name })),
    )
    .join('');
}

function renderResource({ name }: Resource, resourceIndex: number): string {
  const uid = resourceIndex + 1;
  return renderElement(
    'Resource',
    renderFields({ UID: uid, ID: uid, Name: name, Type: WORK_RESOURCE_TYPE }),
  );
}

interface IndexedAssignment {
  readonly taskIndex: number;
  readonly resourceUid: number | null;
}

function listAssignments(project: Project): IndexedAssignment[] {
  const uidByResourceId = new Map(project.resources.map(({ id }, index) => [id, index + 1]));
  return project.tasks.flatMap((task, taskIndex) =>
    getTaskResources(project, task.id).map(({ id }) => ({
      taskIndex,
      resourceUid: uidByResourceId.get(id) ?? null,
    })),
  );
}

function renderAssignment(
  schedule: Schedule,
  { taskIndex, resourceUid }: IndexedAssignment,
  assignmentIndex: number,
): string {
  const fields = buildAssignmentFields(getScheduledTask(schedule, taskIndex), resourceUid);
  return renderElement('Assignment', renderFields({ UID: assignmentIndex + 1, ...fields }));
}

/** Returns Microsoft Project XML, with the elements in the order that Microsoft Project saves. */
export function* formatMspdi(project: Project): Job<string> {
  const schedule = computeSchedule(project);
  const tasks = yield* scaleProgress(
    mapInBatches(project.tasks, (_task, taskIndex) => renderTask(schedule, taskIndex)),
    0,
    0.6,
  );
  const assignments = yield* scaleProgress(
    mapInBatches(listAssignments(project), (assignment, assignmentIndex) =>
      renderAssignment(schedule, assignment, assignmentIndex),
    ),
    0.6,
    1,
  );
  return [
    `${XML_DECLARATION}\n<Project xmlns="${MSPDI_NAMESPACE}">\n`,
    renderProperties(schedule),
    renderElement('ExtendedAttributes', renderCustomFieldDefinitions()),
    renderElement('Calendars', renderCalendar(project)),
    renderElement('Tasks', tasks.join('')),
    renderElement('Resources', project.resources.map(renderResource).join('')),
    renderElement('Assignments', assignments.join('')),
    '</Project>\n',
  ].join('');
}
