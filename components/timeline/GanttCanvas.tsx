import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { ColumnsButton } from '@/components/outline/ColumnsButton';
import { OutlineDivider } from '@/components/outline/OutlineDivider';
import { ReorderOverlay } from '@/components/outline/ReorderOverlay';
import { ChartSceneContext } from '@/contexts/ChartSceneContext';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import { findEdgeMarkerTaskId } from '@/core/gestures/tapActions';
import { measureContent } from '@/core/viewport/scrollTargets';
import { useCanvasLayout } from '@/hooks/canvas/useCanvasLayout';
import { useChartDrag } from '@/hooks/canvas/useChartDrag';
import { useCommittedScene } from '@/hooks/canvas/useCommittedScene';
import { useDragTracker } from '@/hooks/canvas/useDragTracker';
import { usePressHandlers } from '@/hooks/canvas/usePressHandlers';
import { useScrollCommands } from '@/hooks/canvas/useScrollCommands';
import { useTouchState } from '@/hooks/canvas/useTouchState';
import { useUncoverSelection } from '@/hooks/canvas/useUncoverSelection';
import { useViewport } from '@/hooks/canvas/useViewport';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useStableValue } from '@/hooks/useStableValue';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { CanvasTouch, GanttCanvasHandle, ViewportMetrics } from '@/types/canvas.types';
import type { VisibleRows } from '@/types/view.types';

import { AfterFirstFrame } from './AfterFirstFrame';
import { ChartGestureDetector } from './ChartGestureDetector';
import { ChartPanes } from './ChartPanes';
import { DragTooltip } from './DragTooltip';
import { ScrollIndicators } from './ScrollIndicators';
import { WheelScroller } from './WheelScroller';

interface GanttCanvasProps {
  readonly ref?: Ref<GanttCanvasHandle>;
  readonly rows: VisibleRows;
  /** While false, the gestures and the buttons are absent, so that they do not delay the bars. */
  readonly isInteractive: boolean;
  /** The height at the bottom of the canvas that other views cover. */
  readonly bottomInset: number;
  readonly onOpenTask: (taskId: string) => void;
  readonly onOpenAnnotation: (annotationId: string) => void;
  readonly onOpenColumns: () => void;
}

/** The outline and the timeline of the open project, with all of their gestures. */
export function GanttCanvas({
  ref,
  rows,
  isInteractive,
  bottomInset,
  onOpenTask,
  onOpenAnnotation,
  onOpenColumns,
}: GanttCanvasProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const committedScene = useCommittedScene(rows);
  const { scene, preview, selection, dragHandlers } = useChartDrag(committedScene);

  const { size, outlineLayout, handleLayout, resizeOutline } = useCanvasLayout(committedScene);
  const metrics = useStableValue<ViewportMetrics>({
    originDay: scene.originDay,
    outlineWidth: outlineLayout.width,
    timelineWidth: Math.max(Math.round(size.width - outlineLayout.width), 0),
    bodyHeight: Math.max(size.height - HEADER_HEIGHT, 0),
    bottomInset,
    maxTableOffset: outlineLayout.maxTableOffset,
    ...measureContent(scene),
  });
  const viewport = useViewport(committedScene, metrics);
  const scrollCommands = useScrollCommands(viewport, committedScene, metrics);
  useImperativeHandle(ref, () => scrollCommands);
  useUncoverSelection(viewport, committedScene, selection, bottomInset);

  const touchState = useTouchState();
  const dragTracker = useDragTracker(viewport, dragHandlers, preview !== null);
  const pressHandlers = usePressHandlers(onOpenTask, onOpenAnnotation);

  const { outlineWidth, timelineWidth } = metrics;
  const { scrollToTask } = scrollCommands;
  // A changed handler would rebuild every gesture and copy its worklets to the UI thread.
  const handleTap = useStableCallback((touch: CanvasTouch, isDoubleTap: boolean) => {
    const taskId = findEdgeMarkerTaskId(committedScene, touch, { outlineWidth, timelineWidth });
    if (taskId === null) pressHandlers.onTap(touch.target, isDoubleTap);
    else scrollToTask(taskId);
  });

  // The controls are outside the detector, because its tap would cancel their touches.
  return (
    <ChartSceneContext value={{ scene, committedScene }}>
      <View testID="gantt-canvas" style={styles.canvas} onLayout={handleLayout}>
        <WheelScroller viewport={viewport} />
        <ChartGestureDetector
          isEnabled={isInteractive}
          viewport={viewport}
          touchState={touchState}
          dragTracker={dragTracker}
          onTap={handleTap}
          onLongPress={pressHandlers.onLongPress}
        >
          <ChartPanes
            viewport={viewport}
            metrics={metrics}
            outlineLayout={outlineLayout}
            isInteractive={isInteractive}
            selection={selection}
            preview={preview}
            dragMotion={dragTracker.motion}
            pressedRow={touchState.pressedRow}
            pressHandlers={pressHandlers}
          />
        </ChartGestureDetector>
        <AfterFirstFrame>
          <ScrollIndicators viewport={viewport} metrics={metrics} outlineLayout={outlineLayout} />
        </AfterFirstFrame>
        {isInteractive && <ColumnsButton layout={outlineLayout} onPress={onOpenColumns} />}
        {isInteractive && rows.items.length > 0 && (
          <OutlineDivider
            outlineWidth={outlineWidth}
            canvasWidth={size.width}
            onResize={resizeOutline}
          />
        )}
        {preview?.type === 'reorder' && (
          <ReorderOverlay
            viewport={viewport}
            layout={outlineLayout}
            preview={preview}
            motion={dragTracker.motion}
          />
        )}
        {(preview?.type === 'dates' || preview?.type === 'link') && (
          <DragTooltip preview={preview} motion={dragTracker.motion} canvasWidth={size.width} />
        )}
      </View>
    </ChartSceneContext>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
}));
