import { Orientation, printAsync, printToFileAsync } from 'expo-print';

import type { PrintingService } from '@/types/export.types';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE;
}

export const printingService: PrintingService = {
  renderPdf: async ({ html, pageWidth, pageHeight }) => {
    const { uri } = await printToFileAsync({
      html,
      width: pageWidth,
      height: pageHeight,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
    return uri;
  },
  printPdf: async (uri, orientation) => {
    try {
      await printAsync({ uri, orientation: Orientation[orientation] });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
