import { useEffect, useEffectEvent, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { findRowIndex } from '@/core/gestures/dropTargets';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import {
  computeVisibleRange,
  getFitPosition,
  getPresetZoomPosition,
  getRevealPosition,
  getTodayPosition,
} from '@/core/viewport/scrollTargets';
import type { GanttCanvasHandle, ScrollPosition, ViewportMetrics } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';
import type { EpochDay } from '@/types/project.types';

import { animatePosition, getPosition, setPosition, type Viewport } from './useViewport';

function applyZoom(viewport: Viewport, position: ScrollPosition): void {
  'worklet';
  viewport.isFollowingTask.set(false);
  setPosition(viewport, position);
  viewport.layoutDayWidth.set(position.dayWidth);
}

function revealRow(viewport: Viewport, rowIndex: number, start: EpochDay): void {
  'worklet';
  if (!viewport.isFollowingTask.get()) return;
  const metrics = viewport.metrics.get();
  animatePosition(viewport, getRevealPosition(getPosition(viewport), metrics, { rowIndex, start }));
}

export function useScrollCommands(
  viewport: Viewport,
  scene: ChartScene,
  metrics: ViewportMetrics,
): GanttCanvasHandle {
  // The request is state, so that it is served by the render that contains a new task.
  const [revealRequest, setRevealRequest] = useState<{ taskId: string } | null>(null);
  const visibleHeight = metrics.bodyHeight - metrics.bottomInset;

  const revealTask = useEffectEvent((taskId: string) => {
    const rowIndex = findRowIndex(scene, taskId);
    if (rowIndex === null) return;
    const { start } = getTaskRange(scene.schedule, scene.rows.items[rowIndex].taskIndex);
    scheduleOnUI(revealRow, viewport, rowIndex, start);
  });

  // The keyboard changes `visibleHeight` after the request.
  useEffect(() => {
    if (revealRequest) revealTask(revealRequest.taskId);
  }, [revealRequest, visibleHeight]);

  return {
    scrollToTask: (taskId) => {
      viewport.isFollowingTask.set(true);
      setRevealRequest({ taskId });
    },
    scrollToToday: () => {
      const position = getTodayPosition(scene, viewport.top.get(), metrics);
      viewport.isFollowingTask.set(false);
      scheduleOnUI(animatePosition, viewport, position);
    },
    fitProject: () => {
      scheduleOnUI(
        applyZoom,
        viewport,
        getFitPosition(scene.schedule.range, metrics.timelineWidth),
      );
    },
    zoomTo: (dayWidth) => {
      const position = getPresetZoomPosition(
        scene,
        getPosition(viewport),
        dayWidth,
        metrics.timelineWidth,
      );
      scheduleOnUI(applyZoom, viewport, position);
    },
    getVisibleRange: () =>
      computeVisibleRange(getPosition(viewport), metrics, scene.rows.items.length),
  };
}
