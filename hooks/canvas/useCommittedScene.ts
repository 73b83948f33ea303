import { useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useOpenProject } from '@/hooks/useOpenProject';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import type { ChartScene } from '@/types/chart.types';
import type { VisibleRows } from '@/types/view.types';

/** Returns the scene of the open project. A change of selection keeps its identity. */
export function useCommittedScene(rows: VisibleRows): ChartScene {
  const { project, schedule, viewState } = useOpenProject();
  const { dayWidth, showCriticalPath, showBaseline } = viewState;
  const { colors } = useTheme();
  const today = useToday();
  const formatter = useFormatter(project.dateFormat);
  // A constant origin lets React and the UI thread agree on coordinates without synchronizing.
  const [originDay] = useState(schedule.range.start);
  return {
    schedule,
    rows,
    originDay,
    dayWidth,
    today,
    showCriticalPath,
    showBaseline,
    colors,
    formatter,
  };
}
