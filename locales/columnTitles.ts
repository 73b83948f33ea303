import { TASK_FIELDS, type TaskField } from '@/types/project.types';
import { LANGUAGE_CODES } from '@/types/settings.types';

import { getI18n } from './i18n';

function getColumnTitles(field: TaskField): string[] {
  return LANGUAGE_CODES.flatMap((language) => {
    const { t } = getI18n(language);
    return [t(`fields.titles.${field}`), t(`fields.names.${field}`)];
  });
}

/** Returns the short and long title of each field in every language, for matching file headers. */
export function getColumnTitlesInAllLanguages(): Record<TaskField, string[]> {
  const entries = TASK_FIELDS.map((field) => [field, getColumnTitles(field)]);
  return Object.fromEntries(entries) as Record<TaskField, string[]>;
}
