import { computeSchedule } from '@/core/schedule/computeSchedule';
import type { Project } from '@/types/project.types';

/** Returns one task name per line, indented by one tab per outline level. */
export function formatOutlineText(project: Project): string {
  const { depths } = computeSchedule(project).outline;
  return project.tasks
    .map(
      ({ name }, taskIndex) =>
        `${'\t'.repeat(depths[taskIndex])}${name.replace(/[\t\r\n]+/g, ' ')}\n`,
    )
    .join('');
}
