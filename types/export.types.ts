import type { ComponentType } from 'react';

import type { ChartScene, Rect, Size } from './chart.types';
import type { TaskField } from './project.types';
import type { TaskStatus } from './schedule.types';
import type { VisibleRange } from './view.types';

export const CHART_FORMATS = ['pdf', 'png', 'jpeg', 'tiff'] as const;
export const PAPER_SIZES = ['a4', 'a3', 'letter'] as const;
export const PAGE_ORIENTATIONS = ['landscape', 'portrait'] as const;
export const PAGE_SCALINGS = ['fit', 'tile'] as const;

export type ChartFormat = (typeof CHART_FORMATS)[number];
export type ImageFormat = Exclude<ChartFormat, 'pdf'>;
export type ListFormat = 'csv' | 'text' | 'clipboard' | 'projectFile' | 'mspdi';
export type ExportFormat = ChartFormat | ListFormat;
export type PaperSize = (typeof PAPER_SIZES)[number];
export type PageOrientation = (typeof PAGE_ORIENTATIONS)[number];
/** `fit` scales the timeline to one page width; `tile` keeps the editor's day width. */
export type PageScaling = (typeof PAGE_SCALINGS)[number];
export type LegendSymbol = TaskStatus | 'criticalPath' | 'baseline' | 'deadline' | 'today';

export interface PageSetup {
  readonly paperSize: PaperSize;
  readonly orientation: PageOrientation;
  readonly scaling: PageScaling;
}

/** The translated text of an exported chart. */
export interface ExportCaptions {
  /** A BCP 47 tag, which selects the glyph variants of Chinese and Japanese. */
  readonly language: string;
  readonly summary: string;
  /** Null without a baseline. */
  readonly variance: { readonly text: string; readonly isLate: boolean } | null;
  /** Null without an active filter. */
  readonly filter: string | null;
  readonly getColumnTitle: (field: TaskField) => string;
  readonly getLegendLabel: (symbol: LegendSymbol) => string;
  readonly formatPageNumber: (pageNumber: number, pageCount: number) => string;
}

export interface ExportSource {
  readonly scene: ChartScene;
  /** Null exports the whole chart. */
  readonly visibleRange: VisibleRange | null;
  readonly captions: ExportCaptions;
}

export interface TableColumn {
  readonly field: TaskField;
  readonly title: string;
  readonly width: number;
}

export interface ExportPage {
  readonly columns: readonly TableColumn[];
  /** The part of the chart beside the columns. It has no width on a page of further columns. */
  readonly window: Rect;
}

/** The pagination of a chart. All lengths are in chart points, which the output scales. */
export interface ExportLayout {
  readonly scene: ChartScene;
  readonly captions: ExportCaptions;
  readonly legendSymbols: readonly LegendSymbol[];
  readonly pages: readonly ExportPage[];
  readonly pageSize: Size;
  /** Null for an image, which is one page of any size. */
  readonly pageSetup: PageSetup | null;
}

export interface PdfRequest {
  readonly html: string;
  /** Whole points. */
  readonly pageWidth: number;
  /** Whole points. */
  readonly pageHeight: number;
}

export interface PrintingService {
  readonly renderPdf: (request: PdfRequest) => Promise<Uint8Array>;
  /** Opens the print dialog. Resolves on cancellation too. */
  readonly printPdf: (uri: string, orientation: PageOrientation) => Promise<void>;
}

export interface ImageRequest {
  readonly svg: string;
  readonly format: ImageFormat;
  readonly pixelWidth: number;
  readonly pixelHeight: number;
}

export interface ImageEncoder {
  /** An invisible view that must be mounted while `encodeImage` runs. */
  readonly Host: ComponentType;
  readonly encodeImage: (request: ImageRequest, signal: AbortSignal) => Promise<Uint8Array>;
}

export interface HtmlPreviewProps {
  readonly html: string;
  readonly accessibilityLabel: string;
}

/** An invisible browser view that runs the page from `buildRasterPage`. */
export interface RasterViewProps {
  readonly html: string;
  /** Receives each argument of `window.ReactNativeWebView.postMessage`. */
  readonly onMessage: (message: string) => void;
  readonly onFailure: (reason: string) => void;
}
