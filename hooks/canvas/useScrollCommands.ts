import { useEffect, useEffectEvent, useState } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { listAnnotationLayouts } from '@/core/chart/annotationLayout';
import { findRowIndex } from '@/core/gestures/dropTargets';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import {
  computeVisibleRange,
  getAnnotationRevealBox,
  getBoxRevealPosition,
  getFitPosition,
  getPresetZoomPosition,
  getRevealPosition,
  getTodayPosition,
} from '@/core/viewport/scrollTargets';
import type { GanttCanvasHandle, ScrollPosition, ViewportMetrics } from '@/types/canvas.types';
import type { ChartScene, Rect } from '@/types/chart.types';
import type { EpochDay } from '@/types/project.types';

import { animatePosition, getPosition, setPosition, type Viewport } from './useViewport';

interface RevealRequest {
  readonly kind: 'task' | 'annotation';
  readonly id: string;
}

function applyZoom(viewport: Viewport, position: ScrollPosition): void {
  'worklet';
  viewport.isRevealActive.set(false);
  setPosition(viewport, position);
  viewport.layoutDayWidth.set(position.dayWidth);
}

function revealRow(viewport: Viewport, rowIndex: number, start: EpochDay): void {
  'worklet';
  if (!viewport.isRevealActive.get()) return;
  const metrics = viewport.metrics.get();
  animatePosition(viewport, getRevealPosition(getPosition(viewport), metrics, { rowIndex, start }));
}

function revealBox(viewport: Viewport, box: Rect): void {
  'worklet';
  if (!viewport.isRevealActive.get()) return;
  const metrics = viewport.metrics.get();
  animatePosition(viewport, getBoxRevealPosition(getPosition(viewport), metrics, box));
}

export function useScrollCommands(
  viewport: Viewport,
  scene: ChartScene,
  metrics: ViewportMetrics,
): GanttCanvasHandle {
  // The request is state, so that it is served by the render that contains a new task.
  const [revealRequest, setRevealRequest] = useState<RevealRequest | null>(null);
  const visibleHeight = metrics.bodyHeight - metrics.bottomInset;

  const revealTask = useEffectEvent((taskId: string) => {
    const rowIndex = findRowIndex(scene, taskId);
    if (rowIndex === null) return;
    const { start } = getTaskRange(scene.schedule, scene.rows.items[rowIndex].taskIndex);
    scheduleOnUI(revealRow, viewport, rowIndex, start);
  });

  const revealAnnotation = useEffectEvent((annotationId: string) => {
    const layout = listAnnotationLayouts(scene).find(
      ({ annotation }) => annotation.id === annotationId,
    );
    if (layout) scheduleOnUI(revealBox, viewport, getAnnotationRevealBox(layout));
  });

  // The keyboard changes `visibleHeight` after the request.
  useEffect(() => {
    if (revealRequest?.kind === 'task') revealTask(revealRequest.id);
    if (revealRequest?.kind === 'annotation') revealAnnotation(revealRequest.id);
  }, [revealRequest, visibleHeight]);

  function requestReveal(request: RevealRequest): void {
    viewport.isRevealActive.set(true);
    setRevealRequest(request);
  }

  return {
    scrollToTask: (id) => requestReveal({ kind: 'task', id }),
    scrollToAnnotation: (id) => requestReveal({ kind: 'annotation', id }),
    scrollToToday: () => {
      const position = getTodayPosition(scene, viewport.top.get(), metrics);
      viewport.isRevealActive.set(false);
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
