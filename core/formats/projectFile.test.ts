import { readVersion1Fixture, unwrapRead } from '@/test/support/storageFixtures';

import { parseProjectArchive } from './backupFile';
import {
  decodeProjectFile,
  decodeProjectHeader,
  parseProjectFile,
  serializeProjectFile,
} from './projectFile';

const FIXTURE_TEXT = readVersion1Fixture('project');
const FIXTURE = JSON.parse(FIXTURE_TEXT);

function patchRecord(listName: string, index: number, patch: object): object {
  return { [listName]: FIXTURE[listName].with(index, { ...FIXTURE[listName][index], ...patch }) };
}

describe('project file', () => {
  test.each([
    ['an empty title', { title: '' }],
    ['a title of 121 characters', { title: 'x'.repeat(121) }],
    ['an id that is a path', { id: '../settings' }],
    ['no working weekday', { workingWeekdays: [] }],
    ['a missing task list', { tasks: undefined }],
    ['a date that does not exist', patchRecord('tasks', 1, { start: '2027-02-30' })],
    ['a deadline that is not a date', patchRecord('tasks', 1, { deadline: 'soon' })],
    ['a year after 2199', patchRecord('tasks', 1, { start: '2200-01-01' })],
    ['a task of 0 days', patchRecord('tasks', 1, { durationDays: 0 })],
    ['a milestone of 1 day', patchRecord('tasks', 3, { durationDays: 1 })],
    ['markup in a color', patchRecord('tasks', 1, { color: '"/><script>' })],
    ['a holiday that ends before it starts', patchRecord('holidays', 0, { endDate: '2027-03-02' })],
  ])('refuses %s as an invalid field', (_description, patch) => {
    expect(decodeProjectFile({ ...FIXTURE, ...patch })).toEqual({
      ok: false,
      cause: 'invalidField',
    });
  });

  test.each([
    ['a duplicate task id', patchRecord('tasks', 3, { id: 'survey' })],
    ['an unknown parent', patchRecord('tasks', 1, { parentId: 'missing' })],
    ['a task that is its own parent', patchRecord('tasks', 0, { parentId: 'design' })],
    ['a link to an unknown task', patchRecord('links', 0, { toTaskId: 'missing' })],
    ['a loop through a parent', patchRecord('links', 0, { fromTaskId: 'approval' })],
    ['an assignment of an unknown person', { resources: [] }],
    ['a callout on an unknown task', patchRecord('annotations', 0, { taskId: 'missing' })],
    ['an end after 2199', patchRecord('tasks', 1, { start: '2199-12-31' })],
  ])('refuses %s as an invalid structure', (_description, patch) => {
    expect(decodeProjectFile({ ...FIXTURE, ...patch })).toEqual({
      ok: false,
      cause: 'invalidStructure',
    });
  });

  test.each([
    ['an empty file', '', 'invalidJson'],
    ['a truncated file', FIXTURE_TEXT.slice(0, 500), 'invalidJson'],
    ['a settings file', readVersion1Fixture('settings'), 'unknownFormat'],
    ['JSON from another app', '[1, 2]', 'unknownFormat'],
    ['a newer version', '{"format":"spanwise-project","schemaVersion":2}', 'newerVersion'],
  ])('names the cause for %s', (_description, text, cause) => {
    expect(parseProjectFile(text)).toEqual({ ok: false, cause });
  });

  test('clamps an out-of-range day width', () => {
    expect(unwrapRead(decodeProjectFile({ ...FIXTURE, dayWidth: 500 })).viewState.dayWidth).toBe(
      96,
    );
  });

  test('saves a day width of NaN as the default', () => {
    const document = unwrapRead(decodeProjectFile(FIXTURE));
    const viewState = { ...document.viewState, dayWidth: NaN };

    const text = serializeProjectFile({ ...document, viewState });

    expect(unwrapRead(parseProjectFile(text)).viewState.dayWidth).toBe(12);
  });

  test('writes the id of a copy into the links that it shares with the original', () => {
    const document = unwrapRead(decodeProjectFile(FIXTURE));
    serializeProjectFile(document);

    const text = serializeProjectFile({
      ...document,
      project: { ...document.project, id: 'copy' },
    });

    expect(JSON.parse(text).links[0].projectId).toBe('copy');
  });

  test('reads the header without validating the tasks', () => {
    expect(decodeProjectHeader({ ...FIXTURE, tasks: [null] }).ok).toBe(true);
  });
});

describe('project archive', () => {
  test('treats a project file as an archive of one project', () => {
    expect(unwrapRead(parseProjectArchive(FIXTURE_TEXT))).toEqual([FIXTURE]);
  });

  test.each(['spanwise-backup', 'spanwise-project'])('refuses a newer %s', (format) => {
    const result = parseProjectArchive(JSON.stringify({ format, schemaVersion: 2 }));

    expect(result).toEqual({ ok: false, cause: 'newerVersion' });
  });
});
