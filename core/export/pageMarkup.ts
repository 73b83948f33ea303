import { findAnnotationLayouts, toRelativeLayout } from '@/core/chart/annotationLayout';
import { drawAnnotation } from '@/core/chart/annotationShapes';
import { getRowHeight } from '@/core/chart/barGeometry';
import { computeChartLayout } from '@/core/chart/chartLayout';
import { drawRowLines, drawTimeGrid, drawTodayLine } from '@/core/chart/grid';
import { HEADER_HEIGHT } from '@/core/chart/metrics';
import { traceLine, traceRect } from '@/core/chart/paths';
import { scaleProgress, type Job } from '@/core/job';
import { memoizeLatest } from '@/core/memoize';
import type { ChartPath, ChartScene, Rect } from '@/types/chart.types';
import type { ExportLayout, ExportPage } from '@/types/export.types';

import { drawPageFooter, drawPageHeading } from './pageCaptions';
import { getFrameTop, PAGE_MARGIN } from './pageMetrics';
import {
  clipMarkup,
  escapeMarkup,
  renderDrawing,
  renderSvgDocument,
  translateMarkup,
} from './svgMarkup';
import { getTableWidth } from './tableColumns';
import { drawColumnTitles, drawTableRows } from './tableDrawing';
import { drawTimeHeader } from './timeHeaderDrawing';

/** A tall image is drawn in bands of this many rows, so that no step of the job is long. */
const ROWS_PER_BAND = 64;

const HTML_HEAD =
  '<meta charset="utf-8">' +
  '<meta name="viewport" content="width=device-width, initial-scale=1">' +
  `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">` +
  '<style>' +
  '@page { margin: 0 }' +
  '@media screen { html { overflow: hidden } }' +
  'body { margin: 0; background: #fff }' +
  'body > svg { display: block; width: 100%; height: auto }' +
  'body > svg + svg { break-before: page }' +
  '</style>';

// Pages that are fitted to the width share their dates, which can span centuries.
const renderTimeHeader = memoizeLatest((scene: ChartScene, x: number, width: number) =>
  renderDrawing(drawTimeHeader(scene, { x, width })),
);
const renderTimeGrid = memoizeLatest(
  (scene: ChartScene, x: number, width: number, height: number) =>
    renderDrawing({ paths: drawTimeGrid(scene, { x, y: 0, width, height }) }),
);

/** Returns the table rows and the timeline of `band`, each relative to the top of the page body. */
function renderBand(
  scene: ChartScene,
  { columns, window }: ExportPage,
  band: Rect,
): { table: string; timeline: string } {
  const { rows, paths, texts } = computeChartLayout(scene, band);
  const origin = { x: 0, y: band.y - window.y };
  const tableLines = drawRowLines(scene, { ...band, width: getTableWidth(columns) });
  const table =
    renderDrawing({ paths: tableLines }) + renderDrawing(drawTableRows(scene, columns, rows));
  const shapes = renderDrawing({
    paths: [...drawRowLines(scene, band), ...drawTodayLine(scene, band, texts), ...paths],
  });
  return {
    table: translateMarkup(origin, table),
    // A label above an arrow can extend past its band, so only the shapes are clipped.
    timeline:
      clipMarkup({ ...band, ...origin }, shapes) +
      translateMarkup(origin, renderDrawing({ texts })),
  };
}

/** Returns everything below the header, relative to the corner of the frame. */
function* renderBody(scene: ChartScene, page: ExportPage): Job<string> {
  const { window } = page;
  const bandHeight = ROWS_PER_BAND * getRowHeight(scene);
  const tableParts: string[] = [];
  const timelineParts: string[] = [];
  for (let offset = 0; offset < window.height; offset += bandHeight) {
    const height = Math.min(bandHeight, window.height - offset);
    const band = renderBand(scene, page, { ...window, y: window.y + offset, height });
    tableParts.push(band.table);
    timelineParts.push(band.timeline);
    yield (offset + height) / window.height;
  }
  for (const layout of findAnnotationLayouts(scene, window)) {
    timelineParts.push(renderDrawing(drawAnnotation(toRelativeLayout(layout, window))));
  }
  const table = translateMarkup({ x: 0, y: HEADER_HEIGHT }, tableParts.join(''));
  if (window.width === 0) return table;
  const grid = renderTimeGrid(scene, window.x, window.width, window.height);
  const timelineRect = { ...window, x: getTableWidth(page.columns), y: HEADER_HEIGHT };
  return table + clipMarkup(timelineRect, grid + timelineParts.join(''));
}

function renderHeader(scene: ChartScene, { columns, window }: ExportPage): string {
  const titles = renderDrawing(drawColumnTitles(scene, columns));
  if (window.width === 0) return titles;
  const rect = { x: getTableWidth(columns), y: 0, width: window.width, height: HEADER_HEIGHT };
  return titles + clipMarkup(rect, renderTimeHeader(scene, window.x, window.width));
}

function drawFrame({ colors }: ChartScene, { columns, window }: ExportPage): ChartPath {
  const tableWidth = getTableWidth(columns);
  const width = tableWidth + window.width;
  const height = HEADER_HEIGHT + window.height;
  const d =
    traceRect({ x: 0, y: 0, width, height }) +
    traceLine(0, HEADER_HEIGHT, width, HEADER_HEIGHT) +
    traceLine(tableWidth, 0, tableWidth, height);
  return { d, fill: 'none', stroke: colors.borderDefault, strokeWidth: 1.25 };
}

export function* renderPageSvg(layout: ExportLayout, pageIndex: number): Job<string> {
  const { scene, captions, pageSize } = layout;
  const page = layout.pages[pageIndex];
  const frame =
    renderHeader(scene, page) +
    (yield* renderBody(scene, page)) +
    renderDrawing({ paths: [drawFrame(scene, page)] });
  return renderSvgDocument(
    pageSize,
    captions.language,
    renderDrawing(drawPageHeading(layout)) +
      translateMarkup({ x: PAGE_MARGIN, y: getFrameTop(captions) }, frame) +
      renderDrawing(drawPageFooter(layout, pageIndex)),
  );
}

/** Returns a static HTML document that has no script and loads nothing. */
export function* renderHtml(
  layout: ExportLayout,
  pageIndices: readonly number[] = layout.pages.map((_page, pageIndex) => pageIndex),
): Job<string> {
  const svgs: string[] = [];
  const pageFraction = 1 / pageIndices.length;
  for (const pageIndex of pageIndices) {
    const fraction = svgs.length * pageFraction;
    const job = renderPageSvg(layout, pageIndex);
    svgs.push(yield* scaleProgress(job, fraction, fraction + pageFraction));
  }
  const title = escapeMarkup(layout.scene.schedule.project.title);
  return (
    `<!DOCTYPE html><html lang="${escapeMarkup(layout.captions.language)}">` +
    `<head>${HTML_HEAD}<title>${title}</title></head><body>${svgs.join('')}</body></html>`
  );
}
