import { getColumnTitlesInAllLanguages } from '@/locales/columnTitles';
import {
  getRefusal,
  importTasks,
  listResourceNames,
  listTaskDates,
  readImportFixture,
} from '@/test/support/importHelpers';
import { IMPORT_FIELDS, type ColumnTitles, type ImportOptions } from '@/types/import.types';

import { overrideColumn } from './columnOverrides';
import { createHeaderMatcher } from './headerMatcher';

async function readMappedFields(csv: string, options?: Partial<ImportOptions>) {
  return (await importTasks(csv, options)).columns.map(({ field }) => field);
}

describe('layout', () => {
  test('reads every export column', async () => {
    const { project } = await importTasks(readImportFixture('kitchen.csv'));

    expect(project.tasks[1]).toMatchObject({
      name: 'Measure up',
      durationDays: 2,
      percentDone: 100,
      customText: 'Room A',
      customInt: 1200,
      customFloat: 1250.5,
      notes: 'Walls, floor and ceiling',
    });
  });

  test.each([
    ['semicolons', 'Name;Start;Duration\nSand, paint;2027-03-02;2'],
    ['tabs', 'Name\tStart\tDuration\nSand, paint\t2027-03-02\t2\n'],
    ['a sep line', 'sep=;\r\nName;Start;Duration\r\nSand, paint;2027-03-02;1,5\r\n'],
    ['carriage returns', 'Name,Start,Duration\r"Sand, paint",2027-03-02,2\r'],
    ['spaces after commas', 'Start, Name, Duration\n2027-03-02, "Sand, paint", 2'],
    ['any header order and case', ' DURATION ,start_date,task name\n2,2027-03-02,"Sand, paint"'],
    [
      'title rows',
      'Site plan\nStart,2027-01-04,End,2027-09-01\n\nName,Start,Duration\n"Sand, paint",2027-03-02,2',
    ],
    ['a two-row header', 'Task,Planned,\n,Start,End\n"Sand, paint",2027-03-02,2027-03-03'],
    ['timeline headings', 'Name,Start,Days,March\n,,,Week 1\n"Sand, paint",2027-03-02,2,'],
    ['a repeated header', 'Name,Start,Days\n"Sand, paint",2027-03-02,2\nName,Start,Days'],
    ['a total row', 'Name,Start,Duration\n"Sand, paint",2027-03-02,2\nTotal,,2'],
    ['unknown headers', 'Feladat,Kezdés,Vége\n"Sand, paint",2027-03-02,2027-03-03'],
    ['direction marks', 'Name,Start,Duration\n"\u200e Sand, paint\u200f ",\u200e2027-03-02,2'],
  ])('gives the same task for a file with %s', async (_trait, csv) => {
    const { project, skippedRows } = await importTasks(csv);

    expect(listTaskDates(project)).toEqual(['Sand, paint 2027-03-02 2027-03-03']);
    expect(skippedRows).toEqual([]);
  });

  test('stops at a second table and reports it', async () => {
    const result = await importTasks(
      'ID,Name,Duration\n1,A,2\n\nID,Name,e-mail\n0,Ann,a@example.com',
    );

    expect(result).toMatchObject({ taskCount: 1, warnings: [{ feature: 'otherTables' }] });
  });

  test('reads quoted line breaks across parsing steps', async () => {
    const notes = 'line\n'.repeat(100);
    const { project } = await importTasks(`Name,Notes\n${`A,"${notes}"\n`.repeat(2500)}`);

    expect(project.tasks.filter((task) => task.name === 'A' && task.notes === notes)).toHaveLength(
      2500,
    );
  });

  test('numbers unquoted rows across parsing steps', async () => {
    const { skippedRows } = await importTasks(
      `Name,Notes\n${`A,${'x'.repeat(500)}\n`.repeat(2500)},x`,
    );

    expect(skippedRows).toMatchObject([{ rowNumber: 2502 }]);
  });

  test('counts skipped empty rows in the row numbers', async () => {
    const { skippedRows } = await importTasks(`Name;Notes\nA;\n${';\n'.repeat(1_000_000)};x`);

    expect(skippedRows).toMatchObject([{ rowNumber: 1_000_003 }]);
  });

  test('refuses a file without a header row', async () => {
    expect(await getRefusal('Paint,2027-03-01,2\nTile,2027-03-03,1')).toEqual({
      reason: 'missingHeader',
    });
  });

  test('refuses a stray quote instead of merging rows', async () => {
    expect(await getRefusal('Name,Duration\nA,1\n"B,2\nC,3')).toEqual({
      reason: 'unbalancedQuote',
      rowNumber: 3,
    });
  });

  test('reports a cell beyond the last header', async () => {
    const { warnings } = await importTasks('Name,Notes\nA,walls,floor');

    expect(warnings).toEqual([{ kind: 'extraCells', rowNumber: 2, taskName: 'A', value: 'floor' }]);
  });
});

