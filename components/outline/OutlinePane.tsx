import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { AfterFirstFrame } from '@/components/timeline/AfterFirstFrame';
import { BandList } from '@/components/timeline/BandList';
import { RowLayer, TableLayer } from '@/components/timeline/ScrollLayers';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { PressHandlers } from '@/hooks/canvas/usePressHandlers';
import { useRowAccessibility } from '@/hooks/canvas/useRowAccessibility';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { HitTarget, OutlineLayout, Selection } from '@/types/canvas.types';

import { CellBand } from './CellBand';
import { OutlineHeader } from './OutlineHeader';
import { RowBand } from './RowBand';

interface OutlinePaneProps {
  readonly viewport: Viewport;
  readonly layout: OutlineLayout;
  readonly selection: Selection;
  readonly pressedRow: SharedValue<HitTarget | null>;
  readonly pressHandlers: PressHandlers;
}

/** A touch that becomes a scroll within this time shows no highlight. */
const PRESS_DELAY_MS = 50;
const PRESS_TIMING = { duration: 60 };

function PressHighlight({ pressedRow }: Pick<OutlinePaneProps, 'pressedRow'>): ReactNode {
  const styles = useThemedStyles(createStyles);
  const pressStyle = useAnimatedStyle(() => {
    const row = pressedRow.get();
    return {
      opacity: row === null ? 0 : withDelay(PRESS_DELAY_MS, withTiming(1, PRESS_TIMING)),
      transform: [{ translateY: row?.y ?? 0 }],
    };
  });
  return <Animated.View style={[styles.pressHighlight, pressStyle]} />;
}

/** The task table: pinned names, and columns that scroll sideways. */
export function OutlinePane({
  viewport,
  layout,
  selection,
  pressedRow,
  pressHandlers,
}: OutlinePaneProps): ReactNode {
  const { scene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const accessibility = useRowAccessibility(scene.formatter, pressHandlers);
  const { width, leadingColumns, tableWidth, scrollingColumns, maxTableOffset } = layout;
  if (width === 0) return null;

  return (
    <View testID="outline" style={{ width }}>
      <OutlineHeader viewport={viewport} layout={layout} />
      <View style={styles.body}>
        <RowLayer viewport={viewport} height={scene.rows.items.length * ROW_HEIGHT}>
          <AfterFirstFrame>
            <PressHighlight pressedRow={pressedRow} />
          </AfterFirstFrame>
          <BandList
            // Without pinned columns, new dates change only a status icon and a screen reader's label.
            isUrgent={leadingColumns.length > 0}
            renderBand={(y) => (
              <RowBand y={y} layout={layout} selection={selection} accessibility={accessibility} />
            )}
          />
        </RowLayer>
        {tableWidth > 0 && (
          <View aria-hidden style={[styles.table, { width: tableWidth }]}>
            <RowLayer viewport={viewport}>
              <TableLayer viewport={viewport}>
                <BandList renderBand={(y) => <CellBand y={y} columns={scrollingColumns} />} />
              </TableLayer>
            </RowLayer>
          </View>
        )}
      </View>
      {maxTableOffset > 0 && <View style={[styles.edge, { right: tableWidth }]} />}
      <View style={styles.edge} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  body: { flex: 1, overflow: 'hidden' },
  table: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  pressHighlight: { height: ROW_HEIGHT, backgroundColor: colors.surfaceMuted },
  edge: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.borderDefault,
  },
}));
