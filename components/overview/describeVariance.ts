import type { TFunction } from 'i18next';

import type { Tone } from '@/constants/theme';

/** Describes a delay in working days. A negative `varianceDays` is ahead of the plan. */
export function describeVariance(
  varianceDays: number,
  t: TFunction,
): { label: string; tone: Tone } {
  if (varianceDays === 0) return { label: t('editor.variance.none'), tone: 'success' };
  return varianceDays > 0
    ? { label: t('editor.variance.late', { count: varianceDays }), tone: 'error' }
    : { label: t('editor.variance.early', { count: -varianceDays }), tone: 'success' };
}
