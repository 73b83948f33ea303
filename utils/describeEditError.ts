import type { TFunction } from 'i18next';

import { LIMITS } from '@/core/limits';
import type { EditError } from '@/types/edit.types';

export function describeEditError(error: EditError, t: TFunction): string {
  return t(`edit.errors.${error}`, { ...LIMITS });
}
