import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

import { getPdfServerPort } from '@/dev/ports';
import type { PdfRequest } from '@/types/export.types';

import { launchChromium } from './chromium';

const POINTS_PER_INCH = 72;
/** Several hundred pages can exceed Playwright's default of 30 seconds. */
const LOAD_TIMEOUT_MS = 300_000;
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const pdfRequestSchema = z.object({
  html: z.string(),
  pageWidth: z.int().positive(),
  pageHeight: z.int().positive(),
});

/** As on Android, the page runs without JavaScript. It has no network access. */
async function renderPdf({ html, pageWidth, pageHeight }: PdfRequest): Promise<Buffer> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html, { timeout: LOAD_TIMEOUT_MS });
    return await page.pdf({
      width: `${pageWidth / POINTS_PER_INCH}in`,
      height: `${pageHeight / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const origin = request.headers.origin ?? '';
  if (request.method !== 'POST' || !LOOPBACK_ORIGIN_PATTERN.test(origin)) {
    response.writeHead(403).end();
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  try {
    const pdf = await renderPdf(pdfRequestSchema.parse(await json(request)));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(error);
    response.writeHead(500).end();
  }
}

/** Starts the loopback endpoint that turns the preview's `PdfRequest` into a PDF file. */
export async function startPdfServer(previewPort: number): Promise<Server> {
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(getPdfServerPort(previewPort), '127.0.0.1'), 'listening');
  return server;
}
