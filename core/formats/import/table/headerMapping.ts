import type { ImportField } from '@/types/import.types';

import { hasValuesOfField, isMostlyUnique } from './columnContent';
import { MULTI_COLUMN_FIELDS } from './columnOverrides';
import type { HeaderMatch, HeaderMatcher } from './headerMatcher';

/** The fields that a part of a header can name, by precedence: `Task start` is a start. */
const CONTAINED_MATCH_FIELDS: readonly ImportField[] = [
  'start',
  'end',
  'predecessors',
  'percentDone',
  'duration',
  'wbs',
  'priority',
  'resources',
  'name',
  'notes',
];
/** Headers that sheets also use for other content, such as a `Milestone` column of names. */
const CONTENT_CHECKED_FIELDS: readonly ImportField[] = ['name', 'level', 'milestone', 'color'];
/** Headers of derived values, as in `Total slack (days)` or `Baseline start`. */
const DERIVED_HEADER_PATTERN =
  /slack|float|variance|remaining|baseline|\blag\b|delay|elapsed|left/i;
/** Headers such as `Actual start`, whose column is empty for the tasks that have not begun. */
const ACTUAL_HEADER_PATTERN =
  /actual|\bist\b|tatsächlich|réel|\breale?\b|effettiv|werkelijk|fakti|toteutu|skuteč|rzeczywist|факт|gerçek|thực tế|จริง|実績|実際|실제|실적|实际|實際/i;

export interface SampledColumn {
  readonly index: number;
  readonly header: string;
  readonly values: readonly string[];
  readonly isSparse: boolean;
}

interface Candidate extends HeaderMatch {
  readonly columnIndex: number;
  readonly contentScore: number;
  readonly isActual: boolean;
}

export type FieldByColumn = Map<number, ImportField | null>;

function isAcceptedMatch({ field, isExact }: HeaderMatch, column: SampledColumn): boolean {
  const { header, values } = column;
  if (isExact) return !CONTENT_CHECKED_FIELDS.includes(field) || hasValuesOfField(values, field);
  return (
    CONTAINED_MATCH_FIELDS.includes(field) &&
    !DERIVED_HEADER_PATTERN.test(header) &&
    hasValuesOfField(values, field) &&
    (field !== 'name' || isMostlyUnique(values))
  );
}

function listCandidates(column: SampledColumn, matcher: HeaderMatcher): Candidate[] {
  const { index, header, values } = column;
  const isActual = ACTUAL_HEADER_PATTERN.test(header);
  return matcher
    .findMatches(header)
    .filter((match) => isAcceptedMatch(match, column))
    .map((match) => {
      const hasUniqueNames = match.field === 'name' && isMostlyUnique(values);
      const contentScore = Number(hasValuesOfField(values, match.field)) + Number(hasUniqueNames);
      return { ...match, columnIndex: index, contentScore, isActual };
    });
}

function compareCandidates(first: Candidate, second: Candidate): number {
  if (first.isExact !== second.isExact) return first.isExact ? -1 : 1;
  return (
    CONTAINED_MATCH_FIELDS.indexOf(first.field) - CONTAINED_MATCH_FIELDS.indexOf(second.field) ||
    second.contentScore - first.contentScore ||
    Number(first.isActual) - Number(second.isActual) ||
    first.aliasIndex - second.aliasIndex
  );
}

export function isFieldMapped(fields: FieldByColumn, field: ImportField): boolean {
  return [...fields.values()].includes(field);
}

/** Ranks the matches: exact before contained, then valid content, then planned before actual. */
export function mapColumnsByHeader(
  columns: readonly SampledColumn[],
  matcher: HeaderMatcher,
): FieldByColumn {
  const fields: FieldByColumn = new Map();
  const candidates = columns.flatMap((column) => listCandidates(column, matcher));
  for (const { columnIndex, field, isExact } of candidates.sort(compareCandidates)) {
    const isRepeatable = isExact && MULTI_COLUMN_FIELDS.has(field);
    if (!fields.has(columnIndex) && (isRepeatable || !isFieldMapped(fields, field))) {
      fields.set(columnIndex, field);
    }
  }
  return fields;
}
