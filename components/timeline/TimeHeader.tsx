import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { FONTS } from '@/constants/theme';
import { getTodayX } from '@/core/chart/grid';
import { HEADER_FONT_SIZE, HEADER_HEIGHT, HEADER_LABEL_PADDING } from '@/core/chart/metrics';
import { computeTimeHeader, measureUpperCell } from '@/core/chart/timeHeader';
import { getDaysInSpan, getZoomLevel } from '@/core/chart/timeScale';
import { clamp } from '@/core/math';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { useChartWindow } from '@/hooks/canvas/useChartWindow';
import { useIsFirstFrame } from '@/hooks/canvas/useIsFirstFrame';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { useStableValue } from '@/hooks/useStableValue';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { HeaderCell } from '@/types/chart.types';

import { TimeLayer } from './ScrollLayers';

interface TimeHeaderProps {
  readonly viewport: Viewport;
}

interface UpperCellProps {
  readonly cell: HeaderCell;
  readonly dayWidth: number;
  readonly leftDay: Viewport['leftDay'];
}

interface LowerCellProps {
  readonly cell: HeaderCell;
  readonly fontSize: number;
}

const TIER_HEIGHT = 20;
const UPPER_TIER_TOP = 4;
const LOWER_TIER_TOP = 24;
const MIN_LABEL_WIDTH = 15;
const MAX_PILL_WIDTH = 24;
const TODAY_DOT_SIZE = 7;
const LABEL_FADE_DISTANCE = HEADER_LABEL_PADDING;

/** The label slides within its period, and fades out before the edge of the timeline clips it. */
function UpperCell({ cell, dayWidth, leftDay }: UpperCellProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { startDay, x, width, label, detail } = cell;
  const maxOffset = Math.max(width - measureUpperCell(cell) - 2 * HEADER_LABEL_PADDING, 0);
  const offset = useDerivedValue(() =>
    clamp((leftDay.get() - startDay) * dayWidth, 0, maxOffset + LABEL_FADE_DISTANCE),
  );
  const stickyStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.max(offset.get() - maxOffset, 0) / LABEL_FADE_DISTANCE,
    transform: [{ translateX: Math.min(offset.get(), maxOffset) }],
  }));
  return (
    <>
      <View style={[styles.periodLine, { left: x }]} />
      <Animated.Text
        allowFontScaling={false}
        style={[styles.upperLabel, { left: x + HEADER_LABEL_PADDING }, stickyStyle]}
      >
        {label}
        {detail !== '' && <Text style={styles.detail}>{` ${detail}`}</Text>}
      </Animated.Text>
    </>
  );
}

function LowerCell({ cell: { x, width, label, tone }, fontSize }: LowerCellProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const labelWidth = clamp(width, MIN_LABEL_WIDTH, tone === 'today' ? MAX_PILL_WIDTH : Infinity);
  const labelStyle = { left: x + (width - labelWidth) / 2, width: labelWidth, fontSize };
  return (
    <Text allowFontScaling={false} style={[styles.lowerLabel, styles[tone], labelStyle]}>
      {label}
    </Text>
  );
}

/** The two pinned tiers of dates. */
export function TimeHeader({ viewport }: TimeHeaderProps): ReactNode {
  const { scene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const { window, visibleRect } = useChartWindow();
  const { x, width } = useIsFirstFrame() ? visibleRect : window;
  const { dayWidth } = scene;
  const header = useStableValue(computeTimeHeader(scene, getDaysInSpan(scene, { x, width })));
  const todayX = getTodayX(scene);
  const lowerCells = header.lowerCells.filter(
    ({ label, tone }) => label !== '' || tone === 'today',
  );
  return (
    <View style={styles.header}>
      <TimeLayer viewport={viewport}>
        {header.upperCells.map((cell) => (
          <UpperCell
            key={cell.startDay}
            cell={cell}
            dayWidth={dayWidth}
            leftDay={viewport.leftDay}
          />
        ))}
        {lowerCells.map((cell) => (
          <LowerCell key={cell.startDay} cell={cell} fontSize={header.lowerFontSize} />
        ))}
        {getZoomLevel(dayWidth) === 'month' && (
          <View style={[styles.todayDot, { left: todayX - TODAY_DOT_SIZE / 2 }]} />
        )}
      </TimeLayer>
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  header: {
    height: HEADER_HEIGHT,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.borderDefault,
  },
  periodLine: {
    position: 'absolute',
    width: 1,
    height: HEADER_HEIGHT,
    backgroundColor: colors.borderDefault,
  },
  upperLabel: {
    position: 'absolute',
    top: UPPER_TIER_TOP,
    width: 160,
    fontFamily: FONTS.bold,
    fontSize: HEADER_FONT_SIZE,
    lineHeight: TIER_HEIGHT,
    color: colors.foreground,
  },
  detail: { fontFamily: FONTS.medium, color: colors.foregroundSubtle },
  lowerLabel: {
    position: 'absolute',
    top: LOWER_TIER_TOP,
    height: TIER_HEIGHT,
    fontFamily: FONTS.medium,
    lineHeight: TIER_HEIGHT,
    textAlign: 'center',
  },
  default: { color: colors.foreground },
  nonWorking: { fontFamily: FONTS.regular, color: colors.foregroundSubtle },
  today: {
    zIndex: 1,
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.action,
    fontFamily: FONTS.bold,
    color: colors.onAction,
  },
  todayDot: {
    position: 'absolute',
    top: HEADER_HEIGHT - TODAY_DOT_SIZE,
    width: TODAY_DOT_SIZE,
    height: TODAY_DOT_SIZE,
    borderRadius: TODAY_DOT_SIZE / 2,
    backgroundColor: colors.progressFill,
  },
}));
