import {
  EMPTY_SELECTION,
  extendSelection,
  selectAnnotation,
  selectTask,
} from '@/core/view/selection';
import { computeOutlineLayout } from '@/core/viewport/outlineLayout';
import { buildScene } from '@/test/support/chartScene';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import type { Selection } from '@/types/canvas.types';

import { buildHitMap } from './hitMap';
import { findHitTarget } from './touches';

const WINDOW = { x: -256, y: 0, width: 768, height: 880 };
const OUTLINE_LAYOUT = computeOutlineLayout([], 140);
const ROW_Y = { Group: 22, Long: 66, Short: 110, Milestone: 154 };
const project = buildProject({
  tasks: [
    { id: 'Group', children: [{ id: 'Long', durationDays: 5 }, { id: 'Short' }] },
    { id: 'Milestone', durationDays: 0 },
  ],
});

function findKind(x: number, y: number, selection: Selection = EMPTY_SELECTION, source = project) {
  const hitMap = buildHitMap(
    buildScene(source, { dayWidth: 12 }),
    WINDOW,
    OUTLINE_LAYOUT,
    selection,
  );
  return findHitTarget(hitMap.timeline, { x, y })?.kind;
}

test('a wide bar resizes at its edges and moves in its middle', () => {
  expect([2, 30, 58].map((x) => findKind(x, ROW_Y.Long))).toEqual([
    'startHandle',
    'bar',
    'endHandle',
  ]);
});

test('an unselected one-day bar moves from anywhere in a 44-point target', () => {
  expect([-16, 27, 28].map((x) => findKind(x, ROW_Y.Short))).toEqual(['bar', 'bar', undefined]);
});

test('the handles of a selected one-day bar extend outward', () => {
  const kinds = [-35, 6, 35, 60].map((x) => findKind(x, ROW_Y.Short, selectTask('Short')));

  expect(kinds).toEqual(['startHandle', 'bar', 'endHandle', 'linkHandle']);
});

test('multi-select has no link handle', () => {
  expect(findKind(60, ROW_Y.Short, extendSelection(EMPTY_SELECTION, 'Short'))).toBeUndefined();
});

test('a milestone and a summary bar have no resize handles', () => {
  expect(findKind(16, ROW_Y.Milestone, selectTask('Milestone'))).toBe('bar');
  expect(findKind(58, ROW_Y.Group, selectTask('Group'))).toBe('summaryBar');
});

describe('an annotation', () => {
  const annotated = { ...project, annotations: [buildAnnotation({ x: 0, y: 1 })] };

  test('covers the bar below it', () => {
    expect(findKind(30, ROW_Y.Long, EMPTY_SELECTION, annotated)).toBe('annotation');
  });

  test('does not cover the link handle of a selected bar', () => {
    expect(findKind(106, ROW_Y.Long, selectTask('Long'), annotated)).toBe('linkHandle');
  });

  test('resizes at its corner once selected', () => {
    expect(findKind(160, 100, selectAnnotation('note'), annotated)).toBe('annotationHandle');
  });
});

test('a dimmed heading has only its chevron', () => {
  const scene = buildScene(project, { filter: { nameQuery: 'Long' } });

  const { outline, timeline } = buildHitMap(scene, WINDOW, OUTLINE_LAYOUT, EMPTY_SELECTION);

  const groupTargets = [...outline, ...timeline].filter(({ id }) => id === 'Group');
  expect(groupTargets.map(({ kind }) => kind)).toEqual(['chevron']);
});
