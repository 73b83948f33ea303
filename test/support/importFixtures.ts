import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8 } from 'fflate';

import { formatIsoDate, parseIsoDate } from '@/core/calendar/epochDay';
import { DEFAULT_DATE_FORMAT } from '@/core/defaults';
import { createImportJob } from '@/core/formats/import/importJob';
import { runJob } from '@/core/job';
import { getTaskResources } from '@/core/schedule/assignments';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { listScheduledTasks } from '@/core/schedule/scheduledTask';
import type {
  ImportOptions,
  ImportRefusal,
  ImportResult,
  ImportSource,
  TaskImport,
} from '@/types/import.types';
import type { Project } from '@/types/project.types';

import { createIdSequence, DEFAULT_START, getTask } from './projectBuilders';

/** A string is the content of a CSV file. */
type TestSource = string | ImportSource;

export function readImportFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../fixtures/import', fileName), 'utf8');
}

export function createFileSource(name: string, content: string | Uint8Array): ImportSource {
  return { kind: 'file', name, bytes: typeof content === 'string' ? strToU8(content) : content };
}

export function createClipboardSource(text: string): ImportSource {
  return { kind: 'clipboard', text };
}

/** By default the target is a new project, and today is Monday 1 March 2027. */
export async function runImport(
  source: TestSource,
  options: Partial<ImportOptions> = {},
): Promise<ImportResult> {
  const job = await createImportJob(
    typeof source === 'string' ? createFileSource('plan.csv', source) : source,
    {
      target: {
        kind: 'newProject',
        defaultTitle: 'Untitled',
        today: parseIsoDate(DEFAULT_START),
        dateFormat: DEFAULT_DATE_FORMAT,
      },
      columnTitles: {},
      createId: createIdSequence('imported'),
      ...options,
    },
  );
  return runJob(job);
}

export async function importTasks(
  source: TestSource,
  options?: Partial<ImportOptions>,
): Promise<TaskImport> {
  const result = await runImport(source, options);
  if (result.kind !== 'tasks')
    throw new Error(`Expected tasks, received ${JSON.stringify(result)}`);
  return result;
}

export function appendTasks(project: Project, source: TestSource): Promise<TaskImport> {
  return importTasks(source, { target: { kind: 'openProject', project } });
}

export async function getRefusal(
  source: TestSource,
  options?: Partial<ImportOptions>,
): Promise<ImportRefusal> {
  const result = await runImport(source, options);
  if (result.kind !== 'refused') throw new Error(`Expected a refusal, received "${result.kind}"`);
  return result.refusal;
}

/** Returns `Name 2027-03-01 2027-03-02` for each task. */
export function listTaskDates(project: Project): string[] {
  return listScheduledTasks(computeSchedule(project)).map(
    ({ task, start, end }) => `${task.name} ${formatIsoDate(start)} ${formatIsoDate(end)}`,
  );
}

export function listNamedLinks(project: Project): [from: string, to: string, lagDays: number][] {
  return project.links.map(({ fromTaskId, toTaskId, lagDays }) => [
    getTask(project, fromTaskId).task.name,
    getTask(project, toTaskId).task.name,
    lagDays,
  ]);
}

export function listResourceNames(project: Project): string[][] {
  return project.tasks.map(({ id }) => getTaskResources(project, id).map(({ name }) => name));
}
