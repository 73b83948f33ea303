import { formatIsoDate } from '@/core/calendar/epochDay';
import { getZoomLevel, MAX_DAY_WIDTH, MIN_DAY_WIDTH } from '@/core/chart/timeScale';
import { clamp } from '@/core/math';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { findProjectViolation } from '@/core/schedule/invariants';
import { summarizeSchedule } from '@/core/storage/projectSummary';
import type { ProjectHeader, ProjectSummary, ReadResult } from '@/types/library.types';
import type { EpochDay, ProjectDocument, Timestamp } from '@/types/project.types';

import {
  PROJECT_SIGNATURE,
  type ProjectFile,
  type ProjectFileJson,
  projectFileSchema,
  projectHeaderSchema,
} from './projectFileSchema';
import { parseJson, validateVersionedJson } from './versionedJson';

function encodeTimestamp(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString();
}

function encodeOptionalDate(day: EpochDay | null): string | null {
  return day === null ? null : formatIsoDate(day);
}

function encodeSummary(summary: ProjectSummary): ProjectFileJson['summary'] {
  return {
    ...summary,
    span: { start: formatIsoDate(summary.span.start), end: formatIsoDate(summary.span.end) },
    dueCounts: summary.dueCounts.map(({ date, taskCount }) => ({
      date: formatIsoDate(date),
      taskCount,
    })),
  };
}

function encodeTasks({ project, viewState }: ProjectDocument): ProjectFileJson['tasks'] {
  return project.tasks.map((task, order) => ({
    ...task,
    projectId: project.id,
    order,
    start: formatIsoDate(task.start),
    deadline: encodeOptionalDate(task.deadline),
    baselineStart: encodeOptionalDate(task.baselineStart),
    baselineEnd: encodeOptionalDate(task.baselineEnd),
    collapsed: viewState.collapsedTaskIds.has(task.id),
  }));
}

function encodeDocument(document: ProjectDocument): ProjectFileJson {
  const { project, viewState } = document;
  const projectId = project.id;
  return {
    ...PROJECT_SIGNATURE,
    id: projectId,
    title: project.title,
    startDate: formatIsoDate(project.startDate),
    workingWeekdays: [...project.workingWeekdays],
    extraWorkingDates: project.extraWorkingDates.map(formatIsoDate),
    dateFormat: project.dateFormat,
    showWeekNumbers: project.showWeekNumbers,
    leftLabelField: project.leftLabelField,
    rightLabelField: project.rightLabelField,
    visibleColumns: [...project.visibleColumns],
    zoomLevel: getZoomLevel(viewState.dayWidth),
    dayWidth: viewState.dayWidth,
    showCriticalPath: viewState.showCriticalPath,
    showBaseline: viewState.showBaseline,
    thumbnail: document.thumbnail,
    createdAt: encodeTimestamp(document.createdAt),
    updatedAt: encodeTimestamp(document.updatedAt),
    deletedAt: document.deletedAt === null ? null : encodeTimestamp(document.deletedAt),
    summary: encodeSummary(summarizeSchedule(computeSchedule(project))),
    holidays: project.holidays.map((holiday) => ({
      ...holiday,
      projectId,
      startDate: formatIsoDate(holiday.startDate),
      endDate: formatIsoDate(holiday.endDate),
    })),
    tasks: encodeTasks(document),
    links: project.links.map((link) => ({ ...link, projectId, type: 'finishToStart' })),
    resources: project.resources.map((resource) => ({ ...resource, projectId })),
    assignments: [...project.assignments],
    annotations: project.annotations.map((annotation) => ({ ...annotation, projectId })),
  };
}

function convertToDocument(file: ProjectFile): ProjectDocument {
  return {
    project: {
      id: file.id,
      title: file.title,
      startDate: file.startDate,
      workingWeekdays: file.workingWeekdays,
      holidays: file.holidays,
      extraWorkingDates: file.extraWorkingDates,
      dateFormat: file.dateFormat,
      showWeekNumbers: file.showWeekNumbers,
      leftLabelField: file.leftLabelField,
      rightLabelField: file.rightLabelField,
      visibleColumns: file.visibleColumns,
      tasks: file.tasks.map(({ collapsed, ...task }) => task),
      links: file.links,
      resources: file.resources,
      assignments: file.assignments,
      annotations: file.annotations,
    },
    viewState: {
      dayWidth: clamp(file.dayWidth, MIN_DAY_WIDTH, MAX_DAY_WIDTH),
      collapsedTaskIds: new Set(file.tasks.filter((task) => task.collapsed).map((task) => task.id)),
      showCriticalPath: file.showCriticalPath,
      showBaseline: file.showBaseline,
    },
    thumbnail: file.thumbnail,
    createdAt: file.createdAt,
    updatedAt: file.updatedAt,
    deletedAt: file.deletedAt,
  };
}

export function serializeProjectFile(document: ProjectDocument): string {
  return JSON.stringify(encodeDocument(document));
}

export function decodeProjectHeader(json: unknown): ReadResult<ProjectHeader> {
  return validateVersionedJson(json, PROJECT_SIGNATURE, projectHeaderSchema);
}

export function decodeProjectFile(json: unknown): ReadResult<ProjectDocument> {
  const file = validateVersionedJson(json, PROJECT_SIGNATURE, projectFileSchema);
  if (!file.ok) return file;
  const document = convertToDocument(file.value);
  if (findProjectViolation(document.project)) return { ok: false, cause: 'invalidStructure' };
  return { ok: true, value: document };
}

export function parseProjectFile(text: string): ReadResult<ProjectDocument> {
  const json = parseJson(text);
  return json.ok ? decodeProjectFile(json.value) : json;
}
