import { Zip, ZipDeflate } from 'fflate';

import { LIMITS } from '@/core/limits';
import {
  createClipboardSource,
  createFileSource,
  getRefusal,
  importTasks,
} from '@/test/support/importFixtures';
import { buildProject } from '@/test/support/projectBuilders';

const EXCESS_TASK_COUNT = LIMITS.maxTaskCount + 1;

function buildNestedOutline(levelCount: number) {
  const lines = Array.from({ length: levelCount }, (_line, depth) => `${'\t'.repeat(depth)}A`);
  return createClipboardSource(lines.join('\n'));
}

/** A streamed archive declares no sizes ahead of its data. */
function buildStreamedArchive(unpackedByteCount: number): Uint8Array {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entry = new ZipDeflate('xl/workbook.xml', { level: 1 });
  archive.add(entry);
  entry.push(new Uint8Array(unpackedByteCount), true);
  archive.end();
  return Uint8Array.from(Buffer.concat(chunks));
}

test.each([
  ['plan.csv', `Name\n${'A\n'.repeat(EXCESS_TASK_COUNT)}`],
  ['plan.txt', 'A\n'.repeat(EXCESS_TASK_COUNT)],
  ['plan.gan', `<project><tasks>${'<task/>'.repeat(EXCESS_TASK_COUNT)}</tasks></project>`],
  ['plan.xml', `<Project><Tasks>${'<Task/>'.repeat(EXCESS_TASK_COUNT)}</Tasks></Project>`],
])('refuses too many tasks in %s', async (name, text) => {
  expect(await getRefusal(createFileSource(name, text))).toEqual({
    reason: 'limitExceeded',
    limit: 'taskCount',
  });
});

test('accepts exactly the maximum number of tasks', async () => {
  expect((await importTasks(`Name\n${'A\n'.repeat(LIMITS.maxTaskCount)}`)).taskCount).toBe(20_000);
});

test('counts the tasks of the open project towards the limit', async () => {
  const target = {
    kind: 'openProject',
    project: buildProject({ tasks: [{ id: 'Old' }] }),
  } as const;

  expect(await getRefusal(`Name\n${'A\n'.repeat(LIMITS.maxTaskCount)}`, { target })).toMatchObject({
    limit: 'taskCount',
  });
});

test('refuses too many links', async () => {
  const ids = Array.from({ length: 450 }, (_id, index) => index + 1);
  const lines = ids.map((id, index) => `${id},A,${ids.slice(0, index).join(';')}`);

  expect(await getRefusal(`ID,Name,Predecessors\n${lines.join('\n')}`)).toMatchObject({
    limit: 'linkCount',
  });
});

test('accepts 50 outline levels', async () => {
  expect((await importTasks(buildNestedOutline(50))).taskCount).toBe(50);
});

test('refuses 51 outline levels', async () => {
  expect(await getRefusal(buildNestedOutline(51))).toMatchObject({
    limit: 'outlineLevels',
    rowNumber: 51,
  });
});

test.each([
  ['A,2027-03-01,,10001', 'durationDays'],
  ['A,2027-03-01,2127-03-01,', 'durationDays'],
  ['A,1899-12-31,,1', 'yearRange'],
  ['A,2200-01-01,,1', 'yearRange'],
])('refuses the row %s by naming %s', async (line, limit) => {
  expect(await getRefusal(`Name,Start,End,Duration\n${line}`)).toEqual({
    reason: 'limitExceeded',
    limit,
    rowNumber: 2,
  });
});

test('refuses a task that would end after the last year', async () => {
  expect(await getRefusal('Name,Start,Duration\nA,2199-12-30,9')).toMatchObject({
    limit: 'yearRange',
  });
});

test('refuses an oversized file', async () => {
  const source = createFileSource('plan.csv', new Uint8Array(LIMITS.maxImportBytes + 1));

  expect(await getRefusal(source)).toMatchObject({ limit: 'fileSize' });
});

test('stops unpacking at the size limit', async () => {
  const source = createFileSource('plan.xlsx', buildStreamedArchive(LIMITS.maxImportBytes + 1));

  expect(await getRefusal(source)).toMatchObject({ limit: 'fileSize' });
});
