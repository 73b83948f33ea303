import { scaleProgress, type Job } from '@/core/job';
import type { ImportOptions, ImportResult, ImportSource } from '@/types/import.types';

import { parseProjectArchive } from '../backupFile';
import { convertPlan } from './convert/convertPlan';
import { ImportError } from './importError';
import type { ImportPlan } from './importPlan';
import { readOutline } from './outlineReader';
import { classifySource, type SourceContent } from './sourceFormat';
import { readDelimitedText } from './table/delimitedReader';
import { createHeaderMatcher } from './table/headerMatcher';
import { readTable, type TableOptions } from './table/tableReader';

/** The fraction of the progress that reading takes; the conversion takes the rest. */
const READING_FRACTION = 0.7;

type PlanContent = Exclude<SourceContent, { format: 'json' | 'invalidEncoding' }>;

/** The XML and workbook parsers are evaluated only when a source needs them. */
async function loadReader(content: PlanContent, options: TableOptions): Promise<Job<ImportPlan>> {
  switch (content.format) {
    case 'outline':
      return readOutline(content.text);
    case 'delimited':
      return readTable(readDelimitedText(content.text, content.delimiter), options);
    case 'workbook':
      return readTable(
        (await import('./workbook/workbookReader')).readWorkbook(content.bytes),
        options,
      );
    case 'mspdi':
      return (await import('./xml/mspdiReader')).readMspdi(content.text);
    case 'ganttProject':
      return (await import('./xml/ganttProjectReader')).readGanttProject(content.text);
  }
}

function recognizeProjectArchive(text: string): ImportResult {
  const archive = parseProjectArchive(text);
  if (archive.ok) return { kind: 'projectArchive', text };
  if (archive.cause === 'newerVersion') throw new ImportError({ reason: 'newerVersion' });
  throw new ImportError({
    reason: archive.cause === 'unknownFormat' ? 'unsupportedFile' : 'malformedFile',
  });
}

function toRefusedResult(error: unknown): ImportResult {
  if (error instanceof ImportError) return { kind: 'refused', refusal: error.refusal };
  throw error;
}

function* createCompletedJob(result: ImportResult): Job<ImportResult> {
  yield 1;
  return result;
}

function* readAndConvertPlan(
  reader: Job<ImportPlan>,
  source: ImportSource,
  options: ImportOptions,
): Job<ImportResult> {
  try {
    const plan = yield* scaleProgress(reader, 0, READING_FRACTION);
    if (plan.rows.length === 0) throw new ImportError({ reason: 'nothingToImport' });
    const fileTitle = source.kind === 'file' ? source.name.replace(/\.\w+$/, '') : '';
    const conversion = convertPlan({ ...plan, title: plan.title || fileTitle }, options);
    const result = yield* scaleProgress(conversion, READING_FRACTION, 1);
    return { ...result, columns: plan.columns ?? [], dateOrder: plan.dateOrder ?? null };
  } catch (error) {
    return toRefusedResult(error);
  }
}

/** Returns the job that imports `source`. It changes no state, and invalid input is a result. */
export async function createImportJob(
  source: ImportSource,
  options: ImportOptions,
): Promise<Job<ImportResult>> {
  try {
    const matcher = createHeaderMatcher(options.columnTitles);
    const content = classifySource(source, options.encoding, matcher);
    if (content.format === 'invalidEncoding')
      return createCompletedJob({ kind: 'invalidEncoding' });
    if (content.format === 'json') return createCompletedJob(recognizeProjectArchive(content.text));
    const reader = await loadReader(content, {
      ...options,
      matcher,
      isHeaderRequired: source.kind === 'file',
    });
    return readAndConvertPlan(reader, source, options);
  } catch (error) {
    return createCompletedJob(toRefusedResult(error));
  }
}
