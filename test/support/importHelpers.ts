import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { formatIsoDate, parseIsoDate } from '@/core/calendar/epochDay';
import { DEFAULT_DATE_FORMAT } from '@/core/defaults';
import { createImportJob } from '@/core/formats/import/importJob';
import { runJob } from '@/core/progress';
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

interface WorkbookSpec {
  /** The `row` elements of the first tab. Styles: 1 date, 2 percent, 3 indented, 4 custom date. */
  readonly rows: string;
  /** The content of each `si` element. */
  readonly sharedStrings?: readonly string[];
  readonly properties?: string;
  /** The content of the first tab's `sheetPr` element. */
  readonly sheetProperties?: string;
}

/** Returns a workbook whose first tab is stored as `sheet2.xml`, before a second tab. */
export function buildWorkbook({
  rows,
  sharedStrings = [],
  properties = '',
  sheetProperties = '',
}: WorkbookSpec): Uint8Array {
  const parts = {
    'xl/workbook.xml': `<workbook><workbookPr ${properties}/><sheets>
      <sheet name="Plan" r:id="plan"/><sheet name="Budget" r:id="budget"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="budget" Type="types/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="plan" Type="types/worksheet" Target="/xl/worksheets/sheet2.xml"/>
      <Relationship Id="styles" Type="types/styles" Target="styles.xml"/>
      <Relationship Id="strings" Type="types/sharedStrings" Target="sharedStrings.xml"/>
      </Relationships>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts><numFmt numFmtId="164" formatCode="[$-407]d\\ mmm"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="9"/>
      <xf numFmtId="0"><alignment indent="1"/></xf><xf numFmtId="164"/></cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings.map((item) => `<si>${item}</si>`).join('')}</sst>`,
    'xl/worksheets/sheet1.xml': '<worksheet><sheetData/></worksheet>',
    'xl/worksheets/sheet2.xml': `<worksheet><sheetPr>${sheetProperties}</sheetPr>
      <sheetData>${rows}</sheetData></worksheet>`,
  };
  const entries = Object.entries(parts).map(([partPath, xml]) => [partPath, strToU8(xml)] as const);
  return zipSync(Object.fromEntries(entries), { level: 1, mtime: new Date(2027, 2, 1) });
}

export function renderTextCells(...texts: readonly string[]): string {
  return texts.map((text) => `<c t="inlineStr"><is><t>${text}</t></is></c>`).join('');
}
