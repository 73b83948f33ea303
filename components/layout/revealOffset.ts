/** A vertical interval in the coordinates of a scroll view's content. */
interface ScrollSpan {
  readonly top: number;
  readonly height: number;
}

/**
 * Returns the scroll offset nearest to `viewport.top` that shows `field` with `margin` around it.
 * A field taller than the viewport is aligned at its top.
 */
export function computeRevealOffset(
  viewport: ScrollSpan,
  field: ScrollSpan,
  margin: number,
): number {
  const minOffset = field.top + field.height + margin - viewport.height;
  const maxOffset = field.top - margin;
  return Math.max(0, Math.min(Math.max(viewport.top, minOffset), maxOffset));
}
