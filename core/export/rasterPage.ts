import type { ImageRequest } from '@/types/export.types';

/** What the raster page posts, as JSON: one or more `chunk` messages and `done`, or `error`. */
export type RasterMessage =
  | { readonly type: 'chunk'; readonly base64: string }
  | { readonly type: 'done' }
  | { readonly type: 'error'; readonly reason: string };

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; script-src 'unsafe-inline'";

/** The start of each sequence that can end a script element or change how it is parsed. */
const SCRIPT_DELIMITER_PATTERN = /<(?=\/script|!--)/gi;

// This is source text because Hermes does not keep the source of a function for `toString`.
const PAGE_SCRIPT = `
const CHUNK_LENGTH = 512 * 1024;
const JPEG_QUALITY = 0.92;

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function drawCanvas({ svg, pixelWidth, pixelHeight }) {
  const image = new Image();
  image.src = await readDataUrl(new Blob([svg], { type: 'image/svg+xml' }));
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = pixelWidth;
  canvas.height = pixelHeight;
  const context = canvas.getContext('2d');
  context.fillStyle = '#FFFFFF';
  context.fillRect(0, 0, pixelWidth, pixelHeight);
  context.drawImage(image, 0, 0, pixelWidth, pixelHeight);
  return canvas;
}

function compressRgbPixels(canvas) {
  const rgba = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data;
  const rgb = new Uint8Array(canvas.width * canvas.height * 3);
  for (let source = 0, target = 0; source < rgba.length; source += 4, target += 3) {
    rgb[target] = rgba[source];
    rgb[target + 1] = rgba[source + 1];
    rgb[target + 2] = rgba[source + 2];
  }
  return new Response(new Blob([rgb]).stream().pipeThrough(new CompressionStream('deflate'))).blob();
}

async function encodeCanvas(canvas, format) {
  if (format === 'tiff') return compressRgbPixels(canvas);
  const blob = await new Promise((resolve) => canvas.toBlob(resolve, 'image/' + format, JPEG_QUALITY));
  if (blob === null) throw new Error('Cannot encode a ' + canvas.width + 'x' + canvas.height + ' canvas');
  return blob;
}

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

async function rasterizeSvg(request) {
  try {
    const dataUrl = await readDataUrl(await encodeCanvas(await drawCanvas(request), request.format));
    for (let offset = dataUrl.indexOf(',') + 1; offset < dataUrl.length; offset += CHUNK_LENGTH) {
      sendMessage({ type: 'chunk', base64: dataUrl.slice(offset, offset + CHUNK_LENGTH) });
    }
    sendMessage({ type: 'done' });
  } catch (error) {
    sendMessage({ type: 'error', reason: String(error) });
  }
}
`;

/**
 * Returns an HTML page that rasterizes `request.svg` on load and posts `RasterMessage`s. For TIFF,
 * the chunks hold only the compressed RGB strip; `buildTiffFile` adds the header.
 */
export function buildRasterPage(request: ImageRequest): string {
  const requestLiteral = JSON.stringify(request).replace(SCRIPT_DELIMITER_PATTERN, '\\u003c');
  return (
    '<!DOCTYPE html><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    `<script>${PAGE_SCRIPT}rasterizeSvg(${requestLiteral});</script>`
  );
}
