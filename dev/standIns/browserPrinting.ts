import { getPdfServerPort } from '@/dev/ports';
import type { PrintingService } from '@/types/export.types';

/** A page cannot make a vector PDF itself, so `dev/scripts/pdfServer.ts` renders it. */
export const browserPrinting: PrintingService = {
  renderPdf: async (request) => {
    const response = await fetch(`http://127.0.0.1:${getPdfServerPort(Number(location.port))}/`, {
      method: 'POST',
      body: JSON.stringify(request),
    });
    if (!response.ok) throw new Error(`The PDF server responded with status ${response.status}.`);
    return new Uint8Array(await response.arrayBuffer());
  },
  // Opens the browser's PDF viewer: `print()` on a PDF iframe crashes the tab in headless Chromium.
  printPdf: (uri) =>
    window.open(uri)
      ? Promise.resolve()
      : Promise.reject(new Error(`The browser blocked window.open for ${uri}.`)),
};
