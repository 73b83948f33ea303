import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import {
  CHART_FORMATS,
  type ChartFormat,
  type ExportFormat,
  type ListFormat,
} from '@/types/export.types';

export const FILE_TYPES = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  png: { extension: 'png', mimeType: 'image/png' },
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
  tiff: { extension: 'tiff', mimeType: 'image/tiff' },
  csv: { extension: 'csv', mimeType: 'text/csv' },
  text: { extension: 'txt', mimeType: 'text/plain' },
  mspdi: { extension: 'xml', mimeType: 'application/xml' },
} as const;

export const LIST_FORMAT_ICONS: Readonly<Record<ListFormat, IconName>> = {
  csv: 'table-chart',
  text: 'segment',
  clipboard: 'content-paste',
  projectFile: 'inventory-2',
  mspdi: 'code',
};

const MSPDI_PRODUCT_NAME = 'Microsoft Project XML';

export function isChartFormat(format: ExportFormat): format is ChartFormat {
  return CHART_FORMATS.some((chartFormat) => chartFormat === format);
}

export function getFormatName(format: ExportFormat, t: TFunction): string {
  if (isChartFormat(format) || format === 'csv') return format.toUpperCase();
  return format === 'mspdi' ? MSPDI_PRODUCT_NAME : t(`exporting.formats.${format}`);
}

export function getSubmitLabel(format: ExportFormat, t: TFunction): string {
  if (isChartFormat(format) || format === 'csv') {
    return t('exporting.shareFormat', { formatName: getFormatName(format, t) });
  }
  return format === 'clipboard' ? t('exporting.copy') : t('exporting.shareFile');
}
