import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getVisibleRect } from '@/core/viewport/scrollLimits';
import { getInitialLeftDay } from '@/core/viewport/scrollTargets';
import { getFirstBandIndex } from '@/core/viewport/tiles';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { ViewportMetrics } from '@/types/canvas.types';
import type { ChartScene, Rect } from '@/types/chart.types';

import type { Viewport } from './useViewport';

/** The horizontal distance between two renders, which bounds the error of the edge markers. */
const HORIZONTAL_STEP = 16;

/**
 * Returns the visible part of the chart, updated per band and per `HORIZONTAL_STEP`. It also stores
 * a changed zoom in the view state, so that the position and the zoom arrive in one render.
 */
export function useVisibleRect(
  viewport: Viewport,
  scene: ChartScene,
  metrics: ViewportMetrics,
): Rect {
  const { getState, updateViewState } = useProjectActions();
  const [leftDay, setLeftDay] = useState(() => getInitialLeftDay(scene, metrics.timelineWidth));
  const [top, setTop] = useState(0);

  function storePosition(nextLeftDay: number, nextTop: number, dayWidth: number): void {
    setLeftDay(nextLeftDay);
    setTop(nextTop);
    if (dayWidth !== getState().viewState.dayWidth) updateViewState({ dayWidth });
  }

  useAnimatedReaction(
    () => {
      const dayWidth = viewport.layoutDayWidth.get();
      const horizontalIndex = Math.floor((viewport.leftDay.get() * dayWidth) / HORIZONTAL_STEP);
      return `${horizontalIndex} ${getFirstBandIndex(viewport.top.get())} ${dayWidth}`;
    },
    (stepKey, previousStepKey) => {
      if (stepKey === previousStepKey) return;
      const dayWidth = viewport.layoutDayWidth.get();
      scheduleOnRN(storePosition, viewport.leftDay.get(), viewport.top.get(), dayWidth);
    },
  );

  return getVisibleRect({ leftDay, top, dayWidth: scene.dayWidth }, metrics);
}
