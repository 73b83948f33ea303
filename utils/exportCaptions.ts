import type { TFunction } from 'i18next';

import { isFilterActive } from '@/core/outline/filter';
import { getProjectVarianceDays } from '@/core/schedule/baseline';
import { getI18n } from '@/locales/i18n';
import type { ChartScene } from '@/types/chart.types';
import type { ExportCaptions, LegendSymbol } from '@/types/export.types';
import type { LanguageCode } from '@/types/settings.types';
import type { TaskFilter } from '@/types/view.types';

import { describeFilter } from './describeFilter';
import { joinDetails } from './joinDetails';

function describeBaselineVariance(dayCount: number, t: TFunction): string {
  if (dayCount > 0) return t('exporting.page.behindBaseline', { count: dayCount });
  if (dayCount < 0) return t('exporting.page.aheadOfBaseline', { count: -dayCount });
  return t('exporting.page.onBaseline');
}

function getLegendLabel(symbol: LegendSymbol, t: TFunction): string {
  switch (symbol) {
    case 'criticalPath':
      return t('editor.commands.criticalPath');
    case 'baseline':
      return t('exporting.page.baseline');
    case 'deadline':
      return t('fields.names.deadline');
    case 'today':
      return t('ui.date.today');
    default:
      return t(`fields.statuses.${symbol}`);
  }
}

export function createExportCaptions(
  { schedule, formatter, today }: ChartScene,
  filter: TaskFilter,
  language: LanguageCode,
): ExportCaptions {
  const { t } = getI18n(language);
  const varianceDays = getProjectVarianceDays(schedule, today);
  const conditions = describeFilter(filter, schedule.project, t, formatter);
  return {
    language,
    summary: joinDetails([
      formatter.formatDateRange(schedule.range),
      t('editor.header.percentDone', { percent: formatter.formatPercent(schedule.percentDone) }),
      t('exporting.page.statusDate', { date: formatter.formatDate(today) }),
    ]),
    variance:
      varianceDays === null
        ? null
        : { text: describeBaselineVariance(varianceDays, t), isLate: varianceDays > 0 },
    filter: isFilterActive(filter) ? t('exporting.page.filter', { conditions }) : null,
    getColumnTitle: (field) => t(`fields.titles.${field}`),
    getLegendLabel: (symbol) => getLegendLabel(symbol, t),
    formatPageNumber: (pageNumber, pageCount) =>
      t('exporting.pageNumber', { pageNumber, pageCount }),
  };
}
