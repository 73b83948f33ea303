/**
 * A leaf is one node, numbered by its task index. A parent is two: a start node with that number,
 * which precedes its children, and a finish node at `taskCount + taskIndex`, which follows them.
 * A link is an edge from a finish node to a start node, so a loop through the hierarchy is an
 * ordinary cycle.
 */
import { hasChildren, NO_INDEX } from '@/core/outline/tree';
import type { Link } from '@/types/project.types';
import type { DependencyGraph, LinkLists, Outline, Schedule } from '@/types/schedule.types';

type UnsortedGraph = Omit<DependencyGraph, 'nodeOrder' | 'hasLoop'>;

export function getFinishNode(outline: Outline, taskIndex: number): number {
  return hasChildren(outline, taskIndex) ? outline.taskCount + taskIndex : taskIndex;
}

/** Calls `visit` for each edge that leaves `node`. A hierarchy edge has no link: `NO_INDEX`. */
export function forEachEdge(
  { outline, outgoing, toIndices }: UnsortedGraph,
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
  for (let link = outgoing.first[taskIndex]; link !== NO_INDEX; link = outgoing.next[link]) {
    visit(toIndices[link], link);
  }
  const parentIndex = parentIndices[taskIndex];
  if (parentIndex !== NO_INDEX) visit(taskCount + parentIndex, NO_INDEX);
}

/** Groups the links by `taskIndexByLink`, keeping their order within each task. */
export function buildLinkLists(taskIndexByLink: Int32Array, taskCount: number): LinkLists {
  const first = new Int32Array(taskCount).fill(NO_INDEX);
  const next = new Int32Array(taskIndexByLink.length);
  for (let linkIndex = taskIndexByLink.length - 1; linkIndex >= 0; linkIndex--) {
    const taskIndex = taskIndexByLink[linkIndex];
    next[linkIndex] = first[taskIndex];
    first[taskIndex] = linkIndex;
  }
  return { first, next };
}

function countIncomingEdges({ outline, toIndices }: UnsortedGraph): Int32Array {
  const { taskCount, parentIndices } = outline;
  const inDegrees = new Int32Array(2 * taskCount);
  for (let link = toIndices.length - 1; link >= 0; link--) inDegrees[toIndices[link]]++;
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex++) {
    const parentIndex = parentIndices[taskIndex];
    if (parentIndex === NO_INDEX) continue;
    inDegrees[taskIndex]++;
    inDegrees[taskCount + parentIndex]++;
  }
  return inDegrees;
}

/** Kahn's algorithm. */
function sortNodes(graph: UnsortedGraph): Pick<DependencyGraph, 'nodeOrder' | 'hasLoop'> {
  const { taskCount, subtreeEnds } = graph.outline;
  const inDegrees = countIncomingEdges(graph);
  const nodeOrder: number[] = [];
  for (let topIndex = 0; topIndex < taskCount; topIndex = subtreeEnds[topIndex]) {
    if (inDegrees[topIndex] === 0) nodeOrder.push(topIndex);
  }

  function removeEdge(targetNode: number): void {
    if (--inDegrees[targetNode] === 0) nodeOrder.push(targetNode);
  }

  let sortedTaskCount = 0;
  for (let position = 0; position < nodeOrder.length; position++) {
    const node = nodeOrder[position];
    if (node < taskCount) sortedTaskCount++;
    forEachEdge(graph, node, removeEdge);
  }
  return { nodeOrder, hasLoop: sortedTaskCount < taskCount };
}

/**
 * Throws if a link refers to a task that is not in `outline`. `previous` must have the same outline:
 * its unchanged links keep their task indices, which saves hashing two ids for each.
 */
export function buildDependencyGraph(
  outline: Outline,
  links: readonly Link[],
  previous?: Schedule,
): DependencyGraph {
  const { taskIndexById, taskCount } = outline;
  const fromIndices = new Int32Array(links.length);
  const toIndices = new Int32Array(links.length);
  const lags = new Int32Array(links.length);
  for (let linkIndex = 0; linkIndex < links.length; linkIndex++) {
    const link = links[linkIndex];
    const { fromTaskId, toTaskId, lagDays } = link;
    const isUnchanged = link === previous?.project.links[linkIndex];
    const fromIndex = isUnchanged
      ? previous.graph.fromIndices[linkIndex]
      : taskIndexById.get(fromTaskId);
    const toIndex = isUnchanged ? previous.graph.toIndices[linkIndex] : taskIndexById.get(toTaskId);
    if (fromIndex === undefined || toIndex === undefined) {
      throw new Error(`links[${linkIndex}] has an unknown task: "${fromTaskId}" to "${toTaskId}"`);
    }
    fromIndices[linkIndex] = fromIndex;
    toIndices[linkIndex] = toIndex;
    lags[linkIndex] = lagDays;
  }
  const outgoing = buildLinkLists(fromIndices, taskCount);
  const graph = { outline, fromIndices, toIndices, lags, outgoing };
  return { ...graph, ...sortNodes(graph) };
}
