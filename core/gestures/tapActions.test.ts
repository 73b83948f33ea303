import {
  EMPTY_SELECTION,
  extendSelection,
  selectAnnotation,
  selectTask,
} from '@/core/view/selection';

import { resolveLongPress, resolveTap } from './tapActions';

const BAR_A = { kind: 'bar', id: 'A' } as const;
const MULTIPLE_A = extendSelection(EMPTY_SELECTION, 'A');

test('a double tap on a handle of the selected bar opens its task', () => {
  const action = resolveTap({ kind: 'endHandle', id: 'A' }, selectTask('A'), true);

  expect(action).toEqual({ type: 'openTask', taskId: 'A' });
});

test('a quick second tap on another bar selects it', () => {
  expect(resolveTap(BAR_A, selectTask('B'), true)).toEqual({
    type: 'select',
    selection: selectTask('A'),
  });
});

test('a tap on the empty canvas keeps a multiple selection', () => {
  expect(resolveTap(null, MULTIPLE_A, false)).toEqual({ type: 'none' });
});

test('deselecting the last task ends multi-select', () => {
  expect(resolveTap(BAR_A, MULTIPLE_A, false)).toEqual({
    type: 'select',
    selection: EMPTY_SELECTION,
  });
});

test('a chevron still collapses in multi-select', () => {
  const action = resolveTap({ kind: 'chevron', id: 'Group' }, MULTIPLE_A, false);

  expect(action).toEqual({ type: 'toggleCollapsed', taskId: 'Group' });
});

test('selecting an annotation deselects the tasks', () => {
  const action = resolveTap({ kind: 'annotation', id: 'note' }, selectTask('A'), false);

  expect(action).toEqual({ type: 'select', selection: selectAnnotation('note') });
});

test('a long press adds to the selected task', () => {
  expect(resolveLongPress(BAR_A, selectTask('B'))).toMatchObject({
    selectedTaskIds: new Set(['B', 'A']),
    selectionMode: 'multiple',
  });
});
