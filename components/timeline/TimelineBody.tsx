import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getHandleTaskId } from '@/core/gestures/selection';
import { listBandTops } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { useStableValue } from '@/hooks/useStableValue';
import type { DragPreview, Selection } from '@/types/canvas.types';
import type { HorizontalSpan, Rect } from '@/types/chart.types';

import { Annotations } from './Annotations';
import { BandList } from './BandList';
import { DragGhosts, LiftedBar } from './DateDragOverlay';
import { EdgeMarkerBand } from './EdgeMarkerBand';
import { LabelBand } from './LabelBand';
import { LinkDragOverlay } from './LinkDragOverlay';
import { RowLineBand } from './RowLineBand';
import { RowLayer, TimeLayer } from './ScrollLayers';
import { RowTints, SelectionRings } from './SelectionOverlay';
import { TileBand } from './TileBand';
import { TimeGrid } from './TimeGrid';

interface TimelineBodyProps {
  readonly viewport: Viewport;
  readonly height: number;
  readonly window: Rect;
  readonly visibleWindow: Rect;
  readonly visibleRect: Rect;
  readonly selection: Selection;
  readonly preview: DragPreview | null;
  readonly dragMotion: SharedValue<DragMotion | null>;
}

/** Returns the horizontal part of a rectangle, which keeps its identity while the rows scroll. */
function useStableSpan({ x, width }: Rect): HorizontalSpan {
  return useStableValue({ x, width });
}

export function TimelineBody({
  viewport,
  height,
  window,
  visibleWindow,
  visibleRect,
  selection,
  preview,
  dragMotion,
}: TimelineBodyProps): ReactNode {
  const { scene } = useChartScenes();
  const mountedSpan = useStableSpan(window);
  const visibleTileSpan = useStableSpan(visibleWindow);
  const visibleSpan = useStableSpan(visibleRect);
  const handleTaskId = getHandleTaskId(selection);
  const isMovingBar = preview?.type === 'dates' && preview.isMove;
  return (
    <View style={styles.body}>
      <TimeGrid viewport={viewport} x={window.x} width={window.width} height={height} />
      <RowLayer viewport={viewport}>
        <RowTints window={window} selection={selection} preview={preview} />
        {listBandTops(window).map((y, slotIndex) => (
          <RowLineBand key={slotIndex} y={y} rowCount={scene.rows.items.length} />
        ))}
        <TimeLayer viewport={viewport}>
          {preview?.type === 'dates' && <DragGhosts window={window} />}
          <BandList
            window={window}
            visibleWindow={visibleWindow}
            renderBand={(y) => <TileBand y={y} span={mountedSpan} visibleSpan={visibleTileSpan} />}
          />
          <BandList
            window={window}
            visibleWindow={visibleWindow}
            renderBand={(y) => (
              <LabelBand
                y={y}
                span={mountedSpan}
                visibleSpan={visibleSpan}
                handleTaskId={handleTaskId}
              />
            )}
          />
        </TimeLayer>
        <BandList
          window={window}
          visibleWindow={visibleWindow}
          renderBand={(y) => <EdgeMarkerBand y={y} {...visibleSpan} />}
        />
        <TimeLayer viewport={viewport}>
          <Annotations
            window={window}
            selectedId={selection.selectedAnnotationId}
            draggedAnnotation={preview?.type === 'annotation' ? preview.annotation : null}
          />
          {isMovingBar ? (
            <LiftedBar window={window} rowIndex={preview.rowIndex} motion={dragMotion} />
          ) : (
            <SelectionRings window={window} selection={selection} preview={preview} />
          )}
          {preview?.type === 'link' && (
            <LinkDragOverlay window={window} preview={preview} motion={dragMotion} />
          )}
        </TimeLayer>
      </RowLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
});
