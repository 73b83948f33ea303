import { useEffect, useEffectEvent } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { findRowIndex } from '@/core/gestures/dropTargets';
import { MAX_DOUBLE_TAP_INTERVAL_MS } from '@/core/gestures/touches';
import { getUncoveredRowPosition } from '@/core/viewport/scrollTargets';
import type { Selection } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';

import { animatePosition, getPosition, type Viewport } from './useViewport';

function uncoverRow(viewport: Viewport, rowIndex: number): void {
  'worklet';
  const metrics = viewport.metrics.get();
  animatePosition(viewport, getUncoveredRowPosition(getPosition(viewport), metrics, rowIndex));
}

/** Scrolls the selected row out from under a `bottomInset` that its selection caused. */
export function useUncoverSelection(
  viewport: Viewport,
  scene: ChartScene,
  { selectedTaskIds }: Selection,
  bottomInset: number,
): void {
  const uncoverSelection = useEffectEvent(() => {
    if (selectedTaskIds.size !== 1) return;
    const [taskId] = selectedTaskIds;
    const rowIndex = findRowIndex(scene, taskId);
    if (rowIndex !== null) scheduleOnUI(uncoverRow, viewport, rowIndex);
  });

  useEffect(() => {
    if (bottomInset === 0) return;
    // The row must not move between the two taps of a double tap.
    const timeout = setTimeout(() => uncoverSelection(), MAX_DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [bottomInset]);
}
