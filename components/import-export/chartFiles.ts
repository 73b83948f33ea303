import { getPixelSize, layOutImage } from '@/core/export/imageLayout';
import { renderHtml, renderPageSvg } from '@/core/export/pageMarkup';
import { getPaperDimensions, layOutPdf, MAX_PAGE_COUNT } from '@/core/export/pdfLayout';
import { scaleProgress } from '@/core/job';
import type {
  ExportSource,
  ImageEncoder,
  ImageFormat,
  PageSetup,
  PrintingService,
} from '@/types/export.types';
import { runJobAsync, type JobOptions } from '@/utils/runJobAsync';

/**
 * Only the markup reports progress: the layout makes an unknown number of passes over the rows, and
 * the device's renderer, which takes the rest of the time, reports none.
 */
const MARKUP_FRACTION = 0.8;

/** Resolves to the file content, or to null if `signal` aborts first. */
export async function createPdfFile(
  printing: PrintingService,
  source: ExportSource,
  pageSetup: PageSetup,
  { signal, onProgress }: JobOptions,
): Promise<Uint8Array | null> {
  const layout = await runJobAsync(layOutPdf(source, pageSetup), { signal });
  if (layout === null) return null;
  if (layout.pages.length > MAX_PAGE_COUNT) {
    throw new RangeError(`The page count exceeds MAX_PAGE_COUNT=${MAX_PAGE_COUNT}.`);
  }
  const html = await runJobAsync(scaleProgress(renderHtml(layout), 0, MARKUP_FRACTION), {
    signal,
    onProgress,
  });
  if (html === null) return null;
  const { width, height } = getPaperDimensions(pageSetup);
  return printing.renderPdf({ html, pageWidth: width, pageHeight: height });
}

/** Resolves to the file content, or to null if `signal` aborts first. */
export async function createImageFile(
  imageEncoder: ImageEncoder,
  source: ExportSource,
  format: ImageFormat,
  { signal, onProgress }: JobOptions,
): Promise<Uint8Array | null> {
  const layout = await runJobAsync(layOutImage(source), { signal });
  if (layout === null) return null;
  const svg = await runJobAsync(scaleProgress(renderPageSvg(layout, 0), 0, MARKUP_FRACTION), {
    signal,
    onProgress,
  });
  if (svg === null) return null;
  const { width: pixelWidth, height: pixelHeight } = getPixelSize(layout.pageSize);
  return imageEncoder.encodeImage({ svg, format, pixelWidth, pixelHeight }, signal);
}
