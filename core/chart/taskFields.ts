import { isWithinOneYear, toEpochDay } from '@/core/calendar/epochDay';
import { memoizeLatest } from '@/core/memoize';
import { getWbs, NO_INDEX } from '@/core/outline/tree';
import { getTaskResources } from '@/core/schedule/assignments';
import { getVarianceDays } from '@/core/schedule/baseline';
import type { ChartFont, ChartScene, TextAlignment } from '@/types/chart.types';
import type { EpochDay, LabelField, TaskField } from '@/types/project.types';
import type { Outline, ScheduledTask } from '@/types/schedule.types';

import { estimateTextWidth } from './text';

type FieldContext = Pick<ChartScene, 'schedule' | 'formatter'>;
type FieldFormatter = (scheduledTask: ScheduledTask, context: FieldContext) => string;

export const CELL_FONT_SIZE = 12;
/** The space on each side of the text in a column. */
export const CELL_PADDING = 6;

const COLUMN_FONT: ChartFont = { fontFamily: 'sans', fontSize: CELL_FONT_SIZE, isBold: true };
const MAX_WBS_WIDTH = 120;
const LEFT_ALIGNED_FIELDS: readonly TaskField[] = ['wbs', 'name', 'resources', 'customText'];
const SAMPLE_DAYS = Array.from({ length: 12 }, (_, index) => toEpochDay(2000, index + 1, 28));

const isProjectWithinOneYear = memoizeLatest(isWithinOneYear);

/** The default format omits the year while the whole project lies within it. */
function formatDateField(day: EpochDay, { schedule, formatter }: FieldContext): string {
  const { project, range } = schedule;
  const canOmitYear = project.dateFormat === 'd MMM yyyy' && isProjectWithinOneYear(range);
  return canOmitYear ? formatter.formatShortDate(day) : formatter.formatDate(day);
}

function formatNumberField(value: number | null, { formatter }: FieldContext): string {
  return value === null ? '' : formatter.formatNumber(value);
}

function formatVariance(dayCount: number | null, formatCount: (count: number) => string): string {
  if (dayCount === null) return '';
  return dayCount > 0 ? `+${formatCount(dayCount)}` : formatCount(dayCount);
}

const CELL_FORMATTERS: Record<TaskField, FieldFormatter> = {
  wbs: ({ wbs }) => wbs,
  name: ({ task }) => task.name,
  start: ({ start }, context) => formatDateField(start, context),
  end: ({ end }, context) => formatDateField(end, context),
  duration: ({ durationDays }, context) => formatNumberField(durationDays, context),
  percentDone: ({ percentDone }, { formatter }) => formatter.formatPercent(percentDone),
  priority: ({ task }, context) => formatNumberField(task.priority, context),
  resources: ({ task }, { schedule, formatter }) =>
    formatter.formatList(getTaskResources(schedule.project, task.id).map(({ name }) => name)),
  customText: ({ task }) => task.customText,
  customInt: ({ task }, context) => formatNumberField(task.customInt, context),
  customFloat: ({ task }, context) => formatNumberField(task.customFloat, context),
  slack: ({ slackDays }, context) => formatNumberField(slackDays, context),
  variance: (scheduledTask, { schedule, formatter }) =>
    formatVariance(getVarianceDays(schedule, scheduledTask), formatter.formatNumber),
  deadline: ({ task }, context) =>
    task.deadline === null ? '' : formatDateField(task.deadline, context),
};

// A bar label has no column title, so day counts carry their unit.
const LABEL_FORMATTERS: Record<LabelField, FieldFormatter> = {
  ...CELL_FORMATTERS,
  none: () => '',
  duration: ({ durationDays }, { formatter }) => formatter.formatDuration(durationDays),
  slack: ({ slackDays }, { formatter }) => formatter.formatDuration(slackDays),
  variance: (scheduledTask, { schedule, formatter }) =>
    formatVariance(getVarianceDays(schedule, scheduledTask), formatter.formatDuration),
};

/** Returns the text of an outline cell, or an empty string if the task has no value. */
export function formatTaskField(
  field: TaskField,
  scheduledTask: ScheduledTask,
  context: FieldContext,
): string {
  return CELL_FORMATTERS[field](scheduledTask, context);
}

export function formatBarLabel(
  field: LabelField,
  scheduledTask: ScheduledTask,
  context: FieldContext,
): string {
  return LABEL_FORMATTERS[field](scheduledTask, context);
}

export function getColumnAlignment(field: TaskField): TextAlignment {
  return LEFT_ALIGNED_FIELDS.includes(field) ? 'left' : 'right';
}

const findLongestWbs = memoizeLatest((outline: Outline): string => {
  const lengths = new Int32Array(outline.taskCount);
  let longestIndex = 0;
  for (let index = 0; index < outline.taskCount; index++) {
    const parentIndex = outline.parentIndices[index];
    const prefixLength = parentIndex === NO_INDEX ? 0 : lengths[parentIndex] + 1;
    lengths[index] = prefixLength + String(outline.siblingNumbers[index]).length;
    if (lengths[index] > lengths[longestIndex]) longestIndex = index;
  }
  return outline.taskCount === 0 ? '' : getWbs(outline, longestIndex);
});

function estimateValueWidth(field: TaskField, context: FieldContext): number {
  const measureText = (text: string): number => estimateTextWidth(text, COLUMN_FONT);
  switch (field) {
    case 'name':
      return 148;
    case 'resources':
    case 'customText':
      return 108;
    case 'customInt':
    case 'customFloat':
      return measureText('0,000,000.00');
    case 'wbs':
      return Math.min(measureText(findLongestWbs(context.schedule.outline)), MAX_WBS_WIDTH);
    case 'start':
    case 'end':
    case 'deadline':
      return Math.max(...SAMPLE_DAYS.map((day) => measureText(formatDateField(day, context))));
    case 'percentDone':
      return measureText(context.formatter.formatPercent(100));
    default:
      return measureText('0,000');
  }
}

/** Returns a width, padding included, that holds `title` and the usual values of `field`. */
export function getColumnWidth(field: TaskField, title: string, context: FieldContext): number {
  const titleWidth = estimateTextWidth(title, COLUMN_FONT);
  return Math.ceil(Math.max(titleWidth, estimateValueWidth(field, context))) + 2 * CELL_PADDING;
}
