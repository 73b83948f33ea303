import { listAnnotationLayouts } from '@/core/chart/annotationLayout';
import { getRowHeight, getRowsInWindow } from '@/core/chart/barGeometry';
import { COMPACT_FONT_SIZE, HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import type { Job } from '@/core/job';
import { clamp } from '@/core/math';
import type { ChartScene, HorizontalSpan, Size, VerticalSpan } from '@/types/chart.types';
import type {
  ExportLayout,
  ExportPage,
  ExportSource,
  PageSetup,
  PaperSize,
} from '@/types/export.types';

import { fitDayWidth, getExportedRows, measureExportedSpan } from './exportRegion';
import { listLegendSymbols } from './legend';
import { FOOTER_HEIGHT, getFrameTop, PAGE_MARGIN } from './pageMetrics';
import { getTableWidth, measureColumns, splitColumns } from './tableColumns';

/** Holds the largest project on the smallest paper; only tiling can exceed it by much. */
export const MAX_PAGE_COUNT = 2500;
const MIN_PRINTED_FONT_SIZE = 7;

/** Portrait, in whole typographic points. */
const PAPER_DIMENSIONS: Record<PaperSize, Size> = {
  a4: { width: 595, height: 842 },
  a3: { width: 842, height: 1191 },
  letter: { width: 612, height: 792 },
};
/** A drawing of the full paper height overflows onto a blank page in both print engines. */
const USABLE_HEIGHT_RATIO = 0.95;
const MIN_ROW_HEIGHT = 30;
const MAX_NAME_FRACTION = 0.26;
const MAX_TABLE_FRACTION = 0.64;
/** Tolerates the floating-point error of a span that ends exactly on a tile edge. */
const TILE_TOLERANCE = 0.01;

export function getPaperDimensions({ paperSize, orientation }: PageSetup): Size {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  return orientation === 'portrait' ? { width, height } : { width: height, height: width };
}

/** Returns the page in chart points, scaled so that the smallest text prints at the minimum size. */
function computePageSize({ schedule: { project } }: ChartScene, pageSetup: PageSetup): Size {
  const minFontSize = [...project.tasks, ...project.annotations].reduce(
    (size, { fontSize }) => Math.min(size, fontSize),
    COMPACT_FONT_SIZE,
  );
  const scale = MIN_PRINTED_FONT_SIZE / minFontSize;
  const { width, height } = getPaperDimensions(pageSetup);
  return {
    width: Math.floor(width / scale),
    height: Math.floor((height * USABLE_HEIGHT_RATIO) / scale),
  };
}

/** Spreads a short chart over its page, and packs a long one. */
function selectRowHeight({ scene, visibleRange }: ExportSource, bodyHeight: number): number {
  const { height } = getExportedRows({ ...scene, rowHeight: MIN_ROW_HEIGHT }, visibleRange);
  return clamp(Math.floor((MIN_ROW_HEIGHT * bodyHeight) / height), MIN_ROW_HEIGHT, ROW_HEIGHT);
}

/** Splits `rows` between rows, and above an annotation that the page break would cut. */
function paginateRows(scene: ChartScene, rows: VerticalSpan, bodyHeight: number): VerticalSpan[] {
  const rowHeight = getRowHeight(scene);
  const roundDownToRow = (y: number): number => Math.floor(y / rowHeight) * rowHeight;
  const boxes = listAnnotationLayouts(scene).map(({ box }) => box);
  const bottom = rows.y + rows.height;

  function findPageEnd(top: number): number {
    const end = top + roundDownToRow(bodyHeight);
    if (end >= bottom) return bottom;
    const cutBox = boxes.find(
      ({ y, height }) => y > (top + end) / 2 && y < end && y + height > end,
    );
    return cutBox ? roundDownToRow(cutBox.y) : end;
  }

  const pageRows: VerticalSpan[] = [];
  for (let y = rows.y; y < bottom; y += pageRows[pageRows.length - 1].height) {
    pageRows.push({ y, height: findPageEnd(y) - y });
  }
  return pageRows;
}

/** Moves both edges of `tile` to day boundaries, so that no day is split between two pages. */
function alignTileToDays({ x, width }: HorizontalSpan, dayWidth: number): HorizontalSpan {
  return { x: Math.floor(x / dayWidth) * dayWidth, width: Math.floor(width / dayWidth) * dayWidth };
}

/** Returns the tiles that overlap `span`, on the grid that starts with `firstTile`. */
function listTiles(firstTile: HorizontalSpan, span: HorizontalSpan): HorizontalSpan[] {
  if (span.width === 0) return [];
  const { x, width } = firstTile;
  const firstIndex = Math.floor((span.x - x + TILE_TOLERANCE) / width);
  const endIndex = Math.ceil((span.x + span.width - x - TILE_TOLERANCE) / width);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => ({
    x: x + (firstIndex + offset) * width,
    width,
  }));
}

/**
 * Paginates a chart with at least one row. Tiles without content are omitted, and columns that do
 * not fit beside the timeline follow on their own pages. Stops soon after `MAX_PAGE_COUNT` pages.
 */
export function* layOutPdf(source: ExportSource, pageSetup: PageSetup): Job<ExportLayout> {
  const { visibleRange, captions } = source;
  const pageSize = computePageSize(source.scene, pageSetup);
  const frameWidth = pageSize.width - 2 * PAGE_MARGIN;
  const bodyHeight = pageSize.height - getFrameTop(captions) - HEADER_HEIGHT - FOOTER_HEIGHT;
  let scene: ChartScene = { ...source.scene, rowHeight: selectRowHeight(source, bodyHeight) };

  const rows = getExportedRows(scene, visibleRange);
  const rowRange = getRowsInWindow(scene, rows);
  const allColumns = yield* measureColumns(source, rowRange, frameWidth * MAX_NAME_FRACTION);
  const [columns, ...otherTables] = splitColumns(
    allColumns,
    frameWidth * MAX_TABLE_FRACTION,
    frameWidth,
  );
  const width = frameWidth - getTableWidth(columns);
  if (pageSetup.scaling === 'fit') {
    scene = { ...scene, dayWidth: yield* fitDayWidth(scene, visibleRange, width) };
  }

  const { x } = yield* measureExportedSpan(scene, visibleRange);
  const firstTile =
    pageSetup.scaling === 'tile' ? alignTileToDays({ x, width }, scene.dayWidth) : { x, width };
  const pages: ExportPage[] = [];
  for (const pageRows of paginateRows(scene, rows, bodyHeight)) {
    const span = yield* measureExportedSpan(scene, visibleRange, pageRows);
    for (const tile of listTiles(firstTile, span)) {
      pages.push({ columns, window: { ...tile, ...pageRows } });
    }
    for (const table of otherTables) {
      pages.push({ columns: table, window: { x, width: 0, ...pageRows } });
    }
    if (pages.length > MAX_PAGE_COUNT) break;
  }
  const legendSymbols = listLegendSymbols(scene, pages);
  return { scene, captions, legendSymbols, pages, pageSize, pageSetup };
}
