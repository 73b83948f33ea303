import { LIGHT_COLORS } from '@/constants/theme';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { buildVisibleRows } from '@/core/outline/visibleRows';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import type { ChartScene } from '@/types/chart.types';
import type { ExportSource } from '@/types/export.types';
import type { Project } from '@/types/project.types';
import type { TaskFilter, VisibleRange } from '@/types/view.types';
import { createExportCaptions } from '@/utils/exportCaptions';
import { getFormatter } from '@/utils/formatter';

export interface SceneOptions extends Partial<ChartScene> {
  readonly collapsedTaskIds?: readonly string[];
  readonly filter?: Partial<TaskFilter>;
  readonly visibleRange?: VisibleRange;
}

/** Returns a light scene with 10 points per day, whose origin and today are the project start. */
export function buildScene(project: Project, options: SceneOptions = {}): ChartScene {
  const schedule = computeSchedule(project);
  const today = options.today ?? project.startDate;
  return {
    schedule,
    rows: buildVisibleRows(schedule, {
      collapsedTaskIds: new Set(options.collapsedTaskIds),
      filter: { ...EMPTY_FILTER, ...options.filter },
      sortKey: 'outline',
      today,
      language: 'en',
    }),
    originDay: project.startDate,
    dayWidth: 10,
    today,
    showCriticalPath: false,
    showBaseline: true,
    colors: LIGHT_COLORS,
    formatter: getFormatter('en', project.dateFormat),
    ...options,
  };
}

export function buildExportSource(project: Project, options: SceneOptions = {}): ExportSource {
  const scene = buildScene(project, options);
  const captions = createExportCaptions(scene, { ...EMPTY_FILTER, ...options.filter }, 'en');
  return { scene, visibleRange: options.visibleRange ?? null, captions };
}
