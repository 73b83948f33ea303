import { formatIsoDate } from '@/core/calendar/epochDay';
import { ALL_WEEKDAYS } from '@/core/defaults';
import {
  createFileSource,
  getRefusal,
  importTasks,
  listNamedLinks,
  listResourceNames,
  listTaskDates,
  readImportFixture,
} from '@/test/support/importFixtures';
import { formatOutline } from '@/test/support/projectBuilders';

function importFixture(fileName: string, editText = (text: string) => text) {
  return importTasks(createFileSource(fileName, editText(readImportFixture(fileName))));
}

describe.each(['kitchen.xml', 'kitchen.gan'])('%s', (fileName) => {
  test('gives the title and the hierarchy', async () => {
    const { project } = await importFixture(fileName);

    expect(project.title).toBe('Café kitchen');
    expect(formatOutline(project)).toEqual([
      '1 Design',
      '1.1 Measure up',
      '1.2 Draw layout',
      '2 Plan approved',
    ]);
  });

  test('gives the calendar', async () => {
    const { project } = await importFixture(fileName);

    expect(project.workingWeekdays).toEqual([1, 2, 3, 4, 5, 6]);
    expect(project.holidays[0].label).toBe('Founding day');
  });

  test('keeps the dates', async () => {
    expect(listTaskDates((await importFixture(fileName)).project)).toEqual([
      'Design 2027-03-01 2027-03-06',
      'Measure up 2027-03-01 2027-03-02',
      'Draw layout 2027-03-03 2027-03-06',
      'Plan approved 2027-03-09 2027-03-09',
    ]);
  });

  test('gives the links with their lag', async () => {
    expect(listNamedLinks((await importFixture(fileName)).project)).toEqual([
      ['Measure up', 'Draw layout', 0],
      ['Draw layout', 'Plan approved', 1],
    ]);
  });

  test('gives the progress, priority and notes', async () => {
    expect((await importFixture(fileName)).project.tasks.slice(1)).toMatchObject([
      { percentDone: 100, priority: 5, notes: 'Walls & floor' },
      { percentDone: 50, priority: 3 },
      { type: 'milestone' },
    ]);
  });

  test('gives the people', async () => {
    const { project, resourceCount } = await importFixture(fileName);

    expect(listResourceNames(project)).toEqual([[], ['Zoë'], [], []]);
    expect(resourceCount).toBe(1);
  });

  test('reports what it cannot carry over', async () => {
    expect((await importFixture(fileName)).warnings).toEqual([
      { kind: 'unsupportedFeature', feature: 'costs' },
    ]);
  });

  test('decodes character references once', async () => {
    const { project } = await importFixture(fileName, (text) =>
      text.replace('Design', '&#233;&#x1F3D7;&amp;lt;'),
    );

    expect(project.tasks[0].name).toBe('é🏗&lt;');
  });

  test('does not expand an entity from a DOCTYPE', async () => {
    const doctype = '?><!DOCTYPE plan [<!ENTITY a "expanded"><!ENTITY b "&a;&a;">]>';
    const { project } = await importFixture(fileName, (text) =>
      text.replace('?>', doctype).replace('Design', '&b;'),
    );

    expect(project.tasks[0].name).toBe('&b;');
  });

  test('is refused when truncated', async () => {
    const source = createFileSource(fileName, readImportFixture(fileName).slice(0, -100));

    expect(await getRefusal(source)).toEqual({ reason: 'malformedFile' });
  });
});

describe('MSPDI', () => {
  test('reports a recurring exception instead of blocking its whole period', async () => {
    const { project, warnings } = await importFixture('kitchen.xml', (text) =>
      text
        .replace('2027-03-04T23', '2030-03-04T23')
        .replace('day</Name><Type>1', 'day</Name><Type>2'),
    );

    expect(project.holidays).toEqual([]);
    expect(warnings).toContainEqual({ kind: 'unsupportedFeature', feature: 'recurringHolidays' });
  });

  test('converts a start-to-start link', async () => {
    const { project } = await importFixture('kitchen.xml', (text) =>
      text.replace('11</PredecessorUID><Type>1', '11</PredecessorUID><Type>3'),
    );

    expect(listNamedLinks(project)[0]).toEqual(['Measure up', 'Draw layout', -2]);
  });
});

describe('GanttProject', () => {
  test('names an untitled project after its file', async () => {
    const { project } = await importFixture('kitchen.gan', (text) =>
      text.replace('Café kitchen', 'Untitled Gantt Project'),
    );

    expect(project.title).toBe('kitchen');
  });

  test('repeats a yearless holiday and ignores a neutral date', async () => {
    const { project } = await importFixture('kitchen.gan');

    expect(project.holidays.map(({ startDate }) => formatIsoDate(startDate))).toEqual([
      '2027-03-04',
      '2028-03-04',
    ]);
  });

  test('works seven days when weekends are only shown', async () => {
    const { project } = await importFixture('kitchen.gan', (text) =>
      text.replace('value="false"', 'value="true"'),
    );

    expect(project.workingWeekdays).toEqual(ALL_WEEKDAYS);
  });
});
