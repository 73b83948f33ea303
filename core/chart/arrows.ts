import { isLinkCritical } from '@/core/schedule/predecessors';
import type { ChartScene, LayeredPath, Point, Rect, Size } from '@/types/chart.types';

import { routeArrow } from './arrowRoute';
import { getBarRect, getRowsInWindow } from './barGeometry';
import { traceVerticalAroundLabels } from './barLabels';
import { findTargetRows, listIncomingLinks, listOutgoingLinks } from './linkLookup';
import { CLIP_MARGIN } from './metrics';
import { clipCoordinate, formatPoint, LAYERS, tracePolygon } from './paths';
import { inflateRect } from './rect';

const CORNER_RADIUS = 5;
const HEAD_LENGTH = 5;
const HEAD_HALF_WIDTH = 3.75;
const STROKE_WIDTH = 1.25;
const CRITICAL_STROKE_WIDTH = 1.75;

/** Returns the links whose arrows can be inside `window`. */
function findCandidateLinks(scene: ChartScene, window: Rect): Set<number> {
  // An arrow that turns back runs along the edge of its row, so adjacent rows count too.
  const range = getRowsInWindow(scene, inflateRect(window, CRITICAL_STROKE_WIDTH));
  const linkIndices = new Set<number>();
  for (let rowIndex = range.firstRowIndex; rowIndex <= range.lastRowIndex; rowIndex++) {
    for (const linkIndex of listOutgoingLinks(scene, rowIndex)) linkIndices.add(linkIndex);
  }
  // Of any other arrow only the last segment can show, which is near the start of its successor.
  const minTargetX = window.x - scene.dayWidth - CLIP_MARGIN;
  const maxTargetX = window.x + window.width + CLIP_MARGIN;
  for (const targetRow of findTargetRows(scene, range)) {
    const { x } = getBarRect(scene, targetRow);
    if (x < minTargetX || x > maxTargetX) continue;
    for (const linkIndex of listIncomingLinks(scene, targetRow)) linkIndices.add(linkIndex);
  }
  return linkIndices;
}

function isOutsideWindow(vertices: readonly Point[], { width, height }: Size): boolean {
  return (
    vertices.every(({ y }) => y < -HEAD_LENGTH) ||
    vertices.every(({ y }) => y > height + HEAD_LENGTH) ||
    vertices.every(({ x }) => x < -HEAD_LENGTH) ||
    vertices.every(({ x }) => x > width + HEAD_LENGTH)
  );
}

function measureSegment(from: Point, to: Point): number {
  return Math.abs(to.x - from.x) + Math.abs(to.y - from.y);
}

function movePointToward(from: Point, to: Point, distance: number): Point {
  return {
    x: from.x + Math.sign(to.x - from.x) * distance,
    y: from.y + Math.sign(to.y - from.y) * distance,
  };
}

function traceSegment(from: Point, to: Point, labels: readonly Rect[]): string {
  return from.x === to.x
    ? traceVerticalAroundLabels(from, to.y, labels)
    : `L${formatPoint(to.x, to.y)}`;
}

function traceRoundedPolyline(vertices: readonly Point[], labels: readonly Rect[]): string {
  let position = vertices[0];
  let d = `M${formatPoint(position.x, position.y)}`;
  for (let index = 1; index < vertices.length - 1; index++) {
    const corner = vertices[index];
    const next = vertices[index + 1];
    const radius = Math.min(
      CORNER_RADIUS,
      measureSegment(position, corner),
      measureSegment(corner, next) / 2,
    );
    d += traceSegment(position, movePointToward(corner, position, radius), labels);
    position = movePointToward(corner, next, radius);
    d += `Q${formatPoint(corner.x, corner.y)} ${formatPoint(position.x, position.y)}`;
  }
  return d + traceSegment(position, vertices[vertices.length - 1], labels);
}

/** Returns the arrows inside `window`, relative to it. Lines are interrupted behind `labels`. */
export function buildArrowPaths(
  scene: ChartScene,
  window: Rect,
  labels: readonly Rect[],
): LayeredPath[] {
  const paths: LayeredPath[] = [];
  for (const linkIndex of findCandidateLinks(scene, window)) {
    const vertices = routeArrow(scene, linkIndex).map(({ x, y }) => ({
      x: clipCoordinate(x - window.x, window.width),
      y: clipCoordinate(y - window.y, window.height),
    }));
    if (isOutsideWindow(vertices, window)) continue;

    const tip = vertices[vertices.length - 1];
    const headBase = movePointToward(tip, vertices[vertices.length - 2], HEAD_LENGTH);
    const isCritical = scene.showCriticalPath && isLinkCritical(scene.schedule, linkIndex);
    const layer = isCritical ? LAYERS.criticalArrow : LAYERS.arrow;
    const color = isCritical ? scene.colors.statusError : scene.colors.linkLine;
    paths.push({
      layer,
      d: traceRoundedPolyline([...vertices.slice(0, -1), headBase], labels),
      fill: 'none',
      stroke: color,
      strokeWidth: isCritical ? CRITICAL_STROKE_WIDTH : STROKE_WIDTH,
    });
    if (isOutsideWindow([tip], window)) continue;
    const head = tracePolygon([
      [tip.x, tip.y],
      [tip.x - HEAD_HALF_WIDTH, headBase.y],
      [tip.x + HEAD_HALF_WIDTH, headBase.y],
    ]);
    paths.push({ layer, d: head, fill: color });
  }
  return paths;
}
