import { z } from 'zod';

import { tryParseIsoDate } from '@/core/calendar/epochDay';
import { HEX_COLOR_PATTERN, LIMITS } from '@/core/limits';
import {
  ANNOTATION_KINDS,
  DATE_FORMATS,
  FONT_FAMILIES,
  LABEL_FIELDS,
  LINE_TYPES,
  TASK_FIELDS,
  TASK_TYPES,
} from '@/types/project.types';
import { ZOOM_LEVELS } from '@/types/view.types';

import type { FileSignature } from './versionedJson';

export const PROJECT_SIGNATURE: FileSignature = { format: 'spanwise-project', schemaVersion: 1 };

/** A project id is also a file name. */
const PROJECT_ID_PATTERN = /^[\w-]{1,64}$/;

const isoDate = z.string().transform(tryParseIsoDate).pipe(z.number());
const timestamp = z.iso.datetime().transform((text) => Date.parse(text));
const hexColor = z.string().regex(HEX_COLOR_PATTERN);
const percent = z.int().min(0).max(100);
const fontSize = z.int().min(LIMITS.minFontSize).max(LIMITS.maxFontSize);
const count = z.int().nonnegative();

const holidaySchema = z
  .object({ id: z.string(), startDate: isoDate, endDate: isoDate, label: z.string() })
  .refine((holiday) => holiday.startDate <= holiday.endDate);

const taskSchema = z
  .object({
    id: z.string(),
    parentId: z.string().nullable(),
    name: z.string().min(1).max(LIMITS.maxTaskNameLength),
    type: z.enum(TASK_TYPES),
    start: isoDate,
    durationDays: count.max(LIMITS.maxDurationDays),
    percentDone: percent,
    priority: z.int().min(LIMITS.minPriority).max(LIMITS.maxPriority),
    color: hexColor,
    fontFamily: z.enum(FONT_FAMILIES),
    fontSize,
    lineType: z.enum(LINE_TYPES),
    shadow: z.boolean(),
    notes: z.string(),
    customText: z.string(),
    customInt: z.int().nullable(),
    customFloat: z.number().nullable(),
    deadline: isoDate.nullable(),
    baselineStart: isoDate.nullable(),
    baselineEnd: isoDate.nullable(),
    collapsed: z.boolean(),
  })
  .refine((task) => (task.type === 'milestone') === (task.durationDays === 0));

const linkSchema = z.object({
  id: z.string(),
  fromTaskId: z.string(),
  toTaskId: z.string(),
  lagDays: z.int().min(-LIMITS.maxLagDays).max(LIMITS.maxLagDays),
});

const annotationSchema = z.object({
  id: z.string(),
  taskId: z.string().nullable(),
  kind: z.enum(ANNOTATION_KINDS),
  text: z.string().max(LIMITS.maxAnnotationLength),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  fill: hexColor,
  border: hexColor,
  fontFamily: z.enum(FONT_FAMILIES),
  fontSize,
  shadow: z.boolean(),
});

const headerSchema = z.object({
  id: z.string().regex(PROJECT_ID_PATTERN),
  title: z.string().min(1).max(LIMITS.maxTitleLength),
  dateFormat: z.enum(DATE_FORMATS),
  thumbnail: z.string(),
  updatedAt: timestamp,
  deletedAt: timestamp.nullable(),
  summary: z.object({
    span: z.object({ start: isoDate, end: isoDate }),
    percentDone: percent,
    taskCount: count,
    dueCounts: z.array(z.object({ date: isoDate, taskCount: count })),
  }),
});

/**
 * Version 1, which is frozen: see docs/storage.md before changing it. The output omits
 * `projectId`, `order` and a link's `type`, which repeat what the file's structure states.
 */
const version1Schema = headerSchema.extend({
  startDate: isoDate,
  workingWeekdays: z.array(z.int().min(0).max(6)).min(1),
  extraWorkingDates: z.array(isoDate),
  showWeekNumbers: z.boolean(),
  leftLabelField: z.enum(LABEL_FIELDS),
  rightLabelField: z.enum(LABEL_FIELDS),
  visibleColumns: z.array(z.enum(TASK_FIELDS)),
  zoomLevel: z.enum(ZOOM_LEVELS),
  dayWidth: z.number(),
  showCriticalPath: z.boolean(),
  showBaseline: z.boolean(),
  createdAt: timestamp,
  holidays: z.array(holidaySchema),
  tasks: z.array(taskSchema),
  links: z.array(linkSchema),
  resources: z.array(z.object({ id: z.string(), name: z.string(), color: hexColor })),
  assignments: z.array(z.object({ taskId: z.string(), resourceId: z.string() })),
  annotations: z.array(annotationSchema),
});

/** Compiled, which validates about five times faster on Hermes. */
export const projectFileSchema = z.compile(version1Schema);
/** The part of a project file that the Library validates. */
export const projectHeaderSchema = z.compile(headerSchema);

/** A project file as JSON, with ISO dates. */
export type ProjectFileJson = FileSignature & z.input<typeof projectFileSchema>;
/** A validated project file, with `EpochDay` dates. */
export type ProjectFile = z.output<typeof projectFileSchema>;
