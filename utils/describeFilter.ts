import type { TFunction } from 'i18next';

import { EMPTY_FILTER } from '@/core/outline/filter';
import type { Formatter } from '@/types/format.types';
import type { Project } from '@/types/project.types';
import type { TaskFilter } from '@/types/view.types';

import { joinDetails } from './joinDetails';

function describePriorities({ minPriority, maxPriority }: TaskFilter, t: TFunction): string | null {
  if (minPriority === EMPTY_FILTER.minPriority && maxPriority === EMPTY_FILTER.maxPriority)
    return null;
  const range = t('formats.range', { start: minPriority, end: maxPriority });
  return t('exporting.page.priorityCondition', {
    range: minPriority === maxPriority ? minPriority : range,
  });
}

/** Returns the conditions of `filter` on one line, or an empty string if it has none. */
export function describeFilter(
  filter: TaskFilter,
  project: Project,
  t: TFunction,
  formatter: Formatter,
): string {
  const text = filter.nameQuery.trim();
  return joinDetails([
    text !== '' && t('exporting.page.nameCondition', { text }),
    formatter.formatList(filter.statuses.map((status) => t(`fields.statuses.${status}`))),
    describePriorities(filter, t),
    project.resources.find(({ id }) => id === filter.resourceId)?.name,
    filter.dateWindow && formatter.formatShortDateRange(filter.dateWindow),
  ]);
}
