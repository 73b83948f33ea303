import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADIUS } from '@/constants/theme';
import { getBarKind, getBarRect } from '@/core/chart/barGeometry';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { getLinkHandleCenter } from '@/core/gestures/hitMap';
import { getRowTask } from '@/core/outline/visibleRows';
import { getHandleTaskId } from '@/core/view/selection';
import { listRowIndices } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { DragPreview, Selection } from '@/types/canvas.types';
import type { ChartScene, Rect } from '@/types/chart.types';

import { BarOutline, RING_MARGIN, RING_WIDTH } from './BarOutline';

interface SelectionProps {
  readonly window: Rect;
  readonly selection: Selection;
  readonly preview: DragPreview | null;
}

interface BarHandlesProps {
  readonly rowIndex: number;
  readonly hasLinkHandle: boolean;
}

const GRIP_WIDTH = 9;
const GRIP_HEIGHT = 18;
const LINK_HANDLE_SIZE = 22;

function listSelectedRows(scene: ChartScene, window: Rect, selection: Selection): number[] {
  return listRowIndices(window, scene.rows.items.length).filter((rowIndex) =>
    selection.selectedTaskIds.has(getRowTask(scene, rowIndex).id),
  );
}

/** Tints the selected rows and the row under a dragged link handle. */
export function RowTints({ window, selection, preview }: SelectionProps): ReactNode {
  const { scene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  return (
    <>
      {listSelectedRows(scene, window, selection).map((rowIndex) => (
        <View key={rowIndex} style={[styles.tint, { top: rowIndex * ROW_HEIGHT }]} />
      ))}
      {preview?.type === 'link' && preview.targetRowIndex !== null && (
        <View
          style={[
            styles.tint,
            preview.error !== null && styles.refusedTint,
            { top: preview.targetRowIndex * ROW_HEIGHT },
          ]}
        />
      )}
    </>
  );
}

function BarHandles({ rowIndex, hasLinkHandle }: BarHandlesProps): ReactNode {
  const { scene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const bar = getBarRect(scene, rowIndex);
  const isResizable = getBarKind(scene.schedule, scene.rows.items[rowIndex].taskIndex) === 'task';
  const { x: linkX, y: top } = getLinkHandleCenter(bar);
  const startX = bar.x - RING_MARGIN;
  const endX = bar.x + bar.width + RING_MARGIN;
  return (
    <>
      {hasLinkHandle && (
        <>
          <View style={[styles.linkStem, { top, left: endX, width: linkX - endX }]} />
          <View testID="link-handle" style={[styles.linkHandle, { top, left: linkX }]}>
            <Icon name="link" size={15} color="onAction" />
          </View>
        </>
      )}
      {isResizable && (
        <>
          <View testID="start-handle" style={[styles.grip, { top, left: startX }]} />
          <View testID="end-handle" style={[styles.grip, { top, left: endX }]} />
        </>
      )}
    </>
  );
}

export function SelectionRings({ window, selection, preview }: SelectionProps): ReactNode {
  const { scene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const rowIndices = listSelectedRows(scene, window, selection);
  const hasHandles =
    getHandleTaskId(selection) !== null &&
    rowIndices.length > 0 &&
    (preview === null || preview.type === 'dates');
  return (
    <>
      {rowIndices.map((rowIndex) => (
        <BarOutline
          key={rowIndex}
          testID="selection-ring"
          rowIndex={rowIndex}
          window={window}
          margin={RING_MARGIN}
          style={styles.ring}
        />
      ))}
      {hasHandles && <BarHandles rowIndex={rowIndices[0]} hasLinkHandle={preview === null} />}
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  tint: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    backgroundColor: colors.actionTint,
  },
  refusedTint: { backgroundColor: colors.statusErrorTint },
  ring: { borderWidth: RING_WIDTH, borderColor: colors.actionForeground },
  grip: {
    position: 'absolute',
    width: GRIP_WIDTH,
    height: GRIP_HEIGHT,
    marginLeft: -GRIP_WIDTH / 2,
    marginTop: -GRIP_HEIGHT / 2,
    borderRadius: RADIUS.full,
    borderWidth: RING_WIDTH,
    borderColor: colors.actionForeground,
    backgroundColor: colors.surface,
  },
  linkStem: {
    position: 'absolute',
    height: 1.5,
    marginTop: -0.75,
    backgroundColor: colors.linkLine,
  },
  linkHandle: {
    position: 'absolute',
    width: LINK_HANDLE_SIZE,
    height: LINK_HANDLE_SIZE,
    margin: -LINK_HANDLE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.action,
  },
}));
