import type { ProjectOverview } from '@/core/schedule/overview';

const PREVIEW_ROW_COUNT = 5;

export type SectionKey = 'overdue' | 'missedDeadlines' | 'nextMilestones' | 'upcoming';

export interface OverviewSection {
  readonly key: SectionKey;
  /** The indices of the listed tasks. */
  readonly data: readonly number[];
  /** Includes the tasks behind Show all. */
  readonly taskCount: number;
}

/** Omits the sections for problems while there are none, and shortens all but `expandedKeys`. */
export function buildOverviewSections(
  overview: ProjectOverview,
  expandedKeys: readonly SectionKey[],
): OverviewSection[] {
  function createSection(key: SectionKey, taskIndices: readonly number[]): OverviewSection {
    // Show all takes a row itself, so it never represents a single task.
    const isComplete = expandedKeys.includes(key) || taskIndices.length <= PREVIEW_ROW_COUNT + 1;
    const data = isComplete ? taskIndices : taskIndices.slice(0, PREVIEW_ROW_COUNT);
    return { key, data, taskCount: taskIndices.length };
  }

  const problemSections = [
    createSection('overdue', overview.overdueIndices),
    createSection('missedDeadlines', overview.missedDeadlineIndices),
  ];
  return [
    ...problemSections.filter((section) => section.taskCount > 0),
    createSection('nextMilestones', overview.nextMilestoneIndices),
    createSection('upcoming', overview.upcomingIndices),
  ];
}
