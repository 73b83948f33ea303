import { computeToolbarLayout, type ToolbarKind } from './toolbarLayout';

function computeLayout(kind: ToolbarKind, available: number) {
  return computeToolbarLayout(kind, {
    available,
    labeledAddButton: 100,
    iconAddButton: 60,
    moreButton: 50,
    getCommandWidth: () => 50,
  });
}

test('shows the whole idle toolbar when it fits exactly', () => {
  expect(computeLayout('idle', 300)).toEqual({
    addButton: 'labeled',
    commandIds: ['addMilestone', 'addCallout', 'paste', 'select'],
    overflowCommandIds: [],
    hasMoreButton: false,
  });
});

test('drops the label of the add button before any command', () => {
  expect(computeLayout('idle', 299)).toMatchObject({ addButton: 'icon', overflowCommandIds: [] });
});

test('makes space for More when an idle command overflows', () => {
  expect(computeLayout('idle', 259)).toMatchObject({
    overflowCommandIds: ['paste', 'select'],
    hasMoreButton: true,
  });
});

test('moves the last selection command into More', () => {
  expect(computeLayout('selection', 349).overflowCommandIds).toEqual(['style']);
});

test('keeps the label of the add button on a narrow tablet', () => {
  expect(computeLayout('full', 700)).toMatchObject({
    addButton: 'labeled',
    overflowCommandIds: ['duplicate', 'delete', 'print'],
  });
});
