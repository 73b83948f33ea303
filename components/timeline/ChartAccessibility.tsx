import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { listAnnotationLayouts } from '@/core/chart/annotationLayout';
import { HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { getDaysInSpan } from '@/core/chart/timeScale';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { offsetPosition, type Viewport } from '@/hooks/canvas/useViewport';
import type { Rect } from '@/types/chart.types';
import { getAdjustableProps, listStandardActions } from '@/utils/accessibilityActions';

import { RowLayer } from './ScrollLayers';

interface ScrollControlProps {
  readonly viewport: Viewport;
  /** The chart coordinate at which the viewport starts. */
  readonly offset: number;
  readonly pageLength: number;
}

interface AnnotationButtonsProps {
  readonly viewport: Viewport;
  readonly contentHeight: number;
  readonly window: Rect;
  readonly onOpenAnnotation: (annotationId: string) => void;
}

const SCROLL_BAR_WIDTH = 24;

function DateScrollControl({ viewport, offset, pageLength }: ScrollControlProps): ReactNode {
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

function RowScrollControl({ viewport, offset, pageLength }: ScrollControlProps): ReactNode {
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
  window,
  onOpenAnnotation,
}: AnnotationButtonsProps): ReactNode {
  const { scene } = useChartScenes();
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
  contentHeight,
  window,
  visibleRect: { x, y, width, height },
  onOpenAnnotation,
}: AnnotationButtonsProps & { readonly visibleRect: Rect }): ReactNode {
  return (
    <View style={[styles.overlay, { width: Math.max(width, SCROLL_BAR_WIDTH) }]}>
      {width > 0 && <DateScrollControl viewport={viewport} offset={x} pageLength={width} />}
      <View style={styles.body}>
        <AnnotationButtons
          viewport={viewport}
          contentHeight={contentHeight}
          window={window}
          onOpenAnnotation={onOpenAnnotation}
        />
        <RowScrollControl viewport={viewport} offset={y} pageLength={height} />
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
