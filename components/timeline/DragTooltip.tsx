import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { RADIUS, SHADOWS, SPACING, type ColorName } from '@/constants/theme';
import type { ChartScenes } from '@/contexts/ChartSceneContext';
import { diffWorkingDays } from '@/core/calendar/workCalendar';
import { clamp } from '@/core/math';
import { getRowTask } from '@/core/outline/visibleRows';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { PreviewOfType } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';
import { describeEditError } from '@/utils/describeEditError';

interface DragTooltipProps {
  readonly preview: PreviewOfType<'dates' | 'link'>;
  readonly motion: SharedValue<DragMotion | null>;
  readonly canvasWidth: number;
}

interface TooltipContent {
  readonly title: string;
  readonly detail?: string;
  readonly isWarning?: boolean;
}

const FRAME_WIDTH = 272;
const FRAME_HEIGHT = 48;
/** The space between the tooltip and the point under the finger. */
const FINGER_CLEARANCE = 30;

function describeDates(
  { scene: { rows, schedule, formatter }, committedScene }: ChartScenes,
  { rowIndex }: PreviewOfType<'dates'>,
  t: TFunction,
): TooltipContent {
  const dates = getTaskRange(schedule, rows.items[rowIndex].taskIndex);
  const start = formatter.formatWeekdayDate(dates.start);
  const end = formatter.formatWeekdayDate(dates.end);
  const title = dates.start === dates.end ? start : t('formats.range', { start, end });
  const count = diffWorkingDays(
    schedule.calendar,
    committedScene.schedule.range.end,
    schedule.range.end,
  );
  if (count > 0) return { title, detail: t('chart.endsLater', { count }), isWarning: true };
  if (count < 0) return { title, detail: t('chart.endsEarlier', { count: -count }) };
  return { title, detail: t('chart.endUnchanged') };
}

function describeLink(
  scene: ChartScene,
  { targetRowIndex, error }: PreviewOfType<'link'>,
  t: TFunction,
): TooltipContent {
  if (targetRowIndex === null) return { title: t('chart.linkHint') };
  const { name } = getRowTask(scene, targetRowIndex);
  if (error === null) return { title: t('chart.linkTo', { name }) };
  return { title: name, detail: describeEditError(error, t), isWarning: true };
}

/** States the result of the current drag above the finger. */
export function DragTooltip({ preview, motion, canvasWidth }: DragTooltipProps): ReactNode {
  const scenes = useChartScenes();
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { title, detail, isWarning } =
    preview.type === 'dates'
      ? describeDates(scenes, preview, t)
      : describeLink(scenes.scene, preview, t);
  const detailColor: ColorName = isWarning ? 'inverseWarning' : 'inverseAction';

  const followStyle = useAnimatedStyle(() => {
    const { x, y } = motion.get()?.canvasPoint ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: clamp(x - FRAME_WIDTH / 2, 0, canvasWidth - FRAME_WIDTH) },
        { translateY: Math.max(y - FINGER_CLEARANCE - FRAME_HEIGHT, 0) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.frame, followStyle]}>
      <View style={styles.bubble}>
        <Text
          variant="control"
          color="inverseForeground"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color={detailColor}
            isCentered
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
    </Animated.View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: FRAME_WIDTH,
    minHeight: FRAME_HEIGHT,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
}));
