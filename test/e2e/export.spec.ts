import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { generatePlan } from '@/test/support/generatePlan';
import { buildProject } from '@/test/support/projectBuilders';

import { openEditor, tapButton, tapControl } from './support/preview';
import { test } from './support/test';

const MARKUP_NAME = '</svg><script>';

async function downloadExport(page: Page, formatName: string) {
  await tapButton(page, 'Export');
  await tapControl(page, 'radio', formatName);
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, `Share ${formatName}`);
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function readPreviewSize(page: Page) {
  const caption = await page.getByText(/ × .* px$/).innerText();
  const [width, height] = caption.split('×').map((text) => Number(text.replace(/\D/g, '')));
  return { width, height };
}

async function readPdfPages(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    const text = items.map((item) => ('str' in item ? item.str : '')).join('');
    pages.push({ size: page.view.slice(2).map(Math.round), text });
  }
  return pages;
}

for (const { format, maxChannelError } of [
  { format: 'png', maxChannelError: 0 },
  { format: 'jpeg', maxChannelError: 3 },
  { format: 'tiff', maxChannelError: 0 },
]) {
  test(`exports a ${format} image of the previewed size, with the bar in its color`, async ({
    page,
  }) => {
    const tasks = [{ id: MARKUP_NAME, durationDays: 20, percentDone: 100, color: '#DB6B2C' }];
    await openEditor(page, buildProject({ tasks }));

    const { bytes } = await downloadExport(page, format.toUpperCase());

    expect(await sharp(bytes).metadata()).toMatchObject({
      format,
      ...(await readPreviewSize(page)),
    });
    const barPixel = await sharp(bytes)
      .extract({ left: 1500, top: 344, width: 1, height: 1 })
      .raw()
      .toBuffer();
    [0xdb, 0x6b, 0x2c].forEach((expected, channel) => {
      expect(Math.abs(barPixel[channel] - expected)).toBeLessThanOrEqual(maxChannelError);
    });
  });
}

test('exports 300 tasks as A4 pages that each have the title and a number', async ({ page }) => {
  await openEditor(page, { ...generatePlan({ taskCount: 300 }), title: 'Head office' });

  const pages = await readPdfPages((await downloadExport(page, 'PDF')).bytes);

  expect(pages).toHaveLength(14);
  pages.forEach(({ size, text }, pageIndex) => {
    expect(size).toEqual([842, 595]);
    expect(text).toContain('Head office');
    expect(text).toContain(`Page ${pageIndex + 1} of 14`);
  });
});

test('keeps names as text in the PDF and in its file name', async ({ page }) => {
  const names = [MARKUP_NAME, '=SUM(A1)', 'レイアウト', 'งานระบบ'];
  const tasks = names.map((id) => ({ id }));
  await openEditor(page, buildProject({ title: 'Plan [v2] / ก่อสร้าง', tasks }));

  const { fileName, bytes } = await downloadExport(page, 'PDF');

  const [{ text }] = await readPdfPages(bytes);
  for (const name of names) expect(text).toContain(name);
  expect(fileName).toMatch(/^Plan[^[]+v2[^/]+ก่อสร้าง 2027-03-01\.pdf$/);
});

test('opens the printout in a new tab of the preview', async ({ page }) => {
  await openEditor(page, buildProject({ tasks: [{ id: 'A' }] }));
  await tapButton(page, 'Export');

  const [popup] = await Promise.all([page.waitForEvent('popup'), tapButton(page, 'Print')]);

  await expect.poll(() => popup.url()).toMatch(/^blob:/);
});
