import { LIMITS } from '@/core/limits';
import type { ImportRefusal } from '@/types/import.types';

/** Aborts an import. `createImportJob` turns it into a `refused` result. */
export class ImportError extends Error {
  readonly refusal: ImportRefusal;

  constructor(refusal: ImportRefusal) {
    super(`Import refused: ${JSON.stringify(refusal)}`);
    this.refusal = refusal;
  }
}

const MAXIMUM_BY_LIMIT = {
  taskCount: LIMITS.maxTaskCount,
  linkCount: LIMITS.maxLinkCount,
  outlineLevels: LIMITS.maxOutlineLevels,
  durationDays: LIMITS.maxDurationDays,
  fileSize: LIMITS.maxImportBytes,
};

export function assertWithinLimit(
  limit: keyof typeof MAXIMUM_BY_LIMIT,
  value: number,
  rowNumber?: number,
): void {
  if (value > MAXIMUM_BY_LIMIT[limit]) {
    throw new ImportError({ reason: 'limitExceeded', limit, rowNumber });
  }
}
