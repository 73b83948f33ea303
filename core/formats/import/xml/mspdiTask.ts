import { DAYS_PER_WEEK } from '@/core/calendar/epochDay';
import { DEFAULT_PRIORITY, MONDAY_TO_FRIDAY } from '@/core/defaults';
import {
  MSPDI_CUSTOM_FIELDS,
  MSPDI_LAG_UNITS_PER_MINUTE,
  MSPDI_LINK_TYPES,
} from '@/core/formats/mspdiCodes';
import { normalizeNewlines } from '@/core/text';
import type { UnsupportedFeature } from '@/types/import.types';

import type { OptionalTaskFields } from '../importPlan';
import { findRowError } from '../rowValidation';
import { parseDate, parseSupportedDate } from '../values/date';
import { roundUpDays } from '../values/duration';
import { parseNumber } from '../values/number';
import { parsePercent } from '../values/percent';
import { parsePriority } from '../values/priority';
import { cleanName } from '../values/text';
import { readFlag, readNumber } from './mspdiValues';
import { findElements, getChildText, type XmlElement } from './xmlParser';
import type { XmlLink, XmlTask } from './xmlPlan';

const DURATION_PATTERN = /^P(?:(\d+)D)?T?(?:(\d+(?:\.\d+)?)H)?(?:(\d+)M)?(?:[\d.]+S)?$/;
const MINUTES_PER_HOUR = 60;
/** An elapsed lag counts around the clock and through weekends. */
const ELAPSED_MINUTES_PER_WORKING_DAY =
  (24 * MINUTES_PER_HOUR * DAYS_PER_WEEK) / MONDAY_TO_FRIDAY.length;
const ELAPSED_LAG_FORMATS = [4, 6, 8, 10, 12, 36, 38, 40, 42, 44];
const PERCENT_LAG_FORMATS = [19, 20, 51, 52];
/** "As soon as possible" and "start no earlier than", which a stored start date expresses. */
const SUPPORTED_CONSTRAINT_TYPES = [0, 4];
const CUSTOM_FIELD_IDS: readonly string[] = Object.values(MSPDI_CUSTOM_FIELDS).map(({ id }) => id);

function parseIsoDuration(text: string, minutesPerDay: number): number | null {
  const match = DURATION_PATTERN.exec(text);
  if (!match) return null;
  const [days, hours, minutes] = match.slice(1).map((digits) => Number(digits ?? 0));
  return roundUpDays(days + (hours * MINUTES_PER_HOUR + minutes) / minutesPerDay);
}

/** A lag in percent has no equivalent and reads as 0. The task dates still keep its effect. */
function readLagDays(link: XmlElement, minutesPerDay: number): number {
  const format = readNumber(link, 'LagFormat');
  if (PERCENT_LAG_FORMATS.includes(format)) return 0;
  const minutes = readNumber(link, 'LinkLag') / MSPDI_LAG_UNITS_PER_MINUTE;
  const isElapsed = ELAPSED_LAG_FORMATS.includes(format);
  return Math.round(minutes / (isElapsed ? ELAPSED_MINUTES_PER_WORKING_DAY : minutesPerDay));
}

function readLink(link: XmlElement, minutesPerDay: number): XmlLink {
  const typeIndex = Number.parseInt(getChildText(link, 'Type'), 10);
  return {
    otherTaskId: getChildText(link, 'PredecessorUID'),
    isIncoming: true,
    type: MSPDI_LINK_TYPES[typeIndex] ?? 'finishToStart',
    lagDays: readLagDays(link, minutesPerDay),
  };
}

function readCustomFields(task: XmlElement): OptionalTaskFields {
  const valueById = new Map(
    findElements(task, 'ExtendedAttribute').map((element) => [
      getChildText(element, 'FieldID'),
      getChildText(element, 'Value'),
    ]),
  );
  const { customText, customInt, customFloat } = MSPDI_CUSTOM_FIELDS;
  const firstNumber = parseNumber(valueById.get(customInt.id) ?? '');
  const secondNumber = parseNumber(valueById.get(customFloat.id) ?? '');
  const isInteger = Number.isSafeInteger(firstNumber);
  return {
    customText: valueById.get(customText.id) ?? '',
    customInt: isInteger ? firstNumber : null,
    customFloat: secondNumber ?? (isInteger ? null : firstNumber),
  };
}

function readBaseline(task: XmlElement): OptionalTaskFields {
  const baseline = findElements(task, 'Baseline').find(
    (element) => readNumber(element, 'Number') === 0,
  );
  if (!baseline) return {};
  const baselineStart = parseSupportedDate(getChildText(baseline, 'Start'));
  const baselineEnd = parseSupportedDate(getChildText(baseline, 'Finish'));
  const isValid = baselineStart !== null && baselineEnd !== null && baselineStart <= baselineEnd;
  return isValid ? { baselineStart, baselineEnd } : {};
}

function readFields(task: XmlElement): OptionalTaskFields {
  return {
    percentDone: parsePercent(getChildText(task, 'PercentComplete')) ?? 0,
    priority: parsePriority(getChildText(task, 'Priority'), true) ?? DEFAULT_PRIORITY,
    notes: normalizeNewlines(getChildText(task, 'Notes')),
    deadline: parseSupportedDate(getChildText(task, 'Deadline')),
    ...readCustomFields(task),
    ...readBaseline(task),
  };
}

export function readMspdiTask(task: XmlElement, rowNumber: number, minutesPerDay: number): XmlTask {
  const [name, start, end, duration] = ['Name', 'Start', 'Finish', 'Duration'].map((childName) =>
    cleanName(getChildText(task, childName)),
  );
  const timing = {
    start: parseDate(start),
    end: parseDate(end),
    durationDays: parseIsoDuration(duration, minutesPerDay),
  };
  return {
    id: getChildText(task, 'UID'),
    level: readNumber(task, 'OutlineLevel'),
    row: {
      rowNumber,
      name,
      ...timing,
      isMilestone: readFlag(task, 'Milestone'),
      fields: readFields(task),
      error: findRowError({ name, start, end, duration }, timing),
    },
    links: findElements(task, 'PredecessorLink').map((link) => readLink(link, minutesPerDay)),
  };
}

export function collectUnsupportedFeatures(
  task: XmlElement,
  features: Set<UnsupportedFeature>,
): void {
  const fieldIds = findElements(task, 'ExtendedAttribute', 'FieldID');
  if (fieldIds.some(({ text }) => !CUSTOM_FIELD_IDS.includes(text))) features.add('customFields');
  if (findElements(task, 'Baseline', 'Number').some(({ text }) => text !== '0'))
    features.add('baselines');
  if (readNumber(task, 'Cost') > 0) features.add('costs');
  if (readNumber(task, 'CalendarUID') > 1) features.add('otherCalendars');
  if (!SUPPORTED_CONSTRAINT_TYPES.includes(readNumber(task, 'ConstraintType')))
    features.add('dateConstraints');
}
