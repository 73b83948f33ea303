import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { getBarKind, getBarRect } from '@/core/chart/barGeometry';
import { BAR_RADIUS } from '@/core/chart/metrics';
import { inflateRect, intersectRects } from '@/core/chart/rect';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { Rect } from '@/types/chart.types';

import { getRectStyle } from './rectStyle';

interface BarOutlineProps {
  readonly rowIndex: number;
  /** A longer bar is cut to this rectangle, which keeps the view small. */
  readonly window: Rect;
  /** The distance from the edge of the bar to the outer edge of the view. */
  readonly margin: number;
  /** Follows the position of the bar before the current drag. */
  readonly isCommitted?: boolean;
  readonly style: StyleProp<ViewStyle>;
  readonly testID?: string;
}

export const RING_MARGIN = 3.5;
export const RING_WIDTH = 2;

const DIAMOND_RADIUS = 2;

/** A view in the shape of the bar of a row, for selection rings and drag outlines. */
export function BarOutline({
  rowIndex,
  window,
  margin,
  isCommitted = false,
  style,
  testID,
}: BarOutlineProps): ReactNode {
  const scenes = useChartScenes();
  const scene = isCommitted ? scenes.committedScene : scenes.scene;
  const bar = getBarRect(scene, rowIndex);
  const isDiamond =
    getBarKind(scene.schedule, scene.rows.items[rowIndex].taskIndex) === 'milestone';
  // A diamond is a rotated square whose diagonal is the width of `bar`.
  const inset = isDiamond ? (bar.width * (1 - Math.SQRT1_2)) / 2 : 0;
  const rect = intersectRects(inflateRect(bar, margin - inset), window);
  if (rect === null) return null;
  const shapeStyle = isDiamond
    ? { borderRadius: DIAMOND_RADIUS + margin, transform: [{ rotate: '45deg' }, { scale: 1.1 }] }
    : { borderRadius: BAR_RADIUS + margin };
  return <View testID={testID} style={[getRectStyle(rect), shapeStyle, style]} />;
}
