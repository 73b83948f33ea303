import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { RowLayer } from '@/components/timeline/ScrollLayers';
import { Icon } from '@/components/ui/Icon';
import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { getRowTask } from '@/core/outline/visibleRows';
import { getRowIndent } from '@/core/viewport/outlineLayout';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { OutlineLayout, PreviewOfType } from '@/types/canvas.types';

interface ReorderOverlayProps {
  readonly viewport: Viewport;
  readonly layout: OutlineLayout;
  readonly preview: PreviewOfType<'reorder'>;
  readonly motion: SharedValue<DragMotion | null>;
}

const CARD_HEIGHT = 38;
/** The card starts this far into the name column, so the start of the drop indicator shows. */
const CARD_INDENT = 56;
const DOT_SIZE = 10;

/** The dragged row under the finger, and a line where it would be inserted. */
export function ReorderOverlay({
  viewport,
  layout: { nameX, nameWidth },
  preview: { rowIndex, dropTarget },
  motion,
}: ReorderOverlayProps): ReactNode {
  const { scene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const { name } = getRowTask(scene, rowIndex);
  const followStyle = useAnimatedStyle(() => {
    const pointerY = (motion.get()?.canvasPoint.y ?? 0) - HEADER_HEIGHT;
    return { transform: [{ translateY: Math.max(pointerY - CARD_HEIGHT / 2, 0) }] };
  });
  const indicatorStyle = dropTarget && {
    top: Math.max(dropTarget.gapIndex * ROW_HEIGHT - DOT_SIZE / 2, 0),
    left: nameX + getRowIndent(dropTarget.depth, nameWidth),
  };

  return (
    <View aria-hidden style={styles.overlay}>
      <RowLayer viewport={viewport}>
        {indicatorStyle && (
          <View testID="drop-indicator" style={[styles.indicator, indicatorStyle]}>
            <View style={styles.dot} />
            <View style={styles.line} />
          </View>
        )}
      </RowLayer>
      <Animated.View style={[styles.card, { left: nameX + CARD_INDENT }, followStyle]}>
        <Icon name="drag-indicator" size={18} color="foregroundSubtle" />
        <Text
          variant="control"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
      </Animated.View>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  indicator: { position: 'absolute', right: 0, flexDirection: 'row', alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: RADIUS.full,
    borderColor: colors.actionForeground,
    backgroundColor: colors.surface,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.actionForeground },
  card: {
    position: 'absolute',
    top: 0,
    maxWidth: 240,
    height: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.small,
    borderColor: colors.borderDefault,
    backgroundColor: colors.surfaceRaised,
    boxShadow: SHADOWS.floating,
  },
  name: { flexShrink: 1 },
}));
