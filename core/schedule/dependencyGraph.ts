/**
 * A leaf is one node, numbered by its task index. A parent is two: a start node with that number,
 * which precedes its children, and a finish node at `taskCount + taskIndex`, which follows them.
 * A link is an edge from a finish node to a start node, so a loop through the hierarchy is an
 * ordinary cycle.
 */
import { hasChildren, NO_INDEX } from '@/core/outline/tree';
import type { Link } from '@/types/project.types';
import type { DependencyGraph, LinkLists, Outline } from '@/types/schedule.types';

import { resolveLinkIndices, type PreviousLinks } from './linkIndices';

type UnsortedGraph = Omit<DependencyGraph, 'nodeOrder' | 'hasLoop'>;

/** The states of a node in a depth-first search. */
export const UNVISITED = 0;
export const ON_PATH = 1;
export const FINISHED = 2;

export function getFinishNode(outline: Outline, taskIndex: number): number {
  return hasChildren(outline, taskIndex) ? outline.taskCount + taskIndex : taskIndex;
}

/** Calls `visit` for each edge that leaves `node`. A hierarchy edge has no link: `NO_INDEX`. */
export function forEachEdge(
  { outline, outgoing: { first, next }, toIndices }: UnsortedGraph,
  node: number,
  visit: (targetNode: number, linkIndex: number) => void,
): void {
  const { taskCount, parentIndices, subtreeEnds } = outline;
  if (node < taskCount && subtreeEnds[node] > node + 1) {
    const subtreeEnd = subtreeEnds[node];
    for (let child = node + 1; child < subtreeEnd; child = subtreeEnds[child]) {
      visit(child, NO_INDEX);
    }
    return;
  }
  const taskIndex = node < taskCount ? node : node - taskCount;
  for (let link = first[taskIndex]; link !== NO_INDEX; link = next[link]) {
    visit(toIndices[link], link);
  }
  const parentIndex = parentIndices[taskIndex];
  if (parentIndex !== NO_INDEX) visit(taskCount + parentIndex, NO_INDEX);
}

/** Groups the links by `taskIndexByLink`, keeping their order within each task. */
function buildLinkLists(taskIndexByLink: Int32Array, taskCount: number): LinkLists {
  const first = new Int32Array(taskCount).fill(NO_INDEX);
  const next = new Int32Array(taskIndexByLink.length);
  for (let linkIndex = taskIndexByLink.length - 1; linkIndex >= 0; linkIndex--) {
    const taskIndex = taskIndexByLink[linkIndex];
    next[linkIndex] = first[taskIndex];
    first[taskIndex] = linkIndex;
  }
  return { first, next };
}

/** Returns the indices of the links in the list of `taskIndex`. */
export function listLinkIndices({ first, next }: LinkLists, taskIndex: number): number[] {
  const linkIndices: number[] = [];
  for (let link = first[taskIndex]; link !== NO_INDEX; link = next[link]) linkIndices.push(link);
  return linkIndices;
}

/** Returns the indices of the links into and out of `taskIndex`. */
export function listAttachedLinkIndices(graph: DependencyGraph, taskIndex: number): number[] {
  const { incoming, outgoing } = graph;
  return listLinkIndices(incoming, taskIndex).concat(listLinkIndices(outgoing, taskIndex));
}

/** An iterative depth-first search, which sorts each node before all nodes that it has reached. */
function sortNodes(graph: UnsortedGraph): Pick<DependencyGraph, 'nodeOrder' | 'hasLoop'> {
  const { taskCount, subtreeEnds } = graph.outline;
  const states = new Uint8Array(2 * taskCount);
  const nodeOrder = new Int32Array(2 * taskCount);
  // Each root and each edge pushes at most one node.
  const stack = new Int32Array(2 * taskCount + graph.toIndices.length);
  let stackSize = 0;
  let firstPosition = nodeOrder.length;
  let hasLoop = false;

  function pushNode(node: number): void {
    const state = states[node];
    if (state === FINISHED) return;
    if (state === ON_PATH) hasLoop = true;
    else stack[stackSize++] = node;
  }

  for (let topIndex = 0; topIndex < taskCount; topIndex = subtreeEnds[topIndex]) pushNode(topIndex);
  while (stackSize > 0) {
    const node = stack[stackSize - 1];
    const state = states[node];
    if (state === UNVISITED) {
      states[node] = ON_PATH;
      forEachEdge(graph, node, pushNode);
    } else {
      states[node] = FINISHED;
      stackSize--;
      if (state === ON_PATH) nodeOrder[--firstPosition] = node;
    }
  }
  return { nodeOrder: nodeOrder.subarray(firstPosition), hasLoop };
}

/** Throws if a link refers to a task that is not in `outline`. */
export function buildDependencyGraph(
  outline: Outline,
  links: readonly Link[],
  previous?: PreviousLinks,
): DependencyGraph {
  const { fromIndices, toIndices, lags } = resolveLinkIndices(outline, links, previous);
  const outgoing = buildLinkLists(fromIndices, outline.taskCount);
  const incoming = buildLinkLists(toIndices, outline.taskCount);
  const graph = { outline, fromIndices, toIndices, lags, outgoing, incoming };
  return { ...graph, ...sortNodes(graph) };
}
