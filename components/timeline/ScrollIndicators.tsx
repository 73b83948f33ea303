import type { ReactNode } from 'react';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
  ReduceMotion,
  type DerivedValue,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import {
  computeThumb,
  getLeftDayLimits,
  getTopLimits,
  type ScrollThumb,
} from '@/core/viewport/scrollLimits';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { OutlineLayout, ViewportMetrics } from '@/types/canvas.types';

interface ScrollIndicatorsProps {
  readonly viewport: Viewport;
  readonly metrics: ViewportMetrics;
  readonly outlineLayout: OutlineLayout;
}

interface IndicatorProps {
  readonly thumb: DerivedValue<ScrollThumb>;
  readonly isVertical?: boolean;
  /** The start of the track, in canvas coordinates. */
  readonly left: number;
  readonly top: number;
}

const THICKNESS = 3;
const EDGE_DISTANCE = THICKNESS + 2;
const VISIBLE_OPACITY = 0.55;
const VISIBLE_DURATION_MS = 600;
/** Scrolling restarts the fade-out at this interval instead of in every frame. */
const RESTART_INTERVAL_MS = 150;

function Indicator({ thumb, isVertical = false, left, top }: IndicatorProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(0);
  const restartTimestamp = useSharedValue(-Infinity);
  const length = useDerivedValue(() => thumb.get().length);

  useAnimatedReaction(
    () => Math.round(thumb.get().scrollOffset),
    (scrollOffset, previousOffset) => {
      if (previousOffset === null || scrollOffset === previousOffset) return;
      const timestamp = performance.now();
      if (timestamp - restartTimestamp.get() < RESTART_INTERVAL_MS) return;
      restartTimestamp.set(timestamp);
      const fadeOut = withTiming(0, { duration: ANIMATION_DURATION_MS });
      opacity.set(VISIBLE_OPACITY);
      opacity.set(withDelay(VISIBLE_DURATION_MS, fadeOut, ReduceMotion.Never));
    },
  );

  // The size has its own style, so that scrolling updates no layout property.
  const sizeStyle = useAnimatedStyle(() =>
    isVertical ? { height: length.get() } : { width: length.get() },
  );
  const positionStyle = useAnimatedStyle(() => {
    const { start } = thumb.get();
    return {
      opacity: opacity.get(),
      transform: [isVertical ? { translateY: start } : { translateX: start }],
    };
  });
  return <Animated.View style={[styles.thumb, { left, top }, sizeStyle, positionStyle]} />;
}

export function ScrollIndicators({
  viewport,
  metrics,
  outlineLayout,
}: ScrollIndicatorsProps): ReactNode {
  const { top, leftDay, dayWidth, tableOffset, metrics: sharedMetrics } = viewport;
  const { outlineWidth, timelineWidth, maxTableOffset } = metrics;
  const { tableWidth } = outlineLayout;
  const height = metrics.bodyHeight - metrics.bottomInset;

  const rowThumb = useDerivedValue(() =>
    computeThumb(top.get(), getTopLimits(sharedMetrics.get()), height),
  );
  const dateThumb = useDerivedValue(() => {
    const scale = dayWidth.get();
    const [minDay, maxDay] = getLeftDayLimits(sharedMetrics.get(), scale);
    return computeThumb(leftDay.get() * scale, [minDay * scale, maxDay * scale], timelineWidth);
  });
  const tableThumb = useDerivedValue(() =>
    computeThumb(tableOffset.get(), [0, maxTableOffset], tableWidth),
  );

  const right = outlineWidth + timelineWidth - EDGE_DISTANCE;
  const bottom = HEADER_HEIGHT + height - EDGE_DISTANCE;
  return (
    <>
      <Indicator thumb={rowThumb} isVertical left={right} top={HEADER_HEIGHT} />
      <Indicator thumb={dateThumb} left={outlineWidth} top={bottom} />
      {maxTableOffset > 0 && (
        <Indicator thumb={tableThumb} left={outlineWidth - tableWidth} top={bottom} />
      )}
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  thumb: {
    position: 'absolute',
    width: THICKNESS,
    height: THICKNESS,
    borderRadius: THICKNESS / 2,
    backgroundColor: colors.foregroundSubtle,
    pointerEvents: 'none',
  },
}));
