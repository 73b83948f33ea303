import fc from 'fast-check';

import { parseIsoDate } from '@/core/calendar/epochDay';
import { runJob } from '@/core/job';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { listScheduledTasks } from '@/core/schedule/scheduledTask';
import { generatePlan, PLAN_SHAPES } from '@/test/support/generatePlan';
import {
  appendTasks,
  createClipboardSource,
  createFileSource,
  importTasks,
  listNamedLinks,
  listResourceNames,
} from '@/test/support/importFixtures';
import { buildProject } from '@/test/support/projectBuilders';
import type { Project } from '@/types/project.types';

import { formatClipboardText, formatCsv } from './delimitedText';
import { formatMspdi } from './mspdi';
import { formatOutlineText } from './outlineText';

const SPECIAL_NAMES = ['</svg><script>', '=SUM(A1)', 'Plan [v2] / ก่อสร้าง'];

const project = buildProject({
  tasks: [
    {
      id: 'P',
      children: [{ id: 'A', durationDays: 2, resourceNames: ['Ann', 'Ben'], customInt: -4 }],
    },
    { id: 'M', durationDays: 0, notes: 'Call, then sign' },
  ],
  links: [['A', 'M', 3]],
});

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aZ7 ,;"\'=+-@<&|é設ก', '🏗', 'None'),
  maxLength: 6,
});
const nameArbitrary = textArbitrary.map((text) => text.trim()).filter((text) => text !== '');
const taskFieldsArbitrary = fc.record({
  name: nameArbitrary,
  notes: fc.array(textArbitrary, { maxLength: 3 }).map((lines) => lines.join('\n\t')),
  customText: textArbitrary,
  customInt: fc.option(fc.maxSafeInteger()),
  customFloat: fc.option(fc.integer().map((value) => value / 1000)),
});
const TASK_COUNT = 12;
const projectArbitrary = fc
  .record({
    seed: fc.nat(),
    shape: fc.constantFrom(...PLAN_SHAPES),
    taskFields: fc.array(taskFieldsArbitrary, { minLength: TASK_COUNT, maxLength: TASK_COUNT }),
    resourcePrefix: nameArbitrary,
  })
  .map(({ seed, shape, taskFields, resourcePrefix }): Project => {
    const plan = generatePlan({ taskCount: TASK_COUNT, shape, seed });
    return {
      ...plan,
      tasks: plan.tasks.map((task, index) => ({ ...task, ...taskFields[index] })),
      resources: plan.resources.map((resource, index) => ({
        ...resource,
        name: `${resourcePrefix}${index}`,
      })),
    };
  });

/** Returns the values of the 13 CSV columns, and each task's end. */
function describeColumns(plan: Project) {
  const tasks = listScheduledTasks(computeSchedule(plan)).map(
    ({ task, wbs, start, end, durationDays, percentDone }) => {
      const { name, type, priority, customText, customInt, customFloat, notes } = task;
      return {
        wbs,
        name,
        type,
        start,
        end,
        durationDays,
        percentDone,
        priority,
        customText,
        customInt,
        customFloat,
        notes,
      };
    },
  );
  return { tasks, resources: listResourceNames(plan), links: listNamedLinks(plan).sort() };
}

function createMspdiSource(plan: Project) {
  return createFileSource('plan.xml', runJob(formatMspdi(plan)));
}

describe('CSV', () => {
  test('has a byte order mark, 13 columns and ISO dates', () => {
    expect(runJob(formatCsv(project)).split('\r\n')).toEqual([
      '\ufeffWBS,Name,Type,Start,Duration,PercentDone,Priority,Resources,Predecessors,CustomText,CustomInt,CustomFloat,Notes',
      '1,P,task,2027-03-01,2,0,3,,,,,,',
      '1.1,A,task,2027-03-01,2,0,3,Ann;Ben,,,-4,,',
      '2,M,milestone,2027-03-08,0,0,3,,1.1+3d,,,,"Call, then sign"',
      '',
    ]);
  });

  test('reports progress while it writes a long plan', () => {
    expect([...formatCsv(generatePlan({ taskCount: 1000 }))]).toEqual([0, 0.5]);
  });

  test('keeps its 13 columns when reimported on the same calendar', async () => {
    const property = fc.asyncProperty(projectArbitrary, async (plan) => {
      const emptyPlan = {
        ...plan,
        tasks: [],
        links: [],
        resources: [],
        assignments: [],
        annotations: [],
      };

      const result = await appendTasks(emptyPlan, runJob(formatCsv(plan)));

      expect(describeColumns(result.project)).toEqual(describeColumns(plan));
      expect(result.warnings).toEqual([]);
    });

    await fc.assert(property, { seed: 2027, numRuns: 50 });
  });
});

