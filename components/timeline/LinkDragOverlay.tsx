import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getBarRect } from '@/core/chart/barGeometry';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import { useTheme } from '@/hooks/useTheme';
import type { PreviewOfType } from '@/types/canvas.types';
import type { Rect } from '@/types/chart.types';

import { BarOutline, RING_MARGIN, RING_WIDTH } from './BarOutline';

interface LinkDragOverlayProps {
  readonly window: Rect;
  readonly preview: PreviewOfType<'link'>;
  readonly motion: SharedValue<DragMotion | null>;
}

/** The line is scaled from this length, because a transform needs no layout pass. */
const LINE_LENGTH = 100;
const TIP_SIZE = 12;

/** The line from the dragged link handle to the finger, and a ring around the task under it. */
export function LinkDragOverlay({ window, preview, motion }: LinkDragOverlayProps): ReactNode {
  const { scene } = useChartScenes();
  const { colors } = useTheme();
  const color = preview.error === null ? colors.actionForeground : colors.statusError;
  const bar = getBarRect(scene, preview.rowIndex);
  const left = bar.x + bar.width + RING_MARGIN;
  const top = bar.y + bar.height / 2;

  const lineStyle = useAnimatedStyle(() => {
    const { x, y } = motion.get()?.chartPoint ?? { x: left, y: top };
    const rotate = `${Math.atan2(y - top, x - left)}rad`;
    return { transform: [{ rotate }, { scaleX: Math.hypot(x - left, y - top) / LINE_LENGTH }] };
  });
  const tipStyle = useAnimatedStyle(() => {
    const { x, y } = motion.get()?.chartPoint ?? { x: left, y: top };
    return { transform: [{ translateX: x - left }, { translateY: y - top }] };
  });

  const originStyle = { left, top, backgroundColor: color };
  return (
    <>
      {preview.targetRowIndex !== null && (
        <BarOutline
          rowIndex={preview.targetRowIndex}
          window={window}
          margin={RING_MARGIN}
          style={{ borderWidth: RING_WIDTH, borderColor: color }}
        />
      )}
      <Animated.View style={[styles.line, originStyle, lineStyle]} />
      <Animated.View style={[styles.tip, originStyle, tipStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    width: LINE_LENGTH,
    height: RING_WIDTH,
    marginTop: -RING_WIDTH / 2,
    transformOrigin: 'left center',
  },
  tip: {
    position: 'absolute',
    width: TIP_SIZE,
    height: TIP_SIZE,
    margin: -TIP_SIZE / 2,
    borderRadius: TIP_SIZE / 2,
  },
});
