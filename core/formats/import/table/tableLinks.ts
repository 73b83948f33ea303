import { mapInBatches, type Job } from '@/core/job';
import type { ImportWarning } from '@/types/import.types';

import { assertWithinLimit } from '../importError';
import { createRowWarning, type ImportLink, type ImportRow } from '../importPlan';
import { parsePredecessors } from '../values/predecessor';
import type { MappedTable } from './mappedTable';
import {
  chooseResolver,
  createPositionResolver,
  iterateKeyResolvers,
  listReferenceCells,
  REFERENCE_SAMPLE_SIZE,
  type ReferenceCell,
  type ResolverFactory,
} from './rowResolvers';

const MAX_SAMPLED_LIST_LENGTH = 256;

/** A reference from a row to itself counts as unresolved. */
function measureResolvedFraction(
  cells: readonly ReferenceCell[],
  createResolver: ResolverFactory,
): number {
  const outcomes = cells.flatMap(({ rowIndex, text }) =>
    parsePredecessors(text, createResolver(rowIndex)).map(
      (predecessor) => predecessor.rowIndex !== null && predecessor.rowIndex !== rowIndex,
    ),
  );
  return outcomes.filter(Boolean).length / outcomes.length;
}

/** Positions count from 0 if a later row refers to `0`. On the first row, `0` means "none". */
function findFirstPosition(cells: readonly ReferenceCell[]): number {
  const zeroCell = cells.find(({ text }) => /(?:^|[,; ])0(?:$|[,; ])/.test(text));
  return zeroCell !== undefined && zeroCell.rowIndex > 0 ? 0 : 1;
}

function choosePredecessorResolver(
  table: MappedTable,
  cells: readonly ReferenceCell[],
): ResolverFactory {
  const sample = cells
    .slice(0, REFERENCE_SAMPLE_SIZE)
    .map(({ rowIndex, text }) => ({ rowIndex, text: text.slice(0, MAX_SAMPLED_LIST_LENGTH) }));
  const byKey = chooseResolver(iterateKeyResolvers(table), (candidate) =>
    measureResolvedFraction(sample, candidate),
  );
  const hasExplicitKeys =
    table.hasExportHeaders || (table.hasField('id') && byKey.resolvedFraction > 0);
  if (hasExplicitKeys || byKey.resolvedFraction > 1 / 2) return byKey.createResolver;

  const byPosition = createPositionResolver(table.rows.length, findFirstPosition(sample));
  return measureResolvedFraction(sample, byPosition) > byKey.resolvedFraction
    ? byPosition
    : byKey.createResolver;
}

export function* readTableLinks(
  table: MappedTable,
  rows: readonly ImportRow[],
  warnings: ImportWarning[],
): Job<ImportLink[]> {
  const cells = listReferenceCells(table.getValueColumns('predecessors'));
  if (cells.length === 0) return [];
  const createResolver = choosePredecessorResolver(table, cells);
  const links: ImportLink[] = [];
  let referenceCount = 0;

  function readCell({ rowIndex: toIndex, text: listText }: ReferenceCell): void {
    const row = rows[toIndex];
    const predecessors = parsePredecessors(listText, createResolver(toIndex));
    referenceCount += predecessors.length;
    assertWithinLimit('linkCount', referenceCount);
    for (const { text, rowIndex, type, lagDays } of predecessors) {
      if (rowIndex === null) {
        if (text !== '0')
          warnings.push(createRowWarning(row, { kind: 'unknownPredecessor', predecessor: text }));
        continue;
      }
      if (lagDays === null) {
        warnings.push(
          createRowWarning(row, { kind: 'invalidValue', field: 'predecessors', value: text }),
        );
      }
      links.push({ fromIndex: rowIndex, toIndex, type, lagDays: lagDays ?? 0 });
    }
  }

  yield* mapInBatches(cells, readCell);
  return links;
}
