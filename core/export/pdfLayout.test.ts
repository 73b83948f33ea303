import { listAnnotationLayouts } from '@/core/chart/annotationLayout';
import { computeChartLayout } from '@/core/chart/chartLayout';
import { getDaysInSpan } from '@/core/chart/timeScale';
import { runJob } from '@/core/job';
import { buildExportSource, type SceneOptions } from '@/test/support/chartScene';
import { generatePlan, PLAN_SHAPES } from '@/test/support/generatePlan';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import type { ExportLayout, PageSetup } from '@/types/export.types';
import { TASK_FIELDS, type Project } from '@/types/project.types';

import { layOutPdf, MAX_PAGE_COUNT } from './pdfLayout';

function paginateProject(
  project: Project,
  pageSetup: Partial<PageSetup> = {},
  options: SceneOptions = {},
) {
  const source = buildExportSource(project, options);
  return runJob(
    layOutPdf(source, { paperSize: 'a4', orientation: 'landscape', scaling: 'fit', ...pageSetup }),
  );
}

function listRowIndices({ scene, pages }: ExportLayout) {
  return pages.flatMap(({ window }) =>
    computeChartLayout(scene, window).rows.map((row) => row.rowIndex),
  );
}

test.each([
  ['a4', 'landscape', 14],
  ['a4', 'portrait', 10],
  ['a3', 'landscape', 10],
  ['letter', 'landscape', 14],
] as const)('splits 300 tasks on %s %s into %d pages', (paperSize, orientation, pageCount) => {
  const { pages } = paginateProject(generatePlan({ taskCount: 300 }), { paperSize, orientation });

  expect(pages).toHaveLength(pageCount);
});

test.each(PLAN_SHAPES)('puts each row of a fitted %s plan on exactly one page', (shape) => {
  const project = generatePlan({ taskCount: 300, shape });

  const layout = paginateProject({ ...project, leftLabelField: 'name' });

  expect(listRowIndices(layout)).toEqual([...project.tasks.keys()]);
});

test('fits the outermost labels inside the page', () => {
  const project = buildProject({
    leftLabelField: 'name',
    tasks: [{ id: 'Order the windows', durationDays: 400, resourceNames: ['Alexandra Fernández'] }],
  });

  const { scene, pages } = paginateProject(project);

  const [leftLabel, rightLabel] = computeChartLayout(scene, pages[0].window).texts;
  expect(leftLabel.x).toBeGreaterThan(0);
  expect(rightLabel.x + rightLabel.width).toBeLessThan(pages[0].window.width);
});

test('breaks tiles between days', () => {
  const project = buildProject({ tasks: [{ id: 'A', durationDays: 40 }] });

  const { pages } = paginateProject(project, { scaling: 'tile' }, { dayWidth: 48 });

  expect(pages[1].window.x % 48).toBe(0);
});

test('extends the page to an annotation past the last task', () => {
  const project = buildProject({
    tasks: [{ id: 'A' }],
    annotations: [buildAnnotation({ x: 60, y: 4 })],
  });

  const {
    scene,
    pages: [{ window }],
  } = paginateProject(project);

  const [{ box }] = listAnnotationLayouts(scene);
  expect(window.x + window.width).toBeGreaterThan(box.x + box.width);
  expect(window.y + window.height).toBeGreaterThan(box.y + box.height);
});

test('breaks the page above an annotation that it would cut', () => {
  const project = {
    ...generatePlan({ taskCount: 40 }),
    annotations: [buildAnnotation({ y: 21.5 })],
  };

  const { scene, pages } = paginateProject(project);

  expect(computeChartLayout(scene, pages[1].window).rows[0].rowIndex).toBe(21);
});

test("tiles a long task at the editor's day width", () => {
  const project = buildProject({ tasks: [{ id: 'A', durationDays: 150 }] });

  const { scene, pages } = paginateProject(project, { scaling: 'tile' });

  expect(scene.dayWidth).toBe(10);
  expect(pages).toHaveLength(3);
});

test('stops paginating soon after the page limit', () => {
  const tasks = Array.from({ length: 1000 }, (_, index) => ({
    id: `Task ${index}`,
    durationDays: 5000,
  }));

  const { pages } = paginateProject(buildProject({ tasks }), { scaling: 'tile' }, { dayWidth: 96 });

  expect(pages.length).toBeGreaterThan(MAX_PAGE_COUNT);
  expect(pages.length).toBeLessThan(2 * MAX_PAGE_COUNT);
});

test('exports only the rows and dates of the visible range', () => {
  const project = generatePlan({ taskCount: 300 });
  const dates = { start: project.startDate + 7, end: project.startDate + 22 };

  const layout = paginateProject(
    project,
    {},
    { visibleRange: { dates, firstRowIndex: 40, lastRowIndex: 42 } },
  );

  expect(listRowIndices(layout)).toEqual([40, 41, 42]);
  expect(getDaysInSpan(layout.scene, layout.pages[0].window)).toEqual(dates);
});

test('continues columns that do not fit on a page that repeats the names', () => {
  const project = buildProject({ visibleColumns: TASK_FIELDS, tasks: [{ id: 'A' }] });

  const { pages } = paginateProject(project, { orientation: 'portrait' });

  const [firstFields, secondFields] = pages.map(({ columns }) => columns.map(({ field }) => field));
  expect(secondFields[0]).toBe('name');
  expect([...firstFields, ...secondFields.slice(1)]).toEqual(TASK_FIELDS);
});
