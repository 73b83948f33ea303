import { BAR_PALETTE, DEFAULT_PRIORITY } from '@/core/defaults';
import { LIST_SEPARATOR, splitList } from '@/core/formats/csvConventions';
import { mapInBatches, type Job } from '@/core/job';
import { memoize } from '@/core/memoize';
import type { DateOrder, ImportField, ImportWarning } from '@/types/import.types';

import type { ImportRow, OptionalTaskFields } from '../importPlan';
import { findRowError } from '../rowValidation';
import { parseHexColor } from '../values/color';
import { parseDateCell, parseSupportedDate } from '../values/date';
import { inferDurationNotation, parseDuration } from '../values/duration';
import { parseInteger, parseNumber, type GroupSeparator } from '../values/number';
import { isFractionalColumn, parsePercent, parseStatusPercent } from '../values/percent';
import { isMspdiPriorityColumn, parsePriority } from '../values/priority';
import { cleanName, toKeyword } from '../values/text';
import { BOOLEANS, MILESTONE_TYPES } from '../values/vocabulary';
import type { MappedTable } from './mappedTable';

/** Microsoft Project appends the assignment units, as in `Ann[50%]`. */
const ASSIGNMENT_UNITS_PATTERN = /\[[\d.,]{1,8} ?%\]/g;
const OTHER_SEPARATOR_PATTERN = /[\n、，；]/g;

interface RowContext {
  readonly table: MappedTable;
  readonly dateOrder?: DateOrder;
  readonly groupSeparator: GroupSeparator;
  /** Receives a warning for each invalid optional value. */
  readonly warnings: ImportWarning[];
}

type RowReader<Value> = (rowIndex: number) => Value;
type ValueParser<Value> = (text: string) => Value | null;

/** The reader returns null for an empty or invalid cell, and parses each distinct text once. */
function createCellReader<Value>(
  table: MappedTable,
  field: ImportField,
  parse: ValueParser<Value>,
): RowReader<Value | null> {
  const values = table.getValues(field);
  const parseOnce = memoize(parse);
  return (rowIndex) => (values[rowIndex] === '' ? null : parseOnce(values[rowIndex]));
}

function createFieldsReader(
  context: RowContext,
  names: readonly string[],
): RowReader<OptionalTaskFields> {
  const { table, dateOrder, groupSeparator, warnings } = context;

  function createReportingReader<Value>(
    field: ImportField,
    parse: ValueParser<Value>,
  ): RowReader<Value | null> {
    const values = table.getValues(field);
    const readCell = createCellReader(table, field, parse);
    return (rowIndex) => {
      const result = readCell(rowIndex);
      if (result === null && values[rowIndex] !== '') {
        const { rowNumber } = table.rows[rowIndex];
        const taskName = names[rowIndex];
        warnings.push({
          kind: 'invalidValue',
          rowNumber,
          taskName,
          field,
          value: values[rowIndex],
        });
      }
      return result;
    };
  }

  const isFractional = isFractionalColumn(table.getDistinctValues('percentDone'));
  const isMspdiScale = isMspdiPriorityColumn(table.getDistinctValues('priority'));
  const readPercent = createReportingReader('percentDone', (text) =>
    parsePercent(text, isFractional),
  );
  const readStatus = createCellReader(table, 'status', (text) =>
    text.includes('%') ? parsePercent(text) : parseStatusPercent(text),
  );
  const readPriority = createReportingReader('priority', (text) =>
    parsePriority(text, isMspdiScale),
  );
  const readColor = createReportingReader('color', parseHexColor);
  const readInteger = createReportingReader('customInt', parseInteger);
  const readFloat = createReportingReader('customFloat', (text) =>
    parseNumber(text, groupSeparator),
  );
  const readDeadline = createReportingReader('deadline', (text) =>
    parseSupportedDate(text, dateOrder),
  );
  const notes = table.getTexts('notes');
  const customTexts = table.getTexts('customText');
  return (rowIndex) => ({
    percentDone: readPercent(rowIndex) ?? readStatus(rowIndex) ?? 0,
    priority: readPriority(rowIndex) ?? DEFAULT_PRIORITY,
    color: readColor(rowIndex) ?? BAR_PALETTE[0],
    customInt: readInteger(rowIndex),
    customFloat: readFloat(rowIndex),
    deadline: readDeadline(rowIndex),
    notes: notes[rowIndex],
    customText: customTexts[rowIndex],
  });
}

function createResourcesReader(table: MappedTable): RowReader<string[]> {
  const { hasExportHeaders } = table;
  const columns = table.getValueColumns('resources');
  // Where semicolons separate the people, a comma belongs to a name such as `Lee, Ann`.
  const hasSemicolons = columns.some((cells) =>
    cells.some((cell) => cell.includes(LIST_SEPARATOR)),
  );
  const separator = hasExportHeaders || hasSemicolons ? LIST_SEPARATOR : ',';
  const parseNames = memoize((text: string) => {
    const listText = hasExportHeaders
      ? text
      : text.replace(ASSIGNMENT_UNITS_PATTERN, '').replace(OTHER_SEPARATOR_PATTERN, separator);
    return splitList(listText, separator)
      .map(cleanName)
      .filter((name) => name !== '');
  });
  return (rowIndex) => columns.flatMap((cells) => parseNames(cells[rowIndex]));
}

function createMilestoneReader(table: MappedTable): RowReader<boolean> {
  const readType = createCellReader(table, 'type', (text) => MILESTONE_TYPES.has(toKeyword(text)));
  const readFlag = createCellReader(table, 'milestone', (text) => BOOLEANS.get(toKeyword(text)));
  const [starts, ends, durations] = (['start', 'end', 'duration'] as const).map(table.getValues);
  const hasDurations = table.hasField('duration');

  /** OmniPlan leaves the duration empty and gives the same time of day as the start and end. */
  function isInstant(rowIndex: number): boolean {
    const start = starts[rowIndex];
    return (
      hasDurations && durations[rowIndex] === '' && start === ends[rowIndex] && start.includes(':')
    );
  }

  return (rowIndex) =>
    readType(rowIndex) === true || readFlag(rowIndex) === true || isInstant(rowIndex);
}

export function readTableRows(context: RowContext): Job<ImportRow[]> {
  const { table, dateOrder, groupSeparator } = context;
  const names = table.getTexts('name').map(cleanName);
  const [starts, ends, durations] = (['start', 'end', 'duration'] as const).map(table.getValues);
  const durationHeader = table.columns.find(({ field }) => field === 'duration')?.header ?? '';
  const notation = { ...inferDurationNotation(durationHeader), groupSeparator };
  const readStart = createCellReader(table, 'start', (text) => parseDateCell(text, dateOrder));
  const readEnd = createCellReader(table, 'end', (text) => parseDateCell(text, dateOrder));
  const readDuration = createCellReader(table, 'duration', (text) => parseDuration(text, notation));
  const readIsMilestone = createMilestoneReader(table);
  const readResources = createResourcesReader(table);
  const readFields = createFieldsReader(context, names);

  return mapInBatches(table.rows, ({ rowNumber }, index) => {
    const name = names[index];
    const [start, end, durationDays] = [readStart(index), readEnd(index), readDuration(index)];
    const texts = { name, start: starts[index], end: ends[index], duration: durations[index] };
    const error = findRowError(texts, { start, end, durationDays });
    return {
      rowNumber,
      name,
      start,
      end,
      durationDays,
      isMilestone: readIsMilestone(index),
      resourceNames: readResources(index),
      fields: readFields(index),
      error,
    };
  });
}
