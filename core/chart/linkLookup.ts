import { memoizeLatest } from '@/core/memoize';
import { NO_INDEX } from '@/core/outline/tree';
import { listLinkIndices } from '@/core/schedule/dependencyGraph';
import type { ChartScene } from '@/types/chart.types';
import type { DependencyGraph, LinkLists } from '@/types/schedule.types';
import type { RowRange, VisibleRows } from '@/types/view.types';

/** For each entry, the first and last row that its incoming arrows reach. */
interface RowSpans {
  readonly firstRows: Int32Array;
  readonly lastRows: Int32Array;
}

/** The links that have an arrow, by row. */
interface LinkLookup {
  readonly outgoing: LinkLists;
  readonly incoming: LinkLists;
  readonly spansByRow: RowSpans;
  /** One entry per `BLOCK_SIZE` rows, which lets a search skip most rows. */
  readonly spansByBlock: RowSpans;
}

const BLOCK_SIZE = 64;

function createLinkLists(rowCount: number, linkCount: number): LinkLists {
  return { first: new Int32Array(rowCount).fill(NO_INDEX), next: new Int32Array(linkCount) };
}

function prependLink({ first, next }: LinkLists, rowIndex: number, linkIndex: number): void {
  next[linkIndex] = first[rowIndex];
  first[rowIndex] = linkIndex;
}

function createEmptySpans(entryCount: number, rowCount: number): RowSpans {
  return {
    firstRows: new Int32Array(entryCount).fill(rowCount),
    lastRows: new Int32Array(entryCount).fill(NO_INDEX),
  };
}

function extendSpan(spans: RowSpans, index: number, firstRow: number, lastRow: number): void {
  if (firstRow < spans.firstRows[index]) spans.firstRows[index] = firstRow;
  if (lastRow > spans.lastRows[index]) spans.lastRows[index] = lastRow;
}

function doesSpanOverlap(spans: RowSpans, index: number, range: RowRange): boolean {
  return (
    spans.firstRows[index] <= range.lastRowIndex && spans.lastRows[index] >= range.firstRowIndex
  );
}

const buildLinkLookup = memoizeLatest((graph: DependencyGraph, rows: VisibleRows): LinkLookup => {
  const rowCount = rows.items.length;
  const linkCount = graph.fromIndices.length;
  const outgoing = createLinkLists(rowCount, linkCount);
  const incoming = createLinkLists(rowCount, linkCount);
  const spansByRow = createEmptySpans(rowCount, rowCount);
  const spansByBlock = createEmptySpans(Math.ceil(rowCount / BLOCK_SIZE), rowCount);
  for (let linkIndex = 0; linkIndex < linkCount; linkIndex++) {
    const sourceRow = rows.rowIndexByTaskIndex[graph.fromIndices[linkIndex]];
    const targetRow = rows.rowIndexByTaskIndex[graph.toIndices[linkIndex]];
    if (sourceRow === NO_INDEX || targetRow === NO_INDEX || sourceRow === targetRow) continue;
    prependLink(outgoing, sourceRow, linkIndex);
    prependLink(incoming, targetRow, linkIndex);
    const firstRow = Math.min(sourceRow, targetRow);
    const lastRow = Math.max(sourceRow, targetRow);
    extendSpan(spansByRow, targetRow, firstRow, lastRow);
    extendSpan(spansByBlock, Math.floor(targetRow / BLOCK_SIZE), firstRow, lastRow);
  }
  return { outgoing, incoming, spansByRow, spansByBlock };
});

export function listOutgoingLinks({ schedule, rows }: ChartScene, rowIndex: number): number[] {
  return listLinkIndices(buildLinkLookup(schedule.graph, rows).outgoing, rowIndex);
}

export function listIncomingLinks({ schedule, rows }: ChartScene, rowIndex: number): number[] {
  return listLinkIndices(buildLinkLookup(schedule.graph, rows).incoming, rowIndex);
}

/** Returns the rows with an incoming arrow that starts in, ends in or passes through `range`. */
export function findTargetRows({ schedule, rows }: ChartScene, range: RowRange): number[] {
  const { spansByRow, spansByBlock } = buildLinkLookup(schedule.graph, rows);
  const targetRows: number[] = [];
  for (let blockIndex = 0; blockIndex < spansByBlock.firstRows.length; blockIndex++) {
    if (!doesSpanOverlap(spansByBlock, blockIndex, range)) continue;
    const endRowIndex = Math.min((blockIndex + 1) * BLOCK_SIZE, rows.items.length);
    for (let rowIndex = blockIndex * BLOCK_SIZE; rowIndex < endRowIndex; rowIndex++) {
      if (doesSpanOverlap(spansByRow, rowIndex, range)) targetRows.push(rowIndex);
    }
  }
  return targetRows;
}
