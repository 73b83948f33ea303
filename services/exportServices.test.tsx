import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { WebView } from 'react-native-webview';

import type { RasterMessage } from '@/core/export/rasterPage';
import { RASTER_TIMEOUT_MS } from '@/utils/createImageEncoder';

import { HtmlPreview } from './htmlPreview.service';
import { imageEncoderService } from './imageEncoder.service';
import { printingService } from './printing.service';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(),
}));

const PDF_URI = 'file:///cache/Print/1.pdf';

function getWebView() {
  return screen.UNSAFE_getByType(WebView);
}

describe('printing', () => {
  function renderPdf(outputUri = PDF_URI) {
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: outputUri, base64: 'AQID', numberOfPages: 1 });
    return printingService.renderPdf({ html: '<p>', pageWidth: 842, pageHeight: 595 });
  }

  test('returns the PDF when its output file is not accessible', async () => {
    expect(await renderPdf()).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('deletes an accessible output file', async () => {
    const outputFile = new File(Paths.cache, 'output.pdf');
    outputFile.write('%PDF');

    await renderPdf(outputFile.uri);

    expect(outputFile.exists).toBe(false);
  });

  test('renders at the page size without margins', async () => {
    await renderPdf();

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>',
      width: 842,
      height: 595,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
      base64: true,
    });
  });

  test('resolves when the print dialog is canceled', async () => {
    const error = Object.assign(new Error('Printing did not complete'), {
      code: 'ERR_PRINT_INCOMPLETE',
    });
    jest.mocked(printAsync).mockRejectedValue(error);

    await expect(printingService.printPdf(PDF_URI, 'landscape')).resolves.toBeUndefined();
  });

  test('rejects on any other error', async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error('No print service'));

    await expect(printingService.printPdf(PDF_URI, 'landscape')).rejects.toThrow(
      'No print service',
    );
  });
});

describe('image encoder', () => {
  /** `outcome` resolves to the bytes or to the error message. */
  function startEncoding() {
    render(<imageEncoderService.Host />);
    const controller = new AbortController();
    const request = { svg: '<svg/>', format: 'png', pixelWidth: 2, pixelHeight: 1 } as const;
    let outcome: Promise<Uint8Array | string> | undefined;
    act(() => {
      outcome = imageEncoderService
        .encodeImage(request, controller.signal)
        .catch((error: Error) => error.message);
    });
    return { controller, outcome };
  }

  function postMessage(message: RasterMessage) {
    fireEvent(getWebView(), 'message', { nativeEvent: { data: JSON.stringify(message) } });
  }

  test('joins the chunks that the page posts', async () => {
    const { outcome } = startEncoding();

    postMessage({ type: 'chunk', base64: 'AQID' });
    postMessage({ type: 'chunk', base64: 'BA==' });
    postMessage({ type: 'done' });

    expect(await outcome).toEqual(Uint8Array.of(1, 2, 3, 4));
  });

  test('rejects with the error that the page posts', async () => {
    const { outcome } = startEncoding();

    postMessage({ type: 'error', reason: 'CompressionStream is not defined' });

    expect(await outcome).toMatch('CompressionStream is not defined');
  });

  test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'rejects on %s',
    async (eventName) => {
      const { outcome } = startEncoding();

      fireEvent(getWebView(), eventName);

      expect(await outcome).toMatch('process terminated');
    },
  );

  test('rejects after the timeout', async () => {
    const { outcome } = startEncoding();

    act(() => jest.advanceTimersByTime(RASTER_TIMEOUT_MS));

    expect(await outcome).toMatch('no result within 60000 ms');
  });

  test('unmounts the WebView when the signal aborts', async () => {
    const { controller, outcome } = startEncoding();

    act(() => controller.abort());

    expect(await outcome).toMatch('aborted');
    expect(screen.toJSON()).toBeNull();
  });
});

describe('HTML preview', () => {
  test('runs no script', () => {
    render(<HtmlPreview html="<p>" accessibilityLabel="Preview" />);

    expect(getWebView()).toHaveProp('javaScriptEnabled', false);
  });

  test.each([
    ['about:blank', true],
    ['https://example.test/', false],
  ])('allows loading %s: %s', (url, expected) => {
    render(<HtmlPreview html="<p>" accessibilityLabel="Preview" />);

    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expected);
  });
});
