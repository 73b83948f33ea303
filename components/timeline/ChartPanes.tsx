import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { OutlinePane } from '@/components/outline/OutlinePane';
import type { DragMotion } from '@/hooks/canvas/useDragTracker';
import type { PressHandlers } from '@/hooks/canvas/usePressHandlers';
import type { Viewport } from '@/hooks/canvas/useViewport';
import type {
  DragPreview,
  HitTarget,
  OutlineLayout,
  Selection,
  ViewportMetrics,
} from '@/types/canvas.types';

import { AfterFirstFrame } from './AfterFirstFrame';
import { ChartAccessibility } from './ChartAccessibility';
import { ChartWindowProvider } from './ChartWindowProvider';
import { HitMapUpdater } from './HitMapUpdater';
import { SceneBoundary } from './SceneBoundary';
import { TimeHeader } from './TimeHeader';
import { TimelineBody } from './TimelineBody';

interface ChartPanesProps {
  readonly viewport: Viewport;
  readonly metrics: ViewportMetrics;
  readonly outlineLayout: OutlineLayout;
  readonly isInteractive: boolean;
  readonly selection: Selection;
  readonly preview: DragPreview | null;
  readonly dragMotion: SharedValue<DragMotion | null>;
  readonly pressedRow: SharedValue<HitTarget | null>;
  readonly pressHandlers: PressHandlers;
}

export function ChartPanes({
  viewport,
  metrics,
  outlineLayout,
  isInteractive,
  selection,
  preview,
  dragMotion,
  pressedRow,
  pressHandlers,
}: ChartPanesProps): ReactNode {
  return (
    <ChartWindowProvider viewport={viewport} metrics={metrics}>
      <OutlinePane
        viewport={viewport}
        layout={outlineLayout}
        selection={selection}
        pressedRow={pressedRow}
        pressHandlers={pressHandlers}
      />
      {metrics.timelineWidth > 0 && (
        <View aria-hidden style={styles.timeline}>
          <SceneBoundary isUrgent={false}>
            <TimeHeader viewport={viewport} />
          </SceneBoundary>
          <TimelineBody
            viewport={viewport}
            height={metrics.bodyHeight}
            selection={selection}
            preview={preview}
            dragMotion={dragMotion}
          />
        </View>
      )}
      {isInteractive && (
        <HitMapUpdater viewport={viewport} outlineLayout={outlineLayout} selection={selection} />
      )}
      <AfterFirstFrame>
        <SceneBoundary isUrgent={false}>
          <ChartAccessibility
            viewport={viewport}
            metrics={metrics}
            onOpenAnnotation={pressHandlers.onOpenAnnotation}
          />
        </SceneBoundary>
      </AfterFirstFrame>
    </ChartWindowProvider>
  );
}

const styles = StyleSheet.create({
  timeline: { flex: 1, pointerEvents: 'none' },
});
