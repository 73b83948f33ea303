import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SIZES } from '@/constants/theme';
import { clamp } from '@/core/math';
import { snapOutlineWidth } from '@/core/viewport/outlineLayout';
import { useFormatter } from '@/hooks/useFormatter';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { getAdjustableProps } from '@/utils/accessibilityActions';

interface OutlineDividerProps {
  readonly outlineWidth: number;
  readonly canvasWidth: number;
  /** Null restores the default width. */
  readonly onResize: (outlineWidth: number | null) => void;
}

const GRIP_WIDTH = 5;
const GRIP_EDGE_MARGIN = 2;
/** Most of the touch target lies over the outline, where it covers no bar. */
const TARGET_OUTLINE_OVERLAP = 30;
const ADJUST_STEP = 100;

/** Drag to resize the outline. A tap resets it, since the system may claim a drag from the edge. */
export function OutlineDivider({
  outlineWidth,
  canvasWidth,
  onResize,
}: OutlineDividerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useThemedStyles(createStyles);
  const [isPressed, setIsPressed] = useState(false);
  const touchOffset = useSharedValue(0);

  function snapOutline(width: number): void {
    onResize(snapOutlineWidth(width, canvasWidth));
  }

  // The divider moves with the finger, so only window coordinates are stable.
  const pan = Gesture.Pan()
    .withTestId('outline-divider-pan')
    .minDistance(GRIP_WIDTH)
    .onBegin(({ absoluteX }) => {
      touchOffset.set(absoluteX - outlineWidth);
      scheduleOnRN(setIsPressed, true);
    })
    .onUpdate(({ absoluteX }) => scheduleOnRN(onResize, absoluteX - touchOffset.get()))
    .onEnd(({ absoluteX }) => scheduleOnRN(snapOutline, absoluteX - touchOffset.get()))
    .onFinalize(() => scheduleOnRN(setIsPressed, false));
  const tap = Gesture.Tap().onStart(() => scheduleOnRN(onResize, null));

  const adjustableProps = getAdjustableProps({
    label: t('chart.divider'),
    valueText: formatter.formatPercent(Math.round((100 * outlineWidth) / canvasWidth)),
    onAdjust: (direction) => snapOutline(outlineWidth + direction * ADJUST_STEP),
  });
  const left = clamp(outlineWidth - TARGET_OUTLINE_OVERLAP, 0, canvasWidth - SIZES.touchTarget);
  const maxGripX = canvasWidth - GRIP_WIDTH - GRIP_EDGE_MARGIN;
  const gripX = clamp(outlineWidth - Math.ceil(GRIP_WIDTH / 2), GRIP_EDGE_MARGIN, maxGripX);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View {...adjustableProps} style={[styles.target, { left }]}>
        <View style={[styles.grip, isPressed && styles.pressedGrip, { left: gripX - left }]} />
      </View>
    </GestureDetector>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: '50%',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    justifyContent: 'center',
  },
  grip: {
    width: GRIP_WIDTH,
    height: 34,
    borderRadius: RADIUS.full,
    backgroundColor: colors.foregroundDisabled,
  },
  pressedGrip: { backgroundColor: colors.actionForeground },
}));
