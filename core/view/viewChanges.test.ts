import { parseIsoDate } from '@/core/calendar/epochDay';
import { DEFAULT_STORED_VIEW_STATE } from '@/core/defaults';
import { EMPTY_FILTER } from '@/core/outline/filter';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { buildProject } from '@/test/support/projectBuilders';
import type { ViewState } from '@/types/view.types';

import { computeFilterPatch, computeRevealPatch, getSelectableTaskIds } from './viewChanges';
import { createViewState } from './viewState';

const TODAY = parseIsoDate('2027-03-01');
const HIGH_PRIORITY_FILTER = { ...EMPTY_FILTER, minPriority: 5 };
const PROJECT = buildProject({
  tasks: [
    {
      id: 'P',
      priority: 5,
      children: [{ id: 'Q', priority: 5, children: [{ id: 'A', priority: 5 }] }, { id: 'B' }],
    },
    { id: 'R', children: [{ id: 'C' }] },
  ],
});

function createState(fields: Partial<ViewState>) {
  return {
    schedule: computeSchedule(PROJECT),
    viewState: { ...createViewState(DEFAULT_STORED_VIEW_STATE), ...fields },
  };
}

describe('getSelectableTaskIds', () => {
  test('includes the content of collapsed groups', () => {
    const state = createState({ collapsedTaskIds: new Set(['P']) });

    expect(getSelectableTaskIds(state, TODAY)).toEqual(['P', 'Q', 'A', 'B', 'R', 'C']);
  });

  test('omits a matching parent with a descendant that the filter hides', () => {
    const state = createState({ filter: HIGH_PRIORITY_FILTER });

    expect(getSelectableTaskIds(state, TODAY)).toEqual(['Q', 'A']);
  });
});

describe('computeRevealPatch', () => {
  test('expands every ancestor and no other group', () => {
    const state = createState({ collapsedTaskIds: new Set(['P', 'Q', 'R']) });

    expect(computeRevealPatch(state, ['A'], TODAY).collapsedTaskIds).toEqual(new Set(['R']));
  });

  test('returns the same collapsed set if no ancestor is collapsed', () => {
    const collapsedTaskIds = new Set(['R']);

    const patch = computeRevealPatch(createState({ collapsedTaskIds }), ['A'], TODAY);

    expect(patch.collapsedTaskIds).toBe(collapsedTaskIds);
  });

  test('keeps a filter that matches every task', () => {
    const state = createState({ filter: HIGH_PRIORITY_FILTER });

    expect(computeRevealPatch(state, ['A'], TODAY).filter).toBe(HIGH_PRIORITY_FILTER);
  });

  test('clears a filter that hides one of the tasks', () => {
    const state = createState({ filter: HIGH_PRIORITY_FILTER });

    expect(computeRevealPatch(state, ['A', 'B'], TODAY).filter).toBe(EMPTY_FILTER);
  });
});

describe('computeFilterPatch', () => {
  test('expands only the groups that contain a match', () => {
    const state = createState({ collapsedTaskIds: new Set(['Q', 'R']) });

    expect(computeFilterPatch(state, HIGH_PRIORITY_FILTER, TODAY).collapsedTaskIds).toEqual(
      new Set(['R']),
    );
  });

  test('clears the selection', () => {
    const state = createState({ selectedTaskIds: new Set(['B']) });

    expect(computeFilterPatch(state, HIGH_PRIORITY_FILTER, TODAY).selectedTaskIds).toEqual(
      new Set(),
    );
  });

  test('changes nothing else for an empty filter', () => {
    const state = createState({ collapsedTaskIds: new Set(['R']) });

    expect(computeFilterPatch(state, EMPTY_FILTER, TODAY)).toEqual({ filter: EMPTY_FILTER });
  });
});
