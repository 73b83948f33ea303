// Imports each file as a new project and prints one line of JSON per file.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatIsoDate } from '@/core/calendar/epochDay';
import { DEFAULT_DATE_FORMAT } from '@/core/defaults';
import { createImportJob } from '@/core/formats/import/importJob';
import { parseProjectFile } from '@/core/formats/projectFile';
import { runJob } from '@/core/job';
import { getWbs } from '@/core/outline/tree';
import { getTaskResources } from '@/core/schedule/assignments';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getPredecessors } from '@/core/schedule/predecessors';
import { listScheduledTasks } from '@/core/schedule/scheduledTask';
import { getColumnTitlesInAllLanguages } from '@/locales/columnTitles';
import type {
  ImportOptions,
  ImportRefusal,
  ImportResult,
  ImportWarning,
} from '@/types/import.types';
import { DATE_FORMATS, type Project } from '@/types/project.types';
import { getLocalDay } from '@/utils/localDay';

const USAGE = `Usage: npm run -s inspect -- [--encoding LABEL] [--date-format FORMAT] FILE...
FORMAT is one of: ${DATE_FORMATS.join(', ')}`;

function describeTasks(project: Project): object[] {
  const schedule = computeSchedule(project);
  return listScheduledTasks(schedule).map(({ task, ...scheduled }) => ({
    wbs: scheduled.wbs,
    name: task.name,
    type: task.type,
    start: formatIsoDate(scheduled.start),
    end: formatIsoDate(scheduled.end),
    durationDays: scheduled.durationDays,
    percentDone: scheduled.percentDone,
    priority: task.priority,
    resources: getTaskResources(project, task.id).map(({ name }) => name),
    predecessors: getPredecessors(schedule, scheduled.taskIndex).map(({ taskIndex, link }) => ({
      wbs: getWbs(schedule.outline, taskIndex),
      lagDays: link.lagDays,
    })),
    customText: task.customText,
    customInt: task.customInt,
    customFloat: task.customFloat,
    notes: task.notes,
    slackDays: scheduled.slackDays,
    isCritical: scheduled.isCritical,
  }));
}

function describeWarning(warning: ImportWarning): object {
  if (warning.kind === 'extraWorkingDates')
    return { ...warning, dates: warning.dates.map(formatIsoDate) };
  if (warning.kind !== 'movedDates') return warning;
  const [from, to] = [warning.from, warning.to].map(({ start, end }) => ({
    start: formatIsoDate(start),
    end: formatIsoDate(end),
  }));
  return { ...warning, from, to };
}

function describeRefusal({ reason, ...details }: ImportRefusal): string {
  const entries = Object.entries(details).filter(([, value]) => value !== undefined);
  return [reason, ...entries.map((entry) => entry.join('='))].join(' ');
}

/** Throws if the review screen would not let the user import `result` as it is. */
function describeResult(result: ImportResult): object {
  if (result.kind === 'refused') throw new Error(describeRefusal(result.refusal));
  if (result.kind === 'invalidEncoding') {
    throw new Error('invalidEncoding: pass --encoding with the label that the file was saved in');
  }
  if (result.kind === 'projectArchive') {
    const file = parseProjectFile(result.text);
    if (!file.ok) throw new Error(`${file.cause}: expected the file of a single project`);
    return { tasks: describeTasks(file.value.project), skippedRows: [], warnings: [] };
  }
  const { project, skippedRows, warnings, dateOrder } = result;
  if (dateOrder?.isAmbiguous) {
    throw new Error(`ambiguousDateOrder: pass --date-format to read "${dateOrder.sampleText}"`);
  }
  return { tasks: describeTasks(project), skippedRows, warnings: warnings.map(describeWarning) };
}

async function inspectFile(filePath: string, options: ImportOptions): Promise<object> {
  try {
    const source = {
      kind: 'file',
      name: path.basename(filePath),
      bytes: await readFile(filePath),
    } as const;
    return describeResult(runJob(await createImportJob(source, options)));
  } catch (error) {
    process.exitCode = 1;
    return { error: error instanceof Error ? error.message : String(error) };
  }
}

async function runCommand(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string' },
      'date-format': { type: 'string', default: DEFAULT_DATE_FORMAT },
    },
  });
  const dateFormat = DATE_FORMATS.find((format) => format === values['date-format']);
  if (!dateFormat || filePaths.length === 0) {
    console.error(USAGE);
    process.exit(2);
  }
  const options: ImportOptions = {
    target: {
      kind: 'newProject',
      defaultTitle: 'Import',
      today: getLocalDay(Date.now()),
      dateFormat,
    },
    encoding: values.encoding,
    columnTitles: getColumnTitlesInAllLanguages(),
    createId: randomUUID,
  };
  for (const filePath of filePaths)
    console.log(JSON.stringify(await inspectFile(filePath, options)));
}

void runCommand();
