import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { Viewport } from '@/hooks/canvas/useViewport';

interface LayerProps {
  readonly viewport: Viewport;
  readonly children: ReactNode;
}

const PIXEL_RATIO = PixelRatio.get();

/** A whole number of pixels keeps text sharp and the seams between tiles closed. */
function roundToPixel(length: number): number {
  'worklet';
  return Math.round(length * PIXEL_RATIO) / PIXEL_RATIO;
}

/** Scrolls with the rows. Android's screen reader only finds children that lie within `height`. */
export function RowLayer({
  viewport: { top },
  height,
  children,
}: LayerProps & { readonly height?: number }): ReactNode {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -roundToPixel(top.get()) }],
  }));
  return (
    <Animated.View testID="row-layer" style={[styles.rows, { height }, scrollStyle]}>
      {children}
    </Animated.View>
  );
}

/** Scrolls sideways with the columns of the outline. */
export function TableLayer({ viewport: { tableOffset }, children }: LayerProps): ReactNode {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -roundToPixel(tableOffset.get()) }],
  }));
  return <Animated.View style={[styles.origin, scrollStyle]}>{children}</Animated.View>;
}

/**
 * Scrolls and zooms with the dates. The UI thread scales by the current day width, and React scales
 * back by the width that it rendered. The product is right in every frame, whichever thread is
 * ahead, so a zoom never shows the content at a stale position.
 */
export function TimeLayer({ viewport: { leftDay, dayWidth }, children }: LayerProps): ReactNode {
  const { originDay, dayWidth: renderedDayWidth } = useChartScenes().scene;
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: -roundToPixel((leftDay.get() - originDay) * dayWidth.get()) },
      { scaleX: dayWidth.get() },
    ],
  }));
  return (
    <Animated.View testID="time-layer" style={[styles.origin, scrollStyle]}>
      <View style={[styles.origin, { transform: [{ scaleX: 1 / renderedDayWidth }] }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  rows: { position: 'absolute', top: 0, left: 0, right: 0 },
  origin: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    transformOrigin: 'left top',
  },
});
