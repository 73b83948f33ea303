import type { TFunction } from 'i18next';

import { LIMITS, MAX_IMPORT_MEGABYTES } from '@/core/limits';
import type { Formatter } from '@/types/format.types';
import type {
  ImportColumn,
  ImportField,
  ImportLimit,
  ImportRefusal,
  ImportWarning,
  RowWarningDetail,
  SkippedRow,
} from '@/types/import.types';
import { joinDetails } from '@/utils/joinDetails';

interface ReportLine {
  readonly title: string;
  readonly subtitle?: string;
}

const LIMIT_KEYS = {
  taskCount: 'edit.errors.taskLimit',
  linkCount: 'edit.errors.linkLimit',
  outlineLevels: 'edit.errors.depthLimit',
  durationDays: 'edit.errors.durationLimit',
  yearRange: 'edit.errors.dateLimit',
  fileSize: 'storage.fileTooLarge',
} as const satisfies Record<ImportLimit, string>;

const MAX_LISTED_ITEM_COUNT = 8;

function formatTruncatedList(items: readonly string[], t: TFunction, formatter: Formatter): string {
  const listedItems = items.slice(0, MAX_LISTED_ITEM_COUNT);
  const count = items.length - listedItems.length;
  return formatter.formatList(
    count > 0 ? [...listedItems, t('importing.showMore', { count })] : items,
  );
}

export function getColumnTitle({ header, index }: ImportColumn, t: TFunction): string {
  return header || t('importing.unnamedColumn', { number: index + 1 });
}

/** Names the columns that have values but no field, if there are any. */
export function describeIgnoredColumns(
  columns: readonly ImportColumn[],
  t: TFunction,
  formatter: Formatter,
): string | undefined {
  const titles = columns
    .filter(({ field, sampleValue }) => field === null && sampleValue !== '')
    .map((column) => getColumnTitle(column, t));
  if (titles.length === 0) return undefined;
  return joinDetails([t('importing.notImported'), formatTruncatedList(titles, t, formatter)]);
}

export function getFieldName(field: ImportField, t: TFunction): string {
  switch (field) {
    case 'id':
    case 'level':
    case 'parent':
    case 'type':
    case 'milestone':
    case 'status':
    case 'color':
    case 'notes':
    case 'predecessors':
      return t(`importing.fields.${field}`);
    default:
      return t(`fields.names.${field}`);
  }
}

export function describeRefusal(refusal: ImportRefusal, t: TFunction): string {
  if (refusal.reason === 'newerVersion') return t('storage.newerVersion');
  const text =
    refusal.reason === 'limitExceeded'
      ? t(LIMIT_KEYS[refusal.limit], { ...LIMITS, megabytes: MAX_IMPORT_MEGABYTES })
      : t(`importing.refusals.${refusal.reason}`);
  const rowNumber = 'rowNumber' in refusal ? refusal.rowNumber : undefined;
  return rowNumber === undefined ? text : t('importing.row', { rowNumber, text });
}

export function describeSkippedRow(
  { rowNumber, reason, field, value }: SkippedRow,
  t: TFunction,
): ReportLine {
  return {
    title: t('importing.row', { rowNumber, text: t(`importing.skipReasons.${reason}`) }),
    subtitle: value
      ? t('importing.fieldValue', { field: getFieldName(field, t), value })
      : undefined,
  };
}

function describeRowWarning(warning: RowWarningDetail, t: TFunction, formatter: Formatter): string {
  switch (warning.kind) {
    case 'movedDates':
      return t('importing.warnings.movedDates', {
        from: formatter.formatShortDateRange(warning.from),
        to: formatter.formatShortDateRange(warning.to),
      });
    case 'convertedLink':
    case 'unknownPredecessor':
    case 'loopingLink':
      return t(`importing.warnings.${warning.kind}`, { predecessor: warning.predecessor });
    case 'invalidValue':
      return t('importing.warnings.invalidValue', {
        field: getFieldName(warning.field, t),
        value: warning.value,
      });
    case 'extraCells':
      return t('importing.warnings.extraCells', { value: warning.value });
    case 'longName':
      return t('importing.warnings.longName');
  }
}

export function describeWarning(
  warning: ImportWarning,
  t: TFunction,
  formatter: Formatter,
): ReportLine {
  switch (warning.kind) {
    case 'sevenDayWeek':
      return {
        title: t('importing.warnings.sevenDayWeek'),
        subtitle: t('importing.warnings.sevenDayWeekReason'),
      };
    case 'extraWorkingDates':
      return {
        title: t('importing.warnings.extraWorkingDates', { count: warning.dates.length }),
        subtitle: formatTruncatedList(warning.dates.map(formatter.formatDate), t, formatter),
      };
    case 'unsupportedFeature':
      return {
        title: t(`importing.features.${warning.feature}`),
        subtitle: t('importing.notImported'),
      };
    default:
      return {
        title: t('importing.row', { rowNumber: warning.rowNumber, text: warning.taskName }),
        subtitle: describeRowWarning(warning, t, formatter),
      };
  }
}
