import { parseIsoDate } from '@/core/calendar/epochDay';
import { BAR_PALETTE, createProject, createTask } from '@/core/defaults';
import { applyChangesAndCascade } from '@/core/edits/editResult';
import { LIMITS } from '@/core/limits';
import type { EpochDay, Holiday, Link, Project, Task } from '@/types/project.types';

import { DEFAULT_START, unwrapEdit } from './projectBuilders';

export const PLAN_SHAPES = ['grouped', 'chain', 'dense', 'deep', 'holidays'] as const;
export type PlanShape = (typeof PLAN_SHAPES)[number];

/** Returns an integer from 0 to `limit` − 1. */
type RandomSource = (limit: number) => number;

interface ShapeDefinition {
  /** The nested parents in each top-level group; 0 gives a flat list. */
  readonly parentDepth: number;
  readonly leavesPerParent: number;
  readonly linksPerLeaf: number;
  /** Predecessors are chosen among this many preceding leaves. */
  readonly linkWindow: number;
  readonly holidayCount: number;
}

const GROUPED = {
  parentDepth: 1,
  leavesPerParent: 9,
  linksPerLeaf: 1,
  linkWindow: 8,
  holidayCount: 0,
};
const SHAPE_DEFINITIONS: Record<PlanShape, ShapeDefinition> = {
  grouped: GROUPED,
  chain: { ...GROUPED, parentDepth: 0, linkWindow: 1 },
  dense: { ...GROUPED, linksPerLeaf: 5, linkWindow: 40 },
  deep: { ...GROUPED, parentDepth: LIMITS.maxOutlineLevels - 1, leavesPerParent: 2 },
  holidays: { ...GROUPED, holidayCount: 1000 },
};

const VERBS = ['Design', 'Order', 'Build', 'Inspect', 'Paint', 'Review', 'Deliver'];
const NOUNS = ['roof', 'stairs', 'wiring', 'windows', 'façade', 'kitchen', 'garden', 'lobby'];
const RESOURCE_COUNT = 12;
const MAX_DURATION_DAYS = 5;
const MILESTONE_INTERVAL = 25;
const HOLIDAY_INTERVAL_DAYS = 11;

/** A Lehmer generator, so that a seed gives the same sequence on every engine. */
function createRandomSource(seed: number): RandomSource {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return (limit) => {
    state = (state * 48_271) % modulus;
    return state % limit;
  };
}

/** The ids have the length of the app's UUIDs, which affects hashing time and file size. */
function generateId(random: RandomSource): string {
  const digits = [0, 1, 2, 3].map(() => (2 ** 31 + random(2 ** 31)).toString(16)).join('');
  return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function generateTasks(
  taskCount: number,
  shape: ShapeDefinition,
  start: EpochDay,
  random: RandomSource,
): { tasks: Task[]; leaves: Task[] } {
  const tasks: Task[] = [];
  const leaves: Task[] = [];
  let parentId: string | null = null;
  for (let index = 0; index < taskCount; index++) {
    const groupIndex = Math.floor(index / (shape.leavesPerParent + 1));
    const isParent = shape.parentDepth > 0 && index % (shape.leavesPerParent + 1) === 0;
    const isMilestone = !isParent && (leaves.length + 1) % MILESTONE_INTERVAL === 0;
    if (isParent && groupIndex % shape.parentDepth === 0) parentId = null;
    const task: Task = createTask({
      id: generateId(random),
      parentId,
      name: `${VERBS[random(VERBS.length)]} ${NOUNS[random(NOUNS.length)]} ${index + 1}`,
      type: isMilestone ? 'milestone' : 'task',
      start,
      durationDays: isMilestone ? 0 : 1 + random(MAX_DURATION_DAYS),
      percentDone: index < taskCount / 4 ? 25 * random(5) : 0,
      priority: LIMITS.minPriority + random(LIMITS.maxPriority),
      color: BAR_PALETTE[groupIndex % BAR_PALETTE.length],
    });
    tasks.push(task);
    if (isParent) parentId = task.id;
    else leaves.push(task);
  }
  return { tasks, leaves };
}

function generateLinks(
  leaves: readonly Task[],
  shape: ShapeDefinition,
  random: RandomSource,
): Link[] {
  return leaves.flatMap((leaf, leafIndex) => {
    const window = Math.min(shape.linkWindow, leafIndex);
    const distances = new Set<number>();
    while (distances.size < Math.min(shape.linksPerLeaf, window)) distances.add(1 + random(window));
    return [...distances].map((distance) => ({
      id: generateId(random),
      fromTaskId: leaves[leafIndex - distance].id,
      toTaskId: leaf.id,
      lagDays: 0,
    }));
  });
}

function generateHolidays(holidayCount: number, start: EpochDay, random: RandomSource): Holiday[] {
  return Array.from({ length: holidayCount }, (_value, index) => {
    const startDate = start + (index + 1) * HOLIDAY_INTERVAL_DAYS;
    return { id: generateId(random), startDate, endDate: startDate + random(2), label: 'Closed' };
  });
}

/**
 * Returns a valid, cascaded plan of exactly `taskCount` tasks. Every leaf depends on the first one,
 * directly or not, and has one resource.
 */
export function generatePlan(options: {
  taskCount: number;
  shape?: PlanShape;
  seed?: number;
  startDate?: string;
}): Project {
  const { taskCount, shape = 'grouped', seed = 1, startDate = DEFAULT_START } = options;
  const definition = SHAPE_DEFINITIONS[shape];
  const random = createRandomSource(seed);
  const start = parseIsoDate(startDate);
  const title = `${shape} ${taskCount}`;
  const emptyProject = createProject({
    id: `${shape}-${taskCount}-${seed}`,
    title,
    startDate: start,
  });
  const { tasks, leaves } = generateTasks(taskCount, definition, start, random);
  const resources = Array.from({ length: RESOURCE_COUNT }, (_value, index) => ({
    id: generateId(random),
    name: `Person ${index + 1}`,
    color: BAR_PALETTE[index % BAR_PALETTE.length],
  }));
  const changes = {
    tasks,
    resources,
    links: generateLinks(leaves, definition, random),
    holidays: generateHolidays(definition.holidayCount, start, random),
    assignments: leaves.map((leaf) => ({
      taskId: leaf.id,
      resourceId: resources[random(RESOURCE_COUNT)].id,
    })),
  };
  return unwrapEdit(applyChangesAndCascade(emptyProject, changes));
}