describe('copied text', () => {
  test('has the selected subtrees, without links that leave them', () => {
    expect(
      runJob(formatClipboardText(project, ['M']))
        .split('\n')
        .slice(1),
    ).toEqual(['2\tM\tmilestone\t2027-03-08\t0\t0\t3\t\t\t\t\t\tCall, then sign']);
  });

  test('reimports as a table', async () => {
    const result = await importTasks(createClipboardSource(runJob(formatClipboardText(project))));

    expect(describeColumns(result.project)).toEqual(describeColumns(project));
  });
});

test('outline text indents with tabs', () => {
  expect(formatOutlineText(project)).toBe('P\n\tA\nM\n');
});

describe('MSPDI', () => {
  test('reimports as a new project with the same tasks and dates', async () => {
    const property = fc.asyncProperty(projectArbitrary, async (plan) => {
      const result = await importTasks(createMspdiSource(plan));

      expect(describeColumns(result.project)).toEqual(describeColumns(plan));
      expect(result.warnings).toEqual([]);
    });

    await fc.assert(property, { seed: 2027, numRuns: 25 });
  });

  test('keeps the deadline and the baseline', async () => {
    const plan = buildProject({
      tasks: [
        { id: 'A', deadline: '2027-03-09', baselineStart: '2027-03-02', baselineEnd: '2027-03-03' },
      ],
    });

    const result = await importTasks(createMspdiSource(plan));

    expect({ ...result.project.tasks[0], id: 'A' }).toEqual(plan.tasks[0]);
  });

  test('gives an assignment the completed and remaining work of its task', () => {
    const plan = buildProject({
      tasks: [{ id: 'A', durationDays: 5, percentDone: 40, resourceNames: ['Ann'] }],
    });

    const xml = runJob(formatMspdi(plan));

    expect(xml).toContain('<ActualWork>PT16H0M0S</ActualWork>');
    expect(xml).toContain('<RemainingWork>PT24H0M0S</RemainingWork>');
  });

  test('cuts a holiday around an extra working date', () => {
    const holiday = {
      id: 'H',
      label: '',
      startDate: parseIsoDate('2027-03-08'),
      endDate: parseIsoDate('2027-03-12'),
    };
    const xml = runJob(
      formatMspdi({ ...buildProject({ extraWorkingDates: ['2027-03-10'] }), holidays: [holiday] }),
    );

    const days = [...xml.matchAll(/<(?:From|To)Date>2027-03-(\d+)/g)].map((match) => match[1]);

    expect(days).toEqual(['08', '09', '11', '12', '10', '10']);
  });
});

describe('user text', () => {
  const plan = buildProject({ tasks: SPECIAL_NAMES.map((id) => ({ id })) });

  test.each([
    ['CSV', () => createFileSource('plan.csv', runJob(formatCsv(plan)))],
    ['copied text', () => createClipboardSource(runJob(formatClipboardText(plan)))],
    ['outline text', () => createFileSource('plan.txt', formatOutlineText(plan))],
    ['MSPDI', () => createMspdiSource(plan)],
  ])('reimports unchanged from %s', async (_format, createSource) => {
    const result = await importTasks(createSource());

    expect(result.project.tasks.map(({ name }) => name)).toEqual(SPECIAL_NAMES);
  });

  test('is not a formula in a spreadsheet', () => {
    expect(runJob(formatCsv(plan))).toContain(",'=SUM(A1),");
    expect(runJob(formatClipboardText(plan))).toContain("\t'=SUM(A1)\t");
  });

  test('is not markup in XML', () => {
    expect(runJob(formatMspdi(plan))).toContain('<Name>&lt;/svg&gt;&lt;script&gt;</Name>');
  });
});
