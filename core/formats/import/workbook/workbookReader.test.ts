import { zipSync } from 'fflate';

import {
  createFileSource,
  getRefusal,
  importTasks,
  listTaskDates,
} from '@/test/support/importFixtures';
import { formatOutline } from '@/test/support/projectBuilders';
import { buildWorkbook, renderTextCells } from '@/test/support/workbookBuilders';

const HEADER_ROW = `<row>${renderTextCells('Name', 'Start', 'Progress')}</row>`;
const NAME_CELL = renderTextCells('A');

function importWorkbook({ rows, ...spec }: Parameters<typeof buildWorkbook>[0]) {
  return importTasks(
    createFileSource('plan.xlsx', buildWorkbook({ ...spec, rows: HEADER_ROW + rows })),
  );
}

test('reads the first tab and reports the others', async () => {
  expect(await importWorkbook({ rows: `<row>${NAME_CELL}</row>` })).toMatchObject({
    taskCount: 1,
    warnings: [{ feature: 'otherTables' }],
  });
});

test.each([
  ['a built-in format', '<c s="1"><v>46448.75</v></c>', ''],
  ['a custom format', '<c s="4"><f>B1+1</f><v>46448</v></c>', ''],
  ['the 1904 date system', '<c s="4"><v>44986</v></c>', 'date1904="1"'],
])('reads a date in %s', async (_format, cell, properties) => {
  const { project } = await importWorkbook({ rows: `<row>${NAME_CELL}${cell}</row>`, properties });

  expect(listTaskDates(project)).toEqual(['A 2027-03-02 2027-03-02']);
});

test('reads 1 as complete in a percent cell that follows an omitted cell', async () => {
  const { project } = await importWorkbook({
    rows: `<row>${NAME_CELL}<c r="C2" s="2"><v>1</v></c></row>`,
  });

  expect(project.tasks[0].percentDone).toBe(100);
});

test('joins rich text and leaves out its phonetic guide', async () => {
  const sharedStrings = [
    '<r><t>設計</t></r><r><t xml:space="preserve"> v2</t></r><rPh><t>セッケイ</t></rPh>',
  ];
  const { project } = await importWorkbook({
    rows: '<row><c t="s"><v>0</v></c></row>',
    sharedStrings,
  });

  expect(project.tasks[0].name).toBe('設計 v2');
});

test('nests by cell indentation', async () => {
  const { project } = await importWorkbook({
    rows: `<row>${NAME_CELL}</row><row><c s="3" t="str"><v>B</v></c></row>`,
  });

  expect(formatOutline(project)).toEqual(['1 A', '1.1 B']);
});

test.each([
  ['nests a row group below its summary row', '0', '1.1 B'],
  ['does not nest a row group whose summary row follows it', '1', '2 B'],
])('%s', async (_title, summaryBelow, expected) => {
  const { project } = await importWorkbook({
    sheetProperties: `<outlinePr summaryBelow="${summaryBelow}"/>`,
    rows: `<row>${NAME_CELL}</row><row outlineLevel="1">${renderTextCells('B')}</row>`,
  });

  expect(formatOutline(project)).toEqual(['1 A', expected]);
});

test.each([
  [
    'an indented note without its indent',
    'Notes',
    '<c s="3" t="str"><v>Call</v></c>',
    { notes: 'Call' },
  ],
  ['a ticked checkbox as complete', 'Done', '<c t="b"><v>1</v></c>', { percentDone: 100 }],
  ['a duration in a date format as days', 'Duration', '<c s="4"><v>5</v></c>', { durationDays: 5 }],
])('reads %s', async (_title, header, cell, expected) => {
  const rows = `<row>${renderTextCells('Name', header)}</row><row>${NAME_CELL}${cell}</row>`;

  const { project } = await importTasks(createFileSource('plan.xlsx', buildWorkbook({ rows })));

  expect(project.tasks).toMatchObject([expected]);
});

test("reports the sheet's own row numbers", async () => {
  const { skippedRows } = await importWorkbook({
    rows: `<row r="9">${renderTextCells('A', 'soon')}</row>`,
  });

  expect(skippedRows).toMatchObject([{ rowNumber: 9, reason: 'invalidDate' }]);
});

test('refuses an archive that is not a workbook', async () => {
  const source = createFileSource(
    'letter.docx',
    zipSync({ 'word/document.xml': new Uint8Array(1) }),
  );

  expect(await getRefusal(source)).toEqual({ reason: 'unsupportedFile' });
});

test('refuses a truncated workbook', async () => {
  const source = createFileSource('plan.xlsx', buildWorkbook({ rows: HEADER_ROW }).slice(0, 300));

  expect(await getRefusal(source)).toEqual({ reason: 'malformedFile' });
});
