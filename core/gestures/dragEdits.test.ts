import { parseIsoDate } from '@/core/calendar/epochDay';
import { EMPTY_SELECTION } from '@/core/view/selection';
import { buildScene } from '@/test/support/chartScene';
import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';
import type { Drag } from '@/types/canvas.types';

import { computeDragPreview, computePreviewScene } from './dragEdits';

const scene = buildScene(
  buildProject({
    tasks: [{ id: 'A' }, { id: 'B' }],
    links: [['A', 'B']],
    annotations: [buildAnnotation({ taskId: 'B' })],
  }),
);
const MOVE_A = { type: 'dates', taskId: 'A', edge: 'both' } as const;
const DRAG_NOTE = {
  type: 'annotation',
  annotationId: 'note',
  offsetX: -900,
  offsetY: -900,
} as const;

function previewDrag(drag: Drag) {
  return computeDragPreview(scene, drag);
}

test('a preview pushes the successors', () => {
  const { schedule } = computePreviewScene(scene, { ...MOVE_A, dayOffset: 2 }, EMPTY_SELECTION);

  expect(schedule.range.end).toBe(parseIsoDate('2027-03-04'));
});

test('a drag past the last supported year previews no change', () => {
  expect(computePreviewScene(scene, { ...MOVE_A, dayOffset: 100_000 }, EMPTY_SELECTION)).toBe(
    scene,
  );
});

test('a task that was removed during the drag has no preview', () => {
  expect(previewDrag({ ...MOVE_A, taskId: 'removed', dayOffset: 1 })).toBeNull();
});

test('a link preview names the reason for a refusal', () => {
  expect(previewDrag({ type: 'link', taskId: 'B', rowIndex: 0 })).toMatchObject({
    targetRowIndex: 0,
    error: 'loop',
  });
});

test('an annotation stops at the top of the chart', () => {
  expect(previewDrag({ ...DRAG_NOTE, isResize: false })).toHaveProperty('annotation.y', -1);
});

test('an annotation keeps its minimum size', () => {
  expect(previewDrag({ ...DRAG_NOTE, isResize: true })).toMatchObject({
    annotation: { width: 64, height: 32 },
  });
});
