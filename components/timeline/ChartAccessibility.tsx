import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { listAnnotationLayouts } from '@/core/chart/annotationLayout';
import { HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { getDaysInSpan } from '@/core/chart/timeScale';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { useChartWindow } from '@/hooks/canvas/useChartWindow';
import { offsetPosition, type Viewport } from '@/hooks/canvas/useViewport';
import type { ViewportMetrics } from '@/types/canvas.types';
import { getAdjustableProps, listStandardActions } from '@/utils/accessibilityActions';

import { RowLayer } from './ScrollLayers';

interface ScrollControlProps {
  readonly viewport: Viewport;
}

interface AnnotationButtonsProps {
  readonly viewport: Viewport;
  readonly contentHeight: number;
  readonly onOpenAnnotation: (annotationId: string) => void;
}

interface ChartAccessibilityProps extends Omit<AnnotationButtonsProps, 'contentHeight'> {
  readonly metrics: ViewportMetrics;
}

const SCROLL_BAR_WIDTH = 24;

function DateScrollControl({ viewport }: ScrollControlProps): ReactNode {
  const { x: offset, width: pageLength } = useChartWindow().visibleRect;
  const { t } = useTranslation();
  const { scene } = useChartScenes();
  const dates = getDaysInSpan(scene, { x: offset, width: pageLength });
  const adjustableProps = getAdjustableProps({
    label: t('chart.visibleDates'),
    valueText: scene.formatter.formatDateRange(dates),
    onAdjust: (direction) => scheduleOnUI(offsetPosition, viewport, direction * pageLength, 0),
  });
  return <View {...adjustableProps} style={styles.header} />;
}

function RowScrollControl({ viewport }: ScrollControlProps): ReactNode {
  const { y: offset, height: pageLength } = useChartWindow().visibleRect;
  const { t } = useTranslation();
  const total = useChartScenes().scene.rows.items.length;
  const row = Math.min(Math.floor(offset / ROW_HEIGHT) + 1, total);
  const adjustableProps = getAdjustableProps({
    label: t('chart.visibleRows'),
    valueText: t('chart.rowPosition', { row, total }),
    onAdjust: (direction) => scheduleOnUI(offsetPosition, viewport, 0, direction * pageLength),
  });
  return <View {...adjustableProps} style={styles.scrollBar} />;
}

/** Each button spans the timeline, so it is reachable at any horizontal position. */
function AnnotationButtons({
  viewport,
  contentHeight,
  onOpenAnnotation,
}: AnnotationButtonsProps): ReactNode {
  const { scene } = useChartScenes();
  const { window } = useChartWindow();
  const layouts = listAnnotationLayouts(scene).filter(
    ({ box }) => box.y + box.height > window.y && box.y < window.y + window.height,
  );
  if (layouts.length === 0) return null;
  return (
    <RowLayer viewport={viewport} height={contentHeight}>
      {layouts.map(({ annotation: { id, text }, box }) => (
        <View
          key={id}
          accessible
          role="button"
          aria-label={text}
          accessibilityActions={listStandardActions('activate')}
          onAccessibilityAction={() => onOpenAnnotation(id)}
          onAccessibilityTap={() => onOpenAnnotation(id)}
          style={[styles.annotation, { top: box.y, height: box.height }]}
        />
      ))}
    </RowLayer>
  );
}

/** Invisible elements for screen readers: two that scroll by a page, and one per annotation. */
export function ChartAccessibility({
  viewport,
  metrics: { contentHeight, timelineWidth: width },
  onOpenAnnotation,
}: ChartAccessibilityProps): ReactNode {
  return (
    <View style={[styles.overlay, { width: Math.max(width, SCROLL_BAR_WIDTH) }]}>
      {width > 0 && <DateScrollControl viewport={viewport} />}
      <View style={styles.body}>
        <AnnotationButtons
          viewport={viewport}
          contentHeight={contentHeight}
          onOpenAnnotation={onOpenAnnotation}
        />
        <RowScrollControl viewport={viewport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  header: { height: HEADER_HEIGHT },
  body: {
    position: 'absolute',
    top: HEADER_HEIGHT,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
  annotation: { position: 'absolute', left: 0, right: 0 },
  scrollBar: { position: 'absolute', top: 0, right: 0, bottom: 0, width: SCROLL_BAR_WIDTH },
});
