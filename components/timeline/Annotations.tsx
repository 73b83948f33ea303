import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import {
  computeAnnotationLayout,
  findAnnotationLayouts,
  getAnnotationBounds,
  toRelativeLayout,
} from '@/core/chart/annotationLayout';
import { drawAnnotation } from '@/core/chart/annotationShapes';
import { inflateRect } from '@/core/chart/rect';
import { splitIntoTiles } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { Rect } from '@/types/chart.types';
import type { Annotation } from '@/types/project.types';

import { RING_WIDTH } from './BarOutline';
import { ChartLabel } from './ChartLabel';
import { PathSurface } from './PathSurface';
import { getRectStyle } from './rectStyle';

interface AnnotationsProps {
  readonly window: Rect;
  readonly selectedId: string | null;
  /** Drawn instead of the project's annotation with the same id. */
  readonly draggedAnnotation: Annotation | null;
}

interface AnnotationShapeProps {
  readonly window: Rect;
  readonly annotation: Annotation;
  readonly isSelected: boolean;
}

const RING_MARGIN = 5;
const HANDLE_SIZE = 16;

function AnnotationShape({ window, annotation, isSelected }: AnnotationShapeProps): ReactNode {
  const { scene } = useChartScenes();
  const styles = useThemedStyles(createStyles);
  const layout = computeAnnotationLayout(scene, annotation);
  if (layout === null) return null;
  const { box } = layout;
  return (
    <>
      {splitIntoTiles(getAnnotationBounds(layout), window).map((tile, index) => (
        <PathSurface
          key={index}
          paths={drawAnnotation(toRelativeLayout(layout, tile)).paths}
          {...tile}
        />
      ))}
      {drawAnnotation(layout).texts.map((line, index) => (
        <ChartLabel key={index} label={line} />
      ))}
      {isSelected && (
        <>
          <View style={[getRectStyle(inflateRect(box, RING_MARGIN)), styles.ring]} />
          <View
            testID="annotation-handle"
            style={[styles.handle, { left: box.x + box.width, top: box.y + box.height }]}
          />
        </>
      )}
    </>
  );
}

export function Annotations({
  window,
  selectedId,
  draggedAnnotation,
}: AnnotationsProps): ReactNode {
  const { scene } = useChartScenes();
  const annotations = findAnnotationLayouts(scene, window)
    .map(({ annotation }) => annotation)
    .filter(({ id }) => id !== draggedAnnotation?.id)
    .concat(draggedAnnotation ?? []);
  return (
    <>
      {annotations.map((annotation) => (
        <AnnotationShape
          key={annotation.id}
          window={window}
          annotation={annotation}
          isSelected={annotation.id === selectedId}
        />
      ))}
    </>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  ring: {
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.field,
    borderColor: colors.actionForeground,
  },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.full,
    borderColor: colors.actionForeground,
    backgroundColor: colors.surface,
  },
}));
