import { getPdfServerPort } from '@/dev/ports';
import type { PrintingService } from '@/types/export.types';

const PRINT_FRAME_ID = 'print-frame';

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
  printPdf: (uri) => {
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.src = uri;
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
    return Promise.resolve();
  },
};
