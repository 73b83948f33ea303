import { formatIsoDate, parseIsoDate } from '@/core/calendar/epochDay';
import { createTaskDraft, findTaskDraft } from '@/core/edits/taskDraft';
import { buildProject, type ProjectSpec } from '@/test/support/projectBuilders';
import type { TaskTiming } from '@/types/form.types';

import { createTaskForm } from './taskForm';
import {
  addPredecessor,
  findStartAdjustment,
  isPredecessorCandidate,
  previewTiming,
  removePredecessor,
  setDuration,
  setEnd,
  setLag,
  setStart,
  setType,
} from './taskTiming';

const ONE_TASK: ProjectSpec = { tasks: [{ id: 'B', start: '2027-03-03', durationDays: 2 }] };
/** A ends on Friday 5 March. */
const UNLINKED_TASKS: ProjectSpec = { tasks: [{ id: 'A', durationDays: 5 }, { id: 'B' }] };
const LINKED_TASKS: ProjectSpec = { ...UNLINKED_TASKS, links: [['A', 'B']] };

/** Returns the timing of task B. */
function openTiming(spec: ProjectSpec) {
  const project = buildProject(spec);
  const { timing } = createTaskForm(findTaskDraft(project, 'B')!);
  const getPreview = (edited: TaskTiming) => previewTiming(project, { taskId: 'B' }, edited);
  const getDates = (edited: TaskTiming) => {
    const { start, end } = getPreview(edited);
    return [formatIsoDate(start), formatIsoDate(end)];
  };
  return { project, timing, preview: getPreview(timing), getPreview, getDates };
}

describe('start', () => {
  test('snaps forward from a non-working day and keeps the duration', () => {
    const { timing, preview, getPreview, getDates } = openTiming(ONE_TASK);

    const edited = setStart(timing, preview, parseIsoDate('2027-03-06'));

    expect(getDates(edited)).toEqual(['2027-03-08', '2027-03-09']);
    expect(findStartAdjustment(getPreview(edited), edited.start)).toBe('snapped');
  });

  test('stops at the earliest date that a predecessor allows', () => {
    const { timing, preview, getPreview, getDates } = openTiming(LINKED_TASKS);

    const edited = setStart(timing, preview, parseIsoDate('2027-03-02'));

    expect(getDates(edited)).toEqual(['2027-03-08', '2027-03-08']);
    expect(findStartAdjustment(getPreview(edited), edited.start)).toBe('constrained');
  });

  test('reports an end past the last supported year', () => {
    const { timing, preview, getPreview } = openTiming(ONE_TASK);

    const edited = setStart(timing, preview, parseIsoDate('2199-12-31'));

    expect(getPreview(edited).error).toBe('dateLimit');
  });
});

describe('end', () => {
  test('sets the duration, counting both bounds', () => {
    const { timing, preview } = openTiming(ONE_TASK);

    expect(setEnd(timing, preview, parseIsoDate('2027-03-09')).durationDays).toBe(5);
  });

  test('snaps back from a non-working day', () => {
    const { timing, preview, getDates } = openTiming(ONE_TASK);

    const edited = setEnd(timing, preview, parseIsoDate('2027-03-07'));

    expect(getDates(edited)).toEqual(['2027-03-03', '2027-03-05']);
  });

  test.each([
    ['2027-03-02', 'endBeforeStart'],
    ['2099-01-01', 'durationLimit'],
  ])('rejects %s with %s', (end, error) => {
    const { timing, preview } = openTiming(ONE_TASK);

    const edited = setEnd(timing, preview, parseIsoDate(end));

    expect(edited).toMatchObject({ durationDays: 2, rejectedEnd: { error } });
  });

  test('is accepted once the start moves before it', () => {
    const { timing, preview, getDates } = openTiming(ONE_TASK);
    const rejected = setEnd(timing, preview, parseIsoDate('2027-03-02'));

    const edited = setStart(rejected, preview, parseIsoDate('2027-02-24'));

    expect(edited.rejectedEnd).toBeNull();
    expect(getDates(edited)).toEqual(['2027-02-24', '2027-03-02']);
  });

  test('is no longer rejected after a change of the duration', () => {
    const { timing, preview } = openTiming(ONE_TASK);
    const rejected = setEnd(timing, preview, parseIsoDate('2027-03-02'));

    expect(setDuration(rejected, 3).rejectedEnd).toBeNull();
  });
});

describe('type', () => {
  test('a milestone ends on its start', () => {
    const { timing, getDates } = openTiming(ONE_TASK);

    expect(getDates(setType(timing, 'milestone'))).toEqual(['2027-03-03', '2027-03-03']);
  });

  test('a saved milestone becomes a one-day task', () => {
    const { timing } = openTiming({ tasks: [{ id: 'B', durationDays: 0 }] });

    expect(setType(timing, 'task').durationDays).toBe(1);
  });
});

describe('predecessors', () => {
  test('an added predecessor pushes the task and sets its start', () => {
    const { timing, getPreview } = openTiming(UNLINKED_TASKS);

    const { start, drivingTask } = getPreview(addPredecessor(timing, 'A'));

    expect([formatIsoDate(start), drivingTask?.id]).toEqual(['2027-03-08', 'A']);
  });

  test('removing an unsaved predecessor restores the timing', () => {
    const { timing } = openTiming(UNLINKED_TASKS);

    expect(removePredecessor(addPredecessor(timing, 'A'), 'A')).toEqual(timing);
  });

  test('a successor is refused as a loop', () => {
    const { timing, getPreview } = openTiming({ ...UNLINKED_TASKS, links: [['B', 'A']] });

    expect(getPreview(addPredecessor(timing, 'A')).error).toBe('loop');
  });

  test.each([
    [2, '2027-03-10'],
    [-1, '2027-03-05'],
  ])('a lag of %d on the driving predecessor starts the task on %s', (lagDays, expectedStart) => {
    const { timing, preview, getDates } = openTiming(LINKED_TASKS);

    expect(getDates(setLag(timing, preview, 'A', lagDays))[0]).toBe(expectedStart);
  });

  test('an overlap does not move a task that starts later than its predecessor requires', () => {
    const { timing, preview, getDates } = openTiming({
      tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-15' }],
      links: [['A', 'B']],
    });

    expect(getDates(setLag(timing, preview, 'A', -1))[0]).toBe('2027-03-15');
  });

  test('the task, its ancestors, descendants and predecessors are not candidates', () => {
    const { project, timing, preview } = openTiming({
      tasks: [
        { id: 'A' },
        { id: 'parent', children: [{ id: 'B', children: [{ id: 'child' }] }, { id: 'sibling' }] },
      ],
      links: [['A', 'B']],
    });

    const candidates = project.tasks.filter((_task, index) =>
      isPredecessorCandidate(timing, preview, index),
    );

    expect(candidates.map(({ id }) => id)).toEqual(['sibling']);
  });
});

test('previews a new task at its position in the outline', () => {
  const project = buildProject({ tasks: [{ id: 'parent', children: [{ id: 'A' }] }] });
  const { timing } = createTaskForm(createTaskDraft(project, { name: '', belowTaskId: 'A' }));

  const preview = previewTiming(project, { taskId: null, belowTaskId: 'A' }, timing);

  expect(preview.scheduledTask?.wbs).toBe('1.2');
});
