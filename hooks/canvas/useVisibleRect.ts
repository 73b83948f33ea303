import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getVisibleRect } from '@/core/viewport/scrollLimits';
import { getFirstBandIndex, HORIZONTAL_STEP } from '@/core/viewport/tiles';
import { useProjectActions } from '@/hooks/useProjectActions';
import type { ScrollPosition, ViewportMetrics } from '@/types/canvas.types';
import type { ChartScene, Rect } from '@/types/chart.types';

import type { Viewport } from './useViewport';

/** The zoom goes to the view state in the same render as the position that belongs to it. */
function usePositionState(
  scene: ChartScene,
  initialPosition: ScrollPosition,
): [ScrollPosition, (position: ScrollPosition) => void] {
  const { getState, updateViewState } = useProjectActions();
  const [leftDay, setLeftDay] = useState(initialPosition.leftDay);
  const [top, setTop] = useState(initialPosition.top);

  function storePosition(position: ScrollPosition): void {
    const { dayWidth } = position;
    setLeftDay(position.leftDay);
    setTop(position.top);
    if (dayWidth !== getState().viewState.dayWidth) updateViewState({ dayWidth });
  }

  return [{ leftDay, top, dayWidth: scene.dayWidth }, storePosition];
}

/** Returns the visible part of the chart, updated per band and per `HORIZONTAL_STEP`. */
export function useVisibleRect(
  viewport: Viewport,
  scene: ChartScene,
  metrics: ViewportMetrics,
): Rect {
  const [position, storePosition] = usePositionState(scene, viewport.initialPosition);
  const { leftDay, top, layoutDayWidth } = viewport;

  useAnimatedReaction(
    () => {
      const horizontalIndex = Math.floor((leftDay.get() * layoutDayWidth.get()) / HORIZONTAL_STEP);
      return `${horizontalIndex} ${getFirstBandIndex(top.get())} ${layoutDayWidth.get()}`;
    },
    (stepKey, previousStepKey) => {
      if (stepKey === previousStepKey) return;
      const dayWidth = layoutDayWidth.get();
      scheduleOnRN(storePosition, { leftDay: leftDay.get(), top: top.get(), dayWidth });
    },
  );

  return getVisibleRect(position, metrics);
}
