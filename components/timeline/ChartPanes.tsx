import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { OutlinePane } from '@/components/outline/OutlinePane';
import { expandToTiles, getMountedWindow, getVisibleWindow } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import { useHitMap } from '@/hooks/canvas/useHitMap';
import { useIsFirstFrame } from '@/hooks/canvas/useIsFirstFrame';
import type { PressHandlers } from '@/hooks/canvas/usePressHandlers';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { useVisibleRect } from '@/hooks/canvas/useVisibleRect';
import { useStableValue } from '@/hooks/useStableValue';
import type {
  DragPreview,
  HitTarget,
  OutlineLayout,
  Selection,
  ViewportMetrics,
} from '@/types/canvas.types';

import { ChartAccessibility } from './ChartAccessibility';
import { TimeHeader } from './TimeHeader';
import { TimelineBody } from './TimelineBody';

interface ChartPanesProps {
  readonly viewport: Viewport;
  readonly metrics: ViewportMetrics;
  readonly outlineLayout: OutlineLayout;
  readonly selection: Selection;
  readonly preview: DragPreview | null;
  readonly dragMotion: SharedValue<DragMotion | null>;
  readonly pressedRow: SharedValue<HitTarget | null>;
  readonly pressHandlers: PressHandlers;
}

/**
 * The root of everything that renders again while the chart scrolls. The first frame mounts only
 * what is visible.
 */
export function ChartPanes({
  viewport,
  metrics,
  outlineLayout,
  selection,
  preview,
  dragMotion,
  pressedRow,
  pressHandlers,
}: ChartPanesProps): ReactNode {
  const { scene } = useChartScenes();
  const visibleRect = useVisibleRect(viewport, scene, metrics);
  const isFirstFrame = useIsFirstFrame();
  const window = useStableValue(
    isFirstFrame ? expandToTiles(visibleRect) : getMountedWindow(visibleRect),
  );
  const visibleWindow = useStableValue(getVisibleWindow(visibleRect));
  const headerSpan = isFirstFrame ? visibleRect : window;
  useHitMap(viewport, scene, window, outlineLayout, selection);

  return (
    <>
      <OutlinePane
        viewport={viewport}
        layout={outlineLayout}
        window={window}
        visibleWindow={visibleWindow}
        selection={selection}
        pressedRow={pressedRow}
        pressHandlers={pressHandlers}
      />
      {metrics.timelineWidth > 0 && (
        <View aria-hidden style={styles.timeline}>
          <TimeHeader viewport={viewport} x={headerSpan.x} width={headerSpan.width} />
          <TimelineBody
            viewport={viewport}
            height={metrics.bodyHeight}
            window={window}
            visibleWindow={visibleWindow}
            visibleRect={visibleRect}
            selection={selection}
            preview={preview}
            dragMotion={dragMotion}
          />
        </View>
      )}
      {!isFirstFrame && (
        <ChartAccessibility
          viewport={viewport}
          contentHeight={metrics.contentHeight}
          window={window}
          visibleRect={visibleRect}
          onOpenAnnotation={pressHandlers.onOpenAnnotation}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, pointerEvents: 'none' },
});
