import { countWorkingDays, toWorkdayIndex } from '@/core/calendar/workCalendar';
import { hasChildren } from '@/core/outline/tree';
import type { Resource } from '@/types/project.types';
import type { Schedule, WorkdayIndex } from '@/types/schedule.types';

import { sortIndicesByStart } from './scheduledTask';

/** Parents and milestones are listed in `taskIndices` but add no load. */
export interface Workload {
  readonly resource: Resource;
  /** The assigned tasks, sorted by start. */
  readonly taskIndices: readonly number[];
  /** The sum of the durations of the tasks. */
  readonly assignedDayCount: number;
  /** The working days with more than one task. */
  readonly overbookedDayCount: number;
  /** The most simultaneous tasks in each equal part of the working days of the project. */
  readonly strip: readonly number[];
}

/** A run of working days with a constant number of tasks. `finish` is exclusive. */
interface LoadSegment {
  readonly start: WorkdayIndex;
  readonly finish: WorkdayIndex;
  readonly taskCount: number;
}

function groupTaskIndicesByResourceId({ project, outline }: Schedule): Map<string, number[]> {
  const groups = new Map<string, number[]>(project.resources.map((resource) => [resource.id, []]));
  for (const { taskId, resourceId } of project.assignments) {
    const taskIndex = outline.taskIndexById.get(taskId);
    if (taskIndex !== undefined) groups.get(resourceId)?.push(taskIndex);
  }
  return groups;
}

function buildLoadSegments(
  { outline, times: { starts, finishes } }: Schedule,
  taskIndices: readonly number[],
): LoadSegment[] {
  const loadChanges = new Map<WorkdayIndex, number>();
  for (const index of taskIndices) {
    if (hasChildren(outline, index)) continue;
    loadChanges.set(starts[index], (loadChanges.get(starts[index]) ?? 0) + 1);
    loadChanges.set(finishes[index], (loadChanges.get(finishes[index]) ?? 0) - 1);
  }

  const boundaries = [...loadChanges.keys()].sort((first, second) => first - second);
  const segments: LoadSegment[] = [];
  let taskCount = 0;
  boundaries.forEach((start, position) => {
    taskCount += loadChanges.get(start) ?? 0;
    if (taskCount > 0) segments.push({ start, finish: boundaries[position + 1], taskCount });
  });
  return segments;
}

function buildStrip(
  { calendar, range }: Schedule,
  segments: readonly LoadSegment[],
  maxCellCount: number,
): number[] {
  const projectStart = toWorkdayIndex(calendar, range.start);
  const dayCount = countWorkingDays(calendar, range);
  const strip = new Array<number>(Math.min(dayCount, maxCellCount)).fill(0);

  function getCellIndex(workday: WorkdayIndex): number {
    return Math.floor(((workday - projectStart) * strip.length) / dayCount);
  }

  for (const { start, finish, taskCount } of segments) {
    const lastCell = getCellIndex(finish - 1);
    for (let cell = getCellIndex(start); cell <= lastCell; cell++) {
      strip[cell] = Math.max(strip[cell], taskCount);
    }
  }
  return strip;
}

/** Returns one entry per resource. A strip has one cell per working day, up to `maxCellCount`. */
export function computeWorkloads(schedule: Schedule, maxCellCount: number): Workload[] {
  const taskIndicesByResourceId = groupTaskIndicesByResourceId(schedule);
  return schedule.project.resources.map((resource) => {
    const taskIndices = taskIndicesByResourceId.get(resource.id) ?? [];
    sortIndicesByStart(schedule, taskIndices);
    const segments = buildLoadSegments(schedule, taskIndices);
    let assignedDayCount = 0;
    let overbookedDayCount = 0;
    for (const { start, finish, taskCount } of segments) {
      assignedDayCount += (finish - start) * taskCount;
      if (taskCount > 1) overbookedDayCount += finish - start;
    }
    const strip = buildStrip(schedule, segments, maxCellCount);
    return { resource, taskIndices, assignedDayCount, overbookedDayCount, strip };
  });
}
