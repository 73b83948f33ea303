import { useEffect, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { clamp } from '@/core/math';
import { clampPosition } from '@/core/viewport/scrollLimits';
import { getInitialPosition } from '@/core/viewport/scrollTargets';
import type { HitMap, ScrollPosition, ViewportMetrics } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';

/** The state of the UI thread. It is small and never replaced, so a worklet may capture it. */
export interface Viewport {
  readonly initialPosition: ScrollPosition;
  readonly leftDay: SharedValue<number>;
  readonly top: SharedValue<number>;
  readonly dayWidth: SharedValue<number>;
  /** The day width that React should render. During a pinch it follows `dayWidth` in steps. */
  readonly layoutDayWidth: SharedValue<number>;
  readonly tableOffset: SharedValue<number>;
  readonly metrics: SharedValue<ViewportMetrics>;
  readonly hitMap: SharedValue<HitMap>;
  /** True from `scrollToTask` or `scrollToAnnotation` until the next touch or scroll command. */
  readonly isRevealActive: SharedValue<boolean>;
}

const SCROLL_TIMING = { duration: ANIMATION_DURATION_MS };
const EMPTY_HIT_MAP: HitMap = { outline: [], timeline: [] };

export function getPosition({ leftDay, top, dayWidth }: Viewport): ScrollPosition {
  'worklet';
  return { leftDay: leftDay.get(), top: top.get(), dayWidth: dayWidth.get() };
}

export function setPosition(viewport: Viewport, position: ScrollPosition): void {
  'worklet';
  const { leftDay, top, dayWidth } = clampPosition(position, viewport.metrics.get());
  viewport.leftDay.set(leftDay);
  viewport.top.set(top);
  viewport.dayWidth.set(dayWidth);
}

/** `offsetX` and `offsetY` are points. Positive values show later dates and lower rows. */
export function offsetPosition(viewport: Viewport, offsetX: number, offsetY: number): void {
  'worklet';
  const { leftDay, top, dayWidth } = getPosition(viewport);
  setPosition(viewport, { leftDay: leftDay + offsetX / dayWidth, top: top + offsetY, dayWidth });
}

/** An axis that is already at its target is not written, so its momentum continues. */
export function animatePosition(viewport: Viewport, position: ScrollPosition): void {
  'worklet';
  const metrics = viewport.metrics.get();
  const { leftDay, top } = clampPosition(position, metrics);
  if (leftDay !== viewport.leftDay.get()) viewport.leftDay.set(withTiming(leftDay, SCROLL_TIMING));
  if (top === viewport.top.get()) return;
  // Animating more than the last page would replace every mounted row in every frame.
  viewport.top.set(clamp(viewport.top.get(), top - metrics.bodyHeight, top + metrics.bodyHeight));
  viewport.top.set(withTiming(top, SCROLL_TIMING));
}

function applyMetrics(viewport: Viewport, metrics: ViewportMetrics): void {
  'worklet';
  viewport.metrics.set(metrics);
  viewport.tableOffset.set(Math.min(viewport.tableOffset.get(), metrics.maxTableOffset));
  animatePosition(viewport, getPosition(viewport));
}

/** Creates the scroll state and keeps it within `metrics`. `scene` gives the initial position. */
export function useViewport(scene: ChartScene, metrics: ViewportMetrics): Viewport {
  const [initialPosition] = useState(() => getInitialPosition(scene, metrics));
  const leftDay = useSharedValue(initialPosition.leftDay);
  const top = useSharedValue(initialPosition.top);
  const dayWidth = useSharedValue(scene.dayWidth);
  const layoutDayWidth = useSharedValue(scene.dayWidth);
  const tableOffset = useSharedValue(0);
  const sharedMetrics = useSharedValue(metrics);
  const hitMap = useSharedValue(EMPTY_HIT_MAP);
  const isRevealActive = useSharedValue(false);
  const [viewport] = useState<Viewport>({
    initialPosition,
    leftDay,
    top,
    dayWidth,
    layoutDayWidth,
    tableOffset,
    metrics: sharedMetrics,
    hitMap,
    isRevealActive,
  });

  useEffect(() => scheduleOnUI(applyMetrics, viewport, metrics), [viewport, metrics]);

  return viewport;
}
