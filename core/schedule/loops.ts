import { memoizeLatest } from '@/core/memoize';
import { NO_INDEX } from '@/core/outline/tree';
import type { Link, Task } from '@/types/project.types';
import type { DependencyGraph } from '@/types/schedule.types';

import { getDependencyGraph } from './computeSchedule';
import { FINISHED, forEachEdge, getFinishNode, ON_PATH, UNVISITED } from './dependencyGraph';

interface Edge {
  readonly targetNode: number;
  readonly linkIndex: number;
}

const markReachableNodes = memoizeLatest((graph: DependencyGraph, startNode: number) => {
  const isReachable = new Uint8Array(2 * graph.outline.taskCount);
  const queue: number[] = [];
  function visitNode(node: number): void {
    if (isReachable[node] === 1) return;
    isReachable[node] = 1;
    queue.push(node);
  }
  visitNode(startNode);
  for (let position = 0; position < queue.length; position++) {
    forEachEdge(graph, queue[position], visitNode);
  }
  return isReachable;
});

/** Consecutive calls with the same `toIndex` take constant time. */
export function wouldCreateLoop(
  graph: DependencyGraph,
  fromIndex: number,
  toIndex: number,
): boolean {
  return markReachableNodes(graph, toIndex)[getFinishNode(graph.outline, fromIndex)] === 1;
}

/** Returns the edges that leave `node` as a stack, with the first edge on top. */
function listEdges(graph: DependencyGraph, node: number): Edge[] {
  const edges: Edge[] = [];
  forEachEdge(graph, node, (targetNode, linkIndex) => edges.push({ targetNode, linkIndex }));
  return edges.reverse();
}

/**
 * An iterative depth-first search that removes the last link of each cycle that it closes.
 * Hierarchy edges cannot be removed, so the search backtracks over them and retries them later.
 */
function findLoopingLinkIndices(graph: DependencyGraph): Set<number> {
  const nodeCount = 2 * graph.outline.taskCount;
  const states = new Uint8Array(nodeCount);
  const pendingEdgesByNode = new Array<Edge[] | undefined>(nodeCount);
  const loopingIndices = new Set<number>();
  const path: Edge[] = [];

  function breakCycle(closingEdge: Edge): void {
    let edge = closingEdge;
    while (edge.linkIndex === NO_INDEX) {
      [edge] = path.splice(-1);
      states[edge.targetNode] = UNVISITED;
    }
    loopingIndices.add(edge.linkIndex);
  }

  function advanceSearch(): void {
    const node = path[path.length - 1].targetNode;
    const pendingEdges = (pendingEdgesByNode[node] ??= listEdges(graph, node));
    if (pendingEdges.length === 0) {
      states[node] = FINISHED;
      path.pop();
      return;
    }
    states[node] = ON_PATH;
    const edge = pendingEdges[pendingEdges.length - 1];
    const targetState = states[edge.targetNode];
    if (targetState === FINISHED || loopingIndices.has(edge.linkIndex)) pendingEdges.pop();
    else if (targetState === ON_PATH) breakCycle(edge);
    else path.push(edge);
  }

  for (let taskIndex = 0; taskIndex < graph.outline.taskCount; taskIndex++) {
    path.push({ targetNode: taskIndex, linkIndex: NO_INDEX });
    while (path.length > 0) advanceSearch();
  }
  return loopingIndices;
}

/**
 * Splits `links` into an acyclic set and the links that would close a loop, in near-linear time.
 * A link to the same task, an ancestor or a descendant is a loop. Each link must refer to `tasks`.
 */
export function dropLoopingLinks<LinkRecord extends Link>(
  tasks: readonly Task[],
  links: readonly LinkRecord[],
): { links: readonly LinkRecord[]; droppedLinks: readonly LinkRecord[] } {
  const graph = getDependencyGraph({ tasks, links });
  if (!graph.hasLoop) return { links, droppedLinks: [] };
  const loopingIndices = findLoopingLinkIndices(graph);
  return {
    links: links.filter((_link, linkIndex) => !loopingIndices.has(linkIndex)),
    droppedLinks: links.filter((_link, linkIndex) => loopingIndices.has(linkIndex)),
  };
}
