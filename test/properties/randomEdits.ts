import fc from 'fast-check';

import { ALL_WEEKDAYS } from '@/core/defaults';
import { addAnnotation } from '@/core/edits/annotationEdits';
import { moveTask, resizeTask, shiftTasks } from '@/core/edits/dateEdits';
import { deleteTasks } from '@/core/edits/deleteTasks';
import { rejectEdit } from '@/core/edits/editResult';
import { copyTasks, pasteTasks } from '@/core/edits/fragmentEdits';
import { chainTasks, linkTasks, unlinkTasks } from '@/core/edits/linkEdits';
import {
  groupTasks,
  indentTasks,
  moveTaskRows,
  outdentTasks,
  reorderTasks,
} from '@/core/edits/outlineEdits';
import { closeGaps, rescheduleTasks, saveBaseline } from '@/core/edits/planningEdits';
import { updateProjectSettings } from '@/core/edits/projectEdits';
import { assignResources, deleteResource } from '@/core/edits/resourceEdits';
import { addTask, saveTask } from '@/core/edits/saveTask';
import { findTaskDraft } from '@/core/edits/taskDraft';
import { markTasksDone } from '@/core/edits/taskEdits';
import { buildAnnotation, buildProject, createIdSequence } from '@/test/support/projectBuilders';
import type { EditResult } from '@/types/edit.types';
import type { EpochDay, IdGenerator, Project } from '@/types/project.types';

interface EditInputs {
  readonly taskId: string;
  readonly otherTaskId: string;
  readonly taskIds: readonly string[];
  readonly dayCount: number;
  readonly date: EpochDay;
  readonly createId: IdGenerator;
  readonly choose: <Value>(values: readonly Value[]) => Value;
}

function saveRandomDraft(project: Project, inputs: EditInputs): EditResult {
  const { taskId, otherTaskId, date, dayCount, choose, createId } = inputs;
  const current = findTaskDraft(project, taskId);
  if (!current) return rejectEdit('notFound');
  const fields = { ...current.fields, start: date, percentDone: choose([0, 1, 40, 100]) };
  const predecessors = [...current.predecessors, { taskId: otherTaskId, lagDays: dayCount }];
  return saveTask(project, { taskId, draft: { ...current, fields, predecessors }, createId });
}

function changeRandomSettings(
  project: Project,
  { date, choose, createId }: EditInputs,
): EditResult {
  const holiday = { id: createId(), startDate: date, endDate: date + 2, label: '' };
  const settings = choose([
    { holidays: [...project.holidays, holiday] },
    { extraWorkingDates: [date] },
    { workingWeekdays: [2, 4] },
    { workingWeekdays: ALL_WEEKDAYS },
    { startDate: date },
  ]);
  return updateProjectSettings(project, { settings, shouldMoveTasks: choose([true, false]) });
}

const EDITS: Record<string, (project: Project, inputs: EditInputs) => EditResult> = {
  add: (project, { taskId, choose, createId }) =>
    addTask(project, {
      name: 'New',
      type: choose(['task', 'task', 'milestone']),
      belowTaskId: taskId,
      linkToPrevious: choose([true, false]),
      createId,
    }),
  save: saveRandomDraft,
  move: (project, { taskId, date }) => moveTask(project, { taskId, start: date }),
  resize: (project, inputs) =>
    resizeTask(project, { ...inputs, edge: inputs.choose(['start', 'end']) }),
  shift: shiftTasks,
  link: (project, { taskId, otherTaskId, createId }) =>
    linkTasks(project, { fromTaskId: taskId, toTaskId: otherTaskId, createId }),
  chain: chainTasks,
  unlink: unlinkTasks,
  indent: indentTasks,
  outdent: outdentTasks,
  group: (project, inputs) => groupTasks(project, { ...inputs, name: 'Group' }),
  moveRows: (project, { taskIds, choose }) =>
    moveTaskRows(project, { taskIds, direction: choose(['up', 'down']) }),
  reorder: (project, { taskIds, otherTaskId, choose }) =>
    reorderTasks(project, {
      taskIds,
      targetTaskId: otherTaskId,
      position: choose(['before', 'after', 'firstChild']),
    }),
  delete: (project, { taskId }) => deleteTasks(project, { taskIds: [taskId] }),
  paste: (project, inputs) =>
    pasteTasks(project, { ...inputs, fragment: copyTasks(project, [inputs.otherTaskId]) }),
  markDone: markTasksDone,
  assign: (project, inputs) =>
    assignResources(project, { ...inputs, newResourceNames: [inputs.choose(['Ana', 'Chen'])] }),
  deleteResource: (project) => deleteResource(project, { resourceId: 'Ana' }),
  annotate: (project, { taskId, createId }) =>
    addAnnotation(project, { annotation: buildAnnotation({ id: createId(), taskId }) }),
  changeSettings: changeRandomSettings,
  closeGaps,
  closeAllGaps: (project) => closeGaps(project, { taskIds: [] }),
  reschedule: (project, { date }) => rescheduleTasks(project, { today: date }),
  saveBaseline,
};

const INITIAL_PROJECT = buildProject({
  tasks: [
    { id: 'X', durationDays: 3, resourceNames: ['Ana'] },
    {
      id: 'P',
      children: [
        { id: 'A', durationDays: 2 },
        {
          id: 'Q',
          children: [
            { id: 'B', start: '2027-03-04' },
            { id: 'M', durationDays: 0 },
          ],
        },
      ],
    },
    { id: 'Y', durationDays: 4 },
    { id: 'Z' },
  ],
  links: [
    ['X', 'P'],
    ['B', 'M'],
    ['Q', 'Y', -1],
  ],
});

/** Task numbers wrap around the task count of the project that the edit receives. */
interface EditStep {
  readonly editName: string;
  readonly taskNumbers: readonly number[];
  readonly otherTaskNumber: number;
  readonly dayCount: number;
  readonly choiceNumber: number;
}

export const editSequences: fc.Arbitrary<EditStep[]> = fc.array(
  fc.record({
    editName: fc.constantFrom(...Object.keys(EDITS)),
    taskNumbers: fc.array(fc.nat(99), { minLength: 1, maxLength: 3 }),
    otherTaskNumber: fc.nat(99),
    dayCount: fc.integer({ min: -10, max: 20 }),
    choiceNumber: fc.nat(59),
  }),
  { maxLength: 30, size: 'max' },
);

/** Returns the initial project and the result of each accepted step. */
export function applyEditSteps(steps: readonly EditStep[]): Project[] {
  const createId = createIdSequence();
  const snapshots = [INITIAL_PROJECT];
  for (const { editName, taskNumbers, otherTaskNumber, dayCount, choiceNumber } of steps) {
    const project = snapshots[snapshots.length - 1];
    const getTaskId = (taskNumber: number): string =>
      project.tasks.length === 0 ? '' : project.tasks[taskNumber % project.tasks.length].id;
    const result = EDITS[editName](project, {
      taskId: getTaskId(taskNumbers[0]),
      otherTaskId: getTaskId(otherTaskNumber),
      taskIds: taskNumbers.map(getTaskId),
      dayCount,
      date: project.startDate + dayCount,
      createId,
      choose: (values) => values[choiceNumber % values.length],
    });
    if (result.ok) snapshots.push(result.project);
  }
  return snapshots;
}
