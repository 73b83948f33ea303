import {
  getRefusal,
  importTasks,
  listResourceNames,
  listTaskDates,
  readImportFixture,
} from '@/test/support/importFixtures';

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
