import { parseIsoDate } from '@/core/calendar/epochDay';
import { ALL_WEEKDAYS, MONDAY_TO_FRIDAY } from '@/core/defaults';
import {
  appendTasks,
  importTasks,
  listNamedLinks,
  listTaskDates,
} from '@/test/support/importFixtures';
import { buildProject, formatOutline } from '@/test/support/projectBuilders';

const SATURDAY = parseIsoDate('2027-03-06');

describe('a new project', () => {
  test('is named after the file and starts on its first date', async () => {
    const { project } = await importTasks('Name,Start\nA,2027-05-04\nB,2027-05-03');

    expect(project).toMatchObject({ title: 'plan', startDate: parseIsoDate('2027-05-03') });
  });

  test('works seven days if the durations count calendar days', async () => {
    const { project, warnings } = await importTasks(
      'Name,Start,End,Duration\nA,2027-03-01,2027-03-10,10',
    );

    expect(project.workingWeekdays).toEqual(ALL_WEEKDAYS);
    expect(warnings).toEqual([{ kind: 'sevenDayWeek' }]);
  });

  test('works Monday to Friday if the durations leave out weekends', async () => {
    const { project } = await importTasks('Name,Start,End,Duration\nA,2027-03-01,2027-03-10,8');

    expect(project.workingWeekdays).toEqual(MONDAY_TO_FRIDAY);
  });

  test('makes an end on a day off an extra working date', async () => {
    const { project, warnings } = await importTasks('Name,Start,End\nA,2027-03-04,2027-03-06');

    expect(listTaskDates(project)).toEqual(['A 2027-03-04 2027-03-06']);
    expect(warnings).toEqual([{ kind: 'extraWorkingDates', dates: [SATURDAY] }]);
  });

  test('snaps a start that has only a duration, and reports the move', async () => {
    const { project, warnings } = await importTasks('Name,Start,Duration\nA,2027-03-06,2');

    expect(listTaskDates(project)).toEqual(['A 2027-03-08 2027-03-09']);
    expect(warnings).toMatchObject([
      { kind: 'movedDates', rowNumber: 2, from: { start: SATURDAY } },
    ]);
  });
});

describe('tasks', () => {
  test.each([
    ['a lone start', 'Name,Start\nA,2027-03-03', 'A 2027-03-03 2027-03-03'],
    ['a lone end', 'Name,Due date\nA,2027-03-06', 'A 2027-03-06 2027-03-06'],
    ['an end and a duration', 'Name,End,Duration\nA,2027-03-09,3', 'A 2027-03-05 2027-03-09'],
    [
      'both dates and another duration',
      'Name,Start,End,Duration\nA,2027-03-01,2027-03-02,9',
      'A 2027-03-01 2027-03-02',
    ],
    ['no date', 'Name,Start\nX,2027-03-01\nY,2027-03-10\nA,', 'A 2027-03-10 2027-03-10'],
  ])('dates a row with %s', async (_trait, csv, expected) => {
    expect(listTaskDates((await importTasks(csv)).project)).toContain(expected);
  });

  test('keeps the dates of a parent whose children have none', async () => {
    const { project } = await importTasks('Name,Start,End,Parent\nP,2027-03-02,2027-03-09,\nC,,,P');

    expect(listTaskDates(project)[0]).toBe('P 2027-03-02 2027-03-09');
  });

  test('turns a milestone with children into a parent', async () => {
    const { project } = await importTasks('WBS,Name,Type\n1,P,milestone\n1.1,C,task');

    expect(project.tasks[0].type).toBe('task');
  });

  test('continues an over-long name in the notes', async () => {
    const { project, warnings } = await importTasks(
      `Name,Notes\n${'a'.repeat(200)}rest,Call first`,
    );

    expect(project.tasks[0]).toMatchObject({ name: 'a'.repeat(200), notes: 'rest\nCall first' });
    expect(warnings).toMatchObject([{ kind: 'longName', rowNumber: 2 }]);
  });
});

