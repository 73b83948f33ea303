/** The ranges that the project schema, the edits, the forms and the importers all enforce. */
export const LIMITS = {
  maxTaskCount: 20_000,
  maxLinkCount: 100_000,
  maxOutlineLevels: 50,
  maxDurationDays: 10_000,
  maxLagDays: 10_000,
  minYear: 1900,
  maxYear: 2199,
  maxImportBytes: 50 * 1024 * 1024,
  maxTitleLength: 120,
  maxTaskNameLength: 200,
  maxAnnotationLength: 500,
  minPriority: 1,
  maxPriority: 5,
  minFontSize: 9,
  maxFontSize: 24,
} as const;

export const MAX_IMPORT_MEGABYTES = LIMITS.maxImportBytes / 1024 ** 2;

export const PRIORITIES: readonly number[] = Array.from(
  { length: LIMITS.maxPriority - LIMITS.minPriority + 1 },
  (_value, index) => LIMITS.minPriority + index,
);

export const HEX_COLOR_PATTERN = /^#[0-9a-fA-F]{6}$/;
