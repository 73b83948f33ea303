import { getPixelSize, layOutImage } from '@/core/export/imageLayout';
import { renderHtml, renderPageSvg } from '@/core/export/pageMarkup';
import { getPaperDimensions, layOutPdf, MAX_PAGE_COUNT } from '@/core/export/pdfLayout';
import { scaleProgress } from '@/core/progress';
import type {
  ExportSource,
  ImageEncoder,
  ImageFormat,
  PageSetup,
  PrintingService,
} from '@/types/export.types';
import { runJobAsync } from '@/utils/runJobAsync';

import type { ExportProgress } from './useCancelableExport';

/** The rest of the time is spent in the device's renderer, which reports no progress. */
const MARKUP_FRACTION = 0.8;

/** A layout makes an unknown number of passes over the rows, so its progress is indeterminate. */
function ignoreProgress({ signal }: ExportProgress): ExportProgress {
  return { signal, onProgress: () => undefined };
}

/** Resolves to the file content, or to null if `progress.signal` aborts first. */
export async function createPdfFile(
  printing: PrintingService,
  source: ExportSource,
  pageSetup: PageSetup,
  progress: ExportProgress,
): Promise<Uint8Array | null> {
  const layout = await runJobAsync(layOutPdf(source, pageSetup), ignoreProgress(progress));
  if (layout === null) return null;
  if (layout.pages.length > MAX_PAGE_COUNT) {
    throw new RangeError(`The page count exceeds MAX_PAGE_COUNT=${MAX_PAGE_COUNT}.`);
  }
  const html = await runJobAsync(scaleProgress(renderHtml(layout), 0, MARKUP_FRACTION), progress);
  if (html === null) return null;
  const { width, height } = getPaperDimensions(pageSetup);
  return printing.renderPdf({ html, pageWidth: width, pageHeight: height });
}

/** Resolves to the file content, or to null if `progress.signal` aborts first. */
export async function createImageFile(
  imageEncoder: ImageEncoder,
  source: ExportSource,
  format: ImageFormat,
  progress: ExportProgress,
): Promise<Uint8Array | null> {
  const layout = await runJobAsync(layOutImage(source), ignoreProgress(progress));
  if (layout === null) return null;
  const svg = await runJobAsync(
    scaleProgress(renderPageSvg(layout, 0), 0, MARKUP_FRACTION),
    progress,
  );
  if (svg === null) return null;
  const { width: pixelWidth, height: pixelHeight } = getPixelSize(layout.pageSize);
  return imageEncoder.encodeImage({ svg, format, pixelWidth, pixelHeight }, progress.signal);
}
