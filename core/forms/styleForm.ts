import type { TaskStyle } from '@/types/project.types';

export type StyleProperty = keyof TaskStyle;

const STYLE_PROPERTIES: readonly StyleProperty[] = [
  'color',
  'fontFamily',
  'fontSize',
  'lineType',
  'shadow',
];

/** Returns the properties that still differ between `styles` once `patch` is applied to each. */
export function findMixedProperties(
  styles: readonly TaskStyle[],
  patch: Partial<TaskStyle>,
): StyleProperty[] {
  return STYLE_PROPERTIES.filter(
    (property) =>
      patch[property] === undefined &&
      styles.some((style) => style[property] !== styles[0][property]),
  );
}

export function hasStyleChanges(styles: readonly TaskStyle[], patch: Partial<TaskStyle>): boolean {
  return STYLE_PROPERTIES.some(
    (property) =>
      patch[property] !== undefined && styles.some((style) => style[property] !== patch[property]),
  );
}
