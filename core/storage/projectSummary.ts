import { fromWorkdayIndex } from '@/core/calendar/workCalendar';
import { hasChildren } from '@/core/outline/tree';
import type { DueCount, ProjectSummary } from '@/types/library.types';
import type { EpochDay } from '@/types/project.types';
import type { Schedule, WorkdayIndex } from '@/types/schedule.types';

function computeDueCounts({ calendar, outline, times, percentDoneByTask }: Schedule): DueCount[] {
  const taskCountByEnd = new Map<WorkdayIndex, number>();
  for (let taskIndex = 0; taskIndex < outline.taskCount; taskIndex++) {
    if (percentDoneByTask[taskIndex] === 100 || hasChildren(outline, taskIndex)) continue;
    const end = times.ends[taskIndex];
    taskCountByEnd.set(end, (taskCountByEnd.get(end) ?? 0) + 1);
  }
  const dueCounts: DueCount[] = [];
  taskCountByEnd.forEach((taskCount, end) => {
    dueCounts.push({ date: fromWorkdayIndex(calendar, end), taskCount });
  });
  return dueCounts;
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
