import { createWorkCalendar, fromWorkdayIndex } from '@/core/calendar/workCalendar';
import { buildOutline, hasSameOutline, NO_INDEX } from '@/core/outline/tree';
import type { Project } from '@/types/project.types';
import type { DependencyGraph, Outline, Schedule, WorkCalendar } from '@/types/schedule.types';

import { cascadeTimes, rollUpTimes, type CascadeOptions } from './cascade';
import { buildDependencyGraph } from './dependencyGraph';
import { computeProgress, hasSameProgress, type Progress } from './progress';
import { getPreviousLinks } from './linkIndices';
import { computeSlack } from './slack';

/** The cache is bounded because the undo history retains every snapshot. */
const CACHE_CAPACITY = 4;

/** The most recently used schedule is first. */
let cachedSchedules: readonly Schedule[] = [];

/** Makes `schedule` the result of `computeSchedule(schedule.project)`. */
export function cacheSchedule(schedule: Schedule): void {
  const others = cachedSchedules.filter((cached) => cached.project !== schedule.project);
  cachedSchedules = [schedule, ...others].slice(0, CACHE_CAPACITY);
}

function getWorkCalendar(project: Project): WorkCalendar {
  const reusable = cachedSchedules.find(
    (cached) =>
      cached.project.workingWeekdays === project.workingWeekdays &&
      cached.project.holidays === project.holidays &&
      cached.project.extraWorkingDates === project.extraWorkingDates,
  );
  return reusable?.calendar ?? createWorkCalendar(project);
}

function getProgress({ tasks }: Project, outline: Outline): Progress {
  const latest = cachedSchedules.at(0);
  const isReusable = latest?.outline === outline && hasSameProgress(latest.project.tasks, tasks);
  return isReusable ? latest : computeProgress(tasks, outline);
}

/** Reuses the outline and the graph of the latest schedule where they still apply. */
export function getDependencyGraph({
  tasks,
  links,
}: Pick<Project, 'tasks' | 'links'>): DependencyGraph {
  const latest = cachedSchedules.at(0);
  if (!latest) return buildDependencyGraph(buildOutline(tasks), links);
  const isSameOutline = hasSameOutline(latest.project.tasks, tasks);
  if (isSameOutline && latest.project.links === links) return latest.graph;
  const outline = isSameOutline ? latest.outline : buildOutline(tasks);
  return buildDependencyGraph(outline, links, getPreviousLinks(latest, tasks, outline));
}

/** The uncached form of `computeSchedule`. `graph` must be the graph of `project`. */
export function buildSchedule(
  project: Project,
  graph: DependencyGraph,
  options?: CascadeOptions,
): Schedule {
  if (graph.hasLoop) throw new Error(`The links of project "${project.id}" contain a cycle`);
  const { outline } = graph;
  const calendar = getWorkCalendar(project);
  const times = cascadeTimes(project.tasks, calendar, graph, options);
  const { start, finish, end } = rollUpTimes(outline, times, NO_INDEX);
  const range =
    outline.taskCount === 0
      ? { start: project.startDate, end: project.startDate }
      : { start: fromWorkdayIndex(calendar, start), end: fromWorkdayIndex(calendar, end) };
  const slackByTask = computeSlack(graph, times, finish);
  const { percentDone, percentDoneByTask } = getProgress(project, outline);
  return {
    project,
    calendar,
    outline,
    graph,
    times,
    range,
    slackByTask,
    percentDone,
    percentDoneByTask,
  };
}

/**
 * Returns the dates, roll-ups and slack of `project`, which must pass `findProjectViolation`.
 * Recent results are cached, including the schedule of the project that an edit has just returned.
 */
export function computeSchedule(project: Project): Schedule {
  const schedule =
    cachedSchedules.find((cached) => cached.project === project) ??
    buildSchedule(project, getDependencyGraph(project));
  if (schedule !== cachedSchedules[0]) cacheSchedule(schedule);
  return schedule;
}
