import { fromBase64 } from '@exodus/bytes/base64.js';
import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';

import type { PrintingService } from '@/types/export.types';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_CODE;
}

export const printingService: PrintingService = {
  renderPdf: async ({ html, pageWidth, pageHeight }) => {
    const { uri, base64 } = await printToFileAsync({
      html,
      width: pageWidth,
      height: pageHeight,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
      // Expo Go on Android denies access to the output file, and `exists` is then false.
      base64: true,
    });
    const outputFile = new File(uri);
    if (outputFile.exists) outputFile.delete();
    if (base64 === undefined) throw new Error(`printToFileAsync returned no base64: uri=${uri}`);
    return fromBase64(base64);
  },
  printPdf: async (uri, orientation) => {
    try {
      await printAsync({ uri, orientation: Orientation[orientation] });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
