import type { ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { SHADOWS } from '@/constants/theme';
import { getBarRect } from '@/core/chart/barGeometry';
import { buildBarPaths } from '@/core/chart/barShapes';
import { computeRowLayout } from '@/core/chart/chartLayout';
import { mergePaths } from '@/core/chart/paths';
import { inflateRect, intersectRects, toRelativeRect } from '@/core/chart/rect';
import { hasChildren } from '@/core/outline/tree';
import { listRowIndices } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { Rect } from '@/types/chart.types';

import { BarOutline, RING_MARGIN, RING_WIDTH } from './BarOutline';
import { PathSurface } from './PathSurface';

interface DraggedBarProps {
  readonly window: Rect;
  readonly rowIndex: number;
  readonly motion: SharedValue<DragMotion | null>;
}

const SNAP_TIMING = { duration: 60 };

/** Outlines the original position of each task that the drag has moved or pushed. */
export function OriginalBarOutlines({ window }: { readonly window: Rect }): ReactNode {
  const { scene, committedScene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const { outline, times } = scene.schedule;
  const { starts, ends } = committedScene.schedule.times;
  const changedRows = listRowIndices(window, scene.rows.items.length).filter((rowIndex) => {
    const index = scene.rows.items[rowIndex].taskIndex;
    const hasChanged = starts[index] !== times.starts[index] || ends[index] !== times.ends[index];
    return hasChanged && !hasChildren(outline, index);
  });
  return changedRows.map((rowIndex) => (
    <BarOutline
      key={rowIndex}
      testID="original-bar-outline"
      isCommitted
      rowIndex={rowIndex}
      window={window}
      margin={0}
      style={styles.originalOutline}
    />
  ));
}

/**
 * A copy of the dragged bar that follows the finger on the UI thread. The bar in the tiles shows,
 * faded, where a drop would put it, which differs over a day off or before a predecessor.
 */
export function DraggedBar({ window, rowIndex, motion }: DraggedBarProps): ReactNode {
  const { scene, committedScene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const { dayWidth, colors } = scene;
  const offsetX = useDerivedValue(() => {
    const drag = motion.get()?.drag;
    return drag?.type === 'dates' ? drag.dayOffset * dayWidth : 0;
  });
  const followStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offsetX.get(), SNAP_TIMING) }],
  }));

  const { bar, appearance } = computeRowLayout(scene, rowIndex);
  const originalX = getBarRect(committedScene, rowIndex).x;
  // The copy is drawn at `bar` and moved back to its original position, where `offsetX` starts.
  const left = originalX - bar.x;
  // A short bar is drawn whole, because a link may keep its drop position outside `window`.
  const cropWindow = inflateRect(bar.width > window.width ? window : bar, RING_MARGIN);
  const surface = intersectRects(inflateRect(bar, RING_MARGIN), cropWindow);
  if (surface === null) return null;
  const paths = buildBarPaths(appearance, toRelativeRect(bar, surface), colors, surface.width);
  return (
    <>
      <BarOutline rowIndex={rowIndex} window={window} margin={1} style={styles.fade} />
      <Animated.View style={[styles.copy, { left }, followStyle]}>
        <BarOutline
          rowIndex={rowIndex}
          window={cropWindow}
          margin={RING_MARGIN}
          style={styles.ring}
        />
        <PathSurface paths={mergePaths(paths)} {...surface} />
      </Animated.View>
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  originalOutline: {
    borderWidth: 1.25,
    borderStyle: 'dashed',
    borderColor: colors.foregroundDisabled,
  },
  fade: { backgroundColor: colors.actionTint, opacity: 0.6 },
  copy: { position: 'absolute', top: 0 },
  ring: {
    borderWidth: RING_WIDTH,
    borderColor: colors.actionForeground,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.action,
  },
}));