describe('column mapping', () => {
  test.each([
    'Vorgangsname,Anfang,Ende',
    'Nombre de tarea,Comienzo,Fin',
    'Aktivitet,Start_dato,Slut_dato',
    'Título,Hora de inicio,Hora de finalización',
    'Summary,Custom field (Start date),Due date',
    'タスク名,予定開始日,予定終了日',
    'Задача,Дата начала,Дата окончания',
    'Zadanie,Od,Do',
    'Task,Start,Deadline',
    'Task,Start,Completion',
    '작업,시작,완료',
  ])('maps %s to the name, start and end', async (headers) => {
    expect(await readMappedFields(`${headers}\nA,2027-03-01,2027-03-02`)).toEqual([
      'name',
      'start',
      'end',
    ]);
  });

  test('maps a translated column title that has no built-in alias', async () => {
    const columnTitles = { customText: ['Freitext'] };

    expect(await readMappedFields('Name,Freitext\nA,x', { columnTitles })).toEqual([
      'name',
      'customText',
    ]);
  });

  test("matches each of the app's column titles to its own field", () => {
    const columnTitles: ColumnTitles = getColumnTitlesInAllLanguages();
    const { findExactField } = createHeaderMatcher(columnTitles);

    const mismatches = IMPORT_FIELDS.flatMap((field) =>
      (columnTitles[field] ?? []).filter((title) => findExactField(title) !== field),
    );

    expect(mismatches).toEqual([]);
  });

  test('prefers an exact header to a contained word', async () => {
    expect(
      await readMappedFields('Project name,Actual start,Name,Start\nP,2027-03-01,A,2027-03-02'),
    ).toEqual([null, null, 'name', 'start']);
  });

  test.each(['Task,Actual start,Plan start', '作業名,開始実績日,開始予定日'])(
    'prefers the planned date to the actual date in %s',
    async (headers) => {
      expect(await readMappedFields(`${headers}\nA,2027-03-03,2027-03-01`)).toEqual([
        'name',
        null,
        'start',
      ]);
    },
  );

  test('takes the first mostly unique text column as the name', async () => {
    expect(
      await readMappedFields('Project name,Step\nBuild,Sand\nBuild,Prime\nBuild,Paint'),
    ).toEqual([null, 'name']);
  });

  test('does not take a column of merged cells as the name', async () => {
    expect(await readMappedFields('Phase,Step\nBuild,Sand\n,Prime\n,Paint')).toEqual([
      null,
      'name',
    ]);
  });

  test('does not take a creation date as the start', async () => {
    expect(await readMappedFields('Summary,Created\nA,2027-01-04')).toEqual(['name', null]);
  });

  test('moves a field to the column that the user chose', async () => {
    const columnOverrides = overrideColumn(undefined, 1, 'name');

    expect(await readMappedFields('Name,Label\nA,Paint', { columnOverrides })).toEqual([
      null,
      'name',
    ]);
  });

  test('applies the date order that the user chose', async () => {
    const { project } = await importTasks('Name,Start\nA,03/02/2027', { dateOrder: 'monthFirst' });

    expect(listTaskDates(project)).toEqual(['A 2027-03-02 2027-03-02']);
  });
});

describe('rows', () => {
  test.each([
    [',2027-03-01,,1', 'missingName', 'name', ''],
    ['B,31/02/2027,,1', 'invalidDate', 'start', '31/02/2027'],
    ['B,2027-03-01,soon,', 'invalidDate', 'end', 'soon'],
    ['B,2027-03-01,,-2', 'invalidDuration', 'duration', '-2'],
    ['B,2027-03-02,2027-03-01,', 'endBeforeStart', 'end', '2027-03-01'],
  ])("skips %s as %s, with the spreadsheet's row number", async (line, reason, field, value) => {
    const result = await importTasks(`Plan\nName,Start,End,Duration\n"Two\nlines",,,1\n\n${line}`);

    expect(result).toMatchObject({
      taskCount: 1,
      skippedRows: [{ rowNumber: 5, reason, field, value }],
    });
  });

  test('takes the default for an invalid optional value and reports it', async () => {
    const { project, warnings } = await importTasks('Name,Priority\nA,9');

    expect(project.tasks[0].priority).toBe(3);
    expect(warnings).toEqual([
      { kind: 'invalidValue', rowNumber: 2, taskName: 'A', field: 'priority', value: '9' },
    ]);
  });

  test.each([
    'Name,Duration\nA,0',
    'Name,Type\nA,Milestone',
    'Name,Duration,Milestone\nA,1,Yes',
    'Name,Meilenstein\nA,Ja',
    'Name,Start,End,Duration\nA,2027-03-01 12:00,2027-03-01 12:00,',
  ])('reads %j as a milestone', async (csv) => {
    expect((await importTasks(csv)).project.tasks[0]).toMatchObject({
      type: 'milestone',
      durationDays: 0,
    });
  });

  test.each([
    ['Name,Completion\nA,1\nB,0.8', [100, 80]],
    ['Name,Status\nA,Done\nB,In review', [100, 0]],
    ['Name,Status\nA,100%\nB,40%', [100, 40]],
    ['Name,Completed At\nA,2027-03-01\nB,', [100, 0]],
  ])('reads the progress of %j', async (csv, expected) => {
    expect((await importTasks(csv)).project.tasks.map((task) => task.percentDone)).toEqual(
      expected,
    );
  });

  test.each([
    ['Ann; Ben', ['Ann', 'Ben']],
    ['Ann[50%], Ben', ['Ann', 'Ben']],
    ['Lee, Ann;Ben', ['Lee, Ann', 'Ben']],
    ['田中、佐藤', ['田中', '佐藤']],
    ['Nan', ['Nan']],
    ['Ann;ann', ['Ann']],
  ])('reads the people in %s', async (cell, expected) => {
    expect(listResourceNames((await importTasks(`Name,Assigned\nA,"${cell}"`)).project)).toEqual([
      expected,
    ]);
  });
});
