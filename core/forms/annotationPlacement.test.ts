import { parseIsoDate } from '@/core/calendar/epochDay';
import { DEFAULT_STORED_VIEW_STATE } from '@/core/defaults';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { createViewState } from '@/core/view/viewState';
import { buildProject } from '@/test/support/projectBuilders';

import { computeAnnotationPlacement } from './annotationPlacement';

const PROJECT = buildProject({
  tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }, { id: 'D', start: '2027-03-19' }],
});
const VISIBLE_RANGE = {
  dates: { start: parseIsoDate('2027-03-01'), end: parseIsoDate('2027-03-28') },
  firstRowIndex: 0,
  lastRowIndex: 3,
};

function computePlacement(selectedIds: string[]) {
  const viewState = {
    ...createViewState({ ...DEFAULT_STORED_VIEW_STATE, dayWidth: 10 }),
    selectedTaskIds: new Set(selectedIds),
  };
  return computeAnnotationPlacement(
    { schedule: computeSchedule(PROJECT), viewState },
    VISIBLE_RANGE,
    [0, 1, 2, 3],
  );
}

test('centers a free annotation in the viewport', () => {
  expect(computePlacement([])).toEqual({ taskId: null, x: 4, y: 1.5 });
});

test('anchors the annotation above the selected task', () => {
  expect(computePlacement(['C'])).toEqual({ taskId: 'C', x: expect.closeTo(2.4), y: -1.5 });
});

test('places the annotation below a task at the top of the viewport', () => {
  expect(computePlacement(['A']).y).toBe(1.4);
});

test('moves the annotation left of a task at the right edge of the viewport', () => {
  expect(computePlacement(['D']).x).toBe(-10);
});
