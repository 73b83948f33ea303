import { LIGHT_COLORS } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useToday } from '@/hooks/useToday';
import { useVisibleRows } from '@/hooks/useVisibleRows';
import type { ChartScene } from '@/types/chart.types';
import type { ExportSource } from '@/types/export.types';
import type { VisibleRange } from '@/types/view.types';
import { createExportCaptions } from '@/utils/exportCaptions';

/** Returns the open project as the editor shows it, in the light theme. */
export function useExportSource(visibleRange: VisibleRange | null): ExportSource {
  const { project, schedule, viewState } = useOpenProject();
  const formatter = useFormatter(project.dateFormat);
  const language = useLanguage();
  const today = useToday();
  const rows = useVisibleRows();
  const scene: ChartScene = {
    schedule,
    rows,
    originDay: schedule.range.start,
    dayWidth: viewState.dayWidth,
    today,
    showCriticalPath: viewState.showCriticalPath,
    showBaseline: viewState.showBaseline,
    colors: LIGHT_COLORS,
    formatter,
  };
  return { scene, visibleRange, captions: createExportCaptions(scene, viewState.filter, language) };
}
