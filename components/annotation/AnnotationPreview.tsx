import type { ReactNode } from 'react';

import { DrawingPreview } from '@/components/style/DrawingPreview';
import {
  getAnnotationBounds,
  measureAnnotation,
  toRelativeLayout,
} from '@/core/chart/annotationLayout';
import { drawAnnotation } from '@/core/chart/annotationShapes';
import type { Annotation } from '@/types/project.types';

const PREVIEW_HEIGHT = 84;

export function AnnotationPreview({ annotation }: { readonly annotation: Annotation }): ReactNode {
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
