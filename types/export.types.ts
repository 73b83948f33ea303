import type { ComponentType } from 'react';

export type ImageFormat = 'png' | 'jpeg' | 'tiff';
export type PageOrientation = 'portrait' | 'landscape';

export interface PdfRequest {
  readonly html: string;
  /** Whole points. */
  readonly pageWidth: number;
  /** Whole points. */
  readonly pageHeight: number;
}

export interface PrintingService {
  /** Returns the URI of a temporary PDF file. */
  readonly renderPdf: (request: PdfRequest) => Promise<string>;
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
