import { millisecondsInMinute } from 'date-fns/constants';

import { DAYS_PER_WEEK, formatIsoDate, parseIsoDate } from '@/core/calendar/epochDay';
import { getWeekStart } from '@/core/calendar/weeks';
import { clamp } from '@/core/math';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { listScheduledTasks } from '@/core/schedule/scheduledTask';
import { createProjectDocument } from '@/core/storage/projectDocument';
import { isProjectAbsent, writeProjectDocument } from '@/core/storage/projectStorage';
import { buildProject } from '@/test/support/projectBuilders';
import type { EpochDay, Project } from '@/types/project.types';
import type { Services } from '@/types/services.types';
import { getLocalDay } from '@/utils/localDay';

import { LATE_TASK, SAMPLE_PLANS } from './samplePlans';

const REFERENCE_MONDAY = parseIsoDate('2027-01-04');

/** Sets each `percentDone` to the elapsed fraction of the task at noon of `today`, in steps of 10. */
function applyElapsedProgress(project: Project, today: EpochDay): Project {
  const tasks = listScheduledTasks(computeSchedule(project)).map(({ task, start, end }) => {
    if (task.name === LATE_TASK.name) return { ...task, ...LATE_TASK };
    const elapsedFraction = clamp((today + 0.5 - start) / (end + 1 - start), 0, 1);
    return { ...task, percentDone: Math.round(elapsedFraction * 10) * 10 };
  });
  return { ...project, tasks };
}

/** Stores each sample project that is not stored yet, dated around today. */
export function addSampleProjects({ clock, fileStorage }: Services): void {
  const now = clock.getTimestamp();
  const today = getLocalDay(now);
  const currentMonday = getWeekStart(REFERENCE_MONDAY, today);
  for (const { weeksSinceStart, minutesSinceEdit, spec } of SAMPLE_PLANS) {
    const startDate = formatIsoDate(currentMonday - weeksSinceStart * DAYS_PER_WEEK);
    const project = applyElapsedProgress(buildProject({ ...spec, startDate }), today);
    if (!isProjectAbsent(fileStorage, project.id)) continue;
    writeProjectDocument(
      fileStorage,
      createProjectDocument(project, now - minutesSinceEdit * millisecondsInMinute),
    );
  }
}
