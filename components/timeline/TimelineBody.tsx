import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { getHandleTaskId } from '@/core/view/selection';
import { listBandTops } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { useChartWindow } from '@/hooks/canvas/useChartWindow';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { useStableValue } from '@/hooks/useStableValue';
import type { DragPreview, Selection } from '@/types/canvas.types';
import type { HorizontalSpan, Rect } from '@/types/chart.types';

import { Annotations } from './Annotations';
import { BandList } from './BandList';
import { OriginalBarOutlines, DraggedBar } from './DateDragOverlay';
import { EdgeMarkerBand } from './EdgeMarkerBand';
import { LabelBand } from './LabelBand';
import { LinkDragOverlay } from './LinkDragOverlay';
import { RowLineBand } from './RowLineBand';
import { SceneBoundary } from './SceneBoundary';
import { RowLayer, TimeLayer } from './ScrollLayers';
import { RowTints, SelectionRings } from './SelectionOverlay';
import { TileBand } from './TileBand';
import { TimeGrid } from './TimeGrid';

interface ContentProps {
  readonly selection: Selection;
  readonly preview: DragPreview | null;
}

interface OverlaysProps extends ContentProps {
  readonly dragMotion: SharedValue<DragMotion | null>;
}

interface TimelineBodyProps extends OverlaysProps {
  readonly viewport: Viewport;
  readonly height: number;
}

/** Returns the horizontal part of a rectangle, which keeps its identity while the rows scroll. */
function useStableSpan({ x, width }: Rect): HorizontalSpan {
  return useStableValue({ x, width });
}

function RowBackgrounds({ selection, preview }: ContentProps): ReactNode {
  const { window } = useChartWindow();
  const rowCount = useChartScenes().scene.rows.items.length;
  return (
    <>
      <RowTints window={window} selection={selection} preview={preview} />
      {listBandTops(window).map((y, slotIndex) => (
        <RowLineBand key={slotIndex} y={y} rowCount={rowCount} />
      ))}
    </>
  );
}

function Bars({ selection, preview }: ContentProps): ReactNode {
  const { window, visibleWindow, visibleRect } = useChartWindow();
  const span = useStableSpan(window);
  const visibleTileSpan = useStableSpan(visibleWindow);
  const visibleSpan = useStableSpan(visibleRect);
  const handleTaskId = getHandleTaskId(selection);
  return (
    <>
      {preview?.type === 'dates' && <OriginalBarOutlines window={window} />}
      <BandList renderBand={(y) => <TileBand y={y} span={span} visibleSpan={visibleTileSpan} />} />
      <BandList
        renderBand={(y) => (
          <LabelBand y={y} span={span} visibleSpan={visibleSpan} handleTaskId={handleTaskId} />
        )}
      />
    </>
  );
}

function EdgeMarkers(): ReactNode {
  const { x, width } = useChartWindow().visibleRect;
  return <BandList renderBand={(y) => <EdgeMarkerBand x={x} y={y} width={width} />} />;
}

function Overlays({ selection, preview, dragMotion }: OverlaysProps): ReactNode {
  const { window } = useChartWindow();
  const isMovingBar = preview?.type === 'dates' && preview.isMove;
  return (
    <>
      <Annotations
        window={window}
        selectedId={selection.selectedAnnotationId}
        draggedAnnotation={preview?.type === 'annotation' ? preview.annotation : null}
      />
      {isMovingBar ? (
        <DraggedBar window={window} rowIndex={preview.rowIndex} motion={dragMotion} />
      ) : (
        <SelectionRings window={window} selection={selection} preview={preview} />
      )}
      {preview?.type === 'link' && (
        <LinkDragOverlay window={window} preview={preview} motion={dragMotion} />
      )}
    </>
  );
}

export function TimelineBody({
  viewport,
  height,
  selection,
  preview,
  dragMotion,
}: TimelineBodyProps): ReactNode {
  return (
    <View style={styles.body}>
      <SceneBoundary isUrgent={false}>
        <TimeGrid viewport={viewport} height={height} />
      </SceneBoundary>
      <RowLayer viewport={viewport}>
        <RowBackgrounds selection={selection} preview={preview} />
        <TimeLayer viewport={viewport}>
          <Bars selection={selection} preview={preview} />
        </TimeLayer>
        <EdgeMarkers />
        <TimeLayer viewport={viewport}>
          <Overlays selection={selection} preview={preview} dragMotion={dragMotion} />
        </TimeLayer>
      </RowLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: 'hidden' },
});
