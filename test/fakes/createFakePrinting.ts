import type { PageOrientation, PdfRequest, PrintingService } from '@/types/export.types';

export const FAKE_PDF_BYTES = new TextEncoder().encode('%PDF');

export interface FakePrinting extends PrintingService {
  readonly pdfRequests: PdfRequest[];
  readonly printJobs: { uri: string; orientation: PageOrientation }[];
}

export function createFakePrinting(): FakePrinting {
  const pdfRequests: FakePrinting['pdfRequests'] = [];
  const printJobs: FakePrinting['printJobs'] = [];
  return {
    pdfRequests,
    printJobs,
    renderPdf: (request) => {
      pdfRequests.push(request);
      return Promise.resolve(FAKE_PDF_BYTES);
    },
    printPdf: (uri, orientation) => {
      printJobs.push({ uri, orientation });
      return Promise.resolve();
    },
  };
}
