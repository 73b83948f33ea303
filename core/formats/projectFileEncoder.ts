import { formatIsoDate } from '@/core/calendar/epochDay';
import { getZoomLevel } from '@/core/chart/timeScale';
import { DEFAULT_STORED_VIEW_STATE } from '@/core/defaults';
import { memoizeLatest } from '@/core/memoize';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { summarizeSchedule } from '@/core/storage/projectSummary';
import type { ProjectSummary } from '@/types/library.types';
import type { EpochDay, Link, ProjectDocument, Timestamp } from '@/types/project.types';

import { PROJECT_SIGNATURE, type ProjectFileJson } from './projectFileSchema';

/** No edit validates `dayWidth`, and JSON writes NaN as null, which the schema refuses. */
function encodeDayWidth(dayWidth: number): number {
  return Number.isFinite(dayWidth) ? dayWidth : DEFAULT_STORED_VIEW_STATE.dayWidth;
}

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

/** Lists every field, because an object spread is several times slower on Hermes. */
function encodeTasks({ project, viewState }: ProjectDocument): ProjectFileJson['tasks'] {
  return project.tasks.map((task, order) => ({
    id: task.id,
    projectId: project.id,
    parentId: task.parentId,
    order,
    name: task.name,
    type: task.type,
    start: formatIsoDate(task.start),
    durationDays: task.durationDays,
    percentDone: task.percentDone,
    priority: task.priority,
    color: task.color,
    fontFamily: task.fontFamily,
    fontSize: task.fontSize,
    lineType: task.lineType,
    shadow: task.shadow,
    notes: task.notes,
    customText: task.customText,
    customInt: task.customInt,
    customFloat: task.customFloat,
    deadline: encodeOptionalDate(task.deadline),
    baselineStart: encodeOptionalDate(task.baselineStart),
    baselineEnd: encodeOptionalDate(task.baselineEnd),
    collapsed: viewState.collapsedTaskIds.has(task.id),
  }));
}

/** Most saves follow an edit that keeps the links, which can be most of the file. */
const serializeLinks = memoizeLatest((links: readonly Link[], projectId: string): string => {
  const encodedLinks: ProjectFileJson['links'] = links.map((link) => ({
    id: link.id,
    projectId,
    fromTaskId: link.fromTaskId,
    toTaskId: link.toTaskId,
    type: 'finishToStart',
    lagDays: link.lagDays,
  }));
  return JSON.stringify(encodedLinks);
});

function encodeOtherFields(document: ProjectDocument): Omit<ProjectFileJson, 'links'> {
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
    dayWidth: encodeDayWidth(viewState.dayWidth),
    showCriticalPath: viewState.showCriticalPath,
    showBaseline: viewState.showBaseline,
    thumbnail: document.thumbnail,
    createdAt: encodeTimestamp(document.createdAt),
    updatedAt: encodeTimestamp(document.updatedAt),
    deletedAt: document.deletedAt === null ? null : encodeTimestamp(document.deletedAt),
    summary: encodeSummary(summarizeSchedule(computeSchedule(project))),
    holidays: project.holidays.map((holiday) => ({
      id: holiday.id,
      label: holiday.label,
      projectId,
      startDate: formatIsoDate(holiday.startDate),
      endDate: formatIsoDate(holiday.endDate),
    })),
    tasks: encodeTasks(document),
    resources: project.resources.map((resource) => ({ ...resource, projectId })),
    assignments: [...project.assignments],
    annotations: project.annotations.map((annotation) => ({ ...annotation, projectId })),
  };
}

export function serializeProjectFile(document: ProjectDocument): string {
  const { links, id } = document.project;
  const unclosedObject = JSON.stringify(encodeOtherFields(document)).slice(0, -1);
  return [unclosedObject, ',"links":', serializeLinks(links, id), '}'].join('');
}
