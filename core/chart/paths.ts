import { clamp } from '@/core/math';
import type { ChartPath, LayeredPath, Point, Rect } from '@/types/chart.types';

import { CLIP_MARGIN } from './metrics';

export const LAYERS = {
  arrow: 0,
  criticalArrow: 1,
  shadow: 2,
  track: 3,
  progress: 4,
  outline: 5,
  marker: 6,
};

export const SHADOW_STYLE = { fill: '#000000', fillOpacity: 0.26 };
export const SHADOW_OFFSET: Point = { x: 2, y: 3 };

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Limits a coordinate that is relative to a window of `windowLength` to its surroundings. */
export function clipCoordinate(value: number, windowLength: number): number {
  return clamp(value, -CLIP_MARGIN, windowLength + CLIP_MARGIN);
}

/** Cuts `rect` horizontally. The result has no width if `rect` is outside the window. */
export function clipRect(rect: Rect, windowWidth: number): Rect {
  const x = clipCoordinate(rect.x, windowWidth);
  const width = clipCoordinate(rect.x + rect.width, windowWidth) - x;
  return { x, y: rect.y, width, height: rect.height };
}

export function getShadowRect(rect: Rect): Rect {
  return { ...rect, x: rect.x + SHADOW_OFFSET.x, y: rect.y + SHADOW_OFFSET.y };
}

export function traceLine(startX: number, startY: number, endX: number, endY: number): string {
  return `M${formatPoint(startX, startY)}L${formatPoint(endX, endY)}`;
}

export function tracePolygon(vertices: readonly (readonly [x: number, y: number])[]): string {
  return `M${vertices.map((vertex) => formatPoint(vertex[0], vertex[1])).join('L')}Z`;
}

export function traceRect({ x, y, width, height }: Rect): string {
  const roundedWidth = roundCoordinate(width);
  return `M${formatPoint(x, y)}h${roundedWidth}v${roundCoordinate(height)}h${-roundedWidth}Z`;
}

/** Returns a clockwise arc from the current point. */
export function traceArc(radius: number, endX: number, endY: number): string {
  return `A${formatPoint(radius, radius)} 0 0 1 ${formatPoint(endX, endY)}`;
}

/** Returns a clockwise outline. */
export function traceRoundedRect({ x, y, width, height }: Rect, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const right = x + width;
  const bottom = y + height;
  return (
    `M${formatPoint(x, y + radius)}${traceArc(radius, x + radius, y)}` +
    `H${roundCoordinate(right - radius)}${traceArc(radius, right, y + radius)}` +
    `V${roundCoordinate(bottom - radius)}${traceArc(radius, right - radius, bottom)}` +
    `H${roundCoordinate(x + radius)}${traceArc(radius, x, bottom - radius)}Z`
  );
}

/** Joins the paths that share a layer and a style, and returns the results in paint order. */
export function mergePaths(paths: readonly LayeredPath[]): ChartPath[] {
  const groupByStyle = new Map<string, { firstPath: LayeredPath; subpaths: Set<string> }>();
  for (const path of paths) {
    const styleKey = `${path.layer} ${path.fill} ${path.stroke} ${path.strokeWidth} ${path.strokeDasharray}`;
    const group = groupByStyle.get(styleKey);
    if (group) group.subpaths.add(path.d);
    else groupByStyle.set(styleKey, { firstPath: path, subpaths: new Set([path.d]) });
  }
  return Array.from(groupByStyle.values())
    .sort((first, second) => first.firstPath.layer - second.firstPath.layer)
    .map(({ firstPath, subpaths }) => ({
      d: Array.from(subpaths).join(''),
      fill: firstPath.fill,
      fillOpacity: firstPath.fillOpacity,
      stroke: firstPath.stroke,
      strokeWidth: firstPath.strokeWidth,
      strokeDasharray: firstPath.strokeDasharray,
      strokeLinecap: firstPath.strokeLinecap,
    }));
}
