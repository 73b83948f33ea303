import fc from 'fast-check';

import {
  addWorkingDays,
  computeEndDate,
  createWorkCalendar,
  isWorkingDay,
} from '@/core/calendar/workCalendar';
import { DEFAULT_STORED_VIEW_STATE } from '@/core/defaults';
import { shiftTasks } from '@/core/edits/dateEdits';
import { canUndo, createHistory, pushSnapshot, undoEdit } from '@/core/edits/history';
import { findLinkError } from '@/core/edits/linkEdits';
import { rescheduleTasks } from '@/core/edits/planningEdits';
import { parseProjectFile, serializeProjectFile } from '@/core/formats/projectFile';
import { buildOutline } from '@/core/outline/tree';
import { buildSchedule, computeSchedule } from '@/core/schedule/computeSchedule';
import { buildDependencyGraph } from '@/core/schedule/dependencyGraph';
import { findProjectViolation } from '@/core/schedule/invariants';
import { dropLoopingLinks } from '@/core/schedule/loops';
import { listScheduledTasks } from '@/core/schedule/scheduledTask';
import { buildLinks, unwrapEdit } from '@/test/support/projectBuilders';
import type { EpochDay, Link, Project, Task } from '@/types/project.types';

import { applyEditSteps, editSequences } from './randomEdits';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };

function checkEverySnapshot(check: (project: Project) => void): void {
  fc.assert(
    fc.property(editSequences, (steps) => {
      applyEditSteps(steps).forEach(check);
    }),
    RUN_OPTIONS,
  );
}

function checkFinalSnapshot(check: (project: Project) => void): void {
  fc.assert(
    fc.property(editSequences, (steps) => {
      applyEditSteps(steps).slice(-1).forEach(check);
    }),
    RUN_OPTIONS,
  );
}

/** A `taskId` of null gives the leaves of the project. */
function getLeaves(project: Project, taskId: string | null): Task[] {
  const children = project.tasks.filter((task) => task.parentId === taskId);
  if (children.length === 0) return project.tasks.filter((task) => task.id === taskId);
  return children.flatMap((child) => getLeaves(project, child.id));
}

function getStoredStart(project: Project, taskId: string): EpochDay {
  return Math.min(...getLeaves(project, taskId).map((leaf) => leaf.start));
}

/** Returns the first working day on which a successor with `lagDays` may start. */
function getStoredFinish(project: Project, taskId: string | null, lagDays = 0): EpochDay {
  const calendar = createWorkCalendar(project);
  const leaves = getLeaves(project, taskId);
  return Math.max(
    ...leaves.map((leaf) => addWorkingDays(calendar, leaf.start, leaf.durationDays + lagDays)),
  );
}

/** Expands each link to the leaves of its ends, then removes edges without a predecessor. */
function hasLeafCycle(project: Project, links: readonly Link[]): boolean {
  let edges = links.flatMap(({ fromTaskId, toTaskId }) =>
    getLeaves(project, fromTaskId).flatMap((from) =>
      getLeaves(project, toTaskId).map((to) => ({ from, to })),
    ),
  );
  for (let pass = 0; pass < project.tasks.length; pass++) {
    const targets = new Set(edges.map((edge) => edge.to));
    edges = edges.filter((edge) => targets.has(edge.from));
  }
  return edges.length > 0;
}

function buildAllLinks({ tasks }: Project): Link[] {
  return buildLinks(tasks.flatMap((from) => tasks.map((to) => [from.id, to.id] as const)));
}

test('every link holds', () => {
  checkEverySnapshot((project) => {
    const brokenLinks = project.links.filter(
      (link) =>
        getStoredStart(project, link.toTaskId) <
        getStoredFinish(project, link.fromTaskId, link.lagDays),
    );
    expect(brokenLinks).toEqual([]);
  });
});

test('there is no loop', () => {
  checkEverySnapshot((project) => {
    expect(hasLeafCycle(project, project.links)).toBe(false);
  });
});

test('every leaf starts on a working day', () => {
  checkEverySnapshot((project) => {
    const calendar = createWorkCalendar(project);
    expect(getLeaves(project, null).filter((leaf) => !isWorkingDay(calendar, leaf.start))).toEqual(
      [],
    );
  });
});

test('the invariants hold', () => {
  checkEverySnapshot((project) => {
    expect(findProjectViolation(project)).toBeNull();
  });
});

test('parents span their children', () => {
  checkFinalSnapshot((project) => {
    const calendar = createWorkCalendar(project);
    for (const { task, start, end } of listScheduledTasks(computeSchedule(project))) {
      const ends = getLeaves(project, task.id).map((leaf) =>
        computeEndDate(calendar, leaf.start, leaf.durationDays),
      );
      expect([start, end]).toEqual([getStoredStart(project, task.id), Math.max(...ends)]);
    }
  });
});

test('the cached schedule equals one that is built from scratch', () => {
  checkFinalSnapshot((project) => {
    const graph = buildDependencyGraph(buildOutline(project.tasks), project.links);
    expect(listScheduledTasks(computeSchedule(project))).toEqual(
      listScheduledTasks(buildSchedule(project, graph)),
    );
  });
});

test('a slip of one day more than the slack moves the project end by exactly one day', () => {
  checkFinalSnapshot((project) => {
    for (const { task, slackDays } of listScheduledTasks(computeSchedule(project))) {
      const result = shiftTasks(project, { taskIds: [task.id], dayCount: slackDays + 1 });
      expect(getStoredFinish(unwrapEdit(result), null)).toBe(getStoredFinish(project, null, 1));
    }
  });
});

test('a new link is allowed exactly when it creates no loop', () => {
  checkFinalSnapshot((project) => {
    const misclassifiedLinks = buildAllLinks(project).filter((link) => {
      const error = findLinkError(project, link);
      const isLoopReported = error !== null && error !== 'duplicateLink';
      return isLoopReported !== hasLeafCycle(project, [...project.links, link]);
    });
    expect(misclassifiedLinks).toEqual([]);
  });
});

test.each([1, 7, 11])(
  'dropping the looping links from one in %i task pairs leaves no loop',
  (interval) => {
    checkFinalSnapshot((project) => {
      const candidates = buildAllLinks(project).filter((_link, index) => index % interval === 0);
      expect(hasLeafCycle(project, dropLoopingLinks(project.tasks, candidates).links)).toBe(false);
    });
  },
);

test('a second reschedule changes nothing', () => {
  checkFinalSnapshot((project) => {
    const today = project.startDate + 12;
    const rescheduled = unwrapEdit(rescheduleTasks(project, { today }));
    expect(unwrapEdit(rescheduleTasks(rescheduled, { today }))).toBe(rescheduled);
  });
});

test('undoing everything restores the start', () => {
  const initialJson = JSON.stringify(applyEditSteps([])[0]);
  const property = fc.property(editSequences, (steps) => {
    const snapshots = applyEditSteps(steps);
    let history = snapshots.reduce(pushSnapshot, createHistory(snapshots[0]));
    while (canUndo(history)) history = undoEdit(history);
    expect(JSON.stringify(history.present)).toBe(initialJson);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('saving and loading gives an equal project', () => {
  checkFinalSnapshot((project) => {
    const document = {
      project,
      viewState: DEFAULT_STORED_VIEW_STATE,
      thumbnail: '',
      createdAt: 0,
      updatedAt: 0,
      deletedAt: null,
    };
    expect(parseProjectFile(serializeProjectFile(document))).toEqual({ ok: true, value: document });
  });
});
