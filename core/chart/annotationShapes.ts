import { clamp } from '@/core/math';
import type { AnnotationLayout, ChartText, Drawing, Point, Rect } from '@/types/chart.types';

import { getPointerTip, measureAnnotation, toRelativeLayout } from './annotationLayout';
import { getReadableTextColor } from './colors';
import { formatPoint, SHADOW_OFFSET, SHADOW_STYLE, traceRoundedRect } from './paths';
import { getCenter } from './rect';
import { getLineHeight } from './text';

const CALLOUT_RADIUS = 8;
/** 0.55 gives an ellipse. A fuller curve leaves more space for text. */
const BALLOON_CONTROL_RATIO = 0.68;
const BORDER_WIDTH = 1.25;
const POINTER_HALF_WIDTH = 8;
/** The sideways offset of the middle of the pointer. */
const POINTER_CURVATURES = { callout: 0, balloon: 9 };

/** Returns a clockwise oval. */
function traceBalloon(box: Rect): string {
  const center = getCenter(box);
  const formatOffset = (x: number, y: number): string =>
    formatPoint(center.x + (x * box.width) / 2, center.y + (y * box.height) / 2);
  const control = BALLOON_CONTROL_RATIO;
  return (
    `M${formatOffset(-1, 0)}` +
    `C${formatOffset(-1, -control)} ${formatOffset(-control, -1)} ${formatOffset(0, -1)}` +
    `C${formatOffset(control, -1)} ${formatOffset(1, -control)} ${formatOffset(1, 0)}` +
    `C${formatOffset(1, control)} ${formatOffset(control, 1)} ${formatOffset(0, 1)}` +
    `C${formatOffset(-control, 1)} ${formatOffset(-1, control)} ${formatOffset(-1, 0)}Z`
  );
}

/** Returns a wedge from inside `box` to `tip`. It runs clockwise, so its fill joins the body's. */
function tracePointer(box: Rect, tip: Point, curvature: number): string {
  const inset = Math.min(box.width, box.height) / 2;
  const base = {
    x: clamp((getCenter(box).x + tip.x) / 2, box.x + inset, box.x + box.width - inset),
    y: clamp(tip.y, box.y + inset, box.y + box.height - inset),
  };
  const length = Math.hypot(tip.x - base.x, tip.y - base.y);
  if (length <= inset) return '';
  // The wedge is widened so that it has about the same width wherever it leaves the body.
  const halfWidth = Math.min((POINTER_HALF_WIDTH * length) / (length - inset), inset * 0.75);
  const formatOffset = (along: number, across: number): string =>
    formatPoint(
      base.x + ((tip.x - base.x) * along + (tip.y - base.y) * across) / length,
      base.y + ((tip.y - base.y) * along - (tip.x - base.x) * across) / length,
    );
  const middle = (inset + length) / 2;
  const middleHalfWidth = halfWidth * (1 - middle / length);
  return (
    `M${formatOffset(0, halfWidth)}` +
    `Q${formatOffset(middle, curvature + middleHalfWidth)} ${formatOffset(length, 0)}` +
    `Q${formatOffset(middle, curvature - middleHalfWidth)} ${formatOffset(0, -halfWidth)}Z`
  );
}

function traceAnnotation(layout: AnnotationLayout): string {
  const {
    annotation: { kind },
    box,
  } = layout;
  const body = kind === 'balloon' ? traceBalloon(box) : traceRoundedRect(box, CALLOUT_RADIUS);
  return body + tracePointer(box, getPointerTip(layout), POINTER_CURVATURES[kind]);
}

function layOutLines({ annotation, box }: AnnotationLayout): ChartText[] {
  const { font, lines, textWidth } = measureAnnotation(annotation);
  const lineHeight = getLineHeight(font.fontSize);
  const top = box.y + (box.height - lines.length * lineHeight) / 2;
  const color = getReadableTextColor(annotation.fill);
  return lines.map((text, lineIndex) => ({
    ...font,
    text,
    x: box.x + (box.width - textWidth) / 2,
    y: top + lineIndex * lineHeight,
    width: textWidth,
    height: lineHeight,
    alignment: annotation.kind === 'balloon' ? 'center' : 'left',
    color,
  }));
}

/** Returns the shadow, border, fill and text lines, in the coordinates of `layout`. */
export function drawAnnotation(layout: AnnotationLayout): Drawing {
  const { fill, border, shadow } = layout.annotation;
  const d = traceAnnotation(layout);
  const shadowLayout = toRelativeLayout(layout, { x: -SHADOW_OFFSET.x, y: -SHADOW_OFFSET.y - 1 });
  return {
    paths: [
      ...(shadow ? [{ d: traceAnnotation(shadowLayout), ...SHADOW_STYLE }] : []),
      // The fill covers the inner half of the stroke and the edges where body and pointer overlap.
      { d, fill: 'none', stroke: border, strokeWidth: 2 * BORDER_WIDTH },
      { d, fill },
    ],
    texts: layOutLines(layout),
  };
}
