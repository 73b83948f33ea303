import { MSPDI_MINUTES_PER_DAY } from '@/core/formats/mspdiCodes';
import type { Job } from '@/core/job';
import type { UnsupportedFeature } from '@/types/import.types';

import { assertWithinLimit, ImportError } from '../importError';
import type { ImportPlan } from '../importPlan';
import { cleanName } from '../values/text';
import { readMspdiCalendar } from './mspdiCalendar';
import { collectUnsupportedFeatures, readMspdiTask } from './mspdiTask';
import { readFlag } from './mspdiValues';
import {
  findElements,
  getChildText,
  listElementNames,
  parseXml,
  type XmlElement,
} from './xmlParser';
import { resolveXmlPlan, type XmlTask } from './xmlPlan';

const ELEMENT_NAMES = listElementNames(`Title Name UID MinutesPerDay CalendarUID
  Calendars Calendar BaseCalendarUID WeekDays WeekDay DayType DayWorking Exceptions Exception
  TimePeriod FromDate ToDate Type Period
  Tasks Task IsNull OutlineLevel Start Finish Duration Milestone PercentComplete Priority Notes
  Deadline Cost ConstraintType Baseline Number ExtendedAttribute FieldID Value
  PredecessorLink PredecessorUID LinkLag LagFormat
  Resources Resource Assignments Assignment TaskUID ResourceUID Units`);

/** The resource with this UID represents "unassigned". */
const UNASSIGNED_RESOURCE_UID = '0';

function readResourceNames(root: XmlElement): Map<string, string> {
  const nameById = new Map(
    findElements(root, 'Resources', 'Resource').map((resource) => [
      getChildText(resource, 'UID'),
      cleanName(getChildText(resource, 'Name')),
    ]),
  );
  nameById.delete(UNASSIGNED_RESOURCE_UID);
  return nameById;
}

/** Reads Microsoft Project XML. */
export function* readMspdi(text: string): Job<ImportPlan> {
  const tasks: XmlTask[] = [];
  const unsupportedFeatures = new Set<UnsupportedFeature>();
  let minutesPerDay = MSPDI_MINUTES_PER_DAY;
  let summaryTaskName = '';

  function addTask(element: XmlElement): void {
    const isProjectSummary = tasks.length === 0 && getChildText(element, 'OutlineLevel') === '0';
    if (isProjectSummary) summaryTaskName = getChildText(element, 'Name');
    if (isProjectSummary || readFlag(element, 'IsNull')) return;
    tasks.push(readMspdiTask(element, tasks.length + 1, minutesPerDay));
    collectUnsupportedFeatures(element, unsupportedFeatures);
    assertWithinLimit('taskCount', tasks.length);
  }

  function consumeElement(element: XmlElement): boolean {
    if (element.name === 'MinutesPerDay' && Number(element.text) > 0)
      minutesPerDay = Number(element.text);
    if (element.name === 'Task') addTask(element);
    return element.name === 'Task';
  }

  const root = yield* parseXml(text, { elementNames: ELEMENT_NAMES, consumeElement });
  if (findElements(root, 'Tasks').length === 0)
    throw new ImportError({ reason: 'unsupportedFile' });
  const units = findElements(root, 'Assignments', 'Assignment', 'Units');
  if (units.some((element) => Number(element.text) !== 1))
    unsupportedFeatures.add('partialAssignments');
  return resolveXmlPlan({
    title: summaryTaskName || getChildText(root, 'Title'),
    calendar: readMspdiCalendar(root, unsupportedFeatures),
    tasks,
    resourceNameById: readResourceNames(root),
    assignments: findElements(root, 'Assignments', 'Assignment').map((assignment) => ({
      taskId: getChildText(assignment, 'TaskUID'),
      resourceId: getChildText(assignment, 'ResourceUID'),
    })),
    unsupportedFeatures,
  });
}
