import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';

import { listAnnotationLayouts } from '@/core/chart/annotationLayout';
import { HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { getDaysInSpan } from '@/core/chart/timeScale';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { offsetPosition, type Viewport } from '@/hooks/canvas/useViewport';
import type { ViewportMetrics } from '@/types/canvas.types';
import type { Rect } from '@/types/chart.types';

import { getAdjustableProps } from './adjustableProps';
import { RowLayer } from './ScrollLayers';

interface ChartAccessibilityProps {
  readonly viewport: Viewport;
  readonly metrics: ViewportMetrics;
  readonly window: Rect;
  readonly visibleRect: Rect;
  readonly onOpenAnnotation: (annotationId: string) => void;
}

const ACTIVATE_ACTIONS = [{ name: 'activate' }];
const SCROLL_BAR_WIDTH = 24;

/**
 * Invisible elements for screen readers: two that scroll by a page, and one per annotation. An
 * annotation's element spans the timeline, so it is reachable at any horizontal position.
 */
export function ChartAccessibility({
  viewport,
  metrics,
  window,
  visibleRect: { x, y, width, height },
  onOpenAnnotation,
}: ChartAccessibilityProps): ReactNode {
  const { scene } = useChartScenes();
  const { t } = useTranslation();
  const rowCount = scene.rows.items.length;
  const firstRowNumber = Math.min(Math.floor(y / ROW_HEIGHT) + 1, rowCount);
  const annotationLayouts = listAnnotationLayouts(scene).filter(
    ({ box }) => box.y + box.height > window.y && box.y < window.y + window.height,
  );
  const dateProps = getAdjustableProps({
    label: t('chart.visibleDates'),
    valueText: scene.formatter.formatDateRange(getDaysInSpan(scene, { x, width })),
    onAdjust: (direction) => scheduleOnUI(offsetPosition, viewport, direction * width, 0),
  });
  const rowProps = getAdjustableProps({
    label: t('chart.visibleRows'),
    valueText: t('chart.rowPosition', { row: firstRowNumber, total: rowCount }),
    onAdjust: (direction) => scheduleOnUI(offsetPosition, viewport, 0, direction * height),
  });

  return (
    <View style={[styles.overlay, { width: Math.max(width, SCROLL_BAR_WIDTH) }]}>
      {width > 0 && <View {...dateProps} style={styles.header} />}
      <View style={styles.body}>
        {annotationLayouts.length > 0 && (
          <RowLayer viewport={viewport} height={metrics.contentHeight}>
            {annotationLayouts.map(({ annotation: { id, text }, box }) => (
              <View
                key={id}
                accessible
                role="button"
                aria-label={text}
                accessibilityActions={ACTIVATE_ACTIONS}
                onAccessibilityAction={() => onOpenAnnotation(id)}
                onAccessibilityTap={() => onOpenAnnotation(id)}
                style={[styles.annotation, { top: box.y, height: box.height }]}
              />
            ))}
          </RowLayer>
        )}
        <View {...rowProps} style={styles.scrollBar} />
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
