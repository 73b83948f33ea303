import { buildProject } from '@/test/support/projectBuilders';

import {
  canRedo,
  canUndo,
  createHistory,
  pushSnapshot,
  redoEdit,
  undoEdit,
  type UndoHistory,
} from './history';

const initialHistory = createHistory(buildProject({ title: 'Initial' }));

function renameProject(history: UndoHistory, title: string): UndoHistory {
  return pushSnapshot(history, { ...history.present, title });
}

test('undoes the latest edit', () => {
  const history = renameProject(renameProject(initialHistory, 'First'), 'Second');

  expect(undoEdit(history).present.title).toBe('First');
});

test('redoes edits in their original order', () => {
  const history = renameProject(renameProject(initialHistory, 'First'), 'Second');

  expect(redoEdit(undoEdit(undoEdit(history))).present.title).toBe('First');
});

test('undoes 2,000 edits', () => {
  let history = initialHistory;
  for (let step = 0; step < 2000; step++) history = renameProject(history, `Step ${step}`);

  for (let step = 0; step < 2000; step++) history = undoEdit(history);

  expect(history.present.title).toBe('Initial');
});

test('clears the redo list on a new edit', () => {
  const history = undoEdit(renameProject(initialHistory, 'First'));

  expect(canRedo(renameProject(history, 'Other'))).toBe(false);
});

test('adds no step for an unchanged project', () => {
  expect(canUndo(pushSnapshot(initialHistory, initialHistory.present))).toBe(false);
});

test('ignores undo and redo without a step', () => {
  expect(redoEdit(undoEdit(initialHistory))).toBe(initialHistory);
});
