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
import type * as xmlReaderModule from './xmlReaders';

/** The fractions of the progress at which decoding and reading end. The conversion follows. */
const DECODING_END = 0.1;
const READING_END = 0.7;

type PlanContent = Exclude<SourceContent, { format: 'json' | 'invalidEncoding' }>;
type XmlReaders = typeof xmlReaderModule;

function createReader(
  content: PlanContent,
  options: TableOptions,
  xmlReaders: XmlReaders,
): Job<ImportPlan> {
  switch (content.format) {
    case 'outline':
      return readOutline(content.text);
    case 'delimited':
      return readTable(readDelimitedText(content.text, content.delimiter), options);
    case 'workbook':
      return readTable(xmlReaders.readWorkbook(content.bytes), options);
    case 'mspdi':
      return xmlReaders.readMspdi(content.text);
    case 'ganttProject':
      return xmlReaders.readGanttProject(content.text);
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

function* importSource(
  source: ImportSource,
  options: ImportOptions,
  xmlReaders: XmlReaders,
): Job<ImportResult> {
  const matcher = createHeaderMatcher(options.columnTitles);
  const content = yield* scaleProgress(
    classifySource(source, options.encoding, matcher),
    0,
    DECODING_END,
  );
  if (content.format === 'invalidEncoding') return { kind: 'invalidEncoding' };
  if (content.format === 'json') return recognizeProjectArchive(content.text);

  const tableOptions = { ...options, matcher, isHeaderRequired: source.kind === 'file' };
  const reader = createReader(content, tableOptions, xmlReaders);
  const plan = yield* scaleProgress(reader, DECODING_END, READING_END);
  if (plan.rows.length === 0) throw new ImportError({ reason: 'nothingToImport' });
  const fileTitle = source.kind === 'file' ? source.name.replace(/\.\w+$/, '') : '';
  const conversion = convertPlan({ ...plan, title: plan.title || fileTitle }, options);
  const result = yield* scaleProgress(conversion, READING_END, 1);
  return { ...result, columns: plan.columns ?? [], dateOrder: plan.dateOrder ?? null };
}

function* catchRefusal(job: Job<ImportResult>): Job<ImportResult> {
  try {
    return yield* job;
  } catch (error) {
    if (error instanceof ImportError) return { kind: 'refused', refusal: error.refusal };
    throw error;
  }
}

/** Returns the job that imports `source`. It changes no state, and invalid input is a result. */
export async function createImportJob(
  source: ImportSource,
  options: ImportOptions,
): Promise<Job<ImportResult>> {
  return catchRefusal(importSource(source, options, await import('./xmlReaders')));
}
