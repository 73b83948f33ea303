import { DEFAULT_STORED_VIEW_STATE } from '@/core/defaults';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import type { ViewState } from '@/types/view.types';

import { createViewState, pruneViewState } from './viewState';

const SCHEDULE = computeSchedule(
  buildProject({
    tasks: [{ id: 'a', resourceNames: ['Ana'] }],
    annotations: [buildAnnotation({ id: 'note' })],
  }),
);
const TODAY = SCHEDULE.project.startDate;

function buildViewState(fields: Partial<ViewState>): ViewState {
  return { ...createViewState(DEFAULT_STORED_VIEW_STATE), ...fields };
}

test('returns the same view state when every id exists', () => {
  const viewState = buildViewState({
    selectedTaskIds: new Set(['a']),
    selectedAnnotationId: 'note',
    filter: { ...EMPTY_FILTER, resourceId: 'Ana' },
  });

  expect(pruneViewState(viewState, SCHEDULE, TODAY)).toBe(viewState);
});

test.each<[string, Partial<ViewState>, Partial<ViewState>]>([
  [
    'deselects a deleted task',
    { selectedTaskIds: new Set(['a', 'deleted']), selectionMode: 'multiple' },
    { selectedTaskIds: new Set(['a']), selectionMode: 'multiple' },
  ],
  [
    'ends link mode when its task is deleted',
    { selectedTaskIds: new Set(['deleted']), selectionMode: 'link' },
    { selectionMode: 'single' },
  ],
  [
    'deselects a deleted annotation',
    { selectedAnnotationId: 'deleted' },
    { selectedAnnotationId: null },
  ],
  [
    'clears only the deleted person from the filter',
    { filter: { ...EMPTY_FILTER, resourceId: 'deleted', nameQuery: 'paint' } },
    { filter: { ...EMPTY_FILTER, nameQuery: 'paint' } },
  ],
  [
    'keeps the selection when the filtered person is deleted',
    { selectedTaskIds: new Set(['a']), filter: { ...EMPTY_FILTER, resourceId: 'deleted' } },
    { selectedTaskIds: new Set(['a']) },
  ],
  [
    'keeps a deleted group collapsed for undo',
    { collapsedTaskIds: new Set(['deleted']) },
    { collapsedTaskIds: new Set(['deleted']) },
  ],
])('%s', (_description, fields, expectedFields) => {
  expect(pruneViewState(buildViewState(fields), SCHEDULE, TODAY)).toEqual(
    buildViewState(expectedFields),
  );
});
