import type { ReactNode } from 'react';

import { DrawingPreview } from '@/components/style/DrawingPreview';
import {
  getAnnotationBounds,
  measureAnnotation,
  toRelativeLayout,
} from '@/core/chart/annotationLayout';
import { drawAnnotation } from '@/core/chart/annotationShapes';
import { truncateAnnotation } from '@/core/forms/annotationForm';
import type { Annotation } from '@/types/project.types';

const PREVIEW_HEIGHT = 84;
const MAX_LINE_COUNT = 4;

export function AnnotationPreview(props: { readonly annotation: Annotation }): ReactNode {
  const annotation = truncateAnnotation(props.annotation, MAX_LINE_COUNT);
  const box = { x: 0, y: 0, ...measureAnnotation(annotation).boxSize };
  const layout = { annotation, box, anchorBar: null };
  const bounds = getAnnotationBounds(layout);
  return (
    <DrawingPreview
      drawing={drawAnnotation(toRelativeLayout(layout, bounds))}
      size={{ width: bounds.width, height: bounds.height }}
      height={PREVIEW_HEIGHT}
    />
  );
}
