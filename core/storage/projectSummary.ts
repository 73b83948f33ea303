import { filterLeafIndices, getTaskRange } from '@/core/schedule/scheduledTask';
import type { DueCount, ProjectSummary } from '@/types/library.types';
import type { EpochDay } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

function computeDueCounts(schedule: Schedule): DueCount[] {
  const isUnfinished = (taskIndex: number): boolean => schedule.percentDoneByTask[taskIndex] < 100;
  const taskCountByDate = new Map<EpochDay, number>();
  for (const taskIndex of filterLeafIndices(schedule, isUnfinished)) {
    const { end } = getTaskRange(schedule, taskIndex);
    taskCountByDate.set(end, (taskCountByDate.get(end) ?? 0) + 1);
  }
  return Array.from(taskCountByDate, ([date, taskCount]) => ({ date, taskCount }));
}

export function summarizeSchedule(schedule: Schedule): ProjectSummary {
  return {
    span: schedule.range,
    percentDone: schedule.percentDone,
    taskCount: schedule.project.tasks.length,
    dueCounts: computeDueCounts(schedule),
  };
}

export function countTasksDueBefore({ dueCounts }: ProjectSummary, today: EpochDay): number {
  return dueCounts.reduce((sum, { date, taskCount }) => (date < today ? sum + taskCount : sum), 0);
}
