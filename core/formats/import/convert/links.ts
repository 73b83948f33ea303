import type { Job } from '@/core/job';
import { LIMITS } from '@/core/limits';
import { clamp } from '@/core/math';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { dropLoopingLinks } from '@/core/schedule/loops';
import type { ImportWarning } from '@/types/import.types';
import type { Link, Project, Task } from '@/types/project.types';
import type { TaskTimes } from '@/types/schedule.types';

import { createRowWarning, type ImportLink, type ImportPlan } from '../importPlan';
import type { OutlineEntry } from './outlineOrder';

/** `fromIndex` and `toIndex` index the outline entries. */
interface OutlineLink extends Link, ImportLink {}

function clampLag(lagDays: number): number {
  return clamp(lagDays, -LIMITS.maxLagDays, LIMITS.maxLagDays);
}

/** Drops the links of skipped rows and the repetitions of a pair of tasks. */
function resolveLinks(
  plan: ImportPlan,
  entries: readonly OutlineEntry[],
  tasks: readonly Task[],
  warnings: ImportWarning[],
): OutlineLink[] {
  const entryIndexByRow = plan.rows.map((): number | null => null);
  entries.forEach(({ rowIndex }, entryIndex) => (entryIndexByRow[rowIndex] = entryIndex));
  const links: OutlineLink[] = [];
  const linkIndexByPair = new Map<number, number>();
  for (const link of plan.links) {
    const fromIndex = entryIndexByRow[link.fromIndex];
    const toIndex = entryIndexByRow[link.toIndex];
    if (toIndex === null) continue;
    if (fromIndex === null) {
      const { name, rowNumber } = plan.rows[link.fromIndex];
      const predecessor = name || String(rowNumber);
      warnings.push(
        createRowWarning(entries[toIndex].row, { kind: 'unknownPredecessor', predecessor }),
      );
      continue;
    }
    const pair = fromIndex * entries.length + toIndex;
    const linkIndex = linkIndexByPair.get(pair) ?? links.length;
    linkIndexByPair.set(pair, linkIndex);
    links[linkIndex] = {
      id: '',
      fromTaskId: tasks[fromIndex].id,
      toTaskId: tasks[toIndex].id,
      fromIndex,
      toIndex,
      type: link.type,
      lagDays: clampLag(link.lagDays),
    };
  }
  return links;
}

/** Returns the finish-to-start lag that puts the same constraint on the successor as `link`. */
function computeEquivalentLag(link: OutlineLink, { starts, finishes }: TaskTimes): number {
  const { fromIndex, toIndex, type } = link;
  const isFromStart = type === 'startToStart' || type === 'startToFinish';
  const isToFinish = type === 'finishToFinish' || type === 'startToFinish';
  const predecessorDays = isFromStart ? finishes[fromIndex] - starts[fromIndex] : 0;
  const successorDays = isToFinish ? finishes[toIndex] - starts[toIndex] : 0;
  return clampLag(link.lagDays - predecessorDays - successorDays);
}

function convertLinkTypes(draft: Project, links: readonly OutlineLink[]): readonly OutlineLink[] {
  if (links.every(({ type }) => type === 'finishToStart')) return links;
  const { times } = computeSchedule(draft);
  return links.map((link) => ({ ...link, lagDays: computeEquivalentLag(link, times) }));
}

/** Marks the leaves whose source states their end, and their ancestors. No link may push these. */
function markFixedEntries(entries: readonly OutlineEntry[]): boolean[] {
  const isFixed = entries.map(({ row, isParent }) => !isParent && row.end !== null);
  for (let entryIndex = entries.length - 1; entryIndex >= 0; entryIndex -= 1) {
    const { parentIndex } = entries[entryIndex];
    if (parentIndex !== null && isFixed[entryIndex]) isFixed[parentIndex] = true;
  }
  return isFixed;
}

/** Shortens each lag that would push a fixed task, measured after the other tasks are pushed. */
function fitLagsToDates(
  draft: Project,
  entries: readonly OutlineEntry[],
  links: readonly OutlineLink[],
): readonly OutlineLink[] {
  const isFixed = markFixedEntries(entries);
  const pushingLinks = links.filter(({ toIndex }) => !isFixed[toIndex]);
  if (pushingLinks.length === links.length) return links;
  const { starts, finishes } = computeSchedule({ ...draft, links: pushingLinks }).times;
  return links.map((link) => {
    const gapDays = starts[link.toIndex] - finishes[link.fromIndex];
    return link.lagDays <= gapDays ? link : { ...link, lagDays: clampLag(gapDays) };
  });
}

/** `draft` is the target project with one task per entry in place of its own, and no links. */
export function* buildLinks(
  plan: ImportPlan,
  entries: readonly OutlineEntry[],
  draft: Project,
  warnings: ImportWarning[],
): Job<readonly Link[]> {
  if (plan.links.length === 0) return [];
  const resolvedLinks = resolveLinks(plan, entries, draft.tasks, warnings);
  yield 0.3;
  const { links, droppedLinks } = dropLoopingLinks(draft.tasks, resolvedLinks);
  for (const { fromIndex, toIndex } of droppedLinks) {
    const predecessor = entries[fromIndex].row.name;
    warnings.push(createRowWarning(entries[toIndex].row, { kind: 'loopingLink', predecessor }));
  }
  yield 0.6;
  const finishToStartLinks = convertLinkTypes(draft, links);
  yield 0.8;
  const fittedLinks = fitLagsToDates(draft, entries, finishToStartLinks);
  fittedLinks.forEach(({ fromIndex, toIndex, type, lagDays }, linkIndex) => {
    if (type === 'finishToStart' && lagDays === links[linkIndex].lagDays) return;
    const predecessor = entries[fromIndex].row.name;
    warnings.push(
      createRowWarning(entries[toIndex].row, { kind: 'convertedLink', predecessor, lagDays }),
    );
  });
  return fittedLinks;
}
