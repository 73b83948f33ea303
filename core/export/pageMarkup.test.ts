import { decode, Parser } from 'saxen';

import { runJob } from '@/core/job';
import { buildExportSource, type SceneOptions } from '@/test/support/chartScene';
import { generatePlan } from '@/test/support/generatePlan';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import type { ExportLayout, PageSetup } from '@/types/export.types';
import type { Project } from '@/types/project.types';

import { renderHtml, renderPageSvg } from './pageMarkup';
import { getPaperDimensions, layOutPdf } from './pdfLayout';
import { buildRasterPage } from './rasterPage';
import { escapeMarkup } from './svgMarkup';

const PAGE_SETUP: PageSetup = { paperSize: 'a4', orientation: 'landscape', scaling: 'fit' };
const MARKUP_NAME = '</svg><script>';

function paginateProject(project: Project, options: SceneOptions = {}) {
  return runJob(layOutPdf(buildExportSource(project, options), PAGE_SETUP));
}

/** Throws if the page is not well-formed XML. */
function listPageTexts(layout: ExportLayout, pageIndex = 0) {
  const texts: string[] = [];
  const parser = new Parser().on('text', (text) => texts.push(decode(text)));
  parser.write(runJob(renderPageSvg(layout, pageIndex))).end();
  return texts;
}

test.each([0, 1, 2])('page index %d has the title, the headers and its number', (pageIndex) => {
  const layout = paginateProject({ ...generatePlan({ taskCount: 60 }), title: 'Office move' });

  expect(listPageTexts(layout, pageIndex)).toEqual(
    expect.arrayContaining(['Office move', 'Task', 'W2', `Page ${pageIndex + 1} of 3`]),
  );
});

test('gives each tile the time header of its own dates', () => {
  const source = buildExportSource(buildProject({ tasks: [{ id: 'A', durationDays: 200 }] }));
  const layout = runJob(layOutPdf(source, { ...PAGE_SETUP, scaling: 'tile' }));

  const hasSecondWeek = [0, 1].map((pageIndex) =>
    listPageTexts(layout, pageIndex).includes('8 Mar'),
  );

  expect(hasSecondWeek).toEqual([true, false]);
});

test('states the span, the progress and the date', () => {
  const project = buildProject({ tasks: [{ id: 'A', durationDays: 5, percentDone: 40 }] });

  expect(listPageTexts(paginateProject(project))).toContain(
    '1 Mar – 5 Mar 2027 · 40% done · As of 1 Mar 2027',
  );
});

test.each([
  ['2027-03-03', '2 days behind the baseline'],
  ['2027-03-05', 'On track against the baseline'],
  ['2027-03-08', '1 day ahead of the baseline'],
])('with a baseline end of %s, states "%s"', (baselineEnd, expected) => {
  const tasks = [{ id: 'A', durationDays: 5, baselineStart: '2027-03-01', baselineEnd }];

  expect(listPageTexts(paginateProject(buildProject({ tasks })))).toContain(expected);
});

test('states the active filter and omits the tasks that it hides', () => {
  const project = buildProject({ tasks: [{ id: 'Urgent', priority: 5 }, { id: 'Routine' }] });

  const texts = listPageTexts(paginateProject(project, { filter: { minPriority: 4 } }));

  expect(texts).toEqual(expect.arrayContaining(['Filter: Priority 4 – 5', 'Urgent']));
  expect(texts).not.toContain('Routine');
});

test('explains only the markers that the chart uses', () => {
  const texts = listPageTexts(
    paginateProject(buildProject({ tasks: [{ id: 'A', deadline: '2027-03-03' }] })),
  );

  expect(texts).toContain('Deadline');
  expect(texts).not.toContain('Baseline');
});

test.each([9, 12])('prints no text below 7 points with a task font size of %d', (fontSize) => {
  const layout = paginateProject(
    buildProject({ tasks: [{ id: 'A', resourceNames: ['Ana'], fontSize }] }),
  );
  const scale = getPaperDimensions(PAGE_SETUP).width / layout.pageSize.width;

  const matches = runJob(renderHtml(layout)).matchAll(/font-size="([\d.]+)"/g);

  const minFontSize = Math.min(...Array.from(matches, ([, size]) => Number(size) * scale));
  expect(Math.floor(minFontSize)).toBe(7);
});

test.each([MARKUP_NAME, '=SUM(A1)', 'Plan [v2] / ก่อสร้าง', 'R&D "2"'])(
  'keeps %s as the text of a title, a name, a label and a callout',
  (text) => {
    const project = buildProject({
      title: text,
      tasks: [{ id: text, resourceNames: [text] }],
      annotations: [buildAnnotation({ text })],
    });

    const texts = listPageTexts(paginateProject(project));

    expect(texts.filter((pageText) => pageText === text)).toHaveLength(4);
  },
);

test('adds no element to the HTML for a title that looks like markup', () => {
  const project = buildProject({ title: `</title>${MARKUP_NAME}`, tasks: [{ id: 'A' }] });

  expect(runJob(renderHtml(paginateProject(project)))).not.toContain('<script');
});

test('replaces control characters, which XML forbids', () => {
  expect(escapeMarkup('A\u0000B\u000bC🔨')).toBe('A B C🔨');
});

test('keeps the SVG inside the script of the raster page', () => {
  const html = buildRasterPage({
    svg: '</script><!--',
    format: 'png',
    pixelWidth: 1,
    pixelHeight: 1,
  });

  expect(html.match(/<\/script|<!--/g)).toEqual(['</script']);
});

test.each([
  ['one milestone', { tasks: [{ id: 'M', durationDays: 0 }] }],
  [
    'the longest task',
    {
      tasks: [
        { id: 'A', durationDays: 10_000, percentDone: 99 },
        { id: 'B', percentDone: 1 },
      ],
    },
  ],
  [
    'a callout wider than the page',
    { tasks: [{ id: 'A' }], annotations: [buildAnnotation({ width: 2000 })] },
  ],
  [
    'a callout over its bar',
    { tasks: [{ id: 'A' }], annotations: [buildAnnotation({ taskId: 'A', x: -1, y: 0 })] },
  ],
])('draws %s with finite coordinates', (_description, spec) => {
  const html = runJob(renderHtml(paginateProject(buildProject(spec))));

  expect(html).toContain('Page 1 of');
  expect(html).not.toMatch(/NaN|Infinity/);
});
