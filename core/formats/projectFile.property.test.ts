import fc from 'fast-check';

import { MAX_EPOCH_DAY, MIN_EPOCH_DAY } from '@/core/calendar/epochDay';
import { ALL_WEEKDAYS } from '@/core/defaults';
import { generatePlan, PLAN_SHAPES } from '@/test/support/generatePlan';
import { readVersion1Fixture, unwrapRead } from '@/test/support/storageFixtures';
import {
  ANNOTATION_KINDS,
  DATE_FORMATS,
  FONT_FAMILIES,
  LABEL_FIELDS,
  LINE_TYPES,
  type Project,
  type ProjectDocument,
  TASK_FIELDS,
} from '@/types/project.types';

import { parseProjectArchive, serializeBackupFile } from './backupFile';
import { decodeProjectFile, parseProjectFile, serializeProjectFile } from './projectFile';

const SEED = 20270301;

const text = fc.string({ unit: 'binary', maxLength: 20 });
const nonEmptyText = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });
const day = fc.integer({ min: MIN_EPOCH_DAY, max: MAX_EPOCH_DAY });
const timestamp = fc.integer({ min: 0, max: Date.parse('2199-12-31') });
// JSON has no negative zero.
const decimal = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
const color = fc.stringMatching(/^#[0-9A-F]{6}$/);
const textStyle = {
  fontFamily: fc.constantFrom(...FONT_FAMILIES),
  fontSize: fc.integer({ min: 9, max: 24 }),
  shadow: fc.boolean(),
};

const taskFields = fc.record({
  ...textStyle,
  name: nonEmptyText,
  percentDone: fc.integer({ min: 0, max: 100 }),
  priority: fc.integer({ min: 1, max: 5 }),
  color,
  lineType: fc.constantFrom(...LINE_TYPES),
  notes: text,
  customText: text,
  customInt: fc.option(fc.maxSafeInteger()),
  customFloat: fc.option(decimal),
  deadline: fc.option(day),
  baselineStart: fc.option(day),
  baselineEnd: fc.option(day),
});

/** Keeps the structure of `plan` and randomizes its other fields. */
function createProjectArbitrary(plan: Project): fc.Arbitrary<Project> {
  const annotation = fc.record({
    ...textStyle,
    id: fc.uuid(),
    taskId: fc.option(fc.constantFrom(...plan.tasks.map((task) => task.id))),
    kind: fc.constantFrom(...ANNOTATION_KINDS),
    text,
    x: decimal,
    y: decimal,
    width: decimal,
    height: decimal,
    fill: color,
    border: color,
  });
  const projectFields = fc.record({
    id: fc.uuid(),
    title: nonEmptyText,
    startDate: day,
    workingWeekdays: fc.subarray([...ALL_WEEKDAYS], { minLength: 1 }),
    extraWorkingDates: fc.array(day),
    dateFormat: fc.constantFrom(...DATE_FORMATS),
    showWeekNumbers: fc.boolean(),
    leftLabelField: fc.constantFrom(...LABEL_FIELDS),
    rightLabelField: fc.constantFrom(...LABEL_FIELDS),
    visibleColumns: fc.shuffledSubarray([...TASK_FIELDS]),
    tasks: fc.tuple(
      ...plan.tasks.map((task) => taskFields.map((fields) => ({ ...task, ...fields }))),
    ),
    annotations: fc.uniqueArray(annotation, { selector: ({ id }) => id, maxLength: 3 }),
  });
  return projectFields.map((fields) => ({ ...plan, ...fields }));
}

const documentArbitrary: fc.Arbitrary<ProjectDocument> = fc
  .record({
    shape: fc.constantFrom(...PLAN_SHAPES),
    taskCount: fc.integer({ min: 2, max: 25 }),
    seed: fc.integer({ min: 1, max: 1_000_000 }),
  })
  .map(generatePlan)
  .chain((plan) =>
    fc.record({
      project: createProjectArbitrary(plan),
      viewState: fc.record({
        dayWidth: fc.double({ min: 1, max: 96, noNaN: true }),
        collapsedTaskIds: fc.subarray(plan.tasks.map((task) => task.id)).map((ids) => new Set(ids)),
        showCriticalPath: fc.boolean(),
        showBaseline: fc.boolean(),
      }),
      thumbnail: fc.base64String(),
      createdAt: timestamp,
      updatedAt: timestamp,
      deletedAt: fc.option(timestamp),
    }),
  );

/** Replaces one JSON value of `fileText` with another of its values, a random one, or nothing. */
function createValueMutation(fileText: string): fc.Arbitrary<string> {
  const values: unknown[] = [];
  JSON.parse(fileText, (_key, value) => {
    values.push(value);
    return value;
  });
  const boundaryValue = fc.constantFrom(undefined, -1, 0, 10_000, '1900-01-01', '2199-12-31');
  const replacement = fc.oneof(fc.constantFrom(...values), boundaryValue, fc.jsonValue());
  return fc
    .tuple(fc.noBias(fc.nat(values.length - 2)), replacement)
    .map(([targetIndex, newValue]) => {
      let index = 0;
      const json = JSON.parse(fileText, (_key, value) =>
        index++ === targetIndex ? newValue : value,
      );
      return JSON.stringify(json);
    });
}

/** Replaces a run of characters of `fileText`. */
function createTextMutation(fileText: string): fc.Arbitrary<string> {
  return fc
    .tuple(fc.noBias(fc.nat(fileText.length)), fc.nat(40), text)
    .map(
      ([start, length, insertion]) =>
        fileText.slice(0, start) + insertion + fileText.slice(start + length),
    );
}

function listReadableDocuments(archiveText: string): ProjectDocument[] {
  const archive = parseProjectArchive(archiveText);
  const results = archive.ok ? archive.value.map(decodeProjectFile) : [];
  return results.flatMap((result) => (result.ok ? [result.value] : []));
}

function expectRoundTrip(document: ProjectDocument): void {
  expect(unwrapRead(parseProjectFile(serializeProjectFile(document)))).toEqual(document);
}

test('a project file round-trips whole', () => {
  fc.assert(fc.property(documentArbitrary, expectRoundTrip), { seed: SEED, numRuns: 60 });
});

test('a backup round-trips whole', () => {
  const property = fc.property(fc.array(documentArbitrary, { maxLength: 3 }), (documents) => {
    const backupText = serializeBackupFile(documents.map(serializeProjectFile));

    expect(listReadableDocuments(backupText)).toEqual(documents);
  });
  fc.assert(property, { seed: SEED, numRuns: 10 });
});

test.each(['project', 'backup'] as const)(
  'a mutated %s file is refused, or opens and saves again',
  (fixtureName) => {
    const fileText = readVersion1Fixture(fixtureName);
    const mutation = fc.oneof(createValueMutation(fileText), createTextMutation(fileText));
    const property = fc.property(mutation, (mutatedText) => {
      listReadableDocuments(mutatedText).forEach(expectRoundTrip);
    });
    expect.hasAssertions();
    fc.assert(property, { seed: SEED, numRuns: 500 });
  },
);
