import { getRowHeight, getRowsInWindow } from '@/core/chart/barGeometry';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import type { Job } from '@/core/job';
import { clamp } from '@/core/math';
import type { Size } from '@/types/chart.types';
import type { ExportLayout, ExportSource } from '@/types/export.types';

import { fitDayWidth, getExportedRows, measureExportedSpan } from './exportRegion';
import { listLegendSymbols } from './legend';
import { FOOTER_HEIGHT, getFrameTop, PAGE_MARGIN } from './pageMetrics';
import { getTableWidth, measureColumns } from './tableColumns';

const MIN_TIMELINE_WIDTH = 840;
const MAX_TIMELINE_WIDTH = 3200;
const MAX_NAME_WIDTH = 420;

const PREFERRED_PIXEL_RATIO = 2;
/** Below this ratio, body text is less than 8 pixels high. */
const MIN_READABLE_PIXEL_RATIO = 0.65;
// The canvas limits of older iOS versions.
const MAX_PIXEL_COUNT = 16_000_000;
const MAX_SIDE_PIXELS = 16_384;

/** Lays out a chart with at least one row as one page, as near the editor's zoom as is practical. */
export function* layOutImage(source: ExportSource): Job<ExportLayout> {
  const { visibleRange, captions } = source;
  let { scene } = source;
  let span = yield* measureExportedSpan(scene, visibleRange);
  const width = clamp(span.width, MIN_TIMELINE_WIDTH, MAX_TIMELINE_WIDTH);
  if (width !== span.width) {
    scene = { ...scene, dayWidth: yield* fitDayWidth(scene, visibleRange, width) };
    span = yield* measureExportedSpan(scene, visibleRange);
  }

  const rows = getExportedRows(scene, visibleRange);
  const columns = yield* measureColumns(source, getRowsInWindow(scene, rows), MAX_NAME_WIDTH);
  const window = { x: span.x, width: Math.round(Math.max(width, span.width)), ...rows };
  const pages = [{ columns, window }];
  const pageSize = {
    width: getTableWidth(columns) + window.width + 2 * PAGE_MARGIN,
    height: getFrameTop(captions) + HEADER_HEIGHT + rows.height + FOOTER_HEIGHT + PAGE_MARGIN,
  };
  const legendSymbols = listLegendSymbols(scene, pages);
  return { scene, captions, legendSymbols, pages, pageSize, pageSetup: null };
}

function getPixelRatio({ width, height }: Size): number {
  return Math.min(
    PREFERRED_PIXEL_RATIO,
    Math.sqrt(MAX_PIXEL_COUNT / (width * height)),
    MAX_SIDE_PIXELS / Math.max(width, height),
  );
}

export function getPixelSize(pageSize: Size): Size {
  const pixelRatio = getPixelRatio(pageSize);
  return {
    width: Math.floor(pageSize.width * pixelRatio),
    height: Math.floor(pageSize.height * pixelRatio),
  };
}

export function isImageReadable(pageSize: Size): boolean {
  return getPixelRatio(pageSize) >= MIN_READABLE_PIXEL_RATIO;
}

/** Returns the layout without the rows below the first `maxRowCount`. */
export function cropImageLayout(layout: ExportLayout, maxRowCount: number): ExportLayout {
  const {
    pageSize,
    pages: [{ columns, window }],
  } = layout;
  const height = Math.min(window.height, maxRowCount * getRowHeight(layout.scene));
  return {
    ...layout,
    pages: [{ columns, window: { ...window, height } }],
    pageSize: { ...pageSize, height: pageSize.height - window.height + height },
  };
}