describe('links', () => {
  const headers = 'ID,Name,Start,End,Duration,Predecessors';

  test('push a task that has only a start and a duration', async () => {
    const { project } = await importTasks(`${headers}\n1,A,2027-03-01,,3,\n2,B,2027-03-01,,1,1`);

    expect(listTaskDates(project)[1]).toBe('B 2027-03-04 2027-03-04');
  });

  test('place an undated task directly after its predecessor', async () => {
    const { project } = await importTasks(
      `${headers}\n1,A,2027-03-01,,1,\n2,X,2027-06-01,,1,\n3,B,,,1,1`,
    );

    expect(listTaskDates(project)[2]).toBe('B 2027-03-02 2027-03-02');
  });

  test('take the lag that fits when the dates contradict them', async () => {
    const { project, warnings } = await importTasks(
      `${headers}\n1,A,2027-03-01,2027-03-05,,\n2,B,2027-03-04,2027-03-09,,1`,
    );

    expect(listTaskDates(project)[1]).toBe('B 2027-03-04 2027-03-09');
    expect(warnings).toEqual([
      { kind: 'convertedLink', rowNumber: 3, taskName: 'B', predecessor: 'A', lagDays: -2 },
    ]);
  });

  test('keep their lag when the dates leave a gap', async () => {
    const { project } = await importTasks(
      `${headers}\n1,A,2027-03-01,2027-03-02,,\n2,B,2027-03-15,2027-03-16,,1`,
    );

    expect(listNamedLinks(project)).toEqual([['A', 'B', 0]]);
  });

  test('do not move a dated task after its predecessor is pushed', async () => {
    const { project } = await importTasks(
      `${headers}\n1,A,2027-03-01,,5,\n2,B,2027-03-01,,1,1\n3,C,2027-03-03,2027-03-04,,2`,
    );

    expect(listTaskDates(project)[2]).toBe('C 2027-03-03 2027-03-04');
  });

  test('do not move the dated children of a linked parent', async () => {
    const { project } = await importTasks(
      `${headers}\n1,A,2027-03-01,2027-03-05,,\n2,P,,,,1\n2.1,C,2027-03-03,2027-03-04,,`,
    );

    expect(listTaskDates(project)[2]).toBe('C 2027-03-03 2027-03-04');
  });

  test.each([
    ['1SS+1d', -4],
    ['1FF', -2],
    ['1SF', -7],
  ])('convert %s to finish-to-start with the lag %i', async (reference, lagDays) => {
    const { warnings } = await importTasks(`${headers}\n1,A,,,5,\n2,B,,,2,${reference}`);

    expect(warnings).toMatchObject([{ kind: 'convertedLink', lagDays }]);
  });
});

describe('appending', () => {
  const openProject = buildProject({
    tasks: [{ id: 'Old', start: '2027-03-10', resourceNames: ['Ann'] }],
  });

  test('treats WBS codes as local to the file', async () => {
    const { project, firstTaskIndex } = await appendTasks(openProject, 'WBS,Name\n1,P\n1.1,C');

    expect(formatOutline(project).slice(firstTaskIndex)).toEqual(['2 P', '2.1 C']);
  });

  test('snaps and reports instead of changing the calendar', async () => {
    const { project, warnings } = await appendTasks(
      openProject,
      'Name,Start,End\nA,2027-03-06,2027-03-14',
    );

    expect(project.extraWorkingDates).toEqual([]);
    expect(listTaskDates(project)[1]).toBe('A 2027-03-08 2027-03-12');
    expect(warnings).toMatchObject([{ kind: 'movedDates' }]);
  });

  test('starts an undated task with the last task of the project', async () => {
    const { project } = await appendTasks(openProject, 'Name\nA');

    expect(listTaskDates(project)[1]).toBe('A 2027-03-10 2027-03-10');
  });

  test('creates only the people that the project lacks', async () => {
    const { project } = await appendTasks(openProject, 'Name,Resources\nA,Ann;Ben');

    expect(project.resources.map(({ name }) => name)).toEqual(['Ann', 'Ben']);
  });

  test("reads ambiguous dates in the project's format", async () => {
    const { project } = await appendTasks(
      { ...openProject, dateFormat: 'MM/dd/yyyy' },
      'Name,Start\nA,03/02/2027',
    );

    expect(listTaskDates(project)[1]).toBe('A 2027-03-02 2027-03-02');
  });
});
